import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@pixmill/contract/errors';
import type { Route } from 'playwright-core';

import type { PreviewApp } from './preview-app';

/** `hang` never answers, `disconnect` drops the connection, and an error code answers with that error. */
type Interception = 'pass' | 'hang' | 'disconnect' | ErrorCode;

async function applyInterception(route: Route, interception: Interception): Promise<void> {
  if (interception === 'hang') return;
  if (interception === 'pass') return route.continue();
  if (interception === 'disconnect') return route.abort('connectionreset');
  return route.fulfill({
    status: HTTP_STATUS_BY_ERROR_CODE[interception],
    headers: { 'access-control-allow-origin': '*' },
    json: { errorCode: interception, message: 'intercepted' },
  });
}

/** Applies `interceptions` to the app's next requests for `path`, in order. The last one applies to all later ones. */
export async function interceptApi(app: PreviewApp, path: string, interceptions: Interception[]): Promise<void> {
  let requestCount = 0;
  await app.page.route(`${app.apiUrl}${path}`, (route) =>
    applyInterception(route, interceptions[requestCount++] ?? interceptions.at(-1) ?? 'pass'),
  );
}
