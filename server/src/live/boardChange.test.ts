import { percentChange } from '@gold-shop/core/common/decimal';
import { applyChange } from '@gold-shop/core/prices/live';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROW } from '../../../core/test/rows';
import { changeBetween } from './boardChange';

const price = fc.constantFrom(48.4412, 2969.31, 3000, 216_498.26);
const figures = fc
  .record({ buy: price, sell: price, prevClose: price, dayLow: fc.option(price), dayHigh: fc.option(price) })
  .map((drawn) => ({ ...drawn, changePct: percentChange(drawn.sell, drawn.prevClose) }));
const itemOf = (row) =>
  fc
    .tuple(
      figures,
      fc.constantFrom('2026-09-04T09:00:00.000Z', '2026-09-04T09:00:05.000Z'),
      fc.constantFrom('derived', 'manual'),
      row.id === 'ons' ? fc.option(figures, { freq: 10 }) : fc.constant(null),
    )
    .map(([lira, updatedAt, source, usd]) => ({ ...row, ...lira, updatedAt, source, ...(usd && { usd }) }));
const rows = [ROW.gram, ROW.ons, { ...ROW.ata, id: 'constructor' }];
const board = fc
  .record({
    items: fc.tuple(...rows.map((row) => fc.option(itemOf(row), { freq: 15 }))),
    gramUsd: fc.option(price),
    name: fc.constantFrom('Örnek', 'Başka'),
  })
  .map(({ items, gramUsd, name }) => ({ rows, items: items.filter(Boolean), gramUsd, shop: { name } }));

test('any change, sent as JSON, turns the old board into exactly the new one', () => {
  let short = 0;
  fc.assert(
    fc.property(board, board, (before, after) => {
      const change = JSON.parse(JSON.stringify(changeBetween(before, after)));
      expect(applyChange(before, change)).toEqual(after);
      expect(changeBetween(after, after)).toEqual({});
      if (change.prices) short++;
    }),
    { seed: 14, numRuns: 500 },
  );
  expect(short).toBeGreaterThan(200);
});
