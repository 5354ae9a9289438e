import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database, Queryable } from '../db/database';

type Topic = 'prices' | 'history' | 'shopInfo' | 'products' | 'outbox' | 'inbox';

/** `ids` names what changed; without it, anything under the topic may have. */
type Listener = (ids?: readonly string[]) => void;
type Change = [topic: Topic, ids?: readonly string[]];

export interface Transaction extends Queryable {
  /** Tells every server's listeners, this one's included, once the transaction commits. */
  announce(...change: Change): void;
}

export interface Changes {
  transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  onChange(topic: Topic, listener: Listener): void;
}

const CHANNEL = 'gold_shop_changes';
const MAX_NOTICE_BYTES = 7500;

export async function trackChanges(database: Database): Promise<Changes> {
  const server = randomUUID();
  const listeners: [Topic, Listener][] = [];

  const tell = ([topic, ids]: Change): void => {
    for (const [wanted, listener] of listeners) if (wanted === topic) listener(ids);
  };
  const toNotice = (changes: Change[]): string => {
    const notice = JSON.stringify([server, changes]);
    if (notice.length <= MAX_NOTICE_BYTES) return notice;
    return JSON.stringify([server, [...new Set(changes.map(([topic]) => topic))].map((topic) => [topic])]);
  };

  await database.listen?.(CHANNEL, {
    onNotice(payload) {
      const [sender, changes] = JSON.parse(payload) as [string, Change[]];
      if (sender !== server) changes.forEach(tell);
    },
    onGap: () => listeners.forEach(([, listener]) => listener()),
  });

  return {
    onChange: (topic, listener) => void listeners.push([topic, listener]),
    async transact(work) {
      const changes: Change[] = [];
      const announce = (topic: Topic, ids?: readonly string[]): void =>
        void changes.push(ids ? [topic, ids] : [topic]);
      try {
        return await database.db.transaction(async (tx) => {
          const result = await work(Object.assign(tx, { announce }));
          if (database.listen && changes.length > 0) {
            await tx.execute(sql`select pg_notify(${CHANNEL}, ${toNotice(changes)})`);
          }
          return result;
        });
      } finally {
        // Also after an error: a commit whose reply was lost may still have happened.
        changes.forEach(tell);
      }
    },
  };
}
