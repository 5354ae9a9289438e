import { FROM_WEB_APP, PAYMENT_RESULT_PATH } from '@gold-shop/core/orders/payment';
import { z } from 'zod';
import type { Gateway } from '../../gateway/gateway';
import type { Api } from '../../http/api';
import { sendPage } from '../../http/page';
import type { Services } from '../../services';
import { isPayable, PAYMENT_PAGE_PATH } from '../present';
import type { Settlement } from '../settlement';
import { paymentPage, resultPage, resultScreen, unknownOrderPage } from './pages';
import { createResultHandler, findByUntrustedId, type ResultHandler } from './results';

const RETURN_PATH = '/pay/return';
const CALLBACK_PATH = '/pay/callback';
const FORM_BODY_LIMIT = 64 * 1024;

const config = { access: 'public' } as const;

const inWebApp = (orderId?: string): string => `/app/${resultScreen(orderId)}`;
const onResultPage = (orderId?: string): string => PAYMENT_RESULT_PATH + (orderId ? `?order=${orderId}` : '');

/** A browser's session belongs to one origin, so a trial shop opened as localhost must return to localhost. */
function originFor(host: string, publicUrl: string): string {
  const isTrialAlias = publicUrl.startsWith('http:') && /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(host);
  return isTrialAlias ? `http://${host}` : publicUrl;
}

/** The payment page and the bank's return address. The web app has its own pair, which redirects back into it. */
function registerStartAndReturn(
  app: Api,
  { db, now, shopInfo, settings, log }: Services,
  gateway: Gateway,
  handleResult: ResultHandler,
  fromWebApp: boolean,
): void {
  const suffix = fromWebApp ? FROM_WEB_APP : '';
  const ending = fromWebApp ? ', for the web app' : '';

  app.get(
    `${PAYMENT_PAGE_PATH}/:id${suffix}`,
    {
      config,
      schema: {
        summary: `An order's paymentUrl: the signed form for the bank${ending}`,
        params: z.object({ id: z.string() }),
      },
    },
    async ({ params, host }, reply) => {
      const [order, { name }] = [await findByUntrustedId(db, params.id), await shopInfo.get()];
      if (order && isPayable(order, { now, settings })) {
        const form = gateway.paymentForm({
          orderId: order.id,
          amount: order.total,
          language: order.language,
          returnUrl: originFor(host, settings.publicUrl) + RETURN_PATH + suffix,
          callbackUrl: settings.publicUrl + CALLBACK_PATH,
        });
        return sendPage(reply, paymentPage(name, order, form));
      }
      if (fromWebApp) return reply.redirect(inWebApp(order?.id), 303);
      if (!order) return sendPage(reply.code(404), unknownOrderPage(name, 'expired'));
      const title = order.status === 'pending_payment' ? 'expired' : undefined;
      return sendPage(reply.code(410), resultPage(name, order, title));
    },
  );

  // The customer may have paid whatever arrives here, so this never ends in an error page.
  // A GET is a bank's own "back to the shop" link, which brings no result.
  for (const method of ['POST', 'GET']) {
    app.route({
      method,
      url: RETURN_PATH + suffix,
      config,
      schema: { summary: `The browser returns from the bank${ending}` },
      async handler({ body }, reply) {
        const handled = await handleResult(body).catch((err: unknown) =>
          log.error({ err }, 'result not handled'),
        );
        return reply.redirect((fromWebApp ? inWebApp : onResultPage)(handled?.orderId), 303);
      },
    });
  }
}

function registerPages(app: Api, services: Services, gateway: Gateway, settlement: Settlement): void {
  const { db, shopInfo } = services;
  const handleResult = createResultHandler(db, gateway, settlement);
  for (const fromWebApp of [false, true])
    registerStartAndReturn(app, services, gateway, handleResult, fromWebApp);

  app.post(
    CALLBACK_PATH,
    { config, schema: { summary: "The bank's server reports a result" } },
    async ({ body }, reply) => {
      const { refusal } = await handleResult(body);
      if (refusal) throw refusal;
      return reply.type('text/plain').send(gateway.acknowledgement);
    },
  );

  app.get(
    PAYMENT_RESULT_PATH,
    {
      config,
      schema: {
        summary: 'The page a payment ends on',
        querystring: z.object({ order: z.string().optional() }),
      },
    },
    async ({ query }, reply) => {
      const [order, { name }] = [await findByUntrustedId(db, query.order), await shopInfo.get()];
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
