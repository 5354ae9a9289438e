import type { ReactNode } from 'react';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { useWords } from '../../i18n/useWords';
import { askPermissionOnce, usePushPermission } from '../../push/permission';
import { pushChannel } from '../../push/pushChannel';

/** Shown until this device may raise notifications. */
export function PermissionBanner(): ReactNode {
  const { t } = useWords();
  const { toast } = usePrompts();
  const permission = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const attempt = (action: () => Promise<unknown>) => (): void =>
    void action().catch(() => toast(t('common.linkFailed'), { failed: true }));
  return (
    <Banner
      mood="caution"
      icon="notifications-off-outline"
      title={t('alarms.permission.title')}
      message={t(`alarms.permission.${permission}`)}
    >
      {permission === 'unasked' && (
        <Button kind="link" label={t('alarms.permission.allow')} onPress={attempt(askPermissionOnce)} />
      )}
      {permission === 'denied' && (
        <Button
          kind="link"
          label={t('alarms.permission.openSettings')}
          onPress={attempt(pushChannel.openSettings)}
        />
      )}
    </Banner>
  );
}
