import type { UserSession } from '../session/user-session';
import { CommandError } from './command-error';
import { canEditEntry } from './record-access';
import { queueEdit } from './queue-edit';

/** The server writes a trip's freight entry from the trip, so a new amount for the entry is an edit of the trip. */
export function setFreightEntryAmount(session: UserSession, entryId: string, amountCents: number): () => void {
  const entry = session.records.getRecord('entry', entryId);
  const trip = entry?.tripId ? session.records.getRecord('trip', entry.tripId) : undefined;
  if (!entry || !trip) throw new CommandError('record_deleted', `entry ${entryId} has no trip`);
  if (!canEditEntry(session.getAccount(), entry)) throw new CommandError('read_only', `entry ${entryId} is read-only`);

  const { id, status, freightCents, ratePerTonneCents, cancelledFreightCents } = trip;
  if (status === 'cancelled') {
    queueEdit(session, 'trip', id, { cancelledFreightCents: amountCents });
    return () => queueEdit(session, 'trip', id, { cancelledFreightCents });
  }
  // The rate no longer explains a freight that was typed over it.
  if (amountCents !== freightCents)
    queueEdit(session, 'trip', id, { freightCents: amountCents, ratePerTonneCents: null });
  return () => queueEdit(session, 'trip', id, { freightCents, ratePerTonneCents });
}
