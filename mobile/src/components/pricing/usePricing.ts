import { pricesAt, type PlannedPrice } from '@gold-shop/core/prices/publishPlan';
import type { Pricing } from '@gold-shop/core/prices/publishSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { pricingApi } from '../../api/pricing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';

export interface LivePricing {
  pricing: Pricing;
  /** Worked out from `pricing`, so the two are always of the same publish. */
  prices: PlannedPrice[];
}

interface PricingQuery {
  currentData?: LivePricing;
  error?: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

const REFRESH_MS = 5000;

/** References, margins and overrides, following a feed and other staff for as long as the screen is in front. */
export function usePricing(): PricingQuery {
  const dispatch = useAppDispatch();
  const board = useAppSelector((state) => state.prices.board?.items);
  const {
    currentData: pricing,
    error,
    isLoading,
    fulfilledTimeStamp,
    refetch,
  } = pricingApi.usePricingInputsQuery(undefined, {
    pollingInterval: useIsFocused() ? REFRESH_MS : 0,
    skipPollingIfUnfocused: true,
  });

  // Without the socket, the rest of the app would show a change made here up to 15 s late.
  useEffect(() => {
    if (fulfilledTimeStamp) void dispatch(refreshPrices());
  }, [dispatch, fulfilledTimeStamp]);

  const currentData = useMemo(
    () => pricing && { pricing, prices: pricesAt(pricing, board ?? []) },
    [pricing, board],
  );
  // A poll does not count as fetching, or a failure's banner would blink with each one.
  return { currentData, error, isFetching: isLoading && !error, refetch };
}
