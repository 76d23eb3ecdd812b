/** The OAuth client that the server registers for the app. It is a public client: PKCE replaces the secret. */
export const OAUTH_CLIENT_ID = 'pixmill-app';
export const OAUTH_SCOPE = 'openid';
export const OAUTH_REDIRECT_URI = 'pixmill://sign-in';

export const AUTH_BASE_PATH = '/auth';
export const AUTHORIZE_PATH = `${AUTH_BASE_PATH}/oauth2/authorize`;
export const TOKEN_PATH = `${AUTH_BASE_PATH}/oauth2/token`;
export const REVOKE_PATH = `${AUTH_BASE_PATH}/oauth2/revoke`;
