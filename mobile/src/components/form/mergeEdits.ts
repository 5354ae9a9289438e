/** A value when the form was opened, as typed since, and on the server now. */
export interface Versions<Value> {
  base: Value;
  typed: Value;
  current: Value;
}

export type Merge<Value> = (versions: Versions<Value>) => Value;

export function mapVersions<From, To>(versions: Versions<From>, read: (version: From) => To): Versions<To> {
  return { base: read(versions.base), typed: read(versions.typed), current: read(versions.current) };
}

export function isSameValue(a: unknown, b: unknown): boolean {
  return a && typeof a === 'object' ? JSON.stringify(a) === JSON.stringify(b) : Object.is(a, b);
}

/** A typed value stays, and an untouched one follows the server. */
export function mergeValue<Value>({ base, typed, current }: Versions<Value>): Value {
  return isSameValue(typed, base) ? current : typed;
}

/** Merges each field by its rule, or with `mergeValue` if it has none. */
export function mergeFields<Values extends object>(
  versions: Versions<Values>,
  rules: { [Key in keyof Values]?: Merge<Values[Key]> } = {},
): Values {
  const merged = { ...versions.current };
  for (const key in merged) {
    merged[key] = (rules[key] ?? mergeValue)(mapVersions(versions, (values) => values[key]));
  }
  return merged;
}
