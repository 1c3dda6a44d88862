import { sumAmountCents } from './money';
import { createCustomPeriod, isInPeriod, type Period } from './periods';
import type { CashAdvance, Driver, Entry, Settlement, Trip } from './records';
import { compareStrings } from './text-folding';
import { getDayKey } from './time-zone';

const BASIS_POINTS_PER_UNIT = 10_000;

export const SETTLEMENT_ITEM_TYPES = ['commission', 'expense', 'cashAdvance'] as const;

export type SettlementItem = Settlement['items'][number];

export interface DatedItem {
  item: SettlementItem;
  /** When the trip finished, or when the expense or the cash advance was paid. */
  timestamp: string;
}

export interface SettlementRecords {
  /** From `listUnsettledTrips`. */
  trips: readonly Trip[];
  /** `tripEntryLists[index]` are the entries of `trips[index]`. */
  tripEntryLists: readonly (readonly Entry[])[];
  driverPaidEntries: readonly Entry[];
  cashAdvances: readonly CashAdvance[];
}

/** Tests whether no closed settlement holds an item. */
export type UnsettledFilter = (type: SettlementItem['type'], sourceId: string) => boolean;

export interface SettlementTotals {
  commissionCents: number;
  expenseCents: number;
  cashAdvanceCents: number;
  /** Owed to the driver; negative when the driver owes the owner. */
  dueCents: number;
}

/**
 * Derived rather than random, so that two phones that close the same settlement write one record. The sequence number
 * skips closed settlements, since a period can be settled again for the items that arrived later.
 */
export function getSettlementId(driverId: string, period: Period, settlements: readonly Settlement[]): string {
  const closedIds = new Set(settlements.filter(({ status }) => status === 'closed').map(({ id }) => id));
  for (let sequenceNumber = 1; ; sequenceNumber++) {
    const id = `settlement-${driverId}-${period.startDate}-${period.endDate}-${sequenceNumber}`;
    if (!closedIds.has(id)) return id;
  }
}

/** Newest first. */
export function listClosedSettlements(driverId: string, settlements: readonly Settlement[]): Settlement[] {
  return settlements
    .filter((settlement) => settlement.driverId === driverId && settlement.status === 'closed')
    .sort((a, b) => compareStrings(b.closedAt ?? '', a.closedAt ?? ''));
}

/** 0.09 is 9%. For display: `calculateCommission` stays in integers. */
export function getCommissionFraction(driver: Driver): number {
  return (driver.commissionBasisPoints ?? 0) / BASIS_POINTS_PER_UNIT;
}

/** `baseCents` is the freight, less the trip's fuel for a commission net of fuel, and never negative. */
export function calculateCommission(
  driver: Driver,
  trip: Trip,
  entries: readonly Entry[],
): { baseCents: number; commissionCents: number } {
  const fuelCents = sumAmountCents(entries.filter((entry) => entry.categoryId === 'fuel' && entry.tripId === trip.id));
  const baseCents = Math.max(trip.freightCents - (driver.commissionBase === 'net_of_fuel' ? fuelCents : 0), 0);
  const commissionCents = Math.round((baseCents * (driver.commissionBasisPoints ?? 0)) / BASIS_POINTS_PER_UNIT);
  return { baseCents, commissionCents };
}

function createDatedItem(
  type: SettlementItem['type'],
  sourceId: string,
  amountCents: number,
  timestamp: string,
): DatedItem {
  return { item: { type, sourceId, amountCents }, timestamp };
}

export function createUnsettledFilter(settlements: readonly Settlement[]): UnsettledFilter {
  const settledIds = { commission: new Set<string>(), expense: new Set<string>(), cashAdvance: new Set<string>() };
  for (const { items } of settlements.filter(({ status }) => status === 'closed')) {
    for (const { type, sourceId } of items) settledIds[type].add(sourceId);
  }
  return (type, sourceId) => !settledIds[type].has(sourceId);
}

/** The finished trips whose commission is still owed to `driver`. */
export function listUnsettledTrips(driver: Driver, trips: readonly Trip[], isUnsettled: UnsettledFilter): Trip[] {
  if (!driver.commissionBasisPoints) return [];
  return trips.filter(
    ({ id, driverId, status }) => driverId === driver.id && status === 'finished' && isUnsettled('commission', id),
  );
}

/** The items of any date that no closed settlement holds. For a closed settlement, show its own `items`. */
export function listUnsettledItems(
  driver: Driver,
  { trips, tripEntryLists, driverPaidEntries, cashAdvances }: SettlementRecords,
  isUnsettled: UnsettledFilter,
): DatedItem[] {
  const commissions = trips.flatMap((trip, index) => {
    const { commissionCents } = calculateCommission(driver, trip, tripEntryLists[index] ?? []);
    if (commissionCents === 0 || trip.finishedAt === null) return [];
    return createDatedItem('commission', trip.id, commissionCents, trip.finishedAt);
  });
  const expenses = driverPaidEntries
    .filter(({ id, kind }) => kind === 'expense' && isUnsettled('expense', id))
    .map(({ id, amountCents, occurredAt }) => createDatedItem('expense', id, amountCents, occurredAt));
  const advances = cashAdvances
    .filter(({ id, driverId }) => driverId === driver.id && isUnsettled('cashAdvance', id))
    .map(({ id, amountCents, paidAt }) => createDatedItem('cashAdvance', id, amountCents, paidAt));
  return [commissions, expenses, advances].flatMap((items) =>
    items.sort((a, b) => compareStrings(a.timestamp, b.timestamp)),
  );
}

export function selectPeriodItems(datedItems: readonly DatedItem[], period: Period): SettlementItem[] {
  return datedItems.filter(({ timestamp }) => isInPeriod(timestamp, period)).map(({ item }) => item);
}

/** The shortest period that includes `period` and every item. */
export function extendPeriodToItems(period: Period, datedItems: readonly DatedItem[], timeZone: string): Period {
  let { startDate, endDate } = period;
  for (const { timestamp } of datedItems) {
    const dayKey = getDayKey(timestamp, timeZone);
    if (dayKey < startDate) startDate = dayKey;
    if (dayKey > endDate) endDate = dayKey;
  }
  return createCustomPeriod(startDate, endDate, timeZone);
}

/** Negative for a cash advance, which lowers the amount due. */
export function getSignedItemCents({ type, amountCents }: SettlementItem): number {
  return type === 'cashAdvance' ? -amountCents : amountCents;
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
