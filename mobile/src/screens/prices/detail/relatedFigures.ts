import { roundTo } from '@gold-shop/core/common/decimal';
import { GRAMS_PER_OUNCE } from '@gold-shop/core/prices/items';
import Big from 'big.js';

// Each follows from the shop's own sell prices, so a customer can check it against the board.

export function perKilo(gramPrice: number): number {
  return roundTo(new Big(gramPrice).times(1000), 2);
}

export function perOunceInDollars(gramPrice: number, dollarPrice: number): number {
  return roundTo(new Big(gramPrice).times(GRAMS_PER_OUNCE).div(dollarPrice), 2);
}

/** How many grams of silver cost as much as one of pure gold. */
export function goldSilverRatio(pureGoldPrice: number, silverPrice: number): number {
  return roundTo(new Big(pureGoldPrice).div(silverPrice), 2);
}

export function euroDollarParity(euroPrice: number, dollarPrice: number): number {
  return roundTo(new Big(euroPrice).div(dollarPrice), 4);
}
