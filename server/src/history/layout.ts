import { foldForSearch } from '@gold-shop/core/common/language';
import type { Series } from '@gold-shop/core/prices/pricing';
import type { HistoryImportQuery } from '@gold-shop/core/files/historyImport';
import { Refusal } from '../http/refusal';
import type { Row } from './csvRows';
import { readWrittenDate } from './dates';
import { decimalMarkOf, readWrittenNumber, type DecimalMark } from './numbers';

interface Column {
  index: number;
  name: string;
  /** The heading as lower-case words with one space between them. */
  words: string;
}

export interface Layout {
  /** The rows under the headings. */
  body: Row[];
  dateColumn: Column;
  valueColumn: Column;
  /** Empty in a file without any. */
  headings: string[];
  /** In a row with fewer cells, another column's number may stand in the value's place. */
  leastCells: number;
  /** The decimal mark of the table as a whole. */
  decimalMark?: DecimalMark;
}

const SAMPLE_ROWS = 100;
const MAX_COLUMNS = 100;
const MAX_NAME_LENGTH = 120;

const anyOf = (words: string): RegExp => new RegExp(`\\b(?:${words.replaceAll(' ', '|')})\\b`);
const DATE_WORD = anyOf('tarih tarihi date gun day time zaman');
const CLOSE_WORD = anyOf('simdi son kapanis fiyat fiyati deger kur close closing last price value rate');
const NOT_A_CLOSE = anyOf('acilis yuksek dusuk hac hacim fark degisim open high low vol volume change adj');
const SILVER = anyOf('xag\\w* gumus silver');
const GOLD = anyOf('xau\\w* altin gold ons ounce');
const NOT_DOLLARS_PER_OUNCE = anyOf('gram gr kg tl \\w*try \\w*eur euro ceyrek');
const EURO = anyOf('eur eurtry euro avro');
const DOLLAR = anyOf('usd usdtry dolar dolari dollar');
const OTHER_RATE = anyOf('parite parity eurusd gbp sterlin chf jpy cad aud kanada avustralya');

const wordsOf = (heading: string): string =>
  foldForSearch(heading)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

function seriesNamedBy({ words }: Column): Series | 'other' | undefined {
  if (SILVER.test(words) || GOLD.test(words)) {
    if (NOT_DOLLARS_PER_OUNCE.test(words)) return 'other';
    return SILVER.test(words) ? 'xagUsd' : 'xauUsd';
  }
  if (OTHER_RATE.test(words) || (EURO.test(words) && DOLLAR.test(words))) return 'other';
  if (EURO.test(words)) return 'eurTry';
  return DOLLAR.test(words) ? 'usdTry' : undefined;
}

function sole<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** The column that holds the series' daily close, where the headings leave no doubt. */
function obviousColumn(columns: readonly Column[], series: Series): Column | undefined {
  const usable = columns.filter(({ words, name }) => !NOT_A_CLOSE.test(words) && !name.includes('%'));
  const closes = usable.filter(({ words }) => CLOSE_WORD.test(words));
  const named = usable.filter((column) => seriesNamedBy(column) === series);
  if (named.length > 0) return sole(named) ?? sole(named.filter((column) => closes.includes(column)));

  // In a metal's file, "Price (USD)" names the unit and not the dollar's rate.
  const unit = series === 'xauUsd' || series === 'xagUsd' ? 'usdTry' : undefined;
  const close = sole(closes.filter((column) => [undefined, unit].includes(seriesNamedBy(column))));
  return close ?? (columns.length === 1 ? usable.find((column) => !seriesNamedBy(column)) : undefined);
}

function chooseColumn(columns: readonly Column[], { series, column }: HistoryImportQuery): Column {
  const chosen = column
    ? (columns.find(({ name }) => name === column) ??
      sole(columns.filter(({ words }) => words === wordsOf(column))))
    : obviousColumn(columns, series);
  if (chosen) return chosen;
  const names = columns.map(({ name }) => name);
  const cause = column
    ? `No column of numbers is headed "${column}".`
    : `It is unclear which column holds ${series}.`;
  const remedy = names.some((name) => name.includes('\ufffd')) ? 'Save the file as CSV UTF-8, or set' : 'Set';
  throw new Refusal('column_unclear', `${cause} ${remedy} column to one of: ${names.join(', ')}.`, {
    columns: names,
  });
}

/** Titles and export details may stand above the headings, and a damaged row below them. */
function headingIndex(above: readonly Row[], dateIndex: number): number {
  const isHeading = ({ cells }: Row): boolean =>
    cells.some((cell, index) => cell && index !== dateIndex) &&
    !cells.some((cell) => readWrittenDate(cell) ?? readWrittenNumber(cell));
  const backwards = above.filter(isHeading).reverse();
  const heading =
    backwards.find(({ cells }) => DATE_WORD.test(wordsOf(cells[dateIndex] ?? ''))) ?? backwards[0];
  return heading ? above.indexOf(heading) : -1;
}

function columnAt(headings: readonly string[], index: number): Column {
  const heading = headings[index] ?? '';
  const isUnique = heading !== '' && headings.indexOf(heading) === headings.lastIndexOf(heading);
  const label = heading.replace(/[\s\p{Cc}]+/gu, ' ').slice(0, MAX_NAME_LENGTH);
  return { index, name: isUnique ? label : `${label} #${index + 1}`.trim(), words: wordsOf(heading) };
}

function leastCellsOf(rows: readonly Row[], headings: readonly string[], numeric: readonly Column[]): number {
  if (numeric.length < 2) return 0;
  const widths = rows.map(({ cells }) => cells.length).sort((one, other) => one - other);
  const usual = widths[widths.length >> 1] ?? 0;
  if (headings.length === 0) return usual;
  const headed = numeric.filter(({ index }) => headings[index]).map(({ index }) => index + 1);
  return Math.max(Math.min(usual, headings.length), ...headed);
}

const unreadable = (lack: string): Refusal =>
  new Refusal(
    'file_unreadable',
    `The file has no ${lack}. Save it as CSV UTF-8, with a date and a value in each row.`,
  );

export function layoutOf(rows: Row[], query: HistoryImportQuery): Layout {
  const sample = [...new Set([...rows.slice(0, SAMPLE_ROWS), ...rows.slice(-SAMPLE_ROWS)])];
  const width = Math.max(0, ...sample.map(({ cells }) => cells.length));
  if (width > MAX_COLUMNS) throw new Refusal('file_unreadable', `The file has over ${MAX_COLUMNS} columns.`);
  const indexes = Array.from({ length: width }, (_, index) => index);
  const datedBy = indexes.map((index) => sample.filter(({ cells }) => readWrittenDate(cells[index] ?? '')));
  const mostDates = Math.max(0, ...datedBy.map((dated) => dated.length));
  if (mostDates === 0) throw unreadable('column of dates written like 30.12.2026 or 2026-12-30');
  const dateIndex = datedBy.findIndex((dated) => dated.length === mostDates);

  const numbersIn = ({ cells }: Row): ReturnType<typeof readWrittenNumber>[] =>
    cells.map((cell, index) => (index === dateIndex ? undefined : readWrittenNumber(cell)));
  const dataRows = (datedBy[dateIndex] ?? []).filter((row) => numbersIn(row).some(Boolean));
  if (!dataRows[0]) throw unreadable('number beside a date');
  const numbers = dataRows.map(numbersIn);

  const headingAt = headingIndex(
    sample.slice(0, Math.min(sample.indexOf(dataRows[0]), SAMPLE_ROWS)),
    dateIndex,
  );
  const headings = rows[headingAt]?.cells ?? [];
  // A named series counts even when empty, so that its neighbour is never read in its place.
  const candidates = indexes
    .map((index) => columnAt(headings, index))
    .filter((column) => column.index !== dateIndex)
    .filter((column) => seriesNamedBy(column) ?? numbers.some((row) => row[column.index]));
  return {
    body: rows.slice(headingAt + 1),
    dateColumn: columnAt(headings, dateIndex),
    valueColumn: chooseColumn(candidates, query),
    headings,
    leastCells: leastCellsOf(dataRows, headings, candidates),
    decimalMark: decimalMarkOf(numbers.flat()),
  };
}
