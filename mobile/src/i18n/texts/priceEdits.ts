import type { Texts } from '../pairs';

export const edits = {
  title: ['Yayın geçmişi', 'Publish log'],
  note: ['Hatalı bir yayını grafiklerden çıkarın', 'Withdraw a typo from the charts'],
  help: [
    'Son {{days}} günde elle yapılan değişiklikler. Hatalı bir rakamın önce doğrusunu yayımlayın, sonra hatalısını buradan geri çekin.',
    'What staff changed in the last {{days}} days. After a typo, publish the right figure, then withdraw the wrong one here.',
  ],
  empty: [
    'Son {{days}} günde elle değişiklik yapılmadı. Yayımladığınız referanslar, marjlar ve manuel fiyatlar burada görünür.',
    'Staff changed nothing in the last {{days}} days. References, margins and manual prices that you publish appear here.',
  ],
  margin: ['{{name}} marjı', '{{name}} margin'],
  override: ['{{name}} manuel fiyatı', '{{name}} manual price'],
  rounded: ['{{sides}}, ₺{{step}} yuvarlama', '{{sides}}, rounded to ₺{{step}}'],
  none: ['Yok', 'None'],
  inForce: ['Yayında', 'In force'],
  withdrawn: ['Geri çekildi', 'Withdrawn'],
  withdraw: ['Geri çek', 'Withdraw'],
  question: ['Yayın geri çekilsin mi?', 'Withdraw this publish?'],
  consequence: [
    '{{title}}: {{to}}\n{{since}} – {{until}}\n\nBu sürede oluşan fiyatlar grafiklerden, kapanışlardan ve günün en düşük ve en yüksek fiyatından kalıcı olarak çıkarılır. Siparişler ve gönderilmiş alarmlar değişmez.',
    '{{title}}: {{to}}\n{{since}} – {{until}}\n\nThe prices that it gave in this time leave the charts, closes, highs and lows for good. Orders and alarms already sent do not change.',
  ],
  accept: ['Grafiklerden çıkar', 'Withdraw from the charts'],
  done: ['Yayın grafiklerden çıkarıldı', 'Withdrawn from the charts'],
  earlier: ['Daha eskileri göster', 'Show earlier'],
} satisfies Texts;
