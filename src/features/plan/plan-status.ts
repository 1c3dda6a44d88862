import type { RecordStore } from '@/data/records/record-store';
import type { Account } from '@/domain/records';
import { getDayKey } from '@/domain/time-zone';

export type PlanStatus = 'free' | 'pro' | 'lapsed';

/** A revoked tier leaves no expiry date: it shows only as more accepted records than the free tier allows. */
export function getPlanStatus({ entitlement, limits }: Account, records: RecordStore): PlanStatus {
  if (entitlement.pro) return 'pro';
  const exceedsLimits = (['truck', 'driver'] as const).some((type) => {
    const activeRecords = records
      .listRecords(type)
      .filter(({ archived, syncState }) => !archived && syncState === 'synced');
    return activeRecords.length > (limits[`${type}Count`] ?? Infinity);
  });
  return entitlement.expiresAt !== null || exceedsLimits ? 'lapsed' : 'free';
}

/** `expiresAt` is exclusive, so a tier that expires at midnight ends on the day before. */
export function getLastPaidDayKey({ entitlement: { expiresAt }, user }: Account): string | null {
  return expiresAt === null ? null : getDayKey(new Date(Date.parse(expiresAt) - 1).toISOString(), user.timeZone);
}
