import { displayPhone } from '@gold-shop/core/common/phone';
import { displayIban } from '@gold-shop/core/shop/iban';
import { WEEKDAYS, type Weekday } from '@gold-shop/core/shop/openingHours';
import type { ShopChange, ShopInfo } from '@gold-shop/core/shop/schemas';
import { get, type UseFormReturn } from 'react-hook-form';
import { isSameValue, mergeFields, type Versions } from '../../components/form/mergeEdits';

/** A closed day keeps its times, so switching it off by mistake loses nothing. */
export interface DayValues {
  isOpen: boolean;
  open: string;
  close: string;
}

export type ShopValues = Omit<ShopInfo, 'hours'> & { hours: Record<Weekday, DayValues> };
export type ShopForm = UseFormReturn<ShopValues, unknown, ShopChange>;

/** The fields that a conflict lists, in the form's order. */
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

/** Hours are merged day by day. */
export function mergeShopValues(versions: Versions<ShopValues>): ShopValues {
  return mergeFields(versions, { hours: mergeFields });
}

export function changedParts(before: ShopValues, after: ShopValues): ShopPart[] {
  return PARTS.filter((part) => !isSameValue(get(before, part), get(after, part)));
}
