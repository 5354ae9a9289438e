import type { Texts } from '../pairs';
import { rows } from './boardRows';
import { edits } from './priceEdits';
import { history } from './publishHistory';

export const publish = {
  title: ['Fiyat yayını', 'Publish prices'],
  status: {
    delayedIn: ['Fiyatların geçerlilik süresi', 'Delayed in'],
    checkoutOff: ['Sipariş alınmıyor', 'Checkout is off'],
    delayed: ['Gecikmeli', 'Delayed'],
    tickRefused: ['Veri reddedildi', 'Tick refused'],
    unpublished: ['Henüz fiyat yok', 'No prices yet'],
    gramAgeing: [
      'Sipariş alabilmek için gram altının manuel fiyatını teyit edin ya da kaldırın.',
      "To take orders, reconfirm or clear gram gold's manual price.",
    ],
    lastPublish: ['Son yayın {{moment}} · {{by}}', 'Last published {{moment}} by {{by}}'],
    feed: ['fiyat akışı', 'the feed'],
    formerStaff: ['silinmiş bir hesap', 'a deleted account'],
  },
  series: {
    xauUsd: ['Altın ($/ons)', 'Gold ($/oz)'],
    xagUsd: ['Gümüş ($/ons)', 'Silver ($/oz)'],
    usdTry: ['Dolar (₺)', 'Dollar (₺)'],
    eurTry: ['Euro (₺)', 'Euro (₺)'],
    hasTry: ['Has altın (₺/gr)', 'Pure gold (₺/g)'],
  },
  seriesNames: {
    xauUsd: ['altın', 'gold'],
    xagUsd: ['gümüş', 'silver'],
    usdTry: ['dolar', 'dollar'],
    eurTry: ['euro', 'euro'],
    hasTry: ['has altın', 'pure gold'],
  },
  gramSell: ['Gram satış', 'Gram sell'],
  fromTo: ['{{from}} yerine {{to}}', 'from {{from}} to {{to}}'],
  undo: ['Geri al', 'Undo'],
  publish: ['Yayımla', 'Publish'],
  published: ['Fiyatlar yayımlandı', 'Prices published'],
  reconfirm: ['Teyit et', 'Reconfirm'],
  reconfirmReferences: ['Referansları teyit et', 'Reconfirm the references'],
  reconfirmed: ['Referanslar teyit edildi', 'References reconfirmed'],
  reconfirmedWithoutSilver: [
    'Gümüş dışındaki referanslar teyit edildi',
    'References reconfirmed, except silver',
  ],
  resume: {
    title: ['Eski fiyatlar hâlâ geçerli mi?', 'Are the old prices still right?'],
    body: [
      'Fiyat akışı piyasanın değiştiğini bildiriyor. Teyit ederseniz satış, yayındaki eski fiyatlarla yeniden açılır.',
      'The feed says that the market has moved. If you reconfirm, sales resume at the old prices.',
    ],
    accept: ['Eski fiyatları teyit et', 'Reconfirm the old prices'],
  },
  references: {
    title: ['Referanslar', 'References'],
    optional: ['İsteğe bağlı', 'Optional'],
    standing: ['Yayında: {{value}}', 'Now {{value}}'],
    late: ['Eski: {{moment}}', 'Late: {{moment}}'],
    hasTryHelp: [
      'Toptancınızın has fiyatı. Yazarsanız altın ve sarrafiye buna göre hesaplanır.',
      "Your wholesaler's price. If given, gold and coins follow it.",
    ],
    hasTryUsed: [
      'Altın ve sarrafiye buna göre hesaplanır. Ons hesabına dönmek için silin.',
      'Gold and coins follow this. Empty it to follow the ounce again.',
    ],
    backToFormula: ['Ons hesabına dönülür', 'Back to the ounce'],
    renewSilver: ['Gümüş de güncel', 'Silver is current too'],
    silverRenewed: ['Diğerleriyle birlikte teyit edilir.', 'It is renewed with the others.'],
    silverLeftOut: ['Teyit edilmez, eski saatiyle kalır.', 'It is left out and keeps its age.'],
    undo: ['Yayındaki rakamlara dön', 'Back to the published figures'],
    feedWillReplace: [
      'Fiyat akışı çalışıyor; bir sonraki verisi yazdığınız referansların yerini alır. Bir fiyatı sabitlemek için manuel fiyat girin.',
      'A feed is running, and its next tick replaces these references. To hold a price, give it a manual price.',
    ],
  },
  preview: {
    title: ['Önizleme', 'Preview'],
    help: ['Marj ya da manuel fiyat için satıra dokunun.', 'Tap a row for its margins or a manual price.'],
    margin: ['Marj', 'Margin'],
    unpublished: ['Henüz yayımlanmadı', 'Not published yet'],
    withdrawn: ['Yayından kalkacak', 'Will leave the board'],
    tags: {
      hidden: ['Gizli', 'Hidden'],
      manual: ['Manuel', 'Manual'],
      ageing: ['Teyit bekliyor', 'Drifted'],
      late: ['Gecikmeli', 'Delayed'],
      largeMove: ['Büyük fark', 'Big move'],
      faulty: ['Hatalı', 'Invalid'],
    },
  },
  margin: {
    buyPct: ['Alış marjı', 'Buy margin'],
    sellPct: ['Satış marjı', 'Sell margin'],
    buyTry: ['Alış TL farkı', 'Lira on buy'],
    sellTry: ['Satış TL farkı', 'Lira on sell'],
    roundTo: ['Yuvarlama', 'Round to'],
    roundToHelp: [
      'Alış aşağı, satış yukarı bu tutarın katına yuvarlanır.',
      'Buy rounds down and sell up, to a multiple of this.',
    ],
    wantedHelp: [
      'Ya da istediğiniz fiyatı yazın: marj buna göre hesaplanır, fiyat piyasayı izlemeyi sürdürür.',
      'Or type the price you want: the margin is worked out, and the price keeps following the market.',
    ],
    unit: ['Marjın türü', 'Work the margin out'],
    units: { Pct: ['Yüzde olarak', 'In percent'], Try: ['TL olarak', 'In lira'] },
    wanted: { buy: ['İstenen alış', 'Wanted buy'], sell: ['İstenen satış', 'Wanted sell'] },
  },
  item: {
    manual: ['Manuel fiyat', 'Manual price'],
    override: { buy: ['Manuel alış', 'Manual buy'], sell: ['Manuel satış', 'Manual sell'] },
    help: [
      'Manuel fiyat, siz kaldırana kadar marjın yerine geçer. Tek tarafı yazarsanız makas korunur.',
      'A manual price replaces the margins until you clear it. Type one side and the spread is kept.',
    ],
  },
  overrides: {
    title: ['Manuel fiyatlar', 'Manual prices'],
    age: {
      now: ['Az önce girildi', 'Set just now'],
      minutes: ['{{minutes}} dk önce girildi', 'Set {{minutes}} min ago'],
      hours: ['{{hours}} saat önce girildi', 'Set {{hours}} h ago'],
      days: ['{{days}} gün önce girildi', 'Set {{days}} days ago'],
    },
    manual: ['Yayında', 'Published'],
    formula: ['Marja göre', 'By margin'],
    drift: ['Girildiğinden beri piyasa', 'Market since it was set'],
    ageing: [
      'Yeni referanslar bu fiyatı artık güncel tutmuyor. Teyit edin ya da kaldırın.',
      'New references no longer keep this price fresh. Reconfirm or clear it.',
    ],
    clear: ['Kaldır', 'Clear'],
    keep: ['Olduğu gibi kalsın', 'Keep it as it is'],
    willClear: ['Yayımladığınızda kaldırılacak.', 'It is cleared when you publish.'],
    willChange: ['Yayımladığınızda değişecek.', 'It changes when you publish.'],
    reconfirmed: ['{{name}} fiyatı teyit edildi', '{{name}} reconfirmed'],
  },
  bar: {
    unchanged: ['Henüz değişiklik yok', 'Nothing changed yet'],
    incomplete: ['Eksik ya da hatalı bir alan var', 'A field is incomplete or invalid'],
    fix: ['Yayımlanmadı. İşaretli alanları düzeltin.', 'Not published. Fix the marked fields.'],
    conflict: [
      'Yayımlanmadı: aynı satırı az önce başka biri değiştirdi. Güncel fiyatları kontrol edin.',
      'Not published: a colleague has just changed the same row. Check the current prices.',
    ],
    changes: ['{{changes}} fiyat değişecek', 'Price changes: {{changes}}'],
    alsoRenews: ['{{names}} aynen teyit edilir', 'also reconfirms {{names}}'],
    noReferences: ['referanslar yenilenmez', 'references not renewed'],
  },
  concerns: {
    figure: { buy: ['{{name}} alış', '{{name}} buy'], sell: ['{{name}} satış', '{{name}} sell'] },
    large_move: [
      '{{figure}} {{from}} yerine {{to}} olur ({{percent}}).',
      '{{figure}} would go from {{from}} to {{to}} ({{percent}}).',
    ],
    unusual_reference: [
      '{{name}} için {{value}} yazılmış; olağan aralık {{low}}–{{high}}. Virgülün yerini kontrol edin.',
      '{{name}} would be {{value}}, outside the usual {{low}}–{{high}}. Check the decimal point.',
    ],
    has_try_ratio: [
      'Has altın, ons ve dolardan hesaplanan değerden çok uzak ({{percent}}).',
      'Pure gold is far from what the ounce and the dollar give ({{percent}}).',
    ],
    euro_dollar_parity: [
      'Euro ile dolar uyuşmuyor: parite {{value}} çıkıyor, olağan aralık {{low}}–{{high}}.',
      'Euro and dollar do not fit together: EUR/USD would be {{value}}, outside {{low}}–{{high}}.',
    ],
    gold_silver_ratio: [
      'Altın ile gümüş uyuşmuyor: oran {{value}} çıkıyor, olağan aralık {{low}}–{{high}}.',
      'Gold and silver do not fit together: their ratio would be {{value}}, outside {{low}}–{{high}}.',
    ],
  },
  confirm: {
    title: ['Rakamlar doğru mu?', 'Are these right?'],
    askedAgain: [
      'Siz incelerken fiyatlar değişti, yayın yapılmadı. Yeni rakamları kontrol edin.',
      'Prices changed while you were looking, so nothing was published. Check the new figures.',
    ],
    moves: [
      'Bu fiyatlardaki değişim %{{limit}} sınırını aşıyor:',
      'These prices move by more than {{limit}}%:',
    ],
    consequence: [
      'Yayımladığınız anda alarmlar çalışır ve müşteriler bu fiyatlardan sipariş verebilir.',
      'Once you publish, alarms fire and customers can order at these prices.',
    ],
    accept: ['Onayla ve yayımla', 'Confirm and publish'],
    back: ['Geri dön ve düzelt', 'Go back and edit'],
  },
  refusal: {
    title: ['Fiyat akışının son verisi reddedildi', "The feed's last tick was refused"],
    silverTitle: ['Fiyat akışının gümüş verisi reddedildi', "The feed's silver was refused"],
    time: ['Verinin saati', "The tick's time"],
    unknownField: ['Tanınmayan alan: {{key}}', 'Unknown field: {{key}}'],
    more: ['{{more}} uyarı daha var.', 'And {{more}} more.'],
    advice: [
      'Akış kendi başına onay veremez. Rakamlar doğruysa siz yayımlayın; akış oradan devam eder.',
      'A feed cannot confirm. If its figures are right, publish them yourself and it goes on from there.',
    ],
    tooOld: [
      'Bu rakamlar artık eski. Güncel referansları kendiniz yazın.',
      'These figures are too old by now. Type the current references yourself.',
    ],
    takeOver: ['Bu rakamları forma aktar', 'Use these figures'],
  },
  rows,
  edits,
  history,
} satisfies Texts;
