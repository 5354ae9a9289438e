import { useState, type ReactElement } from 'react';
import { authApi } from '../../api/auth';
import { AlarmEmailSwitch } from '../../components/alarm/AlarmEmailSwitch';
import { FailureBanner } from '../../components/Loaded';
import { AddressBook } from '../../components/order/AddressBook';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { endSession, forgetSession } from '../../session/sessionActions';
import { useAccountDeletion, useFarewell } from '../../session/useAccountDeletion';
import { useAppDispatch, useUser } from '../../store/hooks';

type Ending = 'everywhere' | 'deletion';

export function AccountScreen(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { confirm } = usePrompts();
  const user = useUser();
  const farewell = useFarewell();
  const deleteAccount = useAccountDeletion();
  const [endAllSessions] = authApi.useSignOutEverywhereMutation();
  const [underWay, setUnderWay] = useState<Ending>();
  const [errors, setErrors] = useState<Partial<Record<Ending, unknown>>>({});

  const signOut = async (): Promise<void> => {
    await dispatch(endSession());
    farewell(t('account.signedOut'));
  };
  const signOutEverywhere = async (): Promise<void> => {
    await endAllSessions().unwrap();
    dispatch(forgetSession());
    farewell(t('account.everywhere.done'));
  };
  const askThen = async (ending: Ending, action: () => Promise<void>): Promise<void> => {
    const agreed = await confirm({
      title: t(`account.${ending}.question`),
      body: t(`account.${ending}.consequences`),
      confirmLabel: t(`account.${ending}.confirm`),
      destructive: true,
    });
    if (!agreed) return;
    setErrors({});
    setUnderWay(ending);
    await action().catch((error: unknown) => setErrors({ [ending]: error }));
    setUnderWay(undefined);
  };

  return (
    <Screen
      title={t('account.title')}
      eyebrow={user ? t(`account.roles.${user.role}`) : undefined}
      band={<Txt variant="lead">{user?.email}</Txt>}
    >
      <AlarmEmailSwitch />
      <AddressBook />
      <Column gap="sm">
        <Button
          kind="outline"
          icon="log-out-outline"
          label={t('account.signOut')}
          disabled={underWay !== undefined}
          onPress={signOut}
        />
        <Txt variant="note" tone="secondary" align="center">
          {t('account.signOutNote')}
        </Txt>
        <FailureBanner error={errors.everywhere} />
        <Button
          kind="link"
          label={t('account.everywhere.action')}
          busy={underWay === 'everywhere'}
          onPress={() => askThen('everywhere', signOutEverywhere)}
        />
      </Column>
      <Column gap="sm">
        <FailureBanner error={errors.deletion} />
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('account.deletion.action')}
          busy={underWay === 'deletion'}
          onPress={() => askThen('deletion', deleteAccount)}
        />
        <Txt variant="note" tone="secondary" align="center">
          {t('account.deletion.note')}
        </Txt>
      </Column>
    </Screen>
  );
}
