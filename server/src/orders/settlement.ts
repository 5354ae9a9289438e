import type { EndReason } from '@gold-shop/core/orders/schemas';
import { BankError, type BankRecord, type Gateway } from '../gateway/gateway';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { usesCurrentGateway } from './gatewayId';
import { lateChargeReview } from './lateCharge';
import type { OrderAtBank, OrderRecord } from './records';
import type { OrderUpdates } from './updates';
import { isCharge, judge, type OrderChange, type Prompt } from './verdict';

export const bankUnavailable = (): Refusal =>
  new Refusal('bank_unavailable', 'The bank cannot be reached to check the pending payment. Try again.');

// In these states the server's own refund can still succeed, or the charge can still appear.
const REFUND_STILL_TRIED: readonly BankRecord['state'][] = ['charged', 'authorised', 'none'];

export interface Settled {
  order: OrderRecord;
  /** Absent when the bank gave no answer or is not this order's bank. The order then stays as it was. */
  record?: BankRecord;
}

export interface Settlement {
  /** Asks the bank and updates the order from its answer. */
  settle(order: OrderAtBank, prompt?: Prompt): Promise<Settled>;
  /** Ends a pending order, unless the bank shows it paid. Refuses while the bank cannot say. */
  end(order: OrderAtBank, reason: EndReason): Promise<OrderRecord>;
  /** Reverses the charge that `settle` has just found. The caller must hold the order's lease. */
  refundIfDue(settled: Settled): Promise<OrderRecord>;
  /** Records a refund that the server cannot confirm: one made in parts, or at a former bank. Moves no money. */
  recordRefundByHand(order: OrderAtBank): Promise<void>;
}

export function createSettlement(
  services: Services,
  updates: OrderUpdates,
  gateway: Gateway | undefined,
): Settlement {
  const { log, settings, now } = services;
  const logBankError = (err: unknown): undefined => {
    if (!(err instanceof BankError)) throw err;
    log.warn({ err }, 'bank call failed');
  };

  const lookUp = async (order: OrderAtBank): Promise<BankRecord | undefined> => {
    if (usesCurrentGateway(order, settings)) return gateway?.lookUp(order.id).catch(logBankError);
    log.warn({ orderId: order.id }, 'bank not asked: the order was placed under other GATEWAY_* settings');
    return undefined;
  };

  /** What staff are shown of the bank: its silence about a pending order, or a state that is not known. */
  const noteBank = (order: OrderRecord, record: BankRecord | undefined): OrderChange => {
    if (record)
      return { bankSilentSince: null, unknownBankState: record.state === 'unknown' ? record.code : null };
    const isWaiting = order.status === 'pending_payment' && usesCurrentGateway(order, settings);
    return isWaiting ? { bankSilentSince: order.bankSilentSince ?? now() } : {};
  };

  const settle: Settlement['settle'] = async (asked, prompt = {}) => {
    const record = await lookUp(asked);
    // Read beforehand, since the board cannot be loaded inside a transaction.
    const ifPaid = record?.state === 'charged' ? await lateChargeReview(services, asked) : {};
    const order = await updates.change(asked.id, (current) => {
      const change = judge(current, record, prompt);
      return { ...noteBank(current, record), ...change, ...(change.status === 'paid' && ifPaid) };
    });
    return { order, record };
  };

  return {
    settle,

    async end(pending, reason) {
      const { order } = await settle(pending, { endAs: reason });
      if (order.status !== 'pending_payment') return order;
      throw bankUnavailable();
    },

    async refundIfDue({ order, record }) {
      if (order.refund !== 'due' || !gateway || !record || !isCharge(record)) return order;
      const reversed = await gateway.reverse(order.id, record).then(() => true, logBankError);
      return reversed
        ? updates.change(order.id, () => ({ refund: 'done', paymentRef: record.reference }))
        : order;
    },

    async recordRefundByHand(order) {
      const { record } = await settle(order);
      // With no stored gateway, a charge that this bank does not know was made at another.
      const atFormerBank =
        !usesCurrentGateway(order, settings) || (order.gateway === null && record?.state === 'none');
      await updates.change(order.id, ({ refund }) => {
        if (refund === 'none') throw new Refusal('step_not_allowed', 'No refund is due on this order.');
        if (refund !== 'due') return {};
        if (atFormerBank || (record && !REFUND_STILL_TRIED.includes(record.state)))
          return { refund: 'by_hand' };
        if (!record)
          throw new Refusal('bank_unavailable', 'The bank cannot be reached to check the refund. Try again.');
        throw new Refusal(
          'refund_not_at_bank',
          'The bank shows no refund, so the server keeps trying its own. Do not repay the customer another way.',
        );
      });
    },
  };
}
