interface AuthorizationRequest {
  authorizationEndpoint: string;
  /** Query parameters in addition to those of the authorization code flow. */
  extraParams: Record<string, string>;
}

/** What the token endpoint exchanges for an access token. */
interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Runs the OAuth authorization code flow with PKCE in the system browser. */
export interface AuthSessionService {
  /** Resolves with undefined if the user closes the browser. Rejects if the server answers with an error. */
  authorize(request: AuthorizationRequest): Promise<AuthorizationGrant | undefined>;
}
