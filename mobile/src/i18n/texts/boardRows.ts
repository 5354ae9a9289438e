import type { Texts } from '../pairs';

export const rows = {
  title: ['Fiyat listesi', 'Board rows'],
  note: ['Satır ekleyin, adlandırın, sıralayın, gizleyin', 'Add, rename, order and hide rows'],
  help: [
    'Adını değiştirmek için satıra dokunun. Gizlediğiniz satırı müşteriler görmez; ona bağlı alarmlar, ürünler ve portföyler çalışmayı sürdürür.',
    'Tap a row to rename it. A hidden row leaves the lists, but its alarms, products and holdings keep working.',
  ],
  facts: ['{{grams}} gr · {{purity}} milyem', '{{grams}} g · {{purity}} fine'],
  fixed: ['Sabit', 'Fixed'],
  rename: ['Adını değiştir', 'Rename'],
  up: ['Yukarı taşı', 'Move up'],
  down: ['Aşağı taşı', 'Move down'],
  visible: ['Listede göster', 'Show on the board'],
  add: ['Satır ekle', 'Add a row'],
  addToBoard: ['Listeye ekle', 'Add to the board'],
  added: ['{{name}} listeye eklendi', '{{name}} is on the board'],
  presets: ['Hazır satırlar', 'Presets'],
  row: ['Satır', 'Row'],
  price: ['Fiyat', 'Price'],
  name: ['Ad', 'Name'],
  nameEn: ['İngilizce adı', 'English name'],
  nameEnHint: ['Boş bırakırsanız aynı ad kullanılır', 'If empty, the name is used'],
  group: ['Grup', 'Group'],
  unitGrams: ['Ağırlık', 'Weight'],
  gramsUnit: ['gr', 'g'],
  unitGramsHint: {
    gold: ['Gram fiyatı için 1', '1 for a price per gram'],
    coin: ['Bir adedin gramı', 'Of one piece'],
  },
  purityMilli: ['Milyem', 'Fineness'],
  purityHint: ['22 ayar: 916', '22 carat is 916'],
  permanent: [
    'Satır sonradan gizlenebilir ama silinemez; ağırlığı ve milyemi değişmez.',
    'A row can be hidden later but not deleted, and keeps its weight and fineness.',
  ],
} satisfies Texts;
