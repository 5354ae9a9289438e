import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inWindows1254, workbookOf } from '../../test/spreadsheets';
import { readSeriesFile } from './seriesFile';

async function read(text, series = 'usdTry', options = {}) {
  const { points, report } = await readSeriesFile(Buffer.from(text), { series, ...options }, '2026-06-01');
  return { points: points.map(({ date, value }) => ({ date, value })), report };
}
const closes = async (...args) =>
  Object.fromEntries((await read(...args)).points.map(({ date, value }) => [date, value]));
const reasons = ({ report }) => report.skippedLines.map(({ line, reason }) => [line, reason]);

test.each([
  [
    'a price site, quoted and newest first',
    '\ufeff"Tarih","Şimdi","Açılış","Fark %"\n"14.05.2026","4.210,75","4.190,00","0,49%"\n"13.05.2026","4.190,00","4.170,10","0,48%"\n',
  ],
  [
    'the same site in English',
    'Date,Price,Open,Vol.,Change %\n05/14/2026,"4,210.75","4,190.00",1.2K,0.49%\n05/13/2026,"4,190.00","4,170.10",,0.48%',
  ],
  [
    'a data service, with binary noise',
    'Date,Open,Close,Adj Close,Volume\n2026-05-13 00:00:00-04:00,1,4189.999999999999545,2,9\n2026-05-14T00:00:00Z,1,4210.75,2,9',
  ],
  [
    'Excel, with a title and several series',
    'sep=;\r\nPiyasa\r\nAlındı;20.05.2026\r\n\r\nTarih;Gram altın;Ons altın;Dolar\r\n13.5.26;6100;4190;45,1\r\n;;;\r\n14.5.26;6150;$4.210,75;45,2\r\n',
  ],
  ['tabs, month names and the date last', 'Price (USD)\tDate\r4190\t13 Mayıs 2026\r4 210,75\tMay 14, 2026\r'],
  ['no headings', '20260513, 4190\n20260514, 4210.75\n'],
  [
    "Excel's Unicode text",
    Buffer.from('\ufeffTarih\tKapanış\r\n13-05-2026\t4190\r\n14-May-26\t4210,75\r\n', 'utf16le'),
  ],
  [
    'readings through the day',
    'Time,XAUUSD\n2026-05-13 5:00 PM,4190\n2026-05-13 9:00 AM,4100\n2026-05-14 09:00,4200\n2026-05-14 17:00,4210.75',
  ],
  [
    'readings with the time in a column of its own',
    'Tarih;Saat;Ons\n13.05.2026;17:00;4190\n13.05.2026;09:00;4100\n14.05.2026;17:00;4210,75',
  ],
  ['weekdays and exponents', 'Date;Close\nWed 13 May 2026;4.19E+03\nThu May 14 2026;4,21075e3'],
  ["Excel's short month names", 'Tarih;Ons\n13.May.26;4190\n14/MAYIS/2026;4210,75'],
  [
    'headings on three rows',
    'Price,Open,Close,Volume\nTicker,GC=F,GC=F,GC=F\nDate,,,\n2026-05-13,4100,4190,7\n2026-05-14,4200,4210.75,8',
  ],
  [
    'merged headings',
    'Tarih;Gümüş;;Altın;\n;Açılış;Kapanış;Açılış;Kapanış\n13.05.2026;60;61;4100;4190\n14.05.2026;61;62;4200;4210,75',
  ],
  [
    'a table in several currencies',
    'day,XAUCHF,gold (GBP),gold (USD)\n2026-05-13,3300,3100,4190\n2026-05-14,3310,3110,4210.75',
  ],
  ['an adjusted close alone', 'Date,Adj Close,Volume\n2026-05-13,4190,7\n2026-05-14,4210.75,8'],
  [
    'a web page, with its invisible marks',
    'Tarih;Ons\n\u200e13.05.2026;\u202a4190\u202c\n14.05.2026\u00a0;4210,75',
  ],
  ['a column with no heading', 'Date,Close\n2026-05-13,4190.00,7\n2026-05-14,4210.75,8'],
])('reads gold from %s', async (_form, text) => {
  expect(await closes(text, 'xauUsd')).toEqual({ '2026-05-13': 4190, '2026-05-14': 4210.75 });
});

test('every line left out has its number and reason', async () => {
  const lines = [
    'Tarih,TP DK USD A YTL,',
    '13.042026,44.80,',
    '14-04-2026,44.91,',
    '15-04-2026,,',
    '31-04-2026,44.95,',
    '16-04-2026,kapalı,',
    '17-04-2026,0,',
    '20-04-2026,44,97',
    '14-04-2026,44.91,',
    '21-04-2026,45.01,',
    '21-04-2026,54.01,',
    '01-06-2026,45.30,',
    ',,',
    'Ortalama,44.96,',
  ];
  const result = await read(lines.join('\n'));
  expect(result.points).toEqual([{ date: '2026-04-14', value: 44.91 }]);
  expect(result.report).toMatchObject({ skipped: 11, column: 'TP DK USD A YTL' });
  expect(result.report.skippedLines[0].text).toContain('13.042026');
  expect(Object.fromEntries(reasons(result))).toEqual({
    2: 'bad_date',
    4: 'no_value',
    5: 'bad_date',
    6: 'bad_number',
    7: 'bad_number',
    8: 'bad_number',
    9: 'repeated_day',
    10: 'repeated_day',
    11: 'repeated_day',
    12: 'not_past',
    14: 'not_data',
  });
});

test.each([
  'Date,Price,Change %\n2026-05-13,4,190.40,0.32%',
  'Date,Close,Note\n2026-05-13,4190,40,',
  'Date,Open,Close\n2026-05-13,4.170,10,4.190,40',
])('a number that commas split in two is skipped, not cut short: %j', async (text) => {
  expect(reasons(await read(text, 'xauUsd'))).toEqual([[2, 'bad_number']]);
});

test.each([
  'Tarih;Dolar;Euro\n13.05.2026;45,1;52,3\n14.05.2026;52,4',
  'Tarih;Dolar;Euro;\n13.05.2026;45,1;52,3;\n14.05.2026;52,4;',
  'Date,Open,Close,Volume,Note\n2026-05-13,45.0,45.1,900,a\n2026-05-14,45.2,800,b',
  'Date,Close,Note,Volume\n2026-05-13,45.1,a,900\n2026-05-14,800',
])('a row that lacks a cell is skipped, not read from the next column: %j', async (text) => {
  const result = await read(text);
  expect(result.points).toEqual([{ date: '2026-05-13', value: 45.1 }]);
  expect(reasons(result)).toEqual([[3, 'missing_cell']]);
});

test('without headings, the other rows show that a cell is missing', async () => {
  const result = await read('13.05.2026;45,1;52,3\n14.05.2026;52,4', 'usdTry', { column: '#2' });
  expect(reasons(result)).toEqual([[2, 'missing_cell']]);
});

test.each([
  'Date,Close,Note\n2026-05-12,45.0,a\n2026-05-13,45.1,b\n2026-05-14,45.2',
  'Date,Open,Close,Note\n2026-05-12,1,45.0,a\n2026-05-13,1,45.1\n2026-05-14,1,45.2',
])('rows may leave out a closing note: %j', async (text) => {
  expect(Object.values(await closes(text))).toEqual([45, 45.1, 45.2]);
});

test.each([
  ['"Tarih","Şimdi"\n', /no column of dates/],
  [
    Buffer.from('Tarih;Düþük;Kapanýþ\n13.05.2026;45,1;45,2', 'latin1'),
    /Save the file as CSV UTF-8, or set column/,
  ],
])('a refusal names its cause: %s', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

test("another series' column is never read in place of the one asked for", async () => {
  expect(await closes('Tarih;Dolar;Euro;EUR/USD\n13.05.2026;45,1;52,3;1,16', 'eurTry')).toEqual({
    '2026-05-13': 52.3,
  });
  expect(reasons(await read('Tarih;Dolar;Euro\n13.05.2026;45,1;', 'eurTry'))).toEqual([[2, 'no_value']]);
  for (const series of ['eurTry', 'xauUsd']) {
    await expect(read('Tarih;Dolar\n13.05.2026;45,1', series)).rejects.toMatchObject({
      code: 'column_unclear',
    });
  }
});

test.each([
  [
    'Tarih;Dolar alış;Dolar satış\n13.05.2026;45,1;45,2',
    { code: 'column_unclear', details: { columns: ['Dolar alış', 'Dolar satış'] } },
    { column: 'DOLAR SATIS' },
    { '2026-05-13': 45.2 },
  ],
  [
    'Tarih;Kur;Kur\n13.05.2026;45,1;45,2',
    { code: 'column_unclear', details: { columns: ['Kur #2', 'Kur #3'] } },
    { column: 'Kur #3' },
    { '2026-05-13': 45.2 },
  ],
  [
    'Date,Close\n03/03/2026,44\n03/04/2026,45',
    { code: 'dates_unclear', details: { fileLine: 3, value: '03/04/2026' } },
    { dateOrder: 'mdy' },
    { '2026-03-03': 44, '2026-03-04': 45 },
  ],
  [
    'Date;Close\n2026-05-13;45.125',
    { code: 'numbers_unclear', details: { fileLine: 2, value: '45.125' } },
    { decimalMark: 'point' },
    { '2026-05-13': 45.125 },
  ],
])('%j is refused until the doubt is settled', async (text, refusal, option, expected) => {
  await expect(read(text)).rejects.toMatchObject(refusal);
  expect(await closes(text, 'usdTry', option)).toEqual(expected);
});

test('the rest of the file settles a doubtful date or number', async () => {
  expect(await closes('Date;Close\n03/04/2026;45.125\n13/04/2026;45.2')).toEqual({
    '2026-04-03': 45.125,
    '2026-04-13': 45.2,
  });
  expect(await closes('Tarih;Son;Açılış\n03.04.2026;4.190;4.170,5', 'xauUsd')).toEqual({
    '2026-04-03': 4190,
  });
});

test.each([
  '',
  'Tarih;Dolar\n',
  'Tarih\n13.05.2026',
  'PK\u0003\u0004\u0000',
  'Tarih,Dolar\n13.05.2026,45\n"14.05.2026,45',
])('%j is refused as unreadable', async (text) => {
  await expect(read(text)).rejects.toMatchObject({ code: 'file_unreadable' });
});

test('dates that Excel rewrote in the wrong order are asked about, and only they follow the answer', async () => {
  const american = 'Date;Close\n05.02.2026;45.3\n05.01.2026;45.2\n04/30/2026;45.1';
  const right = { '2026-04-30': 45.1, '2026-05-01': 45.2, '2026-05-02': 45.3 };
  const turkishInAmericanExcel = await workbookOf({
    Kur: [
      ['30/04/2026', 45.1],
      [new Date('2026-01-05'), 45.2],
      [new Date('2026-02-05'), 45.3],
    ],
  });
  for (const file of [american, turkishInAmericanExcel]) {
    await expect(read(file)).rejects.toMatchObject({ code: 'dates_unclear', details: { fileLine: 2 } });
    expect(await closes(file, 'usdTry', { dateOrder: 'mdy' })).toEqual(right);
  }
  expect(await closes('Tarih;Kur\n30/04/2026;45,1\n01.05.2026;45,2\n2026-05-02;45,3')).toEqual(right);
});

test('in a table of what one euro buys, no column is taken for a lira rate', async () => {
  for (const series of ['usdTry', 'eurTry']) {
    await expect(read('Date,USD,JPY,TRY\n2026-05-13,1.16,181.2,52.3', series)).rejects.toMatchObject({
      code: 'column_unclear',
      details: { columns: ['USD', 'JPY', 'TRY'] },
    });
  }
});

test('buying and selling under one merged heading are asked about by their full names', async () => {
  const text = 'Tarih;Dolar;;Euro;\n;Alış;Satış;Alış;Satış\n13.05.2026;45,1;45,2;52,3;52,4';
  await expect(read(text, 'eurTry')).rejects.toMatchObject({
    details: { columns: ['Dolar Alış', 'Dolar Satış', 'Euro Alış', 'Euro Satış'] },
  });
  expect(await closes(text, 'eurTry', { column: 'Euro Satış' })).toEqual({ '2026-05-13': 52.4 });
});

test.each([
  ['Tarih;Kur\n13.052026;45,1\n14.052026;45,2', 2, '13.052026'],
  ['2026 kurları\n\nKur,Tarih\n45.1,46155', 4, '46155'],
])('a file with no readable date names the first: %j', async (text, fileLine, value) => {
  await expect(read(text)).rejects.toMatchObject({
    code: 'file_unreadable',
    message: expect.stringContaining(`Line ${fileLine}: "${value}"`),
    details: { fileLine, value },
  });
});

test('Turkish month names are all read, or the file is refused with how to save it', async () => {
  const text = 'Tarih;Kapanış\n7.Oca.26;43,1\n7 Şub 2026;43,6\n7 Ağu 2025;40,7';
  expect(await closes(text)).toEqual({ '2025-08-07': 40.7, '2026-01-07': 43.1, '2026-02-07': 43.6 });
  await expect(read(inWindows1254(text))).rejects.toMatchObject({
    code: 'file_not_utf8',
    message: expect.stringMatching(/^Line 3 .* CSV UTF-8 or \.xlsx/),
  });
  expect(await closes(inWindows1254('Tarih;Kapanış\n07.02.2026;43,6'))).toEqual({ '2026-02-07': 43.6 });
});

test("a workbook's dates and numbers need no question, and its lines keep their numbers", async () => {
  const rows = [['Dolar kuru'], [], ['Tarih', 'Kur'], [new Date('2026-03-04'), 45.125], ['5.032026', 45.2]];
  const result = await read(await workbookOf({ Kur: rows }));
  expect(result.points).toEqual([{ date: '2026-03-04', value: 45.125 }]);
  expect(reasons(result)).toEqual([[5, 'bad_date']]);
});

const daily = (values) =>
  ['Tarih;Kur', ...values.map((value, day) => `${day + 1}.05.2026;${value}`)].join('\n');

test.each([
  [[45.1, 452, 45.3], [3]],
  [
    [4.51, 45.2, 45.3, 45.4, 455],
    [2, 6],
  ],
  [
    [45, 45, 45, 450, 451, 45, 45, 45],
    [5, 6],
  ],
  [[14.4, 14.8, 15.6, 16.4, 13.5, 12.4, 11.3, 10.7], []],
])('in %j the outliers are on lines %j', async (values, lines) => {
  const result = await read(daily(values));
  expect(reasons(result)).toEqual(lines.map((line) => [line, 'outlier']));
  expect(result.points).toHaveLength(values.length - lines.length);
});

const inWords = (locale, month) => (date) =>
  date.toLocaleDateString(locale, { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' });
const DATE_FORMS = {
  iso: (date) => date.toISOString().slice(0, 10),
  instant: (date) => date.toISOString(),
  dotted: (date) => date.toLocaleDateString('tr', { timeZone: 'UTC' }),
  turkish: inWords('tr', 'long'),
  turkishShort: inWords('tr', 'short'),
  excelShort: (date) => inWords('tr', 'short')(date).replace(/ (20)?/g, '.'),
  american: inWords('en-US', 'short'),
  british: inWords('en-GB', 'short'),
};

test('the same table gives the same closes however it is saved', async () => {
  const anyTable = fc.integer({ min: 1, max: 9_999_99 }).chain((lowest) =>
    fc.dictionary(
      fc
        .date({ min: new Date('2001-01-01'), max: new Date('2026-05-31'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
      // Close enough together that none is an outlier.
      fc.integer({ min: lowest, max: Math.floor(lowest * 1.4) }).map((cents) => cents / 100),
      { minKeys: 1, noNullPrototype: true },
    ),
  );
  const anyForm = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    locale: fc.constantFrom('tr', 'en'),
    useGrouping: fc.boolean(),
    dateForm: fc.constantFrom(...Object.keys(DATE_FORMS)),
    title: fc.constantFrom([], [['Günlük kurlar']], [['Kaynak', 'Örnek'], []]),
    dateLast: fc.boolean(),
    quoteAll: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      anyTable,
      anyForm,
      async (table, { delimiter, lineEnd, locale, useGrouping, dateForm, title, dateLast, quoteAll }) => {
        const rows = Object.entries(table).map(([date, value]) => [
          DATE_FORMS[dateForm](new Date(date)),
          value.toLocaleString(locale, { useGrouping, minimumFractionDigits: 2 }),
        ]);
        const quoted = (cell) => (quoteAll || cell.includes(delimiter) ? `"${cell}"` : cell);
        const ordered = [['Tarih', 'Değer'], ...rows].map((cells) => (dateLast ? cells.toReversed() : cells));
        const text = [...title, ...ordered].map((cells) => cells.map(quoted).join(delimiter)).join(lineEnd);
        expect(await closes(text)).toEqual(table);
      },
    ),
    { seed: 365, numRuns: 200 },
  );
});
