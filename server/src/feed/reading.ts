import { startOfIstanbulDay } from '@gold-shop/core/common/istanbul';
import { DATE_ORDERS, type DecimalMark } from '@gold-shop/core/files/historyImport';
import { calendarDay, readWrittenDate } from '../spreadsheet/dates';
import { readWrittenNumber } from '../spreadsheet/numbers';
import { excerptOf } from '../spreadsheet/reader';
import { valueAt, type Field } from './fields';
import { FeedProblem } from './problem';

export interface SourceReading {
  references: Record<string, number | string>;
  /** Silver that cannot be read is left out alone, so that it never halts gold. */
  silverProblem?: FeedProblem;
}

const UNIX_TIME = /^(?:\d{10}(?:\.\d+)?|(?<milliseconds>\d{13}))$/;

function refusal(name: string, value: unknown, cause: string): FeedProblem {
  return new FeedProblem(
    `${name} is ${excerptOf(JSON.stringify(value))}, which ${cause}`,
    `${name} ${cause}`,
  );
}

function readPrice(name: string, value: unknown, mark: DecimalMark | undefined): number {
  const written = typeof value === 'string' ? readWrittenNumber(value) : undefined;
  if (written && written.comma !== written.point && !mark) {
    throw refusal(
      name,
      value,
      'is ambiguous: the mark may be for decimals or thousands. Set --decimal-mark to comma or point',
    );
  }
  const price = typeof value === 'number' ? value : written?.[mark ?? 'point'];
  if (price === undefined || price <= 0) throw refusal(name, value, 'is not a price');
  return price;
}

/** Every instant that the text can mean: two for a date such as 03/04/2026. */
function instantsIn(text: string): number[] {
  const unix = UNIX_TIME.exec(text);
  if (unix) return [Number(text) * (unix.groups?.milliseconds ? 1 : 1000)];
  const date = text.includes(':') ? readWrittenDate(text) : undefined;
  if (!date) return [];
  const orders = date.separator === '.' ? (['dmy'] as const) : DATE_ORDERS;
  return orders
    .flatMap((order) => calendarDay(date, order) ?? [])
    .map((day) => {
      const midnight =
        date.offsetMinutes === undefined
          ? startOfIstanbulDay(day.toISOString()).getTime()
          : day.getTime() - date.offsetMinutes * 60_000;
      return midnight + Math.round(date.seconds * 1000);
    });
}

/** A live source's time is close to now, which settles the order of day and month. */
function readTime(name: string, value: unknown, now: number): string {
  const instants = typeof value === 'object' ? [] : instantsIn(String(value).trim());
  const [nearest] = instants.sort((one, other) => Math.abs(one - now) - Math.abs(other - now));
  if (nearest === undefined) throw refusal(name, value, 'is not a date with a time of day');
  return new Date(nearest).toISOString();
}

/** Picks the references out of a source's reply. Throws a FeedProblem that names the field it cannot read. */
export function readReferences(
  reply: unknown,
  fields: readonly Field[],
  mark: DecimalMark | undefined,
  now: number,
): SourceReading {
  const reading: SourceReading = { references: {} };
  for (const field of fields) {
    const { name } = field;
    try {
      const value = valueAt(reply, field);
      reading.references[name] = name === 'asOf' ? readTime(name, value, now) : readPrice(name, value, mark);
    } catch (error) {
      if (name !== 'xagUsd' || !(error instanceof FeedProblem)) throw error;
      reading.silverProblem = error;
    }
  }
  return reading;
}
