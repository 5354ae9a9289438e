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
  deletion: {
    action: ['Hesabı sil', 'Delete account'],
    note: [
      'Hesabınız ve kişisel bilgileriniz kalıcı olarak silinir.',
      'Removes your account and personal details for good.',
    ],
    question: ['Hesabınız silinsin mi?', 'Delete your account?'],
    consequences: [
      'Alarmlarınız, favorileriniz ve adresleriniz silinir, tüm cihazlarda oturumunuz kapanır. Bu işlem geri alınamaz.\n\nSiparişleriniz mağazada isimsiz olarak saklanır; onları artık uygulamadan izleyemezsiniz. Henüz tamamlanmamış bir siparişin teslimat adresi, teslim ya da iptal edilene kadar tutulur, sonra silinir.\n\nPortföyünüz bu cihazda kalır.',
      'Your alarms, favourites and addresses are deleted, and you are signed out on every device. This cannot be undone.\n\nThe shop keeps your orders without your name, and you can no longer follow them in the app. An order still on its way keeps its delivery address until it is delivered or cancelled; then that is erased too.\n\nYour portfolio stays on this device.',
    ],
    confirm: ['Kalıcı olarak sil', 'Delete for good'],
    done: ['Hesabınız silindi', 'Your account is deleted'],
  },
} satisfies Texts;
