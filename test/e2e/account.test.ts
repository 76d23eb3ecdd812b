import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { revokeToken } from '../support/sign-in';
import { spendUnits } from '../support/spend-units';
import {
  createAppClient,
  createEmailAddress,
  openHostedPage,
  readCode,
  signInFromAccount,
  signInThroughPage,
  submitField,
} from './support/account-steps';
import { openApp } from './support/open-app';
import type { PreviewApp } from './support/preview-app';

async function pickImages(app: PreviewApp, imageCount: number): Promise<void> {
  await app.pressControl('Convert');
  await app.pickFiles('Photos', Array(imageCount).fill(getFixturePath('quadrants.png')));
  await app.waitForText(`${imageCount} of 20`);
}

/** Converts images and restarts the app, which returns to Home. */
async function convertImages(app: PreviewApp, imageCount: number): Promise<void> {
  await pickImages(app, imageCount);
  await app.pressControl('Convert to JPG');
  await app.findControl('Save to Files');
  await app.restartApp();
}

async function waitForChip(app: PreviewApp, text: string): Promise<void> {
  await app.pressControl('Tools');
  await app.waitForText(new RegExp(`^${text}$`));
}

it('acceptance 11: signing in with 10 units used leaves 90', async () => {
  const app = await openApp();
  const email = createEmailAddress();
  await convertImages(app, 10);
  await waitForChip(app, '20 left today');

  await app.pressControl('Account');
  const page = await openHostedPage(app, 'Sign in');
  await submitField(page, 'email', ` ${email.toUpperCase()} `);
  await page.getByText('Check your email').waitFor();
  await submitField(page, 'code', await readCode(app.apiUrl, email));
  await app.waitForText(email);

  await waitForChip(app, '90 left today');
});

it('subscribes from the Paywall after sign-in, returns to the form, and lowers the limit on expiry', async () => {
  const app = await openApp();
  await app.waitForText('30 left today');
  await spendUnits(await createAppClient(app), 25);
  await app.restartApp();
  await pickImages(app, 6);
  await app.pressControl('Convert to JPG');
  await app.waitForText('This takes 6 units and you have 5 left.');

  await signInThroughPage(app, 'Sign in and subscribe', createEmailAddress());

  await app.waitForText('6 of 20');
  await app.pressControl('Back');
  await waitForChip(app, '975 left today');
  await app.page.evaluate(() => window.pixmillPreview.billing.expireSubscription());
  await app.pressControl('Account');
  await app.waitForText('Ended on');
  await waitForChip(app, '75 left today');
});

it('returns from the Paywall to the form when signing in frees enough units', async () => {
  const app = await openApp();
  await app.waitForText('30 left today');
  await spendUnits(await createAppClient(app), 30);
  await app.restartApp();
  await pickImages(app, 1);
  await app.pressControl('Convert to JPG');

  await signInThroughPage(app, 'Sign in for 100 a day', createEmailAddress());

  await app.waitForText('1 of 20');
  await app.pressControl('Convert to JPG');
  await app.findControl('Save to Files');
});

it('revokes the token at sign-out, and keeps History through sign-out and account deletion', async () => {
  const app = await openApp();
  const email = createEmailAddress();
  await convertImages(app, 1);
  await signInFromAccount(app, email);
  const firstSession = await createAppClient(app);

  await app.pressControl('Sign out');
  await expect.poll(async () => (await firstSession.send('GET', '/me')).status).toBe(401);
  await waitForChip(app, '29 left today');

  await signInFromAccount(app, email);
  const secondSession = await createAppClient(app);
  const storagePaths = await app.listStoragePaths();
  await app.pressControl('Delete account');
  await app.waitForText('Delete your account?');
  expect((await secondSession.send('GET', '/me')).status).toBe(200);
  await app.pressControl('Delete account');
  await app.waitForText('Your account was deleted');

  expect((await secondSession.send('GET', '/me')).status).toBe(401);
  expect((await createAppClient(app)).token).toBeUndefined();
  expect(await app.listStoragePaths()).toEqual(storagePaths);
  await app.pressControl('History');
  await app.waitForText('1 file');
});

it('stays signed in after a restart, and reverts to the anonymous tier after a 401', async () => {
  const app = await openApp();
  await signInFromAccount(app);
  await app.restartApp();
  await app.waitForText('100 left today');

  await revokeToken(app.apiUrl, (await createAppClient(app)).token ?? '');
  await app.pressControl('Account');

  await app.waitForText('You were signed out');
  expect((await createAppClient(app)).token).toBeUndefined();
  await waitForChip(app, '30 left today');
});
