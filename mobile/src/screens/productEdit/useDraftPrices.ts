import { useWatch } from 'react-hook-form';
import { usePriceRows } from '../../components/product/usePriceRow';
import { priceDraft, type DraftPrices } from './draftPrices';
import type { ProductDraft } from './productDraft';
import type { ProductForm } from './useProductForm';

/** Follows every keystroke and every price refresh. */
export function useDraftPrices({ control }: ProductForm): DraftPrices | undefined {
  return priceDraft(usePriceRows(), useWatch({ control }) as ProductDraft);
}
