import { LANGUAGES, type Language } from '@gold-shop/core/common/language';
import { displayPhone } from '@gold-shop/core/common/phone';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import { sellerFacts } from '@gold-shop/core/shop/seller';
import { z } from 'zod';
import type { Api } from '../http/api';
import { factList, mainLink, markup, sendPage, type Markup } from '../http/page';
import type { Services } from '../services';

const pageQuery = z.object({ language: z.enum(LANGUAGES).default('tr') });

const WORDING = {
  tr: {
    privacy: 'Aydınlatma metni',
    noPrivacy: 'Mağaza aydınlatma metnini henüz girmedi.',
    deletion: 'Hesabınızı silin',
    how: 'Uygulamada Mağaza sekmesinden Hesabım’ı açıp “Hesabı sil”e dokunun. Uygulama yüklü değilse aşağıdaki düğmeyle, e-postanıza gelen kodla giriş yaparak da silebilirsiniz.',
    open: 'Giriş yapıp hesabı sil',
    erasedTitle: 'Hemen silinenler',
    erased: 'Hesabınız, alarmlarınız, favorileriniz, kayıtlı adresleriniz ve tüm cihazlardaki oturumlarınız.',
    keptTitle: 'Saklananlar',
    kept: 'Siparişleriniz mağazanın kayıtlarında isimsiz olarak kalır. Tamamlanmamış bir siparişin teslimat adresi, alıcı adı ve telefonu, sipariş teslim ya da iptal edilene kadar tutulur. Günlük alışveriş limiti için, e-posta adresinizden üretilen okunamaz bir anahtar her siparişten sonra bir gün saklanır. Portföyünüz yalnızca cihazınızdadır.',
    contact: 'Mağaza',
    phone: 'Telefon',
    address: 'Adres',
    otherLanguage: ['en', 'English'],
  },
  en: {
    privacy: 'Privacy notice',
    noPrivacy: 'The shop has not entered its privacy notice yet.',
    deletion: 'Delete your account',
    how: 'In the app, open My account on the Store tab and tap “Delete account”. Without the app, use the button below and sign in with the code sent to your e-mail.',
    open: 'Sign in to delete the account',
    erasedTitle: 'Deleted at once',
    erased: 'Your account, alarms, favourites, saved addresses, and your sessions on every device.',
    keptTitle: 'Kept',
    kept: "Your orders stay in the shop's records without your name. An order still on its way keeps its delivery address, recipient's name and phone until it is delivered or cancelled. For the daily order limit, an unreadable key made from your e-mail address is kept for a day after each order. Your portfolio is only ever on your device.",
    contact: 'The shop',
    phone: 'Phone',
    address: 'Address',
    otherLanguage: ['tr', 'Türkçe'],
  },
} as const;

/** Who the shop is, and a link to the page in the other language. */
function pageEnd(info: ShopInfo, language: Language): Markup {
  const words = WORDING[language];
  const reach = [
    [words.phone, info.phones.map(displayPhone).join(', ')],
    [words.address, info.address],
  ] as const;
  const facts = [...sellerFacts(info, language), ...reach.filter(([, value]) => value)];
  const [other, otherName] = words.otherLanguage;
  return markup`${facts.length > 0 ? markup`<h2>${words.contact}</h2>${factList(facts)}` : ''}
<a href="?language=${other}" lang="${other}">${otherName}</a>`;
}

/** The two public addresses that the phone stores ask for. They need neither the app nor a sign-in. */
export function registerPublicPages(app: Api, { shopInfo }: Services): void {
  app.get(
    '/privacy',
    {
      config: { access: 'public' },
      schema: { summary: "The shop's privacy notice, as a page", querystring: pageQuery },
    },
    async ({ query: { language } }, reply) => {
      const [info, words] = [await shopInfo.get(), WORDING[language]];
      const body = markup`<p class="text">${info.privacyNotice || words.noPrivacy}</p>${pageEnd(info, language)}`;
      const page = { language, eyebrow: info.name, title: words.privacy, body };
      return sendPage(reply.code(info.privacyNotice ? 200 : 404), page);
    },
  );

  app.get(
    '/delete-account',
    {
      config: { access: 'public' },
      schema: { summary: 'How to delete an account, as a page', querystring: pageQuery },
    },
    async ({ query: { language } }, reply) => {
      const [info, words] = [await shopInfo.get(), WORDING[language]];
      const body = markup`<p>${words.how}</p>${mainLink('/app/account', words.open)}
<h2>${words.erasedTitle}</h2><p>${words.erased}</p>
<h2>${words.keptTitle}</h2><p>${words.kept}</p>${pageEnd(info, language)}`;
      return sendPage(reply, { language, eyebrow: info.name, title: words.deletion, body });
    },
  );
}
