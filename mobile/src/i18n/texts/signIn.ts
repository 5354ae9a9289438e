import type { Texts } from '../pairs';

export const signIn = {
  eyebrow: ['Hesabınız', 'Your account'],
  title: ['Giriş yap', 'Sign in'],
  intro: [
    'Şifre gerekmez: e-postanıza 6 haneli bir kod göndereceğiz. İlk girişte hesabınız açılır.',
    'No password: we e-mail you a 6-digit code. Your first sign-in creates your account.',
  ],
  expired: [
    'Oturumunuz sona erdi. Kaldığınız yerden devam etmek için giriş yapın.',
    'Your session has ended. Sign in to carry on where you were.',
  ],
  already: [
    '{{email}} hesabıyla giriş yapmış durumdasınız. Başka bir hesaba geçmek için o hesabın e-postasını yazın.',
    'You are signed in as {{email}}. To switch to another account, enter its address.',
  ],
  email: ['E-posta', 'E-mail'],
  sendCode: ['Kod gönder', 'Send code'],
  sentTo: [
    'Kodu {{email}} adresine gönderdik. 10 dakika geçerli.',
    'We sent the code to {{email}}. It works for 10 minutes.',
  ],
  delayed: [
    '{{email}} adresine gidecek kod biraz gecikebilir. Gelince buraya yazın; bir dakika içinde gelmezse yeni kod isteyin.',
    'The code for {{email}} may take a little longer. Type it here when it comes, or ask for a new one after a minute.',
  ],
  haveCode: ['Kod geldi', 'I got the code'],
  codeSpent: [
    'Bu kod artık geçerli değil: süresi doldu ya da çok kez yanlış yazıldı. Yeni kod isteyin.',
    'This code no longer works: it has expired or was mistyped too often. Ask for a new one.',
  ],
  code: ['6 haneli kod', '6-digit code'],
  verify: ['Devam et', 'Continue'],
  resend: ['Yeni kod gönder', 'Send a new code'],
  resendIn: ['Yeni kod ({{seconds}} sn)', 'New code in {{seconds}} s'],
  resent: ['Yeni kod gönderildi', 'A new code is on its way'],
  otherEmail: ['Başka e-posta kullan', 'Use another e-mail'],
  needed: ['Bunun için giriş yapmanız gerekiyor.', 'Sign in to see this.'],
  demoStaff: [
    'Demo: dilediğiniz adresi yazabilirsiniz. Personel hesabı: {{email}}',
    'Demo: any address works. The staff account is {{email}}',
  ],
  demoMailbox: ['Demo posta kutusu', 'Demo mailbox'],
} satisfies Texts;
