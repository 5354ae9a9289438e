import { useWatch } from 'react-hook-form';
import { useAppSelector } from '../../store/hooks';
import { priceDraft, type DraftPrices, type ProductDraft } from './productDraft';
import type { ProductForm } from './useProductForm';

/** Follows every keystroke and every price refresh. */
export function useDraftPrices({ control }: ProductForm): DraftPrices | undefined {
  const board = useAppSelector((state) => state.prices.board?.items);
  return priceDraft(board ?? [], useWatch({ control }) as ProductDraft);
}
