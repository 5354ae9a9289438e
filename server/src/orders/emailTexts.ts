import { caratOf } from '@gold-shop/core/catalogue/productPrice';
import { shopSize } from '@gold-shop/core/catalogue/sizes';
import { formatterFor } from '@gold-shop/core/common/format';
import type { Language } from '@gold-shop/core/common/language';
import type { EndReason, SoldLine } from '@gold-shop/core/orders/schemas';
import type { Email } from '../mail/mailer';
import type { OrderRecord } from './records';

export type Occasion =
  'paid' | 'shipped' | 'cancelled' | 'chargeReturned' | 'refunded' | 'staffPaid' | 'staffReversal';

interface Wording {
  emails: Record<Occasion, [subject: string, opening: string]>;
  reasons: Record<EndReason, string>;
  labels: Record<'order' | 'total' | 'carrier' | 'trackingNo' | 'bankOrder' | 'carat' | 'size', string>;
  refundFollows: string;
  notCharged: string;
  review: string;
  terms: string;
}

const WORDING: Record<Language, Wording> = {
  en: {
    emails: {
      paid: [
        'payment received',
        'Thank you. Your payment has arrived, and we will write again when your order ships.',
      ],
      shipped: ['on its way', 'Your order has been handed to the carrier.'],
      cancelled: ['cancelled', 'Your order has been cancelled.'],
      chargeReturned: [
        'your payment is being returned',
        'The bank charged your card for an order that we could not complete. The whole charge is being returned to the same card.',
      ],
      refunded: [
        'payment returned',
        'The bank has confirmed the return of your payment. It can take a few working days to show on your statement.',
      ],
      staffPaid: [
        'new paid order',
        'An order has been paid and is ready to prepare. The address is in the app.',
      ],
      staffReversal: [
        'charge being reversed',
        'Do not ship this order. Its charge is being reversed at the bank, and the app shows "refund due" until the bank confirms.',
      ],
    },
    reasons: {
      authentication_failed: '3D Secure verification had failed.',
      declined: 'The card had been declined.',
      bank_error: 'The bank had reported an error.',
      not_fully_secure: 'The payment did not pass full 3D Secure verification.',
      wrong_amount: "The amount charged was not the order's total.",
      timed_out: 'No payment arrived within 30 minutes.',
      replaced: 'A newer order had replaced it.',
      abandoned: "The bank's page was left before the payment was complete.",
      cancelled_by_shop: 'The shop cancelled the order.',
      reversed_at_bank: 'The payment was voided or refunded at the bank.',
      returned: 'The order was returned to the shop.',
    },
    labels: {
      order: 'Order',
      total: 'Total',
      carrier: 'Carrier',
      trackingNo: 'Tracking number',
      bankOrder: 'Order ID at the bank',
      carat: 'carat',
      size: 'size',
    },
    refundFollows: 'Your payment is being returned to the same card.',
    notCharged: 'No payment was taken. Should the bank still charge your card, we will return it.',
    review: 'The bank did not confirm full 3D Secure. Check this payment with the bank before shipping.',
    terms: 'The terms of this sale are kept with your order in the app.',
  },
  tr: {
    emails: {
      paid: [
        'ödemeniz alındı',
        'Teşekkür ederiz. Ödemeniz bize ulaştı; siparişiniz kargoya verildiğinde haber vereceğiz.',
      ],
      shipped: ['kargoya verildi', 'Siparişiniz kargoya teslim edildi.'],
      cancelled: ['iptal edildi', 'Siparişiniz iptal edildi.'],
      chargeReturned: [
        'ödemeniz iade ediliyor',
        'Banka, tamamlayamadığımız bir sipariş için kartınızdan çekim yaptı. Çekilen tutarın tamamı aynı karta iade ediliyor.',
      ],
      refunded: [
        'ödemeniz iade edildi',
        'Banka, ödemenizin iadesini onayladı. Ekstrenize yansıması birkaç iş günü sürebilir.',
      ],
      staffPaid: [
        'yeni ödenmiş sipariş',
        'Bir siparişin ödemesi alındı; hazırlanabilir. Adres uygulamadadır.',
      ],
      staffReversal: [
        'çekim iade ediliyor',
        'Bu siparişi göndermeyin. Çekilen tutar bankada iade ediliyor; banka onaylayana kadar uygulamada "iade bekliyor" görünür.',
      ],
    },
    reasons: {
      authentication_failed: '3D Secure doğrulaması başarısız olmuştu.',
      declined: 'Kart reddedilmişti.',
      bank_error: 'Banka bir hata bildirmişti.',
      not_fully_secure: 'Ödeme tam 3D Secure doğrulamasından geçmedi.',
      wrong_amount: 'Çekilen tutar sipariş toplamından farklıydı.',
      timed_out: '30 dakika içinde ödeme ulaşmadı.',
      replaced: 'Yerine daha yeni bir sipariş verilmişti.',
      abandoned: 'Ödeme tamamlanmadan banka sayfasından çıkılmıştı.',
      cancelled_by_shop: 'Siparişi mağaza iptal etti.',
      reversed_at_bank: 'Ödeme bankada iptal ya da iade edildi.',
      returned: 'Sipariş mağazaya iade edildi.',
    },
    labels: {
      order: 'Sipariş',
      total: 'Toplam',
      carrier: 'Kargo firması',
      trackingNo: 'Takip numarası',
      bankOrder: 'Bankadaki sipariş numarası',
      carat: 'ayar',
      size: 'ölçü',
    },
    refundFollows: 'Ödemeniz aynı karta iade ediliyor.',
    notCharged: 'Ödeme alınmadı. Banka yine de kartınızdan çekim yaparsa tutarı iade ederiz.',
    review:
      'Banka tam 3D Secure doğrulamasını teyit etmedi. Göndermeden önce bu ödemeyi bankayla kontrol edin.',
    terms: 'Bu satışın koşulları uygulamada siparişinizle birlikte saklanır.',
  },
};

function describeLine(
  { qty, name, innerDiameterMm, grams, purityMilli, unitPrice }: SoldLine,
  language: Language,
): string {
  const format = formatterFor(language);
  const { labels } = WORDING[language];
  const size =
    innerDiameterMm === null
      ? []
      : [`${labels.size} ${shopSize(innerDiameterMm, language)}`, `${format.number(innerDiameterMm)} mm`];
  const facts = [...size, `${format.number(grams)} g`, `${caratOf(purityMilli)} ${labels.carat}`];
  return `${name} (${facts.join(' · ')}): ${qty} × ${format.lira(unitPrice)}`;
}

function detailsOf(occasion: Occasion, order: OrderRecord, wording: Wording): (string | false | null)[] {
  const { labels } = wording;
  const reason = order.endReason && wording.reasons[order.endReason];
  const atBank = `${labels.bankOrder}: ${order.id}`;
  switch (occasion) {
    case 'paid':
      return [order.termsHash !== null && wording.terms];
    case 'shipped':
      return [`${labels.carrier}: ${order.carrier}\n${labels.trackingNo}: ${order.trackingNo}`];
    case 'cancelled':
      return [reason, order.refund === 'none' ? wording.notCharged : wording.refundFollows];
    case 'chargeReturned':
      return [reason];
    case 'refunded':
      return [];
    case 'staffPaid':
      return [order.needsReview && wording.review, atBank];
    case 'staffReversal':
      return [reason, atBank];
  }
}

/** An order's prices bind the shop, so these e-mails never carry the information-only notice. */
export function orderEmail(
  occasion: Occasion,
  order: OrderRecord,
  language: Language,
  shopName: string,
): Email {
  const wording = WORDING[language];
  const [subject, opening] = wording.emails[occasion];
  const receipt = [
    ...order.lines.map((line) => describeLine(line, language)),
    `${wording.labels.total}: ${formatterFor(language).lira(order.total)}`,
  ];
  return {
    subject: `${wording.labels.order} ${order.number}: ${subject}`,
    text: [opening, ...detailsOf(occasion, order, wording), receipt.join('\n'), shopName]
      .filter(Boolean)
      .join('\n\n'),
  };
}
