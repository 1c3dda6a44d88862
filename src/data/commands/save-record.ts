import type { RecordsByType, RecordType, Trip } from '@/domain/records';
import { isProjectedEntry } from '../records/entry-projections';
import type { Fields } from '../records/record-fields';
import { LIFECYCLE_FIELDS } from '../records/trip-merge';
import type { UserSession } from '../session/user-session';
import { CommandError } from './command-error';
import { deleteRecord } from './delete-record';
import { setFreightEntryAmount } from './freight-entry';
import { queueEdit } from './queue-edit';
import type { RecordInput, RecordPatch } from './record-input';

const ENDPOINT_FIELDS = ['originLat', 'originLng', 'destLat', 'destLng'] as const;
const NO_ROUTE = { routeGeometry: null, routeKm: 0, routeSource: null };

export interface SaveResult<Type extends RecordType> {
  record: RecordsByType[Type];
  /** Deletes the record if the save created it, and otherwise restores the fields that the save changed. */
  undo(): void;
}

/** Drops the lifecycle that a form may carry from when it opened, and a route that no longer fits the endpoints. */
function prepareTripPlan(trip: Trip | undefined, fields: Fields): Fields {
  const excludedNames: string[] = [...LIFECYCLE_FIELDS, 'planUpdatedAt'];
  const plan = Object.fromEntries(Object.entries(fields).filter(([name]) => !excludedNames.includes(name)));
  if (!trip) return plan;
  const isMoved = ENDPOINT_FIELDS.some((name) => (plan[name] ?? trip[name]) !== trip[name]);
  const hasNewRoute = plan.routeGeometry && JSON.stringify(plan.routeGeometry) !== JSON.stringify(trip.routeGeometry);
  return isMoved && !hasNewRoute ? { ...plan, ...NO_ROUTE } : plan;
}

function applyFields(session: UserSession, type: RecordType, id: string, input: Fields): () => void {
  const { records } = session;
  if (isProjectedEntry({ type, id })) {
    return setFreightEntryAmount(session, id, Number(input.amountCents ?? records.getRecord('entry', id)?.amountCents));
  }
  const previous: Fields | undefined = records.getRecord(type, id);
  const fields = type === 'trip' ? prepareTripPlan(records.getRecord('trip', id), input) : input;
  queueEdit(session, type, id, fields);
  if (!previous) return () => void deleteRecord(session, type, id);
  const changedNames = Object.keys(fields).filter((name) => fields[name] !== previous[name]);
  return () => queueEdit(session, type, id, Object.fromEntries(changedNames.map((name) => [name, previous[name]])));
}

function saveFields<Type extends RecordType>(
  session: UserSession,
  type: Type,
  id: string,
  fields: Fields,
): SaveResult<Type> {
  const undo = applyFields(session, type, id, fields);
  const record = session.records.getRecord(type, id);
  if (!record) throw new CommandError('record_deleted', `${type} ${id} does not exist after the save`);
  return { record, undo };
}

/**
 * Creates a record, or changes the one that `input.id` names; fields that `input` omits keep their values. It is stored
 * when this returns. Of a freight entry only the amount is taken. Throws `CommandError` or `StorageWriteError`.
 */
export function saveRecord<Type extends RecordType>(
  session: UserSession,
  type: Type,
  input: RecordInput<Type>,
): SaveResult<Type> {
  return saveFields(session, type, input.id ?? session.createId(), input);
}

/** As `saveRecord`, for some fields of a record that exists. */
export function updateRecord<Type extends RecordType>(
  session: UserSession,
  type: Type,
  id: string,
  patch: RecordPatch<Type>,
): SaveResult<Type> {
  if (!session.records.getRecord(type, id)) throw new CommandError('record_deleted', `${type} ${id} does not exist`);
  return saveFields(session, type, id, patch);
}
