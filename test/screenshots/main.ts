import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { launchBrowser } from '../e2e/support/launch-browser';
import { startEnvironment } from '../e2e/support/start-environment';
import { type CheckedScreenshot, runScenario } from './run-scenario';
import { createSamples } from './samples';
import type { Scenario } from './scenario';
import { VARIANTS } from './variants';
import { writeContactSheets } from './write-contact-sheets';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');
const CONCURRENCY = Math.ceil(availableParallelism() / 2);
/** An ellipsis is intended for file names and prompts, so it is reported without failing the run. */
const WARNING_RULES = ['truncated-text'];
const USAGE = `Usage: npm run screenshots -- --output-directory DIR [options]
  --filter REGEXP         Run the scenarios whose "<file>/<name>" matches
  --variants LIST         Comma-separated; default: ${Object.keys(VARIANTS).join(',')}
  --corpus-directory DIR  Use the photos in DIR/camera instead of generated pictures`;

async function loadScenarios(filter: RegExp): Promise<Scenario[]> {
  const matches: Scenario[] = [];
  for (const fileName of (await readdir(SCENARIO_DIRECTORY)).sort()) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const { scenarios = [] } = (await import(fileUrl.href)) as { scenarios?: Scenario[] };
    matches.push(...scenarios.filter(({ name }) => filter.test(`${path.parse(fileName).name}/${name}`)));
  }
  return matches;
}

function exitWithUsage(message: string): never {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

function printProblems({ variant, name, problems }: CheckedScreenshot): void {
  console.log(`${variant}/${name}.png`);
  for (const line of new Set(problems.map(({ rule, detail }) => `  ${rule}: ${detail}`))) console.log(line);
}

const { values } = parseArgs({
  options: {
    'output-directory': { type: 'string' },
    'corpus-directory': { type: 'string' },
    filter: { type: 'string', default: '' },
    variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
  },
});
const outputDirectory = values['output-directory'] ?? exitWithUsage('--output-directory is required');
const variants = values.variants.split(',');
const unknownVariant = variants.find((variant) => !Object.hasOwn(VARIANTS, variant));
if (unknownVariant !== undefined) exitWithUsage(`Unknown variant "${unknownVariant}"`);
const scenarios = await loadScenarios(new RegExp(values.filter));
if (scenarios.length === 0) exitWithUsage(`No scenario matches --filter "${values.filter}"`);

const { stop, ...urls } = await startEnvironment();
const workDirectory = await mkdtemp(path.join(tmpdir(), 'pixmill-samples-'));
const browser = await launchBrowser();
const screenshots: CheckedScreenshot[] = [];
try {
  const samples = await createSamples(workDirectory, values['corpus-directory']);
  const environment = { browser, urls, samples, outputDirectory };
  const limit = pLimit(CONCURRENCY);
  const runs = variants.flatMap((variant) =>
    scenarios.map((scenario) =>
      limit(async () => {
        const captured = await runScenario(environment, scenario, variant);
        captured.forEach(printProblems);
        return captured;
      }),
    ),
  );
  screenshots.push(...(await Promise.all(runs)).flat());
} finally {
  await browser.close();
  await stop();
  await rm(workDirectory, { recursive: true, force: true });
}

const sheetPaths = await writeContactSheets(screenshots, outputDirectory);
const errors = screenshots.flatMap(({ problems }) => problems).filter(({ rule }) => !WARNING_RULES.includes(rule));
console.log(`${screenshots.length} screenshots, ${errors.length} problems. Contact sheets:\n${sheetPaths.join('\n')}`);
process.exitCode = errors.length > 0 ? 1 : 0;
