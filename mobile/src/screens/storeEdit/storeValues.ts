import type { StoreChange, StoreInfo } from '@gold-shop/core/api/store';
import { displayIban } from '@gold-shop/core/iban';
import { WEEKDAYS, type Weekday } from '@gold-shop/core/openingHours';
import { displayPhone } from '@gold-shop/core/phone';
import { get, type UseFormReturn } from 'react-hook-form';

/** A closed day keeps its times, so that a slip of the switch loses nothing. */
export interface DayValues {
  isOpen: boolean;
  open: string;
  close: string;
}

export type StoreValues = Omit<StoreInfo, 'hours'> & { hours: Record<Weekday, DayValues> };
export type StoreForm = UseFormReturn<StoreValues, unknown, StoreChange>;

/** What two people can change without undoing each other. */
const PARTS = [
  'name',
  'iban',
  'phones',
  'whatsapp',
  'address',
  ...WEEKDAYS.map((weekday) => `hours.${weekday}` as const),
  'disclaimer',
  'disclaimerEn',
  'saleTerms',
  'privacyNotice',
] as const;
export type StorePart = (typeof PARTS)[number];

const byWeekday = <Day>(of: (weekday: Weekday) => Day): Record<Weekday, Day> =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, of(weekday)])) as Record<Weekday, Day>;

export function toStoreValues({ iban, phones, whatsapp, hours, ...texts }: StoreInfo): StoreValues {
  return {
    ...texts,
    iban: displayIban(iban),
    phones: phones.length > 0 ? phones.map(displayPhone) : [''],
    whatsapp: displayPhone(whatsapp),
    hours: byWeekday((weekday) => ({
      isOpen: Boolean(hours[weekday]),
      open: '',
      close: '',
      ...hours[weekday],
    })),
  };
}

export function toStoreChange({ hours, ...rest }: StoreValues): StoreChange {
  return { ...rest, hours: byWeekday((weekday) => (hours[weekday].isOpen ? hours[weekday] : null)) };
}

export function changedParts(before: object, after: object): StorePart[] {
  return PARTS.filter((part) => JSON.stringify(get(before, part)) !== JSON.stringify(get(after, part)));
}
