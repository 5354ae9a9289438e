import Big from 'big.js';

const LATE_AFTER_MS = 5 * 60_000;
const TOLERATED_RISE = 1.01;

export const isLateCharge = (quotedAt: Date, chargedAt: Date): boolean =>
  chargedAt.getTime() - quotedAt.getTime() > LATE_AFTER_MS;

/**
 * Without a review, a customer could keep the bank's page open and pay only if gold rose.
 * `totalWhenPaid` is null when prices were delayed.
 */
export const lateChargeNeedsReview = (total: number, totalWhenPaid: number | null): boolean =>
  totalWhenPaid === null || new Big(total).times(TOLERATED_RISE).lt(totalWhenPaid);
