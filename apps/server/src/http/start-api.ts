import { createServer } from 'node:http';

import { UPLOAD_TIMEOUT_MS } from '@pixmill/contract/limits';

import type { Stop } from '../repeat';
import type { ServerContext } from '../server-context';
import { deleteUserData } from '../tasks/delete-task';
import { type AppOptions, buildApp } from './build-app';
import { closeServer, listen, type ListenAddress } from './listen';
import type { Accounts, AccountsContext, ApiInstance } from './types';

export interface ApiOptions extends AppOptions, ListenAddress {
  /** `localUrl` is the URL at which this machine reaches the API. */
  createAccounts: (context: AccountsContext, localUrl: string) => Promise<Accounts>;
}

/** The app gives up first; this only frees the connection and the partial file of a client that stalled. */
const REQUEST_TIMEOUT_MS = UPLOAD_TIMEOUT_MS + 30_000;
/** Above the 60 s after which common load balancers close an idle connection, so that they close it first. */
const KEEP_ALIVE_TIMEOUT_MS = 72_000;

/** Binds the port before it builds the routes, because the hosted sign-in needs its URL and the port may be 0. */
export async function startApi(
  context: ServerContext,
  options: ApiOptions,
  shutdownGraceMs: number,
): Promise<{ url: string; stop: Stop }> {
  const { database, clock, logger } = context;
  let app: ApiInstance | undefined;
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => {
      if (app) return app.routing(request, response);
      response.writeHead(503, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ errorCode: 'INTERNAL', message: 'the server is starting' }));
    },
  );
  const url = await listen(server, options);

  async function stop(): Promise<void> {
    await closeServer(server, shutdownGraceMs);
    await app?.close();
  }

  try {
    const accounts = await options.createAccounts(
      { database, clock, logger, deleteUserData: (identity) => deleteUserData(context, identity) },
      url,
    );
    app = await buildApp(context, accounts, options);
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
