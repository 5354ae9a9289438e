import { visibleText } from '@gold-shop/core/common/visibleText';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useSelectOnFocus } from '../../platform/selectOnFocus';

/** The base of everything that takes text. It drops the invisible characters that come with a paste. */
export function Input({
  selectTextOnFocus,
  onChangeText,
  onFocus,
  onBlur,
  ...rest
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const selectOnFocus = useSelectOnFocus();
  const selecting = selectTextOnFocus ? selectOnFocus : {};
  return (
    <TextInput
      selectTextOnFocus={selecting.selectTextOnFocus}
      onChangeText={(text) => onChangeText?.(visibleText(text, rest.multiline ? '\n' : ' '))}
      onFocus={(event) => {
        selecting.onFocus?.(event);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        selecting.onBlur?.(event);
        onBlur?.(event);
      }}
      {...rest}
    />
  );
}
