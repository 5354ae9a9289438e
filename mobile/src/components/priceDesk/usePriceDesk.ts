import type { PriceDesk } from '@gold-shop/core/api/publishing';
import { pricesAt, type PlannedPrice } from '@gold-shop/core/publishPlan';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { priceDeskApi } from '../../api/priceDesk';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';

export interface LiveDesk {
  desk: PriceDesk;
  /** Worked out from the desk, so the two are always of the same publish. */
  prices: PlannedPrice[];
}

interface DeskQuery {
  currentData?: LiveDesk;
  error?: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

const REFRESH_MS = 5000;

/** The desk, following a feed and other staff for as long as the screen is in front. */
export function usePriceDesk(): DeskQuery {
  const dispatch = useAppDispatch();
  const board = useAppSelector((state) => state.prices.board?.items);
  const {
    currentData: desk,
    error,
    isLoading,
    refetch,
  } = priceDeskApi.usePriceDeskQuery(undefined, {
    pollingInterval: useIsFocused() ? REFRESH_MS : 0,
    skipPollingIfUnfocused: true,
  });

  const publishedAt = desk?.lastPublish?.at;
  useEffect(() => {
    if (publishedAt) void dispatch(refreshPrices());
  }, [dispatch, publishedAt]);

  const currentData = useMemo(() => desk && { desk, prices: pricesAt(desk, board ?? []) }, [desk, board]);
  // A poll does not count as fetching, or a failure's banner would blink with each one.
  return { currentData, error, isFetching: isLoading && !error, refetch };
}
