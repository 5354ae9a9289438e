import { priceBoardSchema } from '@gold-shop/core/api/prices';
import type { Api } from '../http/api';
import type { Services } from '../services';

export function registerPrices(app: Api, { board }: Services): void {
  app.get(
    '/prices',
    {
      config: { access: 'public' },
      schema: { summary: 'Current prices', response: { 200: priceBoardSchema } },
    },
    () => board.get(),
  );
}
