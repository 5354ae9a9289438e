import type { Product } from '@gold-shop/core/catalogue/schemas';
import { withOwnHold } from '@gold-shop/core/orders/cartRules';
import type { ReactElement } from 'react';
import { toFailure } from '../../api/failure';
import { productsApi } from '../../api/products';
import { FailureBanner } from '../../components/Loaded';
import { BrowsePrompt } from '../../components/product/BrowsePrompt';
import { RefreshFailure } from '../../components/product/RefreshFailure';
import { useOwnHold } from '../../components/product/useOwnHold';
import { useStockRefresh } from '../../components/product/useStockRefresh';
import { Screen } from '../../components/Screen';
import { Bone, LedgerBones } from '../../components/ui/Skeleton';
import { useWords } from '../../i18n/useWords';

interface WithProductProps {
  productId: string;
  /** Of the screen that stands in until the product is there. */
  title: string;
  /** `failure` is a banner, empty unless a refresh has failed. */
  children(product: Product, failure: ReactElement): ReactElement;
}

/** Keeps one product current for a screen, and stands in while it loads, fails or is off sale. */
export function WithProduct({ productId, title, children }: WithProductProps): ReactElement {
  const { t } = useWords();
  const query = productsApi.useProductQuery(productId);
  useStockRefresh(query);
  const ownHold = useOwnHold();
  const code = query.error && toFailure(query.error).code;

  // A mistyped link names no product either.
  if (code === 'not_found' || code === 'invalid_input') {
    return (
      <Screen title={title}>
        <BrowsePrompt icon="diamond-outline" message={t('catalogue.cart.flags.withdrawn')} />
      </Screen>
    );
  }
  if (query.currentData)
    return children(withOwnHold(query.currentData, ownHold.lines), <RefreshFailure query={query} />);
  return (
    <Screen title={title}>
      {query.error && !query.isFetching ? (
        <FailureBanner error={query.error} onRetry={query.refetch} />
      ) : (
        <>
          <Bone height={240} />
          <LedgerBones rows={3} />
        </>
      )}
    </Screen>
  );
}
