// Draws the README's pictures from a fresh demo shop.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { startDemo } from '../server/src/demo/start';
import { clientFor, ok } from '../server/test/client';
import { press } from './support/actions';
import { launchBrowser, openApp, SIZES } from './support/browser';
import { visit } from './support/tour';

const SCALE = 1.5;
const GAP = 24;

const dataDir = await mkdtemp(join(tmpdir(), 'gold-shop-'));
const [demo, browser] = await Promise.all([
  startDemo({ port: 0, host: '127.0.0.1', dataDir }),
  launchBrowser(),
]);

async function sideBySide(file, size, shots) {
  const [width, height] = [SIZES[size].width * SCALE, SIZES[size].height * SCALE];
  const pictures = [];
  for (const { at = '', act, ...look } of shots) {
    const page = await openApp(browser, demo.url, { size, scale: SCALE, ...look });
    await visit(page, at);
    await act?.(page);
    pictures.push({ input: await page.screenshot(), top: 0, left: pictures.length * (width + GAP) });
  }
  await sharp({
    create: { width: shots.length * (width + GAP) - GAP, height, channels: 4, background: '#0000' },
  })
    .composite(pictures)
    .webp({ quality: 90 })
    .toFile(`docs/${file}`);
}

const { items } = await ok(clientFor(demo.url).get('/products?category=bracelet'));
const chooseSize = (page) => press(page, /^62 mm/, 'radio').then(() => page.waitForTimeout(500));
const untilCharted = (page) =>
  page
    .locator('svg path')
    .last()
    .waitFor({ state: 'attached' })
    .then(() => page.waitForTimeout(3000));
await sideBySide('phone.webp', 'phone', [
  { language: 'tr' },
  { at: 'prices/ons', theme: 'dark', act: untilCharted },
  { at: 'catalogue' },
  { at: `products/${items[0].id}`, language: 'tr', theme: 'dark', act: chooseSize },
]);
await sideBySide('tablet.webp', 'landscape', [{ act: untilCharted }]);

await browser.close();
await demo.close();
await rm(dataDir, { recursive: true });
