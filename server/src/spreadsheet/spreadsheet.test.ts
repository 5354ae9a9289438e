import fc from 'fast-check';
import Fastify from 'fastify';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { workbookOf } from '../../test/spreadsheets';
import { openSpreadsheet, plainText } from './reader';
import { sendSpreadsheet } from './writer';

async function read(file, sheet) {
  const all = [];
  const { rows } = await openSpreadsheet(Buffer.from(file), sheet, (cell) => cell === 'heading');
  for await (const { line, cells } of rows) all.push([line, ...cells]);
  return all;
}

function send(batches) {
  return Fastify()
    .get('/', (_request, reply) => sendSpreadsheet(reply, 'table.csv', ['heading', 'heading'], batches))
    .inject('/');
}

async function write(rows) {
  async function* once() {
    yield rows;
  }
  return (await send(once())).rawPayload;
}

/** A small workbook, with its sheet's XML rewritten. */
async function workbookWith(change) {
  const files = unzipSync(await workbookOf({ Sheet: [['a', 1]] }));
  const path = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...files, [path]: strToU8(change(strFromU8(files[path]))) }, { level: 1 }));
}

test('a file is written as Turkish Excel expects it', async () => {
  const file = await write([
    ['Çeyrek; yeni', 1.754],
    [new Date('2026-05-13T21:30:00Z'), null],
  ]);
  expect(file.toString()).toBe('\ufeffheading;heading\r\n"Çeyrek; yeni";1,754\r\n2026-05-14 00:30:00;\r\n');
});

test('text that Excel would run or convert is marked as text, and other text is not', async () => {
  const marked = [
    '=1+1',
    '+905320000000',
    '-A1',
    '@SUM(A1)',
    '＝1',
    '00123',
    '8690000000001',
    '1E5',
    '3-12',
    '1.10',
    'MAR-22',
    '5 Şub',
    'TRUE',
    "'x",
  ];
  const plain = ['B-22', '12345', '3’lü Burma', 'Mart', 'a=b'];
  const lines = (await write([...marked, ...plain].map((text) => [text])))
    .toString()
    .split('\r\n')
    .slice(1, -1);
  expect(lines).toEqual([...marked.map((text) => `'${text}`), ...plain]);
});

test('any text comes back from a written file as it went in', async () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'=+-@\'";,|\t\n\r .0159EİışĞ😀') });
  const texts = fc.sample(anyText, { seed: 16, numRuns: 2000 }).map(plainText);
  const rows = await read(await write(texts.map((text) => ['heading', text])));
  expect(rows.slice(1).map(([, , text]) => text)).toEqual(texts);
});

test('a failure before the first row is an error reply, and a later one breaks the download', async () => {
  async function* failingAfter(batches) {
    yield* batches;
    throw new Error('The database is down');
  }
  expect((await send(failingAfter([]))).statusCode).toBe(500);
  await expect(send(failingAfter([[['a']]]))).rejects.toThrow();
});

test('rows are numbered as a spreadsheet shows them', async () => {
  expect(await read('heading;b\n\n;\n"two\r\nlines";1\nlast;2')).toEqual([
    [1, 'heading', 'b'],
    [4, 'two\nlines', '1'],
    [5, 'last', '2'],
  ]);
  await expect(read('heading;b\n\n1;2\n"open;3\n4;5')).rejects.toMatchObject({ details: { fileLine: 4 } });
});

test('of several sheets none is guessed, and empty ones do not count', async () => {
  const file = await workbookOf({ Boş: [], Dolar: [[0.1 + 0.2]], Euro: [['=x', true]] });
  await expect(read(file)).rejects.toMatchObject({
    code: 'sheet_unclear',
    details: { sheets: ['Dolar', 'Euro'] },
  });
  expect(await read(file, 'Euro')).toEqual([[1, '=x', 'true']]);
  expect(await read(await workbookOf({ Boş: [], Dolar: [[0.1 + 0.2]] }))).toEqual([[1, '0.3']]);
});

test.each([
  ['17 MB of XML', (xml) => xml + ' '.repeat(17 * 1024 * 1024)],
  [
    'a cell in the far corner',
    (xml) => xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
  ],
])('a small workbook that unpacks to %s is refused', async (_kind, change) => {
  const file = await workbookWith(change);
  expect(file.length).toBeLessThan(100_000);
  await expect(read(file)).rejects.toMatchObject({ code: 'too_large' });
});

test('a cut-off workbook, or another kind of archive, is refused as unreadable', async () => {
  for (const file of [(await workbookWith(String)).subarray(0, 500), zipSync({ 'a.txt': strToU8('a') })]) {
    await expect(read(file)).rejects.toMatchObject({ code: 'file_unreadable' });
  }
});
