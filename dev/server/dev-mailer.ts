import type { Mailer } from '@pixmill/server/accounts/mailer';
import { ApiError } from '@pixmill/server/http/api-error';
import type { ApiInstance } from '@pixmill/server/http/types';

interface DevMailer extends Mailer {
  /** Registers `GET /dev/inbox/<address>`, which shows the newest email to that address. */
  registerInboxRoute(app: ApiInstance): void;
}

/** Returns a mailer that sends nothing and prints each email's subject, which contains the sign-in code. */
export function createDevMailer(): DevMailer {
  const htmlByAddress = new Map<string, string>();
  return {
    async sendEmail({ to, subject, html }) {
      htmlByAddress.set(to, html);
      console.log(`Email to ${to}: ${subject}`);
    },
    registerInboxRoute(app) {
      app.get<{ Params: { address: string } }>('/dev/inbox/:address', { schema: { hide: true } }, (request, reply) => {
        const html = htmlByAddress.get(request.params.address.toLowerCase());
        if (!html) throw new ApiError('NOT_FOUND', 'no email was sent to this address');
        return reply.type('text/html; charset=utf-8').send(html);
      });
    },
  };
}
