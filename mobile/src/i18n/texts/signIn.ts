import type { Texts } from '../pairs';

export const signIn = {
  eyebrow: ['Hesabınız', 'Your account'],
  title: ['Giriş yap', 'Sign in'],
  intro: [
    'Şifre yok: e-postanıza 6 haneli bir kod göndereceğiz. İlk girişte hesabınız açılır.',
    'No password: we e-mail you a 6-digit code. Your first sign-in creates your account.',
  ],
  expired: [
    'Oturumunuz sona erdi. Kaldığınız yerden sürdürmek için giriş yapın.',
    'Your session has ended. Sign in to carry on where you were.',
  ],
  email: ['E-posta', 'E-mail'],
  sendCode: ['Kod gönder', 'Send code'],
  sentTo: [
    'Kodu {{email}} adresine gönderdik. 10 dakika geçerli.',
    'We sent the code to {{email}}. It works for 10 minutes.',
  ],
  code: ['6 haneli kod', '6-digit code'],
  verify: ['Devam et', 'Continue'],
  resend: ['Yeni kod gönder', 'Send a new code'],
  resent: ['Yeni kod gönderildi', 'A new code is on its way'],
  otherEmail: ['Başka e-posta kullan', 'Use another e-mail'],
  needed: ['Bunun için giriş yapmanız gerekiyor.', 'Sign in to see this.'],
  demoStaff: [
    'Demo: herhangi bir adres olur. Personel hesabı: {{email}}',
    'Demo: any address works. The staff account is {{email}}',
  ],
  demoMailbox: ['Demo posta kutusu', 'Demo mailbox'],
} satisfies Texts;
