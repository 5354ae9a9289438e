import { pricePlaces, type Currency } from './currencies';
import { roundTo } from './decimal';
import { istanbulDay, istanbulWallClock, type Instant } from './istanbul';
import { DECIMAL_MARK, type Language } from './language';

const LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB' };
const SYMBOLS = { TRY: '₺', USD: '$', EUR: '€' } as const;
const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
} as const;

interface MoneyStyle {
  currency?: keyof typeof SYMBOLS;
  places?: number;
  signed?: boolean;
}

/** Writes figures and Istanbul times for one language, the same in the app and in e-mails. */
export interface Formatter {
  /** Exactly `places` decimals, or as many as the value needs (up to 4). */
  number(value: number, places?: number): string;
  money(value: number, style?: MoneyStyle): string;
  /** Whole lira, as products and orders are priced. */
  lira(value: number): string;
  price(value: number, itemId: string, currency?: Currency): string;
  /** Signed, with two decimals. */
  percent(value: number): string;
  /** Without grouping, so that the number parser reads it back unchanged. */
  editable(value: number): string;
  time(instant: Instant): string;
  date(instant: Instant, style?: keyof typeof DATE_STYLES): string;
  dateTime(instant: Instant): string;
  /** The time, with the date before it unless that is today. */
  moment(instant: Instant, now: Instant): string;
}

function memoised<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? create(key);
    made.set(key, value);
    return value;
  };
}

function signOf(value: number, signed: boolean): string {
  if (value < 0) return '−';
  return signed && value > 0 ? '+' : '';
}

function createFormatter(language: Language): Formatter {
  const locale = LOCALES[language];
  const numberFormat = memoised(
    (places: number | undefined) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: places ?? 0,
        maximumFractionDigits: places ?? 4,
      }),
  );
  const dateFormat = memoised(
    (style: keyof typeof DATE_STYLES) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const write = (value: number, places: number | undefined, signed: boolean, prefix = ''): string => {
    const rounded = roundTo(value, places ?? 4);
    return signOf(rounded, signed) + prefix + numberFormat(places).format(Math.abs(rounded));
  };

  const format: Formatter = {
    number: (value, places) => write(value, places, false),
    money: (value, { currency = 'TRY', places = 2, signed = false } = {}) =>
      write(value, places, signed, SYMBOLS[currency]),
    lira: (value) => format.money(value, { places: 0 }),
    price: (value, itemId, currency) => format.money(value, { currency, places: pricePlaces(itemId) }),
    percent: (value) => (language === 'tr' ? write(value, 2, true, '%') : `${write(value, 2, true)}%`),
    editable: (value) => String(value).replace('.', DECIMAL_MARK[language]),
    time: (instant) => istanbulWallClock(instant).toISOString().slice(11, 19),
    date: (instant, style = 'medium') => dateFormat(style).format(istanbulWallClock(instant)),
    dateTime: (instant) => `${format.date(instant)} ${format.time(instant).slice(0, 5)}`,
    moment: (instant, now) =>
      istanbulDay(instant) === istanbulDay(now) ? format.time(instant) : format.dateTime(instant),
  };
  return format;
}

export const formatterFor = memoised(createFormatter);
