import type { ErrorCode } from '@gold-shop/core/api/errors';
import type { SoldLine } from '@gold-shop/core/orders/schemas';
import { salesStop, type SaleLine, type SalesStop } from '@gold-shop/core/orders/sellability';
import type { PriceBoard } from '@gold-shop/core/prices/schemas';
import { Refusal } from '../http/refusal';

const REFUSALS: Record<SalesStop['reason'], [ErrorCode, string]> = {
  payments_off: ['payments_off', 'This shop does not take online payments.'],
  sales_paused: ['sales_paused', 'The shop has paused online orders.'],
  shop_closed: ['shop_closed', 'The shop takes orders only while it is open.'],
  prices_unpublished: ['prices_delayed', 'Ordering opens once prices are published.'],
  tick_refused: ['prices_delayed', 'The shop is checking a price move, so ordering is paused.'],
  prices_delayed: ['prices_delayed', 'Prices are delayed, so ordering is paused until they are live again.'],
  row_delayed: ['prices_delayed', 'follows a price that is delayed.'],
  no_price: ['product_unavailable', 'has no price.'],
  under_buy_back: ['under_buy_back', 'costs less than the shop would pay for it, so it is not on sale.'],
  price_moved: ['price_moved', 'has moved too far from its locked price. Ask for a new total.'],
  daily_limit: ['daily_limit', "With this order, those of the last 24 hours would reach the shop's limit."],
};

/** Throws the refusal for whatever stops the sale. Without lines, it checks the shop alone. */
export function assertSellable(
  board: PriceBoard,
  now: Date,
  lines?: readonly SaleLine[],
  orderedTry?: number,
): void {
  const stop = salesStop(board, now.getTime(), lines, orderedTry);
  if (!stop) return;
  const { reason, ...details } = stop;
  const [code, message] = REFUSALS[reason];
  const subject = 'line' in stop ? `Line ${stop.line + 1} (${stop.name}) ` : '';
  throw new Refusal(code, subject + message, details);
}

/** Adds a quote's prices to what `pickFromStock` found for its lines. */
export function atLockedPrices(picked: readonly SaleLine[], quoted: readonly SoldLine[]): SaleLine[] {
  return picked.map((line, index) => ({ ...line, lockedPrice: quoted[index]?.unitPrice }));
}
