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
    qty: 'Adet',
    product: 'Ürün',
    facts: 'Özellikler',
    code: 'Kod',
    pieces: 'Toplam adet',
    notInvoice: 'Bu fiş fatura ya da irsaliye yerine geçmez.',
  },
  en: {
    title: 'Packing slip',
    order: 'Order',
    sender: 'From',
    recipient: 'To',
    qty: 'Qty',
    product: 'Item',
    facts: 'Details',
    code: 'Code',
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
h2,th{margin:0;font-size:.85em;color:#444;text-align:left}
section{margin:1.2em 0}
section div{flex:1}
p{margin:0;white-space:pre-line}
section b{font-size:1.2em}
table{width:100%;border-collapse:collapse;margin-bottom:1em}
th,td{padding:.5em 1em .5em 0;border-bottom:1px solid #999;white-space:nowrap}
.name{width:100%;white-space:normal;font-weight:600}
.box{display:block;width:.8em;height:.8em;border:1px solid}
.dense{font-size:7.5pt;line-height:1.15}
.dense td{padding-block:1pt}
.dense .name{max-width:0;overflow:hidden;text-overflow:ellipsis;white-space:nowrap}`;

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
  const rows = lines.map(
    (line) => markup`<tr><td><span class="box"></span></td><td><b>${format.number(line.qty)} ×</b></td>
<td class="name">${line.name}</td><td>${pieceFacts(line, language)}</td><td>${line.code ?? ''}</td></tr>`,
  );
  const codeHeading = lines.some(({ code }) => code) ? labels.code : '';

  return markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<title>${labels.title} ${String(order.number)}</title><style>${{ source: STYLE }}</style></head>
<body class="${lines.length > ROOMY_LINES ? 'dense' : ''}">
<header><h1>${heading}</h1><p>${labels.title} · ${format.dateTime(order.createdAt.toISOString())}</p></header>
<section>${recipient}${sender}</section>
<table><tr><th></th><th>${labels.qty}</th><th>${labels.product}</th><th>${labels.facts}</th><th>${codeHeading}</th></tr>${rows}</table>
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
