import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  adviseSize,
  expandSizeRange,
  orderableMatch,
  ownDiameter,
  plausibleRange,
  readDiameter,
  shopSize,
  stockLevel,
} from './sizes';

const seeded = { seed: 62, numRuns: 500 };
const diameter = fc.integer({ min: 400, max: 900 }).map((tenths) => tenths / 10);
const offer = (stockByDiameter) =>
  Object.entries(stockByDiameter).map(([mm, stock]) => ({ innerDiameterMm: Number(mm), stock }));
const USUAL = offer({ 56: 1, 58: 1, 60: 1, 62: 1, 64: 1, 66: 1 });

describe('a typed diameter', () => {
  test.each([
    ['62', 62],
    ['6,2', 62],
    ['6.2', 62],
    [' 62 mm ', 62],
    ['6,2CM', 62],
    ['6', 60],
    ['6,25', 62.5],
    ['62,5', 62.5],
    ['4', 40],
    ['90', 90],
  ])('%j is %d mm', (text, mm) => {
    expect(readDiameter(text, 'tr')).toEqual({ mm });
    expect(readDiameter(text, 'en')).toEqual({ mm });
  });

  test.each([
    ['', 'required'],
    ['altmış', 'not_a_number'],
    ['58-68', 'not_a_number'],
    ['39,9', 'out_of_range'],
    ['91', 'out_of_range'],
    ['9,1', 'out_of_range'],
    ['-62', 'out_of_range'],
    ['620', 'out_of_range'],
    ['6,2 mm', 'out_of_range'],
    ['62 cm', 'out_of_range'],
    ['62,25', 'too_many_decimals'],
  ])('%j is refused as %s', (text, problem) => {
    expect(readDiameter(text, 'tr')).toEqual({ problem });
  });

  test('is written as shops say it', () => {
    expect([shopSize(62), shopSize(60), shopSize(62.5), shopSize(62, 'en')]).toEqual([
      '6,2',
      '6,0',
      '6,25',
      '6.2',
    ]);
  });

  test('reads back from either spelling', () => {
    fc.assert(
      fc.property(diameter, fc.constantFrom('tr', 'en'), (mm, language) => {
        expect(readDiameter(shopSize(mm), language)).toEqual({ mm });
        expect(readDiameter(String(mm), language)).toEqual({ mm });
      }),
      seeded,
    );
  });
});

describe('a range of sizes', () => {
  test('runs in steps from the smaller end', () => {
    expect(expandSizeRange(58, 68).diameters).toEqual([58, 60, 62, 64, 66, 68]);
    expect(expandSizeRange(63, 58).diameters).toEqual([58, 60, 62]);
    expect(expandSizeRange(60, 60.3, 0.1).diameters).toEqual([60, 60.1, 60.2, 60.3]);
  });

  test.each([
    [38, 60, 2, 'out_of_range'],
    [58, NaN, 2, 'out_of_range'],
    [58, 68, 0, 'bad_step'],
    [58, 68, NaN, 'bad_step'],
    [58, 68, 0.25, 'bad_step'],
    [40, 90, 0.5, 'too_many'],
  ])('%d to %d by %d is %s', (from, to, step, problem) => {
    expect(expandSizeRange(from, to, step)).toEqual({ problem });
  });

  test('stays within its ends, without duplicates or a missing last step', () => {
    fc.assert(
      fc.property(diameter, diameter, fc.constantFrom(1, 2, 2.5, 5), (from, to, step) => {
        const { diameters } = expandSizeRange(from, to, step);
        expect(diameters[0]).toBe(Math.min(from, to));
        expect(new Set(diameters).size).toBe(diameters.length);
        const leftOver = Math.round((Math.max(from, to) - diameters.at(-1)) * 10) / 10;
        expect(leftOver).toBeGreaterThanOrEqual(0);
        expect(leftOver).toBeLessThan(step);
      }),
      seeded,
    );
  });
});

test('stock is in stock, last few or sold out', () => {
  expect([0, 1, 3, 4].map(stockLevel)).toEqual(['sold_out', 'last_few', 'last_few', 'in_stock']);
});

describe('the size guide', () => {
  test.each([
    ['hand', 19, 'cm', 62, 'comfortable'],
    ['hand', 190, 'mm', 62, 'comfortable'],
    ['hand', 18, 'cm', 58, 'exact'],
    ['hand', 18.85, 'cm', 62, 'comfortable'],
    ['bangle', 6.2, 'cm', 62, 'exact'],
    ['bangle', 62.01, 'mm', 64, 'comfortable'],
    ['bangle', 53, 'mm', 56, 'roomy'],
    ['bangle', 51, 'mm', 56, 'loose'],
  ])('%s of %d %s takes %d mm (%s)', (method, value, unit, innerDiameterMm, fit) => {
    expect(adviseSize({ method, value, unit }, USUAL)).toMatchObject({
      kind: 'recommended',
      size: { innerDiameterMm },
      fit,
      soldOut: false,
    });
  });

  test('names a sold-out size, and the next larger one in stock', () => {
    const measure = { method: 'hand', value: 19, unit: 'cm' };
    expect(adviseSize(measure, offer({ 60: 5, 62: 0, 64: 2 }))).toMatchObject({
      size: { innerDiameterMm: 62 },
      soldOut: true,
      alternative: { size: { innerDiameterMm: 64 }, spareMm: 3.5, fit: 'roomy' },
    });
    expect(adviseSize(measure, offer({ 60: 5, 62: 0, 70: 2 })).alternative).toBeUndefined();
  });

  test('says when nothing fits, and which size to ask for', () => {
    expect(adviseSize({ method: 'hand', value: 22, unit: 'cm' }, USUAL)).toMatchObject({
      kind: 'nothing_fits',
      reason: 'too_small',
      usualMm: 72,
      nearest: { innerDiameterMm: 66 },
    });
    expect(adviseSize({ method: 'bangle', value: 45, unit: 'mm' }, USUAL)).toMatchObject({
      kind: 'nothing_fits',
      reason: 'too_large',
      nearest: { innerDiameterMm: 56 },
    });
    expect(adviseSize({ method: 'bangle', value: 60, unit: 'mm' }, []).kind).toBe('nothing_fits');
  });

  test.each([
    ['hand', 19, 'mm', { likelyUnit: 'cm' }],
    ['bangle', 62, 'cm', { likelyUnit: 'mm' }],
    ['bangle', 19, 'cm', { likelyMethod: 'hand' }],
    ['hand', 6.2, 'cm', { likelyMethod: 'bangle' }],
    ['hand', 0, 'cm', {}],
    ['hand', -19, 'cm', {}],
    ['hand', NaN, 'cm', {}],
    ['bangle', 5000, 'mm', {}],
  ])('%s of %d %s is implausible', (method, value, unit, hint) => {
    expect(adviseSize({ method, value, unit }, USUAL)).toEqual({ kind: 'implausible', ...hint });
  });

  test('never recommends a size that the hand cannot pass, nor skips one that it can', () => {
    const sizes = fc.uniqueArray(fc.record({ innerDiameterMm: diameter, stock: fc.nat(2) }), {
      selector: (size) => size.innerDiameterMm,
    });
    fc.assert(
      fc.property(fc.integer({ min: 126, max: 282 }), sizes, (mm, offered) => {
        const advice = adviseSize({ method: 'hand', value: mm, unit: 'mm' }, offered);
        expect(adviseSize({ method: 'hand', value: mm / 10, unit: 'cm' }, offered)).toEqual(advice);
        const smallestPassing = Math.min(
          ...offered.map((size) => size.innerDiameterMm).filter((size) => size * Math.PI >= mm),
        );
        if (advice.kind === 'recommended') expect(advice.size.innerDiameterMm).toBe(smallestPassing);
        else expect(smallestPassing - mm / Math.PI).toBeGreaterThan(6);
      }),
      seeded,
    );
  });
});

describe('acting on the advice', () => {
  const adviceFor = (mm, sizes) => adviseSize({ method: 'bangle', value: mm, unit: 'mm' }, offer(sizes));

  test.each([
    [{ 62: 1, 64: 1 }, 62, 62],
    [{ 62: 0, 64: 1 }, 64, 62],
    [{ 60: 1, 62: 0 }, undefined, 62],
    [{ 61: 1, 62: 1 }, 61, 61],
    [{ 66: 1 }, 66, 62],
    [{ 58: 1 }, undefined, 62],
  ])('60.5 mm with stock %o orders %s and remembers %s', (sizes, toOrder, toRemember) => {
    expect(orderableMatch(adviceFor(60.5, sizes))?.size.innerDiameterMm).toBe(toOrder);
    expect(ownDiameter(adviceFor(60.5, sizes))).toBe(toRemember);
  });

  test.each([
    ['bangle', 'cm', [4, 9]],
    ['hand', 'cm', [12.6, 28.2]],
    ['hand', 'mm', [126, 282]],
  ])('both ends of the range told for a %s in %s are accepted', (method, unit, range) => {
    expect(plausibleRange({ method, unit })).toEqual(range);
    for (const value of range) expect(adviseSize({ method, unit, value }, USUAL).kind).toBe('nothing_fits');
  });
});
