import { inArray } from 'drizzle-orm';
import { users } from '../db/schema/accounts';
import { found } from '../http/refusal';
import type { Transaction } from '../runtime/changes';
import type { Services } from '../services';
import { orderEmail, type Occasion } from './emailTexts';
import { findOrder, type OrderRow } from './records';

interface Occasions {
  customer?: Occasion;
  staff?: Occasion;
}

function occasionsOf(before: OrderRow, after: OrderRow): Occasions {
  const became = after.status === before.status ? undefined : after.status;
  if (became === 'paid') return { customer: 'paid', staff: 'staffPaid' };
  if (after.status === 'shipped') {
    const trackingChanged = after.carrier !== before.carrier || after.trackingNo !== before.trackingNo;
    return trackingChanged ? { customer: 'shipped' } : {};
  }
  if (after.refund === 'due' && before.refund !== 'due') {
    return { customer: became === 'cancelled' ? 'cancelled' : 'chargeReturned', staff: 'staffReversal' };
  }
  if (before.refund === 'due' && after.refund !== 'due') return { customer: 'refunded' };
  // A customer who left the bank's page or ordered afresh needs no e-mail about it.
  const byCustomer = after.endReason === 'abandoned' || after.endReason === 'replaced';
  return became === 'cancelled' && !byCustomer ? { customer: 'cancelled' } : {};
}

interface OrderEmails {
  queue(tx: Transaction, before: OrderRow, after: OrderRow): Promise<void>;
}

export function createOrderEmails({ outbox, db, shopInfo, settings }: Services): OrderEmails {
  const mail = outbox.define<{ orderId: string; occasion: Occasion }>('order', async (payload, language) => {
    const order = found(await findOrder(db, payload.orderId), 'order');
    return orderEmail(payload.occasion, order, language, (await shopInfo.get()).name);
  });

  return {
    async queue(tx, before, after) {
      const { id: orderId, userId } = after;
      const { customer, staff } = occasionsOf(before, after);
      if (customer && userId) await mail.queue(tx, { userId }, { orderId, occasion: customer });
      if (!staff) return;

      // Staff who have signed in get it in their own language.
      const accounts = await tx
        .select({ userId: users.id, email: users.email })
        .from(users)
        .where(inArray(users.email, [...settings.staffEmails]));
      for (const address of settings.staffEmails) {
        const account = accounts.find(({ email }) => email === address);
        await mail.queue(tx, account ? { userId: account.userId } : { address }, {
          orderId,
          occasion: staff,
        });
      }
    },
  };
}
