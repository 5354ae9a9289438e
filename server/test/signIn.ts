import { clientFor, ok } from './client';

/** Signs in as a person does, with the code from the e-mail. */
export async function signInByMail({ url, mailbox }, email) {
  const visitor = clientFor(url);
  await ok(visitor.post('/auth/code', { email }));
  const { token, ...account } = await ok(
    visitor.post('/auth/verify', { email, code: mailbox.codeFor(email) }),
  );
  return { ...clientFor(url, token), ...account };
}
