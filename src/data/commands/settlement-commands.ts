import type { Period } from '@/domain/periods';
import type { Settlement } from '@/domain/records';
import { createUnsettledFilter, getSettlementId, type SettlementItem } from '@/domain/settlements';
import type { UserSession } from '../session/user-session';
import { saveRecord, updateRecord } from './save-record';

/** Leaves out the items that another phone has settled since the user saw them; undefined when none remains. */
export function closeSettlement(
  session: UserSession,
  driverId: string,
  period: Period,
  confirmedItems: readonly SettlementItem[],
): Settlement | undefined {
  const settlements = session.records.listRecords('settlement');
  const isUnsettled = createUnsettledFilter(settlements);
  const items = confirmedItems.filter(({ type, sourceId }) => isUnsettled(type, sourceId));
  if (items.length === 0) return undefined;
  return saveRecord(session, 'settlement', {
    id: getSettlementId(driverId, period, settlements),
    driverId,
    startDate: period.startDate,
    endDate: period.endDate,
    status: 'closed',
    closedAt: session.clock.getTimestamp(),
    items,
  }).record;
}

export function reopenSettlement(session: UserSession, settlementId: string): Settlement {
  return updateRecord(session, 'settlement', settlementId, { status: 'open', closedAt: null }).record;
}
