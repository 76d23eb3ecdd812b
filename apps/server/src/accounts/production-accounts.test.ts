import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { formatFakeReceipt } from '../../../../dev/billing/fake-receipt';
import { FREE_TEST_EMAIL, PRO_TEST_EMAIL } from '../../../../dev/server/test-logins';
import { createApiClient } from '../../../../test/support/api-client';
import { createProductionEnvironment, type ServerProcess, spawnServer } from '../../../../test/support/server-process';
import { signIn, startSignIn } from '../../../../test/support/sign-in';
import { createTestDeployment, type TestDeployment } from '../../../../test/support/test-server';
import { createSmtpMailer } from './mailer';
import { users } from './schema';

const PRODUCTION_ENTRY_POINT = ['--import', 'tsx', 'apps/server/src/main.ts'];

const messages: string[] = [];
const mailbox = { getCode: () => /^Subject: (\d{6}) /m.exec(messages.at(-1) ?? '')?.[1] ?? '' };
/** Requires a password and, like a real mail server, cannot deliver to the reserved .test domain. */
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'smtp-password' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) => done(address.endsWith('.test') ? new Error('Unknown domain') : null),
  onData: (stream, _session, done) =>
    void text(stream).then((message) => {
      messages.push(message);
      done();
    }),
});
let smtpPort: number;
let deployment: TestDeployment;
let environment: NodeJS.ProcessEnv;
let server: ServerProcess;
let url: string;

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  smtpPort = (smtpServer.server.address() as AddressInfo).port;
  deployment = await createTestDeployment();
  environment = {
    ...createProductionEnvironment(deployment),
    RUN_WORKER: 'false',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_USER: 'pixmill',
    SMTP_PASSWORD: 'smtp-password',
    SMTP_FROM: 'Pixmill <hello@example.com>',
  };
  server = spawnServer(PRODUCTION_ENTRY_POINT, environment);
  url = (await server.waitForStart()).url ?? '';
});

afterAll(async () => {
  server.sendSignal('SIGTERM');
  await server.exited;
  await new Promise<void>((resolve) => smtpServer.close(resolve));
  await deployment.stop();
});

describe('the production server', () => {
  it('signs in with a code that it sends over SMTP', async () => {
    const token = await signIn(url, mailbox, 'ada@example.com');

    expect((await createApiClient(url, { token }).getQuota()).dailyLimit).toBe(100);
    expect(messages.at(-1)).toMatch(/^From: Pixmill <hello@example.com>\r\nTo: ada@example.com\r$/m);
  });

  it.each([FREE_TEST_EMAIL, PRO_TEST_EMAIL])('does not accept the test login %s', async (email) => {
    const flow = await startSignIn(url);

    expect((await flow.sendCode(email)).status).toBe(502);
    expect((await fetch(`${url}/dev/inbox/${email}`)).status).toBe(404);
    expect((await deployment.database.select().from(users)).map((user) => user.email)).not.toContain(email);
  });

  it('does not accept a fake receipt', async () => {
    const client = createApiClient(url, { token: await signIn(url, mailbox, 'grace@example.com') });
    const receipt = formatFakeReceipt({ subscriptionId: 'a', expiresAt: new Date('2100-01-01') });

    expect((await client.send('POST', '/me/purchases', { receipt })).status).toBe(400);
    expect((await client.getQuota()).dailyLimit).toBe(100);
  });

  it.each(['http://localhost:8081/sign-in-callback.html', 'exp://192.168.1.2:8081/--/sign-in'])(
    'does not accept the development redirect URI %s',
    async (redirectUri) => {
      const { pageUrl } = await startSignIn(url, { redirect_uri: redirectUri });

      expect(pageUrl.searchParams.get('error')).toBe('invalid_redirect');
    },
  );

  it('refuses to start without SMTP settings and a secret', async () => {
    const incompleteEnvironment = {
      ...environment,
      AUTH_SECRET: undefined,
      SMTP_HOST: undefined,
      SMTP_FROM: undefined,
    };

    const { exitCode, stderr } = await spawnServer(PRODUCTION_ENTRY_POINT, incompleteEnvironment).exited;

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/AUTH_SECRET.*SMTP_HOST.*SMTP_FROM/);
  });
});

it('sends no email in cleartext if the mail server does not offer STARTTLS', async () => {
  const mailer = createSmtpMailer({ host: '127.0.0.1', port: smtpPort, security: 'starttls', from: 'a@example.com' });

  await expect(mailer.sendEmail({ to: 'b@example.com', subject: '', text: '', html: '' })).rejects.toMatchObject({
    code: 'ETLS',
  });
});
