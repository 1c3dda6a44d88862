import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { useAccount } from '@/data/hooks/use-session';
import type { TripStatus } from '@/domain/records';

export function EmptyTripList(): ReactElement {
  const { t } = useTranslation();
  const { user, ownerName } = useAccount();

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
