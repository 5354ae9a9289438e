import { weekdayOf, type DaySpan } from '@gold-shop/core/shop/openingHours';
import type { Words } from '../../i18n/useWords';

export function spanText({ t, format }: Words, { from, to }: DaySpan): string {
  return from === to
    ? `${format.date(from)}, ${t(`common.weekdays.${weekdayOf(from)}`)}`
    : `${format.date(from, 'short')} – ${format.date(to)}`;
}
