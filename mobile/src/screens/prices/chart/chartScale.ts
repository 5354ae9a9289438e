import { roundTo } from '@gold-shop/core/common/decimal';

export interface ChartScale {
  bottom: number;
  top: number;
  /** Round prices to rule and label, lowest first. */
  ticks: number[];
}

const MOST_TICKS = 5;
// Shares of the prices' own span.
const TARGET_REACH = 0.75;
const HEADROOM = 0.12;
// A share of the price, for a line that never moved.
const FLAT_SPAN = 0.02;

function ticksBetween(bottom: number, top: number, places: number): number[] {
  const least = Math.max((top - bottom) / (MOST_TICKS - 0.5), 10 ** -places);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= least) ?? 10);
  const first = Math.max(1, Math.ceil(bottom / step));
  return Array.from({ length: MOST_TICKS }, (_, index) => roundTo((first + index) * step, places)).filter(
    (tick) => tick <= top,
  );
}

/** An axis that one or more prices fill. It stretches to a near target; a far one would flatten the line. */
export function chartScale(
  prices: readonly number[],
  targets: readonly number[],
  places: number,
): ChartScale {
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
  const slack = lowest === highest ? (lowest * FLAT_SPAN) / 2 : 0;
  const [low, high] = [lowest - slack, highest + slack];
  const reach = (high - low) * TARGET_REACH;
  const near = targets.filter((target) => target >= low - reach && target <= high + reach);
  const [from, to] = [Math.min(low, ...near), Math.max(high, ...near)];
  const [bottom, top] = [from - (to - from) * HEADROOM, to + (to - from) * HEADROOM];
  return { bottom, top, ticks: ticksBetween(bottom, top, places) };
}

/** From 0 at the bottom of the axis to 1 at its top. A price beyond it stays on that edge. */
export function heightOn({ bottom, top }: ChartScale, price: number): number {
  return Math.min(1, Math.max(0, (price - bottom) / (top - bottom)));
}

export function sideBeyond({ bottom, top }: ChartScale, price: number): 'up' | 'down' | undefined {
  if (price > top) return 'up';
  return price < bottom ? 'down' : undefined;
}
