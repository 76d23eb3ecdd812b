import path from 'node:path';

import axe from 'axe-core';
import type { Page } from 'playwright-core';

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

/** Returns the screen's clipped or overflowing text, small touch targets, low contrast and unlabelled controls. */
export async function checkScreen(page: Page): Promise<Problem[]> {
  if (await page.evaluate(() => window.findLayoutProblems === undefined)) {
    await page.addScriptTag({ content: axe.source });
    await page.addScriptTag({ path: path.join(import.meta.dirname, 'find-layout-problems.js') });
  }
  return page.evaluate(async (rules) => {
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
}
