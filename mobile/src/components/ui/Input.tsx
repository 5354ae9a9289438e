import { visibleText } from '@gold-shop/core/common/visibleText';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** The base of everything that takes text. It drops the invisible characters that come with a paste. */
export function Input({
  selectTextOnFocus,
  onChangeText,
  onFocus,
  onBlur,
  ...rest
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  // Android would select again at the focused field's next layout, which the first key can cause.
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      selectTextOnFocus={selectTextOnFocus && !focused}
      onChangeText={(text) => onChangeText?.(visibleText(text))}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...rest}
    />
  );
}
