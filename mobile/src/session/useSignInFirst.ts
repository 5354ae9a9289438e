import { useNavigation } from '@react-navigation/native';
import { useUser } from '../store/hooks';

let afterSignIn: (() => void) | undefined;

/** Hands the sign-in screen whatever the visitor was about to do. */
export function takeWaitingAction(): (() => void) | undefined {
  const action = afterSignIn;
  afterSignIn = undefined;
  return action;
}

/** Runs once the sign-in that is opening succeeds, and is dropped if the user turns back. */
export function runAfterSignIn(action: () => void): void {
  afterSignIn = action;
}

/** Runs an action now for a signed-in user; a visitor signs in first, and it then runs by itself. */
export function useSignInFirst(): (action: () => void) => void {
  const navigation = useNavigation();
  const user = useUser();
  return (action) => {
    if (user) return action();
    runAfterSignIn(action);
    navigation.navigate('SignIn');
  };
}
