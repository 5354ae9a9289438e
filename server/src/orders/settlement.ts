import type { EndReason } from '@gold-shop/core/orders/schemas';
import { BankError, type BankRecord, type Gateway } from '../gateway/gateway';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { OrderRecord } from './records';
import type { OrderUpdates } from './updates';
import { isCharge, judge, type Prompt } from './verdict';

interface Settled {
  order: OrderRecord;
  /** Absent when the bank gave no answer, which leaves the order as it was. */
  record?: BankRecord;
}

export interface Settlement {
  /** Asks the bank and brings the order into line with its answer. */
  settle(id: string, prompt?: Prompt): Promise<Settled>;
  /** Ends a pending order, unless the bank shows it paid. Refuses while the bank cannot say. */
  end(id: string, reason: EndReason): Promise<OrderRecord>;
  /** Gives back the charge that `settle` has just found. Only the holder of the order's lease may. */
  refundIfDue(settled: Settled): Promise<OrderRecord>;
  /** Takes staff's word that the refunds in the bank's panel add up, since the bank shows only one. Moves no money. */
  recordRefundByHand(id: string): Promise<void>;
}

export function createSettlement(
  { log }: Services,
  updates: OrderUpdates,
  gateway: Gateway | undefined,
): Settlement {
  const unanswered = (err: unknown): undefined => {
    if (!(err instanceof BankError)) throw err;
    log.warn({ err }, 'bank call failed');
  };

  const settle: Settlement['settle'] = async (id, prompt = {}) => {
    const record = await gateway?.lookUp(id).catch(unanswered);
    return { order: await updates.change(id, (order) => judge(order, record, prompt)), record };
  };

  return {
    settle,

    async end(id, reason) {
      const { order } = await settle(id, { endAs: reason });
      if (order.status !== 'pending_payment') return order;
      throw new Refusal(
        'bank_unavailable',
        'The bank cannot be reached to check the pending payment. Try again.',
      );
    },

    async refundIfDue({ order, record }) {
      if (order.refund !== 'due' || !gateway || !record || !isCharge(record)) return order;
      const reversed = await gateway.reverse(order.id, record).then(() => true, unanswered);
      return reversed
        ? updates.change(order.id, () => ({ refund: 'done', paymentRef: record.reference }))
        : order;
    },

    async recordRefundByHand(id) {
      const { record } = await settle(id);
      await updates.change(id, ({ refund }) => {
        if (refund === 'none') throw new Refusal('step_not_allowed', 'No refund is due on this order.');
        if (refund !== 'due') return {};
        if (!record)
          throw new Refusal('bank_unavailable', 'The bank cannot be reached to check the refund. Try again.');
        if (record.state === 'reversed') return { refund: 'by_hand' };
        throw new Refusal(
          'refund_not_at_bank',
          'The bank shows no refund, so the server keeps trying its own. Do not repay the customer another way.',
        );
      });
    },
  };
}
