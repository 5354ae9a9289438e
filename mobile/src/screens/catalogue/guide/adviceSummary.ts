import type { ProductSize } from '@gold-shop/core/catalogue/schemas';
import { orderableMatch, type SizeAdvice } from '@gold-shop/core/catalogue/sizes';
import { mmText } from '../../../components/product/productWords';
import type { Words } from '../../../i18n/useWords';

/** The advice in one line. */
export function adviceSummary(words: Words, advice: SizeAdvice<ProductSize>): string {
  const { t } = words;
  if (advice.kind === 'implausible') return `${t('catalogue.guide.implausible')}.`;
  if (advice.kind === 'nothing_fits') return `${t('catalogue.guide.nothingFits')}.`;
  const match = orderableMatch(advice);
  const soldOut = `${t('catalogue.guide.soldOut', { size: mmText(words, advice.size.innerDiameterMm) })}.`;
  if (!match) return soldOut;
  const fit = `${mmText(words, match.size.innerDiameterMm)} · ${t(`catalogue.guide.fitMeanings.${match.fit}`)}`;
  return advice.soldOut ? `${soldOut}\n${fit}` : fit;
}
