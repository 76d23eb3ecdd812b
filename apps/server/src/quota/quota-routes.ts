import { quotaSchema } from '@pixmill/contract/quota';

import type { ApiInstance } from '../http/types';
import type { ServerContext } from '../server-context';
import { getUsage } from './ledger';

export function registerQuotaRoutes(app: ApiInstance, { database, clock }: ServerContext, aiAvailable: boolean): void {
  app.get(
    '/quota',
    { schema: { summary: "Get today's usage and limit", response: { 200: quotaSchema } } },
    async ({ identity }) => ({ ...(await getUsage(database, identity, clock())), aiAvailable }),
  );
}
