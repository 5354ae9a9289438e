import { CATEGORIES, type Category } from '@gold-shop/core/catalogue/catalogue';
import { canPriceProducts } from '@gold-shop/core/catalogue/productPrice';
import { productInputSchema } from '@gold-shop/core/catalogue/schemas';
import { readDiameter } from '@gold-shop/core/catalogue/sizes';
import { roundTo } from '@gold-shop/core/common/decimal';
import { idField } from '@gold-shop/core/common/fields';
import type { Language } from '@gold-shop/core/common/language';
import { problemOf } from '@gold-shop/core/common/problems';
import { readTypedNumber } from '@gold-shop/core/common/typedNumber';
import type { BadLine, ProductColumn } from '@gold-shop/core/files/productSheet';
import type { BoardRow } from '@gold-shop/core/prices/items';
import { plainFigure } from '../spreadsheet/numbers';
import { keyOf } from './spreadsheetHeadings';

export interface SheetValues {
  code: string;
  name: string;
  category: Category;
  grams: number;
  /** Up to 24 it is a carat, which stands for a purity only once the product is known. */
  purityMilli: number;
  laborFeeTry: number;
  innerDiameterMm: number;
  stock: number;
  visible: boolean;
  description: string;
  priceItemId: string;
  priceItemQty: number;
  id: string;
  version: number;
}

export interface CellContext {
  /** The language whose decimal mark the file uses. */
  numbers: Language;
  boardRows: readonly BoardRow[];
}

type CellReading<Value> = { value?: Value } & Partial<Pick<BadLine, 'problem' | 'limit'>>;

export const MAX_CARAT = 24;

export const CATEGORY_WORDS: Record<Category, Record<Language | 'others', string>> = {
  bracelet: { tr: 'Bilezik', en: 'Bracelet', others: 'bilezikler, bracelets, bangle, bangles' },
  adornment: {
    tr: 'Ziynet',
    en: 'Adornment',
    others: 'ziynet altın, ziynet altını, sarrafiye, adornment gold, coin, coins',
  },
  packaged_gram: {
    tr: 'Paketli gram',
    en: 'Packaged gram',
    others: 'paketli gram altın, gram altın, gram, külçe, packaged gram gold, bar',
  },
  jewellery: {
    tr: 'Takı',
    en: 'Jewellery',
    others: 'takılar, mücevher, yüzük, alyans, kolye, küpe, zincir, jewelry',
  },
};

export const TRUTH_WORDS: Record<`${boolean}`, Record<Language | 'others', string>> = {
  true: { tr: 'Evet', en: 'Yes', others: 'doğru, e, y, 1, aktif, açık, görünür, satışta, visible' },
  false: { tr: 'Hayır', en: 'No', others: 'yanlış, h, n, 0, pasif, kapalı, gizli, hidden' },
};

function dictionaryOf<Value>(
  values: readonly Value[],
  wordsFor: (value: Value) => object,
): Map<string, Value> {
  const spellings = (value: Value): string[] => [value, ...Object.values(wordsFor(value))].join().split(',');
  return new Map(values.flatMap((value) => spellings(value).map((word) => [keyOf(word), value] as const)));
}

const CATEGORY_OF = dictionaryOf(CATEGORIES, (category) => CATEGORY_WORDS[category]);
const TRUTH_OF = dictionaryOf([true, false], (truth) => TRUTH_WORDS[`${truth}`]);
// What Excel saves in place of a long barcode.
const EXPONENT_FORM = /^\d(?:[.,]\d+)?E\+\d+$/i;

function valueOr<Value>(value: Value | undefined, problem: BadLine['problem']): CellReading<Value> {
  return value === undefined ? { problem } : { value };
}

function numberWith(places: number): (cell: string, context: CellContext) => CellReading<number> {
  return (cell, { numbers }) => {
    const { value, problem } = readTypedNumber(plainFigure(cell), places, numbers);
    return { value, problem, limit: problem === 'too_many_decimals' ? places : undefined };
  };
}

/** Checked here and not with the rest of the product, because it is looked up first. */
function readCode(cell: string): CellReading<string> {
  const issue = productInputSchema.shape.code.safeParse(cell).error?.issues[0];
  if (issue) return problemOf(issue);
  return EXPONENT_FORM.test(cell) ? { problem: 'altered_code' } : { value: cell };
}

/** "22", "22 ayar", "22K", "916", "916,6" and "0,916". */
function readPurity(cell: string): number | undefined {
  const figure = Number(
    /^(\d*[.,]?\d+) ?(?:ayar|k|kt|ct|karat|carat|milyem|‰)?$/i.exec(cell)?.[1]?.replace(',', '.'),
  );
  if (Number.isInteger(figure) && figure >= 8 && figure <= MAX_CARAT) return figure;
  const milli = Math.floor(figure < 1 ? roundTo(figure * 1000, 1) : figure);
  return milli >= 100 && milli <= 1000 ? milli : undefined;
}

function readPriceRow(cell: string, { boardRows }: CellContext): string | undefined {
  const rows = boardRows.filter(canPriceProducts);
  if (rows.some(({ id }) => id === cell)) return cell;
  const named = rows.filter(({ id, name, nameEn }) =>
    [id, name, nameEn ?? id].map(keyOf).includes(keyOf(cell)),
  );
  return named.length === 1 ? named[0]?.id : undefined;
}

/** Each reads a cell that is not blank. */
export const CELL_READERS: {
  [Column in ProductColumn]: (cell: string, context: CellContext) => CellReading<SheetValues[Column]>;
} = {
  code: readCode,
  name: (cell) => ({ value: cell.replace(/\s*\n\s*/g, ' ') }),
  category: (cell) => valueOr(CATEGORY_OF.get(keyOf(cell)), 'not_a_category'),
  grams: numberWith(4),
  purityMilli: (cell) => valueOr(readPurity(cell), 'not_a_carat'),
  laborFeeTry: numberWith(2),
  innerDiameterMm: (cell, { numbers }) => valueOr(readDiameter(cell, numbers).mm, 'not_a_size'),
  stock: numberWith(0),
  visible: (cell) => valueOr(TRUTH_OF.get(keyOf(cell)), 'not_yes_or_no'),
  description: (value) => ({ value }),
  priceItemId: (cell, context) => valueOr(readPriceRow(cell, context), 'not_a_price_row'),
  priceItemQty: numberWith(0),
  // Another program's row numbers mean nothing here.
  id: (cell) => ({ value: idField.safeParse(cell.toLowerCase()).data }),
  version: numberWith(0),
};
