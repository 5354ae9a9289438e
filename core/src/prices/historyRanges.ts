/** The ranges that are drawn from daily closes. */
export const HISTORY_RANGES = ['1W', '1M', '3M', '1Y'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

export const CHART_RANGES = ['1D', ...HISTORY_RANGES] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const INTRADAY_STEP_MS = 5 * 60_000;

/** The `date` of the 1D point that holds a price published at this time. */
export function intradayStepOf(timeMs: number): string {
  return new Date(Math.floor(timeMs / INTRADAY_STEP_MS) * INTRADAY_STEP_MS).toISOString();
}
