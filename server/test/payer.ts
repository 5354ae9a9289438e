import { writeForm } from '../src/gateway/sandbox/callbacks';

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };
const unescaped = (text) => text.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);

/** A page and its form, if it has one: `{status, headers, html, form: {action, fields}}`. */
async function readPage(response) {
  const html = await response.text();
  const action = /<form [^>]*action="([^"]*)"/.exec(html)?.[1];
  const inputs = [...html.matchAll(/<input type="hidden" name="([^"]*)" value="([^"]*)"/g)];
  const fields = Object.fromEntries(inputs.map(([, name, value]) => [name, unescaped(value)]));
  const form = action && { action: new URL(unescaped(action), response.url).href, fields };
  return { status: response.status, headers: response.headers, url: response.url, html, form };
}

export const openPage = async (url) => readPage(await fetch(url));

/** Posts a form and follows redirects, as a browser does. */
export async function submit({ action, fields }) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return readPage(await fetch(action, { method: 'POST', headers, body: writeForm(fields) }));
}

/**
 * Follows an order's paymentUrl to the sandbox bank's challenge. `answer(outcome)` presses a button there, and
 * gives the page whose `form` is the signed result on its way back to the shop.
 */
export async function reachBank(order) {
  const page = await submit((await openPage(order.paymentUrl)).form);
  const { action, fields } = page.form;
  return { page, answer: (outcome) => submit({ action, fields: { ...fields, outcome } }) };
}

/** The whole payment, over HTTP. Resolves to the last page; `comeBack: false` closes the browser at the bank. */
export async function pay(order, outcome = 'approve', { comeBack = true } = {}) {
  const page = await (await reachBank(order)).answer(outcome);
  return comeBack && page.form ? submit(page.form) : page;
}
