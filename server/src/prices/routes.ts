import {
  pricingSchema,
  publishReplySchema,
  publishRequestSchema,
} from '@gold-shop/core/prices/publishSchemas';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { registerBoard } from './boardReply';
import { readPricing, readLastPublish } from './pricingQueries';
import { noteMalformedTick, publishPrices } from './publish';
import { pruneFeedRecords } from './publishLog';

export function registerPrices(app: Api, services: Services): void {
  const { db, settings } = services;
  pruneFeedRecords(services);
  registerBoard(app, services);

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
}
