import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { launchApp } from '../e2e/support/launch-app';
import type { EnvironmentUrls } from '../e2e/support/start-environment';
import { checkScreen, type Problem } from './check-screen';
import type { Samples } from './samples';
import type { Scenario, ScenarioContext } from './scenario';
import { VARIANTS } from './variants';
import type { Screenshot } from './write-contact-sheets';

const STABILITY_INTERVAL_MS = 250;
/** A spinner or a playing video never becomes stable. */
const MAX_STABILITY_ATTEMPTS = 5;

export interface CheckedScreenshot extends Screenshot {
  problems: Problem[];
}

export interface ScenarioEnvironment {
  browser: Browser;
  urls: EnvironmentUrls;
  samples: Samples;
  outputDirectory: string;
}

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot({ type: 'jpeg', quality: 30, scale: 'css' });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return page.screenshot();
}

/** Runs `scenario` in one variant. A failure is returned as a screenshot with a `scenario-failed` problem. */
export async function runScenario(
  { browser, urls, samples, outputDirectory }: ScenarioEnvironment,
  scenario: Scenario,
  variant: string,
): Promise<CheckedScreenshot[]> {
  const screenshots: CheckedScreenshot[] = [];
  const app = await launchApp(browser, urls, { ...VARIANTS[variant], ...scenario.launchOptions });
  await mkdir(path.join(outputDirectory, variant), { recursive: true });

  async function saveScreenshot(name: string, findProblems: () => Promise<Problem[]>): Promise<void> {
    const filePath = path.join(outputDirectory, variant, `${name}.png`);
    await writeFile(filePath, await takeStableScreenshot(app.page));
    const pageErrors = app.pageErrors.splice(0).map((detail) => ({ rule: 'page-error', detail }));
    screenshots.push({ name, variant, filePath, problems: [...pageErrors, ...(await findProblems())] });
  }

  const captureScreen: ScenarioContext['captureScreen'] = (name, options) =>
    saveScreenshot(name, async () =>
      (await checkScreen(app.page)).filter(({ rule }) => !options?.ignoredRules.includes(rule)),
    );

  try {
    await scenario.run({ app, samples, captureScreen });
  } catch (error) {
    await saveScreenshot(`${scenario.name}-failed`, async () => [{ rule: 'scenario-failed', detail: String(error) }]);
  } finally {
    await app.page.context().close();
  }
  return screenshots;
}
