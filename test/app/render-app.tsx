import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ToolId } from '@pixmill/contract/tools';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app';
import { createToolLink } from '@/features/widget/tool-link';

import { startStandIn } from '../stand-in/start-stand-in';
import { createTestServices, type TestServices } from './create-test-services';

export interface AppContext {
  services: TestServices;
  standIn: Awaited<ReturnType<typeof startStandIn>>;
}

interface RenderOptions {
  /** Launches the app on this tool's screen, as the widget does. */
  toolId?: ToolId;
  window?: { width: number; height: number };
  /** Runs before the first render, to seed storage or to configure and replace stand-ins. */
  prepare?: (context: AppContext) => unknown;
}

const disposers: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  cleanup();
  for (const dispose of disposers.splice(0)) await dispose();
});

/** Renders a fresh installation of the whole app against the API stand-in, and waits for its first screen. */
export async function renderApp({ toolId, window, prepare }: RenderOptions = {}): Promise<AppContext> {
  const standIn = await startStandIn();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'pixmill-app-'));
  disposers.push(
    () => standIn.stop(),
    () => rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 }),
  );

  const metrics = { width: 390, height: 844, scale: 3, fontScale: 1, ...window };
  Dimensions.set({ window: metrics, screen: metrics });
  const services = createTestServices(standIn.url, storageDirectory);
  await prepare?.({ services, standIn });
  if (toolId) services.incoming.openLink(createToolLink(toolId));

  render(<App services={services} />);
  await waitFor(() => expect(services.device.isSplashScreenHidden).toBe(true));
  await act(async () => undefined);
  return { services, standIn };
}
