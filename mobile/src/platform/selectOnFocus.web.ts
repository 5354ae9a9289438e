import type { FocusEvent } from 'react';

function select({ target: field }: FocusEvent<HTMLInputElement>): void {
  const { value } = field;
  field.select();
  // Safari places its caret after the focus event.
  setTimeout(() => {
    if (field.value === value && field === document.activeElement) field.select();
  });
}

/** react-native-web selects on a timer, even if a key has been typed by then. */
export function useSelectOnFocus(): { onFocus: typeof select } {
  return { onFocus: select };
}
