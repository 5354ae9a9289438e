import { CODE_LIFE_MINUTES } from '@gold-shop/core/accounts/schemas';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { authApi } from '../api/auth';
import { serverNow } from '../api/serverClock';
import { sessionToken } from '../api/sessionToken';
import { useWords } from '../i18n/useWords';
import { useUntilDone } from '../push/useUntilDone';
import { useAppDispatch, useAppSelector, useRestored, useUser } from '../store/hooks';
import { pendingCodeChanged, roleChanged } from '../store/session';
import { becomeUser } from './sessionActions';
import { sendQueuedSignOuts } from './signOutQueue';
import { useAccountDeletion } from './useAccountDeletion';

/** Keeps the keychain, the role and the server's copy of the preferences in step with the session. */
export function SessionKeeper(): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { language } = useWords();
  const theme = useAppSelector((state) => state.preferences.theme);
  const { expired, deleting, pendingCode } = useAppSelector((state) => state.session);
  const userId = useUser()?.userId;
  const isVisitor = userId === undefined;
  const restored = useRestored('session');
  const { currentData: profile } = authApi.useProfileQuery(undefined, { skip: isVisitor });

  useEffect(() => {
    // Also drops a token that an earlier install left in the keychain. A failure is tried again at the next launch.
    if (restored && isVisitor) sessionToken.remove().catch(() => {});
  }, [restored, isVisitor]);

  useUntilDone(sendQueuedSignOuts);

  const resumeSignIn = useEffectEvent(() => {
    if (!pendingCode) return;
    if (serverNow() - pendingCode.askedAtMs < CODE_LIFE_MINUTES * 60_000) navigation.navigate('SignIn');
    else dispatch(pendingCodeChanged(null));
  });
  useEffect(() => {
    if (restored) resumeSignIn();
  }, [restored]);

  // A deletion whose reply was lost shows as an ended session. Repeating it fetches that reply.
  const repeatDeletion = useEffectEvent(useAccountDeletion());
  useEffect(() => {
    if (!expired) return;
    if (deleting) repeatDeletion().catch(() => {});
    else navigation.navigate('SignIn');
  }, [expired, deleting, navigation]);

  useEffect(() => {
    if (!profile || !userId) return;
    const { email, role } = profile;
    // A browser's tabs share one token, so another tab may have signed someone else in.
    if (profile.userId === userId) dispatch(roleChanged(role));
    else dispatch(becomeUser({ userId: profile.userId, email, role }));
  }, [dispatch, profile, userId]);

  // E-mails are written in the language the server has on record.
  const outOfStep = profile !== undefined && (profile.language !== language || profile.theme !== theme);
  useEffect(() => {
    if (outOfStep)
      void dispatch(authApi.endpoints.changeProfile.initiate({ language, theme }, { track: false }));
  }, [dispatch, outOfStep, language, theme]);

  return null;
}
