import { acknowledgementSchema, alarmMessageSchema, deviceTokenSchema } from '@gold-shop/core/alarms/schemas';
import { emptyReply, listOf } from '@gold-shop/core/common/fields';
import { bearerOf, callerOf } from '../http/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { acknowledgeMessages, bindDevice, boundDevice, sweepInboxes, unreadMessages } from './devices';
import { toMessage } from './message';

const SWEEP_INTERVAL_MS = 3_600_000;

export function registerDevices(app: Api, { db, transact, jobs, now, board }: Services): void {
  jobs.every('old alarm messages', SWEEP_INTERVAL_MS, () => sweepInboxes(db, now()));

  app.put(
    '/device-token',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Receive your alarms on this device until you sign out',
        body: deviceTokenSchema,
        response: { 204: emptyReply },
      },
    },
    async (request, reply) => {
      await transact((tx) => bindDevice(tx, callerOf(request), request.body, now()));
      return reply.code(204).send();
    },
  );

  app.get(
    '/inbox',
    {
      config: { access: 'device' },
      schema: {
        summary: 'Fired alarms that this device has not acknowledged',
        response: { 200: listOf(alarmMessageSchema) },
      },
    },
    async (request) => {
      const unread = await unreadMessages(db, await boundDevice(db, bearerOf(request)), now());
      const current = await board.get();
      return { items: unread.map((fired) => toMessage(fired, current)) };
    },
  );

  app.post(
    '/inbox/ack',
    {
      config: { access: 'device' },
      schema: {
        summary: 'Acknowledge messages that this device has shown',
        body: acknowledgementSchema,
        response: { 204: emptyReply },
      },
    },
    async (request, reply) => {
      const device = await boundDevice(db, bearerOf(request));
      await transact((tx) => acknowledgeMessages(tx, device, request.body.ids));
      return reply.code(204).send();
    },
  );
}
