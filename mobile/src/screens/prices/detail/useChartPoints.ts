import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { intradayStepOf, type ChartRange } from '@gold-shop/core/prices/historyRanges';
import type { ChartPoint } from '@gold-shop/core/prices/schemas';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { historyApi } from '../../../api/history';
import { useServerClock } from '../../../api/serverClock';
import type { LiveFigures, PriceKey } from '../priceKey';
import { withLivePrice, withLiveStep } from '../priceTrend';

interface ChartPoints {
  currentData?: readonly ChartPoint[];
  error?: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** A range's points, oldest first, ending in the live price. */
export function useChartPoints(
  priceKey: PriceKey,
  range: ChartRange,
  live: LiveFigures | undefined,
): ChartPoints {
  const intraday = range === '1D';
  const present = useServerClock(intraday ? intradayStepOf : istanbulDay);
  const {
    currentData: saved,
    error,
    isFetching,
    refetch,
  } = historyApi.useChartPointsQuery({ ...priceKey, range, today: intraday ? undefined : present });

  // A price in a new step settles the step before it.
  const liveStep = live && intradayStepOf(Date.parse(live.updatedAt));
  const fetchSettledStep = useEffectEvent(() => {
    if (intraday && saved) void refetch();
  });
  useEffect(() => fetchSettledStep(), [liveStep]);

  const currentData = useMemo(
    () => (saved && live ? (intraday ? withLiveStep : withLivePrice)(saved, live, present) : saved),
    [saved, live, intraday, present],
  );
  return { currentData, error, isFetching, refetch };
}
