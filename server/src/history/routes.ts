import { listOf } from '@gold-shop/core/common/fields';
import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { currenciesOf } from '@gold-shop/core/prices/items';
import {
  HISTORY_FILE_MAX_BYTES,
  historyImportQuerySchema,
  historyImportReplySchema,
} from '@gold-shop/core/prices/publishSchemas';
import { dailyCloseSchema, historyQuerySchema } from '@gold-shop/core/prices/schemas';
import { z } from 'zod';
import type { Api } from '../http/api';
import { found, invalidInput } from '../http/refusal';
import type { Services } from '../services';
import { watchCloses } from './closes';
import { importSeries } from './importSeries';
import { readSeriesFile } from './seriesFile';

export async function registerHistory(app: Api, services: Services): Promise<void> {
  const readCloses = watchCloses(services);

  app.get(
    '/prices/:id/history',
    {
      config: { access: 'public' },
      schema: {
        summary: "An item's daily closes, oldest first",
        params: z.object({ id: z.string().describe("A board row's id, such as `gram`") }),
        querystring: historyQuerySchema,
        response: { 200: listOf(dailyCloseSchema) },
      },
    },
    async ({ params, query: { currency, range } }) => {
      const { rows } = await services.board.get();
      const itemId = found(rows.find(({ id }) => id === params.id)?.id, 'price item');
      if (!currenciesOf(itemId).includes(currency)) {
        throw invalidInput({ field: 'currency', problem: 'currency_not_quoted' });
      }
      return { items: await readCloses(itemId, currency, range) };
    },
  );

  await app.register(async (uploads: Api) => {
    // Browsers on Windows label a .csv as an Excel file, so the label is not checked.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    uploads.post(
      '/staff/history',
      {
        config: { access: 'staff' },
        bodyLimit: HISTORY_FILE_MAX_BYTES,
        schema: {
          summary: "Import a reference's past days",
          description: "The body is a CSV file's bytes, as `text/csv`, up to 5 MB.",
          querystring: historyImportQuerySchema,
          response: { 200: historyImportReplySchema },
        },
      },
      async ({ body, query }) => {
        const file = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
        const { points, report } = await readSeriesFile(file, query, istanbulDay(services.now()));
        if (!query.dryRun) await importSeries(services, query.series, points);
        return report;
      },
    );
  });
}
