import { and, eq, getTableColumns, type Column, type SQL } from 'drizzle-orm';
import { fleets } from '../account/tables.ts';
import type { Transaction } from '../database/client.ts';
import { isAnyOf, upsertRows } from './bulk-queries.ts';
import { RECORD_TABLES, type NewRow, type RecordTable, type Row, type Tombstone } from './record-tables.ts';
import { RECORD_TYPES, type RecordType } from './schemas/record-types.ts';
import { tombstones } from './tables.ts';

/** Neither `row` nor `tombstone` is set for an id that the fleet has never used. */
interface CachedRecord {
  row?: Row<RecordType>;
  tombstone?: Tombstone;
  hasStoredTombstone?: boolean;
}

function createMapByType<Value>(): Record<RecordType, Map<string, Value>> {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()])) as Record<RecordType, Map<string, Value>>;
}

/**
 * A unit of work over one locked fleet. Reads are cached and writes are buffered,
 * so a push costs a few statements per record type rather than per change.
 */
export class RecordStore {
  readonly transaction: Transaction;
  readonly ownerId: string;
  #version: number;
  #flushedVersion: number;
  readonly #cache = createMapByType<CachedRecord>();
  readonly #dirty = createMapByType<CachedRecord>();
  readonly #entryIdsWithCachedAttachments = new Set<string>();

  constructor(transaction: Transaction, ownerId: string, version: number) {
    this.transaction = transaction;
    this.ownerId = ownerId;
    this.#version = version;
    this.#flushedVersion = version;
  }

  async preload(type: RecordType, ids: string[]): Promise<void> {
    const cache = this.#cache[type];
    const uncachedIds = [...new Set(ids)].filter((id) => !cache.has(id));
    if (uncachedIds.length === 0) return;
    await this.#selectRows(type, isAnyOf(RECORD_TABLES[type].id, uncachedIds));

    const absentIds = uncachedIds.filter((id) => !cache.has(id));
    if (absentIds.length === 0) return;
    const storedTombstones = await this.transaction
      .select()
      .from(tombstones)
      .where(and(eq(tombstones.ownerId, this.ownerId), eq(tombstones.type, type), isAnyOf(tombstones.id, absentIds)));
    for (const id of absentIds) cache.set(id, {});
    for (const tombstone of storedTombstones) cache.set(tombstone.id, { tombstone, hasStoredTombstone: true });
  }

  async get<Type extends RecordType>(type: Type, id: string): Promise<Row<Type> | undefined> {
    return (await this.#load(type, id)).row as Row<Type> | undefined;
  }

  async getTombstone(type: RecordType, id: string): Promise<Tombstone | undefined> {
    return (await this.#load(type, id)).tombstone;
  }

  async findAll<Type extends RecordType>(type: Type, condition: SQL | undefined): Promise<Row<Type>[]> {
    await this.flush();
    return this.#selectRows(type, condition);
  }

  async preloadAttachments(entryIds: string[]): Promise<void> {
    const uncachedIds = entryIds.filter((id) => !this.#entryIdsWithCachedAttachments.has(id));
    if (uncachedIds.length === 0) return;
    await this.findAll('attachment', isAnyOf(RECORD_TABLES.attachment.entryId, uncachedIds));
    for (const id of uncachedIds) this.#entryIdsWithCachedAttachments.add(id);
  }

  async listAttachments(entryId: string): Promise<Row<'attachment'>[]> {
    await this.preloadAttachments([entryId]);
    const rows = Array.from(this.#cache.attachment.values(), ({ row }) => row as Row<'attachment'> | undefined);
    return rows.filter((row): row is Row<'attachment'> => row?.entryId === entryId);
  }

  async count(type: RecordType, condition?: SQL): Promise<number> {
    await this.flush();
    const table = RECORD_TABLES[type];
    return this.transaction.$count(table, and(eq(table.ownerId, this.ownerId), condition));
  }

  /** Creates a record, or replaces one that was read before. An undefined field keeps its stored or default value. */
  save<Type extends RecordType>(type: Type, row: NewRow<Type> & { id: string }): void {
    this.update(type, row.id, row);
  }

  /** Gives a record that was read before a new version, so that phones pull it again even if `fields` is empty. */
  update<Type extends RecordType>(type: Type, id: string, fields: Partial<NewRow<Type>>): void {
    const newValues: Record<string, unknown> = fields;
    const storedValues: Record<string, unknown> = this.#cache[type].get(id)?.row ?? {};
    const row: Record<string, unknown> = {};
    for (const [field, column] of Object.entries<Column>(getTableColumns(RECORD_TABLES[type]))) {
      row[field] = newValues[field] === undefined ? (storedValues[field] ?? column.default ?? null) : newValues[field];
    }
    Object.assign(row, { id, ownerId: this.ownerId, version: ++this.#version });
    this.#write(type, id, { row: row as Row<Type> });
  }

  remove(tombstone: Omit<Tombstone, 'ownerId' | 'version'>): void {
    this.#write(tombstone.type, tombstone.id, {
      tombstone: { ...tombstone, ownerId: this.ownerId, version: ++this.#version },
    });
  }

  /** Writes parents before their children and deletes children before their parents, as the foreign keys require. */
  async flush(): Promise<void> {
    if (this.#version === this.#flushedVersion) return;
    for (const type of RECORD_TYPES) await this.#flushRows(type);
    for (const type of RECORD_TYPES.toReversed()) await this.#flushTombstones(type);
    for (const dirtyRecords of Object.values(this.#dirty)) {
      for (const record of dirtyRecords.values()) record.hasStoredTombstone = record.tombstone !== undefined;
      dirtyRecords.clear();
    }
    await this.transaction.update(fleets).set({ version: this.#version }).where(eq(fleets.ownerId, this.ownerId));
    this.#flushedVersion = this.#version;
  }

  async #load(type: RecordType, id: string): Promise<CachedRecord> {
    if (!this.#cache[type].has(id)) await this.preload(type, [id]);
    return this.#cache[type].get(id) ?? {};
  }

  async #selectRows<Type extends RecordType>(type: Type, condition: SQL | undefined): Promise<Row<Type>[]> {
    const table: RecordTable = RECORD_TABLES[type];
    const rows = (await this.transaction
      .select()
      .from(table)
      .where(and(eq(table.ownerId, this.ownerId), condition))) as Row<Type>[];
    for (const row of rows) this.#cache[type].set(row.id, { row });
    return rows;
  }

  #write(type: RecordType, id: string, state: CachedRecord): void {
    const record = { ...state, hasStoredTombstone: this.#cache[type].get(id)?.hasStoredTombstone };
    this.#cache[type].set(id, record);
    this.#dirty[type].set(id, record);
  }

  async #flushRows(type: RecordType): Promise<void> {
    const table = RECORD_TABLES[type];
    const records = [...this.#dirty[type].values()];
    const rows = records.flatMap(({ row }) => row ?? []);
    await upsertRows(this.transaction, table, [table.ownerId, table.id], rows);

    const recreatedIds = records.flatMap(({ row, hasStoredTombstone }) => (row && hasStoredTombstone ? row.id : []));
    if (recreatedIds.length === 0) return;
    await this.transaction
      .delete(tombstones)
      .where(
        and(eq(tombstones.ownerId, this.ownerId), eq(tombstones.type, type), isAnyOf(tombstones.id, recreatedIds)),
      );
  }

  async #flushTombstones(type: RecordType): Promise<void> {
    const table = RECORD_TABLES[type];
    const newTombstones = [...this.#dirty[type].values()].flatMap(({ tombstone }) => tombstone ?? []);
    if (newTombstones.length === 0) return;
    const ids = newTombstones.map(({ id }) => id);
    await this.transaction.delete(table).where(and(eq(table.ownerId, this.ownerId), isAnyOf(table.id, ids)));
    await upsertRows(this.transaction, tombstones, [tombstones.ownerId, tombstones.type, tombstones.id], newTombstones);
  }
}
