import type { UserSession } from '../session/user-session';

/** Whether the plan has room to create or unarchive one more. Archived records do not count. */
export function canAddRecord(session: UserSession, type: 'truck' | 'driver'): boolean {
  const maxCount = session.getAccount().limits[`${type}Count`];
  return maxCount === null || session.records.listRecords(type).filter(({ archived }) => !archived).length < maxCount;
}
