import { weightDoubts } from '@gold-shop/core/catalogue/weightDoubts';
import { describeProblem } from '@gold-shop/core/common/problems';
import {
  isSheetProblem,
  SHEET_PROBLEM_TEXTS,
  type BadLine,
  type ProductImportQuery,
  type ProductImportReply,
  type SheetChange,
} from '@gold-shop/core/files/productSheet';
import type { Queryable } from '../db/database';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { inBatches } from '../spreadsheet/batches';
import { lockCatalogue, lockProducts } from './editing';
import { protectHeldPieces } from './heldPieces';
import { offeredSizes, readProducts, type ProductRecord } from './records';
import { changesBetween } from './spreadsheetChanges';
import { readProductSheet, type ProductSheet } from './spreadsheetFile';
import { groupLines, type LineGroup } from './spreadsheetMatching';
import { mergeLines } from './spreadsheetMerge';
import { writeProducts, type ProductWrite } from './writing';

interface Plan extends Pick<ProductImportReply, 'unchanged' | 'changes' | 'doubtfulWeights'> {
  writes: ProductWrite[];
  faults: BadLine[];
  outdated: SheetChange[];
}

const PRODUCTS_PER_STATEMENT = 100;
const MAX_LISTED = 1000;
const MAX_IN_MESSAGE = 20;

const firstByLine = <Entry extends { line: number }>(entries: Entry[]): Entry[] =>
  entries.sort((one, other) => one.line - other.line).slice(0, MAX_LISTED);

async function heldFault(
  db: Queryable,
  { lines }: LineGroup,
  { current, input }: ProductWrite,
): Promise<BadLine[]> {
  try {
    if (current) await protectHeldPieces(db, current, input);
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const heldOf = (mm?: number): number =>
      current?.sizes.find((size) => size.innerDiameterMm === mm)?.held ?? 0;
    const { line } =
      lines.find(({ values }) => Number(values.stock) < heldOf(values.innerDiameterMm)) ?? lines[0];
    return [{ line, column: 'stock', problem: 'stock_held', orderNumbers: error.details.orderNumbers }];
  }
}

async function addToPlan(
  plan: Plan,
  db: Queryable,
  sheet: ProductSheet,
  group: LineGroup,
  current?: ProductRecord,
): Promise<void> {
  const { id, lines } = group;
  const { input, faults } = mergeLines(group, current, sheet.headings);
  if (!input) return void plan.faults.push(...faults);

  const before = current && { ...current, sizes: offeredSizes(current) };
  const fields = changesBetween(before, input);
  if (fields.length === 0) return void plan.unchanged++;

  const { name } = input;
  const change = { line: lines[0].line, code: input.code ?? null, name, isNew: !current, fields };
  const isOutdated = lines.some(
    ({ values }) =>
      current && 'version' in values && values.version !== current.version && (values.id ?? id) === id,
  );
  if (isOutdated) return void plan.outdated.push(change);

  const write = { id, input, current };
  plan.writes.push(write);
  plan.changes.push(change);
  plan.faults.push(...(await heldFault(db, group, write)));
  for (const { mm, grams, expected } of weightDoubts(input, before)) {
    const { line } = lines.find(({ values }) => values.innerDiameterMm === mm) ?? lines[0];
    plan.doubtfulWeights.push({ line, name, grams, expected });
  }
}

function describeFault({ line, column, value, problem, limit, otherLine, orderNumbers }: BadLine): string {
  const field = [`Line ${line}${column ? `: ${column}` : ''}`, value && `"${value}"`]
    .filter(Boolean)
    .join(' ');
  if (!isSheetProblem(problem)) return describeProblem({ field, problem, limit });
  const text = SHEET_PROBLEM_TEXTS[problem];
  return `${field} ${text.replace('{otherLine}', String(otherLine)).replace('{orderNumbers}', String(orderNumbers))}`;
}

/** What the sheet would change. Refuses it for a bad line, and for a product that changed since its export. */
async function planImport(
  db: Queryable,
  sheet: ProductSheet,
  { dryRun, skipOutdated }: ProductImportQuery,
): Promise<Plan> {
  const groups = (await groupLines(db, sheet.lines))
    .filter(({ lines }) => lines.every(({ faults }) => faults.length === 0))
    // Orders lock products by id too, so the two cannot deadlock.
    .sort((one, other) => (one.id < other.id ? -1 : 1));
  const faults = sheet.lines.flatMap((line) => line.faults);
  const plan: Plan = { faults, writes: [], changes: [], outdated: [], doubtfulWeights: [], unchanged: 0 };

  await inBatches(groups, PRODUCTS_PER_STATEMENT, async (batch) => {
    const ids = batch.filter(({ exists }) => exists).map(({ id }) => id);
    const records = ids.length > 0 ? await (dryRun ? readProducts : lockProducts)(db, ids) : [];
    const byId = new Map(records.map((record) => [record.id, record]));
    for (const group of batch) await addToPlan(plan, db, sheet, group, byId.get(group.id));
  });

  if (faults.length > 0) {
    const badLines = firstByLine(faults);
    const listed = badLines.slice(0, MAX_IN_MESSAGE).map(describeFault).join('. ');
    throw new Refusal('lines_invalid', `Nothing was saved. ${listed}.`, { badLines });
  }
  if (plan.outdated.length > 0 && !skipOutdated) {
    const outdated = firstByLine(plan.outdated);
    const listed = outdated.slice(0, MAX_IN_MESSAGE).map(({ line, name }) => `${name} (line ${line})`);
    const message = `Sold or edited since this file was exported: ${listed.join(', ')}. Export again, or set skipOutdated=true.`;
    throw new Refusal('record_changed', message, { outdated });
  }
  return plan;
}

/** Writes all of a spreadsheet's changes or none. A dry run gives the same answer and writes nothing. */
export async function importProducts(
  { db, transact, board, now }: Services,
  file: Buffer,
  query: ProductImportQuery,
): Promise<ProductImportReply> {
  const sheet = await readProductSheet(file, query.sheet, (await board.get()).rows);
  const { changes, unchanged, outdated, doubtfulWeights } = query.dryRun
    ? await planImport(db, sheet, query)
    : await transact(async (tx) => {
        await lockCatalogue(tx);
        const plan = await planImport(tx, sheet, query);
        await writeProducts(tx, plan.writes, now());
        return plan;
      });

  const [added, changed] = [changes.filter(({ isNew }) => isNew), changes.filter(({ isNew }) => !isNew)];
  return {
    added: added.length,
    changed: changed.length,
    unchanged,
    skipped: outdated.length,
    changes: [...firstByLine(changed), ...firstByLine(added)].slice(0, MAX_LISTED),
    doubtfulWeights: firstByLine(doubtfulWeights),
    ignoredColumns: sheet.headings.ignored,
    ignoredLines: sheet.ignoredLines.slice(0, MAX_LISTED),
  };
}
