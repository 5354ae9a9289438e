import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';

/** Routes added inside take a file's bytes as their body. */
export async function withFileUploads(app: Api, addRoutes: (uploads: Api) => void): Promise<void> {
  await app.register(async (uploads: Api) => {
    // Browsers on Windows label a .csv as an Excel file, so the label is not checked.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    addRoutes(uploads);
  });
}

export const uploadedFile = ({ body }: FastifyRequest): Buffer =>
  Buffer.isBuffer(body) ? body : Buffer.alloc(0);
