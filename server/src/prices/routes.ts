import type { BoardRow } from '@gold-shop/core/prices/items';
import { newRowSchema, rowChangeSchema, savedRowSchema } from '@gold-shop/core/prices/ownRows';
import {
  pricingSchema,
  publishReplySchema,
  publishRequestSchema,
} from '@gold-shop/core/prices/publishSchemas';
import { itemParams } from '@gold-shop/core/prices/schemas';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { itemOn } from './board';
import { registerBoard } from './boardReply';
import { addRow, changeRow } from './boardRows';
import { registerPriceEdits } from './editRoutes';
import { noteMalformedTick } from './feedRefusal';
import { readPricing, readLastPublish } from './pricingQueries';
import { publishPrices } from './publish';
import { schedulePriceUpkeep } from './upkeep';

export function registerPrices(app: Api, services: Services): void {
  const { db, settings } = services;
  schedulePriceUpkeep(services);
  registerBoard(app, services);
  registerPriceEdits(app, services);

  app.get(
    '/staff/prices',
    {
      config: { access: 'staff' },
      schema: { summary: 'References, margins and overrides in force', response: { 200: pricingSchema } },
    },
    async () => ({ ...(await readPricing(db, settings)), lastPublish: await readLastPublish(db) }),
  );

  app.post(
    '/staff/prices',
    {
      config: { access: 'publisher' },
      attachValidation: true,
      schema: {
        summary: 'Publish prices',
        body: publishRequestSchema,
        response: { 200: publishReplySchema },
      },
    },
    async ({ body, caller, validationError }) => {
      if (!validationError) return publishPrices(services, body, caller ?? 'feed');
      if (!caller && validationError instanceof Refusal) await noteMalformedTick(services, validationError);
      throw validationError;
    },
  );

  const withPrice = async (row: BoardRow): Promise<BoardRow> =>
    itemOn(await services.board.get(), row.id) ?? row;

  app.post(
    '/staff/items',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Add a gold or coin row to the board',
        body: newRowSchema,
        response: { 200: savedRowSchema },
      },
    },
    async ({ body }) => withPrice(await addRow(services, body)),
  );

  app.patch(
    '/staff/items/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Rename, move, hide or show any row but `gram`',
        params: itemParams,
        body: rowChangeSchema,
        response: { 200: savedRowSchema },
      },
    },
    async ({ params, body }) => withPrice(await changeRow(services, params.id, body)),
  );
}
