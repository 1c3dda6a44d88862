import { useNow } from '@/components/use-now';
import { useAccount } from '@/data/hooks/use-session';
import type { Driver } from '@/domain/records';

export type DriverAccess = 'you' | 'archived' | 'joined' | 'invited' | 'expired' | 'awaitingCode';

function getDriverAccess(driver: Driver, ownDriverId: string | null, now: string): DriverAccess {
  if (driver.id === ownDriverId) return 'you';
  if (driver.archived) return 'archived';
  if (driver.userId !== null) return 'joined';
  if (driver.inviteCode === null || driver.inviteExpiresAt === null) return 'awaitingCode';
  return driver.inviteExpiresAt > now ? 'invited' : 'expired';
}

export function useDriverAccess(driver: Driver): DriverAccess {
  const { driverId } = useAccount().user;
  return useNow((now) => getDriverAccess(driver, driverId, now));
}
