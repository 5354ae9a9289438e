import {
  productPageSchema,
  productQuerySchema,
  productSchema,
  type Product,
  type ProductPage,
} from '@gold-shop/core/catalogue/schemas';
import { idParams, listOf } from '@gold-shop/core/common/fields';
import { z } from 'zod';
import type { Api } from '../http/api';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { registerFavourites } from './favouriteRoutes';
import { registerImages } from './imageRoutes';
import type { ReadCatalogue } from './pricedCatalogue';
import { pageOf } from './productCache';
import { registerProductSpreadsheet } from './spreadsheetRoutes';
import { registerProductEditing } from './staffRoutes';

const config = { access: 'public' } as const;
const jsonCache = new WeakMap<Product, string>();

function productJson(product: Product): string {
  let json = jsonCache.get(product);
  if (!json) jsonCache.set(product, (json = JSON.stringify(product)));
  return json;
}

/** Reuses each product's JSON; the default serializer would validate and stringify it on every request. */
function pageJson({ items, total }: ProductPage): string {
  return `{"items":[${items.map(productJson).join()}],"total":${total}}`;
}

function registerBrowsing(app: Api, readCatalogue: ReadCatalogue): void {
  app.get(
    '/products',
    {
      config,
      schema: {
        summary: 'Browse or search the catalogue',
        querystring: productQuerySchema,
        response: { 200: productPageSchema },
      },
      serializerCompiler: () => pageJson,
    },
    async ({ query }) => {
      const { cache, items, priced } = await readCatalogue();
      return pageOf(cache.find('customer', query, items), query, priced);
    },
  );

  app.get(
    '/products/:id',
    {
      config,
      schema: { summary: 'A product', params: idParams, response: { 200: productSchema } },
      serializerCompiler: () => productJson,
    },
    async ({ params }) => {
      const { cache, priced } = await readCatalogue();
      return priced(found(cache.visibleProduct(params.id), 'product'));
    },
  );

  app.get(
    '/product-sizes',
    {
      config,
      schema: { summary: 'Bracelet diameters in stock, in mm', response: { 200: listOf(z.number()) } },
    },
    async () => ({ items: (await readCatalogue()).cache.diametersOnOffer() }),
  );
}

export async function registerCatalogue(app: Api, services: Services): Promise<void> {
  registerBrowsing(app, services.catalogue);
  registerProductEditing(app, services);
  registerFavourites(app, services);
  await registerProductSpreadsheet(app, services);
  await registerImages(app, services);
}
