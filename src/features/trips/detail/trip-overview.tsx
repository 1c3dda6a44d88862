import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TripPaymentsCard } from '@/components/payments/trip-payments-card';
import { SyncBanner } from '@/components/sync-banner';
import { TripProgress } from '@/components/trips/trip-progress';
import { SectionHeader } from '@/components/ui/section-header';
import { useLiveTrip } from '@/data/tracking/use-live-trip';
import type { Trip } from '@/domain/records';
import { useServices } from '@/services/services';
import { TrackingBanner } from './tracking-banner';
import { TripHeading } from './trip-heading';
import { TripMap } from './trip-map';
import { PlannedTripCard, TripResultCard } from './trip-result-card';

/** Everything above the trip's entries. */
export function TripOverview({ trip: record }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { TripAccessory } = useServices();
  const { trip, trackingStatus } = useLiveTrip(record);

  return (
    <>
      <TripMap trip={record} />
      <View className="-mt-1.5 gap-3 px-5 pb-3">
        <TripHeading trip={trip} />
        {trip.status === 'active' && <TripProgress trip={record} />}
        {trackingStatus !== 'idle' && trackingStatus !== 'recording' && <TrackingBanner status={trackingStatus} />}
        <SyncBanner />
        {trip.status === 'planned' ? <PlannedTripCard trip={trip} /> : <TripResultCard trip={trip} />}
        {TripAccessory && <TripAccessory tripId={trip.id} />}
        <TripPaymentsCard trip={trip} />
        <SectionHeader title={t('trips.detail.entries')} />
      </View>
    </>
  );
}
