import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchFor, searchTextOf } from './search';

const product = (name, category, grams, purityMilli, more) => ({
  name,
  category,
  grams,
  purityMilli,
  sizes: [],
  ...more,
});
const PRODUCTS = [
  product("3'lü Burma", 'bracelet', 38, 916, { code: 'BLZ-014', sizes: [{ grams: 38 }, { grams: 39.25 }] }),
  product('5’li Ajda', 'bracelet', 12.5, 585),
  product('Trabzon Bileziği', 'bracelet', 11, 916),
  product('Çeyrek Altın', 'adornment', 1.754, 916),
  product('Ata Lira', 'adornment', 7.216, 916),
  product('1 Gram Külçe', 'packaged_gram', 1, 995),
  product('2,5 gr Külçe', 'packaged_gram', 2.5, 995),
  product('Tektaş Yüzük', 'jewellery', 2.1, 750),
  product('Damla Kolye', 'jewellery', 4, 585),
];
const BRACELETS = ["3'lü Burma", '5’li Ajda', 'Trabzon Bileziği'];

test.each([
  [
    ['burma bileziği', 'burma bilezigi', '3’lü', '3lü', "3'LÜ", '3 lü', 'burmalar', '39,25 gr'],
    ["3'lü Burma"],
  ],
  [['BLZ-014', 'blz014', 'blz 014', '014', 'burma blz'], ["3'lü Burma"]],
  [["5'li", '14 ayar bilezik', '12.5g'], ['5’li Ajda']],
  [['bilezikler', 'bilezikleri', 'altın bilezik', 'bilezik altın', 'gold bracelets'], BRACELETS],
  [
    ['22 ayar bilezik', '22ayar altın bilezik', '916 bilezik', '22k bilezik'],
    ["3'lü Burma", 'Trabzon Bileziği'],
  ],
  [['çeyrek altını', 'ceyrek altini', 'çeyreği', '1,75 gr'], ['Çeyrek Altın']],
  [['ata altın', 'ata lirası'], ['Ata Lira']],
  [['1gr', '1 gram', '1 gr altın', '1,00 g', '1 gramlık külçe'], ['1 Gram Külçe']],
  [['2.5', '2,5', '2.50 gram'], ['2,5 gr Külçe']],
  [['yüzüğü', 'yuzugu', 'YÜZÜKLER', 'altın yüzük', '18 ayar altın', 'tekt'], ['Tektaş Yüzük']],
  [['damla kolyesi', 'kolyeler'], ['Damla Kolye']],
  [['%', '-', "'", '8 ayar', 'küpe', '3 gr'], []],
])('each of %j finds %j', (queries, names) => {
  for (const query of queries) {
    const found = PRODUCTS.filter((each) => searchFor(query)(searchTextOf(each)));
    expect(
      found.map(({ name }) => name),
      query,
    ).toEqual(names);
  }
});

test('a product is found by its own name and by its own code', () => {
  const text = fc.stringMatching(/^[a-zçğıöşüİI0-9][a-zçğıöşüİI0-9 '’.,/-]{0,20}$/);
  fc.assert(
    fc.property(text, text, (name, code) => {
      const indexed = searchTextOf(product(name, 'jewellery', 3, 585, { code }));
      expect([searchFor(name)(indexed), searchFor(code)(indexed)]).toEqual([true, true]);
    }),
    { seed: 16, numRuns: 1000 },
  );
});
