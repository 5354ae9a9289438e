import { setTimeout as sleep } from 'node:timers/promises';
import type { CodeReply, CodeRequest, SignIn, VerifyRequest } from '@gold-shop/core/accounts/schemas';
import { sessions, users } from '../db/schema/accounts';
import { roleOf } from '../http/access';
import { found, invalidInput, Refusal } from '../http/refusal';
import { mailFailureOf } from '../mail/failures';
import { hashSecret, randomToken } from '../runtime/secrets';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { codeEmail } from './codeEmail';
import { issueCode, redeemCode, voidCode, voidEarlierCodes, withdrawCode, type IssuedCode } from './codes';
import { unlockUrl } from './unlockPage';

type Requested<Body> = Body & { requester: string };

// The app gives up on a request after 10 seconds.
const SLOW_MAIL_MS = 6000;

/** The phone stores' reviewers cannot read the shop's mail, so their account's code is a setting. */
const reviewCodeOf = (email: string, { reviewAccount }: Settings): string | undefined =>
  email === reviewAccount?.email ? reviewAccount.code : undefined;

async function sendCode(
  { db, transact, outbox, shopInfo, settings, log }: Services,
  request: Requested<CodeRequest>,
  issued: IssuedCode,
): Promise<void> {
  const { email, language = 'tr' } = request;
  const link = issued.unlockKey && unlockUrl(settings.publicUrl, issued.unlockKey, language);
  try {
    const shopName = (await shopInfo.get()).name;
    await outbox.sendNow(email, codeEmail({ code: issued.code, language, shopName, unlockUrl: link }));
  } catch (err) {
    if (mailFailureOf(err) === 'address') {
      await voidCode(db, issued);
      throw invalidInput({ field: 'email', problem: 'email' });
    }
    log.error({ err }, 'sign-in code not sent');
    await withdrawCode(db, issued);
    throw new Refusal('mail_unavailable', 'The code could not be mailed. Try again in a moment.');
  }
  // Only now, so that a resend that fails leaves the earlier code working.
  await transact((tx) => voidEarlierCodes(tx, request, issued));
}

/** Never looks at accounts, so neither the reply nor its timing tells whether one exists. */
export async function mailCode(services: Services, request: Requested<CodeRequest>): Promise<CodeReply> {
  const { transact, now, settings } = services;
  const reviewCode = reviewCodeOf(request.email, settings);
  const issued = await transact((tx) => issueCode(tx, request, now(), reviewCode));
  if (reviewCode) return { challenge: issued.challenge };
  const delayed = await Promise.race([
    sendCode(services, request, issued),
    sleep(SLOW_MAIL_MS, true, { ref: false }),
  ]);
  return { challenge: issued.challenge, ...(delayed === true && { delayed }) };
}

/** The first sign-in creates the account. */
export async function exchangeCode(
  { transact, now, settings }: Services,
  request: Requested<VerifyRequest>,
): Promise<SignIn> {
  const { email } = request;
  const outcome = await transact(async (tx) => {
    const createdAt = now();
    const redeemed = await redeemCode(tx, request, createdAt);
    if (redeemed instanceof Refusal) return redeemed;

    const language = redeemed.language ?? undefined;
    const [user] = await tx
      .insert(users)
      .values({ email, language, createdAt })
      .onConflictDoUpdate({ target: users.email, set: { language: language ?? users.language } })
      .returning({ id: users.id });
    const userId = found(user, 'account').id;
    const token = randomToken();
    await tx.insert(sessions).values({
      tokenHash: hashSecret(token),
      userId,
      createdAt,
      lastUsedAt: createdAt,
      forReview: reviewCodeOf(email, settings) !== undefined,
    });
    return { token, role: roleOf(email, settings), userId, email };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
