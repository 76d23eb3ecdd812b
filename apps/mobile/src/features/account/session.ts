import { AUTHORIZE_PATH, OAUTH_CLIENT_ID, REVOKE_PATH, TOKEN_PATH } from '@pixmill/contract/sign-in';
import { z } from 'zod';

import type { ApiClient } from '@/services/api-client';
import type { Services } from '@/services/services';

import { forgetAccount } from './account-store';
import type { Outcome } from './outcome';

const tokenResponseSchema = z.object({ access_token: z.string() });

/** What the hosted page and the email take over from the app. */
interface Appearance {
  language: string;
  theme: 'light' | 'dark';
}

function postOAuthForm(api: ApiClient, url: string, fields: Record<string, string>): Promise<unknown> {
  return api.sendRequest({
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: { client_id: OAUTH_CLIENT_ID, ...fields },
  });
}

export async function signIn(
  api: ApiClient,
  { apiUrl, authSession }: Pick<Services, 'apiUrl' | 'authSession'>,
  { language, theme }: Appearance,
): Promise<Outcome> {
  try {
    const grant = await authSession.authorize({
      authorizationEndpoint: apiUrl + AUTHORIZE_PATH,
      extraParams: { ui_locales: language, theme },
    });
    if (!grant) return 'signInCancelled';
    const response = await postOAuthForm(api, TOKEN_PATH, {
      grant_type: 'authorization_code',
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUri,
    });
    forgetAccount();
    await api.identity.setAccessToken(tokenResponseSchema.parse(response).access_token);
    return 'signedIn';
  } catch {
    return 'signInFailed';
  }
}

/** Works offline too: a token that could not be revoked is then no longer stored anywhere. */
export async function signOut(api: ApiClient): Promise<Outcome> {
  const { accessToken } = api.identity.store.getState();
  forgetAccount();
  await api.identity.clearAccessToken();
  if (accessToken) postOAuthForm(api, REVOKE_PATH, { token: accessToken }).catch(() => undefined);
  return 'signedOut';
}

export async function deleteAccount(api: ApiClient): Promise<Outcome> {
  await api.deleteAccount();
  forgetAccount();
  await api.identity.clearAccessToken();
  return 'deleted';
}
