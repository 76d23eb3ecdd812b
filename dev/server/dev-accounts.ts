import { type AccountsOptions, createAccounts } from '@pixmill/server/accounts/create-accounts';
import type { Accounts, AccountsContext } from '@pixmill/server/http/types';

import { createDevMailer } from './dev-mailer';
import { fakeReceiptVerifier } from './fake-receipt-verifier';
import { createTestLogins } from './test-logins';

/** Matches the redirect URIs of Expo Go and of the preview. */
const REDIRECT_URI_PATTERN =
  /^(exp:\/\/[\w.:-]+\/--\/sign-in|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/sign-in-callback\.html)$/;

export type DevAccountsOptions = Pick<AccountsOptions, 'publicUrl'> &
  Partial<Pick<AccountsOptions, 'mailer' | 'receiptVerifier' | 'emailsPerHour'>>;

export async function createDevAccounts(context: AccountsContext, options: DevAccountsOptions): Promise<Accounts> {
  await createTestLogins(context);
  const devMailer = createDevMailer();
  const accounts = await createAccounts(context, {
    publicUrl: options.publicUrl,
    secret: 'pixmill-development-secret-4f9c2a7e81d35b60',
    redirectUriPattern: REDIRECT_URI_PATTERN,
    mailer: options.mailer ?? devMailer,
    receiptVerifier: options.receiptVerifier ?? fakeReceiptVerifier,
    emailsPerHour: options.emailsPerHour ?? { perIp: 1_000_000, perAddress: 1_000_000 },
  });
  return {
    ...accounts,
    async registerSignInRoutes(app) {
      devMailer.registerInboxRoute(app);
      await accounts.registerSignInRoutes(app);
    },
  };
}
