import type { Texts } from '../pairs';

export const history = {
  title: ['Geçmiş fiyatlar', 'Import history'],
  series: ['Dosyadaki fiyat', 'Series in the file'],
  fills: {
    none: ['Dosyanın hangi fiyatı içerdiğini seçin.', 'Choose which price the file holds.'],
    xauUsd: [
      'Onsun dolar grafiğini doldurur. Gram ve sarrafiye grafikleri için aynı günlerin dolar kurunu da yükleyin.',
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
  fileHelp: [
    'Her satırında tarih ve kapanış fiyatı olan, en çok 5 MB’lık Excel (.xlsx) ya da CSV dosyası',
    'Excel (.xlsx) or CSV up to 5 MB, with a date and a closing price in each row',
  ],
  tooLarge: [
    'Dosya çok büyük: en çok 5 MB ve 500.000 satır. Grafikler için son bir yıl yeterlidir.',
    'The file is too large: at most 5 MB and 500,000 lines. Charts need only the last year.',
  ],
  noTable: [
    'Dosyada tarih ve fiyat satırları bulunamadı. CSV UTF-8 ya da .xlsx olarak kaydedin.',
    'No rows of dates and prices were found. Save the file as CSV UTF-8 or .xlsx.',
  ],
  notADate: [
    '{{line}}. satırdaki “{{value}}” tarih olarak okunamıyor. Tarihleri 30.12.2026 gibi yazın.',
    '“{{value}}” on line {{line}} is not a date. Write the dates like 30.12.2026.',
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
    decimalMark: ['Ondalık ayırıcı hangisi?', 'Which is the decimal mark?'],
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
  days: {
    imported: ['Yeni ya da değişen gün', 'New or changed days'],
    unchanged: ['Daha önce aktarılmış gün', 'Days imported before'],
    published: ['Sizin yayımladığınız (değişmeyen) gün', 'Days that keep your own price'],
  },
  first: ['İlk gün, {{date}}', 'First, {{date}}'],
  last: ['Son gün, {{date}}', 'Last, {{date}}'],
  range: ['En düşük – en yüksek', 'Low – high'],
  nothingRead: ['Dosyada aktarılabilecek gün yok.', 'The file has no day that can be imported.'],
  nothingNew: ['Dosyadaki bütün günler zaten kayıtlı.', 'Every day in this file is stored already.'],
  faults: [
    '{{lines}} satır hatalı olduğu için atlandı. Nedenleri aşağıda.',
    'Lines left out for a mistake: {{lines}}. They are listed below.',
  ],
  misfit: {
    levelTitle: ['Doğru fiyatı mı seçtiniz?', 'Is this the right series?'],
    level: [
      'Dosyadaki son değer {{value}}; {{name}} ise şu an {{expected}}.',
      'The file ends at {{value}}, but {{name}} now stands at {{expected}}.',
    ],
    unusual: [
      'Dosyadaki son değer {{value}}; {{name}} için olağan değil.',
      'The file ends at {{value}}, which is unusual for {{name}}.',
    ],
    jumpTitle: ['Dosyada iki ayrı fiyat mı var?', 'Does the file mix two series?'],
    jump: [
      '{{line}}. satırda değer {{expected}} iken bir anda {{value}} oluyor.',
      'On line {{line}} the value jumps from {{expected}} to {{value}}.',
    ],
  },
  skipped: ['Atlanan satırlar', 'Skipped lines'],
  reasons: {
    no_value: ['o günün fiyatı yok', 'no price for that day'],
    not_data: ['veri satırı değil', 'not a row of data'],
    missing_cell: ['satırda eksik hücre var', 'the row lacks a cell'],
    bad_date: ['tarih okunamadı', 'the date cannot be read'],
    bad_number: ['fiyat geçerli değil', 'the price is not valid'],
    not_past: ['geçmiş bir gün değil', 'not a past day'],
    outlier: ['fiyat, önceki ve sonraki günlerden çok farklı', 'the price is far from the days around it'],
    repeated_day: ['aynı gün başka satırda da var', 'another line has the same day'],
  },
  promise: [
    'Bugünkü marjlar uygulanır. Yayımladığınız günler değişmez.',
    "Today's margins apply. Days you published stay as they are.",
  ],
  saved: ['{{days}} gün aktarıldı', 'Days imported: {{days}}'],
  next: ['Devam etmek için başka bir fiyat seçin.', 'Choose another series to go on.'],
  undo: {
    title: ['Aktarılmış geçmiş', 'Imported so far'],
    span: ['{{first}} – {{last}} · {{days}} gün', '{{first}} – {{last}} · days: {{days}}'],
    remove: ['Kaldır', 'Remove'],
    removeNamed: ['Kaldır: {{name}}', 'Remove {{name}}'],
    question: ['Aktarılan günler kaldırılsın mı?', 'Remove the imported days?'],
    body: [
      '{{name}} için dosyadan aktarılan {{days}} günün tamamı ve bunlardan hesaplanan grafik noktaları silinir. Yayımladığınız günler kalır.',
      'Every imported day of {{name}} ({{days}}) goes, with the chart points made from them. Days you published stay.',
    ],
    confirm: ['Günleri kaldır', 'Remove the days'],
    done: ['{{days}} gün kaldırıldı', 'Days removed: {{days}}'],
  },
} satisfies Texts;
