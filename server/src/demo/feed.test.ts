import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { pricingOf, withReferences } from '../../test/pricing';
import { createDemoFeed } from './feed';

test('the demo feed keeps a typed hasTry fresh, and moves it with the market', async ({ shop }) => {
  await shop.publish(withReferences({ hasTry: 2900 }));
  shop.clock.advance(180_000);
  await createDemoFeed(shop.services, true).tick();

  const { lastPublish, references } = await pricingOf(shop);
  const { hasTry, xauUsd, usdTry } = references;
  expect([lastPublish.author, hasTry.asOf]).toEqual(['feed', xauUsd.asOf]);
  expect(hasTry.value).toBeCloseTo((2900 * xauUsd.value * usdTry.value) / (2600 * 35), 1);
});
