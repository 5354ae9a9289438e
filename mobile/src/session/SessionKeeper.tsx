import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { authApi } from '../api/auth';
import { sessionToken } from '../api/sessionToken';
import { useWords } from '../i18n/useWords';
import { useAppDispatch, useAppSelector, useRestored, useUser } from '../store/hooks';
import { roleChanged } from '../store/session';

/** Keeps the keychain, the role and the server's copy of the preferences in step with the session. */
export function SessionKeeper(): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { language } = useWords();
  const theme = useAppSelector((state) => state.preferences.theme);
  const expired = useAppSelector((state) => state.session.expired);
  const isVisitor = useUser() === null;
  const restored = useRestored('session');
  const { currentData: profile } = authApi.useProfileQuery(undefined, { skip: isVisitor });

  useEffect(() => {
    // Also drops a token that an earlier install left in the keychain. A failure is tried again at the next launch.
    if (restored && isVisitor) sessionToken.remove().catch(() => {});
  }, [restored, isVisitor]);

  useEffect(() => {
    if (expired) navigation.navigate('SignIn');
  }, [expired, navigation]);

  const role = profile?.role;
  useEffect(() => {
    if (role) dispatch(roleChanged(role));
  }, [dispatch, role]);

  // E-mails are written in the language the server has on record.
  const outOfStep = profile !== undefined && (profile.language !== language || profile.theme !== theme);
  useEffect(() => {
    if (outOfStep)
      void dispatch(authApi.endpoints.changeProfile.initiate({ language, theme }, { track: false }));
  }, [dispatch, outOfStep, language, theme]);

  return null;
}
