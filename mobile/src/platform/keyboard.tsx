import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export {
  KeyboardAvoidingView as KeyboardAvoider,
  KeyboardAwareScrollView as KeyboardScroll,
  KeyboardProvider as KeyboardRoot,
} from 'react-native-keyboard-controller';

/** A list makes no room for the keyboard, so a drag puts it away. */
export const LIST_KEYBOARD_DISMISSAL: ScrollViewProps['keyboardDismissMode'] = 'on-drag';

/** Rides on top of the keyboard, which then covers the home bar's inset. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }} {...props} />;
}
