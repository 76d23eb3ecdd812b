import { createHash } from 'node:crypto';

import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';

import { subscriptions } from '../billing/schema';
import { type BillingContext, resolveExpiry } from '../billing/subscriptions';
import { ApiError } from '../http/api-error';
import type { Accounts } from '../http/types';
import { oauthAccessTokens } from './schema';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns the form in which the database stores `token`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns a token check that costs one query. better-auth's userinfo endpoint costs five and omits the subscription. */
export function createAuthenticator(context: BillingContext): Accounts['authenticate'] {
  const tokenQuery = context.database
    .select({ userId: oauthAccessTokens.userId, subscription: subscriptions })
    .from(oauthAccessTokens)
    .leftJoin(subscriptions, eq(subscriptions.userId, oauthAccessTokens.userId))
    .where(
      and(
        eq(oauthAccessTokens.token, sql.placeholder('tokenHash')),
        gt(oauthAccessTokens.expiresAt, sql.placeholder('now')),
        isNull(oauthAccessTokens.revoked),
      ),
    )
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1)
    .prepare('find_access_token');

  return async ({ headers: { authorization } }) => {
    if (authorization === undefined) return undefined;
    const token = BEARER_PATTERN.exec(authorization)?.[1];
    if (!token) throw new ApiError('UNAUTHORIZED', 'Authorization must have the form "Bearer <token>"');

    const now = context.clock();
    const [row] = await tokenQuery.execute({ tokenHash: hashToken(token), now: now.toISOString() });
    if (!row?.userId) throw new ApiError('UNAUTHORIZED', 'The access token is unknown, expired or revoked');
    const expiresAt = row.subscription && (await resolveExpiry(context, row.subscription));
    return { userId: row.userId, subscriptionActive: expiresAt !== null && expiresAt > now };
  };
}
