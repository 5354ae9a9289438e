import { productSchema } from '@gold-shop/core/catalogue/schemas';
import { emptyReply, idField, listOf } from '@gold-shop/core/common/fields';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { favourites } from '../db/schema/catalogue';
import { callerOf } from '../http/access';
import type { Api } from '../http/api';
import { found } from '../http/refusal';
import type { Services } from '../services';

const params = z.object({ productId: idField });

export function registerFavourites(app: Api, { db, now, catalogue: readCatalogue }: Services): void {
  app.get(
    '/favourites',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Favourite products, latest first, without hidden ones',
        response: { 200: listOf(productSchema) },
      },
    },
    async (request) => {
      const rows = await db
        .select({ productId: favourites.productId })
        .from(favourites)
        .where(eq(favourites.userId, callerOf(request).id))
        .orderBy(desc(favourites.createdAt), favourites.productId);
      const { cache, priced } = await readCatalogue();
      return { items: rows.flatMap(({ productId }) => cache.visibleProduct(productId) ?? []).map(priced) };
    },
  );

  app.put(
    '/favourites/:productId',
    {
      config: { access: 'user' },
      schema: { summary: 'Add a favourite', params, response: { 204: emptyReply } },
    },
    async (request, reply) => {
      const { cache } = await readCatalogue();
      const { id: productId } = found(cache.visibleProduct(request.params.productId), 'product');
      await db
        .insert(favourites)
        .values({ userId: callerOf(request).id, productId, createdAt: now() })
        .onConflictDoNothing();
      return reply.code(204).send();
    },
  );

  app.delete(
    '/favourites/:productId',
    {
      config: { access: 'user' },
      schema: { summary: 'Remove a favourite', params, response: { 204: emptyReply } },
    },
    async (request, reply) => {
      await db
        .delete(favourites)
        .where(
          and(
            eq(favourites.userId, callerOf(request).id),
            eq(favourites.productId, request.params.productId),
          ),
        );
      return reply.code(204).send();
    },
  );
}
