import type { ChartPoint } from '@gold-shop/core/prices/schemas';
import { heightOn, type ChartScale } from './chartScale';

export const PLOT_HEIGHT = 180;
/** Kept free at both ends, for the marker. */
const EDGE = 6;

/** In points from the plot's top left corner. */
export interface PlotPoint {
  date: string;
  x: number;
  y: number;
}

/** In milliseconds. */
export interface TimeSpan {
  from: number;
  to: number;
}

export function yOf(scale: ChartScale, price: number): number {
  return PLOT_HEIGHT * (1 - heightOn(scale, price));
}

export function spanOf(prices: readonly ChartPoint[]): TimeSpan {
  const times = prices.map(({ date }) => Date.parse(date));
  return { from: Math.min(...times), to: Math.max(...times) };
}

export function xOf({ from, to }: TimeSpan, timeMs: number, width: number): number {
  return EDGE + (width - 2 * EDGE) * (from === to ? 0.5 : (timeMs - from) / (to - from));
}

/** Places prices by their dates, so that a time without one takes its room and has no point. */
export function plotPoints(
  prices: readonly ChartPoint[],
  scale: ChartScale,
  span: TimeSpan,
  width: number,
): PlotPoint[] {
  return prices.map(({ date, sell }) => ({
    date,
    x: xOf(span, Date.parse(date), width),
    y: yOf(scale, sell),
  }));
}

export function nearestPoint(points: readonly PlotPoint[], x: number): PlotPoint {
  return points.reduce((best, point) => (Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best));
}

/** The tops of labels for lines at `ys`, highest first: each on its line where it can be, none over another. */
export function labelTops(ys: readonly number[], labelHeight: number): number[] {
  let free = -labelHeight / 2;
  return ys.map((y, index) => {
    const lowest = PLOT_HEIGHT - (ys.length - index - 0.5) * labelHeight;
    const top = Math.max(free, Math.min(y - labelHeight / 2, lowest));
    free = top + labelHeight;
    return top;
  });
}
