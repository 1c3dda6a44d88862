import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeriodPicker } from '@/components/period-picker';
import { useChosenPeriod } from '@/components/periods/use-chosen-period';
import { TripCard } from '@/components/trips/trip-card';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useBottomInset } from '@/components/ui/use-screen-insets';
import { useTripResults } from '@/data/hooks/use-trip-results';
import type { Driver, Trip } from '@/domain/records';
import { compareTrips } from '@/domain/trip-order';
import { calculateDriverPerformance } from '@/domain/trip-reports';
import { GUTTER } from '@/theme/layout';
import { PerformanceCard } from './performance-card';
import { PositionCard } from './position-card';

function renderTrip({ item }: { item: Trip }): ReactElement {
  return (
    <View className="pb-3">
      <TripCard trip={item} />
    </View>
  );
}

/** The paid profile, below `children`: a period's figures, the last position, and the period's trips. */
export function ProfileList({ driver, children }: { driver: Driver; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = GUTTER + useBottomInset();
  const [period, setPeriod] = useChosenPeriod();
  const performance = calculateDriverPerformance(driver.id, useTripResults(period));
  const newestTrips = [...performance.trips].sort(compareTrips);

  const header = (
    <View className="gap-3 pb-3">
      {children}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t('registry.profile.performance')}
        </Text>
        <PeriodPicker period={period} onChange={setPeriod} />
      </View>
      <PerformanceCard performance={performance} />
      <SectionHeader title={t('registry.profile.position')} />
      <PositionCard driver={driver} />
      <SectionHeader title={t('registry.profile.trips')} />
    </View>
  );

  return (
    <FlashList
      data={newestTrips}
      renderItem={renderTrip}
      keyExtractor={({ id }) => id}
      getItemType={({ status }) => status}
      // A change of period must not move the picker.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card>
          <Text tone="muted">{t('registry.profile.noTrips')}</Text>
        </Card>
      }
    />
  );
}
