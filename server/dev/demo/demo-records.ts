import type { RecordData, RecordType } from '../../src/sync/schemas/record-types.ts';
import type { Random } from './random.ts';

export const DEMO_TIME_ZONE = 'America/Sao_Paulo';

export interface DemoContext {
  /** In DEMO_TIME_ZONE, so that date-fns derives the account's days and months from it. */
  now: Date;
  random: Random;
}

export interface DemoRecord<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  data: RecordData<Type>;
}

type EntryData = RecordData<'entry'>;
export type EntryFields = Pick<EntryData, 'categoryId' | 'amountCents' | 'note'> & Partial<EntryData>;

/** A TZDate's own toISOString() keeps its offset, which the API refuses. */
export function formatTimestamp(instant: Date): string {
  return new Date(instant.getTime()).toISOString();
}

export function createEntry(id: string, occurredAt: Date, fields: EntryFields): DemoRecord<'entry'> {
  return {
    type: 'entry',
    id,
    data: {
      tripId: null,
      kind: 'expense',
      currency: 'BRL',
      occurredAt: formatTimestamp(occurredAt),
      lat: null,
      lng: null,
      placeName: null,
      source: 'manual',
      ...fields,
    },
  };
}
