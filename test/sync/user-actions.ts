import { deleteRecord } from '@/data/commands/delete-record';
import { canEditEntry } from '@/data/commands/record-access';
import { saveRecord, updateRecord } from '@/data/commands/save-record';
import { cancelTrip, correctTripKm, finishTrip, startTrip } from '@/data/commands/trip-commands';
import { isProjectedEntry } from '@/data/records/entry-projections';
import type { UserSession } from '@/data/session/user-session';
import type { Entry, Trip, TripStatus } from '@/domain/records';
import type { SimulatedPhone } from '@test/simulated-phone';
import type { ScheduleHistory } from './schedule-history';
import { addTrip, type Fleet } from './test-fleet';

export interface ActionContext {
  phone: SimulatedPhone;
  fleet: Fleet;
  history: ScheduleHistory;
  /** Selects a record, or an alternative. */
  choice: number;
}

const isOwner = (session: UserSession) => session.getAccount().user.role === 'owner';

function pickEntry({ phone: { session }, choice }: ActionContext): Entry | undefined {
  const entries = session.records
    .listRecords('entry')
    .filter((entry) => !isProjectedEntry({ type: 'entry', id: entry.id }) && canEditEntry(session.getAccount(), entry));
  return entries[choice % entries.length];
}

function pickTrip({ phone, choice }: ActionContext, ...statuses: TripStatus[]): Trip | undefined {
  const trips = phone.session.records.listRecords('trip');
  const candidates = trips.filter(({ status }) => statuses.length === 0 || statuses.includes(status));
  return candidates[choice % candidates.length];
}

function recordStatus({ phone: { session }, history }: ActionContext, tripId: string): void {
  const status = session.records.getRecord('trip', tripId)?.status ?? 'planned';
  history.statusChanges.push({ tripId, status, isByDriver: !isOwner(session) });
}

/** Each does nothing when the phone has no record that it applies to, or the role forbids it. */
export const USER_ACTIONS = {
  addEntry(context) {
    const { phone, history, choice } = context;
    const { record } = saveRecord(phone.session, 'entry', {
      tripId: choice % 4 === 0 ? null : (pickTrip(context)?.id ?? null),
      categoryId: 'fuel',
      kind: 'expense',
      amountCents: history.createAmountCents(),
      occurredAt: phone.session.clock.getTimestamp(),
    });
    history.savedEntryIds.add(record.id);
  },
  editEntry(context) {
    const entry = pickEntry(context);
    if (!entry) return;
    updateRecord(context.phone.session, 'entry', entry.id, { amountCents: context.history.createAmountCents() });
    context.history.replacedAmounts.add(entry.amountCents);
  },
  moveEntry(context) {
    const entry = pickEntry(context);
    const tripId = entry?.tripId ? null : (pickTrip(context)?.id ?? null);
    const amountCents = context.history.createAmountCents();
    if (entry) updateRecord(context.phone.session, 'entry', entry.id, { tripId, amountCents });
  },
  deleteEntry(context) {
    const entry = pickEntry(context);
    if (!entry) return;
    const { undo } = deleteRecord(context.phone.session, 'entry', entry.id);
    if (context.choice % 3 !== 0 || !undo()) context.history.deletedEntryIds.add(entry.id);
  },
  addTrip({ phone, fleet, history, choice }) {
    if (isOwner(phone.session)) addTrip(phone, fleet.driverIds[choice % 2]!, history.createAmountCents());
  },
  editFreight(context) {
    const trip = pickTrip(context);
    if (!trip || !isOwner(context.phone.session)) return;
    updateRecord(context.phone.session, 'trip', trip.id, { freightCents: context.history.createAmountCents() });
    context.history.replacedAmounts.add(trip.freightCents);
  },
  reassignTrip(context) {
    const trip = pickTrip(context, 'planned');
    if (!trip || !isOwner(context.phone.session)) return;
    const driverId = context.fleet.driverIds.find((id) => id !== trip.driverId);
    const freightCents = context.history.createAmountCents();
    updateRecord(context.phone.session, 'trip', trip.id, { driverId, freightCents });
  },
  renameTruck({ phone: { session }, choice }) {
    if (isOwner(session)) updateRecord(session, 'truck', 'truck-1', { model: `Scania R${choice}` });
  },
  advanceTrip(context) {
    const { session } = context.phone;
    const trip = pickTrip(context, 'planned', 'active', 'finished');
    if (!trip) return;
    if (trip.status === 'planned') startTrip(session, trip.id);
    else (trip.status === 'active' ? finishTrip : correctTripKm)(session, trip.id, 100 + context.choice);
    recordStatus(context, trip.id);
  },
  cancelTrip(context) {
    const trip = pickTrip(context, 'planned', 'active');
    if (!trip) return;
    cancelTrip(context.phone.session, trip.id, context.choice % 2 === 0 ? 0 : 500);
    recordStatus(context, trip.id);
  },
  closeOrReopenSettlement({ phone: { session }, choice }) {
    if (!isOwner(session)) return;
    const items = session.records
      .listRecords('trip')
      .filter(
        ({ status, driverId, syncState }) => status === 'finished' && driverId === 'driver-1' && syncState === 'synced',
      )
      .map(({ id }) => ({ type: 'commission' as const, sourceId: id, amountCents: 100 + choice }));
    const period = { startDate: '2027-01-01', endDate: '2027-01-31' };
    const status = choice % 3 === 0 ? 'open' : 'closed';
    const closedAt = status === 'closed' ? session.clock.getTimestamp() : null;
    saveRecord(session, 'settlement', { id: 'settlement-1', driverId: 'driver-1', ...period, status, closedAt, items });
  },
} satisfies Record<string, (context: ActionContext) => void>;
