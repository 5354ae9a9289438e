import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

export const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

/** CHROMIUM names the browser; otherwise it is looked for on PATH. */
export function launchBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

const savedSlice = (state) => {
  const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(Object.fromEntries(fields.map(([key, value]) => [key, JSON.stringify(value)])));
};

/**
 * Opens the web app on a device of its own, at a screen's address (see mobile/src/navigation/linking).
 * `user` is signed in already; `saved` holds slices as an earlier run would have left them.
 */
export async function openApp(
  browser,
  url,
  { at = '', user, saved = {}, language = 'en', theme = 'light', size = 'phone', scale = 1 } = {},
) {
  const slices = {
    ...saved,
    ...(user && {
      session: { user: { userId: user.userId, email: user.email, role: user.role ?? 'customer' } },
    }),
  };
  const localStorage = Object.entries(slices).map(([name, state]) => ({
    name: `persist:${name}`,
    value: savedSlice(state),
  }));
  if (user) localStorage.push({ name: 'session-token', value: user.token });

  const context = await browser.newContext({
    viewport: SIZES[size] ?? size,
    deviceScaleFactor: scale,
    locale: language === 'tr' ? 'tr-TR' : 'en-GB',
    timezoneId: 'Europe/Istanbul',
    colorScheme: theme,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.message));
  await page.goto(`${url}/app/${at}`);
  await page.getByRole('heading').first().waitFor();
  return Object.assign(page, { crashes });
}
