import { useMemo } from 'react';
import { alarmsApi } from '../../../api/alarms';
import { useWords } from '../../../i18n/useWords';
import { useUser } from '../../../store/hooks';
import type { PriceKey } from '../priceKey';

export interface AlarmLine {
  id: string;
  target: number;
  label: string;
}

/** The user's active alarms on this chart, highest first. */
export function useAlarmLines({ itemId, currency }: PriceKey): AlarmLine[] {
  const { t, format } = useWords();
  const { currentData: alarms } = alarmsApi.useAlarmsQuery(undefined, { skip: !useUser() });
  return useMemo(
    () =>
      (alarms ?? [])
        .filter((alarm) => alarm.active && alarm.itemId === itemId && alarm.currency === currency)
        .sort((one, other) => other.target - one.target)
        .map(({ id, side, target }) => ({
          id,
          target,
          label: t(`prices.chart.alarm.${side}`, { target: format.price(target, itemId, currency) }),
        })),
    [alarms, itemId, currency, t, format],
  );
}
