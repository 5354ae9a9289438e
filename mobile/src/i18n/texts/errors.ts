import type { FailureCode } from '@gold-shop/core/api/errors';
import type { Texts } from '../pairs';

export const errors = {
  offline: [
    'Mağazaya ulaşılamadı. Bağlantınızı kontrol edin.',
    'Could not reach the shop. Check your connection.',
  ],
  timeout: ['Mağaza zamanında yanıt vermedi.', 'The shop did not answer in time.'],
  invalid_input: [
    'Bazı bilgiler geçerli değil. Kontrol edip tekrar deneyin.',
    'Some details are not valid. Check them and try again.',
  ],
  unauthenticated: ['Devam etmek için yeniden giriş yapın.', 'Sign in again to continue.'],
  forbidden: ['Bu bölüm yalnızca personel içindir.', 'This area is for staff only.'],
  not_found: [
    'Bu kayıt bulunamadı. Kaldırılmış olabilir.',
    'This could not be found. It may have been removed.',
  ],
  too_large: ['Dosya çok büyük.', 'The file is too large.'],
  rate_limited: [
    'Çok fazla deneme yapıldı. Birkaç dakika sonra tekrar deneyin.',
    'Too many attempts. Try again in a few minutes.',
  ],
  internal: ['Bir sorun oluştu. Tekrar deneyin.', 'The shop ran into a problem. Try again.'],
  unavailable: [
    'Mağaza şu an yanıt veremiyor. Birazdan tekrar deneyin.',
    'The shop is unavailable for a moment. Try again shortly.',
  ],

  code_invalid: ['Kod yanlış ya da süresi dolmuş.', 'The code is wrong or has expired.'],
  code_locked: [
    'Bu adres için çok fazla yanlış kod denendi. Önce e-postadaki bağlantıyı açın; bağlantı yoksa yeni kod isteyin.',
    'Too many wrong codes were tried for this address. Open the link in the e-mail first, or ask for a new code if it has none.',
  ],
  mail_unavailable: [
    'Kod şu an gönderilemiyor. Birazdan tekrar deneyin.',
    'The code cannot be sent right now. Try again shortly.',
  ],
  record_changed: ['Siz düzenlerken bu kayıt değişti.', 'This record changed while you were editing it.'],

  confirmation_needed: ['Bu değişiklik onayınızı bekliyor.', 'This change needs your confirmation.'],
  file_unreadable: [
    'Dosya okunamadı. CSV UTF-8 ya da Excel (.xlsx) olarak kaydedin.',
    'The file could not be read. Save it as CSV UTF-8 or Excel (.xlsx).',
  ],
  column_unclear: ['Hangi sütunun okunacağı belli değil.', 'It is unclear which column to read.'],
  dates_unclear: ['Tarihlerde gün ile ayın sırası belli değil.', 'The order of day and month is unclear.'],
  numbers_unclear: ['Sayılarda ondalık ayırıcı belli değil.', 'The decimal mark of the numbers is unclear.'],

  alarm_limit: [
    'En çok 10 aktif alarmınız olabilir. Önce birini kapatın.',
    'You can have at most 10 active alarms. Turn one off first.',
  ],
  alarm_twin: [
    'Bu fiyat ve yön için zaten bir alarmınız var.',
    'You already have an alarm for this price and direction.',
  ],

  image_unreadable: [
    'Görsel okunamadı. JPEG, PNG ya da WebP seçin.',
    'The image could not be read. Choose a JPEG, PNG or WebP.',
  ],
  stock_held: [
    'Bu ürünler ödeme bekleyen siparişe ayrıldı: {{orders}}',
    'These pieces are held for a pending order: {{orders}}',
  ],

  address_limit: ['Adres listeniz dolu. Birini silin.', 'Your address list is full. Delete one.'],
  prices_delayed: [
    'Fiyatlar gecikmeli olduğu için şu an sipariş alınamıyor.',
    'Prices are delayed, so orders cannot be taken right now.',
  ],
  payments_off: ['Bu mağazada çevrim içi ödeme kapalı.', 'Online payment is off in this shop.'],
  product_unavailable: [
    'Sepetinizdeki bir ürün artık satışta değil.',
    'A product in your cart is no longer on sale.',
  ],
  size_required: ['{{name}} için bir ölçü seçin.', 'Choose a size for {{name}}.'],
  size_unavailable: ['{{name}} artık bu ölçüde satılmıyor.', '{{name}} is no longer sold in this size.'],
  out_of_stock: [
    '{{name}} için yeterli stok yok. Kalan: {{available}}',
    'Not enough of {{name}} in stock. Left: {{available}}',
  ],
  quote_expired: ['Sabitlenen fiyatın süresi doldu.', 'The locked price has expired.'],
  unpaid_order_limit: [
    'Bugün çok sayıda ödenmemiş siparişiniz oldu. Yarın deneyin ya da mağazayı arayın.',
    'You have had too many unpaid orders today. Try tomorrow, or call the shop.',
  ],
  earlier_order_paid: [
    'Önceki siparişinizin ödemesi alınmış. Yeniden ödeme yapılmadı.',
    'Your earlier order turned out to be paid. You were not charged again.',
  ],
  bank_unavailable: [
    'Bankaya şu an ulaşılamıyor. Birazdan tekrar deneyin.',
    'The bank cannot be reached right now. Try again shortly.',
  ],
  callback_invalid: ['Bankanın yanıtı doğrulanamadı.', "The bank's answer could not be verified."],
  step_not_allowed: ['Sipariş bu duruma geçirilemez.', 'The order cannot move to that status.'],
  refund_not_at_bank: [
    'Bankada iade görünmüyor; otomatik iade denenmeye devam ediyor. Müşteriye başka yoldan ödeme yapmayın.',
    'The bank shows no refund, so the automatic one is still being tried. Do not repay the customer another way.',
  ],
  review_needed: ['Bu sipariş, incelenmeden kargoya verilemez.', 'Review this order before you ship it.'],
  daily_limit: [
    'Bu sipariş günlük çevrim içi alışveriş limitini aşıyor. Mağazaya ulaşın.',
    'This order is over the daily limit for online orders. Contact the shop.',
  ],
  price_moved: [
    'Altın fiyatı hızla değişti. Yeni tutarı onaylayın.',
    'The gold price has moved sharply. Confirm the new total.',
  ],
  under_buy_back: [
    '{{name}} şu an çevrim içi satılmıyor. Fiyatını mağazaya sorabilirsiniz.',
    '{{name}} cannot be ordered online just now. Ask the shop for its price.',
  ],
  shop_closed: [
    'Mağaza şu an kapalı. Siparişler çalışma saatlerinde alınır.',
    'The shop is closed now. It takes orders during opening hours.',
  ],
  sales_paused: ['Mağaza çevrim içi satışa ara verdi.', 'The shop has paused online orders.'],
  outcome_unknown: [
    'İşlem sırasında sunucu durdu. Yeniden denemeden önce kaydedilip kaydedilmediğine bakın.',
    'The server stopped while it was saving. Check whether it was saved before you try again.',
  ],
  file_not_utf8: [
    'Dosyadaki Türkçe harfler okunamıyor. Excel’de Farklı Kaydet ile “CSV UTF-8” ya da “Excel Çalışma Kitabı (.xlsx)” türünü seçin.',
    'The letters in this file cannot be read. In Excel, use Save As and choose “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
  ],
  lines_invalid: [
    'Dosyada hatalı satırlar var; hiçbir şey kaydedilmedi.',
    'The file has bad lines, so nothing was saved.',
  ],
  stock_code_taken: [
    'Bu stok kodu başka bir üründe kullanılıyor: {{name}}.',
    'Another product has this stock code: {{name}}.',
  ],
  terms_changed: [
    'Satış koşulları değişti. Ödemeden önce yeni koşulları okuyun.',
    'The sale terms have changed. Read them before you pay.',
  ],
  charge_reversed: [
    'Göndermeyin: ödeme bankada iptal ya da iade edilmiş. Sipariş iptal edildi.',
    'Do not ship it: the charge was voided or refunded at the bank. The order is now cancelled.',
  ],
  charge_part_refunded: [
    'Bankada bu ödemenin bir kısmı iade edilmiş görünüyor.',
    'The bank shows that a part of this payment was refunded.',
  ],
  payment_unconfirmed: [
    'Ödemenin hâlâ geçerli olduğu bankadan doğrulanamadı.',
    'The bank did not confirm that the payment still stands.',
  ],
  sheet_unclear: ['Dosyada birden çok sayfa var.', 'The file has several sheets.'],
  row_limit: ['Fiyat listesinde en çok 60 satır olabilir.', 'The board holds at most 60 rows.'],
  row_fixed: ['Gram altın satırı değiştirilemez.', 'The gram gold row cannot be changed.'],
  edit_in_force: [
    'Bu değer hâlâ yayında. Önce doğrusunu yayımlayın.',
    'This figure is still in force. Publish the right one first.',
  ],
} satisfies Record<FailureCode, Texts[string]>;
