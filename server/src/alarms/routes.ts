import {
  acknowledgementSchema,
  alarmChangeSchema,
  alarmInputSchema,
  alarmSchema,
  type FiredAlarm,
} from '@gold-shop/core/alarms/schemas';
import { emptyReply, idParams, listOf } from '@gold-shop/core/common/fields';
import { ALARM_MAIL } from '../db/schema/mail';
import { callerOf } from '../http/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { registerDevices } from './deviceRoutes';
import { alarmEmail } from './email';
import { toMessage } from './message';
import { addAlarm, changeAlarm, listAlarms, markSeen, removeAlarm } from './queries';

export function registerAlarms(app: Api, services: Services): void {
  const { db, transact, now, outbox, shopInfo, board } = services;
  // Version 1.0 queued one alarm in each e-mail, and such rows may still be waiting.
  outbox.define<FiredAlarm[] | FiredAlarm>(ALARM_MAIL, async (payload, language) => {
    const current = await board.get();
    const messages = [payload].flat().map((fired) => toMessage(fired, current));
    return alarmEmail(messages, language, await shopInfo.get(), now());
  });
  registerDevices(app, services);

  app.get(
    '/alarms',
    {
      config: { access: 'user' },
      schema: { summary: 'Your alarms', response: { 200: listOf(alarmSchema) } },
    },
    async (request) => ({ items: await listAlarms(db, callerOf(request).id) }),
  );

  app.post(
    '/alarms',
    {
      config: { access: 'user' },
      schema: { summary: 'Set an alarm', body: alarmInputSchema, response: { 200: alarmSchema } },
    },
    (request) => transact((tx) => addAlarm(tx, callerOf(request).id, request.body, now())),
  );

  app.post(
    '/alarms/seen',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Mark fired alarms as seen',
        body: acknowledgementSchema,
        response: { 204: emptyReply },
      },
    },
    async (request, reply) => {
      await transact((tx) => markSeen(tx, callerOf(request).id, request.body.ids));
      return reply.code(204).send();
    },
  );

  app.patch(
    '/alarms/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Edit an alarm, or turn it on or off',
        params: idParams,
        body: alarmChangeSchema,
        response: { 200: alarmSchema },
      },
    },
    (request) => transact((tx) => changeAlarm(tx, callerOf(request).id, request.params.id, request.body)),
  );

  app.delete(
    '/alarms/:id',
    {
      config: { access: 'user' },
      schema: { summary: 'Delete an alarm', params: idParams, response: { 204: emptyReply } },
    },
    async (request, reply) => {
      await transact((tx) => removeAlarm(tx, callerOf(request).id, request.params.id));
      return reply.code(204).send();
    },
  );
}
