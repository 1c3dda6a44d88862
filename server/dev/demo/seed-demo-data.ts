import { TZDate } from '@date-fns/tz';
import { findUserByEmail } from '../../src/account/users.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { DEMO_LOGINS } from './demo-logins.ts';
import { DEMO_TIME_ZONE } from './demo-records.ts';
import { seedFleet } from './fleet.ts';
import { seedIndependentTrucker } from './independent-trucker.ts';
import { createRandom } from './random.ts';

const DEMO_ACCOUNTS = [
  { email: DEMO_LOGINS.independentTrucker.email, seedAccount: seedIndependentTrucker, randomSeed: 163 },
  { email: DEMO_LOGINS.fleetOwner.email, seedAccount: seedFleet, randomSeed: 364 },
];

/** An account that exists is left as it is. Delete it in the app to have it dated from today at the next start. */
export async function seedDemoData(dependencies: Dependencies, now = new Date()): Promise<void> {
  for (const { email, seedAccount, randomSeed } of DEMO_ACCOUNTS) {
    if (await findUserByEmail(dependencies.database, email)) continue;
    await seedAccount(dependencies, { now: new TZDate(now, DEMO_TIME_ZONE), random: createRandom(randomSeed) });
  }
}
