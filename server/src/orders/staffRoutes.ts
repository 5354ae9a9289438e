import { idParams } from '@gold-shop/core/common/fields';
import {
  orderStepSchema,
  staffOrderPageSchema,
  staffOrderQuerySchema,
  staffOrderSchema,
  type StaffOrder,
} from '@gold-shop/core/orders/schemas';
import { and, eq } from 'drizzle-orm';
import { orders } from '../db/schema/orders';
import type { Api } from '../http/api';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { toStaffOrder } from './present';
import { listOrders, type StaffRecord } from './records';
import type { Settlement } from './settlement';
import { staffChange } from './staffSteps';
import type { OrderUpdates } from './updates';

const stepRequestSchema = orderStepSchema.safeExtend({
  from: staffOrderSchema.shape.status
    .optional()
    .describe('The status that staff saw; refused if the order has gone elsewhere since'),
});

export function registerStaffOrders(
  app: Api,
  services: Services,
  updates: OrderUpdates,
  settlement: Settlement,
): void {
  const { db } = services;
  const config = { access: 'staff' } as const;
  const oneOrder = { params: idParams, response: { 200: staffOrderSchema } };

  const readRecord = async (id: string): Promise<StaffRecord> =>
    found((await listOrders(db, eq(orders.id, id), { limit: 1 })).items[0], 'order');

  const readOrder = async (id: string): Promise<StaffOrder> =>
    staffOrderSchema.parse(toStaffOrder(await readRecord(id), services));

  const changedMeanwhile = async (id: string): Promise<Refusal> =>
    new Refusal('record_changed', 'The order changed in the meantime.', { current: await readOrder(id) });

  /** Staff need not wait for a bank that is down: a charge found later is reversed. */
  const cancelPending = async (pending: StaffRecord): Promise<void> => {
    await settlement.settle(pending, { endAs: 'cancelled_by_shop' });
    const order = await updates.change(pending.id, (current) =>
      current.status === 'pending_payment' ? staffChange(current, { status: 'cancelled' }) : {},
    );
    if (order.paidAt && order.status !== 'cancelled') throw await changedMeanwhile(order.id);
  };

  app.get(
    '/staff/orders',
    {
      config,
      schema: {
        summary: 'All orders, newest first',
        querystring: staffOrderQuerySchema,
        response: { 200: staffOrderPageSchema },
      },
    },
    async ({ query }) => {
      const { status, refund } = query;
      const filter = and(status && eq(orders.status, status), refund && eq(orders.refund, refund));
      const { items, next } = await listOrders(db, filter, query);
      return { items: items.map((order) => toStaffOrder(order, services)), next };
    },
  );

  app.get('/staff/orders/:id', { config, schema: { summary: 'One order', ...oneOrder } }, ({ params }) =>
    readOrder(params.id),
  );

  app.patch(
    '/staff/orders/:id',
    {
      config,
      schema: {
        summary: 'Move an order to its next status, or cancel it',
        body: stepRequestSchema,
        ...oneOrder,
      },
    },
    async ({ params, body }) => {
      const record = await readRecord(params.id);
      const { id, status } = record;
      if (body.from && status !== body.from && status !== body.status) throw await changedMeanwhile(id);
      if (status === 'pending_payment' && body.status === 'cancelled') await cancelPending(record);
      else await updates.change(id, (order) => staffChange(order, body));
      return readOrder(id);
    },
  );

  app.post(
    '/staff/orders/:id/refunded',
    {
      config,
      schema: { summary: "Record that a due refund was completed in the bank's panel", ...oneOrder },
    },
    async ({ params }) => {
      await settlement.recordRefundByHand(await readRecord(params.id));
      return readOrder(params.id);
    },
  );
}
