import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept `email`. */
  sendEmail(email: Email): Promise<void>;
}

export interface SmtpSettings {
  host: string;
  port: number;
  security: 'tls' | 'starttls' | 'none';
  credentials?: { user: string; pass: string };
  from: string;
}

export function createSmtpMailer({ host, port, security, credentials, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: credentials,
    // The user waits on the sign-in page, and the defaults are 2 to 10 minutes.
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from });
    },
  };
}
