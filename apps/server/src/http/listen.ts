import { once } from 'node:events';
import type { Server } from 'node:http';

import { createStartupError } from '../startup-error';

export interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

const IDLE_CHECK_INTERVAL_MS = 50;

/** Starts listening and returns the URL at which this machine reaches `server`. */
export async function listen(server: Server, { host, port }: ListenAddress): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw createStartupError(`Cannot listen on port ${port}`, error, 'Free the port or set another');
  }
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error(`${host}:${port} is not a TCP address`);
  const localHost = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${localHost.includes(':') ? `[${localHost}]` : localHost}:${address.port}`;
}

/** Refuses new connections, lets running requests finish for up to `graceMs`, and then closes their connections. */
export async function closeServer(server: Server, graceMs: number): Promise<void> {
  // `close()` ends only the keep-alive connections that are idle at that moment.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
