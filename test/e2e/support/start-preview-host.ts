import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import serveStatic from 'sirv';

export interface RunningHost {
  url: string;
  stop(): Promise<void>;
}

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../../dev/preview');

/** Exports dev/preview into `outputDirectory` and serves it on a free loopback port. */
export async function startPreviewHost(outputDirectory: string): Promise<RunningHost> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  const server = createServer(serveStatic(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
