import type { TFunction } from 'i18next';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveTrip } from '@/data/tracking/use-live-trip';
import { formatKm, formatNumber, formatPercent } from '@/domain/numbers';
import type { Language, Trip } from '@/domain/records';
import { getTripKm } from '@/domain/trip-totals';
import { useLanguage } from '@/i18n/use-language';
import { Icon } from '../ui/icon';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';

/** "1.246 de 2.010 km" while tracked, otherwise the trip's km, marked as approximate for an estimated route. */
export function formatTripDistance(t: TFunction, trip: Trip, language: Language): string {
  if (trip.status === 'active' && trip.progressKm !== null && trip.routeKm > 0) {
    const drivenKm = formatNumber(trip.drivenKm, language);
    return t('trips.progress.kmOfRoute', { drivenKm, routeKm: formatKm(trip.routeKm, language) });
  }
  const km = getTripKm(trip);
  if (km === 0 && trip.routeGeometry === null) return t('trips.card.noRoute');
  const isEstimate = trip.drivenKm === 0 && trip.routeSource === 'estimate';
  const kmText = formatKm(km, language);
  return isEstimate ? t('trips.progress.approximateKm', { km: kmText }) : kmText;
}

/** An active trip's bar and percentage, or the reason that it has none. */
export function TripProgress({ trip: record }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { trip, position, progressFraction, trackingStatus } = useLiveTrip(record);

  if (progressFraction !== null) {
    return (
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar fraction={progressFraction} label={t('trips.progress.label')} markerIcon={Truck} />
        </View>
        <Text variant="label" className="tabular-nums">
          {formatPercent(progressFraction, language)}
        </Text>
      </View>
    );
  }

  const isRecording = trackingStatus === 'recording';
  const reason = t(isRecording ? 'trips.progress.waiting' : 'trips.progress.notTracked');
  return (
    <View className="min-h-7 flex-row items-center gap-2">
      <View className="mr-1 h-2 flex-1 rounded-full bg-border" />
      <Icon icon={position || isRecording ? Navigation : MapPinOff} color="muted" size={16} />
      <Text variant="secondary" tone="muted" className="font-medium">
        {position ? t('trips.progress.kmDriven', { km: formatKm(trip.drivenKm, language) }) : reason}
      </Text>
    </View>
  );
}
