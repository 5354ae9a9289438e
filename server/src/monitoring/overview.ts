import { SETUP_STEPS, type Overview, type SetupStep } from '@gold-shop/core/shop/overview';
import { readOrderAttention } from '../orders/attention';
import type { Services } from '../services';
import { readFeedState } from './feedState';

const MAX_NAMES_SHOWN = 3;

export async function readOverview(services: Services): Promise<Overview> {
  const { db, now, settings, shopInfo, catalogue } = services;
  const info = await shopInfo.get();
  const products = await catalogue();
  const underBuyBack = await products.underBuyBack();
  const feed = await readFeedState(db, now());

  const done: Record<SetupStep, boolean> = {
    details: [info.name, info.address, info.phones[0], info.tradeName, info.taxNumber].every(Boolean),
    terms: [info.saleTerms, info.privacyNotice].every(Boolean),
    prices: products.items.length > 0,
    feed: feed !== 'unused',
    bank: settings.gateway !== undefined,
    product: products.cache.all().some(({ visible }) => visible),
  };
  return {
    ...(await readOrderAttention(services)),
    feed,
    underBuyBack: {
      count: underBuyBack.length,
      names: underBuyBack.slice(0, MAX_NAMES_SHOWN).map(({ name }) => name),
    },
    setupLeft: SETUP_STEPS.filter((step) => !done[step]),
  };
}
