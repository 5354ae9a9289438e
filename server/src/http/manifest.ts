import type { Services } from '../services';
import type { Api } from './api';

const icon = (file: string, size: number, purpose = 'any'): object => ({
  src: `/app/icons/${file}-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

const WEB_APP = {
  id: '/app/',
  start_url: '/app/',
  // Takes in the payment pages, so that the bank hands the customer back to the installed app.
  scope: '/',
  display: 'standalone',
  lang: 'tr',
  theme_color: '#7F4416',
  background_color: '#F6E9DD',
  icons: [icon('icon', 192), icon('icon', 512), icon('maskable', 512, 'maskable')],
};

/** Lets a browser install the web app to the home screen, under the shop's name. */
export function registerManifest(app: Api, { shopInfo }: Services): void {
  app.get(
    '/app/manifest.webmanifest',
    { config: { access: 'public' }, schema: { hide: true } },
    async (_request, reply) => {
      const name = (await shopInfo.get()).name || 'Kuyumcu';
      return reply.type('application/manifest+json').send({ ...WEB_APP, name, short_name: name });
    },
  );
}
