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

/** A cart saved by the first release knows only the name. */
export type KnownGoods = Pick<Goods, 'name'> & { [Fact in Exclude<keyof Goods, 'name'>]?: number | null };

const FACTS = ['name', 'purityMilli', 'grams', 'laborFeeTry'] as const;

/** The facts that are known on both sides and differ. */
export function changedFacts(accepted: KnownGoods, offered: KnownGoods): (keyof Goods)[] {
  return FACTS.filter((fact) => {
    const [was = null, now = null] = [accepted[fact], offered[fact]];
    return was !== null && now !== null && was !== now;
  });
}
