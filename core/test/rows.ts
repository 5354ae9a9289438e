// A new shop's rows, for tests without a database. server/src/prices/boardRows.test.ts holds them to the migration.
const SEEDED = [
  ['has', 'Has altın', 'Pure gold', 'gold', 1, 1000, -0.5, 1],
  ['gram', 'Gram altın', 'Gram gold', 'gold', 1, 995, -0.5, 2],
  ['ayar22', '22 ayar', '22 carat', 'gold', 1, 916, -1, 4],
  ['ceyrek', 'Çeyrek', 'Quarter', 'coin', 1.754, 916, -0.5, 2.5],
  ['yarim', 'Yarım', 'Half', 'coin', 3.508, 916, -0.5, 2.5],
  ['tam', 'Tam', 'Full', 'coin', 7.016, 916, -0.5, 2.5],
  ['ata', 'Ata', 'Ata', 'coin', 7.216, 916, -0.5, 2.5],
  ['gremse', 'Gremse', 'Gremse', 'coin', 17.54, 916, -0.5, 2.5],
  ['ons', 'Ons altın', 'Gold ounce', 'fx_metal', 31.1035, 1000, -0.01, 0.01],
  ['gumus', 'Gümüş', 'Silver', 'fx_metal', 1, 1000, -3, 5],
  ['usd', 'Dolar', 'US dollar', 'fx_metal', null, null, -0.25, 0.25],
  ['eur', 'Euro', 'Euro', 'fx_metal', null, null, -0.25, 0.25],
];

export const ROWS = SEEDED.map(([id, name, nameEn, group, unitGrams, purityMilli], position) => {
  return { id, name, nameEn, group, unitGrams, purityMilli, visible: true, position };
});
export const ROW = Object.fromEntries(ROWS.map((row) => [row.id, row]));
export const ITEM_IDS = Object.keys(ROW);
export const DEFAULT_MARGINS = Object.fromEntries(
  SEEDED.map((row) => [row[0], { buyPct: row[6], sellPct: row[7] }]),
);

/** A price with its row's facts, as the board lists it. */
export const withFacts = (price) => ({ ...ROW[price.id], ...price });

/** A thirteenth row, first among the coins. It buys at 19,102.72 and sells at 19,874.55 with the tests' references. */
export const RESAT = {
  id: 'resat',
  name: 'Reşat',
  nameEn: 'Reshad',
  group: 'coin',
  unitGrams: 7.2,
  purityMilli: 916,
  position: 2,
  defaultMargin: { buyPct: -1, sellPct: 3 },
};
