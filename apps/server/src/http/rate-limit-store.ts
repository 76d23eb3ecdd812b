import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { lte, sql } from 'drizzle-orm';

import type { Clock } from '../clock';
import { commitAsynchronously, type Database } from '../database/connect';
import { rateLimits } from './schema';

interface Counter {
  current: number;
  /** The remaining time of the window in ms. */
  ttl: number;
}

async function incrementCounter(database: Database, key: string, windowMs: number, now: Date): Promise<Counter> {
  const isExpired = lte(rateLimits.expiresAt, now);
  const [row] = await database
    .insert(rateLimits)
    .values({ key, requestCount: 1, expiresAt: new Date(now.getTime() + windowMs) })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning({
      requestCount: rateLimits.requestCount,
      expiresAt: rateLimits.expiresAt,
      commit: commitAsynchronously(),
    });
  if (!row) throw new Error('the rate limit upsert returned no row');
  return { current: row.requestCount, ttl: row.expiresAt.getTime() - now.getTime() };
}

/** Returns a store for @fastify/rate-limit whose counters all API processes share. Keys must include the route. */
export function createRateLimitStore(database: Database, clock: Clock): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    incr(key: string, callback: (error: Error | null, counter?: Counter) => void, windowMs: number): void {
      incrementCounter(database, key, windowMs, clock()).then((counter) => callback(null, counter), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.delete(rateLimits).where(lte(rateLimits.expiresAt, now));
}
