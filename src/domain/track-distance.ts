import { calculateDistanceKm } from './geo-distance';
import type { Coordinates } from './records';

const MAX_ACCURACY_METERS = 50;
const MIN_SEGMENT_KM = 0.2;
const MAX_SPIKE_KM = 2;
const RECORDING_INTERVAL_MS = 60_000;
const MAX_SPEED_KM_PER_MS = 150 / 3_600_000;

export interface TrackPoint extends Coordinates {
  recordedAt: string;
}

export interface LocationSample extends TrackPoint {
  /** null when the phone does not report it. */
  accuracyMeters: number | null;
}

/** Plain JSON, so that the background task can store it between runs. */
export interface TrackState {
  drivenKm: number;
  /** The newest plausible point. Speed is measured from it. */
  lastPoint: TrackPoint | null;
  lastRecordedPoint: TrackPoint | null;
  /** Where `drivenKm` ends. Distance is measured from it. */
  anchor: Coordinates | null;
  /** The state before the newest segment, kept until the next point shows whether that segment was a spike. */
  beforeLastSegment: { anchor: Coordinates; drivenKm: number } | null;
  /** The newest point that was discarded as a jump. */
  rejectedPoint: TrackPoint | null;
}

export const INITIAL_TRACK_STATE: TrackState = {
  drivenKm: 0,
  lastPoint: null,
  lastRecordedPoint: null,
  anchor: null,
  beforeLastSegment: null,
  rejectedPoint: null,
};

/** How far a truck can travel between two timestamps. */
export function calculateReachableKm(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) * MAX_SPEED_KM_PER_MS;
}

function isReachable(from: TrackPoint, to: TrackPoint): boolean {
  return calculateDistanceKm(from, to) <= calculateReachableKm(from.recordedAt, to.recordedAt);
}

function acceptPoint(state: TrackState, point: TrackPoint): TrackState {
  const { anchor, drivenKm, beforeLastSegment } = state;
  const accepted = { ...state, lastPoint: point, beforeLastSegment: null, rejectedPoint: null };
  if (!anchor) return { ...accepted, anchor: point };

  const segmentKm = calculateDistanceKm(anchor, point);
  if (segmentKm < MIN_SEGMENT_KM) return accepted;

  // One point away and straight back is an outlier that claimed good accuracy.
  const isSpike =
    beforeLastSegment !== null &&
    segmentKm < MAX_SPIKE_KM &&
    calculateDistanceKm(beforeLastSegment.anchor, point) < MIN_SEGMENT_KM;
  if (isSpike) return { ...accepted, ...beforeLastSegment };

  return { ...accepted, anchor: point, drivenKm: drivenKm + segmentKm, beforeLastSegment: { anchor, drivenKm } };
}

function applyPoint(state: TrackState, point: TrackPoint): TrackState {
  const { lastPoint, rejectedPoint } = state;
  if (!lastPoint) return acceptPoint(state, point);
  if (point.recordedAt <= (rejectedPoint ?? lastPoint).recordedAt) return state;

  const followsLastPoint = isReachable(lastPoint, point);
  if (rejectedPoint && isReachable(rejectedPoint, point)) {
    // Two points agree with each other, so the earlier position was the wrong one: resume without counting the jump.
    const isFirstPointDoubtful =
      state.drivenKm === 0 && calculateDistanceKm(rejectedPoint, point) < calculateDistanceKm(lastPoint, point);
    if (!followsLastPoint || isFirstPointDoubtful) {
      return acceptPoint({ ...state, anchor: rejectedPoint, beforeLastSegment: null }, point);
    }
  }
  return followsLastPoint ? acceptPoint(state, point) : { ...state, rejectedPoint: point };
}

function isRecordingDue(lastRecordedPoint: TrackPoint | null, point: TrackPoint): boolean {
  return (
    !lastRecordedPoint ||
    Date.parse(point.recordedAt) - Date.parse(lastRecordedPoint.recordedAt) >= RECORDING_INTERVAL_MS ||
    calculateDistanceKm(lastRecordedPoint, point) >= MIN_SEGMENT_KM
  );
}

/** `samples` may be repeated or unordered. `recordedPoints` are the ones to upload: one every 60 s or 200 m. */
export function advanceTrack(
  previousState: TrackState,
  samples: readonly LocationSample[],
): { state: TrackState; recordedPoints: TrackPoint[] } {
  const points = samples
    .filter(({ accuracyMeters }) => (accuracyMeters ?? 0) <= MAX_ACCURACY_METERS)
    .map(({ lat, lng, recordedAt }) => ({ lat, lng, recordedAt }))
    .sort((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt));

  let state = previousState;
  const recordedPoints: TrackPoint[] = [];
  for (const point of points) {
    state = applyPoint(state, point);
    if (state.lastPoint === point && isRecordingDue(state.lastRecordedPoint, point)) {
      state = { ...state, lastRecordedPoint: point };
      recordedPoints.push(point);
    }
  }
  return { state, recordedPoints };
}
