import { formatterFor } from '@gold-shop/core/common/format';
import { toCapitals, type Language } from '@gold-shop/core/common/language';
import { receiptLines } from '@gold-shop/core/orders/lineText';
import { saleCopy } from '@gold-shop/core/orders/saleCopy';
import type { OrderTerms } from '@gold-shop/core/orders/schemas';
import type { Email } from '../mail/mailer';
import { WORDING, type Occasion } from './emailWording';
import type { OrderRecord } from './records';

type OrderWithTerms = OrderRecord & { terms: OrderTerms };

function bothTotals({ total, totalWhenPaid }: OrderRecord, language: Language): string {
  const format = formatterFor(language);
  const { labels, lateCharge, pricesDelayed } = WORDING[language];
  const later = totalWhenPaid === null ? pricesDelayed : format.lira(totalWhenPaid);
  return `${lateCharge}\n${labels.charged}: ${format.lira(total)}\n${labels.totalWhenPaid}: ${later}`;
}

function paragraphsOf(
  occasion: Occasion,
  order: OrderWithTerms,
  language: Language,
): (string | false | null)[] {
  const wording = WORDING[language];
  const { labels } = wording;
  const reason = order.endReason && wording.reasons[order.endReason];
  const atBank = `${labels.bankOrder}: ${order.id}`;
  const receipt = receiptLines(order, language).join('\n');
  switch (occasion) {
    case 'paid':
      return [
        wording.copy,
        `${labels.order} ${order.number} · ${formatterFor(language).dateTime(order.createdAt.toISOString())}`,
        ...saleCopy(order, order.terms, language).map(
          ({ heading, text }) => `${toCapitals(heading, language)}\n${text}`,
        ),
      ];
    case 'shipped':
      return [`${labels.carrier}: ${order.carrier}\n${labels.trackingNo}: ${order.trackingNo}`, receipt];
    case 'cancelled':
      if (order.endReason === 'reversed_at_bank') return [reason, wording.refundMade, receipt];
      return [reason, order.refund === 'none' ? wording.notCharged : wording.refundFollows, receipt];
    case 'chargeReturned':
      return [reason, receipt];
    case 'returned':
    case 'refunded':
      return [receipt];
    case 'staffPaid':
    case 'staffReview':
      return [
        order.needsReview && wording.review,
        order.needsPriceReview && bothTotals(order, language),
        atBank,
        receipt,
      ];
    case 'staffReversal':
      return [reason, atBank, receipt];
    case 'staffUnknownState':
      return [order.unknownBankState, atBank, receipt];
  }
}

/** An order's prices bind the shop, so these e-mails never carry the information-only notice. */
export function orderEmail(
  occasion: Occasion,
  order: OrderWithTerms,
  language: Language,
  shopName: string,
): Email {
  const { emails, labels } = WORDING[language];
  const [subject, opening] = emails[occasion];
  return {
    subject: `${labels.order} ${order.number}: ${subject}`,
    text: [opening, ...paragraphsOf(occasion, order, language), shopName].filter(Boolean).join('\n\n'),
  };
}
