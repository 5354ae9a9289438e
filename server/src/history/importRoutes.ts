import { istanbulDay } from '@gold-shop/core/common/istanbul';
import { historyImportQuerySchema, historyImportReplySchema } from '@gold-shop/core/files/historyImport';
import { FILE_MAX_BYTES } from '@gold-shop/core/files/limits';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { importSeries } from './importSeries';
import { readSeriesFile } from './seriesFile';

export async function registerHistoryImport(app: Api, services: Services): Promise<void> {
  await app.register(async (uploads: Api) => {
    // Browsers on Windows label a .csv as an Excel file, so the label is not checked.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    uploads.post(
      '/staff/history',
      {
        config: { access: 'staff' },
        bodyLimit: FILE_MAX_BYTES,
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
