import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { expect } from 'vitest';
import { ABOVE_3000, publishGramSell } from '../../test/alarms';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { startShopProcess } from '../../test/process';
import { startScriptedSmtp } from '../../test/smtp';

const LOGIN = { username: 'shop@example.test', password: 'şifre:/%@ 1' };
// Loopback, spelled so that the shop takes it for another machine and requires STARTTLS.
const AS_REMOTE = '[::ffff:127.0.0.1]';

const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test mail server' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [
    { name: 'basicConstraints', cA: true },
    { name: 'subjectAltName', altNames: ['127.0.0.1', '::ffff:7f00:1'].map((ip) => ({ type: 7, ip })) },
  ],
});

async function startSecuredSmtp(scheme, host, options) {
  const logins = [];
  const smtp = await startScriptedSmtp(() => undefined, {
    key,
    cert,
    secure: scheme === 'smtps',
    disabledCommands: [],
    authOptional: false,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      done(null, { user: username });
    },
    ...options,
  });
  const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
  return { ...smtp, logins, url: `${scheme}://${login}@${host}:${new URL(smtp.url).port}` };
}

const askForCode = (shop) => shop.visitor.post('/auth/code', { email: 'customer@example.test' });

test('codes and queued mail go out over TLS and STARTTLS with a password', { timeout: 180_000 }, async () => {
  const shop = await startShopProcess();
  const { id } = await ok(shop.staff.post('/alarms', ABOVE_3000));
  shop.env.NODE_EXTRA_CA_CERTS = join(shop.cwd, 'mail.pem');
  await writeFile(shop.env.NODE_EXTRA_CA_CERTS, cert);

  for (const smtp of [
    await startSecuredSmtp('smtps', '127.0.0.1'),
    await startSecuredSmtp('smtp', AS_REMOTE),
  ]) {
    await shop.stop();
    shop.env.SMTP_URL = smtp.url;
    await shop.start();
    await ok(askForCode(shop));
    await ok(shop.staff.patch(`/alarms/${id}`, { active: true }));
    await publishGramSell(shop, 2990);
    await publishGramSell(shop, 3010);
    await expect.poll(() => smtp.messages, { timeout: 60_000 }).toHaveLength(2);
    expect(smtp.logins).toEqual(Array(2).fill({ ...LOGIN, secure: true }));
  }
});

test.for([
  ['an unknown certificate over TLS', 'smtps', '127.0.0.1'],
  ['an unknown certificate after STARTTLS', 'smtp', AS_REMOTE],
  ['no STARTTLS', 'smtp', AS_REMOTE, { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }],
])('a mail server with %s is not given the password', async ([, ...server], { openShop }) => {
  const smtp = await startSecuredSmtp(...server);
  const shop = await openShop({ settings: { smtpUrl: smtp.url } });
  expect((await askForCode(shop)).body.code).toBe('mail_unavailable');
  expect(smtp.logins).toEqual([]);
});
