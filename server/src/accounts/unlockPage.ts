import { LANGUAGES, type Language } from '@gold-shop/core/common/language';
import { z } from 'zod';
import type { Api } from '../http/api';
import { markup, sendPage, type Page } from '../http/page';
import type { Services } from '../services';
import { unlockCode } from './codes';

const PATH = '/auth/unlock';
const linkQuery = z.object({ key: z.string().max(100), language: z.enum(LANGUAGES).default('tr') });

const WORDING = {
  tr: {
    title: 'Giriş kodunu onaylayın',
    ask: 'Bu kodu az önce siz istediyseniz onaylayın. İstemediyseniz bu sayfayı kapatın.',
    button: 'Kodu ben istedim',
    done: 'Onaylandı. Uygulamaya dönüp e-postadaki kodu yazın.',
    expired: 'Bu bağlantı artık geçerli değil. Uygulamadan yeni bir kod isteyin.',
  },
  en: {
    title: 'Confirm your sign-in code',
    ask: 'Confirm only if you have just asked for this code. Otherwise close this page.',
    button: 'I asked for this code',
    done: 'Confirmed. Go back to the app and type the code from the e-mail.',
    expired: 'This link is no longer valid. Ask for a new code in the app.',
  },
} satisfies Record<Language, object>;

export function unlockUrl(publicUrl: string, key: string, language: Language): string {
  return `${publicUrl}${PATH}?${new URLSearchParams({ key, language })}`;
}

/** Mail scanners open every link, so opening it changes nothing: only the button does. */
export function registerUnlockPage(app: Api, { db, now, shopInfo }: Services): void {
  const page = async (language: Language, state: 'ask' | 'done' | 'expired'): Promise<Page> => {
    const words = WORDING[language];
    const form = markup`<form method="post"><button class="main">${words.button}</button></form>`;
    const body = markup`<p>${words[state]}</p>${state === 'ask' ? form : ''}`;
    return { language, eyebrow: (await shopInfo.get()).name, title: words.title, body };
  };

  app.get(
    PATH,
    {
      config: { access: 'public' },
      schema: { summary: "The page behind a sign-in e-mail's link", querystring: linkQuery },
    },
    async ({ query }, reply) => sendPage(reply, await page(query.language, 'ask')),
  );

  app.post(
    PATH,
    {
      config: { access: 'public' },
      schema: { summary: 'Confirm a code for an address that is being guessed at', querystring: linkQuery },
    },
    async ({ query }, reply) =>
      (await unlockCode(db, query.key, now()))
        ? sendPage(reply, await page(query.language, 'done'))
        : sendPage(reply.code(404), await page(query.language, 'expired')),
  );
}
