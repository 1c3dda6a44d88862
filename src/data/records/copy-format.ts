import type { components } from '@/api/generated/schema';
import type { RecordType, RouteGeometry } from '@/domain/records';
import { type AnyRecord, type Fields, OPTIONAL_FIELD_DEFAULTS } from './record-fields';

// A copy is stored as JSON in the shape that screens read, so loading it needs no conversion. A trip's route follows on
// a second line and is parsed on first use: few routes are ever drawn, and parsing all would double the launch time.

export type SyncRecord = components['schemas']['SyncRecord'];

interface Tombstone {
  id: string;
  updatedAt: string;
  deleted: true;
}

export type ServerCopy = AnyRecord | Tombstone;

export function isTombstone(copy: ServerCopy | undefined): copy is Tombstone {
  return copy !== undefined && 'deleted' in copy;
}

export function serializeCopy({ id, updatedAt, deleted, data }: SyncRecord): string {
  if (deleted) return JSON.stringify({ id, updatedAt, deleted });
  const fields: Fields = { ...data, id, updatedAt, syncState: 'synced' };
  if (!fields.routeGeometry) return JSON.stringify(fields);
  return `${JSON.stringify({ ...fields, routeGeometry: undefined })}\n${JSON.stringify(fields.routeGeometry)}`;
}

function parseTrip(text: string): Fields {
  const [fieldsText = '', routeText] = text.split('\n');
  const fields = JSON.parse(fieldsText) as Fields;
  if (routeText === undefined) return fields;
  let route: RouteGeometry | undefined;
  const getRoute = (): RouteGeometry => (route ??= JSON.parse(routeText) as RouteGeometry);
  return Object.defineProperty(fields, 'routeGeometry', { enumerable: true, get: getRoute });
}

/** A copy that was stored before an optional field existed gets that field's default. */
export function parseCopy(type: RecordType, text: string): ServerCopy {
  const fields = type === 'trip' ? parseTrip(text) : (JSON.parse(text) as Fields);
  const defaults: Fields = fields.deleted ? {} : OPTIONAL_FIELD_DEFAULTS[type];
  for (const name in defaults) {
    if (fields[name] === undefined) fields[name] = defaults[name];
  }
  return fields as ServerCopy;
}
