import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteTitle } from '@/components/route-title';
import { SyncMark } from '@/components/sync-mark';
import { TripStatusBadge } from '@/components/trip-status-badge';
import { formatTripDistance } from '@/components/trips/trip-progress';
import { useTripDatesText } from '@/components/trips/use-trip-dates';
import { Text } from '@/components/ui/text';
import { useNow } from '@/components/use-now';
import { useRecord } from '@/data/hooks/use-records';
import { formatAge } from '@/domain/date-format';
import { NO_BREAK_SPACE } from '@/domain/numbers';
import type { Trip } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';

const WORD_JOINER = '\u2060';

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}

export function TripHeading({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const truck = useRecord('truck', trip.truckId);
  const datesText = useTripDatesText(trip);
  const lastSeenAt = trip.status === 'active' ? trip.lastSeenAt : null;
  const age = useNow((now) => (lastSeenAt && formatAge(lastSeenAt, now, language)) ?? t('trips.detail.justNow'));
  const timeText = lastSeenAt === null ? datesText : t('trips.detail.positionAge', { age });
  const parts = [
    truck?.plate,
    trip.status === 'planned' ? null : formatTripDistance(t, trip, language),
    timeText && preventLineBreaks(timeText),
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
