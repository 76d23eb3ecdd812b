import type { Email, Mailer } from '@pixmill/server/accounts/mailer';

export interface Mailbox extends Mailer {
  emails: Email[];
  /** While true, `sendEmail` rejects. */
  isFailing: boolean;
  /** Returns the code in the newest email to `address`. */
  getCode(address: string): string;
}

export function createMailbox(): Mailbox {
  const mailbox: Mailbox = {
    emails: [],
    isFailing: false,
    async sendEmail(email) {
      if (mailbox.isFailing) throw new Error('The mailbox is set to fail');
      mailbox.emails.push(email);
    },
    getCode(address) {
      const code = mailbox.emails.findLast(({ to }) => to === address)?.text.match(/^\d{6}$/m)?.[0];
      if (!code) throw new Error(`No email to ${address} contains a code`);
      return code;
    },
  };
  return mailbox;
}
