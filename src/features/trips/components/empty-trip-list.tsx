import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useAccount, useUserSession } from '@/data/hooks/use-session';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { TripStatus } from '@/domain/records';

/** The phone has no trips: they are still loading, could not be loaded, or do not exist. */
export function EmptyTripList(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserSession();
  const { user, ownerName } = useAccount();
  const { lastSyncedAt, isOnline, errorCode } = useSyncStatus();

  if (lastSyncedAt === null) {
    if (isOnline && errorCode === null) return <SkeletonCards heights={[150, 124, 124]} />;
    return (
      <EmptyState
        icon={WifiOff}
        title={t('trips.list.loadFailed.title')}
        message={t('trips.list.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: () => void sync.syncNow() }}
      />
    );
  }
  if (user.role === 'driver') {
    return (
      <EmptyState
        icon={Flag}
        title={t('trips.list.emptyForDriver.title')}
        message={t('trips.list.emptyForDriver.message', { owner: ownerName })}
      />
    );
  }
  return (
    <EmptyState
      icon={Flag}
      title={t('trips.list.empty.title')}
      message={t('trips.list.empty.message')}
      action={{ label: t('trips.list.empty.action'), onPress: () => router.push('/trips/new') }}
    />
  );
}

export function NoMatchingTrips({ status, onShowAll }: { status: TripStatus; onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Search}
      title={t(`trips.list.noMatches.${status}`)}
      message={t('trips.list.noMatches.message')}
      action={{ label: t('trips.list.noMatches.action'), onPress: onShowAll }}
    />
  );
}
