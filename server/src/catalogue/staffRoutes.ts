import {
  counterSaleSchema,
  newProductSchema,
  productChangeSchema,
  staffProductPageSchema,
  staffProductQuerySchema,
  staffProductSchema,
} from '@gold-shop/core/catalogue/schemas';
import { idParams } from '@gold-shop/core/common/fields';
import type { Api } from '../http/api';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { sellAtCounter } from './counterSales';
import { changeProduct, createProduct, lockProduct, readProduct } from './editing';
import { pageOf } from './productCache';
import { staffView } from './records';
import { staffFilter } from './staffFilters';

const config = { access: 'staff' } as const;
const response = { 200: staffProductSchema };

export function registerProductEditing(
  app: Api,
  { db, transact, now, catalogue: readCatalogue }: Services,
): void {
  app.get(
    '/staff/products',
    {
      config,
      schema: {
        summary: 'Products, hidden ones included',
        querystring: staffProductQuerySchema,
        response: { 200: staffProductPageSchema },
      },
    },
    async ({ query }) => {
      const catalogue = await readCatalogue();
      const { cache, items } = catalogue;
      const isKept = query.only && (await staffFilter(query.only, catalogue, now()));
      const matches = cache.find('staff', query, items);
      const kept = isKept ? matches.filter(({ record }) => isKept(record)) : matches;
      return pageOf(kept, query, (record) => staffView(record, items));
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

  for (const [path, summary, sign] of [
    ['sold', 'Take pieces sold at the counter out of stock', 1],
    ['sold/undo', 'Undo a sale at the counter', -1],
  ] as const) {
    app.post(
      `/staff/products/:id/${path}`,
      { config, schema: { summary, params: idParams, body: counterSaleSchema, response } },
      async ({ params, body }) => {
        const { items } = await readCatalogue();
        const sale = { ...body, qty: sign * body.qty };
        return staffView(await transact((tx) => sellAtCounter(tx, params.id, sale)), items);
      },
    );
  }
}
