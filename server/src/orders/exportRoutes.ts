import { orderExportQuerySchema, type OrderExportQuery } from '@gold-shop/core/files/downloads';
import type { Context } from '../context';
import type { Queryable } from '../db/database';
import type { Api } from '../http/api';
import { headingsFor, sendSpreadsheet, type Cell } from '../spreadsheet/writer';
import { EXPORT_COLUMNS } from './exportColumns';
import { chargedLines } from './exportQuery';

async function* rowBatches(db: Queryable, query: OrderExportQuery): AsyncGenerator<Cell[][]> {
  const columns = Object.values(EXPORT_COLUMNS);
  for await (const lines of chargedLines(db, query)) {
    yield lines.map((line) => columns.map((column) => column.cell(line, query.language)));
  }
}

export function registerOrderExport(app: Api, { db }: Context): void {
  app.get(
    '/staff/orders.csv',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Charged and refunded orders for the accountant, one row an order line',
        querystring: orderExportQuerySchema,
      },
    },
    ({ query }, reply) => {
      const fileName = `${['orders', query.from, query.to].filter(Boolean).join('_')}.csv`;
      return sendSpreadsheet(
        reply,
        fileName,
        headingsFor(EXPORT_COLUMNS, query.language),
        rowBatches(db, query),
      );
    },
  );
}
