import { IMAGE_MAX_BYTES, thumbnailPath } from '@gold-shop/core/catalogue/catalogue';
import { uploadedImageSchema } from '@gold-shop/core/catalogue/schemas';
import { idParams } from '@gold-shop/core/common/fields';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { encodeImage, IMAGE_TYPE } from './imageEncoding';
import { readImage, storeImage, sweepImages } from './images';

const SWEEP_INTERVAL_MS = 60 * 60_000;
const CACHE_BYTES = 16 * 1024 * 1024;
const COPIES = [
  { copy: 'large', url: '/images/:id', summary: 'A product image' },
  { copy: 'thumb', url: thumbnailPath('/images/:id'), summary: "A product image's small copy" },
] as const;

export async function registerImages(app: Api, { db, now, jobs }: Services): Promise<void> {
  const cache = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ length }) => length,
  });
  jobs.every('image sweep', SWEEP_INTERVAL_MS, async () => {
    await sweepImages(db, now());
    cache.clear();
  });

  // A page of photos would otherwise fill the database's queue ahead of a publish or a checkout.
  const oneAtATime = pLimit(1);
  for (const { copy, url, summary } of COPIES) {
    app.get(
      url,
      { config: { access: 'public' }, schema: { summary, params: idParams, produces: [IMAGE_TYPE] } },
      async ({ params }, reply) => {
        const key = `${copy} ${params.id}`;
        const bytes = cache.get(key) ?? (await oneAtATime(readImage, db, params.id, copy));
        cache.set(key, bytes);
        return reply
          .type(IMAGE_TYPE)
          .header('cache-control', 'public, max-age=31536000, immutable')
          .send(bytes);
      },
    );
  }

  // A scope of its own, where the body is bytes whatever type the sender gave it.
  await app.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.post(
      '/staff/images',
      {
        config: { access: 'staff' },
        bodyLimit: IMAGE_MAX_BYTES,
        schema: {
          summary: 'Upload a product image',
          description:
            "The body is the file's bytes, up to 10 MB. An image that no product uses is deleted after a day.",
          response: { 200: uploadedImageSchema },
        },
      },
      async ({ body }) => {
        const image = await encodeImage(Buffer.isBuffer(body) ? body : Buffer.alloc(0));
        return { path: await storeImage(db, image, now()) };
      },
    );
  });
}
