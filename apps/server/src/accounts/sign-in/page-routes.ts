import fastifyFormbody from '@fastify/formbody';
import { lt, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Database } from '../../database/connect';
import type { Auth } from '../auth';
import type { Mailer } from '../mailer';
import { insertDuration } from '../messages';
import { verifications } from '../schema';
import { createCodeEmail } from './code-email';
import { PAGE_HELMET_OPTIONS, SEND_CODE_PATH, SIGN_IN_PATH, VERIFY_CODE_PATH } from './constants';
import { createEmailLimiter, type EmailLimits } from './email-limiter';
import { formSchema, parseCode, parseEmail } from './form-input';
import { getPageContext } from './page-context';
import { type Notice, renderCodePage, renderEmailPage, renderResendPage, renderRestartPage } from './pages';

const ROUTE_OPTIONS = { schema: { hide: true }, helmet: PAGE_HELMET_OPTIONS, bodyLimit: 4096 };

interface PageRouteOptions {
  auth: Auth;
  database: Database;
  mailer: Mailer;
  emailsPerHour: EmailLimits;
}

function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply.status(status).type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page);
}

/** Registers the hosted sign-in: HTML forms that work without cookies and without JavaScript. */
export async function registerPageRoutes(app: FastifyInstance, options: PageRouteOptions): Promise<void> {
  const { auth, database, mailer } = options;
  const countEmail = createEmailLimiter(app, options.emailsPerHour);
  await app.register(fastifyFormbody);

  app.setErrorHandler(async (error: Error & { statusCode?: number }, request, reply) => {
    const status = error instanceof z.ZodError ? 400 : (error.statusCode ?? 500);
    if (status >= 500) request.log.error({ err: error }, 'sign-in page failed');
    return sendPage(reply, status, renderRestartPage(await getPageContext(request)));
  });

  // better-auth verifies the signature when the code is redeemed. This check spares the user a pointless email.
  app.addHook<{ Querystring: { exp?: string } }>('preHandler', async (request, reply) => {
    const isCurrent = Number(request.query.exp) * 1000 > Date.now();
    if (!isCurrent) return sendPage(reply, 400, renderRestartPage(await getPageContext(request)));
  });

  // A browser that restores a discarded tab requests the form's action with GET.
  for (const path of [SIGN_IN_PATH, SEND_CODE_PATH, VERIFY_CODE_PATH]) {
    app.get(path, { ...ROUTE_OPTIONS, bodyLimit: undefined }, async (request, reply) =>
      sendPage(reply, 200, renderEmailPage(await getPageContext(request))),
    );
  }

  app.post(SEND_CODE_PATH, ROUTE_OPTIONS, async (request, reply) => {
    const context = await getPageContext(request);
    const { messages, language } = context;
    const form = formSchema.parse(request.body);
    const email = parseEmail(form.email);
    if (!email) {
      return sendPage(reply, 400, renderEmailPage(context, form.email, { kind: 'error', text: messages.invalidEmail }));
    }

    const retryAfterSeconds = await countEmail(request);
    if (retryAfterSeconds !== undefined) {
      const text = insertDuration(messages.tooManyEmails, language, Math.ceil(retryAfterSeconds / 60));
      // A refused resend leaves the last code valid, so its field stays.
      const renderPage = form.resend ? renderCodePage : renderEmailPage;
      reply.header('retry-after', retryAfterSeconds);
      return sendPage(reply, 429, renderPage(context, email, { kind: 'warning', text }));
    }

    await database.delete(verifications).where(lt(verifications.expiresAt, sql`now() - interval '1 hour'`));
    const code = await auth.createCode(email);
    try {
      await mailer.sendEmail(createCodeEmail(context, email, code));
    } catch (error) {
      // An SMTP error message can quote the recipient, which does not belong in a log.
      const { code: errorCode, responseCode } = Object(error);
      request.log.error({ errorCode, responseCode }, 'sign-in email was not sent');
      return sendPage(reply, 502, renderEmailPage(context, email, { kind: 'warning', text: messages.sendFailed }));
    }
    const notice: Notice | undefined = form.resend && { kind: 'success', text: messages.resentCode };
    return sendPage(reply, 200, renderCodePage(context, email, notice));
  });

  app.post(VERIFY_CODE_PATH, ROUTE_OPTIONS, async (request, reply) => {
    const context = await getPageContext(request);
    const { messages, oauthQuery } = context;
    const form = formSchema.parse(request.body);
    const email = parseEmail(form.email);
    if (!email) return sendPage(reply, 400, renderRestartPage(context));
    const code = parseCode(form.code);
    if (!code) {
      const notice: Notice = { kind: 'error', text: messages.incompleteCode };
      return sendPage(reply, 400, renderCodePage(context, email, notice, form.code));
    }

    const result = await auth.redeemCode({ email, code, oauthQuery });
    if ('redirectUrl' in result) return reply.header('cache-control', 'no-store').redirect(result.redirectUrl, 303);
    switch (result.failure) {
      case 'wrongCode':
        return sendPage(reply, 400, renderCodePage(context, email, { kind: 'error', text: messages.wrongCode }));
      case 'expiredPage':
        return sendPage(reply, 400, renderRestartPage(context));
      default:
        return sendPage(reply, 400, renderResendPage(context, email, messages[result.failure]));
    }
  });
}
