import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';
import type { Point } from './model/geometry';

type TouchEventName = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp';

async function pressControl(name: string, role: 'button' | 'tab' | 'radio' | 'switch' = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** `fireGestureHandler` sends no touch events, so this calls the gesture's callback. */
function fireTouch(testId: string, eventName: TouchEventName, point: Point): void {
  const { handlers } = getByGestureTestId(testId) as unknown as {
    handlers: Record<TouchEventName, (event: object) => void>;
  };
  act(() => handlers[eventName]({ changedTouches: [{ id: 0, ...point }] }));
}

function drawLine(testId: string): void {
  fireTouch(testId, 'onTouchesDown', { x: 100, y: 100 });
  fireTouch(testId, 'onTouchesMove', { x: 200, y: 150 });
  fireTouch(testId, 'onTouchesUp', { x: 200, y: 150 });
}

async function renderEditor(): Promise<AppContext> {
  const context = await renderApp({ toolId: 'editor' });
  context.services.picker.selectNext([getFixturePath('quadrants.png')]);
  await pressControl('Photos');
  fireEvent(await screen.findByTestId('editor-canvas'), 'layout', {
    nativeEvent: { layout: { width: 376, height: 296 } },
  });
  return context;
}

async function placeNewSignature({ isKept }: { isKept: boolean }): Promise<void> {
  await pressControl('Sign', 'tab');
  await pressControl('New signature');
  await screen.findByTestId('signature-pad');
  drawLine('signature-pad');
  if (!isKept) await pressControl('Keep on this device', 'switch');
  await pressControl('Place signature');
}

it('updates the size while a crop handle is dragged', async () => {
  await renderEditor();

  fireTouch('editor-canvas', 'onTouchesDown', { x: 28, y: 28 });
  fireTouch('editor-canvas', 'onTouchesMove', { x: 48, y: 68 });

  expect(screen.getByText('Edited on this device · 300 × 200')).toBeOnTheScreen();
});

it('crops with the buttons, and undoes and redoes it', async () => {
  await renderEditor();
  await pressControl('Adjust with buttons', 'switch');

  await pressControl('Narrower');
  await pressControl('Undo');
  expect(screen.getByText(/320 × 240/)).toBeOnTheScreen();

  await pressControl('Redo');
  expect(screen.getByText(/307 × 240/)).toBeOnTheScreen();
});

it('does not render the picture again during a stroke', async () => {
  await renderEditor();
  await pressControl('Draw', 'tab');
  // React replaces the props object of a view each time its parent renders.
  const { props } = screen.getByTestId('editor-picture');

  fireTouch('editor-canvas', 'onTouchesDown', { x: 100, y: 100 });
  fireTouch('editor-canvas', 'onTouchesMove', { x: 200, y: 150 });
  expect(screen.getByTestId('editor-picture').props === props).toBe(true);

  fireTouch('editor-canvas', 'onTouchesUp', { x: 200, y: 150 });
  expect(screen.getByTestId('editor-picture').props === props).toBe(false);
});

it('adds text of several lines, edits it again and deletes it', async () => {
  await renderEditor();
  await pressControl('Text', 'tab');
  await pressControl('Add text');
  fireEvent.changeText(screen.getByPlaceholderText('Type here'), 'Hello\nनमस्ते');
  await pressControl('Done');

  await pressControl('Edit text');
  expect(screen.getByPlaceholderText('Type here')).toHaveDisplayValue('Hello\nनमस्ते');
  await pressControl('Green', 'radio');
  await pressControl('Done');
  expect(screen.getByText('Hello\nनमस्ते', { includeHiddenElements: true })).toHaveStyle({ color: '#30A46C' });

  await pressControl('Delete');
  expect(screen.queryByText('Hello\nनमस्ते', { includeHiddenElements: true })).toBeNull();
});

it('offers a kept signature until it is deleted', async () => {
  await renderEditor();
  await placeNewSignature({ isKept: true });
  await pressControl('Undo');
  expect(screen.getByLabelText('Use saved signature')).toBeOnTheScreen();

  await pressControl('Delete saved signature');
  await pressControl('Delete');

  expect(screen.queryByLabelText('Use saved signature')).toBeNull();
});

it('does not keep a signature when the switch is off', async () => {
  await renderEditor();

  await placeNewSignature({ isKept: false });
  await pressControl('Undo');

  expect(screen.queryByLabelText('Use saved signature')).toBeNull();
});

it('asks before leaving with edits, and deletes the session on Discard', async () => {
  const { services } = await renderEditor();
  await pressControl('Rotate right');

  await pressControl('Close');
  expect(await screen.findByText('Discard your edits?')).toBeOnTheScreen();
  await pressControl('Discard edits');

  await waitFor(async () => expect(await services.files.listDirectory('edit-sessions')).toEqual([]));
  expect(await services.editSessionRecords.listRecords()).toEqual([]);
});

it('adds an export to History for no units and opens its Result', async () => {
  const { services } = await renderEditor();
  await pressControl('1:1', 'radio');

  await pressControl('Export');

  expect(await screen.findByRole('button', { name: 'Save to Photos' })).toBeOnTheScreen();
  expect((await services.jobRecords.listRecords()).map(({ value }) => value)).toEqual([
    expect.stringMatching(/"tool":"editor".*"quotaUnits":0/),
  ]);
});

it('opens the output of a Result as a new session', async () => {
  await renderEditor();
  await pressControl('9:16', 'radio');
  await pressControl('Export');

  await pressControl('Edit');

  expect(await screen.findByText(/Edited on this device · 135 × 240/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('reports a failed capture, adds no job and keeps the edits', async () => {
  const { services } = await renderEditor();
  await pressControl('Draw', 'tab');
  drawLine('editor-canvas');

  await pressControl('Export');
  fireEvent(await screen.findByTestId('export-tile', { includeHiddenElements: true }), 'load', { nativeEvent: {} });

  expect(await screen.findByText(/couldn’t be exported at full size/)).toBeOnTheScreen();
  expect(await services.jobRecords.listRecords()).toEqual([]);
  expect(await services.editSessionRecords.listRecords()).toHaveLength(1);
});

it('explains a picture that the device cannot decode and offers the sources again', async () => {
  const { services } = await renderApp({ toolId: 'editor' });
  services.picker.selectNext([getFixturePath('quadrants.bmp')]);

  await pressControl('Photos');

  expect(await screen.findByText(/can’t open that photo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Files' })).toBeOnTheScreen();
});
