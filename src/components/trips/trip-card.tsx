import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTripTotals } from '@/data/hooks/use-entries';
import { useRecord } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { useLiveTrip } from '@/data/tracking/use-live-trip';
import { formatMoney } from '@/domain/money';
import type { Trip } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { MoneyText } from '../money-text';
import { RouteTitle } from '../route-title';
import { SyncMark } from '../sync-mark';
import { TripStatusBadge } from '../trip-status-badge';
import { Card, Divider } from '../ui/card';
import { Text } from '../ui/text';
import { formatTripDistance, TripProgress } from './trip-progress';
import { useTripDatesText } from './use-trip-dates';

interface TripCardProps {
  trip: Trip;
  /** For Home: leaves out the client, the dates and the cost per km. */
  isCompact?: boolean;
}

function joinFacts(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Names the driver when that is not the user, so that a fleet's trips can be told apart. */
function TripDescription({ trip, isCompact }: TripCardProps): ReactElement | null {
  const isOwnTrip = useAccount().user.driverId === trip.driverId;
  const driver = useRecord('driver', isOwnTrip ? null : trip.driverId);
  const client = useRecord('client', trip.clientId);
  const truck = useRecord('truck', trip.truckId);
  const datesText = useTripDatesText(trip);
  if (isCompact && isOwnTrip) return null;

  const driverLine = joinFacts(driver?.name, truck?.plate);
  // The dates come first, so that a long name is what gets truncated.
  const jobLine = joinFacts(datesText, client?.name ?? (isOwnTrip ? truck?.plate : null));

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        {!isOwnTrip && (
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {driverLine}
          </Text>
        )}
        {!isCompact && jobLine !== '' && (
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {jobLine}
          </Text>
        )}
      </View>
      <SyncMark record={trip} />
    </View>
  );
}

function TripFigures({ trip: record, isCompact }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { trip } = useLiveTrip(record);
  const { costPerKmCents, profitCents } = useTripTotals(trip);
  const isPlanned = trip.status === 'planned';
  const hasCostPerKm = !isCompact && trip.status === 'finished' && costPerKmCents;
  const costText = hasCostPerKm ? ` · ${t('common.perKm', { amount: formatMoney(costPerKmCents, language) })}` : '';
  const resultLabel = t(profitCents < 0 ? 'common.loss' : 'common.profit');

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text variant="secondary" tone="muted">
        {formatTripDistance(t, trip, language) + costText}
      </Text>
      <View className="grow flex-row items-baseline justify-end gap-1.5">
        {!hasCostPerKm && (
          <Text variant="secondary" tone="muted">
            {isPlanned ? t('common.categories.freight') : resultLabel}
          </Text>
        )}
        {isPlanned ? <MoneyText cents={trip.freightCents} /> : <MoneyText cents={profitCents} meaning="result" />}
      </View>
    </View>
  );
}

/** A trip in a list. It opens the trip's detail. */
export function TripCard(props: TripCardProps): ReactElement {
  const { trip } = props;
  return (
    <Card testID="trip-card" className="gap-3" onPress={() => router.push(`/trips/${trip.id}`)}>
      <View className="gap-0.5">
        <View className="flex-row items-start gap-2">
          <RouteTitle trip={trip} />
          <TripStatusBadge status={trip.status} />
        </View>
        <TripDescription {...props} />
      </View>
      {trip.status === 'active' ? <TripProgress trip={trip} /> : <Divider />}
      <TripFigures {...props} />
    </Card>
  );
}
