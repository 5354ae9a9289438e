import { MAX_CART_LINES } from '@gold-shop/core/catalogue/catalogue';
import { goodsOf } from '@gold-shop/core/catalogue/goods';
import type { Product, ProductSize } from '@gold-shop/core/catalogue/schemas';
import { piecesLike } from '@gold-shop/core/orders/cartRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePrompts } from '../../../components/Prompts';
import { useWords } from '../../../i18n/useWords';
import { tick } from '../../../platform/feedback';
import { addedToCart, hasRoomFor } from '../../../store/cart';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export interface Purchase {
  qty: number;
  setQty(qty: number): void;
  inCart: number;
  /** The stock, less what the cart holds of it. */
  available: number;
  /** The quantity field holds more than is available, or no whole number. */
  refused: boolean;
  setTextRefused(refused: boolean): void;
  timesAdded: number;
  add(): void;
}

/** The quantity being chosen of one product and size, and putting it in the cart. */
export function usePurchase(product: Product, size: ProductSize | undefined): Purchase {
  const { t } = useWords();
  const { toast } = usePrompts();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const lines = useAppSelector((state) => state.cart.lines);
  const [qty, setQty] = useState(1);
  const [textRefused, setTextRefused] = useState(false);
  const [timesAdded, setTimesAdded] = useState(0);

  const key = { productId: product.id, sizeId: size?.id ?? null };
  const { stock } = size ?? product;
  const inCart = piecesLike(key, lines);
  const available = Math.max(0, stock - inCart);

  const add = (): void => {
    if (!hasRoomFor(lines, key)) {
      return toast(t('catalogue.product.cartFull', { limit: MAX_CART_LINES }), { failed: true });
    }
    dispatch(
      addedToCart({
        ...key,
        qty,
        stock,
        ...goodsOf(product, size),
        innerDiameterMm: size?.innerDiameterMm ?? null,
      }),
    );
    setQty(1);
    setTimesAdded(timesAdded + 1);
    tick();
    toast(t('catalogue.product.added'), {
      action: { label: t('catalogue.product.viewCart'), onPress: () => navigation.navigate('Cart') },
    });
  };

  return {
    qty,
    setQty,
    inCart,
    available,
    refused: textRefused || qty > available,
    setTextRefused,
    timesAdded,
    add,
  };
}
