import type { DailyClose } from '@gold-shop/core/prices/schemas';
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

export function yOf(scale: ChartScale, price: number): number {
  return PLOT_HEIGHT * (1 - heightOn(scale, price));
}

/** Places closes by their dates, so that days without a price take their room and have no point. */
export function plotPoints(closes: readonly DailyClose[], scale: ChartScale, width: number): PlotPoint[] {
  const times = closes.map(({ date }) => Date.parse(date));
  const start = Math.min(...times);
  const span = Math.max(...times) - start;
  return closes.map(({ date, sell }) => ({
    date,
    x: EDGE + (width - 2 * EDGE) * (span === 0 ? 0.5 : (Date.parse(date) - start) / span),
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
