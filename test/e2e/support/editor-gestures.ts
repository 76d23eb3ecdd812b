import type { PreviewApp } from './preview-app';

/** Fractions of a box's width and height, from its top left. */
export type RelativePoint = [x: number, y: number];

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the box on the page of the displayed picture, or of the signature pad. */
export async function getBox(app: PreviewApp, testId: 'editor-picture' | 'signature-pad'): Promise<Box> {
  const locator = app.page.getByTestId(testId).last();
  // A trial action waits until no sheet is moving or covering the surface.
  const surface = testId === 'signature-pad' ? locator : app.page.getByTestId('editor-canvas').last();
  await surface.hover({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`testId ${testId} has no bounding box`);
  return box;
}

function toPagePoint(box: Box, [x, y]: RelativePoint): { x: number; y: number } {
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Moves one finger for each of `paths`, which have equal lengths, through its points. */
export async function dragFingers(app: PreviewApp, box: Box, ...paths: RelativePoint[][]): Promise<void> {
  const session = await app.page.context().newCDPSession(app.page);
  const frames = (paths[0] ?? []).map((_point, index) =>
    paths.map((path, id) => ({ id, ...toPagePoint(box, path[index] ?? [0, 0]) })),
  );
  for (const [index, touchPoints] of frames.entries()) {
    await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function createLine([fromX, fromY]: RelativePoint, [toX, toY]: RelativePoint, stepCount = 4): RelativePoint[] {
  return Array.from({ length: stepCount + 1 }, (_point, step) => [
    fromX + ((toX - fromX) * step) / stepCount,
    fromY + ((toY - fromY) * step) / stepCount,
  ]);
}

export async function dragOnPicture(app: PreviewApp, ...paths: RelativePoint[][]): Promise<void> {
  await dragFingers(app, await getBox(app, 'editor-picture'), ...paths);
}
