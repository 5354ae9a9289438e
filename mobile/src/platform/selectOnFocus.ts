import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/** Android would select again at the focused field's next layout, which the first key can cause. */
export function useSelectOnFocus(): Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus' | 'onBlur'> {
  const [focused, setFocused] = useState(false);
  return { selectTextOnFocus: !focused, onFocus: () => setFocused(true), onBlur: () => setFocused(false) };
}
