import { createStore } from 'zustand/vanilla';
import { LIMITS } from '@/api/generated/limits';
import type { Trip } from '@/domain/records';
import { createRouteSegments, type RouteSegment } from '@/domain/route-geometry';
import { advanceProgress, type ProgressState } from '@/domain/route-progress';
import { advanceTrack, INITIAL_TRACK_STATE, type LocationSample, type TrackState } from '@/domain/track-distance';
import type { KeyValueStore } from '@/services/key-value-storage';
import type { LocationFix } from '@/services/location';
import { readJson, writeJson } from '../storage/json-values';
import { appendToBatch } from './track-batches';

// The recorder keeps everything in the user's `tracking` store, since the system can end the process between two fixes.

const RECORDING_KEY = 'recording';
const ROUTE_KEY = 'route';

/** The system's first fix can be a cached one, from somewhere else. This much earlier than Start is still accepted. */
const EARLY_FIX_TOLERANCE_MS = 60_000;

/** The last tracked trip. It outlives a stop, so that its km continue when tracking resumes. */
interface Recording {
  tripId: string;
  startedAt: string | null;
  isRunning: boolean;
  track: TrackState;
  progress: ProgressState | null;
}

export type TrackFigures = Pick<Trip, 'drivenKm' | 'progressKm' | 'lastLat' | 'lastLng'> & { lastSeenAt: string };

/** Changes whenever a point is recorded, by the background task too. */
export const trackRevisionStore = createStore(() => 0);

let routeCache: { routeJson: string; segments: RouteSegment[] } | undefined;

function readRouteSegments(store: KeyValueStore): RouteSegment[] {
  const routeJson = store.getString(ROUTE_KEY) ?? '{}';
  if (routeCache?.routeJson !== routeJson) {
    const { routeGeometry, routeKm = 0 } = JSON.parse(routeJson) as Partial<Trip>;
    routeCache = { routeJson, segments: routeGeometry ? createRouteSegments(routeGeometry, routeKm) : [] };
  }
  return routeCache.segments;
}

function readRecording(store: KeyValueStore): Recording | undefined {
  return readJson<Recording>(store, RECORDING_KEY);
}

export function getRecordingTripId(store: KeyValueStore): string | null {
  const recording = readRecording(store);
  return recording?.isRunning ? recording.tripId : null;
}

/** Starts or resumes `trip`, and takes up a changed route. On a new phone the km continue from the trip's own. */
export function startRecording(store: KeyValueStore, trip: Trip): void {
  const previous = readRecording(store);
  const isSameTrip = previous?.tripId === trip.id;
  const routeJson = JSON.stringify({ routeGeometry: trip.routeGeometry, routeKm: trip.routeKm });
  const isSameRoute = store.getString(ROUTE_KEY) === routeJson;
  if (isSameTrip && isSameRoute && previous.isRunning) return;

  writeJson(store, RECORDING_KEY, {
    tripId: trip.id,
    startedAt: trip.startedAt,
    isRunning: true,
    track: isSameTrip ? previous.track : { ...INITIAL_TRACK_STATE, drivenKm: trip.drivenKm },
    progress: isSameTrip && isSameRoute ? previous.progress : null,
  } satisfies Recording);
  store.set(ROUTE_KEY, routeJson);
}

export function stopRecording(store: KeyValueStore): void {
  const recording = readRecording(store);
  if (recording?.isRunning) writeJson(store, RECORDING_KEY, { ...recording, isRunning: false });
}

function toSample({ timestampMs, ...position }: LocationFix): LocationSample {
  return { ...position, recordedAt: new Date(timestampMs).toISOString() };
}

/** Does nothing while the recorder is stopped. */
export function recordFixes(store: KeyValueStore, fixes: LocationFix[], createId: () => string): void {
  const recording = readRecording(store);
  if (!recording?.isRunning) return;

  const earliestMs = recording.startedAt ? Date.parse(recording.startedAt) - EARLY_FIX_TOLERANCE_MS : 0;
  const samples = fixes.filter(({ timestampMs }) => timestampMs >= earliestMs).map(toSample);
  const { state: track, recordedPoints } = advanceTrack(recording.track, samples);
  const drivenKm = Math.min(track.drivenKm, LIMITS.maxTripKm);
  let { progress } = recording;
  for (const point of recordedPoints) {
    const segments = readRouteSegments(store);
    if (segments.length > 0) progress = advanceProgress(progress, segments, point);
    const progressKm = progress?.progressKm ?? null;
    appendToBatch(store, { tripId: recording.tripId, points: [point], drivenKm, progressKm }, createId);
  }
  writeJson(store, RECORDING_KEY, { ...recording, track, progress } satisfies Recording);
  if (recordedPoints.length > 0) trackRevisionStore.setState((revision) => revision + 1);
}

/** null until this phone has recorded a point of that trip. */
export function readTrackFigures(store: KeyValueStore, tripId: string): TrackFigures | null {
  const recording = readRecording(store);
  const point = recording?.tripId === tripId ? recording.track.lastRecordedPoint : null;
  if (!recording || !point) return null;
  return {
    drivenKm: recording.track.drivenKm,
    progressKm: recording.progress?.progressKm ?? null,
    lastLat: point.lat,
    lastLng: point.lng,
    lastSeenAt: point.recordedAt,
  };
}
