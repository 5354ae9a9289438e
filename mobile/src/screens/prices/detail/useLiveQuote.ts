import type { PriceFigures } from '@gold-shop/core/api/prices';
import { quoteIn } from '@gold-shop/core/publishConcerns';
import { useMemo } from 'react';
import { usePrice } from '../../../store/priceHooks';
import type { Listing, LiveQuote } from '../listing';

export function useLiveQuote({ itemId, currency }: Listing): LiveQuote | undefined {
  const item = usePrice(itemId);
  return useMemo(() => {
    const figures = quoteIn<PriceFigures>(item, currency);
    return item && figures && { ...figures, updatedAt: item.updatedAt };
  }, [item, currency]);
}
