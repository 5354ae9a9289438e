import { idField } from '@gold-shop/core/api/fields';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Gateway } from '../../gateway/gateway';
import { sendPage } from '../../gateway/page';
import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';
import { isPayable, PAYMENT_PAGE_PATH } from '../present';
import { findOrder, type OrderRecord } from '../records';
import type { Settlement } from '../settlement';
import { couldChange, isForAmountOf } from '../verdict';
import { paymentPage, resultPage, unknownOrderPage } from './pages';

const RETURN_PATH = '/pay/return';
const CALLBACK_PATH = '/pay/callback';
const RESULT_PATH = '/pay/result';
const FORM_BODY_LIMIT = 64 * 1024;
// A signed result can be replayed without end, and each one would cost a call to the bank.
const MAX_RESULTS_A_MINUTE = 30;

function registerPages(
  app: Api,
  { db, now, store, settings }: Services,
  gateway: Gateway,
  settlement: Settlement,
): void {
  const config = { access: 'public' } as const;
  const recentResults = new LRUCache<string, number>({ max: 10_000, ttl: 60_000, noUpdateTTL: true });
  const shopName = async (): Promise<string> => (await store.get()).name;
  const orderNamed = async (id: string | undefined): Promise<OrderRecord | undefined> =>
    id && idField.safeParse(id).success ? findOrder(db, id) : undefined;

  const takeResult = async (body: unknown): Promise<{ orderId?: string; refusal?: Refusal }> => {
    const posted = Buffer.isBuffer(body) ? gateway.readResult(body) : undefined;
    const order = await orderNamed(posted?.orderId);
    if (!posted || !order) {
      return {
        refusal: new Refusal(
          'callback_invalid',
          'This is not a result that the bank signed for an order here.',
        ),
      };
    }
    const orderId = order.id;
    if (couldChange(order, posted)) {
      const count = (recentResults.get(orderId) ?? 0) + 1;
      recentResults.set(orderId, count);
      if (count > MAX_RESULTS_A_MINUTE) {
        return { orderId, refusal: new Refusal('rate_limited', 'Too many results for this order.') };
      }
      await settlement.settle(orderId, { posted });
    }
    if (isForAmountOf(order, posted)) return { orderId };
    return { orderId, refusal: new Refusal('callback_invalid', "The amount is not this order's total.") };
  };

  app.get(
    `${PAYMENT_PAGE_PATH}/:id`,
    {
      config,
      schema: {
        summary: "An order's paymentUrl: the signed form for the bank",
        params: z.object({ id: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const [order, name] = [await orderNamed(params.id), await shopName()];
      if (!order) return sendPage(reply.code(404), unknownOrderPage(name, 'expired'));
      if (!isPayable(order, now())) {
        return sendPage(
          reply.code(410),
          resultPage(name, order, order.status === 'pending_payment' ? 'expired' : undefined),
        );
      }
      const form = gateway.paymentForm({
        orderId: order.id,
        amount: order.total,
        language: order.language,
        returnUrl: settings.publicUrl + RETURN_PATH,
        callbackUrl: settings.publicUrl + CALLBACK_PATH,
      });
      return sendPage(reply, paymentPage(name, order, form));
    },
  );

  app.post(
    CALLBACK_PATH,
    { config, schema: { summary: "The bank's server reports a result" } },
    async ({ body }, reply) => {
      const { refusal } = await takeResult(body);
      if (refusal) throw refusal;
      return reply.type('text/plain').send(gateway.acknowledgement);
    },
  );

  // The customer may have paid even where the result cannot be verified, so this never ends in an error page.
  app.post(
    RETURN_PATH,
    { config, schema: { summary: 'The browser returns from the bank' } },
    async ({ body }, reply) => {
      const { orderId } = await takeResult(body);
      return reply.redirect(orderId ? `${RESULT_PATH}?order=${orderId}` : RESULT_PATH, 303);
    },
  );

  app.get(
    RESULT_PATH,
    {
      config,
      schema: {
        summary: 'The page a payment ends on',
        querystring: z.object({ order: z.string().optional() }),
      },
    },
    async ({ query }, reply) => {
      const [order, name] = [await orderNamed(query.order), await shopName()];
      return sendPage(reply, order ? resultPage(name, order) : unknownOrderPage(name, 'checking'));
    },
  );
}

/** What a browser and the bank call. They use no session and no cookie. */
export async function registerPayPages(
  app: Api,
  services: Services,
  gateway: Gateway,
  settlement: Settlement,
): Promise<void> {
  await app.register(async (scope: Api) => {
    // The gateway reads the bytes itself, since the form declares its own encoding.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: FORM_BODY_LIMIT },
      (_request, body, done) => done(null, body),
    );
    registerPages(scope, services, gateway, settlement);
  });
}
