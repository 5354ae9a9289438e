import { alarmNotice } from '@gold-shop/core/alarmText';
import type { AlarmMessage } from '@gold-shop/core/api/alarms';
import type { StoreInfo } from '@gold-shop/core/api/store';
import { formatterFor } from '@gold-shop/core/format';
import type { Language } from '@gold-shop/core/language';
import { noticeText } from '@gold-shop/core/notice';
import type { Letter } from '../mail/mailer';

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

export function alarmLetter(message: AlarmMessage, language: Language, store: StoreInfo, now: Date): Letter {
  const { subject, when, next } = WORDING[language];
  const { title, body } = alarmNotice(message, language, now);
  return {
    subject: `${subject}: ${title}`,
    text: [
      `${title}.\n${body}`,
      `${when(formatterFor(language).dateTime(message.firedAt))} ${next}`,
      noticeText(language === 'tr' ? store.disclaimer : store.disclaimerEn, language),
      store.name,
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
