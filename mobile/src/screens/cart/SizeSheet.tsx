import { gramsOf, piecePrice, weightsDiffer } from '@gold-shop/core/catalogue/productPrice';
import type { Product } from '@gold-shop/core/catalogue/schemas';
import { piecesLike } from '@gold-shop/core/orders/cartRules';
import { useState, type ReactElement } from 'react';
import { mmText } from '../../components/product/productWords';
import { SizeTiles } from '../../components/product/SizeTiles';
import { usePriceRow } from '../../components/product/usePriceRow';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { sizeChanged, type CartLine } from '../../store/cart';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface SizeSheetProps {
  line: CartLine;
  product: Product;
  /** The size that is chosen as the sheet opens. */
  sizeId: string | null;
  onClose(): void;
}

/** Changes a line's size, saying first what that does to its price and quantity. */
export function SizeSheet({ line, product, sizeId, onClose }: SizeSheetProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const row = usePriceRow(product);
  const [chosenId, setChosenId] = useState(sizeId);
  const chosen = product.sizes.find(({ id, stock }) => id === chosenId && stock > 0);
  const next = chosenId === line.sizeId ? undefined : chosen;
  const alreadyIn = useAppSelector((state) => piecesLike({ ...line, sizeId: chosenId }, state.cart.lines));
  const wanted = line.qty + alreadyIn;
  const size = next && mmText(words, next.innerDiameterMm);

  const change = (): void => {
    if (!next) return;
    onClose();
    // The customer has accepted a new weight only if the tiles showed it.
    const weight = weightsDiffer(product) && { grams: gramsOf(product, next) };
    dispatch(
      sizeChanged({
        from: line,
        sizeId: next.id,
        innerDiameterMm: next.innerDiameterMm,
        stock: next.stock,
        ...weight,
      }),
    );
    toast(t('catalogue.cart.sizeChanged', { size }));
  };

  return (
    <Sheet
      title={t('catalogue.sizes.title')}
      onClose={onClose}
      actions={
        <Button
          label={t(next ? 'catalogue.cart.changeTo' : 'catalogue.cart.changeSize', { size })}
          disabled={!next}
          onPress={change}
        />
      }
    >
      <Row wrap justify="space-between">
        <Txt tone="secondary" style={{ flexShrink: 1 }}>
          {product.name}
        </Txt>
        {chosen && row && (
          <Txt variant="strong">
            {t('catalogue.cart.each', { price: format.lira(piecePrice(row, product, chosen)) })}
          </Txt>
        )}
      </Row>
      <SizeTiles product={product} chosen={chosen} onChoose={({ id }) => setChosenId(id)} />
      {next && alreadyIn > 0 && <SpokenBanner message={t('catalogue.cart.merges', { qty: alreadyIn })} />}
      {next && wanted > next.stock && (
        <SpokenBanner mood="caution" message={t('catalogue.cart.capped', { stock: next.stock, wanted })} />
      )}
    </Sheet>
  );
}
