import { idParams } from '@gold-shop/core/common/fields';
import {
  orderCountsSchema,
  orderReturnSchema,
  orderStepSchema,
  staffOrderPageSchema,
  staffOrderQuerySchema,
  staffOrderSchema,
  type OrderStep,
  type StaffOrder,
} from '@gold-shop/core/orders/schemas';
import { and, eq } from 'drizzle-orm';
import { orders } from '../db/schema/orders';
import type { Api } from '../http/api';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { countOrders, isToReview } from './attention';
import { assertStillCharged } from './chargeCheck';
import { toStaffOrder } from './present';
import { findOrder, listOrders, type OrderRecord } from './records';
import { searchOrders } from './search';
import type { Settlement } from './settlement';
import { isOutdated, returnChange, staffChange } from './staffSteps';
import { blockedCustomers, unblockCustomer } from './unpaidLimit';
import type { OrderUpdates } from './updates';

export function registerStaffOrders(
  app: Api,
  services: Services,
  updates: OrderUpdates,
  settlement: Settlement,
): void {
  const { db } = services;
  const config = { access: 'staff' } as const;
  const oneOrder = { params: idParams, response: { 200: staffOrderSchema } };

  const present = async (records: OrderRecord[]): Promise<StaffOrder[]> => {
    const blocked = await blockedCustomers(
      services,
      records.flatMap(({ userId }) => userId ?? []),
    );
    return records.map((order) => toStaffOrder(order, services, blocked.has(order.userId)));
  };

  const readRecord = async (id: string): Promise<OrderRecord> => found(await findOrder(db, id), 'order');

  const readOrder = async (id: string): Promise<StaffOrder> =>
    staffOrderSchema.parse((await present([await readRecord(id)]))[0]);

  const changedMeanwhile = async (id: string): Promise<Refusal> =>
    new Refusal('record_changed', 'The order changed in the meantime.', { current: await readOrder(id) });

  /** Staff need not wait for a bank that is down: a charge found later is reversed. */
  const cancelPending = async (pending: OrderRecord): Promise<void> => {
    await settlement.settle(pending, { endAs: 'cancelled_by_shop' });
    const order = await updates.change(pending.id, (current) =>
      current.status === 'pending_payment' ? staffChange(current, { status: 'cancelled' }) : {},
    );
    if (order.paidAt && order.status !== 'cancelled') throw await changedMeanwhile(order.id);
  };

  const takeStep = async (record: OrderRecord, step: OrderStep): Promise<void> => {
    const { id, status } = record;
    if (isOutdated(record, step)) throw await changedMeanwhile(id);
    if (status === 'pending_payment' && step.status === 'cancelled') return cancelPending(record);
    const ships = staffChange(record, step).status === 'shipped' && status !== 'shipped';
    if (ships) await assertStillCharged(settlement, record, step.confirm);
    // Checked again under the order's lock, since a colleague's step may have come in between.
    const after = await updates.change(id, (order) =>
      isOutdated(order, step) ? {} : staffChange(order, step),
    );
    if (isOutdated(after, step)) throw await changedMeanwhile(id);
  };

  app.get(
    '/staff/orders',
    {
      config,
      schema: {
        summary: 'List or search all orders, newest first',
        querystring: staffOrderQuerySchema,
        response: { 200: staffOrderPageSchema },
      },
    },
    async ({ query }) => {
      const { status, refund, review, q } = query;
      const filter = and(
        status && eq(orders.status, status),
        refund && eq(orders.refund, refund),
        review && isToReview,
      );
      const { items, next } = await (q ? searchOrders(db, q, filter, query) : listOrders(db, filter, query));
      return { items: await present(items), next };
    },
  );

  app.get(
    '/staff/orders/counts',
    { config, schema: { summary: 'How many orders wait for staff', response: { 200: orderCountsSchema } } },
    () => countOrders(db),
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
        body: orderStepSchema,
        ...oneOrder,
      },
    },
    async ({ params, body }) => {
      const record = await readRecord(params.id);
      await takeStep(record, { from: record.status, ...body });
      return readOrder(record.id);
    },
  );

  app.post(
    '/staff/orders/:id/return',
    {
      config,
      schema: {
        summary: 'Take back a shipped or delivered order, and refund its whole charge',
        body: orderReturnSchema,
        ...oneOrder,
      },
    },
    async ({ params: { id }, body: { restock } }) => {
      const { restocked } = await updates.change(id, (order) => returnChange(order, restock));
      if (restocked !== restock) throw await changedMeanwhile(id);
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

  app.post(
    '/staff/orders/:id/unblock',
    {
      config,
      schema: { summary: "Let this order's customer order again after too many unpaid orders", ...oneOrder },
    },
    async ({ params }) => {
      const { userId } = await readRecord(params.id);
      if (userId) await unblockCustomer(services, userId);
      return readOrder(params.id);
    },
  );
}
