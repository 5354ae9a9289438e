// Draws the app's icons and splash marks: a twisted bracelet around a rising price.
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './run.mjs';

const TWISTS = 24;
const GRADIENTS = {
  band: ['#8C4C1A', '#5A2F0D'],
  gold: ['#FBEBC4', '#E3C286', '#C2A06B'],
  cinnamon: ['#A95F28', '#663610'],
};

const gradient = ([id, colours]) =>
  `<linearGradient id="${id}" x2="1" y2="1">${colours
    .map((colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`)
    .join('')}</linearGradient>`;

const square = (fill, rest = '') => `<rect x="-50" y="-50" width="100" height="100" fill="${fill}" ${rest}/>`;

const priceLine = (width) =>
  `<path d="M-22 13-8-3 3 7 22-13M9-13H22V0" fill="none" stroke="#fff" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

const twist = (_, index) =>
  `<path d="M-11-38.2C-4.5-39.6-5.5-49.6 3.5-49.7Q8.5-49.7 11.6-48C4.6-46.6 5.2-37.4-3.6-37.2Q-8-37-11-38.2Z"
    transform="rotate(${(index * 360) / TWISTS})"/>`;

const DETAILED = `<g fill="#fff" stroke="#000" stroke-width=".9">${Array.from({ length: TWISTS }, twist).join('')}</g>${priceLine(6.5)}`;
// The twists blur below about 48 pixels.
const PLAIN = `<circle r="44.5" fill="none" stroke="#fff" stroke-width="10"/>${priceLine(9)}`;

/** `share` is the mark's part of the picture's width. */
const mark = (shape, fill, share) =>
  `<g transform="scale(${share})"><mask id="mark">${shape}</mask>${square(fill, 'mask="url(#mark)"')}</g>`;

// Android may crop an adaptive icon to a circle of 61% of its width.
const APP_PICTURES = {
  icon: [1024, square('url(#band)') + mark(DETAILED, 'url(#gold)', 0.72)],
  'adaptive-icon': [1024, mark(DETAILED, 'url(#gold)', 0.5)],
  'monochrome-icon': [1024, mark(DETAILED, '#fff', 0.5)],
  'notification-icon': [96, mark(PLAIN, '#fff', 0.9)],
  'splash-light': [1024, mark(DETAILED, 'url(#cinnamon)', 0.96)],
  'splash-dark': [1024, mark(DETAILED, 'url(#gold)', 0.96)],
  favicon: [96, square('url(#band)', 'rx="22"') + mark(PLAIN, 'url(#gold)', 0.78)],
};

// A maskable icon may be cropped to a circle of 80% of its width. iOS rounds the corners itself.
const ROUNDED = square('url(#band)', 'rx="22"') + mark(DETAILED, 'url(#gold)', 0.72);
const HOME_SCREEN_ICONS = {
  'icon-192': [192, ROUNDED],
  'icon-512': [512, ROUNDED],
  'maskable-512': [512, square('url(#band)') + mark(DETAILED, 'url(#gold)', 0.62)],
  'apple-180': [180, APP_PICTURES.icon[1]],
};

async function draw(folder, [name, [size, body]]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    ${Object.entries(GRADIENTS).map(gradient).join('')}${body}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (name === 'icon') picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(join(ROOT, folder, `${name}.png`));
}

for (const picture of Object.entries(APP_PICTURES)) await draw('mobile/src/assets', picture);
for (const picture of Object.entries(HOME_SCREEN_ICONS)) await draw('mobile/public/icons', picture);
