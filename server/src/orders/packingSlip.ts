import { idParams } from '@gold-shop/core/common/fields';
import { formatterFor } from '@gold-shop/core/common/format';
import type { Language } from '@gold-shop/core/common/language';
import { displayPhone } from '@gold-shop/core/common/phone';
import { countPieces } from '@gold-shop/core/orders/cartRules';
import { pieceFacts, postalLines } from '@gold-shop/core/orders/lineText';
import { standsPaid } from '@gold-shop/core/orders/payment';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { Api } from '../http/api';
import { markup, type Markup } from '../http/page';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { findOrder, type OrderRecord } from './records';

const LABELS = {
  tr: {
    title: 'Paket fişi',
    order: 'Sipariş',
    sender: 'Gönderen',
    recipient: 'Alıcı',
    pieces: 'Toplam adet',
    notInvoice: 'Bu fiş fatura ya da irsaliye yerine geçmez.',
  },
  en: {
    title: 'Packing slip',
    order: 'Order',
    sender: 'From',
    recipient: 'To',
    pieces: 'Pieces',
    notInvoice: 'This slip is not an invoice or a delivery note.',
  },
} satisfies Record<Language, object>;

// With more lines than this the slip is set small, so that the largest cart still fits one A4 or Letter page.
const ROOMY_LINES = 8;

const STYLE = `
@page{margin:12mm}
body{margin:0;color:#000;background:#fff;font:11pt/1.35 system-ui,sans-serif;overflow-wrap:anywhere}
header,section,footer{display:flex;justify-content:space-between;gap:2em}
header{align-items:baseline;border-bottom:2px solid;padding-bottom:.4em}
h1{margin:0;font-size:2em}
h2{margin:0;font-size:.85em;color:#444}
section{margin:1.2em 0}
section div{flex:1}
p{margin:0;white-space:pre-line}
section b{font-size:1.2em}
ul{margin:0 0 1em;padding:0;border-top:1px solid #999}
li{display:flex;align-items:baseline;gap:1em;padding:.5em 0;border-bottom:1px solid #999}
li::before{content:'';flex:none;width:.8em;height:.8em;border:1px solid}
li>b{flex:none;min-width:2.5em}
li div{flex:1;display:grid}
.dense{font-size:7.5pt;line-height:1.15}
.dense li{align-items:center;padding:.5pt 0;white-space:nowrap}
.dense li div{grid-template-columns:1fr auto;gap:1em}
.dense li div *{overflow:hidden;text-overflow:ellipsis}`;

// A street address may be typed over many lines.
const onOneLine = (text: string): string => text.replace(/\s+/g, ' ');

function party(heading: string, name: string, ...details: string[]): Markup {
  return markup`<div><h2>${heading}</h2><b>${name}</b><p>${details.filter(Boolean).join('\n')}</p></div>`;
}

/** It travels in the parcel, so it is in the customer's language and shows no prices. */
function packingSlip(order: OrderRecord, shop: ShopInfo): Markup {
  const { language, lines, addressSnapshot: address } = order;
  const labels = LABELS[language];
  const format = formatterFor(language);
  const heading = `${labels.order} #${order.number}`;
  const recipient = address
    ? party(
        labels.recipient,
        address.fullName,
        postalLines({ ...address, line: onOneLine(address.line) }),
        displayPhone(address.phone),
      )
    : '';
  const sender = party(
    labels.sender,
    shop.name,
    onOneLine(shop.address),
    shop.phones.map(displayPhone).join(', '),
  );
  const items = lines.map((line) => {
    const facts = [line.code, pieceFacts(line, language)].filter(Boolean).join(' · ');
    return markup`<li><b>${format.number(line.qty)} ×</b><div><b>${line.name}</b><span>${facts}</span></div></li>`;
  });

  return markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<title>${labels.title} ${String(order.number)}</title><style>${{ source: STYLE }}</style></head>
<body class="${lines.length > ROOMY_LINES ? 'dense' : ''}">
<header><h1>${heading}</h1><p>${labels.title} · ${format.dateTime(order.createdAt.toISOString())}</p></header>
<section>${recipient}${sender}</section>
<ul>${items}</ul>
<footer><p><b>${labels.pieces}: ${format.number(countPieces(lines))}</b>
${[order.carrier, order.trackingNo].filter(Boolean).join(' · ')}</p><p>${labels.notInvoice}</p></footer></body></html>`;
}

export function registerPackingSlip(app: Api, { db, shopInfo }: Services): void {
  app.get(
    '/staff/orders/:id/slip',
    {
      config: { access: 'staff' },
      schema: { summary: "A paid order's packing slip, as a page to print", params: idParams },
    },
    async ({ params }, reply) => {
      const order = found(await findOrder(db, params.id), 'order');
      if (!standsPaid(order)) throw new Refusal('step_not_allowed', 'Only a paid order has a packing slip.');
      return reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
        .send(packingSlip(order, await shopInfo.get()).source);
    },
  );
}
