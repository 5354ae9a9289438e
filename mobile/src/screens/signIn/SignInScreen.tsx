import type { SignIn } from '@gold-shop/core/accounts/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';
import { BandGradient } from '../../components/ui/BandGradient';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { KeyboardScroll } from '../../platform/keyboard';
import type { RouteProps } from '../../routes';
import { beginSession, forgetSession } from '../../session/sessionActions';
import { takeWaitingAction } from '../../session/useSignInFirst';
import type { RootState } from '../../store/createAppStore';
import { useAppDispatch } from '../../store/hooks';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { CodeStep, type SentCode } from './CodeStep';
import { EmailStep } from './EmailStep';

// Keeps the button under the field above the keyboard as well.
const FIELD_CLEARANCE = 110;

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const [expiredUser] = useState(() => store.getState().session.user);
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [sent, setSent] = useState<SentCode>();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        takeWaitingAction();
        if (store.getState().session.expired) dispatch(forgetSession());
      }),
    [navigation, store, dispatch],
  );

  const finish = async (session: SignIn): Promise<void> => {
    await dispatch(beginSession(session));
    // Left while the code was being checked: going back now would close another screen.
    if (!navigation.isFocused()) return;
    const waiting = takeWaitingAction();
    navigation.goBack();
    waiting?.();
  };
  const remember = (code: SentCode): void => {
    setEmail(code.email);
    setSent(code);
  };

  return (
    <BandGradient style={{ flex: 1, paddingTop: insets.top }}>
      <KeyboardScroll
        bottomOffset={FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: SPACE.xl,
          paddingHorizontal: gutter,
          paddingTop: SPACE.md,
          paddingBottom: insets.bottom + SPACE.xl,
        }}
      >
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        <Column gap="xl" justify="center" style={{ flexGrow: 1, paddingBottom: SPACE.section }}>
          <Column gap="xs">
            <Txt variant="eyebrow" tone="secondary">
              {t('signIn.eyebrow')}
            </Txt>
            <Txt variant="figure" role="heading">
              {t('signIn.title')}
            </Txt>
            <Txt tone="secondary">
              {sent ? t('signIn.sentTo', { email }) : t(expiredUser ? 'signIn.expired' : 'signIn.intro')}
            </Txt>
          </Column>
          {sent ? (
            <CodeStep
              sent={sent}
              onResent={remember}
              onVerified={finish}
              onOtherEmail={() => setSent(undefined)}
            />
          ) : (
            <EmailStep email={email} onSent={remember} />
          )}
        </Column>
      </KeyboardScroll>
    </BandGradient>
  );
}
