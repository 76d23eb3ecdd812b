import { isRtlLanguage, type Language } from '@pixmill/contract/languages';
import type { Browser } from 'playwright-core';

import type { Permission } from '../../../dev/preview/src/preview-controls';
import { createTranslator } from './create-translator';
import { encodeInputSources, type InputSource } from './input-source';
import { PreviewApp } from './preview-app';
import type { EnvironmentUrls } from './start-environment';

const ACTION_TIMEOUT_MS = 45_000;
/** A development server bundles on the first request. */
const NAVIGATION_TIMEOUT_MS = 180_000;

export interface LaunchOptions {
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  /** The device's language. */
  language?: Language;
  fontScale?: number;
  safeAreaInsets?: { top: number; bottom: number };
  /** Enters airplane mode as soon as the app has loaded. */
  isOffline?: boolean;
  deniedPermissions?: Permission[];
  /** The link that launches the app, such as `app://tool/resize`. */
  launchUrl?: string;
  /** The files whose share launches the app. */
  sharedFiles?: InputSource[];
  /** Replaces the real server, for example with the API stand-in. */
  apiUrl?: string;
}

/** Starts a fresh installation of the app. The caller closes `app.page.context()`. */
export async function launchApp(browser: Browser, urls: EnvironmentUrls, options: LaunchOptions): Promise<PreviewApp> {
  const { language = 'en', apiUrl = urls.apiUrl, fontScale, safeAreaInsets } = options;
  const context = await browser.newContext({
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.deviceScaleFactor,
    colorScheme: options.colorScheme,
    locale: language === 'en' ? 'en-US' : language,
    reducedMotion: 'reduce',
    acceptDownloads: false,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  const app = new PreviewApp(page, await createTranslator(language), apiUrl, urls.previewUrl);

  // Without this, a development server reloads the page under test whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  if (safeAreaInsets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  }
  await page.addInitScript(
    ({ url, files, deniedPermissions, layoutDirection }) => {
      window.pixmillLaunch = { deniedPermissions };
      if (window !== window.top || sessionStorage.getItem('hasLaunched')) return;
      sessionStorage.setItem('hasLaunched', 'true');
      localStorage.setItem('preview:layoutDirection', layoutDirection);
      window.pixmillLaunch.url = url;
      window.pixmillLaunch.files = files?.map(
        ({ name, base64 }) => new File([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))], name),
      );
    },
    {
      url: options.launchUrl,
      files: options.sharedFiles && (await encodeInputSources(options.sharedFiles)),
      deniedPermissions: options.deniedPermissions,
      layoutDirection: isRtlLanguage(language) ? 'rtl' : 'ltr',
    },
  );

  const query = new URLSearchParams({ apiUrl, ...(fontScale && { fontScale: String(fontScale) }) });
  await page.goto(`${urls.previewUrl}/?${query}`);
  await app.waitUntilReady();
  if (options.isOffline) await app.setOffline(true);
  return app;
}
