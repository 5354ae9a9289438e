import { expect, onTestFinished, test, vi } from 'vitest';
import { ABOVE_3000, alarmMailsTo, publishGramSell } from '../../test/alarms';
import { ok } from '../../test/client';
import { createPostgresDatabase, onPostgres } from '../../test/database';
import { startMailbox } from '../../test/mailbox';
import { addProduct, ADDRESS, asBuyer, lineOf } from '../../test/ordering';
import { pay, reachBank, submit } from '../../test/payer';
import { startBank, startShopProcess } from '../../test/process';
import { startRelay } from '../../test/relay';

const SLOW = { timeout: 240_000 };
const PATIENCE = { timeout: 90_000, interval: 200 };
const EMAIL = 'private.person@example.test';

async function openWithOrder(settings) {
  const shop = await startShopProcess(settings);
  await shop.publish();
  const product = await addProduct(shop.staff);
  const buyer = await asBuyer(await shop.signedIn(EMAIL));
  const order = await buyer.place(lineOf(product));
  const checked = async () => (await buyer.post(`/orders/${order.id}/check`)).body.status;
  return { shop, product, buyer, order, checked };
}

async function expectImpersonalLog(shop, buyer, event) {
  const { code, output } = await shop.stop();
  expect(code).toBe(0);
  expect(output).toContain(event);
  const { GATEWAY_STORE_KEY, GATEWAY_API_PASSWORD } = shop.env;
  const secrets = [buyer.token, GATEWAY_STORE_KEY, GATEWAY_API_PASSWORD];
  for (const text of ['private.person', ADDRESS.fullName, ADDRESS.line, '5320000000', ...secrets]) {
    expect(output).not.toContain(text);
  }
}

test.runIf(onPostgres)(
  'with the database down prices still show; once back, a payment is found',
  SLOW,
  async () => {
    const postgres = await createPostgresDatabase();
    onTestFinished(postgres.drop);
    const line = await startRelay(postgres.url);
    const { env } = await startBank();
    const { shop, buyer, order, checked } = await openWithOrder({ ...env, DATABASE_URL: line.url });
    const board = await ok(shop.visitor.get('/prices'));
    const challenge = await reachBank(order);

    line.down();
    await challenge.answer('approve');
    expect(await ok(shop.visitor.get('/prices'))).toEqual(board);
    for (const reply of [
      await shop.visitor.get('/health'),
      await shop.visitor.post('/auth/code', { email: EMAIL }),
      await buyer.post('/addresses', ADDRESS),
    ]) {
      expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }

    await line.up();
    await expect.poll(checked, PATIENCE).toBe('paid');
    await shop.publish();
    await expectImpersonalLog(shop, buyer, 'request failed');
  },
);

test('with the mail server down orders and alarms go on, and their mail follows', SLOW, async () => {
  const { shop, buyer, order, checked } = await openWithOrder((await startBank()).env);
  await ok(buyer.post('/alarms', ABOVE_3000));

  await shop.mailbox.close();
  await pay(order);
  expect(await checked()).toBe('paid');
  await publishGramSell(shop, 3010);
  const refused = await shop.visitor.post('/auth/code', { email: EMAIL });
  expect(refused).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  await vi.waitFor(() => expect(shop.output()).toContain('mail not sent yet'), PATIENCE);

  const mailbox = await startMailbox(Number(new URL(shop.mailbox.url).port));
  onTestFinished(mailbox.close);
  await expect.poll(() => mailbox.to(EMAIL), PATIENCE).toHaveLength(2);
  expect(alarmMailsTo({ mailbox }, EMAIL)).toHaveLength(1);
  await ok(shop.visitor.post('/auth/code', { email: EMAIL }));
  await expectImpersonalLog(shop, buyer, 'sign-in code not sent');
});

test('with the bank unreachable an order stays pending; once back, it is paid', SLOW, async () => {
  const { env } = await startBank();
  const line = await startRelay(env.GATEWAY_URL);
  const { shop, product, buyer, order, checked } = await openWithOrder({ ...env, GATEWAY_URL: line.url });
  const { form } = (await reachBank(order)).page;

  line.down();
  const action = form.action.replace(new URL(line.url).origin, env.GATEWAY_URL);
  await submit({ action, fields: { ...form.fields, outcome: 'approve' } });
  expect(await checked()).toBe('pending_payment');
  const another = await buyer.order(await ok(buyer.quote(lineOf(product))));
  expect(another).toMatchObject({ status: 503, body: { code: 'bank_unavailable' } });

  await line.up();
  await expect.poll(checked, PATIENCE).toBe('paid');
  await expectImpersonalLog(shop, buyer, 'bank call failed');
});
