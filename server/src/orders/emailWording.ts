import type { Language } from '@gold-shop/core/common/language';
import type { EndReason } from '@gold-shop/core/orders/schemas';

type CustomerOccasion = 'paid' | 'shipped' | 'cancelled' | 'returned' | 'chargeReturned' | 'refunded';
export type Occasion = CustomerOccasion | 'staffPaid' | 'staffReview' | 'staffReversal' | 'staffUnknownState';

interface Wording {
  emails: Record<Occasion, [subject: string, opening: string]>;
  reasons: Record<EndReason, string>;
  labels: Record<'order' | 'carrier' | 'trackingNo' | 'bankOrder' | 'charged' | 'totalWhenPaid', string>;
  refundFollows: string;
  refundMade: string;
  notCharged: string;
  review: string;
  lateCharge: string;
  pricesDelayed: string;
  copy: string;
}

export const WORDING: Record<Language, Wording> = {
  en: {
    emails: {
      paid: [
        'payment received',
        'Thank you. Your payment has arrived, and we will write again when your order ships.',
      ],
      shipped: ['on its way', 'Your order has been handed to the carrier.'],
      cancelled: ['cancelled', 'Your order has been cancelled.'],
      returned: [
        'return accepted',
        'We have accepted the return of your order. The whole charge is being refunded to the same card.',
      ],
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
      staffReview: [
        'paid, needs review',
        'This order is paid, but it cannot ship until you review it in the app.',
      ],
      staffUnknownState: [
        'unknown state at the bank',
        "The bank reports a state that the server does not know. Look the order up in the bank's panel. An order that does not become paid is cancelled after 30 minutes; refund any charge on it there.",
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
      carrier: 'Carrier',
      trackingNo: 'Tracking number',
      bankOrder: 'Order ID at the bank',
      charged: 'Charged',
      totalWhenPaid: 'Total when the payment arrived',
    },
    refundFollows: 'Your payment is being returned to the same card.',
    notCharged: 'No payment was taken. Should the bank still charge your card, we will return it.',
    review: 'The bank did not confirm full 3D Secure. Check this payment with the bank before shipping.',
    refundMade: 'The refund can take a few working days to show on your statement.',
    lateCharge:
      'The payment arrived over 5 minutes after its price was fixed. Ship at the old price, or cancel and refund.',
    pricesDelayed: 'not known, as prices were delayed',
    copy: 'Your copy of this sale follows. It is also kept with your order in the app.',
  },
  tr: {
    emails: {
      paid: [
        'ödemeniz alındı',
        'Teşekkür ederiz. Ödemeniz bize ulaştı; siparişiniz kargoya verildiğinde haber vereceğiz.',
      ],
      shipped: ['kargoya verildi', 'Siparişiniz kargoya teslim edildi.'],
      cancelled: ['iptal edildi', 'Siparişiniz iptal edildi.'],
      returned: [
        'iadeniz kabul edildi',
        'Siparişinizin iadesini kabul ettik. Ödediğiniz tutarın tamamı aynı karta iade ediliyor.',
      ],
      chargeReturned: [
        'ödemeniz iade ediliyor',
        'Banka, tamamlayamadığımız bir sipariş için kartınızdan çekim yaptı. Çekilen tutarın tamamı aynı karta iade ediliyor.',
      ],
      refunded: [
        'ödemeniz iade edildi',
        'Banka, ödemenizin iadesini onayladı. Ekstrenize yansıması birkaç iş günü sürebilir.',
      ],
      staffPaid: [
        'yeni sipariş, ödemesi alındı',
        'Bir siparişin ödemesi alındı; hazırlanabilir. Adresi uygulamada görebilirsiniz.',
      ],
      staffReview: [
        'ödendi, inceleme bekliyor',
        'Bu siparişin ödemesi alındı; ancak uygulamada incelenmeden kargoya verilemez.',
      ],
      staffUnknownState: [
        'bankada tanınmayan durum',
        'Banka bu sipariş için tanınmayan bir durum bildirdi. İşlemi banka panelinden kontrol edin. Ödemesi kesinleşmeyen sipariş 30 dakika sonra iptal edilir; karttan çekim yapıldıysa panelden iade edin.',
      ],
      staffReversal: [
        'çekim iade ediliyor',
        'Bu siparişi göndermeyin. Çekilen tutar bankada iade ediliyor; banka onaylayana kadar uygulamada “İade bekliyor” görünür.',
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
      carrier: 'Kargo firması',
      trackingNo: 'Takip numarası',
      bankOrder: 'Bankadaki sipariş numarası',
      charged: 'Çekilen tutar',
      totalWhenPaid: 'Ödeme geldiği andaki tutar',
    },
    refundFollows: 'Ödemeniz aynı karta iade ediliyor.',
    notCharged: 'Ödeme alınmadı. Banka yine de kartınızdan çekim yaparsa tutarı iade ederiz.',
    review:
      'Banka tam 3D Secure doğrulamasını teyit etmedi. Göndermeden önce bu ödemeyi bankayla kontrol edin.',
    refundMade: 'İadenin ekstrenize yansıması birkaç iş günü sürebilir.',
    lateCharge: 'Ödeme 5 dakikadan fazla gecikti. Eski fiyattan gönderin ya da iptal edip iade edin.',
    pricesDelayed: 'fiyatlar geciktiği için bilinmiyor',
    copy: 'Satış bilgileriniz aşağıdadır; uygulamada siparişinizle birlikte de saklanır.',
  },
};
