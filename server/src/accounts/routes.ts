import {
  codeReplySchema,
  codeRequestSchema,
  profileChangeSchema,
  profileSchema,
  signInSchema,
  verifyRequestSchema,
  type Profile,
} from '@gold-shop/core/accounts/schemas';
import { emptyReply } from '@gold-shop/core/common/fields';
import { eq } from 'drizzle-orm';
import { withdrawAlarmMail } from '../alarms/channels';
import { sessions, users } from '../db/schema/accounts';
import { callerOf, type Caller } from '../http/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { sweepCodes } from './codes';
import { eraseAccount } from './deletion';
import { requesterOf } from './requester';
import { sweepIdleSessions } from './sessions';
import { exchangeCode, mailCode } from './signIn';
import { registerUnlockPage } from './unlockPage';

const CODE_SWEEP_INTERVAL_MS = 5 * 60_000;
const SESSION_SWEEP_INTERVAL_MS = 60 * 60_000;

function toProfile({ id, email, role, language, theme, alarmEmails }: Caller): Profile {
  return { userId: id, email, role, language, theme, alarmEmails };
}

export function registerAccounts(app: Api, services: Services): void {
  const { db, transact, jobs, now } = services;
  jobs.every('old sign-in codes', CODE_SWEEP_INTERVAL_MS, () => sweepCodes(db, now()));
  jobs.every('idle sessions', SESSION_SWEEP_INTERVAL_MS, () => sweepIdleSessions(services));
  registerUnlockPage(app, services);

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: { 200: codeReplySchema } },
    },
    ({ body, ip }) => mailCode(services, { ...body, requester: requesterOf(ip) }),
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in with a code', body: verifyRequestSchema, response: { 200: signInSchema } },
    },
    ({ body, ip }) => exchangeCode(services, { ...body, requester: requesterOf(ip) }),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'user', endsSession: true },
      schema: { summary: 'End this session and unbind its device', response: { 204: emptyReply } },
    },
    async (request, reply) => {
      await transact((tx) =>
        tx.delete(sessions).where(eq(sessions.tokenHash, callerOf(request).sessionHash)),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sign-out-everywhere',
    {
      config: { access: 'user', endsSession: true },
      schema: { summary: 'End all your sessions and unbind their devices', response: { 204: emptyReply } },
    },
    async (request, reply) => {
      await transact((tx) => tx.delete(sessions).where(eq(sessions.userId, callerOf(request).id)));
      return reply.code(204).send();
    },
  );

  app.get(
    '/account',
    { config: { access: 'user' }, schema: { summary: 'Your profile', response: { 200: profileSchema } } },
    (request) => toProfile(callerOf(request)),
  );

  app.patch(
    '/account',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Change your preferences',
        body: profileChangeSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      if (Object.keys(request.body).length === 0) return toProfile(caller);
      const [user] = await transact(async (tx) => {
        const changed = await tx.update(users).set(request.body).where(eq(users.id, caller.id)).returning();
        if (request.body.alarmEmails === false) await withdrawAlarmMail(tx, caller.id);
        return changed;
      });
      return toProfile({ ...caller, ...user });
    },
  );

  app.delete(
    '/account',
    {
      config: { access: 'user', endsSession: true },
      schema: { summary: 'Delete your account; orders are kept anonymised', response: { 204: emptyReply } },
    },
    async (request, reply) => {
      await transact((tx) => eraseAccount(tx, callerOf(request), now()));
      return reply.code(204).send();
    },
  );
}
