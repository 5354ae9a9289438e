import { listPrice, totalOfLines, weightRange } from '@gold-shop/core/catalogue/productPrice';
import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import type { ReactElement } from 'react';
import { mmText } from '../../../components/product/productWords';
import { usePieceStop } from '../../../components/product/usePieceStop';
import { usePriceRow } from '../../../components/product/usePriceRow';
import { Button } from '../../../components/ui/Button';
import { PinnedBar } from '../../../components/ui/PinnedBar';
import { Column, Row } from '../../../components/ui/Stack';
import { Stepper } from '../../../components/ui/Stepper';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { useRestored } from '../../../store/hooks';
import { TOUCH_TARGET } from '../../../theme/metrics';
import type { Purchase } from './usePurchase';

export function QuantityRow({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useWords();
  return (
    <Row align="flex-start">
      <Column grow justify="center" style={{ minHeight: TOUCH_TARGET }}>
        <Txt variant="strong">{t('common.quantity')}</Txt>
        {purchase.inCart > 0 && (
          <Txt variant="note" tone="secondary">
            {t('catalogue.product.inCart', { qty: purchase.inCart })}
          </Txt>
        )}
      </Column>
      <Stepper
        // Starts afresh once its pieces are in the cart.
        key={purchase.timesAdded}
        label={t('common.quantity')}
        value={purchase.qty}
        max={purchase.available}
        onChange={purchase.setQty}
        onRefused={purchase.setTextRefused}
      />
    </Row>
  );
}

interface PurchaseBarProps {
  product: Product;
  size: ProductSize | undefined;
  purchase: Purchase;
  onAdd(): void;
}

export function PurchaseBar({
  product,
  size,
  purchase: { qty, available, refused },
  onAdd,
}: PurchaseBarProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const row = usePriceRow(product);
  const restored = useRestored('cart');
  const offer = row && listPrice(row, product, size);
  const soldOut = product.stock <= 0;
  const pieces = t('catalogue.pieces', { qty });
  const choice = size ? `${mmText(words, size.innerDiameterMm)} · ${pieces}` : pieces;
  const [grams] = weightRange(product, size);
  const stop = usePieceStop(product, [grams]);

  const obstacle = (): string | undefined => {
    if (stop) return t('catalogue.unorderable');
    if (available === 0) return t('catalogue.product.allInCart');
    return refused
      ? t('catalogue.product.quantityLimit', { available: format.number(available) })
      : undefined;
  };
  const note = soldOut ? undefined : obstacle();

  return (
    <PinnedBar
      label={offer?.varies ? t('catalogue.fromPrice') : choice}
      figure={offer && format.lira(totalOfLines([{ unitPrice: offer.price, qty }]))}
      note={note}
    >
      <Button
        kind="foil"
        label={t(soldOut ? 'catalogue.stockLevels.sold_out' : 'catalogue.product.addToCart')}
        busy={!restored}
        disabled={soldOut || note !== undefined}
        onPress={onAdd}
      />
    </PinnedBar>
  );
}
