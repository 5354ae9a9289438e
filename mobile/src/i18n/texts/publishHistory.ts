import type { Texts } from '../pairs';

export const history = {
  inBrowser: [
    'Geçmiş fiyatlar tarayıcıdan yüklenir. Dosyanın bulunduğu cihazda bu adresi açıp personel hesabınızla giriş yapın.',
    'History is imported in a browser. Open this address on the device that has the file, and sign in as staff.',
  ],
  copyAddress: ['Adresi kopyala', 'Copy the address'],
  openBrowser: ['Tarayıcıda aç', 'Open in the browser'],
  series: ['Dosyadaki seri', 'Series in the file'],
  fills: {
    none: ['Dosyanın hangi fiyatı içerdiğini seçin.', 'Choose which price the file holds.'],
    xauUsd: [
      'Onsun dolar grafiğini doldurur. Gram ve sikke grafikleri için aynı günlerin dolar kurunu da yükleyin.',
      "Fills the ounce's dollar chart. For gram gold and coins, also import the dollar for the same days.",
    ],
    xagUsd: [
      'Gümüş grafiği için aynı günlerin dolar kurunu da yükleyin.',
      "For silver's chart, also import the dollar for the same days.",
    ],
    usdTry: [
      'Dolar grafiğini doldurur. Altın ve gümüşün TL grafikleri için de gerekir.',
      "Fills the dollar's chart. Gold's and silver's lira charts need it too.",
    ],
    eurTry: ['Euro grafiğini doldurur.', "Fills the euro's chart."],
  },
  file: ['Dosya', 'File'],
  chooseFile: ['Dosya seçin', 'Choose a file'],
  chooseAnother: ['Başka bir dosya seçin', 'Choose another file'],
  fileHelp: [
    'Her satırında tarih ve kapanış fiyatı olan, en çok 5 MB bir CSV dosyası',
    'CSV up to 5 MB, with a date and a closing price in each row',
  ],
  tooLarge: [
    'Dosya çok büyük: en çok 5 MB ve 500.000 satır. Grafikler için son bir yıl yeterlidir.',
    'The file is too large: at most 5 MB and 500,000 lines. Charts need only the last year.',
  ],
  brokenAt: [
    'Dosya {{line}}. satırdan itibaren okunamıyor. Tırnak işaretlerini kontrol edin ya da CSV UTF-8 olarak kaydedin.',
    'The file cannot be read from line {{line}} on. Check its quotes, or save it as CSV UTF-8.',
  ],
  ask: {
    column: ['Hangi sütun okunsun?', 'Which column should be read?'],
    columnHelp: [
      'Başlıklardan, bu serinin kapanış fiyatının hangisi olduğu anlaşılmıyor. Harfler bozuksa dosyayı CSV UTF-8 olarak kaydedin.',
      'The headings do not settle which one holds the closing price of this series. If their letters look broken, save the file as CSV UTF-8.',
    ],
    dateOrder: ['Tarihlerde önce gün mü, ay mı?', 'Does the day or the month come first?'],
    dmy: ['Önce gün: 31/12', 'Day first: 31/12'],
    mdy: ['Önce ay: 12/31', 'Month first: 12/31'],
    decimalMark: ['Ondalık işareti hangisi?', 'Which is the decimal mark?'],
    comma: ['Virgül: 1.234,56', 'Comma: 1.234,56'],
    point: ['Nokta: 1,234.56', 'Point: 1,234.56'],
    example: [
      '{{line}}. satırdaki “{{value}}” iki türlü de okunabilir.',
      '“{{value}}” on line {{line}} can be read both ways.',
    ],
  },
  answerAgain: ['Yanıtlarımı değiştir', 'Change my answers'],
  read: ['Dosyadan okunan', 'Read from the file'],
  column: ['Kullanılan sütun', 'Column used'],
  days: ['Gün sayısı', 'Days'],
  first: ['İlk gün, {{date}}', 'First, {{date}}'],
  last: ['Son gün, {{date}}', 'Last, {{date}}'],
  range: ['En düşük – en yüksek', 'Low – high'],
  nothingRead: ['Dosyada aktarılabilecek gün yok.', 'The file has no day that can be imported.'],
  suspect: {
    title: ['Doğru seriyi mi seçtiniz?', 'Is this the right series?'],
    body: [
      'Dosyadaki son değer {{last}}; {{name}} ise şu an {{current}}.',
      'The file ends at {{last}}, but {{name}} now stands at {{current}}.',
    ],
  },
  skipped: ['Atlanan satırlar', 'Skipped lines'],
  earlierLines: ['Önceki satırlar', 'Earlier lines'],
  laterLines: ['Sonraki satırlar', 'Later lines'],
  line: ['{{line}}. satır: {{reason}}', 'Line {{line}}: {{reason}}'],
  reasons: {
    no_value: ['o günün fiyatı yok', 'no price for that day'],
    not_data: ['veri satırı değil', 'not a row of data'],
    missing_cell: ['satırda eksik hücre var', 'the row lacks a cell'],
    bad_date: ['tarih okunamadı', 'the date cannot be read'],
    bad_number: ['fiyat geçerli değil', 'the price is not valid'],
    not_past: ['geçmiş bir gün değil', 'not a past day'],
    repeated_day: ['aynı gün başka satırda da var', 'another line has the same day'],
  },
  promise: [
    'Bugünkü marjlar uygulanır. Yayımladığınız günler değişmez.',
    "Today's margins apply. Days you published stay as they are.",
  ],
  save: ['İçe aktar', 'Import'],
  saved: ['{{days}} gün aktarıldı', 'Days imported: {{days}}'],
  next: ['Devam etmek için başka bir seri seçin.', 'Choose another series to go on.'],
} satisfies Texts;
