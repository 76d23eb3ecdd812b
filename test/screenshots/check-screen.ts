import path from 'node:path';

import { INPUT_FORMATS, OUTPUT_FORMATS } from '@pixmill/contract/formats';
import axe from 'axe-core';
import type { Page } from 'playwright-core';

import englishStrings from '../../apps/mobile/src/i18n/locales/en.json';

export interface Problem {
  rule: string;
  detail: string;
}

declare global {
  interface Window {
    axe: typeof axe;
    findLayoutProblems?: () => Problem[];
  }
}

const AXE_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
];

const FILE_EXTENSION_PATTERN = `(${[...INPUT_FORMATS, ...OUTPUT_FORMATS].join('|')})\\b`;
/** Matches a translation key that is not a file name, or a placeholder that received no value. */
const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${Object.keys(englishStrings).join('|')})\\.(?!${FILE_EXTENSION_PATTERN})[a-zA-Z][\\w.]+|\\{\\{.*?\\}\\}`,
  'g',
);

async function findUntranslatedText(page: Page): Promise<Problem[]> {
  const text = await page.locator('#root').ariaSnapshot();
  return [...text.matchAll(UNTRANSLATED_PATTERN)].map(([detail]) => ({ rule: 'untranslated-text', detail }));
}

/** Returns the screen's untranslated, clipped or overflowing text, small touch targets, low contrast and unlabelled controls. */
export async function checkScreen(page: Page): Promise<Problem[]> {
  if (await page.evaluate(() => window.findLayoutProblems === undefined)) {
    await page.addScriptTag({ content: axe.source });
    await page.addScriptTag({ path: path.join(import.meta.dirname, 'find-layout-problems.js') });
  }
  const problems = await page.evaluate(async (rules) => {
    const { violations } = await window.axe.run('#root', { runOnly: rules, resultTypes: ['violations'] });
    const accessibilityProblems = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => {
        const text = document.querySelector(String(node.target[0]))?.textContent;
        const detail = id === 'color-contrast' ? `"${text}" ${node.any[0]?.message}` : node.html;
        return { rule: id, detail: detail.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200) };
      }),
    );
    return [...(window.findLayoutProblems?.() ?? []), ...accessibilityProblems];
  }, AXE_RULES);
  return [...problems, ...(await findUntranslatedText(page))];
}
