import type { TFunction } from 'i18next';
import type { RecordStore } from '@/data/records/record-store';
import { formatDay } from '@/domain/date-format';
import { formatMoney } from '@/domain/money';
import { formatPercent } from '@/domain/numbers';
import type { Driver, Language, Trip } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { calculateCommission, getCommissionFraction, type SettlementItem } from '@/domain/settlements';
import { getDayKey } from '@/domain/time-zone';

export interface LineContext {
  t: TFunction;
  language: Language;
  timeZone: string;
  todayKey: string;
  records: RecordStore;
  driver: Driver;
  getCategoryName: (categoryId: string) => string;
}

/** An item in words, for a row and for the shared text. */
export interface SettlementLine {
  title: string;
  detail: string;
  /** How a commission's base follows from the freight. */
  formula?: string;
}

function createLine(title: string, timestamp: string, extra: string | null, context: LineContext): SettlementLine {
  const day = formatDay(getDayKey(timestamp, context.timeZone), context.language, context.todayKey);
  return { title, detail: extra ? `${day} · ${extra}` : day };
}

/** Omits the basis when today's rate and fuel no longer give `amountCents`, as after an edit that followed the closing. */
function describeCommission(trip: Trip, amountCents: number, context: LineContext): SettlementLine {
  const { t, language, records, driver } = context;
  const { baseCents, commissionCents } = calculateCommission(driver, trip, records.listTripEntries(trip.id));
  const isBasisCurrent = commissionCents === amountCents;
  const basis = t('settlements.basis.rate', {
    rate: formatPercent(getCommissionFraction(driver), language, 2),
    base: formatMoney(baseCents, language),
  });
  const line = createLine(
    formatRouteName(trip),
    trip.finishedAt ?? trip.updatedAt,
    isBasisCurrent ? basis : null,
    context,
  );
  if (!isBasisCurrent || baseCents === trip.freightCents) return line;
  const formula = t('settlements.basis.netOfFuel', {
    freight: formatMoney(trip.freightCents, language),
    fuel: formatMoney(trip.freightCents - baseCents, language),
  });
  return { ...line, formula };
}

/** A closed settlement keeps the amount of an item whose record was deleted since. */
export function describeItem({ type, sourceId, amountCents }: SettlementItem, context: LineContext): SettlementLine {
  const { t, records, getCategoryName } = context;
  const trip = type === 'commission' && records.getRecord('trip', sourceId);
  if (trip) return describeCommission(trip, amountCents, context);
  const entry = type === 'expense' && records.getRecord('entry', sourceId);
  if (entry)
    return createLine(getCategoryName(entry.categoryId), entry.occurredAt, entry.note || entry.placeName, context);
  const cashAdvance = type === 'cashAdvance' && records.getRecord('cashAdvance', sourceId);
  if (cashAdvance) return createLine(t('settlements.item.cashAdvance'), cashAdvance.paidAt, cashAdvance.note, context);
  return { title: t(`settlements.item.${type}`), detail: t('settlements.item.deleted') };
}
