import { addGpsNoise, buildSample, createSeededRandom, offsetPosition, simulateDrive } from '@test/drive-simulation';
import { advanceTrack, INITIAL_TRACK_STATE } from './track-distance';

const measureKm = (samples) => advanceTrack(INITIAL_TRACK_STATE, samples).state.drivenKm;
const buildMinuteSamples = (northKms) => northKms.map((km, minute) => buildSample(minute * 60, offsetPosition(0, km)));

describe('recording', () => {
  const countRecordedPoints = (samples) => advanceTrack(INITIAL_TRACK_STATE, samples).recordedPoints.length;

  it('records a point every 60 s while parked', () => {
    const samples = Array.from({ length: 19 }, (_, index) => buildSample(index * 10, offsetPosition(0, 0)));
    expect(countRecordedPoints(samples)).toBe(4);
  });

  it('records a point every 200 m while driving', () => {
    const samples = Array.from({ length: 31 }, (_, second) => buildSample(second, offsetPosition(0, second * 0.021)));
    expect(countRecordedPoints(samples)).toBe(4);
  });

  it('does not record a jump', () => {
    expect(countRecordedPoints(buildMinuteSamples([0, 1, 90, 3]))).toBe(3);
  });
});

describe('distance', () => {
  it.each([800, 10])('stays at 0 km for 24 parked hours with outliers that report %d m accuracy', (accuracyMeters) => {
    const random = createSeededRandom(1);
    const samples = Array.from({ length: 1440 }, (_, minute) =>
      minute % 50 === 25
        ? buildSample(minute * 60, offsetPosition(0.8, 0), accuracyMeters)
        : buildSample(minute * 60, addGpsNoise(offsetPosition(0, 0), random)),
    );
    expect(measureKm(samples)).toBe(0);
  });

  it('ignores a sample with accuracy worse than 50 m', () => {
    expect(measureKm([buildSample(0, offsetPosition(0, 0)), buildSample(60, offsetPosition(0, 1), 51)])).toBe(0);
  });

  it('adds up slow movement in steps under 200 m', () => {
    expect(measureKm(buildMinuteSamples([0, 0.15, 0.3, 0.45, 0.6]))).toBeCloseTo(0.6);
  });

  it('discards a jump over 150 km/h', () => {
    expect(measureKm(buildMinuteSamples([0, 1, 90, 3, 4]))).toBeCloseTo(4);
  });

  it('discards a jump after a long stop', () => {
    expect(measureKm(buildMinuteSamples([...Array(120).fill(0), 90, 0]))).toBe(0);
  });

  it.each([500, 4])('recovers when the first point was %d km off', (errorKm) => {
    expect(measureKm(buildMinuteSamples([-errorKm, 0, 0.5, 1.5]))).toBeCloseTo(1.5);
  });

  it('gives the same km for repeated and unordered samples', () => {
    const samples = simulateDrive(20, 1);
    expect(measureKm([...samples, ...samples].reverse())).toBe(measureKm(samples));
  });

  it('ignores a batch that is delivered again', () => {
    const samples = buildMinuteSamples([0, 1, 2]);
    const { state } = advanceTrack(INITIAL_TRACK_STATE, samples);
    expect(advanceTrack(state, samples)).toEqual({ state, recordedPoints: [] });
  });

  it('continues from a state that was stored as JSON', () => {
    const samples = simulateDrive(20, 2);
    const storedState = JSON.stringify(advanceTrack(INITIAL_TRACK_STATE, samples.slice(0, 40)).state);
    expect(advanceTrack(JSON.parse(storedState), samples.slice(40)).state.drivenKm).toBe(measureKm(samples));
  });

  it.each([1, 2, 3])('measures a 1,000 km drive with noise, stops and gaps within 3%% (seed %d)', (seed) => {
    expect(Math.abs(measureKm(simulateDrive(1000, seed)) - 1000)).toBeLessThan(30);
  });
});
