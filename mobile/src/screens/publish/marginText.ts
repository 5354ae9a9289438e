import type { Margin, Side } from '@gold-shop/core/prices/items';
import type { Words } from '../../i18n/useWords';

/** One side's percentage and lira. A zero percentage is left out beside lira. */
export function marginParts({ format }: Words, margin: Margin, side: Side): string[] {
  const [percent, lira] = [margin[`${side}Pct`], margin[`${side}Try`]];
  if (!lira) return [format.percent(percent)];
  const liraText = `${lira > 0 ? '+' : '−'}₺${format.number(Math.abs(lira))}`;
  return percent ? [format.percent(percent), liraText] : [liraText];
}
