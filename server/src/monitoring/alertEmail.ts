import type { Language } from '@gold-shop/core/common/language';
import type { Email } from '../mail/mailer';

/** The staff screen that each e-mail links to. */
const PATHS = {
  feed_silent: 'staff',
  feed_refused: 'staff/prices',
  feed_recovered: 'staff',
  bank_down: 'staff/orders',
  bank_recovered: 'staff/orders',
  refund_stuck: 'staff/orders',
  under_buy_back: 'staff/products',
} as const;

export interface Alert {
  occasion: keyof typeof PATHS;
  /** The first order numbers or product names, and how many there are in all. */
  list?: { names: string[]; count: number };
}

const WORDING: Record<Language, Record<Alert['occasion'], [subject: string, body: string]>> = {
  tr: {
    feed_silent: [
      'Satış durdu: fiyat akışı kesildi',
      'Gram altın iki dakikayı aşkın süredir güncellenmiyor; bu yüzden sipariş alınmıyor.\n\nPiyasa kapalıysa bir şey yapmanız gerekmez. Açıksa fiyat akışının çalıştığını ve teyit bekleyen manuel fiyat olmadığını kontrol edin ya da fiyatları elle yayımlayın. Akış düzelince haber vereceğiz.',
    ],
    feed_refused: [
      'Satış durdu: fiyat akışının verisi reddedildi',
      'Fiyat akışı olağan dışı bir hareket bildirdi. Eski fiyattan satış yapılmasın diye sipariş alınmıyor.\n\nRakamlar doğruysa onaylayın; yanlışsa doğrularını yayımlayın. Satış hemen yeniden başlar.',
    ],
    feed_recovered: ['Fiyat akışı düzeldi', 'Fiyatlar yeniden güncelleniyor.'],
    bank_down: [
      'Banka yanıt vermiyor',
      'Banka, ödeme sorgularına birkaç dakikadır yanıt vermiyor. Müşteriler ödeme yapamıyor olabilir.\n\nÖdeme bekleyen siparişler, karttan çekim yapılmış olabileceği için banka yanıt verene kadar iptal edilmez. Kesinti sürerse bankanızın sanal POS destek hattını arayın.',
    ],
    bank_recovered: [
      'Banka yeniden yanıt veriyor',
      'Bekleyen ödemeler bankanın yanıtına göre sonuçlandırılıyor.',
    ],
    refund_stuck: [
      'Bir saattir tamamlanmayan iade var',
      'Banka şu siparişlerin iadesini henüz onaylamadı. Denemeler sürüyor; dilerseniz iadeyi bankanın panelinden yapıp siparişte işaretleyin.',
    ],
    under_buy_back: [
      'Geri alış fiyatının altında kalan ürünler var',
      'Şu ürünlerin satış fiyatı, mağazanın geri alış fiyatının altında; bu yüzden sipariş edilemiyorlar. Ürünü fiyat listesindeki satırına bağlayın ya da işçiliğini artırın.',
    ],
  },
  en: {
    feed_silent: [
      'Sales have stopped: the price feed is silent',
      'Gram gold has not been updated for over two minutes, so no orders are taken.\n\nIf the market is closed, there is nothing to do. Otherwise check that the feed is running and that no manual price awaits reconfirming, or publish prices by hand. We will write again when the feed recovers.',
    ],
    feed_refused: [
      'Sales have stopped: a feed tick was refused',
      'The price feed reported an unusual move. No orders are taken, so that nothing sells at the old price.\n\nIf the figures are right, confirm them; if not, publish the right ones. Sales then resume at once.',
    ],
    feed_recovered: ['The price feed has recovered', 'Prices are being updated again.'],
    bank_down: [
      'The bank is not answering',
      "The bank has not answered about payments for some minutes. Customers may be unable to pay.\n\nPending orders are kept until it answers, since their cards may have been charged. If it lasts, call your bank's virtual POS support.",
    ],
    bank_recovered: ['The bank is answering again', 'Pending payments are being settled by its answers.'],
    refund_stuck: [
      'A refund has been due for over an hour',
      "The bank has not yet confirmed the refund of these orders. It is still being retried; you can also refund in the bank's panel and mark that on the order.",
    ],
    under_buy_back: [
      'Products are priced under buy-back',
      'These products cost less than the shop would pay to buy them back, so they cannot be ordered. Let each follow its row on the price board, or raise its labour fee.',
    ],
  },
};

export function alertEmail(
  { occasion, list }: Alert,
  language: Language,
  publicUrl: string,
  shopName: string,
): Email {
  const [subject, body] = WORDING[language][occasion];
  const lines = list?.names.map((name) => `- ${name}`) ?? [];
  if (list && list.count > lines.length) lines.push(`(+${list.count - lines.length})`);
  const parts = [body, lines.join('\n'), `${publicUrl}/app/${PATHS[occasion]}`, shopName];
  return { subject, text: parts.filter(Boolean).join('\n\n') };
}
