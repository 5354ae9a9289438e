import { MAX_ACTIVE_ALARMS, type Alarm, type AlarmChange } from '@gold-shop/core/alarms/schemas';
import { useState, type ReactElement } from 'react';
import { alarmsApi } from '../../api/alarms';
import { ListScreen } from '../../components/ListScreen';
import { Loaded } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { useAppDispatch } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';
import { useLayout } from '../../theme/layout';
import { AlarmCard } from './AlarmCard';
import { DeliverySection } from './DeliverySection';
import { PermissionBanner } from './PermissionBanner';
import { useNewFirings } from './useNewFirings';
import { useStandingRefusal } from './useStandingRefusal';

export function AlarmsScreen({ navigation }: RouteProps<'Alarms'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { wide } = useLayout();
  const query = alarmsApi.useAlarmsQuery();
  const [changeAlarm] = alarmsApi.useChangeAlarmMutation();
  const [refusal, setRefusal] = useState<{ id: string; active?: boolean; error: unknown }>();
  const alarms = query.currentData ?? [];
  const active = alarms.filter((alarm) => alarm.active).length;
  // If only the reply was lost, the reloaded list shows the change and the error goes.
  const isUnchanged = alarms.some((alarm) => alarm.id === refusal?.id && alarm.active !== refusal.active);
  const error = useStandingRefusal(refusal?.error, isUnchanged);
  const newIds = useNewFirings(query.currentData);
  const isNew = ({ id }: Alarm): boolean => newIds.includes(id);

  const openEditor = (alarmId?: string): void => {
    setRefusal(undefined);
    navigation.navigate('AlarmEdit', alarmId ? { alarmId } : undefined);
  };
  const save = async (id: string, change: AlarmChange): Promise<void> => {
    setRefusal(undefined);
    const reply = await changeAlarm({ id, ...change });
    if (reply.error) setRefusal({ id, active: change.active, error: reply.error });
  };
  const toPrices = {
    label: t('alarms.toPrices'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Prices' }),
  };

  return (
    <ListScreen
      title={t('alarms.title')}
      measure={wide ? 'wide' : 'narrow'}
      actions={<IconButton icon="add" label={t('alarms.add')} onPress={() => openEditor()} />}
      onRefresh={() => Promise.all([query.refetch(), dispatch(refreshPrices())])}
      before={
        <Loaded query={query}>
          {() =>
            alarms.length === 0 ? (
              <Empty icon="notifications-outline" message={t('alarms.empty')} action={toPrices} />
            ) : (
              <>
                <PermissionBanner />
                <FreshnessBanner />
                <Txt variant="eyebrow" tone="link" role="heading">
                  {t('alarms.activeOfLimit', { active, limit: MAX_ACTIVE_ALARMS })}
                </Txt>
              </>
            )
          }
        </Loaded>
      }
      items={[...alarms.filter(isNew), ...alarms.filter((alarm) => !isNew(alarm))]}
      columns={wide ? 2 : 1}
      keyOf={({ id }) => id}
      renderItem={(alarm) => (
        <AlarmCard
          alarm={alarm}
          isNew={isNew(alarm)}
          error={refusal?.id === alarm.id ? error : undefined}
          onOpen={() => openEditor(alarm.id)}
          onChange={(change) => save(alarm.id, change)}
        />
      )}
      after={
        <>
          {alarms.length > 0 && <PriceNotice />}
          {query.currentData && <DeliverySection />}
        </>
      }
    />
  );
}
