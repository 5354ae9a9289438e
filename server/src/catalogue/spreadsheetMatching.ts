import { randomUUID } from 'node:crypto';
import { codeKey } from '@gold-shop/core/catalogue/catalogue';
import { inArray, like, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { products } from '../db/schema/catalogue';
import { inBatches } from '../spreadsheet/batches';
import type { SheetLine } from './spreadsheetFile';

/** The lines of one product, which `exists` under this id or is to be made with it. */
export interface LineGroup {
  id: string;
  exists: boolean;
  lines: [SheetLine, ...SheetLine[]];
}

type Known = Pick<typeof products.$inferSelect, 'id' | 'codeKey' | 'name'>;

const LINES_PER_STATEMENT = 500;

/** The products that the lines name, and those whose codes Excel would strip of their leading zeros. */
async function readCandidates(db: Queryable, lines: readonly SheetLine[]): Promise<Map<string, Known>> {
  const byId = new Map<string, Known>();
  const read = async (where: SQL | undefined): Promise<void> => {
    const { id, name } = products;
    const rows = await db.select({ id, name, codeKey: products.codeKey }).from(products).where(where);
    for (const row of rows) byId.set(row.id, row);
  };
  await read(like(products.codeKey, '0%'));
  await inBatches(lines, LINES_PER_STATEMENT, (batch) => {
    const keys = batch.flatMap(({ values: { code } }) => (code ? codeKey(code) : []));
    const ids = batch.flatMap(({ values: { id } }) => id ?? []);
    return read(or(inArray(products.codeKey, keys), inArray(products.id, ids)));
  });
  return byId;
}

/** Lines match by code. The exported id finds a product that has no code, or whose code is being changed. */
function matcherFor(
  lines: readonly SheetLine[],
  byId: Map<string, Known>,
): (line: SheetLine) => Known | undefined {
  const byCode = new Map([...byId.values()].map((product) => [product.codeKey, product]));
  const byOwnCode = ({ values: { code } }: SheetLine): Known | undefined =>
    code ? byCode.get(codeKey(code)) : undefined;
  const keepsName = ({ values: { id = '', name } }: SheetLine): boolean =>
    !name || name === byId.get(id)?.name;
  const listedByCode = new Set(lines.map((line) => byOwnCode(line)?.id));
  const listedByName = new Set(lines.filter(keepsName).map(({ values }) => values.id));

  return (line) => {
    const [coded, original] = [byOwnCode(line), byId.get(line.values.id ?? '')];
    if (coded || !original || !line.values.code) return coded ?? original;
    // A row that was copied to make a new product still carries the original's id.
    const isCopy = original.codeKey
      ? !keepsName(line) || listedByCode.has(original.id)
      : !keepsName(line) && listedByName.has(original.id);
    return isCopy ? undefined : original;
  };
}

/** Another size of the product above: its code is left blank, or stands in a merged cell. */
function continues({ values }: SheetLine, above: LineGroup | undefined): boolean {
  return Boolean(values.innerDiameterMm) && (!values.name || values.name === above?.lines[0].values.name);
}

/** Sorts the lines into products. A line that belongs to none gets a fault. */
export async function groupLines(db: Queryable, lines: readonly SheetLine[]): Promise<LineGroup[]> {
  const candidates = await readCandidates(db, lines);
  const productOf = matcherFor(lines, candidates);
  const withoutZeros = new Set(
    [...candidates.values()].map((known) => /^0+(\d+)$/.exec(known.codeKey ?? '')?.[1]),
  );
  const groups = new Map<string, LineGroup>();
  let above: LineGroup | undefined;

  for (const sheetLine of lines) {
    const { line, values, faults } = sheetLine;
    const { code, id } = values;
    const product = productOf(sheetLine);
    if (code && withoutZeros.has(code) && product?.codeKey !== code) {
      faults.push({ line, column: 'code', value: code, problem: 'altered_code' });
    }
    const knownId = product?.id ?? (code ? undefined : id);
    const key = knownId ?? (code && `code ${codeKey(code)}`);
    above = key ? groups.get(key) : continues(sheetLine, above) ? above : undefined;
    if (above) above.lines.push(sheetLine);
    else if (key) {
      above = { id: knownId ?? randomUUID(), exists: Boolean(product), lines: [sheetLine] };
      groups.set(key, above);
    } else if (faults.length === 0) faults.push({ line, column: 'code', problem: 'required' });
  }
  return [...groups.values()];
}
