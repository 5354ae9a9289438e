import { createHash } from 'node:crypto';
import { toCapitals, type Language } from '@gold-shop/core/common/language';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export interface Markup {
  readonly source: string;
}

type Part = string | Markup | readonly Markup[];

const render = (part: Part): string =>
  typeof part === 'string'
    ? escapeHtml(part)
    : [part]
        .flat()
        .map(({ source }) => source)
        .join('');

/** An HTML template that escapes every string put into it. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: String.raw({ raw: literals }, ...parts.map(render)) };
}

const STYLE = `
:root{color-scheme:light dark;--band:#7f4416;--page:#f6e9dd;--card:#fff8f2;--text:#3a2a22;--soft:#5c4536;--rule:#d8c3af;--fill:#9c5522}
.bank{--band:#1f3a5f;--page:#eef2f7;--card:#fff;--text:#16212f;--soft:#46566b;--rule:#b9c5d4;--fill:#1f5fa8}
@media(prefers-color-scheme:dark){
:root{--band:#4a3427;--page:#241811;--card:#302017;--text:#f6e9dd;--soft:#d9c2ac;--rule:#5c4536}
.bank{--band:#1b2c44;--page:#10161f;--card:#1a2330;--text:#eef2f7;--soft:#b9c5d4;--rule:#46566b}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--text);font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
header{background:var(--band);color:#fff;padding:24px max(20px,50% - 220px)}
header p{margin:0;font-size:.8125rem;font-weight:600;letter-spacing:.08em}
h1{margin:4px 0 0;font-size:1.5rem;line-height:1.25}
h2{margin:24px 0 0;font-size:.875rem;color:var(--soft)}
main{max-width:480px;margin:auto;padding:4px 20px 32px}
main p,dt{color:var(--soft)}
dl{margin:16px 0;padding:4px 16px;background:var(--card);border:1px solid var(--rule);border-radius:16px}
dl div{display:flex;flex-wrap:wrap;gap:0 16px;padding:10px 0}
dl div+div{border-top:1px solid var(--rule)}
dd{margin:0 0 0 auto;font-weight:600;text-align:right}
button,a{display:block;width:100%;min-height:48px;margin-top:10px;padding:11px 16px;text-align:center;text-decoration:none;border:1px solid var(--rule);border-radius:14px;background:var(--card);color:inherit;font:inherit;font-weight:600;cursor:pointer}
.text{white-space:pre-wrap}
.main{border-color:var(--fill);background:var(--fill);color:#fff}
button:active,a:active{opacity:.75}`;

const SUBMIT_SCRIPT = 'document.forms[0].submit()';

const hashSource = (inline: string): string =>
  `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;
const POLICY = `default-src 'none'; style-src ${hashSource(STYLE)}; script-src ${hashSource(SUBMIT_SCRIPT)}; base-uri 'none'; frame-ancestors 'none'`;

/** Submits on load. The button is for a browser without scripts. */
export function selfPostingForm(
  { action, fields }: { action: string; fields: Record<string, string> },
  label: string,
  charset = 'UTF-8',
): Markup {
  const inputs = Object.entries(fields).map(
    ([name, value]) => markup`<input type="hidden" name="${name}" value="${value}">`,
  );
  return markup`<form method="post" action="${action}" accept-charset="${charset}">${inputs}
<noscript><button class="main">${label}</button></noscript></form><script>${{ source: SUBMIT_SCRIPT }}</script>`;
}

export function mainLink(address: string, label: string): Markup {
  return markup`<a class="main" href="${address}">${label}</a>`;
}

export function factList(facts: readonly (readonly [label: string, value: string])[]): Markup {
  return markup`<dl>${facts.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

export interface Page {
  /** The sandbox bank's pages have their own colours. */
  theme?: 'shop' | 'bank';
  language: Language;
  /** Shown in capitals above the title. Usually the shop's name. */
  eyebrow: string;
  title: string;
  body: Markup;
}

export function sendPage(
  reply: FastifyReply,
  { theme = 'shop', language, eyebrow, title, body }: Page,
): FastifyReply {
  const page = markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="robots" content="noindex">
<title>${title}</title><style>${{ source: STYLE }}</style></head><body class="${theme}">
<header><p>${toCapitals(eyebrow, language)}</p><h1>${title}</h1></header><main>${body}</main></body></html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .header('referrer-policy', 'origin')
    .send(page.source);
}
