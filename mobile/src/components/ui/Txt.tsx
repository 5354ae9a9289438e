import { toCapitals } from '@gold-shop/core/common/language';
import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { TYPE, type TypeVariant } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Tone } from '../../theme/palettes';

interface TxtProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

// Large type is large already; unbounded scaling would push a price off the screen.
const MAX_SCALE: Partial<Record<TypeVariant, number>> = { figure: 1.2, title: 1.4, heading: 1.5 };

function Capitals({ text }: { text: string }): string {
  return toCapitals(text, useWords().language);
}

export function Txt({
  variant = 'body',
  tone = 'text',
  align,
  style,
  children,
  ...rest
}: TxtProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      style={[TYPE[variant], { color, textAlign: align }, style]}
      {...rest}
    >
      {variant === 'eyebrow' && typeof children === 'string' ? <Capitals text={children} /> : children}
    </Text>
  );
}
