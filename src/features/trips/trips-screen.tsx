import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { SyncBanner } from '@/components/sync-banner';
import { TripCard } from '@/components/trips/trip-card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { Trip } from '@/domain/records';
import { GUTTER } from '@/theme/layout';
import { EmptyTripList, NoMatchingTrips } from './components/empty-trip-list';
import { TripConflictBanner } from './components/trip-conflict-banner';
import { listTrips, TRIP_FILTERS, type TripFilter } from './trip-list';

const SKELETON_HEIGHTS = [150, 124, 124];

function renderTrip({ item }: { item: Trip }): ReactElement {
  return (
    <View className="pb-3">
      <TripCard trip={item} />
    </View>
  );
}

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useAccount().user.role === 'owner';
  const allTrips = useRecords('trip');
  const [filter, setFilter] = useState<TripFilter>('all');
  const trips = useMemo(() => listTrips(allTrips, filter), [allTrips, filter]);
  const hasTrips = allTrips.length > 0;
  const isFirstLoad = useIsFirstLoad();

  if (isFirstLoad) {
    return (
      <Screen header={<TabHeader title={t('common.tabs.trips')} />}>
        <FirstLoad heights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  const header = (
    <>
      <TabHeader title={t('common.tabs.trips')} />
      <SyncBanner />
      {hasTrips && (
        <ChipRow>
          {TRIP_FILTERS.map((value) => (
            <Chip
              key={value}
              label={t(`trips.list.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      )}
      <TripConflictBanner />
    </>
  );

  if (!hasTrips) {
    return (
      <Screen header={header}>
        <EmptyTripList />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        // A new filter starts from the top.
        key={filter}
        data={trips}
        renderItem={renderTrip}
        keyExtractor={({ id }) => id}
        getItemType={({ status }) => status}
        // A trip that is inserted above the first one must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: isOwner ? FLOATING_BUTTON_CLEARANCE : 0 }}
        ListEmptyComponent={
          filter === 'all' ? null : <NoMatchingTrips status={filter} onShowAll={() => setFilter('all')} />
        }
      />
      {isOwner && trips.length > 0 && (
        <FloatingButton icon={Plus} label={t('trips.list.new')} onPress={() => router.push('/trips/new')} />
      )}
    </Screen>
  );
}
