import { listOf } from '@gold-shop/core/common/fields';
import { istanbulDay } from '@gold-shop/core/common/istanbul';
import {
  historyImportQuerySchema,
  historyImportReplySchema,
  importedSeriesSchema,
  removedDaysSchema,
  seriesQuerySchema,
  type HistoryImportQuery,
  type HistoryImportReply,
} from '@gold-shop/core/files/historyImport';
import { FILE_MAX_BYTES } from '@gold-shop/core/files/uploads';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { readPricing } from '../prices/pricingQueries';
import { uploadedFile, withFileUploads } from '../spreadsheet/uploads';
import { countDays, importSeries, listImportedSeries, removeSeries } from './importSeries';
import { describeMisfit, misfitOf } from './plausibility';
import { readSeriesFile } from './seriesFile';

const config = { access: 'staff' } as const;

async function importFile(
  ctx: Context,
  file: Buffer,
  query: HistoryImportQuery,
): Promise<HistoryImportReply> {
  const { series, dryRun, confirm } = query;
  const { points, report } = await readSeriesFile(file, query, istanbulDay(ctx.now()));
  const { references } = await readPricing(ctx.db, ctx.settings);
  const misfit = misfitOf(points, series, references, ctx.now());
  if (misfit && !confirm && !dryRun) {
    const message = `${describeMisfit(misfit, series)} Check the series and the column, or set confirm=true.`;
    throw new Refusal('confirmation_needed', message, { misfit });
  }

  const counts = await countDays(ctx.db, series, points);
  if (!dryRun) await importSeries(ctx, series, points);
  const values = Float64Array.from(points, ({ value }) => value).sort();
  return {
    ...counts,
    ...report,
    misfit,
    first: points[0],
    last: points.at(-1),
    low: values[0],
    high: values.at(-1),
  };
}

export async function registerHistoryImport(app: Api, ctx: Context): Promise<void> {
  app.get(
    '/staff/history',
    {
      config,
      schema: {
        summary: 'The series that have imported days',
        response: { 200: listOf(importedSeriesSchema) },
      },
    },
    async () => ({ items: await listImportedSeries(ctx.db) }),
  );

  app.delete(
    '/staff/history',
    {
      config,
      schema: {
        summary: "Remove a series' imported days; published days stay",
        querystring: seriesQuerySchema,
        response: { 200: removedDaysSchema },
      },
    },
    async ({ query }) => ({ removed: await removeSeries(ctx, query.series) }),
  );

  await withFileUploads(app, (uploads) =>
    uploads.post(
      '/staff/history',
      {
        config,
        bodyLimit: FILE_MAX_BYTES,
        schema: {
          summary: "Import a reference's past days",
          description: "The body is a CSV or .xlsx file's bytes, up to 5 MB.",
          querystring: historyImportQuerySchema,
          response: { 200: historyImportReplySchema },
        },
      },
      (request) => importFile(ctx, uploadedFile(request), request.query),
    ),
  );
}
