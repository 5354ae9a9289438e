import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addBracelet, addProduct, lineOf, test } from '../../test/ordering';
import { pay } from '../../test/payer';
import { download, inWindows1254, upload, workbookOf } from '../../test/spreadsheets';

const PATH = '/staff/products.csv';
const HEADINGS = 'code;name;category;grams;purityMilli;laborFeeTry;innerDiameterMm;stock';
const SIZES = [
  { innerDiameterMm: 60, stock: 2 },
  { innerDiameterMm: 62, stock: 3, grams: 20.625 },
];

const send = (shop, file, query = '') => upload(shop.staff, `${PATH}?${query}`, file);
const saved = (rows) => stringify(rows, { delimiter: ';', header: true });
const current = (shop, { id }) => ok(shop.staff.get(`/staff/products/${id}`));
const everything = async (shop) =>
  (await ok(shop.staff.get('/staff/products?limit=100'))).items.sort((a, b) => a.name.localeCompare(b.name));
const sizesOf = ({ sizes }) =>
  sizes.map(({ innerDiameterMm, grams, stock }) => [innerDiameterMm, grams, stock]);
const faultsOf = ({ body }) => body.badLines.map(({ line, column, problem }) => [line, column, problem]);

test('the export has a row for each size, and keeps names and codes as text', async ({ shop }) => {
  const { id } = await addBracelet(shop.staff, SIZES, { code: '00123', name: '=Burma' });
  const coin = await addProduct(shop.staff, {
    category: 'adornment',
    name: 'Çeyrek',
    priceItemId: 'ceyrek',
    visible: false,
  });
  expect((await ok(shop.staff.get(PATH))).split('\r\n')).toEqual([
    `${HEADINGS};visible;description;priceItemId;priceItemQty;id;version`,
    `;Çeyrek;adornment;1;995;100;;5;false;;ceyrek;1;${coin.id};1`,
    `'00123;'=Burma;bracelet;20;916;1500;60;2;true;;;;${id};1`,
    `'00123;'=Burma;bracelet;20,625;916;1500;62;3;true;;;;${id};1`,
    '',
  ]);
  expect((await download(shop.staff, `${PATH}?language=tr`))[0]).toMatchObject({
    'Ürün adı': 'Çeyrek',
    Kategori: 'Ziynet',
    Katalogda: 'Hayır',
  });
});

test('importing an unchanged export changes nothing, whatever the products are', async ({ shop }) => {
  const text = (letters) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength: 1 }).filter((drawn) => drawn.trim() !== '');
  const weight = fc.integer({ min: 1, max: 2_000_000 }).map((milligrams) => milligrams / 1000);
  const size = fc.record({
    innerDiameterMm: fc.integer({ min: 400, max: 900 }).map((tenths) => tenths / 10),
    stock: fc.nat(2000),
    grams: fc.option(weight, { freq: 2 }),
  });
  const anyProduct = fc.record({
    code: fc.option(text("0123-.E=' İı")),
    name: text('=+-@\'";, 01Şı'),
    description: fc.option(text('-=\r\n";ğ ')),
    grams: weight,
    purityMilli: fc.integer({ min: 100, max: 1000 }),
    laborFeeTry: fc.nat(500_000).map((kurus) => kurus / 100),
    stock: fc.nat(2000),
    priceItemId: fc.constantFrom(null, 'ayar22', 'ceyrek'),
    priceItemQty: fc.integer({ min: 1, max: 5 }),
    sizes: fc.option(fc.uniqueArray(size, { selector: (one) => one.innerDiameterMm, maxLength: 3 }), {
      freq: 2,
    }),
  });
  for (const { sizes, ...fields } of fc.sample(anyProduct, { seed: 16, numRuns: 50 })) {
    const kind = sizes
      ? { category: 'bracelet', sizes, visible: sizes.length > 0 }
      : { category: 'jewellery', visible: true };
    await shop.staff.post('/staff/products', { ...fields, ...kind });
  }
  const before = await everything(shop);
  expect(before.length).toBeGreaterThan(40);

  for (const query of ['', '?language=tr', '?language=en']) {
    const report = await ok(send(shop, await ok(shop.staff.get(PATH + query))));
    expect(report).toMatchObject({
      changes: [],
      unchanged: before.length,
      ignoredColumns: [],
      ignoredLines: [],
    });
  }
  expect(await everything(shop)).toEqual(before);
});

test('one table gives the same products however people save it', async ({ shop }) => {
  const plain = [
    HEADINGS,
    'B1;Ajda;bracelet;20,25;916;1500;60;2',
    'B1;Ajda;bracelet;20,875;916;1500;62;3',
    'Z1;Çeyrek;adornment;1,754;916;0;;1200',
  ];
  expect(await ok(send(shop, plain.join('\n')))).toMatchObject({ added: 2, changed: 0 });
  const [bracelet, coin] = await everything(shop);
  expect(bracelet).toMatchObject({
    code: 'B1',
    grams: 20.25,
    purityMilli: 916,
    laborFeeTry: 1500,
    visible: true,
  });
  expect(sizesOf(bracelet)).toEqual([
    [60, null, 2],
    [62, 20.875, 3],
  ]);
  expect(coin).toMatchObject({ category: 'adornment', grams: 1.754, stock: 1200, sizes: [] });

  const forms = [
    plain.join('\r\n').replaceAll(',', '.').replaceAll(';', ','),
    Buffer.from(`\ufeff${plain.join('\r\n').replaceAll(';', '\t')}`, 'utf16le'),
    [
      '\ufeffsep=;',
      'Vitrin listesi;;;',
      '',
      'Sıra;STOK KODU;Ürün Adı;Cinsi;Ağırlık (gr);AYAR;İŞÇİLİK ₺;Ölçü;Adet;',
      ';;;;(gr);;TL;mm;adet;',
      '1; B1 ;Ajda;BİLEZİK;20,25 gr;22 ayar;1.500,00 TL;6,0;2;',
      '2;B1;Ajda;bilezik;20,875;0,916;1.500;62 mm;3,0;',
      ';;;;;;;;;',
      '3;Z1;Çeyrek;Sarrafiye;1,754;22K;0;-;1.200;',
      'Toplam;;;;;;;;1.205;',
      'Fiyatlara KDV dahildir',
    ].join('\r\n'),
    '"Qty","SKU","Product name","Weight","Karat","Labor fee","Size"\n2,B1,Ajda,20.249999999999996,22,"1,500.00",6\n3,B1,Ajda,20.875,916.6,"1,500",6.2\n"1,200",Z1,Çeyrek,1.754E+00,22,0',
    await workbookOf({
      Ürünler: [
        ['Stok kodu', 'Ürün adı', 'Kategori', 'Gram', 'Ayar', 'İşçilik', 'Ölçü', 'Stok'],
        ['B1', 'Ajda', 'Bilezik', 20.25, 22, 1500, 6, 2],
        ['', '', '', 20.875, '', '', 6.2, 3],
        ['Z1', 'Çeyrek', 'Ziynet', 1.754, 22, 0, '', 1200],
      ],
    }),
  ];
  for (const file of forms) expect(await ok(send(shop, file))).toMatchObject({ changes: [], unchanged: 2 });
});

test('the preview lists each change and writes nothing; the import then does just that', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, SIZES, { code: 'B1', description: 'El işi' });
  const bar = await addProduct(shop.staff, { code: 'G1', purityMilli: 999 });
  const file = 'Kod;Ölçü;Stok;Gram;Ayar;İşçilik (TL/gr)\nB1;6,2;1;2,06;22;90\nB1;6,4;4;20;22;90\nG1;;;;24;5';

  const preview = await ok(send(shop, file, 'dryRun=true'));
  expect(preview).toMatchObject({ added: 0, changed: 1, unchanged: 1, ignoredColumns: ['İşçilik (TL/gr)'] });
  expect(preview.changes[0].fields).toEqual([
    { column: 'grams', mm: 62, from: 20.625, to: 2.06 },
    { column: 'stock', mm: 62, from: 3, to: 1 },
    { column: 'grams', mm: 64, from: null, to: 20 },
    { column: 'stock', mm: 64, from: null, to: 4 },
  ]);
  expect(preview.doubtfulWeights).toEqual([
    { line: 2, name: 'Burma Bilezik', grams: 2.06, expected: 20.625 },
  ]);
  expect(await current(shop, bracelet)).toEqual(bracelet);

  expect(await ok(send(shop, file))).toEqual(preview);
  const after = await ok(shop.visitor.get(`/products/${bracelet.id}`));
  expect(sizesOf(after)).toEqual([
    [60, null, 2],
    [62, 2.06, 1],
    [64, null, 4],
  ]);
  expect([after.description, after.laborFeeTry, after.sizes[1].id]).toEqual([
    'El işi',
    1500,
    bracelet.sizes[1].id,
  ]);
  expect(await current(shop, bar)).toEqual(bar);
});

test('every bad line is named, and the good ones are not written either', async ({ shop }) => {
  await addBracelet(shop.staff, SIZES, { code: '007' });
  await addBracelet(shop.staff, SIZES, { code: 'B9' });
  const before = await everything(shop);
  const lines = [
    HEADINGS,
    'A1;Good;jewellery;2,5;14;300;;1',
    'A2;Carat;jewellery;2,5;41;300;;1,5',
    'A3;;watch;abc;14;300;;1',
    'A4;;jewellery;0;14;;;-1',
    ';No code;jewellery;2,5;14;300;;1',
    'B1;Sizes;bracelet;20;22;900;6,2;1',
    'b1;Sizes;bracelet;20;22;950;62;1',
    'B2;No size;bracelet;20;22;900;;1',
    'B3;A date;bracelet;1.754;22;900;6.Şub;1',
    'A5;Ring;jewellery;2,5;14;300;60;1',
    '8,69E+12;Barcode;jewellery;2,5;14;300;;1',
    '7;Lost zeros;bracelet;20;22;900;62;1',
    'A6;Short;jewellery;2,5;300;;1',
    'A7;Long; name;jewellery;2,5;14;300;;1',
    'B9;;jewellery;;;;;',
    '007;;;;;;64;1',
  ];
  const refusal = await send(shop, lines.join('\n'));
  expect([refusal.status, refusal.body.code]).toEqual([400, 'lines_invalid']);
  expect(refusal.body.message).toContain('Line 3: purityMilli "41" must be a carat');
  expect(faultsOf(refusal)).toEqual([
    [3, 'purityMilli', 'not_a_carat'],
    [3, 'stock', 'whole_number'],
    [4, 'category', 'not_a_category'],
    [4, 'grams', 'not_a_number'],
    [5, 'name', 'required'],
    [5, 'grams', 'not_positive'],
    [5, 'laborFeeTry', 'required'],
    [5, 'stock', 'too_small'],
    [6, 'code', 'required'],
    [8, 'laborFeeTry', 'differs'],
    [8, undefined, 'repeated'],
    [9, 'innerDiameterMm', 'required'],
    [10, 'grams', 'ambiguous'],
    [10, 'innerDiameterMm', 'not_a_size'],
    [11, 'innerDiameterMm', 'size_not_allowed'],
    [12, 'code', 'altered_code'],
    [13, 'code', 'altered_code'],
    [14, undefined, 'shifted'],
    [15, undefined, 'shifted'],
    [16, 'innerDiameterMm', 'size_not_allowed'],
    [17, 'grams', 'required'],
  ]);
  expect(await everything(shop)).toEqual(before);
});

test('a file that is no product table is refused with its cause', async ({ shop }) => {
  const refusals = [
    ['', 'file_unreadable'],
    ['Ürün;Gram\nAjda;20', 'file_unreadable'],
    [Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0]), 'file_unreadable'],
    ['Kod;Stok;Stok\nA;1;2', 'column_unclear'],
    [inWindows1254(`${HEADINGS}\nZ1;Çeyrek altın;adornment;1,75;22;0;;1`), 'file_not_utf8'],
    [inWindows1254('Ürün kodu;Gram\nZ1;2'), 'file_not_utf8'],
    [`${HEADINGS}\nA\u0000;Ring;jewellery;2;14;0;;1`, 'lines_invalid'],
    [`code;stock\n${'A;1\n'.repeat(20_001)}`, 'too_large'],
  ];
  for (const [file, code] of refusals) expect((await send(shop, file)).body.code).toBe(code);
});

test('an export from before a sale never restores the stock', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, SIZES);
  const bar = await addProduct(shop.staff, { code: 'G1' });
  const rows = await download(shop.staff, PATH);
  await pay(await (await shop.buyer()).place(lineOf(bracelet)));
  const edited = saved(rows.map((row) => (row.code === 'G1' ? { ...row, stock: 6 } : row)));

  const { status, body } = await send(shop, edited);
  expect([status, body.code]).toEqual([409, 'record_changed']);
  expect(body.outdated).toMatchObject([{ line: 2, fields: [{ column: 'stock', mm: 60, from: 1, to: 2 }] }]);
  expect((await shop.stockOf(bar)).stock).toBe(5);

  expect(await ok(send(shop, edited, 'skipOutdated=true'))).toMatchObject({ changed: 1, skipped: 1 });
  expect([(await shop.stockOf(bracelet)).stock, (await shop.stockOf(bar)).stock]).toEqual([4, 6]);

  await pay(await (await shop.buyer()).place(lineOf(bar)));
  expect(await ok(send(shop, edited, 'skipOutdated=true'))).toMatchObject({ changed: 0, skipped: 2 });
  expect((await shop.stockOf(bar)).stock).toBe(5);
});

test('stock cannot go under what a pending order holds', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, SIZES, { code: 'B1' });
  const order = await (await shop.buyer()).place(lineOf(bracelet));
  const { body } = await send(shop, 'code;size;stock\nB1;62;0\nB1;60;0');
  expect(body.badLines).toEqual([
    { line: 3, column: 'stock', problem: 'stock_held', orderNumbers: [order.number] },
  ]);
});

test('a product gets or changes its code in place, and a copied row makes a new one', async ({ shop }) => {
  const bracelet = await addBracelet(shop.staff, SIZES, { name: 'A' });
  const bar = await addProduct(shop.staff, { name: 'B', code: 'OLD' });
  const [small, large, barRow] = await download(shop.staff, PATH);
  const rows = [
    { ...small, code: 'B1' },
    large,
    { ...barRow, code: 'NEW' },
    { ...large, code: 'B2', name: 'C' },
    { ...barRow, code: 'G2', name: 'D', grams: 2 },
  ];
  expect(await ok(send(shop, saved(rows)))).toMatchObject({ added: 2, changed: 2 });
  expect(await everything(shop)).toMatchObject([
    { id: bracelet.id, code: 'B1', stock: 5 },
    { id: bar.id, code: 'NEW', grams: 1 },
    { code: 'B2', grams: 20.625, stock: 3 },
    { code: 'G2', grams: 2 },
  ]);
  expect(await ok(send(shop, saved(rows)))).toMatchObject({ changes: [], unchanged: 4 });
});

test('the same new file sent twice at once adds each product once', async ({ shop }) => {
  const lines = Array.from({ length: 450 }, (_, index) => `K${index};Kolye ${index};Takı;2,5;14;300;;1`);
  const file = [HEADINGS, ...lines].join('\n');
  const reports = await Promise.all([ok(send(shop, file)), ok(send(shop, file))]);
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 450]);
  expect(new Set((await download(shop.staff, PATH)).map(({ code }) => code)).size).toBe(450);
});
