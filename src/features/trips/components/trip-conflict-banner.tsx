import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useRecord, useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { findOldestConflictingTrip } from '../trip-list';

export function TripConflictBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { driverId } = useAccount().user;
  const trips = useRecords('trip');
  const trip = useMemo(() => findOldestConflictingTrip(trips), [trips]);
  const driver = useRecord('driver', trip?.driverId);
  if (!trip) return null;

  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={t(`trips.list.conflict.${trip.driverId === driverId ? 'own' : 'other'}`, { driver: driver?.name })}
      action={{ label: t('trips.list.conflict.action'), onPress: () => router.push(`/trips/${trip.id}`) }}
    />
  );
}
