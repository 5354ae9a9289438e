import { IMAGE_MAX_BYTES, thumbnailPath } from '@gold-shop/core/catalogue/catalogue';
import { uploadedImageSchema } from '@gold-shop/core/catalogue/schemas';
import { idParams } from '@gold-shop/core/common/fields';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { encodeImage, IMAGE_TYPE } from './imageEncoding';
import { readImage, storeImage, sweepImages } from './images';

const SWEEP_INTERVAL_MS = 60 * 60_000;
const COPIES = [
  { copy: 'large', url: '/images/:id', summary: 'A product image' },
  { copy: 'thumb', url: thumbnailPath('/images/:id'), summary: "A product image's small copy" },
] as const;

export async function registerImages(app: Api, { db, now, jobs }: Services): Promise<void> {
  jobs.every('image sweep', SWEEP_INTERVAL_MS, () => sweepImages(db, now()));

  for (const { copy, url, summary } of COPIES) {
    app.get(
      url,
      { config: { access: 'public' }, schema: { summary, params: idParams, produces: [IMAGE_TYPE] } },
      async ({ params }, reply) => {
        const bytes = await readImage(db, params.id, copy);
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
