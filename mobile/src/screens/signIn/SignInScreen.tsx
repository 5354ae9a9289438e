import type { SignIn } from '@gold-shop/core/accounts/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';
import { BandGradient } from '../../components/ui/BandGradient';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useGoBack } from '../../components/useGoBack';
import { useWords } from '../../i18n/useWords';
import { KeyboardScroll } from '../../platform/keyboard';
import type { RouteProps } from '../../routes';
import { beginSession, forgetSession } from '../../session/sessionActions';
import { takeWaitingAction } from '../../session/useSignInFirst';
import type { RootState } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pendingCodeChanged } from '../../store/session';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useCodeRequest } from './useCodeRequest';

// Keeps the button under the field above the keyboard as well.
const FIELD_CLEARANCE = 110;

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const goBack = useGoBack();
  const askForCode = useCodeRequest();
  const current = useAppSelector((state) => state.session);
  // The screen keeps its last state while it slides away.
  const [frozen, setFrozen] = useState<typeof current>();
  const { user, expired, pendingCode } = frozen ?? current;
  const [onEmailStep, setOnEmailStep] = useState(false);
  const sent = onEmailStep ? null : pendingCode;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { session } = store.getState();
        setFrozen((earlier) => earlier ?? session);
        takeWaitingAction();
        dispatch(pendingCodeChanged(null));
        if (session.expired) dispatch(forgetSession());
      }),
    [navigation, store, dispatch],
  );

  const finish = async (session: SignIn): Promise<void> => {
    setFrozen(current);
    await dispatch(beginSession(session)).catch((error: unknown) => {
      setFrozen(undefined);
      throw error;
    });
    // Left while the code was being checked: going back now would close another screen.
    if (!navigation.isFocused()) return;
    const waiting = takeWaitingAction();
    goBack();
    waiting?.();
  };
  const sendFirstCode = async (email: string): Promise<void> => {
    setOnEmailStep(true);
    await askForCode(email);
    setOnEmailStep(false);
  };
  const lead = (): string => {
    if (sent) return t(sent.mailed ? 'signIn.sentTo' : 'signIn.delayed', { email: sent.email });
    if (expired) return t('signIn.expired');
    return user ? t('signIn.already', { email: user.email }) : t('signIn.intro');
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
        <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
        <Column gap="xl" justify="center" style={{ flexGrow: 1, paddingBottom: SPACE.section }}>
          <Column gap="xs">
            <Txt variant="eyebrow" tone="secondary">
              {t('signIn.eyebrow')}
            </Txt>
            <Txt variant="figure" role="heading">
              {t('signIn.title')}
            </Txt>
            <Txt tone="secondary">{lead()}</Txt>
          </Column>
          {sent ? (
            <CodeStep
              sent={sent}
              askForCode={askForCode}
              onVerified={finish}
              onOtherEmail={() => setOnEmailStep(true)}
            />
          ) : (
            <EmailStep
              email={(pendingCode ?? (expired ? user : null))?.email ?? ''}
              askForCode={sendFirstCode}
              onHasCode={() => setOnEmailStep(false)}
            />
          )}
        </Column>
      </KeyboardScroll>
    </BandGradient>
  );
}
