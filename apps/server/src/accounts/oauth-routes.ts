import { AUTHORIZE_PATH, REVOKE_PATH, TOKEN_PATH } from '@pixmill/contract/sign-in';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Auth } from './auth';
import { PAGE_HELMET_OPTIONS } from './sign-in/constants';

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

/** Exposes three of better-auth's endpoints. Its other endpoints have no route. */
export async function registerOAuthRoutes(
  app: FastifyInstance,
  { auth, publicUrl }: { auth: Auth; publicUrl: string },
): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(FORM_CONTENT_TYPE, { parseAs: 'string' }, (_request, body, done) => done(null, body));

  // No header is forwarded: better-auth would read the app's bearer token as client credentials.
  function forwardRequest({ url, method, body }: FastifyRequest<{ Body: string | undefined }>): Promise<Response> {
    const headers = { 'content-type': FORM_CONTENT_TYPE };
    return auth.handleRequest(new Request(new URL(url, publicUrl), { method, headers, body }));
  }

  const schema = { hide: true };
  app.get(AUTHORIZE_PATH, { schema, helmet: PAGE_HELMET_OPTIONS }, forwardRequest);
  app.post(TOKEN_PATH, { schema }, forwardRequest);
  app.post(REVOKE_PATH, { schema }, forwardRequest);
}
