import { shopChangeSchema, shopInfoSchema } from '@gold-shop/core/shop/schemas';
import { takeLock } from '../db/locks';
import { shopInfoTable } from '../db/schema/store';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { registerPublicPages } from './publicPages';
import { readShopInfo } from './queries';

export function registerShopInfo(app: Api, services: Services): void {
  const { transact, shopInfo } = services;
  registerPublicPages(app, services);

  app.get(
    '/store',
    {
      config: { access: 'public' },
      schema: { summary: 'Store details', response: { 200: shopInfoSchema } },
    },
    () => shopInfo.get(),
  );

  app.patch(
    '/staff/store',
    {
      config: { access: 'staff' },
      schema: { summary: 'Edit store details', body: shopChangeSchema, response: { 200: shopInfoSchema } },
    },
    ({ body }) =>
      transact(async (tx) => {
        await takeLock(tx, 'shopInfo');
        const current = shopInfoSchema.parse(await readShopInfo(tx));
        if (body.version !== undefined && body.version !== current.version) {
          throw new Refusal('record_changed', 'The store details were changed in the meantime.', { current });
        }
        const next = { ...current, ...body, id: 1, version: current.version + 1 };
        await tx
          .insert(shopInfoTable)
          .values(next)
          .onConflictDoUpdate({ target: shopInfoTable.id, set: next });
        tx.announce('shopInfo');
        return next;
      }),
  );
}
