import { displayPhone } from '@gold-shop/core/common/phone';
import { displayIban } from '@gold-shop/core/shop/iban';
import { WEEKDAYS, type Weekday } from '@gold-shop/core/shop/openingHours';
import type { ShopChange, ShopInfo } from '@gold-shop/core/shop/schemas';
import { get, type UseFormReturn } from 'react-hook-form';

/** A closed day keeps its times, so that a slip of the switch loses nothing. */
export interface DayValues {
  isOpen: boolean;
  open: string;
  close: string;
}

export type ShopValues = Omit<ShopInfo, 'hours'> & { hours: Record<Weekday, DayValues> };
export type ShopForm = UseFormReturn<ShopValues, unknown, ShopChange>;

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
export type ShopPart = (typeof PARTS)[number];

const byWeekday = <Day>(of: (weekday: Weekday) => Day): Record<Weekday, Day> =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, of(weekday)])) as Record<Weekday, Day>;

export function toShopValues({ iban, phones, whatsapp, hours, ...texts }: ShopInfo): ShopValues {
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

export function toShopChange({ hours, ...rest }: ShopValues): ShopChange {
  return { ...rest, hours: byWeekday((weekday) => (hours[weekday].isOpen ? hours[weekday] : null)) };
}

export function changedParts(before: object, after: object): ShopPart[] {
  return PARTS.filter((part) => JSON.stringify(get(before, part)) !== JSON.stringify(get(after, part)));
}
