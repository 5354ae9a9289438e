import { figuresIn } from '@gold-shop/core/prices/publishConcerns';
import type { PriceFigures } from '@gold-shop/core/prices/schemas';
import { useMemo } from 'react';
import { usePrice } from '../../../store/priceHooks';
import type { PriceKey, LiveFigures } from '../priceKey';

export function useLiveFigures({ itemId, currency }: PriceKey): LiveFigures | undefined {
  const item = usePrice(itemId);
  return useMemo(() => {
    const figures = figuresIn<PriceFigures>(item, currency);
    return item && figures && { ...figures, updatedAt: item.updatedAt };
  }, [item, currency]);
}
