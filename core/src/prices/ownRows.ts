import { z } from 'zod';
import { decimalField, lineField } from '../common/fields';
import { foldForSearch } from '../common/language';
import { failsAs } from '../common/problems';
import { rowOf, type BoardRow, type ItemId } from './items';
import { canBuyUnderSell, marginSchema } from './publishSchemas';
import { boardRowSchema, priceBoardSchema } from './schemas';

export const MAX_BOARD_ROWS = 60;
export const OWN_ROW_GROUPS = ['gold', 'coin'] as const;
export const UNIT_GRAMS_PLACES = 4;

/** Gram gold leads the app and prices the catalogue, so staff cannot rename, move or hide it. */
export const isFixedRow = (id: ItemId): boolean => id === 'gram';

const MAX_NAME_LENGTH = 40;
const rowNames = {
  name: lineField(MAX_NAME_LENGTH).min(1),
  nameEn: lineField(MAX_NAME_LENGTH)
    .nullable()
    .overwrite((name) => name || null)
    .optional(),
};

export const newRowSchema = z
  .strictObject({
    ...rowNames,
    group: z.enum(OWN_ROW_GROUPS),
    unitGrams: decimalField(UNIT_GRAMS_PLACES).min(0.01).max(1000),
    purityMilli: z.int().min(100).max(1000),
    ...marginSchema.shape,
  })
  .refine(canBuyUnderSell, failsAs('buy_above_sell', 'buyPct'));
export type NewRow = z.infer<typeof newRowSchema>;

export const rowChangeSchema = z
  .strictObject({
    ...rowNames,
    visible: z.boolean(),
    position: z.int().min(0).describe('Its place among all rows, from 0; the others shift'),
  })
  .partial();
export type RowChange = z.infer<typeof rowChangeSchema>;

export const savedRowSchema = priceBoardSchema.shape.items.element
  .partial()
  .extend(boardRowSchema.shape)
  .describe('The row, with its price if it has one');

export type RowPreset = Pick<NewRow, 'name' | 'group' | 'unitGrams' | 'purityMilli'> & {
  nameEn: string;
  /** The row whose margin it starts with. */
  marginsOf: ItemId;
};

const coin = (name: string, nameEn: string, unitGrams: number, marginsOf: ItemId): RowPreset => {
  return { name, nameEn, group: 'coin', unitGrams, purityMilli: 916, marginsOf };
};
const carat = (carats: number, purityMilli: number): RowPreset => {
  const names = { name: `${carats} ayar`, nameEn: `${carats} carat` };
  return { ...names, group: 'gold', unitGrams: 1, purityMilli, marginsOf: 'ayar22' };
};

export const ROW_PRESETS: readonly RowPreset[] = [
  coin('Eski çeyrek', 'Old quarter', 1.754, 'ceyrek'),
  coin('Eski yarım', 'Old half', 3.508, 'yarim'),
  coin('Eski tam', 'Old full', 7.016, 'tam'),
  coin('Eski ata', 'Old Ata', 7.216, 'ata'),
  coin('Eski gremse', 'Old Gremse', 17.54, 'gremse'),
  coin('Reşat', 'Reşat', 7.216, 'ata'),
  carat(18, 750),
  carat(14, 585),
];

/** The rows, renumbered from 0, with this one at `position` or last. */
export function withRowAt(rows: readonly BoardRow[], row: BoardRow, position: number): BoardRow[] {
  const others = rows.filter(({ id }) => id !== row.id);
  others.splice(position, 0, row);
  return others.map((other, index) => ({ ...other, position: index }));
}

export function withRowChanged(rows: readonly BoardRow[], id: ItemId, change: RowChange): BoardRow[] {
  const row = { ...rowOf(rows, id), ...change };
  return withRowAt(rows, row, row.position);
}

/** The row that staff's entry makes, last in its group. */
export function rowFor(
  rows: readonly BoardRow[],
  { name, nameEn = null, group, unitGrams, purityMilli }: NewRow,
): BoardRow {
  const slug =
    foldForSearch(name)
      .match(/[a-z0-9]+/g)
      ?.join('-')
      .slice(0, 30) ?? 'row';
  const position = rows.map((row) => row.group).lastIndexOf(group) + 1;
  // No row is ever deleted, so the count makes the id unique.
  const id = `${slug}-${rows.length + 1}`;
  return { id, name, nameEn, group, unitGrams, purityMilli, visible: true, position };
}
