import type { Texts } from '../pairs';
import { rows } from './boardRows';

export const shopStaff = {
  selling: ['Satış açık', 'The shop is selling'],
  notSelling: ['Satış kapalı', 'The shop is not selling'],
  pause: ['Satışa ara ver', 'Pause sales'],
  resume: ['Satışı yeniden aç', 'Resume sales'],
  stops: {
    payments_off: {
      title: ['Çevrim içi ödeme kapalı', 'Online payment is off'],
      body: [
        'Bankanın sanal POS bilgileri girilmemiş. Müşteriler fiyatları görür ama sipariş veremez.',
        "The bank's virtual POS is not set up. Customers see prices, but cannot order.",
      ],
      action: ['Nasıl açılır?', 'How to turn it on'],
    },
    sales_paused: {
      title: ['Satışa ara verildi', 'Sales are paused'],
      body: [
        'Fiyatlar ve alarmlar çalışıyor. Siz yeniden açana kadar sipariş alınmaz.',
        'Prices and alarms go on. No order is taken until you resume.',
      ],
    },
    shop_closed: {
      title: ['Mağaza kapalı', 'The shop is closed'],
      body: [
        'Yalnızca çalışma saatlerinde sipariş alıyorsunuz.',
        'You take orders only during opening hours.',
      ],
      action: ['Çalışma saatlerini düzenle', 'Edit opening hours'],
    },
    prices_unpublished: {
      title: ['Henüz fiyat yayımlanmadı', 'No prices published yet'],
      body: ['Ürünlerin fiyatı gram altından hesaplanır.', 'Products are priced from gram gold.'],
      action: ['Şimdi yayımla', 'Publish now'],
    },
    tick_refused: {
      title: ['Fiyat hareketi onay bekliyor', 'A price move awaits your check'],
      body: [
        'Fiyat akışı olağan dışı bir hareket bildirdi. Rakamları onaylayın ya da doğrularını yayımlayın.',
        'The feed reported an unusual move. Confirm its figures, or publish the right ones.',
      ],
      action: ['Rakamları incele', 'Check the figures'],
    },
    prices_delayed: {
      title: ['Fiyatlar gecikmeli', 'Prices delayed'],
      body: [
        'Gram altın iki dakikayı aşkın süredir güncellenmedi.',
        'Gram gold has not been updated for over two minutes.',
      ],
      action: ['Şimdi yayımla', 'Publish now'],
    },
    bank_down: {
      title: ['Banka yanıt vermiyor', 'The bank is not answering'],
      body: [
        'Müşteriler ödeme yapamıyor olabilir. Ödeme bekleyen siparişler, banka yanıt verene kadar bekletilir.',
        'Customers may be unable to pay. Pending orders are kept until it answers.',
      ],
      action: ['Bekleyen ödemeler', 'See pending payments'],
    },
  },
  feedSilent: [
    'Fiyat akışından yeni veri gelmiyor. Piyasa kapalı olabilir; açıksa akışı kontrol edin.',
    'The feed sends nothing new. The market may be closed; if not, check the feed.',
  ],
  attention: {
    title: ['Sizi bekleyenler', 'Waiting for you'],
    waiting: ['Gönderilecek siparişler', 'Orders to send'],
    review: ['İncelenecek siparişler', 'Orders to review'],
    stuckRefunds: ['Bir saatten uzun süredir bekleyen iadeler', 'Refunds due for over an hour'],
    underBuyBack: [
      'Geri alış fiyatının altında kaldığı için satılamayan ürünler',
      'Products under buy-back, not on sale',
    ],
  },
  setup: {
    title: ['Kalan kurulum adımları', 'Left to set up'],
    progress: ['{{done}} / {{all}} tamam', '{{done}} of {{all}} done'],
    details: {
      title: ['Mağaza bilgilerini girin', "Enter the shop's details"],
      note: [
        'Ad, adres, telefon, ticaret unvanı ve vergi numarası',
        'Name, address, phone, trade name and tax number',
      ],
    },
    terms: {
      title: ['Yasal metinleri ekleyin', 'Add your legal texts'],
      note: ['Satış koşulları ve aydınlatma metni', 'Sale terms and privacy notice'],
    },
    prices: {
      title: ['İlk fiyatları yayımlayın', 'Publish the first prices'],
      note: ['Ons, dolar, euro ve marjlarınız', 'Ounce, dollar, euro and your margins'],
    },
    feed: {
      title: ['Fiyat akışını bağlayın', 'Connect a price feed'],
      note: [
        'Elle yayımlanan fiyat yalnızca iki dakika geçerlidir',
        'A price published by hand sells for two minutes',
      ],
    },
    bank: {
      title: ['Bankayı bağlayın', 'Connect the bank'],
      note: ['Kartla ödeme için sanal POS', 'A virtual POS, for card payments'],
    },
    product: {
      title: ['İlk ürünü ekleyin', 'Add the first product'],
      note: ['Gram, ayar, işçilik ve stok', 'Weight, carat, labour fee and stock'],
    },
  },
  server: {
    feed: [
      'Bu, sunucuda bir kez yapılır. Ayar dosyasına (.env) uzun, rastgele bir PUBLISH_KEY yazın ve sunucuyu yeniden başlatın. Sonra fiyat kaynağınızın adresi ve veri alanlarıyla şu komutu sürekli çalıştırın:',
      "This is done once, on the server. Put a long, random PUBLISH_KEY in its settings file (.env) and restart it. Then keep this command running, with your price source's address and field names:",
    ],
    bank: [
      'Bankanızdan 3D Secure destekli bir NestPay sanal POS isteyin. Bankanın verdiği bilgileri sunucunun ayar dosyasına (.env) şu adlarla yazın ve sunucuyu yeniden başlatın:',
      "Ask your bank for a NestPay virtual POS with 3D Secure. Put the details that it gives you in the server's settings file (.env) under these names, and restart the server:",
    ],
    copy: ['Kopyala', 'Copy'],
  },
  tasks: {
    title: ['Yönetim', 'Manage'],
    StaffOrders: {
      title: ['Sipariş yönetimi', 'Order admin'],
      note: ['Sipariş arama, kargo, iptal ve iade', 'Find, ship, cancel and return'],
    },
    PricePublish: {
      title: ['Fiyat yayını', 'Publish prices'],
      note: ['Referanslar, marjlar ve manuel fiyatlar', 'References, margins and manual prices'],
    },
    StaffProducts: {
      title: ['Ürünler', 'Products'],
      note: ['Görseller, ölçüler ve stok', 'Images, sizes and stock'],
    },
    ShopEdit: {
      title: ['Mağaza bilgileri', 'Store details'],
      note: [
        'İletişim, saatler, günlük limit ve yasal metinler',
        'Contact, hours, order limit and legal texts',
      ],
    },
    BoardRows: { title: rows.title, note: rows.note },
    ShopWindow: {
      title: ['Vitrin ekranı', 'Shop window'],
      note: ['Televizyon ya da tezgâhtaki tablet için', 'For a TV or a tablet on the counter'],
    },
    HistoryImport: {
      title: ['Geçmiş fiyatlar', 'Import history'],
      note: ['Grafikleri Excel ya da CSV dosyasından doldurun', 'Fill the charts from an Excel or CSV file'],
    },
  },
  prices: {
    title: ['Fiyatların durumu', 'Prices now'],
    all: ['Tümü', 'All'],
    none: ['Yok', 'None'],
    warnings: {
      ageing: ['Teyit bekleyen', 'To reconfirm'],
      late: ['Gecikmeli', 'Delayed'],
      unpublished: ['Yayımlanmayan', 'Not published'],
      feed: ['Fiyat akışı', 'Feed'],
    },
    refused: ['Son verisi reddedildi', 'Last tick refused'],
    silverRefused: ['Gümüş verisi reddedildi', 'Silver refused'],
  },
  demo: {
    title: ['Demo', 'Demo'],
    pauseFeed: ['Örnek fiyat akışını durdur', 'Pause the simulated feed'],
    pauseFeedNote: [
      'İki dakika sonra fiyatlar gecikmeli olur ve sipariş alınmaz.',
      'Two minutes later prices are delayed and checkout stops.',
    ],
  },
} satisfies Texts;
