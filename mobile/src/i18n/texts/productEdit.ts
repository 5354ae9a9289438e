import type { Texts } from '../pairs';

export const productEdit = {
  list: {
    title: ['Ürünler', 'Products'],
    empty: ['Henüz ürün yok. İlk ürününüzü ekleyin.', 'No products yet. Add your first one.'],
    noMatch: ['Bu aramaya ya da filtreye uyan ürün yok.', 'No product matches this search or filter.'],
    filter: ['Filtrele', 'Filter'],
    filters: {
      sold_out: ['Tükenen', 'Sold out'],
      hidden: ['Gizli', 'Hidden'],
      unorderable: ['Sipariş edilemeyen', 'Cannot be ordered'],
    },
    underBuyBack: ['Geri alış fiyatının altında', 'Under buy-back'],
    rowLate: ['Fiyatı güncel değil', 'Its price is late'],
    duplicate: ['Kopyala', 'Duplicate'],
    stock: ['Stok {{stock}}', 'Stock {{stock}}'],
    soldOut: ['Tükendi', 'Sold out'],
    held: ['{{held}} adet ayrıldı', '{{held}} held'],
  },
  counter: {
    title: ['Tezgâhta satıldı', 'Sold at the counter'],
    sell: ['1 adet düş', 'Sold one'],
    done: ['{{name}}: stoktan 1 adet düşüldü', '{{name}}: one taken out of stock'],
    undone: ['Satış geri alındı', 'The sale is undone'],
  },
  copyNote: [
    '“{{name}}” ürününden kopyalandı. Stok kodunu ve adetleri yeni ürün için yazın.',
    'Copied from “{{name}}”. Enter the new product’s own stock and code.',
  ],
  newTitle: ['Yeni ürün', 'New product'],
  editTitle: ['Ürünü düzenle', 'Edit product'],
  details: ['Ürün bilgileri', 'Details'],
  fields: {
    category: ['Kategori', 'Category'],
    name: ['Ürün adı', 'Name'],
    code: ['Stok kodu', 'Stock code'],
    description: ['Açıklama', 'Description'],
    priceItemId: ['Fiyat kaynağı', 'Priced by'],
    priceItemQty: ['Paketteki adet', 'Coins in the pack'],
    grams: ['Ağırlık', 'Weight'],
    purityMilli: ['Milyem', 'Fineness'],
    laborFeeTry: ['İşçilik', 'Labour fee'],
    stock: ['Stok', 'Stock'],
    visible: ['Katalogda göster', 'Show in the catalogue'],
    images: ['Görseller', 'Images'],
  },
  codeHint: ['İsteğe bağlı. Aramada da bulunur.', 'Optional. Search finds it too.'],
  descriptionHint: ['İsteğe bağlı. Ürün sayfasında görünür.', 'Optional. Shown on the product’s page.'],
  row: {
    formula: ['Gram altın ve milyem', 'Gram gold and fineness'],
    hints: {
      formula: ['Gram satış × ağırlık × milyem + işçilik', 'Gram sell × weight × fineness + labour'],
      perGram: ['Liste satış fiyatı × ağırlık + işçilik', 'The board’s sell × weight + labour'],
      coin: ['Liste satış fiyatı × adet + işçilik', 'The board’s sell × coins + labour'],
    },
    proposal: ['Bu ürün sarrafiye gibi görünüyor', 'This looks like a coin'],
    proposalNote: [
      'Fiyat listesine bağlarsanız katalogda da listedeki fiyatından satılır.',
      'If it follows the board, it costs the same in the catalogue as there.',
    ],
    follow: ['{{name}} fiyatına bağla', 'Follow {{name}}'],
  },
  weight: {
    title: ['Ağırlık doğru mu?', 'Is the weight right?'],
    previous: [
      '{{subject}}: {{grams}} yazdınız; önceden {{expected}} idi.',
      '{{subject}}: you typed {{grams}}; it was {{expected}}.',
    ],
    neighbours: [
      '{{subject}}: {{grams}} yazdınız; diğerleri {{expected}} civarında.',
      '{{subject}}: you typed {{grams}}; the others are about {{expected}}.',
    ],
    confirm: ['Doğru, kaydet', 'It is right, save'],
  },
  carat: ['Ayar', 'Carat'],
  gramUnit: ['gr', 'g'],
  shown: ['Görünür', 'Shown'],
  hidden: ['Gizli', 'Hidden'],
  hiddenNote: [
    'Gizli ürün satılmaz; verilmiş siparişler etkilenmez.',
    'A hidden product cannot be bought. Existing orders are unaffected.',
  ],
  held: ['{{held}} adedi ödeme bekleyen siparişe ayrıldı', '{{held}} held for an order awaiting payment'],

  images: {
    add: ['Görsel ekle', 'Add images'],
    note: [
      'En çok {{max}} görsel, her biri en çok {{megabytes}} MB. İlki kapak olur. Konum ve kamera bilgisi silinir.',
      'Up to {{max}} images of {{megabytes}} MB each. The first is the cover. Location and camera data are removed.',
    ],
    cover: ['Kapak', 'Cover'],
    numbered: ['{{number}}. görsel', 'Image {{number}}'],
    earlier: ['{{number}}. görseli öne al', 'Move image {{number}} earlier'],
    later: ['{{number}}. görseli arkaya al', 'Move image {{number}} later'],
    remove: ['{{number}}. görseli kaldır', 'Remove image {{number}}'],
    uploading: ['Yükleniyor %{{percent}}', 'Uploading {{percent}}%'],
    wait: ['Görseller yüklenince kaydedebilirsiniz.', 'You can save once the images are uploaded.'],
    over_limit: [
      'Görsel {{megabytes}} MB sınırını aşıyor.',
      'The image is over the limit of {{megabytes}} MB.',
    ],
    expired: [
      '{{number}}. görsel bir gün içinde kaydedilmediği için silindi. Kaldırıp yeniden ekleyin.',
      'Image {{number}} was deleted after a day unsaved. Remove it and add it again.',
    ],
    no_room: [
      'Eklenmedi: bir ürünün en çok {{max}} görseli olur.',
      'Not added: a product has at most {{max}} images.',
    ],
  },

  sizes: {
    title: ['Ölçüler ve stok', 'Sizes and stock'],
    none: ['Henüz ölçü yok. Tek tek ya da aralık olarak ekleyin.', 'No sizes yet. Add one, or a range.'],
    stockOf: ['Stok, {{size}}', 'Stock, {{size}}'],
    gramsOf: ['Ağırlık, {{size}}', 'Weight, {{size}}'],
    optional: [
      'Ağırlığı boş bırakılan ölçü, ürünün ağırlığıyla satılır.',
      "Leave a size's weight empty to use the product's.",
    ],
    remove: ['{{size}} ölçüsünü kaldır', 'Remove {{size}}'],
    way: ['Ölçü ekleme biçimi', 'How to add sizes'],
    one: ['Tek ölçü', 'One size'],
    range: ['Aralık', 'Range'],
    size: ['Ölçü', 'Size'],
    from: ['İlk ölçü', 'First size'],
    to: ['Son ölçü', 'Last size'],
    step: ['Artış', 'Step'],
    pieces: ['Adet', 'Pieces'],
    piecesEach: ['Her ölçüden', 'Pieces of each'],
    example: ['62 ya da 6,2', '62 or 6.2'],
    outOfRange: ['{{min}}–{{max}} mm olmalı', 'Must be {{min}}–{{max}} mm'],
    willAdd: ['Eklenecek: {{sizes}} mm', 'Adds {{sizes}} mm'],
    skipped: ['Zaten var, değişmedi: {{sizes}} mm', 'Already listed, left as it was: {{sizes}} mm'],
    added: ['Eklendi: {{sizes}} mm', 'Added {{sizes}} mm'],
    addOne: ['Ölçüyü ekle', 'Add the size'],
    addRange: ['Ölçüleri ekle', 'Add the sizes'],
    offSale: ['Satışta olmayan ölçüler', 'Sizes not on sale'],
    leaving: [
      'Kaydedince kaldırılır. Sipariş edildiyse silinmez, satıştan çekilir.',
      'Goes when you save. If it was ever ordered, it is retired, not deleted.',
    ],
    retired: ['Satıştan çekildi; eski siparişlerde görünür.', 'Retired; earlier orders still show it.'],
    stillHeld: [
      'Ödeme bekleyen bir siparişe ayrıldığı için şimdi kaldırılamaz.',
      'It cannot go while an order awaiting payment holds it.',
    ],
    putBack: ['Geri ekle', 'Put back'],
    lost: {
      title: ['Ölçüler silinecek', 'The sizes will be deleted'],
      body: [
        'Yalnızca bileziklerin ölçüsü olur. {{sizes}} mm ölçüleri, ağırlıkları ve {{stock}} adet stoğuyla birlikte silinir.',
        'Only bracelets have sizes. Sizes {{sizes}} mm will go, with their weights and their stock of {{stock}}.',
      ],
      confirm: ['Ölçüleri sil ve kaydet', 'Delete the sizes and save'],
    },
    unadded: {
      title: ['Yazdığınız ölçü eklenmedi', 'The size you typed is not added'],
      body: ['Ürün bu ölçü olmadan kaydedilsin mi?', 'Save the product without it?'],
      confirm: ['Eklemeden kaydet', 'Save without it'],
    },
  },

  preview: {
    title: ['Fiyat önizlemesi', 'Price preview'],
    incomplete: [
      'Fiyatı görmek için ağırlığı ve milyemi yazın.',
      'Enter the weight and fineness to see the price.',
    ],
    unpublished: [
      'Fiyat kaynağı yayımlanınca fiyat burada görünür.',
      'The price shows once its board row is published.',
    ],
    price: ['Fiyat', 'Price'],
    loss: ['Satış fiyatı, geri alış fiyatının altında', 'The price is below the buy-back value'],
    lossNote: [
      '{{price}} fiyatla satılan bu ürünü geri alırken {{buyBack}} ödersiniz. İşçiliği en az {{gap}} artırın.',
      'It sells for {{price}}, and you would pay {{buyBack}} to buy it back. Raise the labour fee by {{gap}} or more.',
    ],
    saleStarts: [
      'Kaydettiğiniz anda müşteriler bu fiyattan satın alabilir.',
      'Customers can buy at this price as soon as you save.',
    ],
    saleStops: [
      'Geri alış fiyatının altında kaldığı sürece müşteriler bu ürünü sipariş edemez.',
      'Customers cannot order it while its price is under the buy-back value.',
    ],
    saveAnyway: ['Yine de kaydet', 'Save it anyway'],
    oddRow: ['Ürün, fiyat kaynağına uymuyor', 'The product does not match its board row'],
    oddRowNote: [
      'Ayarı ya da ağırlığı fiyat listesindekinden farklı. Fiyat kaynağını ve adedi kontrol edin.',
      'Its carat or weight differs from the row’s. Check what it is priced by, and the number of coins.',
    ],
    sellAnyway: ['Yine de satışa koy', 'Sell it anyway'],
    oddPurity: ['Milyem çok düşük görünüyor', 'The fineness looks too low'],
    oddPurityNote: [
      'Bu alana ayar değil milyem yazılır: 22 ayar için 916.',
      'This field takes parts per thousand, not carats: 916 for 22 carat.',
    ],
  },

  changed: {
    title: [
      'Siz düzenlerken bu ürün satıldı ya da değişti',
      'This product was sold or edited in the meantime',
    ],
    body: [
      'Yazdıklarınız duruyor; satılan ürünler stoktan düşüldü. Kontrol edip yeniden kaydedin.',
      'What you typed is kept, less any pieces that were sold. Check it and save again.',
    ],
    short: ['Kaydedilmedi: ürün bu arada değişti.', 'Not saved: the product changed in the meantime.'],
    values: ['Önce {{was}}, şimdi {{now}}', 'Was {{was}}, now {{now}}'],
    kept: ['Formda sizin yazdığınız duruyor: {{typed}}', 'The form keeps yours: {{typed}}'],
    adjusted: [
      'Siz {{typed}} yazmıştınız; formda artık {{merged}}',
      'You typed {{typed}}; the form now has {{merged}}',
    ],
    none: ['yok', 'none'],
  },
} satisfies Texts;
