import { groupBy } from './group-by';
import { sumAmountCents } from './money';
import { isInPeriod, type Period } from './periods';
import type { CashAdvance, Driver, Entry, Settlement, Trip } from './records';
import { compareStrings } from './text-folding';

const BASIS_POINTS_PER_UNIT = 10_000;

export type SettlementItem = Settlement['items'][number];

export interface SettlementRecords {
  trips: readonly Trip[];
  entries: readonly Entry[];
  cashAdvances: readonly CashAdvance[];
  settlements: readonly Settlement[];
}

export interface SettlementTotals {
  commissionCents: number;
  expenseCents: number;
  cashAdvanceCents: number;
  /** Owed to the driver; negative when the driver owes the owner. */
  dueCents: number;
}

/** Derived rather than random, so that two phones that close the same settlement write one record. */
export function getSettlementId(driverId: string, period: Period): string {
  return `settlement-${driverId}-${period.startDate}-${period.endDate}`;
}

/** `baseCents` is the freight, less the trip's fuel for a commission net of fuel, and never negative. */
export function calculateCommission(
  driver: Driver,
  trip: Trip,
  entries: readonly Entry[],
): { baseCents: number; commissionCents: number } {
  const fuelCents = sumAmountCents(entries.filter((entry) => entry.tripId === trip.id && entry.categoryId === 'fuel'));
  const baseCents = Math.max(trip.freightCents - (driver.commissionBase === 'net_of_fuel' ? fuelCents : 0), 0);
  const commissionCents = Math.round((baseCents * (driver.commissionBasisPoints ?? 0)) / BASIS_POINTS_PER_UNIT);
  return { baseCents, commissionCents };
}

function listPeriodItems(driver: Driver, period: Period, records: SettlementRecords): SettlementItem[] {
  const entriesByTripId = groupBy(records.entries, (entry) => entry.tripId);
  const commissions = records.trips
    .filter((trip) => trip.driverId === driver.id && trip.status === 'finished' && isInPeriod(trip.finishedAt, period))
    .sort((a, b) => compareStrings(a.finishedAt ?? '', b.finishedAt ?? ''))
    .map((trip): SettlementItem => {
      const { commissionCents } = calculateCommission(driver, trip, entriesByTripId.get(trip.id) ?? []);
      return { type: 'commission', sourceId: trip.id, amountCents: commissionCents };
    });
  const expenses = records.entries
    .filter(
      (entry) => entry.paidByDriverId === driver.id && entry.kind === 'expense' && isInPeriod(entry.occurredAt, period),
    )
    .sort((a, b) => compareStrings(a.occurredAt, b.occurredAt))
    .map(({ id, amountCents }): SettlementItem => ({ type: 'expense', sourceId: id, amountCents }));
  const cashAdvances = records.cashAdvances
    .filter((cashAdvance) => cashAdvance.driverId === driver.id && isInPeriod(cashAdvance.paidAt, period))
    .sort((a, b) => compareStrings(a.paidAt, b.paidAt))
    .map(({ id, amountCents }): SettlementItem => ({ type: 'cashAdvance', sourceId: id, amountCents }));
  return [...commissions, ...expenses, ...cashAdvances];
}

function getItemKey(item: SettlementItem): string {
  return `${item.type}:${item.sourceId}`;
}

/** The items dated in `period` that no closed settlement holds. For a closed settlement, show its own `items`. */
export function listUnsettledItems(driver: Driver, period: Period, records: SettlementRecords): SettlementItem[] {
  const settledKeys = new Set(
    records.settlements.filter(({ status }) => status === 'closed').flatMap(({ items }) => items.map(getItemKey)),
  );
  return listPeriodItems(driver, period, records).filter(
    (item) => item.amountCents > 0 && !settledKeys.has(getItemKey(item)),
  );
}

export function sumSettlementItems(items: readonly SettlementItem[]): SettlementTotals {
  const sumType = (type: SettlementItem['type']): number => sumAmountCents(items.filter((item) => item.type === type));
  const commissionCents = sumType('commission');
  const expenseCents = sumType('expense');
  const cashAdvanceCents = sumType('cashAdvance');
  return {
    commissionCents,
    expenseCents,
    cashAdvanceCents,
    dueCents: commissionCents + expenseCents - cashAdvanceCents,
  };
}
