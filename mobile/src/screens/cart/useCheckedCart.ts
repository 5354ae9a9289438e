import { piecePrice, priceRowOf, totalOfLines } from '@gold-shop/core/catalogue/productPrice';
import type { Product } from '@gold-shop/core/catalogue/schemas';
import { checkLine, withOwnHold, type LineCheck } from '@gold-shop/core/orders/cartRules';
import { productsApi } from '../../api/products';
import { useOwnHold } from '../../components/product/useOwnHold';
import { useStockRefresh } from '../../components/product/useStockRefresh';
import type { CartLine } from '../../store/cart';
import { useAppSelector } from '../../store/hooks';

/** A saved line with what the shop says of it now. Until the shop has answered there is only the line. */
export interface CheckedLine {
  line: CartLine;
  product?: Product | null;
  check?: LineCheck;
  /** Only for a line of which something can be ordered. */
  unitPrice?: number;
}

export interface CheckedCart {
  lines: CheckedLine[];
  /** Of the lines that are not flagged; undefined while one of them has no price, or there are none. */
  total?: number;
  flagged: boolean;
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
  const items = useAppSelector((state) => state.prices.board?.items);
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
    const row = product && check.stock > 0 && priceRowOf(items ?? [], product);
    return { line, product, check, unitPrice: row ? piecePrice(row, product, check.size) : undefined };
  });

  return {
    lines,
    total: totalOf(lines),
    flagged: lines.some(({ check }) => check?.flag),
    checked: lines.every(({ check }) => check),
    error: query.isFetching ? undefined : query.error,
    refetch: query.refetch,
  };
}
