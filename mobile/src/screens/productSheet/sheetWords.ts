import { CATEGORIES } from '@gold-shop/core/catalogue/catalogue';
import {
  isSheetProblem,
  PRODUCT_HEADINGS,
  type BadLine,
  type FieldChange,
  type ProductColumn,
  type ProductImportReply,
  type SheetChange,
} from '@gold-shop/core/files/productSheet';
import { problemText } from '../../components/failureText';
import type { ListedLine } from '../../components/files/LineList';
import type { Words } from '../../i18n/useWords';

const SHOWN_LENGTH = 80;
const IN_TITLE: readonly ProductColumn[] = ['code', 'name'];

function valueText({ t, format }: Words, column: ProductColumn, value: FieldChange['to']): string {
  if (value === null) return t('files.products.blank');
  if (typeof value === 'number') return format.number(value);
  if (typeof value === 'boolean') return t(value ? 'files.products.yes' : 'files.products.no');
  const category = column === 'category' && CATEGORIES.find((known) => known === value);
  if (category) return t(`catalogue.categories.${category}`);
  const line = value.replace(/\s+/g, ' ');
  return line.length > SHOWN_LENGTH ? `${line.slice(0, SHOWN_LENGTH)}…` : line;
}

function fieldText(words: Words, { column, from, to }: FieldChange): string {
  const now = `${PRODUCT_HEADINGS[column][words.language]}: ${valueText(words, column, to)}`;
  return from === null
    ? now
    : words.t('files.products.inPlaceOf', { now, was: valueText(words, column, from) });
}

/** One note for the product's own changes, and one for each size's. */
export function describeChange(words: Words, { code, name, isNew, fields }: SheetChange): ListedLine {
  const shown = fields.filter(({ column, to }) => !isNew || !(IN_TITLE.includes(column) || to === true));
  const notes = [...new Set(shown.map(({ mm }) => mm))].map((size) => {
    const texts = shown.filter(({ mm }) => mm === size).map((field) => fieldText(words, field));
    return size
      ? [`${words.format.number(size)} mm`, ...texts].join(' · ')
      : texts.join(isNew ? ' · ' : '\n');
  });
  return {
    title: code ? `${code} · ${name}` : name,
    notes,
    tag: isNew ? words.t('files.products.new') : undefined,
  };
}

export function describeBadLine(words: Words, fault: BadLine): ListedLine {
  const { t, language } = words;
  const { line, column, value, problem, limit, otherLine, orderNumbers } = fault;
  const cell =
    column && [PRODUCT_HEADINGS[column][language], value && `“${value}”`].filter(Boolean).join(' ');
  const orders = orderNumbers?.map((number) => `#${number}`).join(', ');
  return {
    title: cell ? t('files.line', { line, text: cell }) : t('files.wholeLine', { line }),
    notes: [
      isSheetProblem(problem)
        ? t(`files.products.problems.${problem}`, { otherLine, orders })
        : problemText(words, { problem, limit }),
    ],
    isFault: true,
  };
}

export function describeWeight(
  { t, format }: Words,
  doubt: ProductImportReply['doubtfulWeights'][number],
): ListedLine {
  const figures = { grams: format.number(doubt.grams), expected: format.number(doubt.expected) };
  return {
    title: t('files.line', { line: doubt.line, text: doubt.name }),
    notes: [t('files.products.weights.far', figures)],
    isFault: true,
  };
}
