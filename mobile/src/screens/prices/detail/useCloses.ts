import { istanbulDay } from '@gold-shop/core/common/istanbul';
import type { HistoryRange } from '@gold-shop/core/prices/historyRanges';
import type { DailyClose } from '@gold-shop/core/prices/schemas';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { historyApi } from '../../../api/history';
import { useServerClock } from '../../../api/serverClock';
import { useAppSelector } from '../../../store/hooks';
import type { PriceKey, LiveFigures } from '../priceKey';
import { withLivePrice } from '../priceTrend';

interface Closes {
  currentData?: readonly DailyClose[];
  error?: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** A range's daily closes, oldest first, ending in the live price. */
export function useCloses(priceKey: PriceKey, range: HistoryRange, live: LiveFigures | undefined): Closes {
  const today = useServerClock(istanbulDay);
  const {
    currentData: saved,
    error,
    isFetching,
    refetch,
  } = historyApi.useDailyClosesQuery({ ...priceKey, range, today });

  const connected = useAppSelector((state) => state.prices.connection === 'up');
  const retryIfFailed = useEffectEvent(() => {
    if (error) void refetch();
  });
  useEffect(() => {
    if (connected) retryIfFailed();
  }, [connected]);

  const currentData = useMemo(
    () => (saved && live ? withLivePrice(saved, live, today) : saved),
    [saved, live, today],
  );
  return { currentData, error, isFetching, refetch };
}
