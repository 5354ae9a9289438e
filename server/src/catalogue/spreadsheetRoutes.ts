import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { downloadQuerySchema } from '@gold-shop/core/files/downloads';
import {
  PRODUCT_HEADINGS,
  productImportQuerySchema,
  productImportReplySchema,
} from '@gold-shop/core/files/productSheet';
import { FILE_MAX_BYTES } from '@gold-shop/core/files/uploads';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { uploadedFile, withFileUploads } from '../spreadsheet/uploads';
import { headingsFor, sendSpreadsheet } from '../spreadsheet/writer';
import { productBatches } from './spreadsheetExport';
import { importProducts } from './spreadsheetImport';

const config = { access: 'staff' } as const;

export async function registerProductSpreadsheet(app: Api, services: Services): Promise<void> {
  app.get(
    '/staff/products.csv',
    {
      config,
      schema: { summary: 'Every product as a spreadsheet, one row a size', querystring: downloadQuerySchema },
    },
    ({ query: { language } }, reply) =>
      sendSpreadsheet(
        reply,
        `products-${istanbulDay(services.now())}.csv`,
        headingsFor(PRODUCT_HEADINGS, language),
        productBatches(services.db, language),
      ),
  );

  await withFileUploads(app, (uploads) =>
    uploads.post(
      '/staff/products.csv',
      {
        config,
        bodyLimit: FILE_MAX_BYTES,
        schema: {
          summary: 'Add and change products from a spreadsheet, all or none',
          description: "The body is a CSV or .xlsx file's bytes, up to 5 MB and 20,000 rows.",
          querystring: productImportQuerySchema,
          response: { 200: productImportReplySchema },
        },
      },
      (request) => importProducts(services, uploadedFile(request), request.query),
    ),
  );
}
