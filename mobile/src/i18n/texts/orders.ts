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
    returned: ['İade alındı', 'Returned'],
  } satisfies Record<OrderStatus | 'returned', Texts[string]>,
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
  moreOpen: ['Devam eden {{others}} siparişiniz daha var', 'And {{others}} more under way'],
  lines: ['Ürünler', 'Items'],
  paidTotal: ['Ödenen tutar', 'Paid total'],
  refundTotals: {
    due: ['İade edilecek tutar', 'Total to refund'],
    done: ['İade edilen tutar', 'Refunded total'],
  },
  timeline: ['Sipariş geçmişi', 'Timeline'],
  placed: ['Sipariş oluşturuldu', 'Order placed'],
  refundStarted: ['Karta iade başlatıldı', 'Refund started'],
  address: ['Teslimat adresi', 'Delivery address'],
  shipment: ['Kargo', 'Shipment'],
  carrier: ['Kargo firması', 'Carrier'],
  trackingNo: ['Takip numarası', 'Tracking number'],
  copy: ['Kopyala: {{what}}', 'Copy: {{what}}'],
  pending: [
    'Bankadan ödeme onayı henüz gelmedi. Ürünleriniz sizin için ayrıldı.',
    'The bank has not confirmed a payment yet. Your pieces are set aside for you.',
  ],
  awaitingBank: [
    'Bankaya ulaşılamıyor. Ödemenin sonucu belli olana kadar ürünleriniz sizin için ayrıldı; tekrar ödeme yapmayın.',
    'The bank cannot be reached. Your pieces are set aside until the result is known, so do not pay again.',
  ],
  checkPayment: ['Ödeme durumunu gör', 'See the payment'],
  refunds: { due: ['İade bekliyor', 'Refund due'], done: ['Ödeme iade edildi', 'Refunded'] },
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
    copy: ['Satış bilgileri', 'Sale details'],
    copyNote: ['Satıcı, alıcı, ürünler ve koşullar', 'Seller, buyer, items and terms'],
    asSold: ['Sipariş günündeki haliyle', 'As on the day of the order'],
  },

  admin: {
    title: ['Siparişler', 'Orders'],
    filter: ['Duruma göre filtrele', 'Filter by status'],
    all: ['Tümü', 'All'],
    empty: ['Henüz sipariş yok. Yenileri burada görünür.', 'No orders yet. New ones appear here.'],
    emptyFilter: ['Bu filtreye uyan sipariş yok.', 'No orders have this status.'],
    search: ['Sipariş no, ad, telefon…', 'Order no., name, phone…'],
    noMatch: [
      'Sipariş bulunamadı. Sipariş numarası, ad, e-posta, telefon ya da takip numarasıyla arayın.',
      'No order found. Search by order number, name, e-mail, phone or tracking number.',
    ],
    waiting: ['{{waiting}} sipariş bekliyor', 'Orders waiting: {{waiting}}'],
    printSlip: ['Paket fişini yazdır', 'Print the packing slip'],
    showAll: ['Tümünü göster', 'Show all'],
    packing: ['Paketleme listesi', 'Packing list'],
    pieces: ['Toplam {{pieces}} adet', 'Pieces: {{pieces}}'],
    innerDiameter: ['İç çap', 'Inner diameter'],
    unitPrice: ['birim fiyat {{price}}', '{{price}} each'],
    customer: ['Müşteri', 'Customer'],
    call: ['Müşteriyi ara', 'Call the customer'],
    email: ['E-posta', 'E-mail'],
    anonymised: [
      'Müşteri hesabını sildi; kişisel bilgileri kaldırıldı.',
      'The customer deleted their account, and their details were removed.',
    ],
    accountDeleted: [
      'Müşteri hesabını sildi; kendisine e-posta gitmez. Adres, sipariş kapanınca silinir.',
      'The customer deleted their account, so they get no e-mail. The address is erased when the order closes.',
    ],
    payment: ['Ödeme', 'Payment'],
    bankOrderId: ['Bankadaki sipariş numarası', 'Order ID at the bank'],
    bankReference: ['Banka referansı', 'Bank reference'],
    pending: [
      'Ödeme henüz alınmadı; göndermeyin. Ürünler en çok 30 dakika ayrılır.',
      'Not paid yet, so do not ship it. Its pieces are held for up to 30 minutes.',
    ],
    awaitingBank: [
      'Banka yanıt vermiyor; karttan çekim yapılmış olabilir. Sipariş, yanıt gelene kadar bekler. İptal ederseniz sonradan görülen çekim iade edilir.',
      'The bank is not answering, and the card may have been charged, so the order waits. If you cancel it, a charge found later is refunded.',
    ],
    steps: {
      preparing: ['Hazırlamaya başla', 'Start preparing'],
      shipped: ['“Kargoya verildi” olarak işaretle', 'Mark as shipped'],
      delivered: ['“Teslim edildi” olarak işaretle', 'Mark as delivered'],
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
        '{{total}} müşterinin kartına iade edilir ve ürünler stoğa döner. Bu işlem geri alınamaz.',
        "{{total}} goes back to the customer's card, and the pieces return to stock. This cannot be undone.",
      ],
      unpaid: [
        'Ayrılan ürünler yeniden satışa açılır. Banka sonradan çekim yaparsa tutar iade edilir.',
        'The held pieces go back on sale. If the bank charges later, that is refunded.',
      ],
      confirm: ['Evet, iptal et', 'Yes, cancel it'],
      keep: ['Sipariş kalsın', 'Keep the order'],
    },
    changed: [
      'Sipariş bu arada değişti; işlem yapılmadı. Güncel durumu: {{status}}',
      'The order changed in the meantime, so nothing was done. It is now: {{status}}',
    ],
    shippedMeanwhile: [
      'Bu sipariş az önce başkası tarafından kargoya verildi: {{carrier}}, {{trackingNo}}. Sizin işleminiz kaydedilmedi.',
      'A colleague has just shipped this order: {{carrier}}, {{trackingNo}}. Your change was not saved.',
    ],
    shipAnyway: {
      title: ['Yine de kargoya verilsin mi?', 'Ship it all the same?'],
      body: [
        'Göndermeden önce işlemi banka panelinden kontrol edin.',
        "Look the payment up in the bank's panel first.",
      ],
      confirm: ['Kontrol ettim, kargoya ver', 'I checked, ship it'],
    },
    review: {
      flag: ['İnceleme bekliyor', 'Needs review'],
      note: [
        'Tutar çekildi, ancak banka tam 3D Secure doğrulamasını bildirmedi. Göndermeden önce işlemi bankanın panelinden kontrol edin.',
        "The card was charged, but the bank did not confirm full 3D Secure. Look the payment up in the bank's panel before you ship.",
      ],
      action: ['Bankadan kontrol ettim', 'I checked with the bank'],
      lateRise: [
        'Ödeme 5 dakikadan fazla gecikti ve bu arada altın yükseldi. Çekilen tutarı kabul edin ya da siparişi iptal edin.',
        'The payment came over 5 minutes after its price was fixed, and gold had risen. Accept what was charged, or cancel the order.',
      ],
      lateDelayed: [
        'Ödeme 5 dakikadan fazla gecikti ve o sırada fiyatlar güncel değildi. Çekilen tutarı kabul edin ya da siparişi iptal edin.',
        'The payment came over 5 minutes after its price was fixed, while prices were delayed. Accept what was charged, or cancel the order.',
      ],
      charged: ['Çekilen tutar', 'Charged'],
      totalWhenPaid: ['Ödeme anındaki fiyatla', 'At the price when paid'],
      notKnown: ['Bilinmiyor', 'Not known'],
      acceptPrice: ['Çekilen tutarı kabul et', 'Accept what was charged'],
      title: ['Sipariş gönderilebilir mi?', 'May this order ship?'],
      risks: {
        security: [
          'Banka tam 3D Secure göstermiyorsa siparişi iptal edin: kart sahibi itiraz ederse zararı mağaza öder.',
          'Unless the bank shows full 3D Secure, cancel the order: should the cardholder dispute it, the shop bears the loss.',
        ],
        late_charge: [
          'Ürünler eski fiyattan satılmış olur; aradaki farkı mağaza üstlenir.',
          'The pieces are then sold at the old price, and the shop bears any difference.',
        ],
      },
      confirm: ['Evet, gönderilebilir', 'Yes, it may ship'],
    },
    unknownState: {
      flag: ['Bankadan kontrol edin', 'Check at the bank'],
      note: [
        'Banka tanınmayan bir durum bildirdi ({{state}}). İşlemi banka panelinden kontrol edin; sipariş iptal olduğu halde çekim varsa oradan iade edin.',
        "The bank reports a state that is not known here ({{state}}). Look it up in the bank's panel, and refund any charge on a cancelled order there.",
      ],
    },
    blocked: {
      title: ['Müşteri sipariş veremiyor', 'This customer cannot order'],
      note: [
        'Son 24 saatte 10 siparişi ödenmeden kaldı. Çalıntı kart deneniyor olabilir; engeli müşteriyle görüştükten sonra kaldırın.',
        'Ten of their orders went unpaid within 24 hours. That can mean stolen cards, so speak to them before you lift the block.',
      ],
      action: ['Engeli kaldır', 'Lift the block'],
      lifted: ['Müşteri yeniden sipariş verebilir', 'The customer can order again'],
    },
    return: {
      action: ['İade al', 'Take a return'],
      title: ['#{{number}} iade alınsın mı?', 'Take order #{{number}} back?'],
      body: [
        'Tutarın tamamı müşterinin kartına iade edilir ve müşteriye e-posta gider. Bu işlem geri alınamaz.',
        "The whole charge goes back to the customer's card, and they get an e-mail. This cannot be undone.",
      ],
      stock: ['Ürünler stoğa dönsün mü?', 'Do the pieces go back into stock?'],
      restock: ['Evet, yeniden satışa açılsın', 'Yes, put them back on sale'],
      keepOut: ['Hayır, stok değişmesin', 'No, leave the stock as it is'],
      confirm: ['{{total}} iade et', 'Refund {{total}}'],
      restocked: ['Ürünler stoğa döndü.', 'Its pieces are back in stock.'],
      notRestocked: ['Ürünler stoğa eklenmedi.', 'Its pieces were not put back in stock.'],
    },
    formerBank: {
      awaitingBank: [
        'Bu sipariş önceki sanal POS ile açıldığı için ödemesi sorgulanamıyor. İptal edin, sonra o bankanın panelinde çekim varsa iade edin.',
        "This order was placed with a former bank, so its payment cannot be checked. Cancel it, then refund any charge in that bank's panel.",
      ],
      refundNotes: {
        due: [
          'Ödeme önceki sanal POS ile alındığı için iade otomatik olarak yapılmaz. O bankanın panelinden iade edin, sonra aşağıdan işaretleyin.',
          "It was paid through a former bank, so no refund is sent from here. Refund it in that bank's panel, then say so below.",
        ],
        done: ['Tutar müşterinin kartına iade edildi.', "The charge went back to the customer's card."],
      },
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
        'Banka iadeyi henüz onaylamadı. Otomatik olarak yeniden denenir. Bir kısmını banka panelinden iade ettiyseniz kalanını da oradan iade edin.',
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
