import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TripCard } from '@/components/trips/trip-card';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import type { Trip } from '@/domain/records';

const MAX_TRIP_COUNT = 8;

export function ActiveTrips({ trips }: { trips: readonly Trip[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('home.trips.active', { count: trips.length })} />
      {trips.slice(0, MAX_TRIP_COUNT).map((trip) => (
        <TripCard key={trip.id} trip={trip} isCompact />
      ))}
      {trips.length > MAX_TRIP_COUNT && (
        <Button
          variant="surface"
          size="medium"
          label={t('home.trips.more', { count: trips.length - MAX_TRIP_COUNT })}
          onPress={() => router.navigate('/trips')}
        />
      )}
    </>
  );
}
