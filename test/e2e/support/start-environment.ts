import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from './launch-browser';
import { type RunningHost, startPreviewHost } from './start-preview-host';

export interface EnvironmentUrls {
  previewUrl: string;
  apiUrl: string;
}

/** Starts the real server and serves an export of the preview. `PREVIEW_URL` and `API_URL` name running ones instead. */
export async function startEnvironment(): Promise<EnvironmentUrls & { stop(): Promise<void> }> {
  findChromium();
  const directory = await mkdtemp(path.join(tmpdir(), 'pixmill-e2e-'));
  const hosts: RunningHost[] = [];

  async function startHost(start: () => Promise<RunningHost>): Promise<string> {
    const host = await start();
    hosts.push(host);
    return host.url;
  }

  async function stop(): Promise<void> {
    await Promise.all(hosts.map((host) => host.stop()));
    await rm(directory, { recursive: true, force: true });
  }

  try {
    const apiUrl =
      process.env.API_URL ?? (await startHost(async () => (await import('./start-api-host')).startApiHost(directory)));
    const previewUrl =
      process.env.PREVIEW_URL ?? (await startHost(() => startPreviewHost(path.join(directory, 'web'))));
    return { apiUrl, previewUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
