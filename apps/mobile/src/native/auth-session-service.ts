import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI, OAUTH_SCOPE } from '@pixmill/contract/sign-in';
import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import type { AuthSessionOpenOptions } from 'expo-web-browser';

import type { AuthSessionService } from '@/services/auth-session-service';

const BROWSER_OPTIONS = {
  // The page uses no cookie, and an ephemeral session skips the iOS alert about sharing them.
  preferEphemeralSession: true,
  // Otherwise Android closes the browser when the user leaves it to read the email.
  showInRecents: true,
} satisfies AuthSessionOpenOptions;

export const authSessionService: AuthSessionService = {
  async authorize({ authorizationEndpoint, extraParams }) {
    // Expo Go has no custom scheme, so there `path` gives an exp:// address.
    const redirectUri = makeRedirectUri({ native: OAUTH_REDIRECT_URI, scheme: 'pixmill', path: 'sign-in' });
    const request = new AuthRequest({
      clientId: OAUTH_CLIENT_ID,
      scopes: [OAUTH_SCOPE],
      prompt: Prompt.Login,
      redirectUri,
      extraParams,
    });
    const result = await request.promptAsync({ authorizationEndpoint }, BROWSER_OPTIONS);
    if (result.type === 'error') throw result.error ?? new Error('The authorization response has no error details');
    if (result.type !== 'success') return undefined;
    const { code } = result.params;
    if (!code || !request.codeVerifier) throw new Error('The authorization response has no code');
    return { code, codeVerifier: request.codeVerifier, redirectUri };
  },
};
