import { createHash, randomBytes } from 'node:crypto';

import type { Mailbox } from './mailbox';

const CLIENT = { client_id: 'pixmill-app', redirect_uri: 'pixmill://sign-in' };

/** One authorization request, driven over HTTP as a browser and the app would. */
export interface SignInFlow {
  /** The URL to which the authorization endpoint redirected. */
  pageUrl: URL;
  sendCode(email: string, fields?: Record<string, string>): Promise<Response>;
  verifyCode(email: string, code: string): Promise<Response>;
  /** Exchanges the authorization code in the redirect of `verifyResponse`. */
  exchangeCode(verifyResponse: Response, fields?: Record<string, string>): Promise<Response>;
}

function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

export async function startSignIn(apiUrl: string, params: Record<string, string> = {}): Promise<SignInFlow> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    ...CLIENT,
    response_type: 'code',
    scope: 'openid',
    prompt: 'login',
    state: 'test-state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...params,
  });
  const response = await fetch(`${apiUrl}/auth/oauth2/authorize?${query}`, { redirect: 'manual' });
  const pageUrl = new URL(response.headers.get('location') ?? '', apiUrl);
  return {
    pageUrl,
    sendCode: (email, fields) => postForm(`${apiUrl}/sign-in/send-code${pageUrl.search}`, { email, ...fields }),
    verifyCode: (email, code) => postForm(`${apiUrl}/sign-in/verify-code${pageUrl.search}`, { email, code }),
    exchangeCode: (verifyResponse, fields) =>
      postForm(`${apiUrl}/auth/oauth2/token`, {
        ...CLIENT,
        grant_type: 'authorization_code',
        code: new URL(verifyResponse.headers.get('location') ?? '', apiUrl).searchParams.get('code') ?? '',
        code_verifier: codeVerifier,
        ...fields,
      }),
  };
}

/** Signs `email` in through the hosted page and returns its access token. */
export async function signIn(apiUrl: string, mailbox: Pick<Mailbox, 'getCode'>, email: string): Promise<string> {
  const flow = await startSignIn(apiUrl);
  await flow.sendCode(email);
  const response = await flow.exchangeCode(await flow.verifyCode(email, mailbox.getCode(email)));
  const body = await response.text();
  if (!response.ok) throw new Error(`The token endpoint answered ${response.status}: ${body}`);
  return JSON.parse(body).access_token;
}

export function revokeToken(apiUrl: string, token: string): Promise<Response> {
  return postForm(`${apiUrl}/auth/oauth2/revoke`, { client_id: CLIENT.client_id, token });
}
