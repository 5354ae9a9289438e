import { weightRange } from '@gold-shop/core/catalogue/productPrice';
import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import type { ReactElement } from 'react';
import { SalesStopBanner } from '../../../components/shop/SalesStopBanner';
import { useSalesStop } from '../../../components/shop/useSalesStop';
import { useWords } from '../../../i18n/useWords';
import { questionAbout } from '../AskTheShop';

interface OrderingStopProps {
  product: Product;
  size: ProductSize | undefined;
  qty: number;
}

/** Why this choice could not be ordered now. Until a size is chosen, the lightest stands for it. */
export function OrderingStop({ product, size, qty }: OrderingStopProps): ReactElement {
  const [grams] = weightRange(product, size);
  const stop = useSalesStop([{ product, size: { grams }, qty }]);
  return <SalesStopBanner stop={stop} chatText={questionAbout(useWords(), product, size?.innerDiameterMm)} />;
}
