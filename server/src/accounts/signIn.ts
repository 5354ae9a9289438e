import type { CodeReply, CodeRequest, SignIn, VerifyRequest } from '@gold-shop/core/accounts/schemas';
import { sessions, users } from '../db/schema/accounts';
import { roleOf } from '../http/access';
import { found, invalidInput, Refusal } from '../http/refusal';
import { mailFailureOf } from '../mail/failures';
import { hashSecret, randomToken } from '../runtime/secrets';
import type { Services } from '../services';
import { codeEmail } from './codeEmail';
import { issueCode, redeemCode, voidCode, voidEarlierCodes, withdrawCode } from './codes';
import { unlockUrl } from './unlockPage';

/** Never looks at accounts, so neither the reply nor its timing tells whether one exists. */
export async function mailCode(
  { db, transact, now, mailer, shopInfo, settings, log }: Services,
  request: CodeRequest & { requester: string },
): Promise<CodeReply> {
  const { email, language = 'tr' } = request;
  const shopName = (await shopInfo.get()).name;
  const issued = await transact((tx) => issueCode(tx, request, now()));
  const link = issued.unlockKey && unlockUrl(settings.publicUrl, issued.unlockKey, language);
  try {
    await mailer.sendNow(email, codeEmail({ code: issued.code, language, shopName, unlockUrl: link }));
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
  return { challenge: issued.challenge };
}

/** The first sign-in creates the account. */
export async function exchangeCode(
  { transact, now, settings }: Services,
  request: VerifyRequest & { requester: string },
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
    await tx
      .insert(sessions)
      .values({ tokenHash: hashSecret(token), userId, createdAt, lastUsedAt: createdAt });
    return { token, role: roleOf(email, settings), userId, email };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
