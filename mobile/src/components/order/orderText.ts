import { caratOf } from '@gold-shop/core/catalogue/productPrice';
import type { Order, SoldLine } from '@gold-shop/core/orders/schemas';
import type { Words } from '../../i18n/useWords';

export function weightAndCarat({ t, format }: Words, piece: Pick<SoldLine, 'grams' | 'purityMilli'>): string {
  const weight = t('common.grams', { grams: format.number(piece.grams) });
  return `${weight} · ${t('common.carat', { carat: caratOf(piece.purityMilli) })}`;
}

export function totalLabel({ t }: Words, { events }: Order): string {
  return t(events.some(({ status }) => status === 'paid') ? 'orders.paidTotal' : 'common.total');
}

/** As it goes on a parcel. */
export function postalLines(address: NonNullable<Order['addressSnapshot']>): string {
  const place = `${address.postcode} ${address.district} / ${address.city}`.trim();
  return `${address.line}\n${place}`;
}
