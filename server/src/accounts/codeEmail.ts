import { CODE_LIFE_MINUTES } from '@gold-shop/core/accounts/schemas';
import type { Language } from '@gold-shop/core/common/language';
import type { Email } from '../mail/mailer';

const WORDING = {
  tr: {
    subject: 'giriş kodunuz',
    lead: 'Giriş kodunuz:',
    unlock:
      'Bu adres için çok sayıda yanlış kod denendi. Kodu siz istediyseniz, yazmadan önce şu bağlantıdan onaylayın:',
    life: `Kod ${CODE_LIFE_MINUTES} dakika geçerlidir ve bir kez kullanılır. Kimseyle paylaşmayın; mağaza bu kodu asla sormaz.`,
    ignore: 'Kodu siz istemediyseniz bu e-postayı dikkate almayın.',
  },
  en: {
    subject: 'is your sign-in code',
    lead: 'Your sign-in code:',
    unlock:
      'Many wrong codes were tried for this address. If you asked for this one, confirm it here before typing it:',
    life: `It works once, for ${CODE_LIFE_MINUTES} minutes. Share it with nobody; the shop will never ask for it.`,
    ignore: 'If you did not ask for a code, you can ignore this e-mail.',
  },
} satisfies Record<Language, object>;

interface CodeEmailParts {
  code: string;
  language: Language;
  shopName: string;
  unlockUrl?: string;
}

/** The code leads the subject, so it can be read from the phone's notification. */
export function codeEmail({ code, language, shopName, unlockUrl }: CodeEmailParts): Email {
  const { subject, lead, unlock, life, ignore } = WORDING[language];
  return {
    subject: [`${code} ${subject}`, shopName].filter(Boolean).join(' · '),
    text: [`${lead} ${code}`, unlockUrl && `${unlock}\n${unlockUrl}`, life, ignore, shopName]
      .filter(Boolean)
      .join('\n\n'),
  };
}
