import { findNearestCity, type Position } from '../../cities/find-city.ts';
import { formatPlaceName } from '../../cities/place-name.ts';
import type { Draft } from '../endpoints.ts';
import type { ExtractedEntry } from '../extracted-entry.ts';
import type { ActiveTrip } from './active-trip.ts';
import { formatLocalDate, resolveOccurredAt } from './occurrence-time.ts';

/** The sender's circumstances at the moment of sending. */
export interface DraftContext {
  sentAt: Date;
  timeZone: string;
  position: Position | null;
  activeTrip: ActiveTrip | undefined;
}

function resolveLocation(entry: ExtractedEntry, position: Position | null): Pick<Draft, 'placeName' | 'lat' | 'lng'> {
  const city = entry.city ?? (position && findNearestCity(position));
  const coordinates = entry.city ?? position;
  return { placeName: city && formatPlaceName(city), lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null };
}

function resolveTripId(entry: ExtractedEntry, occurredAt: Date, context: DraftContext): string | null {
  const { activeTrip, sentAt, timeZone } = context;
  if (!activeTrip) return null;
  const isDuringTrip = occurredAt >= activeTrip.startedAt && occurredAt <= sentAt;
  const isOnStartDate = entry.time === null && entry.date === formatLocalDate(activeTrip.startedAt, timeZone);
  return isDuringTrip || isOnStartDate ? activeTrip.id : null;
}

export function createDraft(entry: ExtractedEntry, context: DraftContext): Draft {
  const { kind, categoryId, amountCents, liters, note, odometerKm, fullTank, paymentType, receiptKey } = entry;
  const occurredAt = resolveOccurredAt(entry, context.sentAt, context.timeZone);
  return {
    kind,
    categoryId,
    amountCents,
    occurredAt: occurredAt.toISOString(),
    ...resolveLocation(entry, context.position),
    tripId: resolveTripId(entry, occurredAt, context),
    liters,
    note,
    odometerKm,
    fullTank,
    paymentType,
    receiptKey,
  };
}
