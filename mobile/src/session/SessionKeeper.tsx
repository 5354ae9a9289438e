import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { authApi } from '../api/auth';
import { sessionToken } from '../api/sessionToken';
import { useWords } from '../i18n/useWords';
import { useAppDispatch, useAppSelector, useRestored, useUser } from '../store/hooks';
import { roleChanged } from '../store/session';
import { becomeUser } from './sessionActions';

/** Keeps the keychain, the role and the server's copy of the preferences in step with the session. */
export function SessionKeeper(): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { language } = useWords();
  const theme = useAppSelector((state) => state.preferences.theme);
  const expired = useAppSelector((state) => state.session.expired);
  const userId = useUser()?.userId;
  const isVisitor = userId === undefined;
  const restored = useRestored('session');
  const { currentData: profile } = authApi.useProfileQuery(undefined, { skip: isVisitor });

  useEffect(() => {
    // Also drops a token that an earlier install left in the keychain. A failure is tried again at the next launch.
    if (restored && isVisitor) sessionToken.remove().catch(() => {});
  }, [restored, isVisitor]);

  useEffect(() => {
    if (expired) navigation.navigate('SignIn');
  }, [expired, navigation]);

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
