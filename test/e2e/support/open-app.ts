import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';

import { launchApp, type LaunchOptions } from './launch-app';
import { launchBrowser } from './launch-browser';
import type { PreviewApp } from './preview-app';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

/** Opens a fresh installation of the app for the current test, which fails if the page throws. */
export async function openApp(options: LaunchOptions = {}): Promise<PreviewApp> {
  const app = await launchApp(browser, inject('environmentUrls'), options);
  onTestFinished(async () => {
    await app.page.context().close();
    expect(app.pageErrors).toEqual([]);
  });
  return app;
}
