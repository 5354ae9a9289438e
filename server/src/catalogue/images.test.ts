import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { IMAGE_MAX_BYTES } from '@gold-shop/core/catalogue/catalogue';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import sharp from 'sharp';
import { expect } from 'vitest';
import { ok } from '../../test/client';
import { test } from '../../test/fixtures';
import { addProduct } from '../../test/ordering';

const canvas = (width, height, background = '#c2a06b') =>
  sharp({ create: { width, height, channels: 4, background } });
const upload = (shop, bytes, type = 'image/jpeg') =>
  shop.staff.post('/staff/images', bytes, type ? { 'content-type': type } : {});
const uploadSmall = async (shop) => (await ok(upload(shop, await canvas(20, 10).jpeg().toBuffer()))).path;
const download = async (shop, path) => Buffer.from(await (await fetch(shop.url + path)).arrayBuffer());

test('a photo is turned upright, scaled down and stripped of its metadata', async ({ shop }) => {
  const photo = await canvas(2000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'private-detail' }, IFD3: { GPSLatitude: '41/1 0/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(photo.includes('private-detail')).toBe(true);
  const { path } = await ok(upload(shop, photo));

  for (const [copy, width, height] of [
    [path, 800, 1600],
    [`${path}/thumb`, 240, 480],
  ]) {
    const bytes = await download(shop, copy);
    const metadata = await sharp(bytes).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width, height, hasProfile: false });
    expect(metadata.exif).toBeUndefined();
    expect(bytes.includes('private-detail')).toBe(false);
    expect((await shop.visitor.get(copy)).headers.get('cache-control')).toContain('immutable');
  }
});

test('the bytes decide what an image is, whatever its stated type', async ({ shop }) => {
  const clear = await canvas(8, 8, '#c2a06b80').png().toBuffer();
  for (const type of ['application/octet-stream', 'application/json', 'text/plain', null]) {
    const { path } = await ok(upload(shop, clear, type));
    expect((await sharp(await download(shop, path)).metadata()).hasAlpha).toBe(true);
  }
  for (const space of ['cmyk', 'b-w'])
    await ok(upload(shop, await canvas(8, 8).toColourspace(space).jpeg().toBuffer()));
});

test('SVG, cut-off and empty files are refused', async ({ shop }) => {
  const whole = await canvas(600, 600).jpeg().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [svg, whole.subarray(0, whole.length / 2), Buffer.from('text'), Buffer.alloc(0)]) {
    expect(await upload(shop, bytes)).toMatchObject({ status: 400, body: { code: 'image_unreadable' } });
  }
  expect(await uploadSmall(shop)).toMatch(/^\/images\//);
});

test('a small file that claims a huge picture is refused', async ({ shop }) => {
  const bomb = await canvas(8, 8).jpeg().toBuffer();
  const frameHeader = bomb.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) bomb.writeUInt16BE(30_000, frameHeader + offset);
  expect(await upload(shop, bomb)).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('10 MB is accepted, and more is refused before it is sent', async ({ shop }) => {
  await ok(upload(shop, Buffer.concat([await canvas(8, 8).jpeg().toBuffer()], IMAGE_MAX_BYTES)));

  const headers = { authorization: `Bearer ${shop.staff.token}`, 'content-length': IMAGE_MAX_BYTES + 1 };
  const sending = request(`${shop.url}/staff/images`, { method: 'POST', headers });
  sending.flushHeaders();
  const [response] = await once(sending, 'response');
  expect([response.statusCode, (await json(response)).code]).toEqual([413, 'too_large']);
  sending.destroy();
});

test('a product takes uploaded images only, in the order given', async ({ shop }) => {
  const images = [await uploadSmall(shop), await uploadSmall(shop)];
  const { id, version } = await addProduct(shop.staff, { images });
  const setImages = (next) => shop.staff.patch(`/staff/products/${id}`, { version, images: next });

  for (const stranger of [`/images/${randomUUID()}`, '/images/x', 'https://example.test/a.png']) {
    expect((await setImages([images[0], stranger])).body.fields).toEqual([
      { field: 'images.1', problem: 'unknown' },
    ]);
  }
  await ok(setImages([images[1], images[0]]));
  expect((await ok(shop.visitor.get(`/products/${id}`))).images).toEqual([images[1], images[0]]);
});

test('images that no product uses are swept after a day', async ({ shop }) => {
  const [used, abandoned] = [await uploadSmall(shop), await uploadSmall(shop)];
  await addProduct(shop.staff, { images: [used], visible: false });
  shop.clock.advance(DAY_MS + 1000);
  const recent = await uploadSmall(shop);
  await shop.runJobs();

  const replies = await Promise.all([used, abandoned, recent].map((path) => shop.visitor.get(path)));
  expect(replies.map(({ status }) => status)).toEqual([200, 404, 200]);
  expect(replies[1].headers.get('cache-control')).toBe('no-store');
});

test('another server serves the same image', async ({ shop, openShop }) => {
  const path = await uploadSmall(shop);
  const bytes = await download(await openShop(), path);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 20, height: 10 });
});
