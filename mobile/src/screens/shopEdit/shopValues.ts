import { displayPhone } from '@gold-shop/core/common/phone';
import { displayIban } from '@gold-shop/core/shop/iban';
import { WEEKDAYS, type OpeningHours, type Weekday } from '@gold-shop/core/shop/openingHours';
import type { ShopChange, ShopInfo } from '@gold-shop/core/shop/schemas';
import { SELLER_FIELDS } from '@gold-shop/core/shop/seller';
import { get, set, type UseFormReturn } from 'react-hook-form';
import { isSameValue, mergeFields, type Versions } from '../../components/form/mergeEdits';

/** A closed day keeps its times, so switching it off by mistake loses nothing. */
export interface DayValues {
  isOpen: boolean;
  open: string;
  close: string;
}

/** The pause is not part of the form, so a save never undoes one. */
export type ShopValues = Omit<ShopInfo, 'hours' | 'salesPaused'> & { hours: Record<Weekday, DayValues> };
export type ShopForm = UseFormReturn<ShopValues, unknown, ShopChange>;

/** The fields that a conflict lists, in the form's order. */
const PARTS = [
  'name',
  'iban',
  'ibanHolder',
  'phones',
  'whatsapp',
  'address',
  ...WEEKDAYS.map((weekday) => `hours.${weekday}` as const),
  'closedDays',
  'sellOnlyWhenOpen',
  'dailyLimitTry',
  ...SELLER_FIELDS,
  'disclaimer',
  'disclaimerEn',
  'saleTerms',
  'privacyNotice',
] as const;
export type ShopPart = (typeof PARTS)[number];

const byWeekday = <Day>(of: (weekday: Weekday) => Day): Record<Weekday, Day> =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, of(weekday)])) as Record<Weekday, Day>;

export function toShopValues({
  iban,
  phones,
  whatsapp,
  hours,
  salesPaused: _paused,
  ...rest
}: ShopInfo): ShopValues {
  return {
    ...rest,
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

export function toOpeningHours(hours: ShopValues['hours']): OpeningHours {
  return byWeekday((weekday) => (hours[weekday].isOpen ? hours[weekday] : null));
}

export function toShopChange({ hours, ...rest }: ShopValues): ShopChange {
  return { ...rest, hours: toOpeningHours(hours) };
}

/** Hours are merged day by day. */
export function mergeShopValues(versions: Versions<ShopValues>): ShopValues {
  return mergeFields(versions, { hours: mergeFields });
}

export function changedParts(before: ShopValues, after: ShopValues): ShopPart[] {
  return PARTS.filter((part) => !isSameValue(get(before, part), get(after, part)));
}

/** `base`, with those changes on the server that this form's own `sent` saves made. */
export function withOwnSaves(base: ShopValues, current: ShopInfo, sent: readonly ShopChange[]): ShopValues {
  const stored = toShopValues(current);
  const saves = sent.map((change) => toShopValues({ ...current, ...change }));
  const rebased = structuredClone(base);
  for (const part of changedParts(base, stored)) {
    const value: unknown = get(stored, part);
    if (saves.some((save) => isSameValue(get(save, part), value))) set(rebased, part, value);
  }
  return rebased;
}
