import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// An index is built on these expressions, so a change here needs a migration.
const ACCENTED = 'IıİşŞçÇğĞüÜöÖâÂîÎûÛéÉäÄ';
const PLAIN = 'iiissccgguuooaaiiuueeaa';
const SEPARATORS = '.,-/';
// Apostrophes, and the accents of text that was pasted in decomposed form.
const DROPPED = "'’\u0301\u0302\u0306\u0307\u0308\u0327";

const literal = (text: string): SQL => sql.raw(`'${text.replaceAll("'", "''")}'`);

/** Lower case without accents, in words parted by spaces. */
export function folded(text: SQLWrapper): SQL {
  const [from, to] = [ACCENTED + SEPARATORS + DROPPED, PLAIN + ' '.repeat(SEPARATORS.length)];
  return sql`lower(translate(${text}, ${literal(from)}, ${literal(to)}))`;
}

/**
 * The words that find an order. The database derives them from the row, so they need no backfill
 * and go when the order is anonymised. A phone is also found by its last seven or four digits.
 */
export function searchWords(
  order: Record<'addressSnapshot' | 'customerEmail' | 'trackingNo', SQLWrapper>,
): SQL {
  const name = folded(sql`${order.addressSnapshot} ->> 'fullName'`);
  const phone = sql`${order.addressSnapshot} ->> 'phone'`;
  const joined = [name, folded(order.trackingNo)].map((text) => sql`replace(${text}, ' ', '')`);
  const endings = ['10', '7', '4'].map((digits) => sql`right(${phone}, ${sql.raw(digits)})`);
  const others = sql.join([order.customerEmail, ...joined, ...endings], sql`, `);
  return sql`array_to_tsvector(array_remove(array_remove(string_to_array(${name}, ' ') || array[${others}], null), ''))`;
}
