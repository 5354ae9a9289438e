import type { SheetProblem } from '@gold-shop/core/files/productSheet';
import type { Texts } from '../pairs';

const problems = {
  ambiguous: [
    'Ayırıcı ondalık mı, binlik mi belli değil. Öteki satırlardaki ondalık ayırıcıyı kullanın, binlik ayırıcı koymayın',
    'The mark may be for decimals or thousands. Use the decimal mark of the other lines, and no thousands mark',
  ],
  not_a_category: [
    'Bilezik, Ziynet, Paketli gram ya da Takı yazın',
    'Write Bracelet, Adornment, Packaged gram or Jewellery',
  ],
  not_a_carat: ['Ayarı 22 ya da 916 gibi yazın', 'Write the carat as 22 or 916'],
  not_a_size: ['Ölçüyü 6,2 ya da 62 gibi yazın (40–90 mm)', 'Write the size as 6.2 or 62 (40–90 mm)'],
  not_yes_or_no: ['Evet ya da Hayır yazın', 'Write Yes or No'],
  not_a_price_row: [
    'Fiyat listesindeki bir altının adını yazın',
    "Write the name of a gold or coin row of the shop's board",
  ],
  altered_code: [
    'Excel bu kodu sayıya çevirmiş görünüyor. Sütunun biçimini Metin yapıp kodu yeniden yazın',
    'Excel seems to have turned this code into a number. Format the column as Text and type it again',
  ],
  differs: [
    'Aynı ürünün {{otherLine}}. satırında farklı yazıyor',
    'Line {{otherLine}} is the same product and says otherwise',
  ],
  repeated: [
    'Aynı ürün ve ölçü {{otherLine}}. satırda da var',
    'Line {{otherLine}} has the same product and size',
  ],
  shifted: ['Hücre sayısı başlıklarla tutmuyor', 'It has more or fewer cells than there are headings'],
  stock_held: [
    'Ödeme bekleyen siparişe ayrılan adetten az olamaz: {{orders}}',
    'This is under what is held for a pending order: {{orders}}',
  ],
} satisfies Record<SheetProblem, Texts[string]>;

export const files = {
  inBrowser: [
    'Dosya işlemleri tarayıcıdan yapılır. Bu adresi açıp personel hesabınızla giriş yapın.',
    'Files are handled in a browser. Open this address, and sign in as staff.',
  ],
  copyAddress: ['Adresi kopyala', 'Copy the address'],
  openBrowser: ['Tarayıcıda aç', 'Open in the browser'],
  chooseFile: ['Dosya seç', 'Choose a file'],
  chooseAnother: ['Başka dosya seç', 'Choose another file'],
  whichSheet: ['Hangi sayfa okunsun?', 'Which sheet should be read?'],
  brokenAt: [
    'Dosya {{line}}. satırdan itibaren okunamıyor. Tırnak işaretlerini kontrol edin ya da dosyayı CSV UTF-8 veya .xlsx olarak kaydedin.',
    'The file cannot be read from line {{line}} on. Check its quotes, or save it as CSV UTF-8 or .xlsx.',
  ],
  line: ['{{line}}. satır: {{text}}', 'Line {{line}}: {{text}}'],
  wholeLine: ['{{line}}. satır', 'Line {{line}}'],
  earlierLines: ['Önceki satırlar', 'Earlier lines'],
  laterLines: ['Sonraki satırlar', 'Later lines'],
  import: ['İçe aktar', 'Import'],
  importAnyway: ['Yine de aktar', 'Import anyway'],
  downloaded: ['İndirildi: {{name}}', 'Downloaded: {{name}}'],

  products: {
    title: ['Ürün tablosu', 'Product spreadsheet'],
    out: ['1 · İndirin', '1 · Download'],
    how: [
      'Tabloyu indirip Excel’de düzenleyin. Her ölçü bir satırdır. Yeni ürün için yeni bir stok koduyla satır ekleyin.',
      'Download the spreadsheet and edit it in Excel. Each size is one row. For a new product, add a row with a new stock code.',
    ],
    download: ['Ürünleri indir', 'Download the products'],
    fileName: ['urunler-{{day}}.csv', 'products-{{day}}.csv'],
    in: ['2 · Yükleyin', '2 · Upload'],
    fileHelp: [
      'Excel (.xlsx) ya da CSV. Kaydetmeden önce değişiklikleri görürsünüz.',
      'Excel (.xlsx) or CSV. You see the changes before they are saved.',
    ],
    tooLarge: [
      'Dosya çok büyük: en çok 5 MB ve 20.000 satır. Bölerek yükleyin.',
      'The file is too large: at most 5 MB and 20,000 rows. Import it in parts.',
    ],
    noTable: [
      'Dosyada “Stok kodu” başlıklı bir ürün tablosu bulunamadı. İndirdiğiniz tablonun başlıklarını kullanın; CSV UTF-8 ya da .xlsx olarak kaydedin.',
      'No table with a “Stock code” heading was found. Use the headings of the download, and save it as CSV UTF-8 or .xlsx.',
    ],
    headedTwice: [
      '“{{value}}” başlıklı iki sütun var. Birini silin ya da adını değiştirin.',
      'Two columns are headed “{{value}}”. Remove or rename one.',
    ],
    bad: {
      title: ['Dosyada hatalı satırlar var', 'The file has bad lines'],
      body: [
        'Hiçbir şey kaydedilmedi. Bunları düzeltip dosyayı yeniden seçin.',
        'Nothing was saved. Correct these and choose the file again.',
      ],
    },
    problems,
    outdated: {
      title: ['Bu ürünler sonradan değişti', 'These products have changed since'],
      body: [
        'Tablo indirildikten sonra satıldılar ya da düzenlendiler. Tabloyu yeniden indirin ya da bunları olduğu gibi bırakın.',
        'They were sold or edited after the download. Download it again, or leave them as they are.',
      ],
      skip: ['Bunlar olmadan devam et', 'Go on without them'],
    },
    weights: {
      title: ['Gramajı kontrol edin', 'Check these weights'],
      question: ['Gramajlar doğru mu?', 'Are the weights right?'],
      far: [
        '{{grams}} gr yazıyor; beklenen yaklaşık {{expected}} gr.',
        'It says {{grams}} g, where about {{expected}} g was expected.',
      ],
    },
    summary: ['Özet', 'Summary'],
    counts: {
      added: ['Yeni ürün', 'New products'],
      changed: ['Değişen', 'Changed'],
      unchanged: ['Aynı kalan', 'Unchanged'],
      skipped: ['Sonradan değiştiği için atlanan', 'Left out, as they changed since'],
    },
    ignoredColumns: ['Okunmayan sütunlar: {{list}}', 'Columns not read: {{list}}'],
    ignoredLines: ['Ürün sayılmayan satırlar: {{list}}', 'Lines not taken as products: {{list}}'],
    nothingChanges: [
      'Bu dosya katalogda hiçbir şeyi değiştirmiyor.',
      'This file changes nothing in the catalogue.',
    ],
    willChange: ['Değişecekler', 'What will change'],
    didChange: ['Değişenler', 'What changed'],
    inPlaceOf: ['{{now}} ({{was}} yerine)', '{{now}}, in place of {{was}}'],
    new: ['Yeni', 'New'],
    blank: ['boş', 'blank'],
    yes: ['Evet', 'Yes'],
    no: ['Hayır', 'No'],
    promise: [
      'Dosyada olmayan ürün ve ölçülere dokunulmaz.',
      'Products and sizes not in the file stay as they are.',
    ],
    saved: [
      'Kaydedildi: {{added}} yeni, {{changed}} değişen ürün',
      'Saved: {{added}} new, {{changed}} changed',
    ],
    next: [
      'Yeniden düzenlemek için tabloyu tekrar indirin.',
      'To edit further, download the spreadsheet again.',
    ],
  },

  orders: {
    title: ['Muhasebe dökümü', 'Export for the accountant'],
    period: ['Dönem', 'Period'],
    periods: {
      lastMonth: ['Geçen ay', 'Last month'],
      thisMonth: ['Bu ay', 'This month'],
      lastYear: ['Geçen yıl', 'Last year'],
      thisYear: ['Bu yıl', 'This year'],
      all: ['Tümü', 'All'],
    },
    from: ['İlk gün', 'First day'],
    to: ['Son gün', 'Last day'],
    contents: ['Dökümde neler var?', 'What it holds'],
    columns: [
      'Her sipariş kalemi bir satırdır: tarih, sipariş no, alıcı, ürün, gram, ayar, altın bedeli, işçilik, tutar, banka referansı ve iade.',
      'One row for each order line: dates, order, buyer, product, grams, carat, gold part, labour fee, total, bank reference and refund.',
    ],
    rule: [
      'Satışlar ödeme tarihine, iadeler iade tarihine göre listelenir. Ödenmemiş siparişler yer almaz.',
      'A sale counts in the period it was paid in, and a refund in the period it was made in. Unpaid orders are left out.',
    ],
    personal: [
      'Dosyada müşterilerin kişisel bilgileri bulunur.',
      "The file holds customers' personal details.",
    ],
    download: ['Excel için indir', 'Download for Excel'],
    fileName: ['siparisler', 'orders'],
  },
} satisfies Texts;
