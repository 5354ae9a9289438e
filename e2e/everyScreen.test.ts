import axe from 'axe-core';
import { expect } from 'vitest';
import { addBracelet } from '../server/test/ordering';
import { press, see } from './support/actions';
import { test } from './support/fixtures';
import { furnish, visit } from './support/tour';

async function seriousFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(`axe.run({ resultTypes: ['violations'] })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
}

/** Text that runs off the side of the window, unless it is in a row that scrolls that way. */
const textOutOfSight = (page) =>
  page.evaluate(`(() => {
    const inScroller = (node) => node && (getComputedStyle(node).overflowX === 'auto' || inScroller(node.parentElement));
    return [...document.querySelectorAll('[dir=auto], input, textarea')]
      .filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !inScroller(node.parentElement);
      })
      .map((node) => 'out of sight: ' + node.textContent);
  })()`);

/** A text's key, an unfilled blank or a value that was never set. */
async function brokenText(page) {
  const text = await page.locator('body').innerText();
  return text.match(/^[a-z]+(\.[a-zA-Z_]+)+$|\{\{.*|\b(NaN|undefined|null)\b/gm) ?? [];
}

const LOOKS = [
  { size: 'small', theme: 'light', language: 'tr' },
  { size: 'small', theme: 'dark', language: 'en' },
  { size: 'tablet', theme: 'dark', language: 'tr' },
  { size: 'landscape', theme: 'light', language: 'en' },
];

test.for(LOOKS)(
  'every screen fits, is translated and passes an accessibility scan: $size, $theme, $language',
  { timeout: 1_200_000 },
  async (look, { shop, open }) => {
    const buyer = await shop.buyer();
    const sizes = [9, 1, 0].map((stock, index) => ({ innerDiameterMm: 60 + 2 * index, stock }));
    const { screens, saved } = await furnish(shop.staff, buyer, await addBracelet(shop.staff, sizes));
    const problems = [];
    const inspect = async (page, name) => {
      for (const check of [seriousFindings, textOutOfSight, brokenText]) {
        problems.push(...(await check(page)).map((problem) => `/${name} ${problem}`));
      }
    };

    for (const [who, user] of Object.entries({ visitor: undefined, customer: buyer, staff: shop.staff })) {
      const page = await open({ ...look, user, saved });
      for (const at of screens[who]) {
        await shop.publish();
        await visit(page, at);
        await inspect(page, at);
      }
    }

    shop.clock.advance(180_000);
    const page = await open(look);
    await see(page, /Prices delayed|Fiyatlar gecikmeli/);
    await inspect(page, ', delayed');
    await press(page, /\. (About these prices|Fiyatlar hakkında)$/);
    await inspect(page, ', with the notice open');
    expect(problems).toEqual([]);
  },
);
