import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { pullRecords } from '../../src/sync/pull/pull-records.ts';
import { RECORD_SCHEMAS } from '../../src/sync/schemas/record-types.ts';
import { createTestDatabase } from '../support/test-database.ts';

const ROWS_BEFORE_PAYMENTS = `
  insert into fleets (owner_id, version, time_zone) values ('o1', 5, 'America/Sao_Paulo');
  insert into trucks (owner_id, id, version, updated_at, plate, model, year, odometer_km, archived)
    values ('o1', 'truck1', 1, now(), 'ABC1234', 'Volvo FH', 2020, 100600, false);
  insert into drivers (owner_id, id, version, updated_at, name, licence_expiry, user_id)
    values ('o1', 'driver1', 2, now(), 'Test Owner', '2030-01-31', 'o1');
  insert into categories (owner_id, id, version, updated_at, name, kind, built_in)
    values ('o1', 'fuel', 3, now(), 'Fuel', 'expense', true);
  insert into trips (owner_id, id, version, updated_at, driver_id, truck_id, origin_name, origin_lat, origin_lng,
      dest_name, dest_lat, dest_lng, route_km, freight_cents, plan_updated_at, status, driven_km, lifecycle_updated_at)
    values ('o1', 'trip1', 4, now(), 'driver1', 'truck1', 'Rio Verde, GO', -17.79, -50.92,
      'Santos, SP', -23.96, -46.33, 1000, 500000, now(), 'planned', 0, now());
  insert into entries (owner_id, id, version, updated_at, created_by, trip_id, category_id, kind, amount_cents,
      currency, occurred_at, note, source, liters)
    values ('o1', 'entry1', 5, now(), 'o1', 'trip1', 'fuel', 'expense', 62000, 'BRL', now(), 'S10', 'text', 100.5);`;

async function migrateUpTo(database, lastTag) {
  const directory = await mkdtemp(join(tmpdir(), 'trecho-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(new URL('../../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.filter(({ tag }) => tag <= lastTag) }),
  );
  await migrate(database, { migrationsFolder: directory });
}

it('opens records written before payments and settlements existed', async () => {
  const databaseUrl = await createTestDatabase({ isMigrated: false });
  const database = drizzle(databaseUrl, { casing: 'snake_case' });
  onTestFinished(() => database.$client.end());
  await migrateUpTo(database, '0001_sync-records');
  await database.$client.query(ROWS_BEFORE_PAYMENTS);

  await migrateDatabase(databaseUrl);

  const { records } = await pullRecords(database, { userId: 'o1', ownerId: 'o1', driverId: 'driver1', role: 'owner' });
  expect(records.map(({ type, data }) => RECORD_SCHEMAS[type].record.parse(data))).toMatchObject([
    { plate: 'ABC1234', odometerKm: 100_600 },
    { licenceExpiry: '2030-01-31', commissionBasisPoints: null, commissionBase: 'gross' },
    { name: 'Fuel', builtIn: true },
    { freightCents: 500_000, paymentDueDate: null, cargoTonnes: null },
    { amountCents: 62_000, note: 'S10', liters: 100.5, fullTank: false, paidByDriverId: null },
  ]);
});
