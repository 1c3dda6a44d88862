import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { usePeriodEntries } from '@/data/hooks/use-entries';
import { useRecords } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import { useTripResults } from '@/data/hooks/use-trip-results';
import { calculateFleetFuelEconomy } from '@/domain/fuel-economy';
import type { Period } from '@/domain/periods';
import type { Entry } from '@/domain/records';
import { calculateBreakdown, sumTripResults } from '@/domain/trip-reports';
import { GUTTER } from '@/theme/layout';
import { openReportTrips, type ReportDimension } from '../report-trips-route';
import { BreakdownCard } from './breakdown-card';
import { NoReportTrips } from './no-report-trips';
import { TripTotalsCard } from './trip-totals-card';

/** What was left over per route, truck or client, most profitable first. */
export function BreakdownList({ period, dimension }: { period: Period; dimension: ReportDimension }): ReactElement {
  const { records } = useUserSession();
  const trips = useRecords('trip');
  const periodEntries = usePeriodEntries(period);
  const results = useTripResults(period);

  const rows = useMemo(() => {
    const listTripEntries = (tripId: string): readonly Entry[] => records.listTripEntries(tripId);
    const economies =
      dimension === 'truck' ? calculateFleetFuelEconomy(trips, period, periodEntries, listTripEntries) : null;
    return calculateBreakdown(results, dimension).map((row) => ({ row, fuelEconomy: economies?.get(row.key ?? '') }));
  }, [records, trips, periodEntries, results, period, dimension]);

  return (
    <FlashList
      // Another report starts from the top.
      key={`${dimension}/${period.start}/${period.end}`}
      data={rows}
      renderItem={({ item }) => <BreakdownCard period={period} dimension={dimension} {...item} />}
      keyExtractor={({ row }) => String(row.key)}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
      ListHeaderComponent={
        rows.length > 0 ? (
          <TripTotalsCard totals={sumTripResults(results)} onPress={() => openReportTrips(period)} />
        ) : null
      }
      ListEmptyComponent={NoReportTrips}
    />
  );
}
