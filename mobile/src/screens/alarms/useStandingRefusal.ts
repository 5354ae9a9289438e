import { isAtAlarmLimit } from '@gold-shop/core/alarms/alarmRules';
import { alarmsApi } from '../../api/alarms';
import { toFailure } from '../../api/failure';
import { useStandingFailure } from '../../components/useStandingFailure';

/** Why an alarm was not saved, until a slot is free, the twin is gone or `otherCauseHolds` ends. */
export function useStandingRefusal(error: unknown, otherCauseHolds = false): unknown {
  const { data: alarms = [] } = alarmsApi.useAlarmsQuery(undefined, { skip: !error });
  const { code, existingId } = toFailure(error);
  const hasTwin = alarms.some(({ id }) => id === existingId);
  return useStandingFailure(
    error,
    code === 'alarm_limit' ? isAtAlarmLimit(alarms) : hasTwin || otherCauseHolds,
  );
}
