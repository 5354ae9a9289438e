import type { Texts } from '../pairs';

export const checkout = {
  title: ['Siparişi tamamla', 'Checkout'],
  toCatalogue: ['Kataloğa dön', 'Back to the catalogue'],
  toCart: ['Sepete dön', 'Back to the cart'],
  toShop: ['Mağazaya ulaşın', 'Contact the shop'],
  delivery: ['Teslimat adresi', 'Delivery address'],
  summary: ['Sipariş özeti', 'Your order'],
  allIncluded: [
    'Vergi ve kargo dahildir. Kartınızdan tek çekim yapılır.',
    'Tax and shipping are included. Your card is charged in a single payment.',
  ],
  cardAtBank: [
    'Kart bilgilerinizi bankanın 3D Secure sayfasına girersiniz; mağaza bunları görmez.',
    "You enter your card on the bank's 3D Secure page. The shop never sees it.",
  ],
  pay: ['Ödeme yap', 'Pay'],
  obliges: ['Bu sipariş ödeme yükümlülüğü doğurur.', 'Placing this order obliges you to pay.'],
  acceptsTerms: ['Satış koşullarını kabul etmiş olursunuz.', 'You accept the sale terms.'],
  addressNeeded: ['Ödemek için bir teslimat adresi ekleyin.', 'Add a delivery address to pay.'],
  stopped: [
    'Şu an sipariş verilemiyor. Yukarıdaki açıklamaya bakın.',
    'You cannot order just now; the reason is above.',
  ],
  addressGone: [
    'Seçtiğiniz adres silinmiş. Teslimat adresini kontrol edip tekrar deneyin.',
    'The address you chose has been deleted. Check the delivery address and try again.',
  ],
  safeToRepeat: [
    'Bu denemede para çekilmedi. Güvenle tekrar deneyebilirsiniz.',
    'This attempt charged nothing. It is safe to try again.',
  ],
  unfinished: [
    'Sonuçlanmamış bir ödemeniz var. Gerçekleşmediyse bu sipariş onun yerine geçer.',
    'You have an unfinished payment. Unless it went through, this order replaces it.',
  ],
  lock: {
    fixed: ['Bu tutar 60 saniye boyunca sabittir', 'This total is fixed for 60 seconds'],
    expired: [
      'Süre doldu. Ödemeden önce güncel tutarı göreceksiniz.',
      'Time is up. You will see the current total before you pay.',
    ],
    seconds: ['{{seconds}} sn', '{{seconds}} s'],
    fixedTotal: ['Sabit tutar', 'Fixed total'],
    lastTotal: ['Önceki tutar', 'Previous total'],
  },
  renewal: {
    title: ['Yeni tutarı onaylayın', 'Confirm the new total'],
    body: [
      'Önceki tutar artık geçerli olmadığı için güncel altın fiyatıyla yeniden hesaplandı.',
      'The old total no longer holds, so it was worked out again at the current gold price.',
    ],
    before: ['Önceki tutar', 'Old total'],
    after: ['Yeni tutar', 'New total'],
    difference: ['Fark', 'Difference'],
    same: ['Değişmedi', 'No change'],
    confirm: ['Onayla ve öde', 'Confirm and pay'],
  },
  termsChange: {
    title: ['Koşullar değişti', 'The terms have changed'],
    body: [
      'Siz siparişinizi hazırlarken mağaza koşullarını güncelledi. Kartınızdan para çekilmedi.',
      'The shop changed its terms while you were ordering. Nothing has been charged.',
    ],
    added: ['Yeni metin', 'Now reads'],
    removed: ['Kaldırılan metin', 'No longer applies'],
    accept: ['Yeni koşulları kabul ediyorum', 'Accept the new terms'],
  },
  address: {
    list: ['Adreslerim', 'My addresses'],
    add: ['Adres ekle', 'Add address'],
    addTitle: ['Yeni adres', 'New address'],
    editTitle: ['Adresi düzenle', 'Edit address'],
    editNamed: ['Adresi düzenle: {{place}}', 'Edit address: {{place}}'],
    fullName: ['Alıcının adı soyadı', "Recipient's full name"],
    phone: ['Telefon', 'Phone'],
    phoneHint: ['Kargo bu numaradan ulaşır', 'The carrier calls this number'],
    city: ['İl', 'Province'],
    district: ['İlçe', 'District'],
    line: ['Açık adres', 'Street address'],
    lineHint: ['Mahalle, cadde ya da sokak, bina ve daire no', 'Neighbourhood, street, building and flat'],
    postcode: ['Posta kodu (isteğe bağlı)', 'Postcode (optional)'],
    delete: ['Adresi sil', 'Delete address'],
    deleteTitle: ['Bu adres silinsin mi?', 'Delete this address?'],
    deleteBody: [
      'Verdiğiniz siparişler yine bu adrese gönderilir.',
      'Orders you have already placed are still sent there.',
    ],
  },
  legal: {
    heading: ['Ödemeden önce okuyun', 'Read before you pay'],
    readCopy: ['Satış bilgilerini ve koşulları oku', 'Read the sale details and terms'],
    none: ['Mağaza bu metni girmemiş.', 'The shop has not entered this text.'],
  },
  bank: {
    title: ['3D Secure', '3D Secure'],
    opening: ['Banka sayfası açılıyor', "Opening the bank's page"],
  },
  cancel: {
    title: ['Ödemeden vazgeçilsin mi?', 'Cancel this payment?'],
    body: [
      'Önce ödemeyi bankadan sorgularız. Ödeme gerçekleştiyse siparişiniz geçerli kalır; gerçekleşmediyse iptal edilir ve sepetiniz korunur.',
      'We ask the bank first. If the payment went through, your order stands. If not, the order is cancelled and your cart stays as it is.',
    ],
    open: ['Ödemeden vazgeç', 'Cancel the payment'],
    confirm: ['Evet, vazgeç', 'Yes, cancel it'],
    stay: ['Hayır, devam et', 'No, carry on'],
  },
  result: {
    missing: ['Sipariş bulunamadı', 'Order not found'],
    titles: {
      checking: ['Ödemeniz kontrol ediliyor', 'Checking your payment'],
      awaitingBank: ['Bankanın yanıtı bekleniyor', 'Waiting for the bank'],
      unopened: ['Siparişiniz ödeme bekliyor', 'Your order awaits payment'],
      paid: ['Ödemeniz alındı', 'Payment received'],
      failed: ['Ödeme başarısız', 'Payment failed'],
      cancelled: ['Sipariş iptal edildi', 'Order cancelled'],
    },
    checking: [
      'Banka henüz bir ödeme bildirmedi. Onayladıysanız tekrar ödeme yapmayın; sonuç burada görünecek.',
      'The bank has not reported a payment yet. If you approved it, do not pay again: the result will appear here.',
    ],
    unknown: [
      'Ödemenin sonucu henüz bilinmiyor. Tekrar ödeme yapmayın; kontrol etmeyi sürdürüyoruz.',
      'The result is not known yet. Do not pay again: we keep checking.',
    ],
    unopened: [
      'Banka sayfası açılmadığı için kartınızdan para çekilmedi.',
      "The bank's page never opened, so nothing was charged.",
    ],
    awaitingBank: [
      'Bankaya ulaşılamadığı için ödemenin gerçekleşip gerçekleşmediğini henüz bilmiyoruz. Tekrar ödeme yapmayın.',
      'The bank cannot be reached, so we do not know yet whether you were charged. Do not pay again.',
    ],
    heldForBank: [
      'Ürünleriniz, banka yanıt verene kadar size ayrıldı. Ödeme alındıysa siparişiniz geçerli olur; alınmadıysa iptal edilir. Beklemek istemezseniz mağaza siparişi iptal edebilir.',
      'Your pieces are held until the bank answers. If you were charged, the order stands; if not, it is cancelled. The shop can cancel it sooner if you ask.',
    ],
    payAgain: ['Ödeme yapmadım, tekrar dene', 'I did not pay, try again'],
    heldUntil: [
      'Ürünleriniz size ayrıldı. Ödeme gelmezse siparişin iptal saati: {{time}}',
      'Your pieces are held. Without a payment, the order is cancelled at {{time}}.',
    ],
    paid: ['Teşekkür ederiz, siparişiniz mağazaya ulaştı.', 'Thank you. Your order has reached the shop.'],
    next: [
      'Durumunu Siparişlerim’den izleyebilirsiniz. Kargoya verildiğinde e-posta göndeririz.',
      'You can follow it under My orders. We will write when it ships.',
    ],
    notCharged: [
      'Kartınızdan para çekilmedi. Banka sonradan çekerse tutar otomatik olarak iade edilir.',
      'Nothing was charged. Should the bank charge you late, the money is returned automatically.',
    ],
    cartKept: ['Sepetiniz olduğu gibi duruyor.', 'Your cart is kept.'],
    toBank: ['Banka sayfasına geç', 'Continue to the bank'],
    viewOrder: ['Siparişi görüntüle', 'View order'],
    view: ['Göster', 'View'],
  },
} satisfies Texts;
