import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { parsePeriodParams } from '@/components/periods/period-params';
import { usePeriodText } from '@/components/periods/use-period-text';
import { TripCard } from '@/components/trips/trip-card';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { useBottomInset } from '@/components/ui/use-screen-insets';
import { useDates } from '@/components/use-dates';
import { useAccount } from '@/data/hooks/use-session';
import { useTripResults } from '@/data/hooks/use-trip-results';
import { formatCostPerKm, formatMoney } from '@/domain/money';
import { formatKm } from '@/domain/numbers';
import { createMonthPeriod } from '@/domain/periods';
import type { Trip } from '@/domain/records';
import { compareTrips } from '@/domain/trip-order';
import { calculateBreakdown, sumTripResults, type TripGroupTotals } from '@/domain/trip-reports';
import { useLanguage } from '@/i18n/use-language';
import { GUTTER } from '@/theme/layout';
import { LockedBreakdown } from './components/locked-breakdown';
import { NoReportTrips } from './components/no-report-trips';
import { TripTotalsCard } from './components/trip-totals-card';
import { parseTripGroup } from './report-trips-route';
import { useGroupName } from './use-group-name';

const SKELETON_HEIGHTS = [260, 124, 124];

function renderTrip({ item }: { item: Trip }): ReactElement {
  return (
    <View className="pb-3">
      <TripCard trip={item} />
    </View>
  );
}

function TripList({ totals }: { totals: TripGroupTotals }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      data={[...totals.trips].sort(compareTrips)}
      renderItem={renderTrip}
      keyExtractor={({ id }) => id}
      getItemType={({ status }) => status}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      ListHeaderComponent={
        <TripTotalsCard totals={totals}>
          <StatTileRow>
            <StatTile label={t('reports.billing')} value={formatMoney(totals.revenueCents, language)} />
            <StatTile label={t('reports.expenses')} value={formatMoney(totals.expenseCents, language)} />
          </StatTileRow>
          <StatTileRow>
            <StatTile label={t('reports.costPerKm')} value={formatCostPerKm(totals.costPerKmCents, language)} />
            <StatTile label={t('reports.km')} value={formatKm(totals.km, language)} />
          </StatTileRow>
        </TripTotalsCard>
      }
    />
  );
}

/** The trips behind a figure of Reports. */
export function ReportTripsScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone, todayKey } = useDates();
  const { pro } = useAccount().entitlement;
  const isFirstLoad = useIsFirstLoad();
  const formatPeriodText = usePeriodText();
  const { startDate, endDate, ...groupParams } =
    useLocalSearchParams<Partial<Record<'startDate' | 'endDate' | 'dimension' | 'groupKey', string>>>();
  const group = parseTripGroup(groupParams);
  const period = useMemo(
    () => parsePeriodParams({ startDate, endDate }, timeZone) ?? createMonthPeriod(todayKey.slice(0, 7), timeZone),
    [startDate, endDate, timeZone, todayKey],
  );
  const results = useTripResults(period);
  const totals = group
    ? calculateBreakdown(results, group.dimension).find(({ key }) => key === group.key)
    : sumTripResults(results);
  const name = useGroupName(group?.dimension, totals?.trips[0]) ?? t('common.tabs.trips');
  const header = <StackHeader title={name} subtitle={formatPeriodText(period)} />;

  function renderNotice(): ReactElement | null {
    if (isFirstLoad) return <FirstLoad heights={SKELETON_HEIGHTS} />;
    if (!pro && group && group.dimension !== 'route') return <LockedBreakdown dimension={group.dimension} />;
    return totals?.trips.length ? null : <NoReportTrips />;
  }

  const notice = renderNotice();
  return (
    <Screen header={header} isScrollable={notice !== null}>
      {notice ?? (totals && <TripList totals={totals} />)}
    </Screen>
  );
}
