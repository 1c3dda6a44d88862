import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../../auth/actor.ts';
import type { Database } from '../../database/client.ts';
import type { SyncRecord } from '../endpoints.ts';
import { RECORD_TABLES, type Row } from '../record-tables.ts';
import { RECORD_TYPES, type RecordType } from '../schemas/record-types.ts';
import { tombstones } from '../tables.ts';
import { toDeletedSyncRecord, toSyncRecords } from '../to-sync-record.ts';
import { createDriverConditions, type PullSource } from './driver-conditions.ts';

const SOURCE_TABLES = { ...RECORD_TABLES, tombstone: tombstones };
const SOURCES: PullSource[] = [...RECORD_TYPES, 'tombstone'];

/** A trip carries its route and a settlement its items, so a page holds fewer of them. */
function getMaxRowCount(source: PullSource): number {
  return source === 'trip' || source === 'settlement' ? 100 : 2_000;
}

type ConditionFactory = (source: PullSource, lastVersion: number) => SQL | undefined;
type SourceSummary = { source: PullSource; rowCount: number; maxVersion: number };

/** Finds, in one statement, the tables that have changes and how far each one's share of the page reaches. */
async function summarizeSources(
  database: Database,
  createCondition: ConditionFactory,
  fleetVersion: number,
): Promise<SourceSummary[]> {
  const selections = SOURCES.map(
    (source) => sql`(
      select ${source}::text as source, version from ${SOURCE_TABLES[source]}
      where ${createCondition(source, fleetVersion)} order by version limit ${getMaxRowCount(source)})`,
  );
  const { rows } = await database.execute<SourceSummary>(sql`
    select source, count(*)::int as "rowCount", max(version)::float8 as "maxVersion"
    from (${sql.join(selections, sql` union all `)}) as changed group by source`);
  return rows.toSorted((first, second) => SOURCES.indexOf(first.source) - SOURCES.indexOf(second.source));
}

/**
 * Reads the visible records with a version after `sinceVersion`, up to the returned `lastVersion`; parents first.
 * It needs no snapshot: a record that changes meanwhile moves past `fleetVersion`, into the next pull.
 */
export async function readPage(
  database: Database,
  actor: Actor,
  { sinceVersion, fleetVersion }: { sinceVersion: number; fleetVersion: number },
): Promise<{ records: SyncRecord[]; lastVersion: number }> {
  if (sinceVersion >= fleetVersion) return { records: [], lastVersion: fleetVersion };

  const driverConditions = actor.role === 'driver' ? createDriverConditions(actor) : undefined;
  const createCondition: ConditionFactory = (source, lastVersion) => {
    const { ownerId, version } = SOURCE_TABLES[source];
    return and(
      eq(ownerId, actor.ownerId),
      gt(version, sinceVersion),
      lte(version, lastVersion),
      driverConditions?.[source],
    );
  };

  const summaries = await summarizeSources(database, createCondition, fleetVersion);
  const fullSummaries = summaries.filter(({ source, rowCount }) => rowCount === getMaxRowCount(source));
  const lastVersion = Math.min(fleetVersion, ...fullSummaries.map(({ maxVersion }) => maxVersion));

  const recordLists: SyncRecord[][] = [];
  for (const { source } of summaries) {
    const condition = createCondition(source, lastVersion);
    if (source === 'tombstone') {
      recordLists.push((await database.select().from(tombstones).where(condition)).map(toDeletedSyncRecord));
    } else {
      const rows = (await database.select().from(RECORD_TABLES[source]).where(condition)) as Row<RecordType>[];
      recordLists.push(toSyncRecords(source, rows, actor));
    }
  }
  return { records: recordLists.flat(), lastVersion };
}
