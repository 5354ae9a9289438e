import type { Alarm } from '@gold-shop/core/alarms/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { conflictingAlarm } from '../../api/alarms';
import { toFailure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { useRowNames } from '../../store/priceHooks';
import { SPACE } from '../../theme/metrics';
import { alarmName } from './wording';

interface RefusalBannerProps {
  error: unknown;
  onOpenTwin(twin: Alarm): void;
  /** Offered for a new alarm, whose twin is most often one that has fired. */
  onReplaceTwin?(twin: Alarm): void;
}

/** Why the alarm was not saved, with the way forward. */
export function RefusalBanner({ error, onOpenTwin, onReplaceTwin }: RefusalBannerProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const nameOf = useRowNames();
  const navigation = useNavigation<RouteProps<'AlarmEdit'>['navigation']>();
  const { code } = toFailure(error);
  const other = conflictingAlarm(error);
  const alarm = other && alarmName(words, other, nameOf(other.itemId));

  return (
    <FailureBanner error={error}>
      {code === 'alarm_limit' && (
        <Button kind="link" label={t('alarms.edit.seeAll')} onPress={() => navigation.push('Alarms')} />
      )}
      {alarm && <Txt variant="strong">{onReplaceTwin ? t('alarms.edit.replaces', { alarm }) : alarm}</Txt>}
      {code === 'record_changed' && <Txt>{t('alarms.edit.checkAndSave')}</Txt>}
      {code === 'alarm_twin' && other && (
        <Row wrap style={{ rowGap: 0, columnGap: SPACE.gutter }}>
          {onReplaceTwin && (
            <Button kind="link" label={t('alarms.edit.replaceTwin')} onPress={() => onReplaceTwin(other)} />
          )}
          <Button kind="link" label={t('alarms.edit.openTwin')} onPress={() => onOpenTwin(other)} />
        </Row>
      )}
    </FailureBanner>
  );
}
