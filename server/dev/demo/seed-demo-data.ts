import { TZDate } from '@date-fns/tz';
import { eq, inArray } from 'drizzle-orm';
import { fleets, users } from '../../src/account/tables.ts';
import { findUserByEmail } from '../../src/account/users.ts';
import type { Database } from '../../src/database/client.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { DEMO_LOGINS } from './demo-logins.ts';
import { DEMO_TIME_ZONE } from './demo-records.ts';
import { seedFleet } from './fleet.ts';
import { FLEET_MEMBERS } from './fleet-members.ts';
import { seedIndependentTrucker } from './independent-trucker.ts';
import { createRandom } from './random.ts';

const DEMO_ACCOUNTS = [
  {
    email: DEMO_LOGINS.independentTrucker.email,
    driverEmails: [],
    seedAccount: seedIndependentTrucker,
    randomSeed: 163,
  },
  {
    email: DEMO_LOGINS.fleetOwner.email,
    driverEmails: FLEET_MEMBERS.flatMap(({ email }) => email ?? []),
    seedAccount: seedFleet,
    randomSeed: 364,
  },
];

/** A driver whose invite was not yet accepted still owns a fleet, so the drivers' addresses are included. */
async function deleteFleetsOwnedBy(database: Database, emails: string[]): Promise<void> {
  const userIds = database.select({ id: users.id }).from(users).where(inArray(users.email, emails));
  await database.delete(fleets).where(inArray(fleets.ownerId, userIds));
}

/**
 * A complete account is left as it is: delete it in the app to have it dated from today at the next start.
 * Its address is marked as verified last, so an account without that mark is an interrupted seed, and is replaced.
 */
export async function seedDemoData(dependencies: Dependencies, now = new Date()): Promise<void> {
  const { database } = dependencies;
  for (const { email, driverEmails, seedAccount, randomSeed } of DEMO_ACCOUNTS) {
    if ((await findUserByEmail(database, email))?.emailVerifiedAt) continue;
    await deleteFleetsOwnedBy(database, [email, ...driverEmails]);
    await seedAccount(dependencies, { now: new TZDate(now, DEMO_TIME_ZONE), random: createRandom(randomSeed) });
    await database.update(users).set({ emailVerifiedAt: now }).where(eq(users.email, email));
  }
}
