import { DAILY_LIMITS, type Quota, type Tier } from '@pixmill/contract/quota';
import { and, eq, inArray, isNull, lt, not, sum } from 'drizzle-orm';

import { acquireLock, type Queryable } from '../database/connect';
import { ApiError } from '../http/api-error';
import type { Identity } from '../http/types';
import { debits } from './schema';

export type Usage = Omit<Quota, 'aiAvailable'>;

const LEDGER_RETENTION_DAYS = 30;

/** Returns the UTC midnight `dayCount` days after the one that began the day of `time`. */
function getMidnight(time: Date, dayCount: number): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate() + dayCount));
}

function formatDay(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function getTier({ user }: Identity): Tier {
  if (!user) return 'anonymous';
  return user.subscriptionActive ? 'subscriber' : 'signed_in';
}

/** Anonymous usage is every debit of the install, so signing out grants no second allowance. */
export async function getUsage(database: Queryable, identity: Identity, now: Date): Promise<Usage> {
  const isOwner = identity.user ? eq(debits.userId, identity.user.userId) : eq(debits.installId, identity.installId);
  const [row] = await database
    .select({ units: sum(debits.units).mapWith(Number) })
    .from(debits)
    .where(and(isOwner, eq(debits.day, formatDay(now)), not(debits.isRefunded)));
  const tier = getTier(identity);
  return {
    tier,
    dailyLimit: DAILY_LIMITS[tier],
    usedToday: row?.units ?? 0,
    resetsAt: getMidnight(now, 1).toISOString(),
  };
}

/** Serializes the transactions that change the tasks or the usage of one install. */
export async function lockInstall(transaction: Queryable, installId: string): Promise<void> {
  await acquireLock(transaction, `install:${installId}`);
}

/** Debits `units` and returns the new usage, or throws `QUOTA`. `transaction` must hold `lockInstall`. */
export async function debitUnits(
  transaction: Queryable,
  identity: Identity,
  { taskId, units }: { taskId: string; units: number },
  now: Date,
): Promise<Usage> {
  const { installId, user } = identity;
  if (user) await acquireLock(transaction, `user:${user.userId}`);

  const usage = await getUsage(transaction, identity, now);
  const { usedToday, dailyLimit } = usage;
  if (usedToday + units > dailyLimit) {
    throw new ApiError('QUOTA', `usedToday ${usedToday} plus units ${units} exceeds dailyLimit ${dailyLimit}`);
  }
  await transaction.insert(debits).values({ taskId, installId, userId: user?.userId, day: formatDay(now), units });
  return { ...usage, usedToday: usedToday + units };
}

/** Returns the units of `taskIds` to the days on which they were debited. Repeating it changes nothing. */
export async function refundTasks(database: Queryable, taskIds: string[]): Promise<void> {
  if (taskIds.length === 0) return;
  await database
    .update(debits)
    .set({ isRefunded: true })
    .where(and(inArray(debits.taskId, taskIds), not(debits.isRefunded)));
}

export async function hasDebit(database: Queryable, taskId: string): Promise<boolean> {
  return (await database.$count(debits, eq(debits.taskId, taskId))) > 0;
}

/** Assigns today's anonymous debits of the install to the user. */
export async function claimDebits(database: Queryable, installId: string, userId: string, now: Date): Promise<void> {
  await database
    .update(debits)
    .set({ userId })
    .where(and(eq(debits.installId, installId), eq(debits.day, formatDay(now)), isNull(debits.userId)));
}

/** Removes `userId` from the ledger. The units still count against their installs. */
export async function anonymizeDebits(database: Queryable, userId: string): Promise<void> {
  await database.update(debits).set({ userId: null }).where(eq(debits.userId, userId));
}

export async function deleteExpiredDebits(database: Queryable, now: Date): Promise<void> {
  await database.delete(debits).where(lt(debits.day, formatDay(getMidnight(now, -LEDGER_RETENTION_DAYS))));
}
