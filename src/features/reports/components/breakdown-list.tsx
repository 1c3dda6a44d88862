import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useAllEntries } from '@/data/hooks/use-entries';
import { listFuelEntries } from '@/domain/fuel-economy';
import type { Period } from '@/domain/periods';
import { type BreakdownRow, calculateBreakdown, sumTripResults } from '@/domain/trip-reports';
import { GUTTER } from '@/theme/layout';
import { openReportTrips, type ReportDimension } from '../report-trips-route';
import { useTripResults } from '../use-trip-results';
import { BreakdownCard } from './breakdown-card';
import { FuelEconomyBadge } from './fuel-economy-badge';
import { NoReportTrips } from './no-report-trips';
import { TripTotalsCard } from './trip-totals-card';

/** What was left over per route, truck or client, most profitable first. */
export function BreakdownList({ period, dimension }: { period: Period; dimension: ReportDimension }): ReactElement {
  const results = useTripResults(period);
  const entries = useAllEntries();
  const isByTruck = dimension === 'truck';
  const rows = useMemo(() => calculateBreakdown(results, dimension), [results, dimension]);
  const fuelEntries = useMemo(() => (isByTruck ? listFuelEntries(entries) : []), [isByTruck, entries]);
  const maxCents = Math.max(1, ...rows.map(({ profitCents }) => Math.abs(profitCents)));

  function renderRow({ item: row }: { item: BreakdownRow }): ReactElement {
    const badge = isByTruck && row.key && (
      <FuelEconomyBadge truckId={row.key} period={period} fuelEntries={fuelEntries} />
    );
    return <BreakdownCard period={period} dimension={dimension} row={row} maxCents={maxCents} badge={badge} />;
  }

  return (
    <FlashList
      // Another report starts from the top.
      key={`${dimension}/${period.start}/${period.end}`}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => String(key)}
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
