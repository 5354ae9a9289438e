import type { Texts } from '../pairs';

export const account = {
  title: ['Hesabım', 'Account'],
  roles: { customer: ['Müşteri hesabı', 'Customer account'], staff: ['Personel hesabı', 'Staff account'] },
  signOut: ['Çıkış yap', 'Sign out'],
  signOutNote: [
    'Çıkınca bu cihaza alarm bildirimi gelmez. Sepetiniz, portföyünüz ve hesaplamalarınız cihazda kalır.',
    'This device stops getting alarm notifications. Your cart, portfolio and calculator stay on it.',
  ],
  signedOut: ['Çıkış yaptınız', 'You are signed out'],
  everywhere: {
    action: ['Tüm cihazlardan çıkış yap', 'Sign out everywhere'],
    question: ['Tüm cihazlardan çıkış yapılsın mı?', 'Sign out on all devices?'],
    consequences: [
      'Bu cihaz dahil tüm telefon ve tarayıcılarda oturumunuz kapanır. Telefonunuz kaybolduysa ya da hesabınızı başkası kullanıyorsa bunu yapın. Alarmlarınız ve siparişleriniz silinmez.',
      'Your session ends on every phone and browser, this one included. Do this if a phone is lost or someone else uses your account. Your alarms and orders stay.',
    ],
    confirm: ['Hepsinden çıkış yap', 'Sign out on all'],
    done: ['Tüm cihazlardan çıkış yaptınız', 'You are signed out everywhere'],
  },
  deletion: {
    action: ['Hesabı sil', 'Delete account'],
    note: [
      'Hesabınız ve kişisel bilgileriniz kalıcı olarak silinir.',
      'Removes your account and personal details for good.',
    ],
    question: ['Hesabınız silinsin mi?', 'Delete your account?'],
    consequences: [
      'Alarmlarınız, favorileriniz ve adresleriniz silinir, tüm cihazlarda oturumunuz kapanır. Bu işlem geri alınamaz.\n\nTamamlanan siparişleriniz mağazada isimsiz olarak saklanır. Henüz teslim edilmemiş bir siparişte adınız, telefonunuz ve adresiniz teslimata ya da iptale kadar tutulur, sonra silinir. Siparişlerinizi artık uygulamadan izleyemezsiniz.\n\nPortföyünüz bu cihazda kalır.',
      'Your alarms, favourites and addresses are deleted, and you are signed out on every device. This cannot be undone.\n\nThe shop keeps your finished orders without your name. An order still on its way keeps your name, phone and address until it is delivered or cancelled; then they are erased too. You can no longer follow your orders in the app.\n\nYour portfolio stays on this device.',
    ],
    confirm: ['Kalıcı olarak sil', 'Delete for good'],
    done: ['Hesabınız silindi', 'Your account is deleted'],
  },
} satisfies Texts;
