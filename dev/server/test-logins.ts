import { users } from '@pixmill/server/accounts/schema';
import { subscriptions } from '@pixmill/server/billing/schema';
import type { AccountsContext } from '@pixmill/server/http/types';

import { formatFakeReceipt } from '../billing/fake-receipt';

export const FREE_TEST_EMAIL = 'free@pixmill.test';
export const PRO_TEST_EMAIL = 'pro@pixmill.test';

const YEAR_MS = 365 * 86_400_000;

/** Creates both test users if they are missing, and gives the Pro user a subscription that ends in a year. */
export async function createTestLogins({ database, clock }: AccountsContext): Promise<void> {
  const testUsers = [FREE_TEST_EMAIL, PRO_TEST_EMAIL].map((email) => ({
    id: crypto.randomUUID(),
    email,
    name: '',
    emailVerified: true,
  }));
  const storedUsers = await database
    .insert(users)
    .values(testUsers)
    .onConflictDoUpdate({ target: users.email, set: { updatedAt: clock() } })
    .returning();
  const proUser = storedUsers.find(({ email }) => email === PRO_TEST_EMAIL);
  if (!proUser) throw new Error(`No user has the email ${PRO_TEST_EMAIL}`);

  const subscriptionId = 'pro-test-login';
  const expiresAt = new Date(clock().getTime() + YEAR_MS);
  const verification = { receipt: formatFakeReceipt({ subscriptionId, expiresAt }), expiresAt, verifiedAt: clock() };
  await database
    .insert(subscriptions)
    .values({ id: subscriptionId, userId: proUser.id, ...verification })
    .onConflictDoUpdate({ target: subscriptions.id, set: verification });
}
