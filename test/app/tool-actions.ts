import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getFixturePath } from '../fixtures/fixture-paths';
import type { AppContext } from './render-app';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Picks fixtures from the library on an empty tool screen, and waits until the last one is listed. */
export async function pickFixtures({ services }: AppContext, names: string[]): Promise<void> {
  services.picker.selectNext(names.map(getFixturePath));
  await pressButton('Photos');
  await screen.findByLabelText(`Remove ${names.at(-1)}`);
}

/** Presses the tool's button and returns the requests that reach the server. */
export async function submitForm({ standIn }: AppContext, requestCount = 1): Promise<unknown[]> {
  fireEvent.press(screen.getByTestId('submit'));
  await waitFor(() => expect(standIn.tasks.startedRequests).toHaveLength(requestCount));
  return standIn.tasks.startedRequests;
}
