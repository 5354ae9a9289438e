import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';

const PAGE_POLICY = [
  "default-src 'self'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

/** Serves the web build under /app, where it can shadow no API route. */
export async function serveWebApp(app: Api, root: string): Promise<void> {
  if (!existsSync(join(root, 'index.html'))) return;
  const page = { config: { access: 'public' }, schema: { hide: true } } as const;

  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  for (const path of ['/', '/app']) app.get(path, page, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', page, (request, reply) => {
    const path = request.params['*'];
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (path === 'favicon.ico' || path.startsWith('icons/')) return reply.sendFile(path);
    return reply.header('content-security-policy', PAGE_POLICY).sendFile('index.html');
  });
}
