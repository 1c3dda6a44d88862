import { router } from 'expo-router';

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyText } from '@/components/money-text';
import { useDueDateText } from '@/components/payments/use-due-date-text';
import { RouteTitle } from '@/components/route-title';
import { useTripDatesText } from '@/components/trips/use-trip-dates';
import { Button } from '@/components/ui/button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';

import { useDates } from '@/components/use-dates';

import { isOverdue, type TripBalance } from '@/domain/payments';
import { formatRouteName } from '@/domain/route-name';

interface BalanceRowProps {
  balance: TripBalance;
  onMarkPaid: (tripId: string) => void;
}

export function BalanceRow({ balance, onMarkPaid }: BalanceRowProps): ReactElement {
  const { t } = useTranslation();

  const { trip, outstandingCents } = balance;
  const datesText = useTripDatesText(trip);
  const dueDateText = useDueDateText(balance);
  const isLate = isOverdue(balance, useDates().todayKey);

  return (
    <View>
      <PressableScale className="gap-1 py-3" onPress={() => router.push(`/trips/${trip.id}`)}>
        <View className="flex-row">
          <RouteTitle trip={trip} variant="body" />
        </View>
        <View className="min-h-12 justify-center pr-28">
          <MoneyText cents={outstandingCents} variant="heading" />
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="secondary" tone="muted">
              {datesText}
            </Text>
            {dueDateText !== null && (
              <Text variant="secondary" tone={isLate ? 'negative' : 'foreground'} className="font-medium">
                {dueDateText}
              </Text>
            )}
          </View>
        </View>
      </PressableScale>
      <Button
        variant="tinted"
        size="medium"
        className="absolute right-0 bottom-3 px-3.5"

        label={t('payments.receivables.markPaidShort')}
        aria-label={t('payments.receivables.markPaid', { route: formatRouteName(trip) })}
        onPress={() => onMarkPaid(trip.id)}
      />
    </View>
  );
}
