import type { RecordType, Trip } from '@/domain/records';
import { getTripKm } from '@/domain/trip-totals';
import type { PendingChange } from '../records/outbox';
import { type Fields, OPTIONAL_FIELD_DEFAULTS, pickWritableFields } from '../records/record-fields';
import { LIFECYCLE_FIELDS } from '../records/trip-merge';
import type { UserSession } from '../session/user-session';
import { getLaterStamp } from '../sync/server-clock';
import { CommandError } from './command-error';
import { INPUT_DEFAULTS } from './record-input';

/** A calculated route is stamped 1 ms after the previous plan, and a user's edit must beat it. */
const PLAN_STAMP_STEP_MS = 2;

interface Edit {
  updatedAt: string;
  data: Fields;
}

function pickChangedFields(record: Fields, fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name])),
  );
}

/** Stamps only the groups that `changedNames` touch. */
function stampTripGroups({ clock }: UserSession, trip: Trip | undefined, changedNames: string[], edit: Edit): Edit {
  const lifecycleCount = LIFECYCLE_FIELDS.filter((name) => changedNames.includes(name)).length;
  const planUpdatedAt =
    trip && lifecycleCount === changedNames.length
      ? trip.planUpdatedAt
      : clock.createStamp(trip?.planUpdatedAt, PLAN_STAMP_STEP_MS);
  const lifecycleUpdatedAt =
    trip && lifecycleCount === 0 ? trip.lifecycleUpdatedAt : clock.createStamp(trip?.lifecycleUpdatedAt);
  return {
    updatedAt: [planUpdatedAt, lifecycleUpdatedAt].reduce(getLaterStamp, edit.updatedAt),
    data: { ...edit.data, planUpdatedAt, lifecycleUpdatedAt },
  };
}

/**
 * The server takes a pushed odometer as read at the change's `updatedAt`, and adds the trips finished since. So an edit
 * sends none, unless it replaces a change that carried a reading: that reading is brought up to date.
 */
function getCarriedOdometerKm({ records }: UserSession, pending: PendingChange | undefined): number | undefined {
  if (typeof pending?.data?.odometerKm !== 'number') return undefined;
  const readAt = pending.restored?.odometerReadAt ?? pending.updatedAt;
  return records
    .listRecords('trip')
    .filter(({ truckId, finishedAt }) => truckId === pending.id && finishedAt !== null && finishedAt >= readAt)
    .reduce((odometerKm, trip) => odometerKm + Math.round(getTripKm(trip)), pending.data.odometerKm);
}

/** Puts `fields` over the record, or over the defaults for a new one, in the outbox. No difference, no change. */
export function queueEdit(session: UserSession, type: RecordType, id: string, fields: Fields): void {
  const { records, clock } = session;
  if (records.isDeleted(type, id)) throw new CommandError('record_deleted', `${type} ${id} was deleted`);
  const record = records.getRecord(type, id);
  const pending = records.outbox.get({ type, id });
  const changedFields = pickChangedFields(record ?? {}, pickWritableFields(type, fields));
  const changedNames = Object.keys(changedFields);
  if (record && changedNames.length === 0 && !pending?.rejection) return;

  const baseFields = record ?? { ...OPTIONAL_FIELD_DEFAULTS[type], ...INPUT_DEFAULTS[type] };
  let edit: Edit = {
    updatedAt: clock.createStamp(record?.updatedAt),
    data: pickWritableFields(type, { ...baseFields, ...changedFields }),
  };
  if (type === 'trip') edit = stampTripGroups(session, records.getRecord('trip', id), changedNames, edit);
  if (type === 'truck') {
    const odometerKm = changedFields.odometerKm ?? getCarriedOdometerKm(session, pending);
    edit.data = pickWritableFields(type, { ...edit.data, odometerKm });
  }
  records.write((writer) => writer.putChange({ type, id, ...edit }));
  session.sync.requestSync();
}
