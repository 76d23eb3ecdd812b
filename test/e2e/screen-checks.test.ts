import { expect, it } from 'vitest';

import { checkScreen } from '../screenshots/check-screen';
import { openApp } from './support/open-app';

const FAULTY_SCREEN = `<div style="width: 300px; background: #fff; color: #000; font: 16px sans-serif">
  <div style="width: 60px; overflow: hidden; white-space: nowrap">A clipped sentence</div>
  <div style="height: 10px; background: #eee"><div>Taller than its card</div></div>
  <div style="width: 60px; margin-top: 20px; overflow-wrap: break-word">Bildbearbeitung</div>
  <div style="color: #bbb">Pale text</div>
  <div>picker.missingKey</div>
  <div>editor.png</div>
  <div role="button" aria-label="Small" style="width: 30px; height: 30px"></div>
  <div role="button" style="width: 44px; height: 44px"></div>
</div>`;

it('reports each kind of fault that the screenshot run checks for', async () => {
  const { page } = await openApp();
  await page.evaluate((html) => {
    document.querySelector('#root')?.remove();
    document.body.insertAdjacentHTML('afterbegin', `<div id="root">${html}</div>`);
  }, FAULTY_SCREEN);

  const problems = await checkScreen(page);

  expect(problems.map(({ rule }) => rule).sort()).toEqual([
    'aria-command-name',
    'clipped-text',
    'color-contrast',
    'overflow',
    'small-target',
    'split-word',
    'untranslated-text',
  ]);
});
