import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ProductInput, StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { weightDoubts } from '@gold-shop/core/catalogue/weightDoubts';
import { gramsText, mmText } from '../../components/product/productWords';
import type { Words } from '../../i18n/useWords';
import type { DraftPrices } from './draftPrices';
import { offeredSizes } from './productDraft';

/** A reason to ask before saving. */
export interface Doubt {
  title: string;
  body: string;
  confirmLabel: string;
}

export function lostSizesDoubt(words: Words, input: ProductInput, saved?: StaffProduct): Doubt | undefined {
  const { t, format } = words;
  if (!saved || hasSizes(input.category) || offeredSizes(saved).length === 0) return undefined;
  const sizes = offeredSizes(saved).map((size) => format.number(size.innerDiameterMm));
  return {
    title: t('productEdit.sizes.lost.title'),
    body: t('productEdit.sizes.lost.body', { sizes: sizes.join(' · '), stock: format.number(saved.stock) }),
    confirmLabel: t('productEdit.sizes.lost.confirm'),
  };
}

export function weightDoubt(words: Words, input: ProductInput, saved?: StaffProduct): Doubt | undefined {
  const { t } = words;
  const lines = weightDoubts(input, saved && { ...saved, sizes: offeredSizes(saved) }).map((doubt) =>
    t(`productEdit.weight.${doubt.against}`, {
      subject: doubt.mm === undefined ? t('productEdit.fields.grams') : mmText(words, doubt.mm),
      grams: gramsText(words, doubt.grams),
      expected: gramsText(words, doubt.expected),
    }),
  );
  if (lines.length === 0) return undefined;
  return {
    title: t('productEdit.weight.title'),
    body: lines.join('\n'),
    confirmLabel: t('productEdit.weight.confirm'),
  };
}

/** What speaks most against the price, if anything does. */
export function priceDoubt({ t }: Words, prices: DraftPrices | undefined): Doubt | undefined {
  const cause = (['oddPurity', 'loss', 'oddRow'] as const).find((name) => prices?.[name]);
  if (!cause) return undefined;
  const sells = cause !== 'loss';
  return {
    title: t(`productEdit.preview.${cause}`),
    body: t(sells ? 'productEdit.preview.saleStarts' : 'productEdit.preview.saleStops'),
    confirmLabel: t(sells ? 'productEdit.preview.sellAnyway' : 'productEdit.preview.saveAnyway'),
  };
}

/** All the doubts as one question. A size that was typed but not added needs no more than its title. */
export function oneQuestion(
  { t }: Words,
  doubts: (Doubt | undefined)[],
  sizeUnadded: boolean,
): Doubt | undefined {
  const [first, ...others] = doubts.filter((doubt) => doubt !== undefined);
  const unadded = t('productEdit.sizes.unadded.title');
  if (!first) {
    const texts = {
      body: t('productEdit.sizes.unadded.body'),
      confirmLabel: t('productEdit.sizes.unadded.confirm'),
    };
    return sizeUnadded ? { title: unadded, ...texts } : undefined;
  }
  const body = [first.body, ...others.map((other) => `${other.title}\n${other.body}`)].join('\n\n');
  return { ...first, body: sizeUnadded ? `${body} ${unadded}.` : body };
}
