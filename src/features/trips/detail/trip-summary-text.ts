import type { TFunction } from 'i18next';
import { formatTripDistance } from '@/components/trips/trip-progress';
import type { RecordStore } from '@/data/records/record-store';
import { formatCostPerKm, formatMoney, formatSignedMoney } from '@/domain/money';
import { calculateTripBalance } from '@/domain/payments';
import type { Language, Trip } from '@/domain/records';
import { calculateTripTotals } from '@/domain/trip-totals';
import { getLinkedRecordName, LINKED_RECORD_TYPES } from '../linked-records';
import { listTotalRows } from './total-rows';

interface SummaryContext {
  t: TFunction;
  language: Language;
  records: RecordStore;
  datesText: string | null;
}

function listHeadingLines(trip: Trip, { t, language, records, datesText }: SummaryContext): string[] {
  const facts = [t(`common.tripStatus.${trip.status}`), datesText, formatTripDistance(t, trip, language)];
  const linkedRecordLines = LINKED_RECORD_TYPES.flatMap((type) => {
    const record = records.getRecord(type, trip[`${type}Id`] ?? '');
    return record ? `${t(`trips.fields.${type}`)}: ${getLinkedRecordName(record)}` : [];
  });
  return [`*${trip.originName} → ${trip.destName}*`, facts.filter(Boolean).join(' · '), ...linkedRecordLines];
}

function listResultLines(trip: Trip, { t, language, records }: SummaryContext): string[] {
  if (trip.status === 'planned') {
    return [`*${t('trips.detail.agreedFreight')}: ${formatMoney(trip.freightCents, language)}*`];
  }
  const totals = calculateTripTotals(trip, records.listTripEntries(trip.id));
  const totalLines = listTotalRows(totals)
    .filter(({ signedCents }) => signedCents !== 0)
    .map(({ kind, signedCents }) => `${t(`trips.detail.totals.${kind}`)}: ${formatSignedMoney(signedCents, language)}`);
  return [
    ...totalLines,
    `*${t(totals.profitCents < 0 ? 'common.loss' : 'common.profit')}: ${formatMoney(totals.profitCents, language)}*`,
    `${t('trips.detail.costPerKm')}: ${formatCostPerKm(totals.costPerKmCents, language)}`,
  ];
}

function listBalanceLines(trip: Trip, { t, language, records }: SummaryContext): string[] {
  const { receivedCents, outstandingCents } = calculateTripBalance(trip, records.listTripPayments(trip.id));
  if (receivedCents === 0 && (outstandingCents === 0 || trip.status === 'planned')) return [];
  return [
    `${t('trips.summary.received')}: ${formatMoney(receivedCents, language)}`,
    `${t('trips.detail.outstanding')}: ${formatMoney(outstandingCents, language)}`,
  ];
}

/** Plain text in paragraphs. WhatsApp shows a line between asterisks in bold. */
export function formatTripSummary(trip: Trip, context: SummaryContext): string {
  return [listHeadingLines(trip, context), listResultLines(trip, context), listBalanceLines(trip, context)]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
