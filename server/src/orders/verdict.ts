import { isToPack } from '@gold-shop/core/orders/orderStatus';
import type { Security } from '@gold-shop/core/orders/payment';
import type { EndReason } from '@gold-shop/core/orders/schemas';
import type { BankRecord, Charge, PostedResult } from '../gateway/gateway';
import type { OrderRow } from './records';

export type OrderChange = Partial<
  Pick<
    OrderRow,
    | Exclude<keyof Judged, 'total'>
    | 'needsPriceReview'
    | 'totalWhenPaid'
    | 'unknownBankState'
    | 'bankSilentSince'
    | 'restocked'
    | 'carrier'
    | 'trackingNo'
  >
>;

type Judged = Pick<
  OrderRow,
  | 'total'
  | 'status'
  | 'endReason'
  | 'refund'
  | 'paymentRef'
  | 'needsReview'
  | 'postedSecurity'
  | 'postedFailure'
>;

export const isCharge = (record: BankRecord): record is Charge => 'reference' in record;

export const isForAmountOf = (order: Pick<OrderRow, 'total'>, posted: PostedResult): boolean =>
  posted.amount === null || posted.amount === order.total;

/** What to remember of a posted result. A field can be renamed under its hash, so `partial` is never overwritten. */
function noteOf(order: Judged, posted: PostedResult): OrderChange {
  if (!isForAmountOf(order, posted)) return {};
  if (posted.failure) return { postedFailure: posted.failure };
  if (!posted.security) return {};
  return {
    postedFailure: null,
    postedSecurity: order.postedSecurity === 'partial' ? 'partial' : posted.security,
  };
}

const failed = (endReason: EndReason): OrderChange => ({ status: 'payment_failed', endReason });
const owed = (charge: Charge): OrderChange => ({ refund: 'due', paymentRef: charge.reference });

const isWhollyReversed = (order: Judged, record: BankRecord): boolean =>
  record.state === 'reversed' && (record.refunded ?? order.total) >= order.total;

function judgePending(order: Judged, record: BankRecord, endAs?: EndReason): OrderChange {
  if (record.state === 'charged') {
    const security = record.security ?? order.postedSecurity;
    if (record.amount !== order.total) return { ...failed('wrong_amount'), ...owed(record) };
    if (security === 'partial') return { ...failed('not_fully_secure'), ...owed(record) };
    return { status: 'paid', paymentRef: record.reference, needsReview: security === null };
  }
  if (record.state === 'declined') return failed(order.postedFailure ?? record.reason);
  if (record.state === 'reversed') return failed('bank_error');
  if (record.state === 'interrupted') return { ...failed('bank_error'), ...owed(record) };

  const unblock = isCharge(record) ? owed(record) : {};
  if (order.postedFailure) return { ...failed(order.postedFailure), ...unblock };
  return endAs ? { status: 'cancelled', endReason: endAs, ...unblock } : {};
}

function judgeEnded(order: Judged, record: BankRecord): OrderChange {
  if (order.refund === 'by_hand') return {};
  if (record.state === 'reversed') {
    // A part refunded in the bank's own panel leaves the rest owed.
    const isWhole = isWhollyReversed(order, record) || order.endReason === 'wrong_amount';
    return order.refund === 'due' && isWhole ? { refund: 'done' } : {};
  }
  if (!isCharge(record)) return {};
  // The bank's status can lag behind a reversal that it has confirmed.
  const alreadyReturned = order.refund === 'done' && record.reference === order.paymentRef;
  return alreadyReturned ? {} : owed(record);
}

function judgePaid(order: Judged, record: BankRecord, postedSecurity: Security | null): OrderChange {
  if (isToPack(order) && isWhollyReversed(order, record)) {
    return { status: 'cancelled', endReason: 'reversed_at_bank', refund: 'done' };
  }
  if (record.state !== 'charged') return {};
  // The first signed result after a payment settles its review, either way. A contradicting one only raises one.
  const security = record.security ?? postedSecurity;
  if (security === null) return {};
  if (security === 'full') return { needsReview: false };
  const undecided = order.needsReview && order.postedSecurity === null;
  if (!undecided) return { needsReview: true };
  return { status: 'cancelled', endReason: 'not_fully_secure', ...owed(record) };
}

export interface Prompt {
  posted?: PostedResult;
  /** Cancel a pending order for this reason, unless it is paid. */
  endAs?: EndReason;
}

/** What the bank's own record means for an order. Without a record, a posted result is only noted. */
export function judge(order: Judged, record: BankRecord | undefined, { posted, endAs }: Prompt): OrderChange {
  const note = posted ? noteOf(order, posted) : {};
  if (!record) return note;
  const noted = { ...order, ...note };
  if (order.status === 'pending_payment') return { ...note, ...judgePending(noted, record, endAs) };
  if (order.status === 'payment_failed' || order.status === 'cancelled') return judgeEnded(order, record);
  return { ...note, ...judgePaid(order, record, noted.postedSecurity) };
}

/** False where no answer from the bank could change the order, as with a repeated callback. */
export function couldChange(order: Pick<OrderRow, 'status' | 'needsReview'>, posted: PostedResult): boolean {
  const unpaid = ['pending_payment', 'payment_failed', 'cancelled'].includes(order.status);
  return unpaid || order.needsReview || posted.security === 'partial';
}
