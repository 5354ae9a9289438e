// Screens under the top one stay in the page, hidden, so every look-up asks for what is visible.

export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).first();
export const press = (page, name, role) => control(page, name, role).click();
export const type = (page, label, text) => control(page, label, 'textbox').fill(text);
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const see = (page, text) => shown(page, text).first().waitFor();
export const gone = (page, text) => shown(page, text).first().waitFor({ state: 'hidden' });

/** Leaves the app and comes back, which refreshes at once what would otherwise take 15 s. */
export async function leaveAndReturn(page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
      new Promise((rendered) => setTimeout(rendered, 100));
    `);
  }
}

/** Goes through the sign-in screen, in English, with the code from the e-mail. */
export async function signIn(page, shop, email = 'customer@example.test') {
  await type(page, 'E-mail', email);
  await press(page, 'Send code');
  await control(page, '6-digit code', 'textbox').waitFor();
  await type(page, '6-digit code', shop.mailbox.codeFor(email));
  await press(page, 'Continue');
  await gone(page, '6-digit code');
}
