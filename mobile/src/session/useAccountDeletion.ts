import { StackActions, useNavigation } from '@react-navigation/native';
import { usePrompts } from '../components/Prompts';
import { useWords } from '../i18n/useWords';
import { useAppDispatch } from '../store/hooks';
import { deleteAccount } from './sessionActions';

/** Leaves the Account screen, which a visitor cannot use, and says why. */
export function useFarewell(): (message: string) => void {
  const navigation = useNavigation();
  const { toast } = usePrompts();
  return (message) => {
    if (navigation.getState()?.routes.at(-1)?.name === 'Account')
      navigation.dispatch(StackActions.popToTop());
    toast(message);
  };
}

/** Rejects with the failure if the account is still there. */
export function useAccountDeletion(): () => Promise<void> {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const farewell = useFarewell();
  return async () =>
    farewell(t((await dispatch(deleteAccount())) ? 'account.deletion.done' : 'account.signedOut'));
}
