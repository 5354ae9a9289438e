import { expect } from 'vitest';
import { test as base } from '../../server/test/ordering';
import { launchBrowser, openApp } from './browser';

/**
 * `shop` is a real server with live prices, SMTP and a sandbox bank, serving the web build (WEB_APP_DIR, or that
 * of `npm run build`). `open(options)` gives a page on it. An uncaught error in any page fails the test.
 */
export const test = base.extend({
  browser: [
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  async shop({ openServer }, provide) {
    const shop = await openServer({ webAppDir: process.env.WEB_APP_DIR });
    await shop.publish();
    await provide({ ...shop, staff: { ...shop.staff, role: 'staff' } });
  },
  async open({ browser, shop }, provide) {
    const pages = [];
    await provide(async (options) => {
      const page = await openApp(browser, shop.url, options);
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(pages.flatMap((page) => page.crashes)).toEqual([]);
  },
});
