export const HISTORY_RANGES = ['1W', '1M', '3M', '1Y'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];
