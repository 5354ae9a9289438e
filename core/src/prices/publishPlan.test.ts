import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_MARGINS, ITEM_IDS, ROWS } from '../../test/rows';
import { planFeedTick, planPublish } from './publishPlan';

const START = Date.parse('2026-03-02T09:00:00Z');
const GOLD = { xauUsd: 2600, usdTry: 35, eurTry: 36.5 };
const ALL = { ...GOLD, xagUsd: 30 };
const EMPTY = {
  pricing: {
    references: {},
    rows: ROWS,
    margins: DEFAULT_MARGINS,
    overrides: {},
    maxMovePct: 5,
  },
  prices: [],
};

const minute = (count) => new Date(START + count * 60_000).toISOString();
/** Plans the requests a minute apart, from minute 0, and returns the last plan. */
const planned = (...requests) =>
  requests.reduce(
    ({ pricing, prices }, request, index) => planPublish(pricing, prices, request, Date.parse(minute(index))),
    EMPTY,
  );
const priceOf = (plan, id) => plan.prices.find((price) => price.id === id);
const gold = (xauUsd) => ({ references: { ...GOLD, xauUsd } });

describe('freshness', () => {
  test('silver is absent without its reference, and later keeps that reference’s age', () => {
    expect(priceOf(planned({ references: GOLD }), 'gumus')).toBeUndefined();
    const plan = planned({ references: ALL }, { references: { ...GOLD, usdTry: 35.5 } });
    expect(priceOf(plan, 'gumus')).toMatchObject({ sell: 35.95, updatedAt: minute(0) });
    expect(priceOf(plan, 'gram').updatedAt).toBe(minute(1));
  });

  test('a late tick keeps its own time, and an early one gains nothing then or later', () => {
    expect(priceOf(planned({ references: { ...ALL, asOf: minute(-9) } }), 'gram').updatedAt).toBe(minute(-9));
    const early = { references: { ...ALL, asOf: minute(0.5) } };
    const plan = planned(early, { margins: { gram: { buyPct: 0, sellPct: 1 } } });
    expect(priceOf(plan, 'gram').updatedAt).toBe(minute(0));
  });

  test.each([
    [minute(1.5), []],
    [minute(1.51), ['time_ahead']],
    [minute(0), []],
    ['2026-03-02T11:59:59+03:00', ['time_out_of_order']],
  ])('at minute 1, after references of minute 0, asOf %s gives %j', (asOf, expected) => {
    const { problems } = planned({ references: ALL }, { references: { ...ALL, asOf } });
    expect(problems.map(({ problem }) => problem)).toEqual(expected);
  });

  test('no edit of margins renews any price', () => {
    const edit = fc.record({ id: fc.constantFrom(...ITEM_IDS), pct: fc.integer({ min: -50, max: 100 }) });
    fc.assert(
      fc.property(fc.array(edit), (edits) => {
        const first = { references: ALL, overrides: { tam: { buy: 18_000, sell: 19_000 } } };
        const later = edits.map(({ id, pct }) => ({ margins: { [id]: { buyPct: pct, sellPct: pct } } }));
        expect(new Set(planned(first, ...later).prices.map(({ updatedAt }) => updatedAt))).toEqual(
          new Set([minute(0)]),
        );
      }),
      { seed: 120 },
    );
  });
});

describe('overrides', () => {
  const pinned = { overrides: { gram: { buy: 2950, sell: 3010 } } };

  test('references renew one up to exactly 1% of drift', () => {
    const plan = planned(gold(2600), pinned, gold(2626));
    expect(priceOf(plan, 'gram')).toEqual({
      id: 'gram',
      buy: 2950,
      sell: 3010,
      source: 'manual',
      updatedAt: minute(2),
    });
    expect(plan.pricing.overrides.gram).toMatchObject({ driftPct: 1, ageing: false, setAt: minute(1) });
  });

  test('past that it ages, even if the market returns, until it is reconfirmed', () => {
    const story = [gold(2600), pinned, gold(2610), gold(2573.99), gold(2600)];
    expect(priceOf(planned(...story), 'gram')).toMatchObject({ sell: 3010, updatedAt: minute(2) });
    expect(planned(...story).pricing.overrides.gram.ageing).toBe(true);
    expect(priceOf(planned(...story, pinned, gold(2601)), 'gram').updatedAt).toBe(minute(6));
  });

  test('a late tick never makes a new override look older', () => {
    const plan = planned(gold(2600), pinned, { references: { ...GOLD, asOf: minute(0.5) } });
    expect(priceOf(plan, 'gram').updatedAt).toBe(minute(1));
  });

  test('clearing one returns to the formula and the age of its references', () => {
    const plan = planned(gold(2600), pinned, { overrides: { gram: null } });
    expect(priceOf(plan, 'gram')).toMatchObject({ sell: 2969.31, source: 'derived', updatedAt: minute(0) });
  });

  test('one set before any references is shown, but the first references do not vouch for it', () => {
    expect(planned(pinned).prices).toHaveLength(1);
    const plan = planned(pinned, gold(2600));
    expect(priceOf(plan, 'gram').updatedAt).toBe(minute(0));
    expect(plan.pricing.overrides.gram).toMatchObject({ driftPct: null, ageing: true });
  });

  test('silver with only an override is not renewed by gold, and leaves when it is cleared', () => {
    const story = [{ references: GOLD, overrides: { gumus: { buy: 33, sell: 35 } } }, gold(2601)];
    expect(priceOf(planned(...story), 'gumus')).toMatchObject({ sell: 35, updatedAt: minute(0) });
    expect(priceOf(planned(...story, { overrides: { gumus: null } }), 'gumus')).toBeUndefined();
  });

  test("the dollar's leaves gold alone, and the ounce's is quoted at the USD/TRY reference", () => {
    const overrides = { usd: { buy: 35.5001, sell: 36 }, ons: { buy: 91_000, sell: 91_350 } };
    const plan = planned(gold(2600), { overrides });
    expect(priceOf(plan, 'ons').usd).toEqual({ buy: 2600, sell: 2610 });
    expect(new Set(plan.moves.map(({ itemId }) => itemId))).toEqual(new Set(['ons', 'usd']));
    expect(plan.problems).toEqual([]);
  });
});

test.each([
  ['references.xagUsd', [{ references: { ...GOLD, xagUsd: 0.001 } }]],
  ['overrides.ons.buy', [gold(2600), { overrides: { ons: { buy: 0.01, sell: 1 } } }]],
  [
    'margins.gumus.buyPct',
    [{ references: { ...GOLD, xagUsd: 0.006 } }, { margins: { gumus: { buyPct: -50, sellPct: 0 } } }],
  ],
])('a price that would show as 0 is blamed on %s', (field, requests) => {
  expect(planned(...requests).problems).toEqual([{ field, problem: 'price_rounds_to_zero' }]);
});

describe('concerns', () => {
  const quote = (buy, sell) => ({ overrides: { gram: { buy, sell } } });

  test('exactly 5% passes, and more on either side does not', () => {
    expect(planned(quote(2000, 3000), quote(1900, 3150)).concerns).toEqual([]);
    expect(planned(quote(2000, 3000), quote(1899.99, 3000)).concerns).toEqual([
      {
        kind: 'large_move',
        itemId: 'gram',
        side: 'buy',
        currency: 'TRY',
        from: 2000,
        to: 1899.99,
        movePct: -5,
      },
    ]);
  });

  test("a slip on one side is not hidden behind the other side's move", () => {
    const { concerns } = planned({ references: GOLD }, { overrides: { gram: { buy: 313, sell: 3200 } } });
    expect(concerns.map(({ side, movePct }) => [side, movePct])).toEqual([
      ['sell', 7.77],
      ['buy', -89.19],
    ]);
  });

  test('a jump of the ounce in dollars counts although the lira hides it', () => {
    const { concerns } = planned(gold(2600), { references: { ...GOLD, xauUsd: 2760, usdTry: 34 } });
    expect(concerns).toMatchObject([{ itemId: 'ons', currency: 'USD', side: 'sell' }]);
  });

  test('references that cannot belong together count on a first publish too', () => {
    expect(planned({ references: { ...GOLD, eurTry: 3.5, xagUsd: 2600 } }).concerns).toEqual([
      { kind: 'euro_dollar_parity', value: 0.1 },
      { kind: 'gold_silver_ratio', value: 1 },
    ]);
  });

  test.each([
    [{ xauUsd: 446_955 }, 'xauUsd'],
    [{ xauUsd: 446.955 }, 'xauUsd'],
    [{ usdTry: 484.412, eurTry: 563.1 }, 'usdTry'],
  ])('a first publish of %j is questioned, and the same level is not questioned again', (typo, reference) => {
    const request = { references: { ...GOLD, ...typo } };
    expect(planned(request).concerns).toEqual([
      { kind: 'unusual_reference', reference, value: typo[reference] },
    ]);
    expect(planned(request, request).concerns).toEqual([]);
  });

  test('a reference is checked where a manual price hides its effect', () => {
    const first = { references: { ...GOLD, eurTry: 56.31 }, overrides: { eur: { buy: 56, sell: 57 } } };
    expect(planned(first, { references: { ...GOLD, eurTry: 65.31 } }).concerns).toEqual([
      { kind: 'reference_move', reference: 'eurTry', from: 56.31, to: 65.31, movePct: 15.98 },
    ]);
  });

  test("a feed's silver that jumps under a manual price is left out alone", () => {
    const { pricing, prices } = planned({ references: ALL, overrides: { gumus: { buy: 33, sell: 35 } } });
    const plan = planFeedTick(pricing, prices, { ...GOLD, xauUsd: 2610, xagUsd: 40 }, Date.parse(minute(1)));
    expect(plan).toMatchObject({ concerns: [], silverRefused: [{ reference: 'xagUsd' }] });
    expect(plan.pricing.references).toMatchObject({ xauUsd: { value: 2610 }, xagUsd: { value: 30 } });
  });

  test.each([33, 300, 0.0001])("a feed's silver at %d is left out and gold goes on", (xagUsd) => {
    const { pricing, prices } = planned({ references: ALL });
    const plan = planFeedTick(pricing, prices, { ...GOLD, xauUsd: 2610, xagUsd }, Date.parse(minute(1)));
    expect(plan).toMatchObject({ concerns: [], problems: [] });
    expect(plan.silverRefused.length).toBeGreaterThan(0);
    expect(priceOf(plan, 'gumus')).toEqual(priceOf({ prices }, 'gumus'));
    expect(priceOf(plan, 'gram').updatedAt).toBe(minute(1));
  });
});

describe('hasTry', () => {
  // The formula's base is 3,000 with these.
  const WORLD = { xauUsd: 3110.35, usdTry: 30, eurTry: 33 };
  const local = (hasTry) => ({ references: { ...WORLD, hasTry } });

  test('prices gold and coins, never the ounce, until null returns to the formula', () => {
    const sells = (plan) => ['has', 'ceyrek', 'ons'].map((id) => priceOf(plan, id).sell);
    expect(sells(planned(local(2900)))).toEqual([2929, 4775.81, 93_319.83]);
    expect(sells(planned(local(2900), local(null)))).toEqual([3030, 4940.49, 93_319.83]);
  });

  test('ages when later references leave it out', () => {
    const plan = planned(local(2900), { references: { ...WORLD, xauUsd: 3120 } });
    expect(priceOf(plan, 'has')).toMatchObject({ sell: 2929, updatedAt: minute(0) });
    expect(priceOf(plan, 'ons').updatedAt).toBe(minute(1));
  });

  test.each([
    [2550, []],
    [3450, []],
    [2549, ['has_try_ratio']],
    [3451, ['has_try_ratio']],
  ])('%d gives %j', (hasTry, kinds) => {
    expect(planned(local(hasTry)).concerns.map(({ kind }) => kind)).toEqual(kinds);
  });

  test('is not brought back by a form that was prefilled before a colleague cleared it', () => {
    const plan = planned(local(2900), local(null), { ...local(2900), prefilled: ['hasTry'] });
    expect(plan.pricing.references.hasTry).toBeUndefined();
  });

  test("measures an override's drift", () => {
    const pinned = { overrides: { gram: { buy: 2950, sell: 3010 } } };
    const { gram } = planned(local(3000), pinned, local(3060)).pricing.overrides;
    expect(gram).toMatchObject({ driftPct: 2, ageing: true });
  });
});

test.each([
  [{ buyTry: 100 }, 'buyTry', 'buy_above_sell'],
  [{ buyTry: -5000 }, 'buyTry', 'price_rounds_to_zero'],
  [{ roundTo: 5000 }, 'roundTo', 'price_rounds_to_zero'],
])('a margin with %j is refused', (part, field, problem) => {
  const { problems } = planned(gold(2600), { margins: { gram: { buyPct: 0, sellPct: 1, ...part } } });
  expect(problems).toEqual([{ field: `margins.gram.${field}`, problem }]);
});
