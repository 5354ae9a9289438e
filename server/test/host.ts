// Runs real shops for the app's Jest tests, which cannot load the server themselves. One shop per Jest worker.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startSandboxBank } from '../src/gateway/sandbox/bank';
import { createTestDatabase } from './database';
import { pay, reachBank } from './payer';
import { createClock, startShop } from './shop';

const workers = new Map();

const COMMANDS = {
  async open(worker, settings) {
    await worker.shop?.close();
    await worker.bank?.close();
    worker.database ??= await createTestDatabase();
    await worker.database.empty();
    const clock = createClock();
    worker.bank = await startSandboxBank({ now: clock.now });
    Object.assign(worker.bank.quirks, settings?.bankQuirks);
    const withPayments = settings?.payments === false ? {} : { gateway: worker.bank.settings };
    worker.shop = await startShop(worker.database, { clock, settings: withPayments });
    return worker.shop.url;
  },
  signedIn: ({ shop }, email) => shop.signedIn(email),
  publish: ({ shop }, change) => shop.publish(change ?? undefined),
  saveRow: ({ shop }, row) => shop.saveRow(row),
  advance: ({ shop }, ms) => shop.clock.advance(ms),
  setTime: ({ shop }, instant) => shop.clock.set(instant),
  runJobs: ({ shop }) => shop.runJobs(),
  mailTo: ({ shop }, email) => shop.mailbox.to(email),
  codeFor: ({ shop }, email) => shop.mailbox.codeFor(email),
  pay: async (_worker, order, outcome) => (await pay(order, outcome)).url,
  reachBank: async (_worker, order) => (await reachBank(order)).page.url,
  refundInPanel: ({ bank }, order, kurus) =>
    Object.assign(bank.ledger.get(order.id), { state: 'refunded', kurus }),
  ledger: ({ bank }) => [...bank.ledger.values()],
};

const server = createServer(async (request, response) => {
  const { worker, command, args } = await json(request);
  if (!workers.has(worker)) workers.set(worker, {});
  try {
    response.end(JSON.stringify({ result: await COMMANDS[command](workers.get(worker), ...args) }));
  } catch (error) {
    response.end(JSON.stringify({ error: String(error) }));
  }
});
server.keepAliveTimeout = 0;
server.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${server.address().port}`));
process.on('disconnect', () => process.exit());
