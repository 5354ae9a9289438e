import type { Alarm } from '@gold-shop/core/alarms/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { alarmsApi, unseenIds } from '../../api/alarms';
import { useForeground } from '../../platform/useForeground';

/** The alarms whose firing the user had not seen before this visit to the list. The server is told that now they have. */
export function useNewFirings(alarms: readonly Alarm[] | undefined): string[] {
  const [markSeen] = alarmsApi.useMarkAlarmsSeenMutation();
  const [isFocused, inFront] = [useIsFocused(), useForeground()];
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrivals = unseenIds(alarms).filter((id) => !newIds.includes(id));
  if (arrivals.length > 0) setNewIds([...newIds, ...arrivals]);

  useEffect(() => {
    const ids = unseenIds(alarms);
    if (isFocused && inFront && ids.length > 0) void markSeen(ids);
  }, [alarms, isFocused, inFront, markSeen]);

  return newIds;
}
