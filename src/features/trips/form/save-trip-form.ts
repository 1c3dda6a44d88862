import type { RecordInput, RecordPatch } from '@/data/commands/record-input';
import { saveRecord, type SaveResult, updateRecord } from '@/data/commands/save-record';
import type { UserSession } from '@/data/session/user-session';
import { parseFreight, type TripFormValues } from './trip-form-values';
import type { TripRoute } from './use-trip-route';

type TripPlan = RecordInput<'trip'>;

/** The fields of a group are saved together, so that they never mix with another phone's edit. */
const FIELD_GROUPS: (keyof TripPlan)[][] = [
  ['originName', 'originLat', 'originLng', 'destName', 'destLat', 'destLng'],
  ['freightCents', 'cargoTonnes', 'ratePerTonneCents'],
  ['truckId'],
  ['trailerId'],
  ['clientId'],
  ['driverId'],
  ['plannedStartAt'],
  ['paymentDueDate'],
];

function createTripPlan({ records }: UserSession, values: TripFormValues): TripPlan {
  const { origin, destination, truckId, driverId, plannedStartAt, paymentDueDate } = values;
  const freight = parseFreight(values);
  if (!origin || !destination || !truckId || !driverId || !freight) {
    throw new Error('values must have an origin, a destination, a truckId, a driverId and a freight');
  }
  return {
    originName: origin.name,
    originLat: origin.lat,
    originLng: origin.lng,
    destName: destination.name,
    destLat: destination.lat,
    destLng: destination.lng,
    truckId,
    driverId,
    // Either can be deleted while the form is open.
    trailerId: records.getRecord('trailer', values.trailerId ?? '')?.id ?? null,
    clientId: records.getRecord('client', values.clientId ?? '')?.id ?? null,
    plannedStartAt,
    paymentDueDate,
    ...freight,
  };
}

interface TripSubmission {
  tripId: string;
  values: TripFormValues;
  /** The route between the ends in `values`, if it has arrived. Without one, the next sync calculates it. */
  route: TripRoute | undefined;
}

export function createTrip(session: UserSession, { tripId, values, route }: TripSubmission): SaveResult<'trip'> {
  return saveRecord(session, 'trip', { id: tripId, ...createTripPlan(session, values), ...route });
}

/** Saves only what differs from `initialValues`, which keeps the changes that arrived while the form was open. */
export function updateTrip(
  session: UserSession,
  { tripId, values, route }: TripSubmission,
  initialValues: TripFormValues,
): SaveResult<'trip'> {
  const plan = createTripPlan(session, values);
  const initialPlan = createTripPlan(session, initialValues);
  const isPlanned = session.records.getRecord('trip', tripId)?.status === 'planned';
  const changedNames = FIELD_GROUPS.filter((names) => names.some((name) => plan[name] !== initialPlan[name]))
    .flat()
    .filter((name) => name !== 'driverId' || isPlanned);
  const patch: RecordPatch<'trip'> = Object.fromEntries(changedNames.map((name) => [name, plan[name]]));
  return updateRecord(session, 'trip', tripId, changedNames.includes('originLat') ? { ...patch, ...route } : patch);
}
