import { alarmNotice } from '@gold-shop/core/alarms/alarmText';
import type { AlarmMessage } from '@gold-shop/core/alarms/schemas';
import { formatterFor } from '@gold-shop/core/common/format';
import type { Language } from '@gold-shop/core/common/language';
import { noticeText } from '@gold-shop/core/prices/notice';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { Email } from '../mail/mailer';

const LATE_AFTER_MS = 2 * 60_000;

const WORDING = {
  tr: {
    subject: (title: string, others: number) =>
      `Fiyat alarmı: ${title}${others ? ` ve ${others} alarm daha` : ''}`,
    when: (dateTime: string, several: boolean) =>
      `${several ? 'Alarmlarınız' : 'Alarmınız'} ${dateTime} (Türkiye saati) itibarıyla gerçekleşti ve kapandı.`,
    late: 'Bu e-posta gecikmeli gönderildi; fiyat o zamandan beri değişmiş olabilir.',
    next: 'Alarmlarınızı uygulamadan yeniden kurabilir, bu e-postaları da oradan kapatabilirsiniz.',
  },
  en: {
    subject: (title: string, others: number) =>
      `Price alarm: ${title}${others ? `, and ${others} more` : ''}`,
    when: (dateTime: string, several: boolean) =>
      `Your ${several ? 'alarms' : 'alarm'} fired on ${dateTime} (Istanbul time) and turned off.`,
    late: 'This e-mail was delayed, and the price may have changed since.',
    next: 'You can set your alarms again in the app, where you can also stop these e-mails.',
  },
} satisfies Record<Language, object>;

/** One e-mail for all of a user's alarms that one publish fired. */
export function alarmEmail(
  messages: AlarmMessage[],
  language: Language,
  shopInfo: ShopInfo,
  now: Date,
): Email {
  const { subject, when, late, next } = WORDING[language];
  const format = formatterFor(language);
  const notices = messages.map((message) => ({ ...alarmNotice(message, language, now), ...message }));
  const [first, ...others] = notices;
  if (!first) throw new RangeError('An alarm e-mail needs an alarm');
  const isLate = now.getTime() - Date.parse(first.firedAt) > LATE_AFTER_MS;
  return {
    subject: subject(first.title, others.length) + (isLate ? ` (${format.dateTime(first.firedAt)})` : ''),
    text: [
      ...notices.map(({ title, body }) => `${title}.\n${body}`),
      when(format.dateTime(first.firedAt), others.length > 0) + (isLate ? ` ${late}` : ''),
      next,
      noticeText(language === 'tr' ? shopInfo.disclaimer : shopInfo.disclaimerEn, language),
      shopInfo.name,
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}
