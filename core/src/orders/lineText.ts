import { caratOf } from '../catalogue/productPrice';
import { shopSize } from '../catalogue/sizes';
import { formatterFor } from '../common/format';
import type { Language } from '../common/language';
import type { AddressFields } from './addressSchemas';
import type { Quote, SoldLine } from './schemas';

const LABELS = {
  tr: { size: 'ölçü', grams: 'gr', carat: 'ayar', total: 'Toplam' },
  en: { size: 'size', grams: 'g', carat: 'carat', total: 'Total' },
} satisfies Record<Language, object>;

/** Size, weight and carat. */
export function pieceFacts(
  { innerDiameterMm: mm, grams, purityMilli }: SoldLine,
  language: Language,
): string {
  const format = formatterFor(language);
  const labels = LABELS[language];
  const size = mm === null ? [] : [`${labels.size} ${shopSize(mm, language)}`, `${format.number(mm)} mm`];
  return [...size, `${format.number(grams)} ${labels.grams}`, `${caratOf(purityMilli)} ${labels.carat}`].join(
    ' · ',
  );
}

export function receiptLines({ lines, total }: Pick<Quote, 'lines' | 'total'>, language: Language): string[] {
  const format = formatterFor(language);
  return [
    ...lines.map(
      (line) => `${line.name} (${pieceFacts(line, language)}): ${line.qty} × ${format.lira(line.unitPrice)}`,
    ),
    `${LABELS[language].total}: ${format.lira(total)}`,
  ];
}

/** As it goes on a parcel. */
export function postalLines(address: AddressFields): string {
  const place = `${address.postcode} ${address.district} / ${address.city}`.trim();
  return `${address.line}\n${place}`;
}
