import type { UserSession } from '@/data/session/user-session';
import { listSelectableCategories } from '@/domain/categories';
import { findOnlyTruckId } from '@/domain/only-truck';
import type { Language } from '@/domain/records';
import { createEntryValues, DEFAULT_CATEGORY_IDS, type EntryValues, type InitialFields } from './entry-values';

/** With one truck the form does not ask which was refuelled. */
export function createInitialValues({ records }: UserSession, fields: InitialFields, language: Language): EntryValues {
  const truckId = fields.truckId ?? findOnlyTruckId(records.listRecords('truck'));
  return createEntryValues({ ...fields, truckId }, language);
}

/** The last expense category, now, `tripId` or else the user's active trip, and the current position. */
export function createNewEntryValues(
  session: UserSession,
  tripId: string | undefined,
  language: Language,
): EntryValues {
  const { records, preferenceStore, clock } = session;
  const { driverId } = session.getAccount().user;
  const { lastCategoryId } = preferenceStore.getState();
  const category = listSelectableCategories(records.listRecords('category'), 'expense').find(
    ({ id }) => id === lastCategoryId,
  );
  const trip =
    (tripId ? records.getRecord('trip', tripId) : undefined) ??
    records.listRecords('trip').find((item) => item.status === 'active' && item.driverId === driverId);

  const fields: InitialFields = {
    kind: 'expense',
    categoryId: category?.id ?? DEFAULT_CATEGORY_IDS.expense,
    occurredAt: clock.getTimestamp(),
    tripId: trip?.id ?? null,
  };
  return { ...createInitialValues(session, fields, language), location: 'current' };
}
