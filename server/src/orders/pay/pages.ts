import { formatterFor } from '@gold-shop/core/common/format';
import type { Language } from '@gold-shop/core/common/language';
import { PHONE_APP_ROOT } from '@gold-shop/core/orders/payment';
import type { SignedForm } from '../../gateway/gateway';
import { factList, mainLink, markup, selfPostingForm, type Markup, type Page } from '../../http/page';
import type { OrderPayment } from '../records';

const EN = {
  payment: 'Card payment',
  order: 'Order',
  total: 'Total',
  toBank: 'Opening the bank’s page',
  cardAtBank: 'You enter your card on the bank’s own 3D Secure page. The shop never sees it.',
  proceed: 'Continue to the bank',
  paid: 'Payment received',
  checking: 'Checking your payment',
  failed: 'Payment not completed',
  cancelled: 'Order cancelled',
  expired: 'This payment link has expired',
  seeApp: 'The app shows your order and what to do next.',
  backToApp: 'Return to the app',
};

const TEXTS: Record<Language, typeof EN> = {
  en: EN,
  tr: {
    payment: 'Kartla ödeme',
    order: 'Sipariş',
    total: 'Toplam',
    toBank: 'Banka sayfası açılıyor',
    cardAtBank: 'Kart bilgilerinizi bankanın kendi 3D Secure sayfasına girersiniz. Mağaza bunları görmez.',
    proceed: 'Bankaya devam et',
    paid: 'Ödemeniz alındı',
    checking: 'Ödemeniz kontrol ediliyor',
    failed: 'Ödeme tamamlanmadı',
    cancelled: 'Sipariş iptal edildi',
    expired: 'Bu ödeme bağlantısının süresi doldu',
    seeApp: 'Siparişinizi ve sonraki adımı uygulamada görebilirsiniz.',
    backToApp: 'Uygulamaya dön',
  },
};

type Title = keyof typeof EN;

/** The app's screen for a payment. Without an order id, the app opens and finds its pending order itself. */
export const resultScreen = (orderId?: string): string => (orderId ? `orders/${orderId}/result` : '');

function shopPage(shopName: string, language: Language, title: Title, body: Markup): Page {
  return { language, eyebrow: shopName || TEXTS[language].payment, title: TEXTS[language][title], body };
}

function receipt({ number, total, language }: OrderPayment): Markup {
  return factList([
    [TEXTS[language].order, String(number)],
    [TEXTS[language].total, formatterFor(language).lira(total)],
  ]);
}

function titleFor({ status }: OrderPayment): Title {
  if (status === 'pending_payment') return 'checking';
  if (status === 'payment_failed') return 'failed';
  return status === 'cancelled' ? 'cancelled' : 'paid';
}

export function paymentPage(shopName: string, order: OrderPayment, form: SignedForm): Page {
  const { cardAtBank, proceed } = TEXTS[order.language];
  const body = markup`${receipt(order)}<p>${cardAtBank}</p>${selfPostingForm(form, proceed)}`;
  return shopPage(shopName, order.language, 'toBank', body);
}

/** The app's web view closes before this shows. A bank's own app may open it in the phone's browser instead. */
export function resultPage(shopName: string, order: OrderPayment, title = titleFor(order)): Page {
  const { seeApp, backToApp } = TEXTS[order.language];
  const backLink = mainLink(PHONE_APP_ROOT + resultScreen(order.id), backToApp);
  return shopPage(shopName, order.language, title, markup`${receipt(order)}<p>${seeApp}</p>${backLink}`);
}

/** Without an order, the reader's language is unknown too. */
export function unknownOrderPage(shopName: string, title: 'checking' | 'expired'): Page {
  const backLink = mainLink(PHONE_APP_ROOT, `${TEXTS.tr.backToApp} · ${EN.backToApp}`);
  const body = markup`<p>${TEXTS.tr.seeApp}</p><p lang="en">${EN[title]}. ${EN.seeApp}</p>${backLink}`;
  return shopPage(shopName, 'tr', title, body);
}
