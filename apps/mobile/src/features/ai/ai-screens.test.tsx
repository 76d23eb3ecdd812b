import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, pressButton, submitForm } from '../../../../../test/app/tool-actions';

const PROMPT_LABEL = 'Describe your picture';

async function typePrompt(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(PROMPT_LABEL), text);
}

function waitUntilSubmittable(): Promise<void> {
  return waitFor(() => expect(screen.getByTestId('submit')).toBeEnabled());
}

describe('Text to Image', () => {
  it('sends the trimmed prompt and the chosen shape', async () => {
    const app = await renderApp({ toolId: 'text_to_image' });
    await typePrompt('  A lighthouse ');
    fireEvent.press(screen.getByRole('radio', { name: 'Wide, 16:9' }));
    await waitUntilSubmittable();

    expect(await submitForm(app)).toEqual([
      { tool: 'text_to_image', options: { prompt: 'A lighthouse', aspect: '16:9' } },
    ]);
  });

  it('reports a short prompt only after the field has lost the focus', async () => {
    await renderApp({ toolId: 'text_to_image' });
    fireEvent(await screen.findByLabelText(PROMPT_LABEL), 'focus');
    await typePrompt('ab');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(screen.getByLabelText(PROMPT_LABEL), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(/minimum length is 3\.$/);
  });

  it('keeps a prompt of 1001 characters, counts it and blocks it', async () => {
    await renderApp({ toolId: 'text_to_image' });
    await typePrompt('a'.repeat(1000));
    await waitUntilSubmittable();

    await typePrompt('a'.repeat(1001));

    expect(screen.getByText('1,001 of 1,000')).toBeOnTheScreen();
    expect(screen.getByTestId('submit')).toBeDisabled();
  });

  it('remembers the shape but not the prompt', async () => {
    const app = await renderApp({ toolId: 'text_to_image' });
    await typePrompt('A lighthouse');
    fireEvent.press(screen.getByRole('radio', { name: 'Tall, 9:16' }));
    await waitUntilSubmittable();
    await submitForm(app);
    await screen.findByText('Image created');

    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/^Text to Image/);

    expect(await screen.findByRole('radio', { name: 'Tall, 9:16' })).toBeChecked();
    expect(screen.getByLabelText(PROMPT_LABEL)).toHaveDisplayValue('');
  });

  it('asks before typed text is discarded', async () => {
    await renderApp({ toolId: 'text_to_image' });
    await typePrompt('A lighthouse');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Pixmill' })).toBeOnTheScreen();
  });

  it('asks before discarding text whose submission the Paywall blocked', async () => {
    const { standIn } = await renderApp({ toolId: 'text_to_image' });
    await typePrompt('A lighthouse');
    await waitUntilSubmittable();
    standIn.tasks.initialUsedUnits = 28;
    fireEvent.press(screen.getByTestId('submit'));
    await pressButton('Close');

    await pressButton('Back');

    expect(await screen.findByText('Discard your description?')).toBeOnTheScreen();
  });

  it('leaves without asking if the prompt is an example', async () => {
    await renderApp({ toolId: 'text_to_image' });
    await pressButton('A mountain lake at sunset');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Pixmill' })).toBeOnTheScreen();
  });
});

describe('AI Edit', () => {
  it('sends an example as the prompt', async () => {
    const app = await renderApp({ toolId: 'ai_edit' });
    await pickFixtures(app, ['photo-1.heic']);
    await pressButton('Make it night');
    await waitUntilSubmittable();

    expect(await submitForm(app)).toEqual([{ tool: 'ai_edit', options: { prompt: 'Make it night' } }]);
  });

  it('says that AI is unavailable and blocks the upload without a model server', async () => {
    const app = await renderApp({
      toolId: 'ai_edit',
      prepare: ({ standIn }) => Object.assign(standIn.tasks, { isAiAvailable: false }),
    });
    await pickFixtures(app, ['photo.jpg']);

    await pressButton('Make it night');

    expect(await screen.findByText('AI tools are unavailable right now')).toBeOnTheScreen();
    expect(screen.getByTestId('submit')).toBeDisabled();
  });
});
