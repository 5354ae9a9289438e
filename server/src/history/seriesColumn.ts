import type { HistoryImportQuery, HistorySeries } from '@gold-shop/core/files/historyImport';
import { Refusal } from '../http/refusal';
import { hasBrokenLetters, wordsOf } from '../spreadsheet/reader';

export interface Column {
  index: number;
  name: string;
  /** Its headings, as `wordsOf` gives them. */
  words: string;
}

const anyOf = (words: string): RegExp => new RegExp(`\\b(?:${words.replaceAll(' ', '|')})\\b`);
const CLOSE_WORD = anyOf('simdi son kapanis fiyat fiyati deger kur close closing last price value rate');
const NOT_A_CLOSE = anyOf('acilis yuksek dusuk hac hacim fark degisim open high low vol volume change');
const ADJUSTED = anyOf('adj adjusted duzeltilmis');
const OTHER_CURRENCIES =
  'gbp sterlin pound chf frank jpy yen cny yuan inr rub sar aed cad aud kanada avustralya';
const SILVER = anyOf('xag\\w* gumus silver');
const GOLD = anyOf('xau\\w* altin gold ons ounce');
const NOT_DOLLARS_PER_OUNCE = anyOf(
  `gram gr kg tl lira \\w*try \\w*eur euro avro ceyrek xa[ug](?!usd)[a-z]{3} ${OTHER_CURRENCIES}`,
);
const EURO = anyOf('eur eurtry euro avro');
const DOLLAR = anyOf('usd usdtry dolar dolari dollar');
const OTHER_RATE = anyOf(`parite parity eurusd ${OTHER_CURRENCIES}`);
const LIRA = anyOf('try tl lira lirasi');

export function seriesNamedBy({ words }: Column): HistorySeries | 'other' | undefined {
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

/** A table that lists the lira among its currencies has another base, as the ECB's has the euro. */
function isLiraColumn(column: Column): boolean {
  return LIRA.test(column.words) && !seriesNamedBy(column) && !CLOSE_WORD.test(column.words);
}

/** The column that holds the series' daily close, where the headings leave no doubt. */
function obviousColumn(columns: readonly Column[], series: HistorySeries): Column | undefined {
  const prices = columns.filter(({ words, name }) => !NOT_A_CLOSE.test(words) && !name.includes('%'));
  const unadjusted = prices.filter(({ words }) => !ADJUSTED.test(words));
  const usable = unadjusted.length > 0 ? unadjusted : prices;
  const isMetal = series === 'xauUsd' || series === 'xagUsd';
  if (!isMetal && usable.some(isLiraColumn)) return undefined;

  const closes = usable.filter(({ words }) => CLOSE_WORD.test(words));
  const named = usable.filter((column) => seriesNamedBy(column) === series);
  if (named.length > 0) return sole(named) ?? sole(named.filter((column) => closes.includes(column)));

  // In a metal's file, "Price (USD)" names the unit and not the dollar's rate.
  const unit = isMetal ? 'usdTry' : undefined;
  const close = sole(closes.filter((column) => [undefined, unit].includes(seriesNamedBy(column))));
  return close ?? (columns.length === 1 ? usable.find((column) => !seriesNamedBy(column)) : undefined);
}

export function chooseColumn(columns: readonly Column[], { series, column }: HistoryImportQuery): Column {
  const chosen = column
    ? (columns.find(({ name }) => name === column) ??
      sole(columns.filter(({ words }) => words === wordsOf(column))))
    : obviousColumn(columns, series);
  if (chosen) return chosen;
  const names = columns.map(({ name }) => name);
  const cause = column
    ? `No column of numbers is headed "${column}".`
    : `It is unclear which column holds ${series}.`;
  const remedy = names.some(hasBrokenLetters) ? 'Save the file as CSV UTF-8, or set' : 'Set';
  throw new Refusal('column_unclear', `${cause} ${remedy} column to one of: ${names.join(', ')}.`, {
    columns: names,
  });
}
