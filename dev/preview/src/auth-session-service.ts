import { OAUTH_CLIENT_ID, OAUTH_SCOPE } from '@pixmill/contract/sign-in';

import type { AuthSessionService } from '@/services/auth-session-service';

const CALLBACK_PATH = '/sign-in-callback.html';
const POLL_INTERVAL_MS = 100;

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function readCallbackParams(popup: Window): URLSearchParams | undefined {
  try {
    return popup.location.pathname === CALLBACK_PATH ? new URLSearchParams(popup.location.search) : undefined;
  } catch {
    // The location is unreadable while the popup shows the server's origin.
    return undefined;
  }
}

/** Resolves with the query of the callback, or with undefined if `popup` closes first. */
async function waitForCallback(popup: Window): Promise<URLSearchParams | undefined> {
  while (!popup.closed) {
    const params = readCallbackParams(popup);
    if (params) {
      popup.close();
      return params;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return undefined;
}

/** Shows the server's real sign-in page in a popup, in place of the system browser sheet. */
export const authSessionService: AuthSessionService = {
  async authorize({ authorizationEndpoint, extraParams }) {
    const redirectUri = `${location.origin}${CALLBACK_PATH}`;
    const codeVerifier = `${crypto.randomUUID()}${crypto.randomUUID()}`;
    const state = crypto.randomUUID();
    const query = new URLSearchParams({
      ...extraParams,
      response_type: 'code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: redirectUri,
      scope: OAUTH_SCOPE,
      prompt: 'login',
      state,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const popup = window.open(`${authorizationEndpoint}?${query}`, '_blank', 'popup,width=390,height=720');
    if (!popup) throw new Error('The browser blocked the sign-in popup');
    const params = await waitForCallback(popup);
    if (!params) return undefined;
    const code = params.get('code');
    if (!code || params.get('state') !== state) throw new Error(`Authorization failed: error=${params.get('error')}`);
    return { code, codeVerifier, redirectUri };
  },
};
