import type { ReactElement } from 'react';
import { AlarmEmailSwitch } from '../../components/alarm/AlarmEmailSwitch';
import { usePrompts } from '../../components/Prompts';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { notifier } from '../../platform/notifier';
import { askPermissionOnce } from '../../push/permission';
import { SPACE } from '../../theme/metrics';

/** The ways an alarm reaches the user, how soon each does, and a trial of this device's. */
export function DeliverySection(): ReactElement {
  const { t } = useWords();
  const { toast } = usePrompts();

  const showSample = async (): Promise<boolean> => {
    if ((await askPermissionOnce()) !== 'granted') return false;
    await notifier.show({
      id: `test-${Date.now()}`,
      title: t('alarms.delivery.testTitle'),
      body: t('alarms.delivery.testBody'),
    });
    return true;
  };
  const sendTest = async (): Promise<void> => {
    const shown = await showSample().catch(() => false);
    toast(t(shown ? 'alarms.delivery.testSent' : 'alarms.delivery.testFailed'), { failed: !shown });
  };

  return (
    <Section eyebrow={t('alarms.delivery.title')}>
      <AlarmEmailSwitch />
      <Ledger>
        <Txt variant="note" tone="secondary" style={{ padding: SPACE.lg }}>
          {t(`alarms.delivery.timing.${notifier.platform}`)}
        </Txt>
        <LinkRow
          icon="notifications-outline"
          endIcon="paper-plane-outline"
          label={t('alarms.delivery.test')}
          onPress={sendTest}
        />
      </Ledger>
    </Section>
  );
}
