import { endOfMonth, format, isSameMonth, subDays } from 'date-fns';
import { sumBy } from 'es-toolkit';
import { type DemoRecord, formatTimestamp } from './demo-records.ts';
import { listHistoryMonths } from './monthly-expenses.ts';
import type { StartedTrip } from './trip-schedule.ts';
import type { TruckHistory } from './truck-history.ts';

export interface Commission {
  commissionBasisPoints: number;
  commissionBase: 'gross' | 'net_of_fuel';
}

const DRIVER_PAID_CATEGORY_IDS = ['food', 'lodging'];
const CASH_ADVANCE_CENTS = 50_000;
/** The latest weeks stay unsettled, so that there are open items on any date. */
const UNSETTLED_DAY_COUNT = 10;

/** A fleet's driver pays for meals and lodging, and is refunded at the settlement. */
export function markDriverPaidExpenses(history: TruckHistory): TruckHistory {
  const paidByDriverId = history.itinerary.driverId;
  const entries = history.entries.map((entry) =>
    DRIVER_PAID_CATEGORY_IDS.includes(entry.data.categoryId)
      ? { ...entry, data: { ...entry.data, paidByDriverId } }
      : entry,
  );
  return { ...history, entries };
}

function calculateCommissionCents(trip: StartedTrip, history: TruckHistory, commission: Commission): number {
  const fuelEntries = history.entries.filter(({ data }) => data.tripId === trip.id && data.categoryId === 'fuel');
  const deductionCents = commission.commissionBase === 'gross' ? 0 : sumBy(fuelEntries, ({ data }) => data.amountCents);
  return Math.round(((trip.freightCents - deductionCents) * commission.commissionBasisPoints) / 10_000);
}

/** Gives a cash advance for every second trip, and a closed settlement for each past month. */
export function createSettlementRecords(history: TruckHistory, commission: Commission, now: Date): DemoRecord[] {
  const { driverId } = history.itinerary;
  const cashAdvances = history.startedTrips
    .toReversed()
    .filter((_trip, index) => index % 2 === 0)
    .map(({ id, startedAt }): DemoRecord<'cashAdvance'> => {
      const data = { driverId, amountCents: CASH_ADVANCE_CENTS, paidAt: formatTimestamp(startedAt), note: 'Vale' };
      return { type: 'cashAdvance', id: `${id}-cash-advance`, data };
    });

  function createSettlement(month: Date): DemoRecord<'settlement'> {
    const finishedTrips = history.startedTrips.filter((trip) => trip.finishedAt && isSameMonth(month, trip.finishedAt));
    const expenses = history.entries.filter(({ data }) => data.paidByDriverId && isSameMonth(month, data.occurredAt));
    const advances = cashAdvances.filter(({ data }) => isSameMonth(month, data.paidAt));
    return {
      type: 'settlement',
      id: `${driverId}-settlement-${format(month, 'yyyy-MM')}`,
      data: {
        driverId,
        startDate: format(month, 'yyyy-MM-dd'),
        endDate: format(endOfMonth(month), 'yyyy-MM-dd'),
        status: 'closed',
        closedAt: formatTimestamp(endOfMonth(month)),
        items: [
          ...finishedTrips.map((trip) => ({
            type: 'commission' as const,
            sourceId: trip.id,
            amountCents: calculateCommissionCents(trip, history, commission),
          })),
          ...expenses.map(({ id, data }) => ({
            type: 'expense' as const,
            sourceId: id,
            amountCents: data.amountCents,
          })),
          ...advances.map(({ id, data }) => ({
            type: 'cashAdvance' as const,
            sourceId: id,
            amountCents: data.amountCents,
          })),
        ],
      },
    };
  }

  const settledMonths = listHistoryMonths(now).filter((month) => endOfMonth(month) < subDays(now, UNSETTLED_DAY_COUNT));
  return [...cashAdvances, ...settledMonths.map(createSettlement)];
}
