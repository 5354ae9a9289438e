import {
  newProductSchema,
  productChangeSchema,
  productQuerySchema,
  staffProductPageSchema,
  staffProductSchema,
} from '@gold-shop/core/catalogue/schemas';
import { idParams } from '@gold-shop/core/common/fields';
import type { Api } from '../http/api';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { changeProduct, createProduct, lockProduct, readProduct } from './editing';
import type { ReadCatalogue } from './pricedCatalogue';
import { staffView } from './records';

const config = { access: 'staff' } as const;
const response = { 200: staffProductSchema };

export function registerProductEditing(
  app: Api,
  { db, transact, now }: Services,
  readCatalogue: ReadCatalogue,
): void {
  app.get(
    '/staff/products',
    {
      config,
      schema: {
        summary: 'Products, hidden ones included',
        querystring: productQuerySchema,
        response: { 200: staffProductPageSchema },
      },
    },
    async ({ query }) => {
      const { cache, items } = await readCatalogue();
      const { records, total } = cache.page('staff', query);
      return { items: records.map((record) => staffView(record, items)), total };
    },
  );

  app.get(
    '/staff/products/:id',
    { config, schema: { summary: 'A product, for editing', params: idParams, response } },
    async ({ params }) => staffView(await readProduct(db, params.id), (await readCatalogue()).items),
  );

  app.post(
    '/staff/products',
    { config, schema: { summary: 'Create a product', body: newProductSchema, response } },
    async ({ body }) => {
      const { items } = await readCatalogue();
      const created = await transact((tx) => createProduct(tx, body, now()));
      if (created) return staffView(created, items);
      throw new Refusal('record_changed', 'A product with this id exists already.', {
        current: staffView(await readProduct(db, found(body.id, 'product')), items),
      });
    },
  );

  app.patch(
    '/staff/products/:id',
    {
      config,
      schema: { summary: 'Edit or hide a product', params: idParams, body: productChangeSchema, response },
    },
    async ({ params, body }) => {
      const { items } = await readCatalogue();
      return transact(async (tx) => {
        const current = await lockProduct(tx, params.id);
        if (body.version !== current.version) {
          throw new Refusal('record_changed', 'The product was sold or edited in the meantime.', {
            current: staffView(current, items),
          });
        }
        return staffView(await changeProduct(tx, current, body, now()), items);
      });
    },
  );
}
