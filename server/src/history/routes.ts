import { listOf } from '@gold-shop/core/common/fields';
import { currenciesOf } from '@gold-shop/core/prices/items';
import { chartPointSchema, historyQuerySchema, itemParams } from '@gold-shop/core/prices/schemas';
import type { Api } from '../http/api';
import { found, invalidInput } from '../http/refusal';
import type { Services } from '../services';
import { watchCloses } from './closes';
import { registerHistoryImport } from './importRoutes';
import { watchIntraday } from './intraday';

export async function registerHistory(app: Api, services: Services): Promise<void> {
  const readCloses = watchCloses(services);
  const readIntraday = watchIntraday(services);

  app.get(
    '/prices/:id/history',
    {
      config: { access: 'public' },
      schema: {
        summary: "An item's daily closes, or its last 24 hours, oldest first",
        params: itemParams,
        querystring: historyQuerySchema,
        response: { 200: listOf(chartPointSchema) },
      },
    },
    async ({ params, query: { currency, range } }) => {
      const { rows } = await services.board.get();
      const itemId = found(rows.find(({ id }) => id === params.id)?.id, 'price item');
      if (!currenciesOf(itemId).includes(currency)) {
        throw invalidInput({ field: 'currency', problem: 'currency_not_quoted' });
      }
      return {
        items:
          range === '1D' ? await readIntraday(itemId, currency) : await readCloses(itemId, currency, range),
      };
    },
  );

  await registerHistoryImport(app, services);
}
