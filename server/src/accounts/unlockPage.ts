import { LANGUAGES, type Language } from '@gold-shop/core/common/language';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api';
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

function sendPage(reply: FastifyReply, language: Language, state: 'ask' | 'done' | 'expired'): FastifyReply {
  const words = WORDING[language];
  const form = `<form method="post"><button>${words.button}</button></form>`;
  return reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    )
    .send(
      `<!doctype html><html lang="${language}"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${words.title}</title>
<style>:root{color-scheme:light dark}body{font:1rem/1.5 system-ui;max-width:30rem;margin:2rem auto;padding:0 1rem}button{font:inherit;padding:.75rem 1.25rem}</style>
<main><h1>${words.title}</h1><p>${words[state]}</p>${state === 'ask' ? form : ''}</main></html>`,
    );
}

/** Mail scanners open every link, so opening it changes nothing: only the button does. */
export function registerUnlockPage(app: Api, { db, now }: Services): void {
  app.get(
    PATH,
    {
      config: { access: 'public' },
      schema: { summary: "The page behind a sign-in e-mail's link", querystring: linkQuery },
    },
    ({ query }, reply) => sendPage(reply, query.language, 'ask'),
  );

  app.post(
    PATH,
    {
      config: { access: 'public' },
      schema: { summary: 'Confirm a code for an address that is being guessed at', querystring: linkQuery },
    },
    async ({ query }, reply) =>
      (await unlockCode(db, query.key, now()))
        ? sendPage(reply, query.language, 'done')
        : sendPage(reply.code(404), query.language, 'expired'),
  );
}
