import type { EntryLocation } from '@/domain/places';
import type { UserSession } from '../session/user-session';
import { StorageWriteError } from '../storage/user-stores';
import { updateRecord } from './save-record';

/** For a position that arrives after its entry was saved. An entry that is gone, or has a location, stays as it is. */
export function fillEntryLocation(session: UserSession, entryId: string, location: EntryLocation | null): void {
  const entry = session.records.getRecord('entry', entryId);
  if (!location || !entry || entry.lat !== null || entry.placeName !== null) return;
  try {
    updateRecord(session, 'entry', entryId, location);
  } catch (error) {
    // A full disk or a closed session: the entry itself is stored, and its location is optional.
    if (!(error instanceof StorageWriteError)) throw error;
  }
}
