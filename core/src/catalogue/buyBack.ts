import Big from 'big.js';
import { roundTo } from '../common/decimal';
import {
  caratOf,
  gramsOf,
  piecePrice,
  priceRowOf,
  type Piece,
  type RowFacts,
  type RowPrice,
  type SizeWeight,
} from './productPrice';

/** Coins are listed at 1.75 g as often as at 1.754 g. */
const COIN_WEIGHT_TOLERANCE = 0.005;

type Gold = Pick<Piece, 'grams' | 'purityMilli'>;

const isSameCarat = (row: RowFacts, gold: Gold): boolean =>
  caratOf(row.purityMilli ?? 0) === caratOf(gold.purityMilli);

const weightGap = (row: RowFacts, { grams }: Gold, count: number): number =>
  Math.abs(grams / (count * (row.unitGrams ?? 0)) - 1);

/** Whether this weight and carat are those of `count` of the row's coin. */
export function matchesCoin(row: RowFacts, gold: Gold, count = 1): boolean {
  return (
    row.group === 'coin' && isSameCarat(row, gold) && weightGap(row, gold, count) <= COIN_WEIGHT_TOLERANCE
  );
}

/** The coin rows of this weight and carat, the closest first. */
export function matchingCoins<Row extends RowFacts>(rows: readonly Row[], gold: Gold): Row[] {
  return rows
    .filter((row) => matchesCoin(row, gold))
    .sort((a, b) => weightGap(a, gold, 1) - weightGap(b, gold, 1));
}

/** What each row that would buy this piece pays for it: as pure gold, by its carat, or as the coin it is. */
export function buyBackOffers<Row extends RowFacts & { buy: number }>(
  items: readonly Row[],
  piece: Piece,
  size?: SizeWeight | null,
): { row: Row; paid: Big }[] {
  const gold = { grams: gramsOf(piece, size), purityMilli: piece.purityMilli };
  const count = piece.priceItemQty ?? 1;
  const followed = priceRowOf(items, piece);
  // An old-date quarter weighs the same as a new one, so the row that it follows says which it is.
  const mayBeAnyCoin = piece.category === 'adornment' && !(followed && matchesCoin(followed, gold, count));

  return items.flatMap((row) => {
    if (row.group === 'coin') {
      if (row === followed) return { row, paid: new Big(row.buy).times(count) };
      return mayBeAnyCoin && matchesCoin(row, gold) ? { row, paid: new Big(row.buy) } : [];
    }
    if (row.group !== 'gold' || !row.unitGrams || !row.purityMilli) return [];
    if (row.purityMilli !== 1000 && !isSameCarat(row, gold)) return [];
    const rowGold = new Big(row.unitGrams).times(row.purityMilli);
    return { row, paid: new Big(row.buy).times(gold.grams).times(gold.purityMilli).div(rowGold) };
  });
}

/** The most that the shop's board pays for this piece, in whole lira. */
export function buyBackOf(items: readonly RowPrice[], piece: Piece, size?: SizeWeight | null): number {
  return Math.max(0, ...buyBackOffers(items, piece, size).map(({ paid }) => roundTo(paid, 0)));
}

/** The piece's buy-back when that is more than it sells for; otherwise null. */
export function buyBackAbovePrice(
  items: readonly RowPrice[],
  piece: Piece,
  size?: SizeWeight | null,
): number | null {
  const row = priceRowOf(items, piece);
  if (!row) return null;
  const buyBack = buyBackOf(items, piece, size);
  return buyBack > piecePrice(row, piece, size) ? buyBack : null;
}
