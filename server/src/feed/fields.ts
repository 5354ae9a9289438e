import { referencesSchema } from '@gold-shop/core/prices/publishSchemas';
import { excerptOf } from '../spreadsheet/reader';
import { StartupError } from '../startupError';
import { FeedProblem } from './problem';

/** One `--field name=path`. */
export interface Field {
  name: string;
  path: string;
}

const SHAPE = referencesSchema.omit({ readAt: true }).shape;
const NAMES = Object.keys(SHAPE);
const REQUIRED = Object.entries(SHAPE).flatMap(([name, schema]) =>
  schema.safeParse(undefined).success ? [] : name,
);
// A key between dots, or anything in brackets: `data.ONS.satis`, `rates[0].ask`, `rates[code=USD].ask`.
const STEP = /\[([^\]]+)\]|[^.[\]]+/g;

export function parseFields(given: readonly string[]): Field[] {
  const fields: Field[] = [];
  for (const text of given) {
    const [, name = '', path = ''] = /^(\w+)=(.+)$/.exec(text) ?? [];
    if (!NAMES.includes(name)) {
      throw new StartupError(`--field ${text} must be NAME=PATH, where NAME is one of ${NAMES.join(', ')}.`);
    }
    if (fields.some((field) => field.name === name))
      throw new StartupError(`--field ${name} is given twice.`);
    fields.push({ name, path });
  }
  const missing = REQUIRED.find((name) => !fields.some((field) => field.name === name));
  if (missing) throw new StartupError(`--field ${missing}=PATH is needed.`);
  return fields;
}

const entriesOf = (value: unknown): [string, unknown][] =>
  typeof value === 'object' && value !== null ? Object.entries(value) : [];

const memberOf = (value: unknown, key: string): unknown =>
  entriesOf(value).find(([name]) => name === key)?.[1];

function stepInto(value: unknown, step: string): unknown {
  const [, key, wanted] = /^([^=]+)=(.*)$/.exec(step) ?? [];
  if (key === undefined) return memberOf(value, step);
  const matching = entriesOf(value).find(([, entry]) => String(memberOf(entry, key)) === wanted);
  return memberOf(value, step) ?? matching?.[1];
}

/** What stands at the field's path. Where nothing does, the problem lists what could have been meant. */
export function valueAt(reply: unknown, { name, path }: Field): unknown {
  let value = reply;
  for (const [plain, bracketed] of path.matchAll(STEP)) {
    const step = bracketed ?? plain;
    const inner = stepInto(value, step);
    if (inner === undefined) {
      const keys = excerptOf(
        entriesOf(value)
          .map(([key]) => key)
          .join(', '),
      );
      const message = `${name} is missing: ${path} finds no "${step}"${keys && ` among ${keys}`}`;
      throw new FeedProblem(message, `${name} missing`);
    }
    value = inner;
  }
  return value;
}
