import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { FONT, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Input } from './Input';
import { Txt } from './Txt';

export interface TextFieldProps extends FieldTexts, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  /** A unit, or a small control, at the end of the line. */
  suffix?: ReactNode;
  /** Spoken in place of the label, where several fields share one. */
  spokenLabel?: string;
  onFocus?(): void;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  spokenLabel,
  error,
  hint,
  suffix,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const { text, secondary, link } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} focused={focused}>
      <Input
        aria-label={spokenLabel ?? label}
        placeholderTextColor={secondary}
        cursorColor={link}
        maxFontSizeMultiplier={2}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, input.multiline && styles.multiline, { color: text }, style]}
        {...input}
      />
      {typeof suffix === 'string' ? <Txt tone="secondary">{suffix}</Txt> : suffix}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The underline shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONT.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 92,
    maxHeight: 240,
    paddingVertical: SPACE.sm,
    fontFamily: FONT.regular,
    textAlignVertical: 'top',
  },
});
