import type { Language } from '../common/language';
import type { ShopInfo } from './schemas';

/** What identifies the seller in a distance sale, in the order that it is shown. */
export const SELLER_FIELDS = [
  'tradeName',
  'taxOffice',
  'taxNumber',
  'mersisNumber',
  'kepAddress',
  'etbisRecord',
] as const;
type SellerField = (typeof SELLER_FIELDS)[number];
export type Seller = Pick<ShopInfo, SellerField>;

export const SELLER_LABELS: Record<SellerField, Record<Language, string>> = {
  tradeName: { tr: 'Ticaret unvanı', en: 'Trade name' },
  taxOffice: { tr: 'Vergi dairesi', en: 'Tax office' },
  taxNumber: { tr: 'Vergi numarası', en: 'Tax number' },
  mersisNumber: { tr: 'MERSİS numarası', en: 'MERSİS number' },
  kepAddress: { tr: 'KEP adresi', en: 'KEP address' },
  etbisRecord: { tr: 'ETBİS kaydı', en: 'ETBİS record' },
};

/** The details that staff have entered, labelled. */
export function sellerFacts(seller: Seller, language: Language): [label: string, value: string][] {
  return SELLER_FIELDS.filter((field) => seller[field]).map((field) => [
    SELLER_LABELS[field][language],
    seller[field],
  ]);
}
