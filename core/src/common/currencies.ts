export const CURRENCIES = ['TRY', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export function pricePlaces(id: string): number {
  return id === 'usd' || id === 'eur' ? 4 : 2;
}
