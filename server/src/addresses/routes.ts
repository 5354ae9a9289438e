import { isDeepStrictEqual } from 'node:util';
import { emptyReply, idParams, listOf } from '@gold-shop/core/common/fields';
import { addressInputSchema, addressSchema } from '@gold-shop/core/orders/addressSchemas';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { takeLock } from '../db/locks';
import { addresses } from '../db/schema/addresses';
import { callerOf } from '../http/access';
import type { Api } from '../http/api';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';

const MAX_ADDRESSES = 20;

const ownedBy = (request: FastifyRequest): SQL => eq(addresses.userId, callerOf(request).id);

export function registerAddresses(app: Api, { db, transact, now }: Services): void {
  const config = { access: 'user' } as const;

  app.get(
    '/addresses',
    { config, schema: { summary: 'Your addresses, newest first', response: { 200: listOf(addressSchema) } } },
    async (request) => ({
      items: await db.select().from(addresses).where(ownedBy(request)).orderBy(desc(addresses.createdAt)),
    }),
  );

  app.post(
    '/addresses',
    {
      config,
      schema: {
        summary: 'Add an address; one that is saved already is returned, not added again',
        body: addressInputSchema,
        response: { 200: addressSchema },
      },
    },
    (request) =>
      transact(async (tx) => {
        const userId = callerOf(request).id;
        await takeLock(tx, `addresses ${userId}`);
        const saved = await tx.select().from(addresses).where(ownedBy(request));
        const twin = saved.find((address) => isDeepStrictEqual(address, { ...address, ...request.body }));
        if (twin) return twin;
        if (saved.length >= MAX_ADDRESSES) {
          throw new Refusal('address_limit', `You can keep ${MAX_ADDRESSES} addresses. Delete one first.`);
        }
        const [address] = await tx
          .insert(addresses)
          .values({ ...request.body, userId, createdAt: now() })
          .returning();
        return found(address, 'address');
      }),
  );

  app.put(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Edit an address; orders keep the one they were placed with',
        params: idParams,
        body: addressInputSchema,
        response: { 200: addressSchema },
      },
    },
    async (request) => {
      const [address] = await db
        .update(addresses)
        .set(request.body)
        .where(and(eq(addresses.id, request.params.id), ownedBy(request)))
        .returning();
      return found(address, 'address');
    },
  );

  app.delete(
    '/addresses/:id',
    { config, schema: { summary: 'Delete an address', params: idParams, response: { 204: emptyReply } } },
    async (request, reply) => {
      const [address] = await db
        .delete(addresses)
        .where(and(eq(addresses.id, request.params.id), ownedBy(request)))
        .returning({ id: addresses.id });
      found(address, 'address');
      return reply.code(204).send();
    },
  );
}
