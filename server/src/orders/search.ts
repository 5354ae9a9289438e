import { idField } from '@gold-shop/core/common/fields';
import { and, eq, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import { selectRows, type Queryable } from '../db/database';
import { orders } from '../db/schema/orders';
import { folded, searchWords } from '../db/schema/ordersSearch';
import { listOrders, type OrderRecord, type Page, type RecordPage } from './records';

const RECENT_ORDERS = 500;

const startsWith = (word: string): string => `'${word.replace(/['\\]/g, '$&$&')}':*`;

/** A phone number or its beginning, without the country code or the leading 0. */
function phoneDigits(typed: string): string {
  if (!/^[\d\s().+-]+$/.test(typed)) return '';
  return typed.replace(/[^\d+]/g, '').replace(/^(\+90|0090|90(?=\d{8}))?0?/, '');
}

/** A tsquery for each way to read the text: as a name, a tracking number, an e-mail address or a phone. */
async function queryFor(db: Queryable, typed: string): Promise<string> {
  // A Turkish keyboard gives İ for the first letter of an address that starts with i.
  const email = typed.replaceAll('İ', 'i').toLowerCase();
  if (typed.includes('@')) return startsWith(email);
  const [row] = await selectRows<{ text: string }>(db, sql`select ${folded(sql`${typed}`)} as text`);
  const words = row?.text.match(/\S+/g) ?? [];
  const wholes = [words.join(''), email, phoneDigits(typed)].filter(Boolean).map(startsWith);
  const readings = new Set([words.map(startsWith).join(' & '), ...wholes]);
  return [...readings].filter(Boolean).join(' | ');
}

/** The order's own number, or the id that the bank's panel shows. */
function exactMatch(typed: string): SQL | undefined {
  const number = /^#?\s*(\d{1,9})$/.exec(typed)?.[1];
  if (number) return eq(orders.number, Number(number));
  return idField.safeParse(typed).success ? eq(orders.id, typed) : undefined;
}

/**
 * The index gives its matches in no order, so all of them must be read and sorted. For a common name
 * that is slow, but then the latest orders fill the page by themselves.
 */
async function listMatches(db: Queryable, matches: SQL | undefined, page: Page): Promise<RecordPage> {
  const newest = page.before ? sql`${page.before}::int` : sql`(select max(number) from ${orders})`;
  const isRecent = gte(orders.number, sql`${newest} - ${RECENT_ORDERS}::int`);
  // `is true` keeps the planner from using the search index here, and `+ 0` from using the number's below.
  const recent = await listOrders(db, and(isRecent, sql`(${matches}) is true`), page);
  if (recent.next !== null) return recent;

  const numbers = db
    .select({ number: orders.number })
    .from(orders)
    .where(and(matches, page.before ? lt(orders.number, page.before) : undefined))
    .orderBy(sql`${orders.number} + 0 desc`)
    .limit(page.limit + 1);
  return listOrders(db, sql`${orders.number} = any(array${numbers})`, page);
}

/** Newest first, after the order whose number was typed. Words match from their beginning. */
export async function searchOrders(
  db: Queryable,
  typed: string,
  filter: SQL | undefined,
  page: Page,
): Promise<RecordPage> {
  const isExact = exactMatch(typed);
  const exact: OrderRecord[] = isExact
    ? (await listOrders(db, and(filter, isExact), { limit: 1 })).items
    : [];
  const hasWords = sql`${searchWords(orders)} @@ ${await queryFor(db, typed)}::tsquery`;
  const isOther = exact[0] && ne(orders.id, exact[0].id);
  const { items, next } = await listMatches(db, and(filter, hasWords, isOther), page);
  return { items: page.before ? items : [...exact, ...items], next };
}
