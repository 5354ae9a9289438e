import { sql, type Placeholder } from 'drizzle-orm';
import type { Queryable } from './database';

/** Values for a prepared insert: each column takes the parameter of the same name. */
export function placeholders<Name extends string>(...names: Name[]): Record<NoInfer<Name>, Placeholder> {
  return Object.fromEntries<Placeholder>(names.map((name) => [name, sql.placeholder(name)])) as Record<
    Name,
    Placeholder
  >;
}

/**
 * A prepared statement that also runs inside transactions. Drizzle binds a statement to one session,
 * so it is built once for each. `name` must be unique in the server.
 */
export function prepared<Statement>(
  name: string,
  build: (db: Queryable) => { prepare(name: string): Statement },
): (db: Queryable) => Statement {
  const statements = new WeakMap<object, Statement>();
  return (db) => {
    const statement = statements.get(db._.session) ?? build(db).prepare(name);
    statements.set(db._.session, statement);
    return statement;
  };
}
