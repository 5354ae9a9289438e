import { hashOf } from '../src/gateway/nestpay/form';
import { startSandboxBank } from '../src/gateway/sandbox/bank';
import { ok } from './client';
import { test as base } from './fixtures';
import { pay, submit } from './payer';
import { createClock } from './shop';

export const MINUTE = 60_000;

export const ADDRESS = {
  fullName: 'Deneme Müşterisi',
  phone: '0532 000 00 00',
  city: 'İstanbul',
  district: 'Fatih',
  line: 'Örnek Sokak No: 1',
  postcode: '34000',
};

export const PARCEL = { carrier: 'Örnek Kargo', trackingNo: 'TR 0001' };

const PRODUCT = {
  category: 'packaged_gram',
  name: 'Gram Altın',
  grams: 1,
  purityMilli: 995,
  laborFeeTry: 100,
};
const BRACELET = {
  category: 'bracelet',
  name: 'Burma Bilezik',
  grams: 20,
  purityMilli: 916,
  laborFeeTry: 1500,
};

export const addProduct = (staff, fields = {}) =>
  ok(staff.post('/staff/products', { ...PRODUCT, stock: 5, visible: true, ...fields }));

export const addBracelet = (staff, sizes = [{ innerDiameterMm: 62, stock: 1 }], fields = {}) =>
  ok(staff.post('/staff/products', { ...BRACELET, visible: true, sizes, ...fields }));

/** A cart line; for a bracelet, in its smallest size. */
export const lineOf = (product, qty = 1) => ({
  productId: product.id,
  sizeId: product.sizes[0]?.id ?? null,
  qty,
});

/** Gives a signed-in client an address, and the calls of a checkout. `quote` and `order` resolve to raw replies. */
export async function asBuyer(client, address = ADDRESS) {
  const addressId = (await ok(client.post('/addresses', address))).id;
  const quote = (...lines) => client.post('/quotes', { lines });
  const order = ({ id }, fields = {}) => client.post('/orders', { quoteId: id, addressId, ...fields });
  return {
    ...client,
    addressId,
    quote,
    order,
    place: async (...lines) => ok(order(await ok(quote(...lines)))),
    read: ({ id }) => ok(client.get(`/orders/${id}`)),
  };
}

/** Adds to a running shop what tests of ordering keep needing. */
function withOrdering(shop, bank) {
  const runTimersThenMail = () => shop.runJobs().then(shop.runJobs);
  return {
    ...shop,
    bank,
    buyer: async (email = 'buyer@example.test', address = ADDRESS) =>
      asBuyer(await shop.signedIn(email), address),
    step: (order, status, fields = {}) =>
      shop.staff.patch(`/staff/orders/${order.id}`, { status, ...fields }),
    asStaffSee: (order) => ok(shop.staff.get(`/staff/orders/${order.id}`)),
    async stockOf(product) {
      const { stock, held } = await ok(shop.staff.get(`/staff/products/${product.id}`));
      return { stock, held };
    },
    /** Moves the clock on and lets the timers run. Work under way ends first, or its lease would run out. */
    async wait(ms = 0) {
      await runTimersThenMail();
      shop.clock.advance(ms);
      await runTimersThenMail();
    },
    async subjectsFor(email) {
      await runTimersThenMail();
      return shop.mailbox.to(email).map(({ subject }) => subject.replace(/^\S+ \d+: /, ''));
    },
    /** Fields with the hash that the bank would give them. */
    signed: (fields) => ({ ...fields, HASH: hashOf(fields, bank.settings.storeKey) }),
    callback: (fields) => submit({ action: `${shop.url}/pay/callback`, fields }),
  };
}

/** A customer with a pending order for one of a new product's five pieces. */
export async function pendingOrder(shop, email) {
  const [product, buyer] = [await addProduct(shop.staff), await shop.buyer(email)];
  return { product, buyer, order: await buyer.place(lineOf(product)) };
}

/** The same, paid and ready to ship. */
export async function preparedOrder(shop) {
  const scene = await pendingOrder(shop);
  await pay(scene.order);
  await ok(shop.step(scene.order, 'preparing'));
  return scene;
}

/** `shop` has live prices and a sandbox `bank`; `openServer()` starts another on the same database, bank and clock. */
export const test = base.extend({
  clock: async ({}, provide) => provide(createClock()),
  async bank({ clock }, provide) {
    const bank = await startSandboxBank({ now: clock.now });
    await provide(bank);
    await bank.close();
  },
  async openServer({ bank, clock, openShop }, provide) {
    await provide(async ({ settings, ...options } = {}) =>
      withOrdering(
        await openShop({ clock, settings: { gateway: bank.settings, ...settings }, ...options }),
        bank,
      ),
    );
  },
  async shop({ openServer }, provide) {
    const shop = await openServer();
    await shop.publish();
    await provide(shop);
  },
});
