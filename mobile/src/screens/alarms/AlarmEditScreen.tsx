import { conditionOf } from '@gold-shop/core/alarms/alarmRules';
import type { Alarm } from '@gold-shop/core/alarms/schemas';
import { currenciesOf } from '@gold-shop/core/prices/items';
import { useState, type ReactElement } from 'react';
import { alarmsApi } from '../../api/alarms';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/ui/Empty';
import { LedgerBones } from '../../components/ui/Skeleton';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { AlarmEditor } from './AlarmEditor';

function SavedAlarm({ id }: { id: string }): ReactElement {
  const { t } = useWords();
  const query = alarmsApi.useAlarmsQuery();
  const listed = query.currentData?.find((alarm) => alarm.id === id);
  // The editor outlives the alarm's deletion, until its screen has slid away.
  const [alarm, setAlarm] = useState<Alarm>();
  if (listed && listed !== alarm) setAlarm(listed);

  if (alarm) return <AlarmEditor initial={conditionOf(alarm)} existing={alarm} />;
  return (
    <Screen title={t('alarms.edit.title')}>
      <Loaded query={query}>
        {() =>
          query.isFetching ? (
            <LedgerBones />
          ) : (
            <Empty icon="notifications-off-outline" message={t('errors.not_found')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function AlarmEditScreen({ route }: RouteProps<'AlarmEdit'>): ReactElement {
  const { alarmId, itemId = 'gram', currency: wanted } = route.params ?? {};
  if (alarmId) return <SavedAlarm key={alarmId} id={alarmId} />;

  const quoted = currenciesOf(itemId);
  const currency = quoted.find((code) => code === wanted) ?? quoted[0];
  return <AlarmEditor initial={{ itemId, currency, side: 'sell', direction: 'above', target: null }} />;
}
