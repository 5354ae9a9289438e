import fc from 'fast-check';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { addBracelet, addProduct, lineOf, MINUTE, test } from '../../test/ordering';
import { reachBank, submit } from '../../test/payer';
import { BANK_ANSWERS } from '../gateway/sandbox/pages';

const STOCK = 4;
const SOLD = ['paid', 'preparing', 'shipped', 'delivered'];

const choice = fc.nat(50);
const weighted = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), pick: choice, ...fields }),
});
const action = fc.oneof(
  weighted(5, 'order', { pieces: fc.tuple(fc.nat(2), fc.nat(2)) }),
  weighted(6, 'answer', {
    outcome: fc.constantFrom(...BANK_ANSWERS),
    quirks: fc.constantFrom({}, {}, {}, { extraKurus: 100 }, { mdStatus: '2' }),
  }),
  weighted(2, 'replay'),
  weighted(1, 'abandon'),
  weighted(2, 'cancel'),
  weighted(2, 'wait', { minutes: fc.constantFrom(1, 31, 1500) }),
  weighted(1, 'trouble', { quirk: fc.constantFrom('down', 'refusesReversals', 'dropsReversalReplies') }),
);

/** What customers, staff, the bank and time can do, each to the order or result that `pick` chooses. */
function actionsOn(shop, buyers, products, placed) {
  const { quirks } = shop.bank;
  const [challenges, results] = [[], []];
  const among = (list, pick, act) => list.length > 0 && act(list[pick % list.length]);
  // The customer's own pages load even while the bank's API is down.
  const inBrowser = async (extra, act) => {
    const before = { down: false, extraKurus: 0, mdStatus: '1', ...quirks };
    Object.assign(quirks, { down: false }, extra);
    await act();
    Object.assign(quirks, before);
  };
  return {
    async order({ pick, pieces }) {
      const buyer = buyers[pick % buyers.length];
      const quote = await buyer.quote(
        ...products.map((product, n) => lineOf(product, pieces[n])).filter(({ qty }) => qty),
      );
      const reply = quote.status === 200 ? await buyer.order(quote.body) : quote;
      expect(reply.body.code).not.toBe('internal');
      if (reply.status !== 200) return;
      placed.push({ buyer, id: reply.body.id });
      await inBrowser({}, async () => challenges.push(await reachBank(reply.body)));
    },
    answer: ({ pick, outcome, quirks: extra }) =>
      among(challenges, pick, (challenge) =>
        inBrowser(extra, async () => {
          challenges.splice(challenges.indexOf(challenge), 1);
          const { form } = await challenge.answer(outcome);
          if (form) results.push(form);
        }),
      ),
    replay: ({ pick }) => among(results, pick, submit),
    abandon: ({ pick }) => among(placed, pick, ({ buyer, id }) => buyer.post(`/orders/${id}/abandon`)),
    cancel: ({ pick }) => among(placed, pick, (order) => shop.step(order, 'cancelled')),
    wait: ({ minutes }) => shop.wait(minutes * MINUTE).then(() => shop.publish()),
    trouble: ({ quirk }) => void (quirks[quirk] = !quirks[quirk]),
  };
}

test('in any sequence, stock is conserved and every charge ends as a paid order or a reversal', async ({
  shop,
}) => {
  const endings = new Set();
  let run = 0;

  const holds = async (sequence) => {
    run++;
    await shop.publish();
    const buyers = await Promise.all([0, 1, 2].map((n) => shop.buyer(`buyer${run}.${n}@example.test`)));
    const products = [
      await addProduct(shop.staff, { stock: STOCK }),
      await addBracelet(shop.staff, [{ innerDiameterMm: 62, stock: STOCK }]),
    ];
    const placed = [];
    const actions = actionsOn(shop, buyers, products, placed);

    const checkStock = async () => {
      await shop.wait();
      const orders = await Promise.all(placed.map(({ buyer, id }) => buyer.read({ id })));
      for (const product of products) {
        const pieces = (statuses) =>
          orders
            .filter(({ status }) => statuses.includes(status))
            .flatMap(({ lines }) => lines.filter(({ productId }) => productId === product.id))
            .reduce((sum, { qty }) => sum + qty, 0);
        const levels = await shop.stockOf(product);
        expect(levels).toEqual({ stock: STOCK - pieces(SOLD), held: pieces(['pending_payment']) });
        expect(levels.stock).toBeGreaterThanOrEqual(levels.held);
      }
      return orders;
    };

    for (const step of sequence) await actions[step.kind](step);
    await expect.poll(checkStock, { timeout: 10_000 }).toHaveLength(placed.length);

    Object.assign(shop.bank.quirks, { down: false, refusesReversals: false, dropsReversalReplies: false });
    await shop.bank.sendLateCallbacks();
    for (const minutes of [0, 400, 400]) await shop.wait(minutes * MINUTE);
    for (const { id, status, refund, total } of await checkStock()) {
      const { state = 'unknown', kurus, mdStatus } = shop.bank.ledger.get(id) ?? {};
      endings.add(state);
      expect(status).not.toBe('pending_payment');
      expect(status === 'paid').toBe(state === 'charged');
      expect(refund).toBe(state === 'voided' || state === 'refunded' ? 'done' : 'none');
      if (status === 'paid') expect([kurus, mdStatus]).toEqual([total * 100, '1']);
    }
    expect((await ok(shop.staff.get('/staff/orders?refund=due'))).items).toEqual([]);
  };

  shop.clock.set('2030-01-07T06:00:00Z');
  const sequences = fc.array(action, { minLength: 15, maxLength: 25 });
  await fc.assert(fc.asyncProperty(sequences, holds), { seed: 7, numRuns: 15, endOnFailure: true });
  expect([...endings]).toEqual(expect.arrayContaining(['charged', 'declined', 'unknown', 'voided']));
}, 180_000);
