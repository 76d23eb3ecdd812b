import { DAILY_LIMITS, type Tier } from '@pixmill/contract/quota';

import { PRO_TEST_EMAIL } from '../../../dev/server/test-logins';
import {
  createAppClient,
  createEmailAddress,
  openHostedPage,
  readCode,
  signInFromAccount,
  submitField,
} from '../../e2e/support/account-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import { revokeToken } from '../../support/sign-in';
import type { Scenario, ScenarioContext } from '../scenario';

const LONG_EMAIL_PREFIX = 'maximiliane.schwarzenberg-lichtenstein.';

/** Makes the server's quota responses report `remainingUnits`, which spares the tasks that would use the rest. */
async function setRemainingUnits(app: PreviewApp, remainingUnits: number): Promise<void> {
  await app.page.route(`${app.apiUrl}/quota`, async (route) => {
    const response = await route.fetch();
    const quota = (await response.json()) as { tier: Tier };
    await route.fulfill({ response, json: { ...quota, usedToday: DAILY_LIMITS[quota.tier] - remainingUnits } });
  });
}

async function exceedQuota({ app, samples }: ScenarioContext, remainingUnits: number): Promise<void> {
  await setRemainingUnits(app, remainingUnits);
  await app.openLink('app://tool/convert');
  await app.pickFiles(app.t('picker.sources.library'), samples.getPhotos(3));
  await app.findControl(app.t('picker.add'));
  await app.page.getByTestId('submit').click();
  await app.findControl(app.t('common.close'));
}

async function waitForToastToHide(app: PreviewApp): Promise<void> {
  await app.page.waitForTimeout(3000);
}

export const scenarios: Scenario[] = [
  {
    name: 'sign-in',
    async run({ app, captureScreen }) {
      await app.pressControl(app.t('common.tabs.Account'));
      await app.waitForText(app.t('account.ofLimit', { limit: 30 }));
      await captureScreen('sign-in');
      await (await openHostedPage(app, app.t('account.signIn'))).close();
      await app.waitForText(app.t('account.outcomes.signInCancelled'));
      await captureScreen('sign-in-cancelled');
      await app.pressControl(app.t('common.tabs.History'));
      await app.setOffline(true);
      await app.pressControl(app.t('common.tabs.Account'));
      await captureScreen('sign-in-offline');
    },
  },
  {
    name: 'free',
    async run({ app, captureScreen }) {
      await setRemainingUnits(app, 72);
      await signInFromAccount(app);
      await waitForToastToHide(app);
      await captureScreen('account-free');
      await app.pressControl(app.t('account.subscribe'));
      await app.page.evaluate(() => window.pixmillPreview.billing.setPurchaseOutcome('refuse'));
      await app.waitForText('$4.99');
      await captureScreen('paywall-signed-in');
      await app.pressControl(app.t('account.subscribe'));
      await app.getText(app.t('account.outcomes.purchaseRefused')).scrollIntoViewIfNeeded();
      await captureScreen('paywall-refused');
      await app.page.evaluate(() => window.pixmillPreview.billing.setPurchaseOutcome('grant'));
      await app.pressControl(app.t('account.subscribe'));
      await app.findControl(app.t('account.manage'));
      await captureScreen('account-subscribed');
      await waitForToastToHide(app);
      await app.pressControl(app.t('account.delete'));
      await captureScreen('account-delete');
    },
  },
  {
    name: 'pro',
    async run(context) {
      const { app, captureScreen } = context;
      await signInFromAccount(app, PRO_TEST_EMAIL);
      await waitForToastToHide(app);
      await app.pressControl(app.t('account.manage'));
      await captureScreen('account-manage');
      await app.pressControl(app.t('common.done'));
      await exceedQuota(context, 0);
      await captureScreen('paywall-subscriber');
    },
  },
  {
    name: 'session',
    async run({ app, captureScreen }) {
      await signInFromAccount(app, LONG_EMAIL_PREFIX + createEmailAddress());
      await waitForToastToHide(app);
      await app.setOffline(true);
      await app.waitForText(app.t('common.noConnection'));
      await captureScreen('account-offline', { ignoredRules: ['split-word'] });
      await revokeToken(app.apiUrl, (await createAppClient(app)).token ?? '');
      await app.setOffline(false);
      await app.waitForText(app.t('account.sessionEnded'));
      await captureScreen('sign-in-session-ended');
    },
  },
  {
    name: 'paywall',
    async run(context) {
      const { app, captureScreen } = context;
      await exceedQuota(context, 2);
      await app.waitForText('$4.99');
      await captureScreen('paywall');
      await app.setOffline(true);
      await app.getText(app.t('common.noConnection')).scrollIntoViewIfNeeded();
      await captureScreen('paywall-offline');
    },
  },
  {
    name: 'no-store',
    async run(context) {
      const { app, captureScreen } = context;
      await app.page.evaluate(() => window.pixmillPreview.billing.setPlans([]));
      await exceedQuota(context, 0);
      await app.waitForText(app.t('paywall.noStoreTitle'));
      await captureScreen('paywall-no-store');
    },
  },
  {
    name: 'hosted-page',
    async run({ app, captureScreen }) {
      const { page, apiUrl } = app;
      const email = createEmailAddress();
      await app.pressControl(app.t('common.tabs.Account'));
      const popup = await openHostedPage(app, app.t('account.signIn'));
      // The checks inject a script, which the page's policy forbids, and they start at #root.
      await (await page.context().newCDPSession(page)).send('Page.setBypassCSP', { enabled: true });
      await page.goto(popup.url());
      await popup.close();

      async function capturePage(name: string, action: () => Promise<unknown>): Promise<void> {
        await Promise.all([page.waitForEvent('load'), action()]);
        await page.evaluate(() => document.body.setAttribute('id', 'root'));
        await captureScreen(name);
      }

      await capturePage('hosted-email', () => page.reload());
      await capturePage('hosted-email-invalid', () => submitField(page, 'email', 'ada@example'));
      await capturePage('hosted-code', () => submitField(page, 'email', email));
      await capturePage('hosted-code-resent', () => page.locator('button[name=resend]').click());
      const wrongCode = (await readCode(apiUrl, email)) === '000000' ? '111111' : '000000';
      await capturePage('hosted-code-wrong', () => submitField(page, 'code', wrongCode));
      for (let index = 0; index < 4; index++) {
        await Promise.all([page.waitForEvent('load'), submitField(page, 'code', wrongCode)]);
      }
      await capturePage('hosted-too-many-attempts', () => submitField(page, 'code', wrongCode));
      await capturePage('hosted-restart', () => page.goto(`${apiUrl}/sign-in`));
      await capturePage('sign-in-email', () => page.goto(`${apiUrl}/dev/inbox/${email}`));
    },
  },
];
