import type { EndReason } from '@gold-shop/core/api/orders';
import type { OrderStatus } from '@gold-shop/core/orderStatus';
import type { Texts } from '../pairs';

export const orders = {
  statuses: {
    pending_payment: ['Ödeme bekleniyor', 'Awaiting payment'],
    paid: ['Ödendi', 'Paid'],
    payment_failed: ['Ödeme başarısız', 'Payment failed'],
    preparing: ['Hazırlanıyor', 'Preparing'],
    shipped: ['Kargoya verildi', 'Shipped'],
    delivered: ['Teslim edildi', 'Delivered'],
    cancelled: ['İptal edildi', 'Cancelled'],
  } satisfies Record<OrderStatus, Texts[string]>,
  endReasons: {
    authentication_failed: [
      'Bankanızın 3D Secure doğrulaması tamamlanamadı.',
      "Your bank's 3D Secure check did not succeed.",
    ],
    declined: [
      'Bankanız ödemeyi onaylamadı. Kart limitinizi kontrol edin ya da başka bir kart deneyin.',
      "Your bank declined the payment. Check your card's limit, or try another card.",
    ],
    bank_error: [
      'Bankada bir sorun oluştuğu için ödeme tamamlanamadı.',
      'The bank ran into a problem, so the payment did not go through.',
    ],
    not_fully_secure: [
      'Kartınız 3D Secure ile doğrulanmadığı için ödemeyi kabul edemedik.',
      'We could not accept the payment, because your card was not verified with 3D Secure.',
    ],
    wrong_amount: [
      'Bankanın çektiği tutar sipariş tutarıyla uyuşmadığı için ödemeyi kabul etmedik.',
      "We did not accept the payment, because the amount charged was not the order's total.",
    ],
    timed_out: ['Ödeme 30 dakika içinde tamamlanmadı.', 'The payment was not completed within 30 minutes.'],
    replaced: [
      'Bu siparişi ödemeden yeni bir sipariş verdiniz.',
      'You placed a new order before paying for this one.',
    ],
    abandoned: ['Ödemeden vazgeçtiniz.', 'You cancelled the payment.'],
    cancelled_by_shop: ['Mağaza bu siparişi iptal etti.', 'The shop cancelled this order.'],
  } satisfies Record<EndReason, Texts[string]>,
  lineSize: ['Ölçü {{mm}} mm ({{shopSize}})', 'Size {{mm}} mm ({{shopSize}})'],
  lineQuantity: ['{{qty}} adet × {{price}}', '{{qty}} × {{price}}'],
} satisfies Texts;
