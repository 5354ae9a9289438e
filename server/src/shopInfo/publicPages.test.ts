import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';

test("the privacy notice is a public page once entered, and the shop's text stays text", async ({ shop }) => {
  expect((await shop.visitor.get('/privacy')).status).toBe(404);
  await ok(
    shop.staff.patch('/staff/store', {
      privacyNotice: '<script>1</script>\nMadde 2',
      tradeName: 'A & B Ltd.',
    }),
  );

  const { status, headers, body } = await shop.visitor.get('/privacy');
  expect([status, headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
  expect(body).toContain('&lt;script&gt;1&lt;/script&gt;\nMadde 2');
  expect(body).toContain('<dt>Ticaret unvanı</dt><dd>A &amp; B Ltd.</dd>');
});

test('the deletion page leads to the account screen, in either language', async ({ shop }) => {
  expect(await ok(shop.visitor.get('/delete-account'))).toContain(
    'href="/app/account">Giriş yapıp hesabı sil',
  );
  expect(await ok(shop.visitor.get('/delete-account?language=en'))).toContain('<h1>Delete your account</h1>');
});
