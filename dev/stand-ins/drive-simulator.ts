import { createStore } from 'zustand/vanilla';
import type { UserSession } from '@/data/session/user-session';
import { getRecordingTripId, readTrackFigures, recordFixes } from '@/data/tracking/track-recorder';
import { getTrackingState } from '@/data/tracking/tracking-state';
import { calculateDistanceKm, getKmPerLongitudeDegree, KM_PER_DEGREE } from '@/domain/geo-distance';
import type { Coordinates } from '@/domain/records';
import { createRouteSegments, getPositionAtKm, type RouteSegment } from '@/domain/route-geometry';
import type { LocationFix } from '@/services/location';

const TICK_INTERVAL_MS = 500;
const TICKS_PER_ROUTE = 120;
const FIXES_PER_TICK = 4;
const TICKS_PER_SYNC = 4;
/** Fixes are stamped as if driven at 80 km/h, ahead of the clock: the recorder discards anything over 150 km/h. */
const MS_PER_KM = 3_600_000 / 80;

export const driveSimulationStore = createStore<{ tripId: string; timer: ReturnType<typeof setInterval> } | null>(
  () => null,
);

export function stopDriveSimulation(): void {
  clearInterval(driveSimulationStore.getState()?.timer);
  driveSimulationStore.setState(null, true);
}

/**
 * A position beside the line that is `stepKm` away from the positions one step before and after `km`. The line is
 * shorter than the route's km, an estimated one by a fifth, so fixes that all lay on it would count too few km.
 */
function getDetourPosition(segments: RouteSegment[], km: number, stepKm: number): Coordinates | null {
  const from = getPositionAtKm(segments, km - stepKm);
  const to = getPositionAtKm(segments, km + stepKm);
  const chordKm = from && to ? calculateDistanceKm(from, to) : 0;
  if (!from || !to || chordKm === 0 || km < stepKm) return getPositionAtKm(segments, km);
  const offsetRatio = Math.sqrt(Math.max(stepKm ** 2 - (chordKm / 2) ** 2, 0)) / chordKm;
  const longitudeScale = getKmPerLongitudeDegree(from.lat) / KM_PER_DEGREE;
  return {
    lat: (from.lat + to.lat) / 2 + (to.lng - from.lng) * longitudeScale * offsetRatio,
    lng: (from.lng + to.lng) / 2 - ((to.lat - from.lat) / longitudeScale) * offsetRatio,
  };
}

/** Drives the rest of the route, a whole one in a minute, by feeding fixes to the real recorder. */
export function startDriveSimulation(session: UserSession, tripId: string): void {
  const trip = session.records.getRecord('trip', tripId);
  if (!trip?.routeGeometry) return;
  const { routeKm } = trip;
  const { store } = getTrackingState(session);
  const segments = createRouteSegments(trip.routeGeometry, routeKm);
  const stepKm = routeKm / TICKS_PER_ROUTE / FIXES_PER_TICK;
  const figures = readTrackFigures(store, tripId);
  let km = Math.max(figures?.progressKm ?? 0, trip.progressKm ?? 0);
  let timestampMs = Math.max(Date.now(), figures ? Date.parse(figures.lastSeenAt) : 0);
  let tickCount = 0;

  function createNextFix(_: unknown, fixIndex: number): LocationFix[] {
    const position = fixIndex % 2 === 0 ? getDetourPosition(segments, km, stepKm) : getPositionAtKm(segments, km);
    km += stepKm;
    timestampMs += Math.round(stepKm * MS_PER_KM);
    return position ? [{ ...position, timestampMs, accuracyMeters: 5 }] : [];
  }

  function driveOneTick(): void {
    if (getRecordingTripId(store) !== tripId) return stopDriveSimulation();
    recordFixes(store, Array.from({ length: FIXES_PER_TICK }, createNextFix).flat(), session.createId);
    tickCount += 1;
    const hasArrived = km - stepKm >= routeKm;
    if (hasArrived || tickCount % TICKS_PER_SYNC === 0) session.sync.requestSync();
    if (hasArrived) stopDriveSimulation();
  }

  stopDriveSimulation();
  driveSimulationStore.setState({ tripId, timer: setInterval(driveOneTick, TICK_INTERVAL_MS) }, true);
}
