import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TripPaymentsCard } from '@/components/payments/trip-payments-card';
import { RouteTitle } from '@/components/route-title';
import { SyncBanner } from '@/components/sync-banner';
import { SyncMark } from '@/components/sync-mark';
import { TripStatusBadge } from '@/components/trip-status-badge';
import { formatTripDistance, TripProgress } from '@/components/trips/trip-progress';
import { useTripDatesText } from '@/components/trips/use-trip-dates';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useNow } from '@/components/use-now';
import { useRecord } from '@/data/hooks/use-records';
import { useLiveTrip } from '@/data/tracking/use-live-trip';
import { formatAge } from '@/domain/date-format';
import { NO_BREAK_SPACE } from '@/domain/numbers';
import type { Trip } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services';
import { TrackingBanner } from './tracking-banner';
import { TripMap } from './trip-map';
import { PlannedTripCard, TripResultCard } from './trip-result-card';

function TripHeading({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const truck = useRecord('truck', trip.truckId);
  const datesText = useTripDatesText(trip);
  const lastSeenAt = trip.status === 'active' ? trip.lastSeenAt : null;
  const age = useNow((now) => (lastSeenAt && formatAge(lastSeenAt, now, language)) ?? t('trips.detail.justNow'));
  const parts = [
    truck?.plate,
    trip.status === 'planned' ? null : formatTripDistance(t, trip, language),
    lastSeenAt === null ? datesText : t('trips.detail.positionAge', { age }).replaceAll(' ', NO_BREAK_SPACE),
  ];

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <RouteTitle trip={trip} variant="subtitle" />
        <TripStatusBadge status={trip.status} />
      </View>
      <View className="flex-row items-start gap-2">
        <Text testID="trip-subtitle" variant="secondary" tone="muted" className="flex-1">
          {parts.filter(Boolean).join(' · ')}
        </Text>
        <SyncMark record={trip} />
      </View>
    </View>
  );
}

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
