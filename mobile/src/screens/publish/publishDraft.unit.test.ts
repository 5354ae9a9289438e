import { difference } from '@gold-shop/core/common/decimal';
import { SIDES } from '@gold-shop/core/prices/items';
import { MARGIN_FIELDS } from '@gold-shop/core/prices/margins';
import { REFERENCES } from '@gold-shop/core/prices/pricing';
import { planPublish, pricesAt } from '@gold-shop/core/prices/publishPlan';
import { publishRequestSchema } from '@gold-shop/core/prices/publishSchemas';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_MARGINS, ITEM_IDS, ROWS } from '../../../../core/test/rows';
import { withoutPublished } from './draftConflicts';
import { CLEARED_OVERRIDE, EMPTY_DRAFT, readDraft, reconfirmation } from './publishDraft';

const GOLD = { xauUsd: 2600, usdTry: 35, eurTry: 36.5 };
const MINUTE = 60_000;
const NEW_SHOP = { references: {}, rows: ROWS, margins: DEFAULT_MARGINS, overrides: {}, maxMovePct: 5 };
const after = (pricing, request, nowMs = 0) => planPublish(pricing, [], request, nowMs).pricing;
const PRICING = after(NEW_SHOP, { references: { ...GOLD, xagUsd: 30 } });

const read = (draft, pricing = PRICING, nowMs = MINUTE) =>
  readDraft(pricing, { ...EMPTY_DRAFT, ...draft }, nowMs);

describe('references', () => {
  test('a margin edit sends that margin and nothing else', () => {
    const items = {
      gram: { margin: { sellPct: 3, roundTo: 0 } },
      tam: { margin: { sellPct: 2.5, buyTry: null } },
    };
    expect(read({ items, references: { xagUsd: null, hasTry: null } })).toEqual({
      request: { margins: { gram: { buyPct: -0.5, sellPct: 3 } } },
      problems: [],
    });
  });

  test('untouched ones follow the feed, and are marked as prefilled', () => {
    const moved = after(PRICING, { references: { xauUsd: 2605, usdTry: 35.1, eurTry: 36.6, xagUsd: 30.1 } });
    expect(read({ references: { xauUsd: 2610 } }, moved).request).toEqual({
      references: { xauUsd: 2610, usdTry: 35.1, eurTry: 36.6, xagUsd: 30.1 },
      prefilled: ['xagUsd', 'usdTry', 'eurTry'],
    });
  });

  test('late silver goes with a change of gold only if the person says so', () => {
    const silverSent = (draft) => read(draft, PRICING, 3 * MINUTE).request.references.xagUsd;
    expect(silverSent({ references: { xauUsd: 2610 } })).toBeUndefined();
    expect(silverSent({ references: { xauUsd: 2610 }, renewSilver: true })).toBe(30);
    expect(silverSent({ references: { xauUsd: 2610, xagUsd: 30 } })).toBe(30);
  });

  test('reconfirming covers the last references together, but not silver that was left behind', () => {
    const sent = (pricing, draft = EMPTY_DRAFT) => reconfirmation(pricing, draft, 9 * MINUTE)?.references;
    expect(sent(PRICING)).toEqual({ ...GOLD, xagUsd: 30 });
    expect(sent(after(PRICING, { references: GOLD }, MINUTE))).toEqual(GOLD);
    expect(sent(PRICING, { ...EMPTY_DRAFT, references: { usdTry: 36 } })).toBeUndefined();
    expect(sent(NEW_SHOP)).toBeUndefined();
  });
});

describe('overrides', () => {
  test('typing one side keeps the spread exactly', () => {
    const prices = pricesAt(PRICING, []);
    const anyPrice = fc.integer({ min: 2000_00, max: 900_000_00 }).map((kurus) => kurus / 100);
    fc.assert(
      fc.property(fc.constantFrom(...prices), fc.constantFrom(...SIDES), anyPrice, (was, side, typed) => {
        const now = read({ items: { [was.id]: { override: { [side]: typed } } } }).request.overrides[was.id];
        expect([now[side], difference(now.sell, now.buy)]).toEqual([typed, difference(was.sell, was.buy)]);
      }),
      { seed: 3010 },
    );
  });

  test('one in force lends its own spread, and emptying both sides clears it', () => {
    const pricing = after(PRICING, { overrides: { gram: { buy: 2990, sell: 3000 } } });
    const sent = (override) => read({ items: { gram: { override } } }, pricing).request.overrides;
    expect(sent({ sell: 3010 })).toEqual({ gram: { buy: 3000, sell: 3010 } });
    expect(sent({ buy: 2900, sell: 3010 })).toEqual({ gram: { buy: 2900, sell: 3010 } });
    expect(sent({ sell: null })).toBeUndefined();
    expect(sent(CLEARED_OVERRIDE)).toEqual({ gram: null });
  });
});

test('what was published leaves the draft, and a tick takes nothing from it', () => {
  const before = after(PRICING, { overrides: { ata: { buy: 19_000, sell: 19_800 } } });
  const draft = {
    references: { xauUsd: 2610 },
    items: {
      gram: { margin: { sellPct: 3, sellTry: 20 } },
      tam: { override: { sell: 19_500 } },
      ata: { override: CLEARED_OVERRIDE },
    },
  };
  const leftAfter = (request) => withoutPublished(draft, before, after(before, request, MINUTE));
  expect(leftAfter(read(draft, before).request)).toEqual(EMPTY_DRAFT);
  expect(leftAfter({ references: { ...GOLD, xauUsd: 2601 } })).toEqual(draft);
});

test.each([
  [{ references: { xauUsd: null } }, 'references.xauUsd', 'required'],
  [{ references: { xagUsd: NaN } }, 'references.xagUsd', 'not_a_number'],
  [{ references: { usdTry: 0 } }, 'references.usdTry', 'not_positive'],
  [{ items: { tam: { margin: { buyPct: 3 } } } }, 'margins.tam.buyPct', 'buy_above_sell'],
  [{ items: { tam: { margin: { sellPct: null } } } }, 'margins.tam.sellPct', 'required'],
  [{ items: { tam: { margin: { sellTry: NaN } } } }, 'margins.tam.sellTry', 'not_a_number'],
  [{ items: { has: { override: { buy: 2, sell: 1 } } } }, 'overrides.has.buy', 'buy_above_sell'],
])('%j is refused at %s', (draft, field, problem) => {
  expect(read(draft)).toEqual({ request: {}, problems: [{ field, problem }] });
});

test('whatever is typed, what is left can be previewed and would pass the server’s schema', () => {
  const typed = fc.oneof(
    fc.constantFrom(null, NaN, 0),
    fc.integer().map((units) => units / 10_000),
  );
  const some = (keys, value) =>
    fc.record(Object.fromEntries(keys.map((key) => [key, value])), { requiredKeys: [] });
  const anyDraft = fc.record({
    references: some(REFERENCES, typed),
    items: some(ITEM_IDS, fc.record({ margin: some(MARGIN_FIELDS, typed), override: some(SIDES, typed) })),
  });
  fc.assert(
    fc.property(anyDraft, fc.constantFrom(NEW_SHOP, PRICING), (draft, pricing) => {
      const request = publishRequestSchema.parse(read(draft, pricing).request);
      const { prices } = planPublish(pricing, pricesAt(pricing, []), request, MINUTE);
      expect(prices.filter(({ buy, sell }) => !(buy <= sell))).toEqual([]);
    }),
    { seed: 12, numRuns: 300 },
  );
});
