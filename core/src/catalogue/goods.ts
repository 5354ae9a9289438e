import { gramsOf, type SizeWeight } from './productPrice';

/** What a customer agrees to buy. Only the price of gold may move without their say. */
export interface Goods {
  name: string;
  purityMilli: number;
  grams: number;
  laborFeeTry: number;
}

export function goodsOf(product: Goods, size?: SizeWeight | null): Goods {
  const { name, purityMilli, laborFeeTry } = product;
  return { name, purityMilli, grams: gramsOf(product, size), laborFeeTry };
}
