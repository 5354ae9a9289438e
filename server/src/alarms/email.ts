import { alarmNotice } from '@gold-shop/core/alarms/alarmText';
import type { AlarmMessage } from '@gold-shop/core/alarms/schemas';
import { formatterFor } from '@gold-shop/core/common/format';
import type { Language } from '@gold-shop/core/common/language';
import { noticeText } from '@gold-shop/core/prices/notice';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { Email } from '../mail/mailer';

const WORDING = {
  tr: {
    subject: 'Fiyat alarmı',
    when: (dateTime: string) => `Alarmınız ${dateTime} (Türkiye saati) itibarıyla çaldı ve kapandı.`,
    next: 'Alarmı uygulamadan yeniden açabilir, bu e-postaları da oradan kapatabilirsiniz.',
  },
  en: {
    subject: 'Price alarm',
    when: (dateTime: string) => `Your alarm fired on ${dateTime} (Istanbul time) and is now off.`,
    next: 'You can turn it on again in the app, where you can also stop these e-mails.',
  },
} satisfies Record<Language, object>;

export function alarmEmail(message: AlarmMessage, language: Language, shopInfo: ShopInfo, now: Date): Email {
  const { subject, when, next } = WORDING[language];
  const { title, body } = alarmNotice(message, language, now);
  return {
    subject: `${subject}: ${title}`,
    text: [
      `${title}.\n${body}`,
      `${when(formatterFor(language).dateTime(message.firedAt))} ${next}`,
      noticeText(language === 'tr' ? shopInfo.disclaimer : shopInfo.disclaimerEn, language),
      shopInfo.name,
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
