import { emptyReply, listOf } from '@gold-shop/core/common/fields';
import {
  PRICE_EDITS_PER_PAGE,
  priceEditSchema,
  priceEditsQuerySchema,
} from '@gold-shop/core/prices/priceEdits';
import { desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { takeLock } from '../db/locks';
import { users } from '../db/schema/accounts';
import { priceEdits } from '../db/schema/prices';
import type { Api } from '../http/api';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { withdrawEdit } from './edits';

export function registerPriceEdits(app: Api, { db, transact }: Services): void {
  const config = { access: 'staff' } as const;

  app.get(
    '/staff/prices/edits',
    {
      config,
      schema: {
        summary: 'The references, margins and overrides that staff changed in the last week, newest first',
        querystring: priceEditsQuerySchema,
        response: { 200: listOf(priceEditSchema) },
      },
    },
    async ({ query: { before } }) => {
      const page = await db
        .select({ edit: priceEdits, author: users.email })
        .from(priceEdits)
        .leftJoin(users, eq(users.id, priceEdits.userId))
        .where(before ? lt(priceEdits.id, before) : undefined)
        .orderBy(desc(priceEdits.id))
        .limit(PRICE_EDITS_PER_PAGE);
      const items = page.map(({ edit, author }) => ({
        ...edit,
        author,
        at: edit.at.toISOString(),
        replacedAt: edit.replacedAt?.toISOString() ?? null,
      }));
      return { items };
    },
  );

  app.post(
    '/staff/prices/edits/:id/withdraw',
    {
      config,
      schema: {
        summary: 'Withdraw a corrected typo from the highs, lows, closes and charts',
        params: z.object({ id: z.coerce.number().int().positive() }),
        response: { 204: emptyReply },
      },
    },
    async ({ params }, reply) => {
      await transact(async (tx) => {
        await takeLock(tx, 'prices');
        const [stored] = await tx.select().from(priceEdits).where(eq(priceEdits.id, params.id));
        const edit = found(stored, 'edit');
        if (!edit.replacedAt)
          throw new Refusal('edit_in_force', 'This figure is still in force. Publish the right one first.');
        if (!edit.withdrawn) await withdrawEdit(tx, edit, edit.replacedAt);
      });
      return reply.code(204).send();
    },
  );
}
