import type { Texts } from '../pairs';

export const notice = {
  open: ['Fiyatlar hakkında', 'About these prices'],
  short: ['Fiyatlar bilgi amaçlıdır', 'Prices for information only'],
  shortest: ['Bilgi amaçlıdır', 'For information only'],
  askShop: ['Mağazaya ulaşın', 'Contact the shop'],
  points: {
    binding: {
      title: ['Yalnızca sabitlenen tutar bağlayıcıdır', 'Only the locked total binds'],
      body: [
        'Ödeme adımında toplam 60 saniye sabitlenir. Diğer tüm rakamlar değişebilir.',
        'At checkout your total is fixed for 60 seconds. Every other figure can change.',
      ],
    },
    sides: {
      title: ['Alış ve satış', 'Buy and sell'],
      body: [
        'Alış, mağazanın size ödediği fiyattır. Satış, sizin mağazaya ödediğiniz fiyattır.',
        'Buy is what the shop pays you. Sell is what you pay the shop.',
      ],
    },
    derived: {
      title: ['Fiyatlar nasıl belirlenir?', 'How prices are set'],
      body: [
        'Ons ve döviz kurlarından, ağırlık ve ayara göre hesaplanır; mağaza marjı eklenir. Mağaza bir fiyatı elle de belirleyebilir.',
        "They come from the ounce and exchange rates, by weight and purity, with the shop's margin. The shop may also set a price by hand.",
      ],
    },
    campaigns: {
      title: ['İndirimler ayrıdır', 'Discounts are separate'],
      body: [
        'Mağaza içi indirim ve kampanyalar bu fiyatlara dahil değildir.',
        'These figures include no in-store discount or campaign.',
      ],
    },
    advice: {
      title: ['Yatırım tavsiyesi değildir', 'Not investment advice'],
      body: [
        'Fiyatlar, grafikler ve alarmlar alım ya da satım önerisi değildir.',
        'Prices, charts and alarms are not a recommendation to buy or sell.',
      ],
    },
  },
  delayed: ['Fiyatlar gecikmeli', 'Prices delayed'],
  offline: ['Bağlantı yok', 'Offline'],
  offlineAndDelayed: ['Bağlantı yok · Fiyatlar gecikmeli', 'Offline · Prices delayed'],
  unpublished: ['Henüz fiyat yayımlanmadı', 'No prices published yet'],
  comingSoon: [
    'Mağaza yayımladığında burada görünecek.',
    'They appear here as soon as the shop publishes them.',
  ],
  lastUpdate: ['Son güncelleme: {{moment}}', 'Last updated {{moment}}'],
  istanbulTime: ['{{time}} (Türkiye saati)', '{{time}} (Istanbul time)'],
  shopClosed: ['Mağaza şu an kapalı. {{next}}.', 'The shop is closed now. {{next}}.'],
} satisfies Texts;
