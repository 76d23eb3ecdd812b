import type { FastifyHelmetOptions } from '@fastify/helmet';

export const SIGN_IN_PATH = '/sign-in';
export const SEND_CODE_PATH = `${SIGN_IN_PATH}/send-code`;
export const VERIFY_CODE_PATH = `${SIGN_IN_PATH}/verify-code`;
export const ASSETS_PATH = `${SIGN_IN_PATH}/assets`;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const PAGE_HELMET_OPTIONS: Omit<FastifyHelmetOptions, 'global'> = {
  contentSecurityPolicy: {
    useDefaults: false,
    // form-action is absent because browsers also apply it to the redirect that returns to the app.
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      scriptSrc: ["'self'"],
      fontSrc: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // A client that opens the page in a popup has to keep its reference to the window.
  crossOriginOpenerPolicy: { policy: 'unsafe-none' },
};
