import { storeChangeSchema, storeInfoSchema } from '@gold-shop/core/api/store';
import { takeTurn } from '../db/locks';
import { storeInfo } from '../db/schema/store';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { readStoreInfo } from './info';

export function registerStore(app: Api, { transact, store }: Services): void {
  app.get(
    '/store',
    {
      config: { access: 'public' },
      schema: { summary: 'Store details', response: { 200: storeInfoSchema } },
    },
    () => store.get(),
  );

  app.patch(
    '/staff/store',
    {
      config: { access: 'staff' },
      schema: { summary: 'Edit store details', body: storeChangeSchema, response: { 200: storeInfoSchema } },
    },
    ({ body }) =>
      transact(async (tx) => {
        await takeTurn(tx, 'store');
        const current = storeInfoSchema.parse(await readStoreInfo(tx));
        if (body.version !== undefined && body.version !== current.version) {
          throw new Refusal('record_changed', 'The store details were changed in the meantime.', { current });
        }
        const next = { ...current, ...body, id: 1, version: current.version + 1 };
        await tx.insert(storeInfo).values(next).onConflictDoUpdate({ target: storeInfo.id, set: next });
        tx.announce('store');
        return next;
      }),
  );
}
