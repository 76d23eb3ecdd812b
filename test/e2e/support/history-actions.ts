import type { ServerTool } from '@pixmill/contract/tools';

import type { InputSource } from './input-source';
import type { PreviewApp } from './preview-app';

/** Runs `tool` on `sources` with its default options, from Home and back to Home. */
export async function runTool(app: PreviewApp, tool: ServerTool, sources: InputSource[]): Promise<void> {
  await app.pressControl(app.t(`tools.${tool}.name`));
  await app.pickFiles(app.t('picker.sources.library'), sources);
  await app.findControl(app.t('picker.add'));
  await app.page.getByTestId('submit').click();
  await app.findControl(app.t('result.share'));
  await app.pressControl(app.t('common.back'));
  await app.page.getByTestId('submit').waitFor();
  await app.pressControl(app.t('common.back'));
}

/** Drags the first row of History toward the start side, which reveals its Delete button. */
export async function swipeHistoryRow(app: PreviewApp): Promise<void> {
  const row = app.page.getByTestId('history-row').first();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The first history row is not visible');
  const isRtl = await row.evaluate((element) => getComputedStyle(element).direction === 'rtl');
  const { mouse } = app.page;
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + (isRtl ? 120 : -120), box.y + box.height / 2, { steps: 12 });
  await mouse.up();
}
