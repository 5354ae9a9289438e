import { expect, test } from 'vitest';
import { ABOVE_3000, alarmMailsTo, publishGramSell, registerDevice } from '../../test/alarms';
import { ok } from '../../test/client';
import { startShopProcess } from '../../test/process';
import { startScriptedSmtp } from '../../test/smtp';

const PATIENCE = { timeout: 60_000, interval: 100 };

test('kill -9 while the e-mail is being handed over loses no alarm', { timeout: 180_000 }, async () => {
  const shop = await startShopProcess();
  const user = await shop.signedIn('customer@example.test');
  const phone = await registerDevice(shop, user);
  await ok(user.post('/alarms', ABOVE_3000));
  await publishGramSell(shop, 2990);
  expect((await shop.stop()).code).toBe(0);

  const stalled = await startScriptedSmtp(() => new Promise(() => {}));
  shop.env.SMTP_URL = stalled.url;
  await shop.start();
  await publishGramSell(shop, 3010);
  await expect.poll(() => stalled.tried, PATIENCE).toEqual([user.email]);
  await shop.kill();

  shop.env.SMTP_URL = shop.mailbox.url;
  await shop.start();
  expect((await ok(user.get('/alarms'))).items).toMatchObject([{ active: false, lastFiredPrice: 3010 }]);
  expect(await phone.messages()).toMatchObject([{ price: 3010 }]);
  await expect.poll(() => alarmMailsTo(shop, user.email), PATIENCE).toHaveLength(1);
  expect(shop.output()).not.toContain(user.email);
});
