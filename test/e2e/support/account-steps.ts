import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { type ApiClient, createApiClient } from '../../support/api-client';
import type { PreviewApp } from './preview-app';

export function createEmailAddress(): string {
  return `ada.${randomUUID().slice(0, 6)}@example.com`;
}

/** Returns the code in the development server's newest email to `email`. */
export async function readCode(apiUrl: string, email: string): Promise<string> {
  const code = /class="code"[^>]*>\s*(\d{6})/.exec(await (await fetch(`${apiUrl}/dev/inbox/${email}`)).text())?.[1];
  if (!code) throw new Error(`No email to ${email} contains a code`);
  return code;
}

/** Presses the control named `controlName` and returns the hosted page that it opens. */
export async function openHostedPage(app: PreviewApp, controlName: string): Promise<Page> {
  const [page] = await Promise.all([app.page.waitForEvent('popup'), app.pressControl(controlName)]);
  await page.locator('input[type=email]').waitFor();
  return page;
}

/** Fills the visible field of the hosted page and presses its main button. */
export async function submitField(page: Page, name: 'email' | 'code', value: string): Promise<void> {
  await page.locator(`label input[name=${name}]`).fill(value);
  await page.locator('button.primary').click({ noWaitAfter: true });
}

export async function signInThroughPage(app: PreviewApp, controlName: string, email: string): Promise<void> {
  const page = await openHostedPage(app, controlName);
  await submitField(page, 'email', email);
  await page.locator('input[name=code]').waitFor();
  await submitField(page, 'code', await readCode(app.apiUrl, email));
}

/** Opens the Account tab and signs in. */
export async function signInFromAccount(app: PreviewApp, email = createEmailAddress()): Promise<void> {
  await app.pressControl(app.t('common.tabs.Account'));
  await signInThroughPage(app, app.t('account.signIn'), email);
  await app.waitForText(email);
}

/** Returns a client with the app's install id and, if it is signed in, its token. */
export async function createAppClient(app: PreviewApp): Promise<ApiClient & { token: string | undefined }> {
  const readItem = (key: string): Promise<string | undefined> =>
    app.page.evaluate((name) => localStorage.getItem(`secure:${name}`) ?? undefined, key);
  const [installId, token] = await Promise.all([readItem('install-id'), readItem('access-token')]);
  if (!installId) throw new Error('The app has stored no install id');
  return { ...createApiClient(app.apiUrl, { installId, token }), token };
}
