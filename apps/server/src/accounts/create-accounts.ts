import type { ReceiptVerifier } from '../billing/receipt-verifier';
import type { Accounts, AccountsContext } from '../http/types';
import { createAuthenticator } from './access-tokens';
import { registerAccountRoutes } from './account-routes';
import { type AuthOptions, createAuth, registerOAuthClient } from './auth';
import type { Mailer } from './mailer';
import { registerOAuthRoutes } from './oauth-routes';
import { registerAssetRoutes } from './sign-in/asset-routes';
import type { EmailLimits } from './sign-in/email-limiter';
import { registerPageRoutes } from './sign-in/page-routes';

export interface AccountsOptions extends AuthOptions {
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  emailsPerHour: EmailLimits;
}

export async function createAccounts(context: AccountsContext, options: AccountsOptions): Promise<Accounts> {
  const { mailer, receiptVerifier, emailsPerHour } = options;
  const billingContext = { ...context, receiptVerifier };
  await registerOAuthClient(context.database);
  const auth = createAuth(context, options);

  return {
    authenticate: createAuthenticator(billingContext),
    registerAccountRoutes: (app) => registerAccountRoutes(app, billingContext),
    async registerSignInRoutes(app) {
      await app.register(registerOAuthRoutes, { auth, publicUrl: options.publicUrl });
      await app.register(registerAssetRoutes);
      await app.register(registerPageRoutes, { auth, database: context.database, mailer, emailsPerHour });
    },
  };
}
