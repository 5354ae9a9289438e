import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { submit } from '../../../test/payer';
import { createNestPay } from '../nestpay/nestpay';
import { startSandboxBank } from './bank';

async function openBank(options) {
  const bank = await startSandboxBank(options);
  onTestFinished(bank.close);
  const gateway = createNestPay(bank.settings);
  const nowhere = `${bank.settings.url}/nowhere`;
  const form = gateway.paymentForm({
    orderId: 'o1',
    amount: 10.5,
    language: 'en',
    returnUrl: nowhere,
    callbackUrl: nowhere,
  });
  return { gateway, form };
}

const approve = ({ form }) => submit({ ...form, fields: { ...form.fields, outcome: 'approve' } });

test('the sandbox refuses a changed amount, and a second charge for one order', async () => {
  const { form } = await openBank();
  expect((await submit({ ...form, fields: { ...form.fields, amount: '1.00' } })).status).toBe(400);
  const [first, second] = [await submit(form), await submit(form)];
  expect(
    [await approve(first), await approve(second), await submit(form)].map(({ status }) => status),
  ).toEqual([200, 400, 400]);
});

test('with a ledger file, a charge can be reversed after a restart', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'sandbox-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const ledgerFile = join(folder, 'ledger.json');
  await approve(await submit((await openBank({ ledgerFile })).form));

  const { gateway } = await openBank({ ledgerFile });
  await gateway.reverse('o1', await gateway.lookUp('o1'));
  expect(await gateway.lookUp('o1')).toEqual({ state: 'reversed' });
});
