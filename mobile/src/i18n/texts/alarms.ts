import type { Texts } from '../pairs';

export const alarms = {
  title: ['Alarmlar', 'Alarms'],
  channelName: ['Fiyat alarmları', 'Price alarms'],
  activeOfLimit: ['{{active}} / {{limit}} aktif', '{{active}} of {{limit}} active'],
  empty: ['Henüz alarm yok. Bir fiyatı açıp alarm kurun.', 'No alarms yet. Set one from a price.'],
  toPrices: ['Fiyatlara git', 'Go to prices'],
  add: ['Yeni alarm', 'New alarm'],
  threshold: {
    above: ['{{target}} üzeri', 'Above {{target}}'],
    below: ['{{target}} altı', 'Below {{target}}'],
  },
  priceNow: ['Şu an {{price}}', 'Now {{price}}'],
  distance: ['Hedefe {{amount}} ({{percent}})', '{{amount}} to go ({{percent}})'],
  pastTarget: ['Hedef zaten geçilmiş', 'Already past the target'],
  unpublished: ['Bu fiyat henüz yayımlanmadı', 'This price is not published yet'],
  inactive: ['Kapalı', 'Inactive'],
  fired: ['Gerçekleşti: {{when}} · {{price}}', 'Fired {{when}} at {{price}}'],
  severalFired: ['{{fired}} alarmınız gerçekleşti.', '{{fired}} of your alarms fired.'],
  newFiring: ['Yeni', 'New'],
  setAgain: ['Yeniden kur: {{target}}', 'Set again at {{target}}'],
  view: ['Göster', 'View'],

  edit: {
    title: ['Alarmı düzenle', 'Edit alarm'],
    item: ['İzlenecek fiyat', 'Item'],
    currency: ['Para birimi', 'Currency'],
    side: ['Alış ya da satış', 'Side'],
    direction: ['Yön', 'Direction'],
    directions: { above: ['Üzerine çıkınca', 'Rises above'], below: ['Altına inince', 'Falls below'] },
    target: ['Hedef fiyat', 'Target price'],
    units: { TRY: ['TL', 'TRY'], USD: ['USD', 'USD'] },
    shortcut: ['Hedef: güncel fiyat {{percent}}', 'Target {{percent}} from the price'],
    percent: ['{{sign}}%{{size}}', '{{sign}}{{size}}%'],
    subjects: {
      buy: ['{{item}} alış fiyatı', 'the buy price of {{item}}'],
      sell: ['{{item}} satış fiyatı', 'the sell price of {{item}}'],
    },
    sentence: {
      above: [
        '{{subject}} {{target}} üzerine çıkınca haber ver.',
        'Tell me when {{subject}} rises above {{target}}.',
      ],
      below: [
        '{{subject}} {{target}} altına inince haber ver.',
        'Tell me when {{subject}} falls below {{target}}.',
      ],
    },
    alreadyPast: {
      above: [
        'Fiyat zaten bu hedefin üzerinde. Alarm bir sonraki geçişi bekler: fiyat önce gerilemeli, sonra yeniden yükselmeli.',
        'The price is already above this target. The alarm waits for the next crossing: the price has to fall back and rise again.',
      ],
      below: [
        'Fiyat zaten bu hedefin altında. Alarm bir sonraki geçişi bekler: fiyat önce yükselmeli, sonra yeniden düşmeli.',
        'The price is already below this target. The alarm waits for the next crossing: the price has to climb back and fall again.',
      ],
    },
    switchTo: {
      above: ['Üzerine çıkınca haber ver', 'Tell me when it rises above'],
      below: ['Altına inince haber ver', 'Tell me when it falls below'],
    },
    firesOnce: [
      'Alarm gerçekleşince kapanır. Listeden yeniden kurabilirsiniz.',
      'An alarm fires once and then turns off. You can turn it on again in the list.',
    ],
    saveAndEnable: ['Kaydet ve aç', 'Save and turn on'],
    saved: ['Alarm kaydedildi', 'Alarm saved'],
    openTwin: ['O alarma git', 'Open that alarm'],
    replaceTwin: ['Hedefini değiştir', 'Give it this target'],
    replaces: ['Yeni hedef şunun yerini alır: {{alarm}}', 'This would replace: {{alarm}}'],
    checkAndSave: ['Kontrol edip yeniden kaydedin.', 'Check it and save again.'],
    seeAll: ['Alarmlarımı göster', 'See my alarms'],
    delete: ['Alarmı sil', 'Delete alarm'],
    deleteQuestion: ['Alarm silinsin mi?', 'Delete this alarm?'],
    deleted: ['Alarm silindi', 'Alarm deleted'],
  },

  permission: {
    title: ['Bildirimler kapalı', 'Notifications are off'],
    unasked: [
      'Alarmlarınızın bu cihaza da gelmesi için bildirimlere izin verin.',
      'Allow notifications to get your alarms on this device too.',
    ],
    denied: [
      'Alarmlarınız kayıtlı, ancak bu cihaz yalnızca uygulama açıkken haber verebilir.',
      'Your alarms are saved, but this device can tell you only while the app is open.',
    ],
    blocked: [
      'Alarmlarınız kayıtlı. Bildirim almak için adres çubuğundaki site ayarlarından izin verin.',
      'Your alarms are saved. To be notified, allow it in the site settings, in the address bar.',
    ],
    unsupported: [
      'Alarmlarınız kayıtlı, ancak bu tarayıcı yalnızca sayfa ekrandayken haber verebilir.',
      'Your alarms are saved, but this browser can tell you only while the page is on screen.',
    ],
    allow: ['Bildirimlere izin ver', 'Allow notifications'],
    openSettings: ['Ayarları aç', 'Open settings'],
  },

  delivery: {
    title: ['Nasıl haber veririz?', 'How you are told'],
    email: ['Alarm e-postaları', 'Alarm e-mails'],
    emailNote: [
      'Alarm gerçekleşince hemen gönderilir. Uygulama kapalıyken en hızlı yoldur.',
      'Sent as soon as an alarm fires. The quickest way while the app is closed.',
    ],
    test: ['Deneme bildirimi gönder', 'Send a test notification'],
    testTitle: ['Deneme bildirimi', 'Test notification'],
    testBody: [
      'Alarmlarınız bu cihazda böyle görünecek.',
      'Your alarms will appear like this on this device.',
    ],
    testSent: ['Deneme bildirimi gönderildi', 'Test notification sent'],
    testFailed: ['Bu cihaz bildirimi gösteremedi.', 'This device could not show the notification.'],
    timing: {
      ios: [
        'Uygulama açıkken bildirim hemen gelir. Kapalıyken zamanını iOS belirler ve saatler sürebilir. Uygulamayı kaydırıp kapatırsanız yeniden açana kadar gelmez.',
        'While the app is open, a notification comes at once. While it is closed, iOS chooses when, which can take hours. If you swipe the app away, none comes until you open it again.',
      ],
      android: [
        'Uygulama açıkken bildirim hemen gelir. Kapalıyken Android en erken 15 dakikada bir kontrol eder; pil tasarrufunda saatler sürebilir. Uygulama durmaya zorlanırsa yeniden açana kadar gelmez.',
        'While the app is open, a notification comes at once. While it is closed, Android checks every 15 minutes at best, and battery saving can make that hours. After a force stop, none comes until you open the app again.',
      ],
      web: [
        'Bu sayfa ekrandayken bildirim hemen gelir. Sekme arka plandayken bir dakika ya da daha uzun sürebilir. Sekmeyi kapatırsanız yeniden açana kadar gelmez.',
        'While this page is on screen, a notification comes at once. In a background tab it can take a minute or more. If you close the tab, none comes until you open it again.',
      ],
    },
  },
} satisfies Texts;
