import type { Mailer } from '@pixmill/server/accounts/mailer';

/** Prints each email's subject, which contains the sign-in code, and sends nothing. */
export const printingMailer: Mailer = {
  async sendEmail({ to, subject }) {
    console.log(`Email to ${to}: ${subject}`);
  },
};
