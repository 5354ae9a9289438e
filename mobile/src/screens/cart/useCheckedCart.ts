import { changedFacts, goodsOf, type KnownGoods } from '@gold-shop/core/catalogue/goods';
import { piecePrice, priceRowOf, totalOfLines } from '@gold-shop/core/catalogue/productPrice';
import type { Product } from '@gold-shop/core/catalogue/schemas';
import { checkLine, withOwnHold, type LineCheck } from '@gold-shop/core/orders/cartRules';
import { useEffect } from 'react';
import { productsApi } from '../../api/products';
import { useOwnHold } from '../../components/product/useOwnHold';
import { usePriceRows } from '../../components/product/usePriceRow';
import { useStockRefresh } from '../../components/product/useStockRefresh';
import { goodsAccepted, type CartLine } from '../../store/cart';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** A saved line with what the shop says of it now. Until the shop has answered there is only the line. */
export interface CheckedLine {
  line: CartLine;
  product?: Product | null;
  check?: LineCheck;
  /** The goods as the shop now lists them, for a line of which something can be ordered. */
  offered?: KnownGoods;
  /** Only for a line of which something can be ordered. */
  unitPrice?: number;
}

export interface CheckedCart {
  lines: CheckedLine[];
  /** Of the lines that are not flagged; undefined while one of them has no price, or there are none. */
  total?: number;
  flagged: boolean;
  /** Staff have changed a product, and the customer has yet to accept it. */
  changed: boolean;
  checked: boolean;
  error: unknown;
  refetch(): PromiseLike<unknown>;
}

function totalOf(lines: readonly CheckedLine[]): number | undefined {
  const sound = lines.filter(({ check }) => !check?.flag);
  const priced = sound.flatMap((entry) =>
    entry.unitPrice === undefined ? [] : { unitPrice: entry.unitPrice, qty: entry.line.qty },
  );
  return priced.length > 0 && priced.length === sound.length ? totalOfLines(priced) : undefined;
}

export function useCheckedCart(): CheckedCart {
  const saved = useAppSelector((state) => state.cart.lines);
  const dispatch = useAppDispatch();
  const items = usePriceRows();
  const ownHold = useOwnHold();
  const ids = [...new Set(saved.map((line) => line.productId))].sort();
  const query = productsApi.useProductsByIdQuery(ids, { skip: ids.length === 0 });
  useStockRefresh(query);

  const lines = saved.map((line): CheckedLine => {
    // `data` outlives a change of ids, so removing one line leaves the others priced, offline too.
    const listed = ownHold.loading ? undefined : query.data?.[line.productId];
    if (listed === undefined) return { line };
    const product = listed && withOwnHold(listed, ownHold.lines);
    const check = checkLine(line, product);
    if (!product || check.stock === 0) return { line, product, check };
    const row = priceRowOf(items, product);
    const unitPrice = row && piecePrice(row, product, check.size);
    return { line, product, check, offered: goodsOf(product, check.size), unitPrice };
  });

  // A line saved without its figures takes those that the cart first shows.
  useEffect(() => {
    for (const { line, offered } of lines) {
      if (offered && !line.purityMilli)
        dispatch(goodsAccepted({ key: line, goods: { ...offered, name: line.name } }));
    }
  });

  return {
    lines,
    total: totalOf(lines),
    flagged: lines.some(({ check }) => check?.flag),
    changed: lines.some(({ line, offered }) => offered && changedFacts(line, offered).length > 0),
    checked: lines.every(({ check }) => check),
    error: query.isFetching ? undefined : query.error,
    refetch: query.refetch,
  };
}
