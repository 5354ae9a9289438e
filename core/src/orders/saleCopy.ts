import type { Language } from '../common/language';
import { displayPhone } from '../common/phone';
import { sellerFacts } from '../shop/seller';
import type { AddressFields } from './addressSchemas';
import { postalLines, receiptLines } from './lineText';
import type { OrderTerms, Quote } from './schemas';

export interface Sale extends Pick<Quote, 'lines' | 'total'> {
  addressSnapshot: AddressFields | null;
  customerEmail: string | null;
}

const HEADINGS = {
  tr: { seller: 'Satıcı', buyer: 'Alıcı', goods: 'Ürünler ve tutar', terms: 'Satış koşulları' },
  en: { seller: 'Seller', buyer: 'Buyer', goods: 'Items and total', terms: 'Sale terms' },
} satisfies Record<Language, object>;

const ALL_INCLUDED = { tr: 'Vergi ve kargo dahildir.', en: 'Tax and shipping are included.' };

function sellerLines(seller: OrderTerms['seller'], language: Language): string[] {
  if (!seller) return [];
  const facts = sellerFacts(seller, language).map(([label, value]) => `${label}: ${value}`);
  return [seller.name, seller.address, seller.phones.map(displayPhone).join(', '), ...facts];
}

function buyerLines({ addressSnapshot: address, customerEmail }: Sale): string[] {
  const postal = address ? [address.fullName, postalLines(address), displayPhone(address.phone)] : [];
  return [...postal, customerEmail ?? ''];
}

/** The customer's copy, the same before Pay, in the e-mail and on the order. Empty parts are left out. */
export function saleCopy(
  sale: Sale,
  { seller, saleTerms }: OrderTerms,
  language: Language,
): { heading: string; text: string }[] {
  const headings = HEADINGS[language];
  const parts: [heading: string, lines: string[]][] = [
    [headings.seller, sellerLines(seller, language)],
    [headings.buyer, buyerLines(sale)],
    [headings.goods, [...receiptLines(sale, language), ALL_INCLUDED[language]]],
    [headings.terms, [saleTerms]],
  ];
  return parts
    .map(([heading, lines]) => ({ heading, text: lines.filter(Boolean).join('\n') }))
    .filter(({ text }) => text);
}

export const NO_TERMS: OrderTerms = { saleTerms: '', privacyNotice: '', seller: null };

/** The lines of `terms` that `other` does not have: what a change added or, turned round, removed. */
export function linesOnlyIn(terms: OrderTerms, other: OrderTerms, language: Language): string[] {
  const linesOf = ({ seller, saleTerms, privacyNotice }: OrderTerms): string[] =>
    [saleTerms, privacyNotice, ...sellerLines(seller, language)]
      .flatMap((text) => text.split('\n'))
      .map((line) => line.trim());
  const known = new Set(linesOf(other));
  return linesOf(terms).filter((line) => line && !known.has(line));
}
