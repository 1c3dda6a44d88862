import { createWaveform, formatDuration } from './waveform';

describe('createWaveform', () => {
  it('takes the peak of each share and scales the tallest to 1', () => {
    expect(createWaveform([0.1, 0.2, 0.4, 0.3], 2)).toEqual([0.5, 1]);
  });

  it('stretches fewer levels than bars', () => {
    expect(createWaveform([0.5, 1], 4)).toEqual([0.5, 0.5, 1, 1]);
  });

  it('is flat without levels', () => {
    expect(createWaveform([], 2)).toEqual([0, 0]);
  });
});

it.each([
  [4_900, '0:04'],
  [120_000, '2:00'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
