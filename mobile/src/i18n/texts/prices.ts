import type { Texts } from '../pairs';

export const prices = {
  states: {
    connecting: ['Bağlanıyor…', 'Connecting…'],
    live: ['Canlı', 'Live'],
    delayed: ['Gecikmeli', 'Delayed'],
    offline: ['Bağlantı yok', 'No connection'],
    unpublished: ['Fiyat bekleniyor', 'Awaiting prices'],
  },
  alarms: ['Alarmlar', 'Alarms'],
  setAlarm: ['Alarm kur', 'Set alarm'],
  notPublished: ['Henüz yayımlanmadı', 'Not published yet'],
  pinned: ['Sabitlenenler', 'Pinned'],
  pin: {
    action: ['Üste sabitle', 'Pin to the top'],
    done: ['Fiyat listesinin üstüne sabitlendi', 'Pinned to the top of Prices'],
  },
  unpin: { action: ['Sabitlemeyi kaldır', 'Unpin'], done: ['Sabitleme kaldırıldı', 'Unpinned'] },
  perGram: ['{{name}} (gr)', '{{name}} (g)'],
  quotedIn: {
    TRY: ['TL karşılığı', 'In lira'],
    USD: ['Dolar karşılığı', 'In dollars'],
    EUR: ['Euro karşılığı', 'In euros'],
  },
  spokenFigures: [
    'alış {{buy}}, satış {{sell}}, değişim {{change}}',
    'buy {{buy}}, sell {{sell}}, change {{change}}',
  ],

  fineness: ['{{purity}} milyem', '{{purity}} fine'],
  currency: ['Para birimi', 'Currency'],
  sellAt: ['Satış fiyatı · {{moment}}', 'Sell price · {{moment}}'],
  late: ['Bu fiyat gecikmeli', 'This price is delayed'],
  spread: ['Alış–satış farkı (makas)', 'Spread'],
  prevClose: ['Önceki kapanış', 'Previous close'],
  dayChange: ['Günlük değişim', 'Day’s change'],
  dayLow: ['Gün içi en düşük', 'Day’s low'],
  dayHigh: ['Gün içi en yüksek', 'Day’s high'],
  noneToday: ['Bugün fiyat yok', 'No price today'],

  related: {
    title: ['Karşılıklar', 'Equivalents'],
    perKilo: ['Kilo fiyatı', 'Per kilo'],
    perOunce: ['Ons fiyatı', 'Per ounce'],
    ratio: ['Altın/gümüş oranı', 'Gold/silver ratio'],
    ratioMeaning: ['Has altın ÷ gümüş', 'Pure gold ÷ silver'],
    parity: ['EUR/USD paritesi', 'EUR/USD parity'],
    gramIn: {
      USD: ['Gram altının dolar karşılığı', 'Gram gold in dollars'],
      EUR: ['Gram altının euro karşılığı', 'Gram gold in euros'],
    },
    basis: ['Satış fiyatlarıyla', 'At sell prices'],
  },

  range: ['Grafik dönemi', 'Chart range'],
  ranges: {
    '1D': { short: ['1G', '1D'], long: ['1 gün', '1 day'] },
    '1W': { short: ['1H', '1W'], long: ['1 hafta', '1 week'] },
    '1M': { short: ['1A', '1M'], long: ['1 ay', '1 month'] },
    '3M': { short: ['3A', '3M'], long: ['3 ay', '3 months'] },
    '1Y': { short: ['1Y', '1Y'], long: ['1 yıl', '1 year'] },
  },
  today: ['Bugün', 'Today'],
  closes: ['Kapanışlar', 'Daily closes'],
  chart: {
    sellOn: ['{{day}} · satış', '{{day}} · sell'],
    change: ['Dönem değişimi', 'Range change'],
    closes: { low: ['En düşük kapanış', 'Lowest close'], high: ['En yüksek kapanış', 'Highest close'] },
    steps: { low: ['Grafikte en düşük', 'Chart low'], high: ['Grafikte en yüksek', 'Chart high'] },
    gap: ['Fiyat yok', 'No prices'],
    alarm: {
      buy: ['Alış alarmı {{target}}', 'Buy alarm {{target}}'],
      sell: ['Satış alarmı {{target}}', 'Sell alarm {{target}}'],
    },
    summary: [
      '{{name}} satış grafiği, {{range}}. {{firstDay}}: {{first}}. {{lastDay}}: {{last}}. Değişim {{change}}. En düşük {{low}}, en yüksek {{high}}',
      '{{name}} sell price chart, {{range}}. From {{first}} on {{firstDay}} to {{last}} on {{lastDay}}, a change of {{change}}. Low {{low}}, high {{high}}',
    ],
    daySummary: [
      '{{name}} satış grafiği, {{range}}. {{firstDay}}: {{first}}. {{lastDay}}: {{last}}. En düşük {{low}}, en yüksek {{high}}',
      '{{name}} sell price chart, {{range}}. From {{first}} on {{firstDay}} to {{last}} on {{lastDay}}. Low {{low}}, high {{high}}',
    ],
    empty: ['Bu dönemde yayımlanmış fiyat yok.', 'No price was published in this range.'],
    notLoaded: ['Grafik yüklenemedi.', 'The chart did not load.'],
  },
} satisfies Texts;
