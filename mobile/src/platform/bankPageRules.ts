import { PAYMENT_RESULT_PATH, PHONE_APP_ROOT } from '@gold-shop/core/orders/payment';

/** What becomes of an address that the bank's page wants to open. */
type Passage = { to: 'view' | 'result' | 'nowhere' } | { to: 'system'; url: string };

const NOWHERE: Passage = { to: 'nowhere' };
const NOT_AN_APP = ['http', 'about', 'file', 'javascript', 'data', 'blob', 'content', 'intent'];

const schemeOf = (url: string): string | undefined => /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase();

function toSystem(url: string): Passage {
  const scheme = schemeOf(url);
  return scheme && !NOT_AN_APP.includes(scheme) ? { to: 'system', url } : NOWHERE;
}

/** Android pages write `bank://x` as `intent://x#Intent;scheme=bank;end`, which only a browser understands. */
function linkInIntent(url: string): string {
  const [, rest, scheme] = /^intent:([^#]*)#Intent;(?:[^;]*;)*?scheme=([^;]+);/i.exec(url) ?? [];
  return scheme ? `${scheme}:${rest}` : '';
}

export function webAddress(url: string): URL | undefined {
  try {
    return /^https?:/i.test(url) ? new URL(url) : undefined;
  } catch {
    return undefined;
  }
}

export function passageOf(url: string, paymentUrl: string): Passage {
  const scheme = schemeOf(url);
  if (scheme === 'about') return { to: 'view' };
  if (url.startsWith(PHONE_APP_ROOT)) return { to: 'result' };
  const page = webAddress(url);
  if (!page) return toSystem(scheme === 'intent' ? linkInIntent(url) : url);

  const shop = new URL(paymentUrl);
  if (page.origin === shop.origin && page.pathname === PAYMENT_RESULT_PATH) return { to: 'result' };
  // Only a trial shop speaks plain HTTP, and its sandbox bank is on another port of the same machine.
  const isTrialShop = shop.protocol === 'http:' && page.hostname === shop.hostname;
  return page.protocol === 'https:' || isTrialShop ? { to: 'view' } : NOWHERE;
}
