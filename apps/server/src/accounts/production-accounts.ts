import { noStoreReceiptVerifier } from '../billing/receipt-verifier';
import type { Accounts, AccountsContext } from '../http/types';
import { StartupError } from '../startup-error';
import { createAccounts } from './create-accounts';
import type { AccountsEnvironment } from './environment';
import { createSmtpMailer, type SmtpSettings } from './mailer';

const IMPLICIT_TLS_PORT = 465;

function getSmtpSettings(environment: AccountsEnvironment): SmtpSettings {
  const { SMTP_PORT: port, SMTP_USER: user, SMTP_PASSWORD: pass } = environment;
  if (Boolean(user) !== Boolean(pass)) throw new StartupError('SMTP_USER and SMTP_PASSWORD must be set together');
  return {
    host: environment.SMTP_HOST,
    port,
    security: environment.SMTP_SECURITY ?? (port === IMPLICIT_TLS_PORT ? 'tls' : 'starttls'),
    credentials: user && pass ? { user, pass } : undefined,
    from: environment.SMTP_FROM,
  };
}

export function createProductionAccounts(
  context: AccountsContext,
  environment: AccountsEnvironment,
): Promise<Accounts> {
  return createAccounts(context, {
    publicUrl: environment.PUBLIC_URL,
    secret: environment.AUTH_SECRET,
    mailer: createSmtpMailer(getSmtpSettings(environment)),
    receiptVerifier: noStoreReceiptVerifier,
    emailsPerHour: {
      perIp: environment.SIGN_IN_EMAILS_PER_IP_PER_HOUR,
      perAddress: environment.SIGN_IN_EMAILS_PER_ADDRESS_PER_HOUR,
    },
  });
}
