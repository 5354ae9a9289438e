import { formatterFor } from '../common/format';
import type { Instant } from '../common/istanbul';
import type { Language } from '../common/language';
import { rowName, type Side } from '../prices/items';
import type { AlarmMessage, Direction } from './schemas';

export interface AlarmNotice {
  title: string;
  body: string;
}

interface Wording {
  sides: Record<Side, string>;
  crossings: Record<Direction, (target: string) => string>;
  body(side: string, price: string, moment: string): string;
}

// The Turkish takes no suffix on a figure, since the suffix would depend on how the figure is read aloud.
const WORDING: Record<Language, Wording> = {
  tr: {
    sides: { buy: 'Alış', sell: 'Satış' },
    crossings: {
      above: (target) => `${target} üzerine çıktı`,
      below: (target) => `${target} altına indi`,
    },
    body: (side, price, moment) => `${side} fiyatı ${price} oldu (${moment}).`,
  },
  en: {
    sides: { buy: 'buy', sell: 'sell' },
    crossings: {
      above: (target) => `rose above ${target}`,
      below: (target) => `fell below ${target}`,
    },
    body: (side, price, moment) => `The ${side} price reached ${price} (${moment}).`,
  },
};

/** A fired alarm in words, for the notification and the e-mail. It may arrive late, so it says when. */
export function alarmNotice(message: AlarmMessage, language: Language, now: Instant): AlarmNotice {
  const { sides, crossings, body } = WORDING[language];
  const format = formatterFor(language);
  const money = (value: number): string => format.price(value, message.itemId, message.currency);
  return {
    title: `${rowName(message, language)} ${crossings[message.direction](money(message.target))}`,
    body: body(sides[message.side], money(message.price), format.moment(message.firedAt, now)),
  };
}
