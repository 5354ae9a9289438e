import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { FOIL, ON_FOIL } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action, Pick<TouchProps, 'repeatable'> {
  /** `foil` is only for buttons that move money; `link` is bare text. */
  kind?: 'fill' | 'foil' | 'outline' | 'danger' | 'link';
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Spoken in place of the label, where that alone would not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'fill',
  icon,
  small,
  busy,
  disabled,
  repeatable,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { color, ...surface } = {
    fill: { color: palette.onFill, backgroundColor: palette.fill },
    foil: { color: ON_FOIL, backgroundColor: FOIL[0] },
    outline: { color: palette.text, borderWidth: 1, borderColor: palette.outline },
    danger: { color: palette.down, borderWidth: 1, borderColor: palette.down },
    link: { color: palette.link, paddingHorizontal: 0 },
    off: {
      color: palette.secondary,
      ...(kind === 'link' ? { paddingHorizontal: 0 } : { backgroundColor: palette.sunken }),
    },
  }[disabled ? 'off' : kind];
  const compact = small || kind === 'link';

  return (
    <Touch
      onPress={onPress}
      disabled={disabled || busy}
      repeatable={repeatable}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      style={[styles.button, compact && styles.small, surface, style]}
    >
      {kind === 'foil' && !disabled && (
        <LinearGradient
          colors={FOIL}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Txt variant={compact ? 'strong' : 'lead'} align="center" style={{ color, flexShrink: 1 }}>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.control },
});
