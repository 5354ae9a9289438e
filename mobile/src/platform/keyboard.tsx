import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export {
  KeyboardAvoidingView as KeyboardAvoider,
  KeyboardAwareScrollView as KeyboardScroll,
  KeyboardProvider as KeyboardRoot,
} from 'react-native-keyboard-controller';

/** Rides on top of the keyboard, which then covers the home bar's inset. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}
