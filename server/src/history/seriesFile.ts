import type { DecimalMark, HistoryImportQuery, SkippedLine } from '@gold-shop/core/files/historyImport';
import { Refusal } from '../http/refusal';
import { inBatches } from '../spreadsheet/batches';
import { readWrittenDate } from '../spreadsheet/dates';
import { readWrittenNumber } from '../spreadsheet/numbers';
import {
  cellAt,
  excerptOf,
  hasBrokenLetters,
  notUtf8,
  openSpreadsheet,
  type Row,
} from '../spreadsheet/reader';
import { dayReaderFor, type DatedRow } from './dateOrder';
import { layoutOf, type Layout } from './layout';
import { isOutlier, type FilePoint } from './plausibility';
import { readSeriesRow, type Reading } from './seriesRow';

interface Skips {
  skipped: number;
  skippedLines: SkippedLine[];
}

/** Each day's latest reading. It is `disputed` if another of the same moment disagrees. */
type Closes = Map<string, Reading & { disputed?: boolean }>;

// A central bank's table may begin with decades of days that have no value.
const LAYOUT_ROWS = 30_000;
const ROWS_PER_BATCH = 500;
const MAX_SKIPS_LISTED = 10_000;
const MAX_OUTLIERS_LISTED = 1000;

function skip(skips: Skips, { line, cells }: Row, reason: SkippedLine['reason']): void {
  skips.skipped++;
  const room = MAX_SKIPS_LISTED + (reason === 'outlier' ? MAX_OUTLIERS_LISTED : 0);
  if (skips.skippedLines.length >= room) return;
  skips.skippedLines.push({ line, reason, text: excerptOf(cells.filter(Boolean).join(' | ')) });
}

/** Skipping such a row would lose every day of the months whose names have Turkish letters. */
function refuseBrokenFigures({ line, cells }: Row): void {
  if (!cells.some((cell) => hasBrokenLetters(cell) && /\d/.test(cell))) return;
  if (cells.some((cell) => readWrittenNumber(cell) ?? readWrittenDate(cell))) throw notUtf8(line);
}

async function firstRowsOf(rows: AsyncIterator<Row>): Promise<Row[]> {
  const first: Row[] = [];
  while (first.length < LAYOUT_ROWS) {
    const next = await rows.next();
    if (next.done) break;
    refuseBrokenFigures(next.value);
    first.push(next.value);
  }
  return first;
}

function keepLatest(closes: Closes, day: string, reading: Reading, skips: Skips): void {
  const held = closes.get(day);
  const isLater = !held || reading.date.seconds > held.date.seconds;
  if (isLater) closes.set(day, reading);
  if (!held) return;
  skip(skips, (isLater ? held : reading).row, 'repeated_day');
  const agree = reading.number.point === held.number.point || reading.number.comma === held.number.comma;
  if (reading.date.seconds === held.date.seconds && (!agree || 'disputed' in reading)) held.disputed = true;
}

function decimalMarkFor(readings: readonly Reading[], proven: Set<DecimalMark>, layout: Layout): DecimalMark {
  const mark = proven.size > 1 ? undefined : ([...proven][0] ?? layout.decimalMark);
  const doubtful = readings.find(({ number }) => number.comma !== number.point)?.row;
  if (mark || !doubtful) return mark ?? 'point';
  const [fileLine, value] = [doubtful.line, cellAt(doubtful, layout.valueColumn.index)];
  const message = `Line ${fileLine}: the mark in "${value}" may be a decimal or a thousands mark. Set decimalMark to comma or point.`;
  throw new Refusal('numbers_unclear', message, { fileLine, value });
}

interface Scan {
  layout: Layout;
  /** The first row with each written date, and the latest reading of it. */
  dates: DatedRow[];
  readings: Reading[];
  provenMarks: Set<DecimalMark>;
}

/** Goes through the file once and keeps one row for each written date, so memory grows with days and not rows. */
async function scan(file: Buffer, query: HistoryImportQuery, skips: Skips): Promise<Scan> {
  const { rows, delimiter } = await openSpreadsheet(file, query.sheet, readWrittenDate);
  const firstRows = await firstRowsOf(rows);
  const layout = layoutOf(firstRows, query);
  const dates = new Map<string, DatedRow>();
  const closes: Closes = new Map();
  const provenMarks = new Set<DecimalMark>();

  const take = (row: Row): void => {
    if (row.line <= layout.headingLine) return;
    refuseBrokenFigures(row);
    const reading = readSeriesRow(row, layout, delimiter);
    const { date } = reading;
    const written = `${date?.day}${date?.separator}${date?.month} ${date?.year}`;
    if (date && !dates.has(written)) dates.set(written, { row, date });
    if ('reason' in reading) return skip(skips, row, reading.reason);
    if (reading.number.proves) provenMarks.add(reading.number.proves);
    keepLatest(closes, written, reading, skips);
  };
  await inBatches(firstRows.splice(0), ROWS_PER_BATCH, (batch) => batch.forEach(take));
  for await (const row of rows) take(row);
  return { layout, dates: [...dates.values()], readings: [...closes.values()], provenMarks };
}

/** Reads one series' daily closes, oldest first, and refuses the file where that would take a guess. */
export async function readSeriesFile(
  file: Buffer,
  query: HistoryImportQuery,
  today: string,
): Promise<{ points: FilePoint[]; report: Skips & { column: string } }> {
  const skips: Skips = { skipped: 0, skippedLines: [] };
  const { layout, dates, readings, provenMarks } = await scan(file, query, skips);
  const dayOf = dayReaderFor(dates, layout.dateColumn, query.dateOrder);
  const mark = query.decimalMark ?? decimalMarkFor(readings, provenMarks, layout);

  const closes: Closes = new Map();
  await inBatches(readings, ROWS_PER_BATCH, (batch) => {
    for (const reading of batch) {
      const day = dayOf(reading.date)?.toISOString().slice(0, 10);
      if (day && day < today) keepLatest(closes, day, reading, skips);
      else skip(skips, reading.row, day ? 'not_past' : 'bad_date');
    }
  });

  const days: (FilePoint & { row: Row })[] = [];
  await inBatches([...closes], ROWS_PER_BATCH, (batch) => {
    for (const [date, { row, number, disputed }] of batch) {
      if (disputed) skip(skips, row, 'repeated_day');
      else days.push({ date, time: Date.parse(date), value: number[mark], line: row.line, row });
    }
  });
  const outliers = new Set(days.sort((one, other) => one.time - other.time).filter(isOutlier));
  for (const { row } of outliers) skip(skips, row, 'outlier');
  skips.skippedLines.sort((one, other) => one.line - other.line);
  return {
    points: days.filter((day) => !outliers.has(day)),
    report: { ...skips, column: layout.valueColumn.name },
  };
}
