import pLimit from 'p-limit';
import type Sharp from 'sharp';
import { Refusal } from '../http/refusal';

export interface EncodedImage {
  large: Buffer;
  thumb: Buffer;
}

export const IMAGE_TYPE = 'image/webp';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
/** Above a 64-megapixel phone camera. A small file can claim far more and exhaust the memory. */
const MAX_PIXELS = 70_000_000;
const LARGE_SIDE = 1600;
const THUMB_SIDE = 480;

const unreadable = (): Refusal =>
  new Refusal('image_unreadable', 'Send a whole JPEG, PNG, WebP or AVIF image.');

const refuseUnreadable = (): never => {
  throw unreadable();
};

/** Loaded on the first upload: most servers never need its memory. */
async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}

/** Both copies are made from raw pixels, which drops metadata such as the GPS position. */
async function encodeCopies(source: ReturnType<typeof Sharp>): Promise<EncodedImage> {
  const sharp = await loadSharp();
  const within = { fit: 'inside', withoutEnlargement: true } as const;
  const { data, info } = await source
    .resize(LARGE_SIDE, LARGE_SIDE, within)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const copy = (side: number): Promise<Buffer> =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(side, side, within)
      .webp({ quality: 85, effort: 2 })
      .toBuffer();
  return { large: await copy(LARGE_SIDE), thumb: await copy(THUMB_SIDE) };
}

async function encode(upload: Buffer): Promise<EncodedImage> {
  const sharp = await loadSharp();
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) throw unreadable();
  if (width * height > MAX_PIXELS) {
    throw new Refusal('too_large', `The image has more than ${MAX_PIXELS / 1_000_000} megapixels.`);
  }

  return encodeCopies(sharp(upload, { autoOrient: true, failOn: 'error' })).catch(refuseUnreadable);
}

const oneAtATime = pLimit(1);

/** Upright, without metadata, in two sizes. Uploads are decoded one at a time, to bound the memory. */
export function encodeImage(upload: Buffer): Promise<EncodedImage> {
  if (upload.length === 0) return Promise.reject(unreadable());
  return oneAtATime(encode, upload);
}
