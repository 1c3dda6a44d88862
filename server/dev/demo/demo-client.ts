import type { Actor } from '../../src/auth/actor.ts';
import { createAuthenticator } from '../../src/auth/authenticator.ts';
import { acceptInvite, regenerateInvite } from '../../src/auth/invites.ts';
import { signUp } from '../../src/auth/password-sign-in.ts';
import type { SignedInSession } from '../../src/auth/sessions.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { grantPaidTier } from '../../src/entitlements/entitlements.ts';
import { storeFile } from '../../src/media/media-files.ts';
import { pushChanges } from '../../src/sync/push/push-changes.ts';
import { pushTrackBatches } from '../../src/tracking/push-track-batches.ts';
import { DEMO_PASSWORD, type DemoLogin } from './demo-logins.ts';
import { DEMO_TIME_ZONE, type DemoRecord } from './demo-records.ts';
import { renderFuelReceipt } from './receipt-image.ts';
import type { TruckHistory } from './truck-history.ts';

// Calls the use cases that a phone reaches over HTTP, so that demo data passes the same rules as a user's.

const RECEIPT_COUNT = 3;

function signUpDemoUser(dependencies: Dependencies, { name, email }: DemoLogin): Promise<SignedInSession> {
  return signUp(dependencies, { name, email, password: DEMO_PASSWORD, timeZone: DEMO_TIME_ZONE, ipAddress: 'demo' });
}

function loadActor({ database }: Dependencies, { token }: SignedInSession): Promise<Actor> {
  return createAuthenticator(database)(`Bearer ${token}`);
}

export async function createDemoOwner(
  dependencies: Dependencies,
  login: DemoLogin,
  { pro = false } = {},
): Promise<Actor> {
  const session = await signUpDemoUser(dependencies, login);
  if (pro) await grantPaidTier(dependencies.database, session.user.id, null);
  return loadActor(dependencies, session);
}

export async function createDemoDriver(
  dependencies: Dependencies,
  login: DemoLogin,
  owner: Actor,
  driverId: string,
): Promise<Actor> {
  const { inviteCode } = await regenerateInvite(dependencies.database, owner.ownerId, driverId);
  const session = await signUpDemoUser(dependencies, login);
  await acceptInvite(dependencies, await loadActor(dependencies, session), {
    typedCode: inviteCode,
    ipAddress: 'demo',
  });
  return loadActor(dependencies, session);
}

export async function pushRecords({ database }: Dependencies, actor: Actor, records: DemoRecord[]): Promise<void> {
  const updatedAt = new Date().toISOString();
  const changes = records.map((record) => ({ ...record, updatedAt, deleted: false }));
  const failure = (await pushChanges(database, actor, changes)).find(({ status }) => status !== 'applied');
  if (failure) throw new Error(`The demo ${failure.type} ${failure.id} was ${failure.status}: ${failure.message}`);
}

export async function recordRoadActivity(
  dependencies: Dependencies,
  driver: Actor,
  history: TruckHistory,
): Promise<void> {
  await pushRecords(dependencies, driver, history.entries);
  await pushTrackBatches(dependencies.database, driver, history.trackBatches);
}

/** Gives the latest fuel entries a photo of their receipt. */
export async function attachFuelReceipts(
  dependencies: Dependencies,
  driver: Actor,
  history: TruckHistory,
): Promise<void> {
  const fuelEntries = history.entries.filter(({ data }) => data.categoryId === 'fuel').slice(-RECEIPT_COUNT);
  for (const entry of fuelEntries) {
    const content = await renderFuelReceipt(entry.data);
    const storageKey = await storeFile(dependencies, driver, content);
    const data = { entryId: entry.id, mime: 'image/jpeg', storageKey, sizeBytes: content.length } as const;
    await pushRecords(dependencies, driver, [{ type: 'attachment', id: `${entry.id}-receipt`, data }]);
  }
}
