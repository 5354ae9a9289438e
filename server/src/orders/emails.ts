import { found } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { queueForStaff } from '../shopInfo/staffMail';
import { orderEmail } from './emailTexts';
import type { Occasion } from './emailWording';
import { awaitsReview, findOrder, type OrderRow } from './records';
import { isSameShipment } from './staffSteps';
import { readTerms } from './terms';

function customerOccasion(before: OrderRow, after: OrderRow): Occasion | undefined {
  const became = after.status === before.status ? undefined : after.status;
  if (became === 'paid') return 'paid';
  if (after.status === 'shipped') return isSameShipment(before, after) ? undefined : 'shipped';
  if (became && after.endReason === 'returned') return 'returned';
  if (after.refund === 'due' && before.refund !== 'due') {
    return became === 'cancelled' ? 'cancelled' : 'chargeReturned';
  }
  if (before.refund === 'due' && after.refund !== 'due') return 'refunded';
  // A customer who left the bank's page or ordered afresh needs no e-mail about it.
  const byCustomer = after.endReason === 'abandoned' || after.endReason === 'replaced';
  return became === 'cancelled' && !byCustomer ? 'cancelled' : undefined;
}

function staffOccasion(before: OrderRow, after: OrderRow): Occasion | undefined {
  if (awaitsReview(after) && !awaitsReview(before)) return 'staffReview';
  if (after.status === 'paid' && before.status !== 'paid') return 'staffPaid';
  if (after.unknownBankState && !before.unknownBankState) return 'staffUnknownState';
  const refundStarts = after.refund === 'due' && before.refund !== 'due';
  return refundStarts && after.endReason !== 'returned' ? 'staffReversal' : undefined;
}

interface OrderEmails {
  queue(tx: Transaction, before: OrderRow, after: OrderRow): Promise<void>;
}

export function createOrderEmails(services: Services): OrderEmails {
  const { outbox, db, shopInfo, settings } = services;
  const mail = outbox.define<{ orderId: string; occasion: Occasion }>('order', async (payload, language) => {
    const order = found(await findOrder(db, payload.orderId), 'order');
    const terms = await readTerms(services, order.termsHash);
    return orderEmail(payload.occasion, { ...order, terms }, language, (await shopInfo.get()).name);
  });

  return {
    async queue(tx, before, after) {
      const { id: orderId, userId } = after;
      const [customer, staff] = [customerOccasion(before, after), staffOccasion(before, after)];
      if (customer && userId) await mail.queue(tx, { userId }, { orderId, occasion: customer });
      if (staff) await queueForStaff(tx, settings.staffEmails, mail, { orderId, occasion: staff });
    },
  };
}
