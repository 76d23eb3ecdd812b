import { INSTALL_ID_HEADER } from '@pixmill/contract/tasks';
import { z } from 'zod';

import { claimDebits } from '../quota/ledger';
import type { ServerContext } from '../server-context';
import { ApiError } from './api-error';
import type { Accounts, ApiInstance } from './types';

const installIdSchema = z.uuid().toLowerCase();

/** Sets `request.identity` for every route of `scope`, before the body is read. */
export function requireIdentity(scope: ApiInstance, { database, clock }: ServerContext, accounts: Accounts): void {
  scope.decorateRequest('identity');
  scope.addHook('onRequest', async (request, reply) => {
    // The same URL has a different response for each identity, and outputs are private.
    reply.header('cache-control', 'no-store');
    const { data: installId } = installIdSchema.safeParse(request.headers[INSTALL_ID_HEADER]);
    if (installId === undefined) throw new ApiError('INVALID_REQUEST', 'the header X-Install-Id must be a UUID');

    const user = await accounts.authenticate(request);
    if (user) await claimDebits(database, installId, user.userId, clock());
    request.identity = { installId, user };
  });
}
