import { idParams } from '@gold-shop/core/common/fields';
import { CLOSED_STATUSES } from '@gold-shop/core/orders/orderStatus';
import {
  orderPageSchema,
  orderRequestSchema,
  orderSchema,
  orderTermsSchema,
  ownOrderQuerySchema,
  quoteRequestSchema,
  quoteSchema,
} from '@gold-shop/core/orders/schemas';
import { and, eq, isNull, lte, notInArray, or } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { orders } from '../db/schema/orders';
import { callerOf } from '../http/access';
import type { Api } from '../http/api';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { placeOrder } from './placing';
import { toOrder } from './present';
import { createQuote } from './quotes';
import { findOrder, listOrders, type OrderRecord } from './records';
import type { Settlement } from './settlement';
import { readTerms } from './terms';
import type { OrderUpdates } from './updates';

const CHECK_GAP_MS = 2000;

export function registerCustomerOrders(
  app: Api,
  services: Services,
  updates: OrderUpdates,
  settlement: Settlement,
): void {
  const { db, now } = services;
  const config = { access: 'user' } as const;
  const oneOrder = { params: idParams, response: { 200: orderSchema } };

  const ownOrder = async (request: FastifyRequest<{ Params: { id: string } }>): Promise<OrderRecord> => {
    const order = await findOrder(db, request.params.id);
    return found(order?.userId === callerOf(request).id ? order : undefined, 'order');
  };

  /** True at most once in CHECK_GAP_MS for an order, whichever server is asked. */
  const mayAskBank = async ({ id }: OrderRecord): Promise<boolean> => {
    const gapStart = new Date(now().getTime() - CHECK_GAP_MS);
    const claimed = await db
      .update(orders)
      .set({ customerCheckedAt: now() })
      .where(
        and(eq(orders.id, id), or(isNull(orders.customerCheckedAt), lte(orders.customerCheckedAt, gapStart))),
      )
      .returning({ id: orders.id });
    return claimed.length > 0;
  };

  app.post(
    '/quotes',
    {
      config,
      schema: {
        summary: 'Lock a total for 60 seconds',
        body: quoteRequestSchema,
        response: { 200: quoteSchema },
      },
    },
    (request) => createQuote(services, callerOf(request), request.body),
  );

  app.post(
    '/orders',
    {
      config,
      schema: {
        summary: 'Order a quote; repeating the request returns the same order',
        body: orderRequestSchema,
        response: { 200: orderSchema },
      },
    },
    async (request) =>
      toOrder(await placeOrder(services, updates, settlement, callerOf(request), request.body), services),
  );

  app.get(
    '/orders',
    {
      config,
      schema: {
        summary: 'Your orders, newest first',
        querystring: ownOrderQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    async (request) => {
      const { quoteId, open, ...page } = request.query;
      const wanted = and(
        eq(orders.userId, callerOf(request).id),
        quoteId ? eq(orders.quoteId, quoteId) : undefined,
        open && notInArray(orders.status, [...CLOSED_STATUSES]),
      );
      const { items, next } = await listOrders(db, wanted, page);
      return { items: items.map((order) => toOrder(order, services)), next };
    },
  );

  app.get(
    '/orders/:id',
    { config, schema: { summary: 'One of your orders', ...oneOrder } },
    async (request) => toOrder(await ownOrder(request), services),
  );

  app.get(
    '/orders/:id/terms',
    {
      config,
      schema: {
        summary: 'The terms an order was sold under',
        params: idParams,
        response: { 200: orderTermsSchema },
      },
    },
    async (request) => {
      const isStaff = callerOf(request).role === 'staff';
      const order = isStaff
        ? found(await findOrder(db, request.params.id), 'order')
        : await ownOrder(request);
      return readTerms(services, order.termsHash);
    },
  );

  app.get(
    '/terms/:id',
    {
      config,
      schema: {
        summary: "The terms that a quote's termsId stands for",
        params: z.object({ id: z.string().regex(/^[\w-]+$/) }),
        response: { 200: orderTermsSchema },
      },
    },
    ({ params }) => readTerms(services, params.id),
  );

  app.post(
    '/orders/:id/check',
    {
      config,
      schema: { summary: 'Ask the bank about a pending order, at most every two seconds', ...oneOrder },
    },
    async (request) => {
      const order = await ownOrder(request);
      const ask = order.status === 'pending_payment' && (await mayAskBank(order));
      return toOrder(ask ? (await settlement.settle(order)).order : order, services);
    },
  );

  app.post(
    '/orders/:id/abandon',
    { config, schema: { summary: 'Cancel a pending order, unless the bank shows it paid', ...oneOrder } },
    async (request) => {
      const order = await ownOrder(request);
      const pending = order.status === 'pending_payment';
      return toOrder(pending ? await settlement.end(order, 'abandoned') : order, services);
    },
  );
}
