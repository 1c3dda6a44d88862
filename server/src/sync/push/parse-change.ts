import type { z } from 'zod';
import { LIMITS } from '../../limits.ts';
import { type Change, changeSchema } from '../endpoints.ts';
import { RECORD_SCHEMAS, type RecordData, type RecordType } from '../schemas/record-types.ts';
import { ChangeRejection } from './change-rejection.ts';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;
/** The times of things that have already happened. */
const PAST_TIME_FIELDS = new Set(['occurredAt', 'paidAt', 'startedAt', 'finishedAt']);

export type Upsert<Type extends RecordType = RecordType> = {
  [Key in Type]: {
    type: Key;
    id: string;
    updatedAt: string;
    deleted: false;
    data: RecordData<Key>;
    restored: Change['restored'];
  };
}[Type];
export type Deletion = { type: RecordType; id: string; updatedAt: string; deleted: true };
export type ParsedChange = Upsert | Deletion;

function parseOrReject<Schema extends z.ZodType>(schema: Schema, input: unknown, inputName: string): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = String(issue?.path[0] ?? inputName);
  throw new ChangeRejection('invalid', field, `${issue?.path.join('.') || inputName}: ${issue?.message}`);
}

/** Rewrites each `...At` field in the fixed-width form in which times are stored and compared. */
function normalizeTimestamps(data: Record<string, unknown>, nowMs: number): void {
  for (const field in data) {
    const value = data[field];
    if (!field.endsWith('At') || typeof value !== 'string') continue;
    const time = new Date(value);
    if (PAST_TIME_FIELDS.has(field) && time.getTime() > nowMs + LIMITS.maxFutureOffsetMs) {
      throw new ChangeRejection('invalid', field, `${field} must be at most 1 day ahead, received ${value}`);
    }
    data[field] = time.toISOString();
  }
}

/** Drops unknown and server-owned fields. Throws a `ChangeRejection`. */
export function parseChange(input: unknown, nowMs: number): ParsedChange {
  const change = parseOrReject(changeSchema, input, 'change');
  const { type, id, restored } = change;
  const updatedAt = new Date(change.updatedAt).toISOString();
  if (Date.parse(updatedAt) > nowMs + MAX_CLOCK_SKEW_MS) {
    const message = `updatedAt must be at most 5 minutes ahead, received ${updatedAt}`;
    throw new ChangeRejection('clock_skew', 'updatedAt', message);
  }
  if (change.deleted) return { type, id, updatedAt, deleted: true };

  const data = parseOrReject(RECORD_SCHEMAS[type].data, change.data, 'data');
  normalizeTimestamps(data, nowMs);
  return { type, id, updatedAt, deleted: false, data, restored } as Upsert;
}
