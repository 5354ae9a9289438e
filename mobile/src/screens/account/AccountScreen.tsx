import type { ReactElement } from 'react';
import { authApi } from '../../api/auth';
import { AlarmEmailSwitch } from '../../components/alarm/AlarmEmailSwitch';
import { FailureBanner } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { endSession, forgetSession } from '../../session/sessionActions';
import { useAppDispatch, useUser } from '../../store/hooks';

export function AccountScreen({ navigation }: RouteProps<'Account'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { confirm, toast } = usePrompts();
  const user = useUser();
  const [deleteAccount, deletion] = authApi.useDeleteAccountMutation();

  const leave = (farewell: string): void => {
    if (navigation.isFocused()) navigation.popToTop();
    toast(farewell);
  };
  const signOut = async (): Promise<void> => {
    await dispatch(endSession());
    leave(t('account.signedOut'));
  };
  const askAndDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('account.deletion.question'),
      body: t('account.deletion.consequences'),
      confirmLabel: t('account.deletion.confirm'),
      destructive: true,
    });
    if (!agreed || (await deleteAccount()).error) return;
    dispatch(forgetSession());
    leave(t('account.deletion.done'));
  };

  return (
    <Screen
      title={t('account.title')}
      eyebrow={user ? t(`account.roles.${user.role}`) : undefined}
      band={<Txt variant="lead">{user?.email}</Txt>}
    >
      <AlarmEmailSwitch />
      <Column gap="sm">
        <Button
          kind="outline"
          icon="log-out-outline"
          label={t('account.signOut')}
          disabled={deletion.isLoading}
          onPress={signOut}
        />
        <Txt variant="note" tone="secondary" align="center">
          {t('account.signOutNote')}
        </Txt>
      </Column>
      <Column gap="sm">
        <FailureBanner error={deletion.error} />
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('account.deletion.action')}
          busy={deletion.isLoading}
          onPress={askAndDelete}
        />
        <Txt variant="note" tone="secondary" align="center">
          {t('account.deletion.note')}
        </Txt>
      </Column>
    </Screen>
  );
}
