import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createApiClient } from '../../../../../test/support/api-client';
import { createMailbox } from '../../../../../test/support/mailbox';
import { signIn, type SignInFlow, startSignIn } from '../../../../../test/support/sign-in';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server';
import { rateLimits } from '../../http/schema';
import { createLogger } from '../../logger';
import { oauthAccessTokens, verifications } from '../schema';

const mailbox = createMailbox();
let server: TestServer;
let flow: SignInFlow;
let email: string;

beforeAll(async () => {
  server = await startTestServer({ worker: false, logger: createLogger('silent'), accounts: { mailer: mailbox } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  flow = await startSignIn(server.url);
  email = `${randomUUID()}@example.com`;
});

async function readAlert(response: Response): Promise<string | undefined> {
  return /role="alert">([^<]*)</.exec(await response.text())?.[1];
}

function getWrongCode(): string {
  return mailbox.getCode(email) === '000000' ? '111111' : '000000';
}

async function authorize(): Promise<Response> {
  await flow.sendCode(email);
  return flow.verifyCode(email, mailbox.getCode(email));
}

describe('the authorization code flow', () => {
  it('redirects to the app with a code and the state', async () => {
    expect((await authorize()).headers.get('location')).toMatch(/^pixmill:\/\/sign-in\?code=\w+&state=test-state&/);
  });

  it('issues a token for 365 days and no refresh token', async () => {
    const body = await (await flow.exchangeCode(await authorize())).json();

    expect(body).toMatchObject({ token_type: 'Bearer', expires_in: 31_536_000 });
    expect(body).not.toHaveProperty('refresh_token');
  });

  it('leaves no cookie in the browser', async () => {
    expect((await authorize()).headers.getSetCookie()).toEqual([]);
  });

  it('refuses an authorization code with the wrong verifier', async () => {
    const response = await flow.exchangeCode(await authorize(), { code_verifier: 'x'.repeat(43) });

    expect(await response.json()).toEqual({ error: expect.any(String), error_description: expect.any(String) });
  });

  it('refuses an authorization code the second time', async () => {
    const redirect = await authorize();
    await flow.exchangeCode(redirect);

    expect(await (await flow.exchangeCode(redirect)).json()).toMatchObject({ error: 'invalid_grant' });
  });

  it('shows the restart page for an unregistered redirect URI', async () => {
    const { pageUrl } = await startSignIn(server.url, { redirect_uri: 'otherapp://sign-in' });

    expect(pageUrl.origin).toBe(server.url);
    expect(await (await fetch(pageUrl)).text()).toContain('Let’s start again');
  });

  it('shows the restart page if the signed request was changed', async () => {
    await flow.sendCode(email);
    flow.pageUrl.searchParams.set('state', 'other-state');

    expect(await (await flow.verifyCode(email, mailbox.getCode(email))).text()).toContain('Let’s start again');
  });

  it('sends no email from an expired page', async () => {
    flow.pageUrl.searchParams.set('exp', '1');

    expect(await (await flow.sendCode(email)).text()).toContain('Let’s start again');
    expect(mailbox.emails.filter(({ to }) => to === email)).toEqual([]);
  });

  it.each(['email-otp/send-verification-otp', 'sign-in/email-otp', 'oauth2/register', 'sign-up/email'])(
    'does not expose better-auth’s %s',
    async (path) => expect((await fetch(`${server.url}/auth/${path}`, { method: 'POST' })).status).toBe(404),
  );

  it('stores neither the emailed code nor the token as text', async () => {
    const token = await signIn(server.url, mailbox, email);
    await flow.sendCode(email);

    const tokenRows = await server.database.select().from(oauthAccessTokens);
    const codeRows = await server.database.select().from(verifications);
    expect(tokenRows.map((row) => row.token)).not.toContain(token);
    expect(codeRows.map((row) => row.value)).not.toContain(`${mailbox.getCode(email)}:0`);
  });
});

describe('the email form', () => {
  it('signs in to one account whatever the letter case and the spaces', async () => {
    const firstToken = await signIn(server.url, mailbox, email);
    const typedEmail = ` ${email.toUpperCase()} `;
    await flow.sendCode(typedEmail);
    const response = await flow.exchangeCode(await flow.verifyCode(typedEmail, mailbox.getCode(email)));
    const { access_token: secondToken } = JSON.parse(await response.text());

    const [first, second] = await Promise.all(
      [firstToken, secondToken].map(async (token) =>
        (await createApiClient(server.url, { token }).send('GET', '/me')).json(),
      ),
    );
    expect(second).toEqual(first);
    expect(second).toMatchObject({ email });
  });

  it('returns an invalid address as text in its field', async () => {
    const page = await (await flow.sendCode('"><b>ada')).text();

    expect(page).toContain('value="&quot;&gt;&lt;b&gt;ada"');
    expect(page).toContain('Enter an email address like name@example.com.');
  });

  it('reports an email that could not be sent', async () => {
    mailbox.isFailing = true;
    onTestFinished(() => void (mailbox.isFailing = false));

    const response = await flow.sendCode(email);

    expect(response.status).toBe(502);
    expect(await readAlert(response)).toBe('We couldn’t send the email. Check the address and try again.');
  });
});

describe('the code form', () => {
  beforeEach(async () => void (await flow.sendCode(email)));

  it('reports a wrong code and then accepts the right one', async () => {
    expect(await readAlert(await flow.verifyCode(email, getWrongCode()))).toMatch(/^That code isn’t right/);
    expect((await flow.verifyCode(email, mailbox.getCode(email))).status).toBe(303);
  });

  it('does not count an incomplete code as an attempt', async () => {
    for (let index = 0; index < 6; index++) {
      expect(await readAlert(await flow.verifyCode(email, '123'))).toBe('Enter every digit of the code.');
    }

    expect((await flow.verifyCode(email, mailbox.getCode(email))).status).toBe(303);
  });

  it('refuses the right code after five wrong ones', async () => {
    for (let index = 0; index < 5; index++) await flow.verifyCode(email, getWrongCode());

    expect(await readAlert(await flow.verifyCode(email, mailbox.getCode(email)))).toMatch(/^Too many wrong codes/);
  });

  it('reports an expired code, also after other users have signed in', async () => {
    await server.database.update(verifications).set({ expiresAt: sql`now() - interval '1 minute'` });
    await signIn(server.url, mailbox, `other-${email}`);

    expect(await readAlert(await flow.verifyCode(email, mailbox.getCode(email)))).toMatch(/^That code has expired/);
  });

  it('confirms a resent code, which replaces the first', async () => {
    const firstCode = mailbox.getCode(email);

    expect(await readAlert(await flow.sendCode(email, { resend: 'true' }))).toMatch(/^We sent a new code/);
    expect((await flow.verifyCode(email, firstCode)).status).toBe(400);
    expect((await flow.verifyCode(email, mailbox.getCode(email))).status).toBe(303);
  });

  it('refuses a code that was already used', async () => {
    await flow.verifyCode(email, mailbox.getCode(email));

    expect((await flow.verifyCode(email, mailbox.getCode(email))).status).toBe(400);
  });
});

describe('the language and the theme', () => {
  it('follows the app before the browser', async () => {
    const { pageUrl } = await startSignIn(server.url, { ui_locales: 'ar', theme: 'dark' });

    const page = await (await fetch(pageUrl, { headers: { 'accept-language': 'de' } })).text();

    expect(page).toMatch(/lang="ar"\s+dir="rtl"\s+data-script="Arab"\s+data-theme="dark"/);
  });

  it('follows the browser if the app names no language', async () => {
    const page = await (await fetch(flow.pageUrl, { headers: { 'accept-language': 'xx,zh-TW;q=0.8' } })).text();

    expect(page).toContain('lang="zh-Hant"');
  });

  it('writes the email in the language of the page', async () => {
    await (await startSignIn(server.url, { ui_locales: 'fa' })).sendCode(email);

    expect(mailbox.emails.at(-1)?.html).toMatch(/lang="fa"[^]*dir="rtl"/);
  });

  it('serves every asset of the page itself', async () => {
    const page = await (await fetch(flow.pageUrl)).text();
    const paths = [...page.matchAll(/(?:href|src)="([^"#]+)"/g)].map(([, path]) => path);
    paths.push('/sign-in/assets/inter/files/inter-latin-wght-normal.woff2');

    const responses = await Promise.all(paths.map((path) => fetch(`${server.url}${path}`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });
});

describe('the email limits', () => {
  let limitedUrl: string;

  beforeAll(async () => {
    const accounts = { mailer: mailbox, emailsPerHour: { perIp: 3, perAddress: 2 } };
    ({ url: limitedUrl } = await server.startServer({ worker: false, accounts }));
  });
  beforeEach(async () => {
    await server.database.delete(rateLimits);
    flow = await startSignIn(limitedUrl);
  });

  it('refuses the fourth email of one IP address and says how long to wait', async () => {
    for (const name of ['a', 'b', 'c']) await flow.sendCode(name + email);

    const response = await flow.sendCode(email);

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
    expect(await readAlert(response)).toMatch(/^Too many codes were requested\. Try again in \d+ minutes\.$/);
  });

  it('refuses the third email to one address and keeps its last code valid', async () => {
    await flow.sendCode(email);
    await flow.sendCode(email.toUpperCase());

    expect((await flow.sendCode(email, { resend: 'true' })).status).toBe(429);
    expect((await flow.verifyCode(email, mailbox.getCode(email))).status).toBe(303);
  });
});
