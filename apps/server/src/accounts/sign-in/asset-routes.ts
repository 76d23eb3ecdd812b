import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ASSETS_PATH } from './constants';
import { STYLESHEET } from './stylesheet';

const FONT_DIRECTORY = dirname(createRequire(import.meta.url).resolve('@fontsource-variable/inter/wght.css'));
const CACHE_CONTROL = 'public, max-age=300';

// A second submission would cancel the first one's navigation and find its code already used. The timer ends the busy
// state if the page stays, as it does when the browser hands the redirect to the app.
const SCRIPT = `
addEventListener('submit', (event) => {
  const form = event.target;
  if (form.getAttribute('aria-busy')) return event.preventDefault();
  form.setAttribute('aria-busy', 'true');
  setTimeout(() => form.removeAttribute('aria-busy'), 20000);
});
addEventListener('pageshow', () => document.forms[0]?.removeAttribute('aria-busy'));
`;

export async function registerAssetRoutes(app: FastifyInstance): Promise<void> {
  const options = { schema: { hide: true } };
  app.get(`${ASSETS_PATH}/page.css`, options, (_request, reply) =>
    reply.type('text/css; charset=utf-8').header('cache-control', CACHE_CONTROL).send(STYLESHEET),
  );
  app.get(`${ASSETS_PATH}/page.js`, options, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').header('cache-control', CACHE_CONTROL).send(SCRIPT),
  );
  await app.register(fastifyStatic, {
    root: FONT_DIRECTORY,
    prefix: `${ASSETS_PATH}/inter/`,
    allowedPath: (path) => /\.(css|woff2)$/.test(path),
    maxAge: '30d',
  });
}
