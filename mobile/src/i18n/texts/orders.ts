import type { OrderStatus } from '@gold-shop/core/orders/orderStatus';
import type { EndReason } from '@gold-shop/core/orders/schemas';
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
    reversed_at_bank: [
      'Ödeme bankada iptal ya da iade edildiği için sipariş gönderilmedi.',
      'The order was not shipped, because its payment was voided or refunded at the bank.',
    ],
    returned: ['Sipariş mağazaya iade edildi.', 'The order was returned to the shop.'],
  } satisfies Record<EndReason, Texts[string]>,
  lineSize: ['Ölçü {{size}}', 'Size {{size}}'],
  lineQuantity: ['{{qty}} adet × {{price}}', '{{qty}} × {{price}}'],

  title: ['Siparişlerim', 'My orders'],
  eyebrow: ['Hesabınız', 'Your account'],
  empty: [
    'Henüz siparişiniz yok. Katalogdan bir ürün seçerek başlayın.',
    'No orders yet. Start by choosing something from the catalogue.',
  ],
  order: ['Sipariş', 'Order'],
  numbered: ['Sipariş #{{number}}', 'Order #{{number}}'],
  moreLines: ['ve {{more}} kalem daha', 'and {{more}} more'],
  lines: ['Ürünler', 'Items'],
  paidTotal: ['Ödenen tutar', 'Paid total'],
  timeline: ['Sipariş geçmişi', 'Timeline'],
  placed: ['Sipariş oluşturuldu', 'Order placed'],
  refundStarted: ['İade başlatıldı', 'Refund started'],
  address: ['Teslimat adresi', 'Delivery address'],
  shipment: ['Kargo', 'Shipment'],
  carrier: ['Kargo firması', 'Carrier'],
  trackingNo: ['Takip numarası', 'Tracking number'],
  copy: ['Kopyala: {{what}}', 'Copy: {{what}}'],
  pending: [
    'Bankadan ödeme onayı henüz gelmedi. Ürünleriniz sizin için ayrıldı.',
    'The bank has not confirmed a payment yet. Your pieces are set aside for you.',
  ],
  checkPayment: ['Ödeme durumunu gör', 'See the payment'],
  refunds: { due: ['İade bekliyor', 'Refund due'], done: ['İade edildi', 'Refunded'] },
  refundNotes: {
    due: [
      'Kartınızdan çekilen tutarın tamamı aynı karta iade ediliyor. Bir şey yapmanız gerekmiyor.',
      'Everything charged is being returned to the same card. You need not do anything.',
    ],
    done: [
      'Banka iadeyi onayladı. Ekstrenize yansıması birkaç iş günü sürebilir.',
      'The bank has confirmed the refund. It may take a few working days to show on your statement.',
    ],
  },
  terms: {
    title: ['Bu siparişin koşulları', 'The terms of this order'],
    saleTerms: ['Satış koşulları', 'Sale terms'],
    privacyNotice: ['Aydınlatma metni', 'Privacy notice'],
    asSold: ['Sipariş günündeki haliyle', 'As on the day of the order'],
  },

  admin: {
    title: ['Siparişler', 'Orders'],
    filter: ['Duruma göre süz', 'Filter by status'],
    all: ['Tümü', 'All'],
    empty: ['Henüz sipariş yok. Yenileri burada görünür.', 'No orders yet. New ones appear here.'],
    emptyFilter: ['Bu durumda sipariş yok.', 'No orders have this status.'],
    showAll: ['Tümünü göster', 'Show all'],
    packing: ['Paketleme listesi', 'Packing list'],
    pieces: ['Toplam {{pieces}} adet', 'Pieces: {{pieces}}'],
    innerDiameter: ['İç çap', 'Inner diameter'],
    unitPrice: ['adedi {{price}}', '{{price}} each'],
    customer: ['Müşteri', 'Customer'],
    call: ['Müşteriyi ara', 'Call the customer'],
    email: ['E-posta', 'E-mail'],
    anonymised: [
      'Müşteri hesabını sildi; kişisel bilgileri kaldırıldı.',
      'The customer deleted their account, and their details were removed.',
    ],
    payment: ['Ödeme', 'Payment'],
    bankOrderId: ['Bankadaki sipariş numarası', 'Order ID at the bank'],
    bankReference: ['Banka referansı', 'Bank reference'],
    pending: [
      'Ödeme henüz alınmadı; göndermeyin. Parçalar en çok 30 dakika ayrılır.',
      'Not paid yet, so do not ship it. Its pieces are held for up to 30 minutes.',
    ],
    steps: {
      preparing: ['Hazırlamaya başla', 'Start preparing'],
      shipped: ['Kargoya verildi olarak işaretle', 'Mark as shipped'],
      delivered: ['Teslim edildi olarak işaretle', 'Mark as delivered'],
    },
    usualCarriers: ['Sık kullanılan kargo firmaları', 'Usual carriers'],
    shipNote: [
      'Müşteri firmayı ve takip numarasını uygulamada ve e-postada görür.',
      'The customer gets the carrier and number in the app and by e-mail.',
    ],
    correct: ['Kargo bilgisini düzenle', 'Edit the shipment'],
    deliver: {
      title: ['Sipariş teslim edildi mi?', 'Has the order arrived?'],
      body: [
        'Bu adım geri alınamaz; kargo bilgisi de artık düzeltilemez.',
        'This cannot be undone, and the shipment can no longer be corrected.',
      ],
      confirm: ['Evet, teslim edildi', 'Yes, it was delivered'],
    },
    cancel: {
      action: ['Siparişi iptal et', 'Cancel the order'],
      title: ['#{{number}} iptal edilsin mi?', 'Cancel order #{{number}}?'],
      paid: [
        '{{total}} müşterinin kartına iade edilir ve parçalar stoğa döner. Bu işlem geri alınamaz.',
        "{{total}} goes back to the customer's card, and the pieces return to stock. This cannot be undone.",
      ],
      unpaid: [
        'Ayrılan parçalar yeniden satışa açılır. Banka sonradan çekim yaparsa tutar iade edilir.',
        'The held pieces go back on sale. If the bank charges later, that is refunded.',
      ],
      confirm: ['Evet, iptal et', 'Yes, cancel it'],
      keep: ['Sipariş kalsın', 'Keep the order'],
    },
    changed: [
      'Sipariş bu arada değişti; işlem yapılmadı. Güncel durumu: {{status}}',
      'The order changed in the meantime, so nothing was done. It is now: {{status}}',
    ],
    review: {
      flag: ['Ödemeyi doğrulayın', 'Check the payment'],
      note: [
        'Tutar çekildi, ancak banka tam 3D Secure doğrulamasını bildirmedi. Göndermeden önce işlemi bankanın panelinden kontrol edin.',
        "The card was charged, but the bank did not confirm full 3D Secure. Look the payment up in the bank's panel before you ship.",
      ],
      action: ['Bankadan kontrol ettim', 'I checked with the bank'],
      title: ['Banka tam 3D Secure gösteriyor mu?', 'Does the bank show full 3D Secure?'],
      body: [
        'Göstermiyorsa siparişi iptal edin: kart sahibi itiraz ederse zararı mağaza öder.',
        'If not, cancel the order: should the cardholder dispute it, the shop bears the loss.',
      ],
      confirm: ['Evet, gönderilebilir', 'Yes, it may ship'],
    },
    refundByHand: {
      action: ['Banka panelinden iade ettim', "I refunded it in the bank's panel"],
      title: ['Tutarın tamamı iade edildi mi?', 'Has the whole amount gone back?'],
      body: [
        'Paneldeki iadelerin toplamı {{total}} olmalı. Sipariş iade edildi sayılır ve müşteriye bildirilir; karta başka iade yapılmaz. Bu işlem geri alınamaz.',
        'The refunds in the panel must add up to {{total}}. The order then reads refunded, the customer is told, and nothing more goes to the card. This cannot be undone.',
      ],
      confirm: ['Evet, tamamı iade edildi', 'Yes, all of it'],
    },
    refundNotes: {
      due: [
        'Banka iadeyi henüz onaylamadı. Kendiliğinden yeniden denenir. Bir kısmını banka panelinden iade ettiyseniz kalanını da oradan iade edin.',
        "The bank has not confirmed the refund yet, so it is being retried. If you refunded a part in the bank's panel, return the rest there too.",
      ],
      done: [
        'Banka, tutarın müşterinin kartına iadesini onayladı.',
        "The bank has confirmed the refund to the customer's card.",
      ],
    },
    endReasons: {
      authentication_failed: ['3D Secure doğrulaması başarısız oldu.', 'The 3D Secure check failed.'],
      declined: ['Banka kartı reddetti.', 'The bank declined the card.'],
      bank_error: ['Bankada bir sorun oluştu.', 'The bank ran into a problem.'],
      not_fully_secure: ['Kart tam 3D Secure ile doğrulanmadı.', 'The card did not pass full 3D Secure.'],
      wrong_amount: ['Banka farklı bir tutar çekti.', 'The bank charged a different amount.'],
      timed_out: ['30 dakika içinde ödenmedi.', 'It was not paid within 30 minutes.'],
      replaced: ['Müşteri yerine yeni bir sipariş verdi.', 'The customer placed a new order instead.'],
      abandoned: ['Müşteri ödemeden vazgeçti.', 'The customer cancelled the payment.'],
      cancelled_by_shop: ['Mağaza personeli iptal etti.', 'Staff cancelled it.'],
      reversed_at_bank: [
        'Ödeme banka panelinden iptal ya da iade edilmiş. Göndermeyin; ürünler stoğa döndü.',
        "The charge was voided or refunded in the bank's panel. Do not ship it: the pieces are back in stock.",
      ],
      returned: ['Sipariş iade alındı.', 'The order was returned.'],
    } satisfies Record<EndReason, Texts[string]>,
  },
} satisfies Texts;
