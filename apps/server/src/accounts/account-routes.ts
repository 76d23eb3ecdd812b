import { type Account, accountSchema, purchaseRequestSchema } from '@pixmill/contract/account';
import { eq, max } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { subscriptions } from '../billing/schema';
import { type BillingContext, redeemReceipt } from '../billing/subscriptions';
import { ApiError } from '../http/api-error';
import type { AccountsContext, ApiInstance, AuthenticatedUser } from '../http/types';
import { users } from './schema';

function requireUser({ identity }: FastifyRequest): AuthenticatedUser {
  if (!identity.user) throw new ApiError('UNAUTHORIZED', 'This route requires an Authorization header');
  return identity.user;
}

async function getAccount({ database, clock }: BillingContext, userId: string): Promise<Account> {
  const [row] = await database
    .select({ email: users.email, expiresAt: max(subscriptions.expiresAt) })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, userId))
    .groupBy(users.id);
  if (!row) throw new ApiError('UNAUTHORIZED', 'The account was deleted');
  const subscriptionActive = row.expiresAt !== null && row.expiresAt > clock();
  return { userId, email: row.email, subscriptionActive, expiresAt: row.expiresAt?.toISOString() };
}

export function registerAccountRoutes(app: ApiInstance, context: AccountsContext & BillingContext): void {
  app.get('/me', { schema: { summary: 'Get the signed-in account', response: { 200: accountSchema } } }, (request) =>
    getAccount(context, requireUser(request).userId),
  );

  app.delete('/me', { schema: { summary: 'Delete the account, its tasks and its files' } }, async (request, reply) => {
    const user = requireUser(request);
    // The user goes last, so that the token can repeat a request that failed halfway. Its other rows cascade.
    await context.deleteUserData({ ...request.identity, user });
    await context.database.delete(users).where(eq(users.id, user.userId));
    return reply.status(204).send();
  });

  app.post(
    '/me/purchases',
    { schema: { summary: 'Redeem a store receipt', body: purchaseRequestSchema, response: { 200: accountSchema } } },
    async (request) => {
      const { userId } = requireUser(request);
      await redeemReceipt(context, userId, request.body.receipt);
      return getAccount(context, userId);
    },
  );
}
