import { idField } from '@gold-shop/core/common/fields';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/database';
import type { Gateway } from '../../gateway/gateway';
import { Refusal } from '../../http/refusal';
import { findPayment, type OrderPayment } from '../records';
import type { Settlement } from '../settlement';
import { couldChange, isForAmountOf } from '../verdict';

// A signed result can be replayed without end, and each one would cost a call to the bank.
const MAX_RESULTS_A_MINUTE = 30;

/** For an id that came from outside, and may be any text. */
export async function findByUntrustedId(
  db: Queryable,
  id: string | undefined,
): Promise<OrderPayment | undefined> {
  return id && idField.safeParse(id).success ? findPayment(db, id) : undefined;
}

export type ResultHandler = (body: unknown) => Promise<{ orderId?: string; refusal?: Refusal }>;

/** A posted result, from the bank or from a browser, only triggers the server's own status query. */
export function createResultHandler(db: Queryable, gateway: Gateway, settlement: Settlement): ResultHandler {
  const recentResults = new LRUCache<string, number>({ max: 10_000, ttl: 60_000, noUpdateTTL: true });

  return async (body) => {
    const posted = Buffer.isBuffer(body) ? gateway.readResult(body) : undefined;
    const order = await findByUntrustedId(db, posted?.orderId);
    if (!posted || !order) {
      return {
        refusal: new Refusal(
          'callback_invalid',
          'This is not a result that the bank signed for an order here.',
        ),
      };
    }
    const orderId = order.id;
    if (couldChange(order, posted)) {
      const count = (recentResults.get(orderId) ?? 0) + 1;
      recentResults.set(orderId, count);
      if (count > MAX_RESULTS_A_MINUTE) {
        return { orderId, refusal: new Refusal('rate_limited', 'Too many results for this order.') };
      }
      await settlement.settle(order, { posted });
    }
    if (isForAmountOf(order, posted)) return { orderId };
    return { orderId, refusal: new Refusal('callback_invalid', "The amount is not this order's total.") };
  };
}
