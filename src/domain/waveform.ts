/** `barCount` bars from 0 to 1, each the loudest of its share of `levels`, scaled so that the tallest is 1. */
export function createWaveform(levels: readonly number[], barCount: number): number[] {
  const peakLevel = Math.max(...levels, 0);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.max(Math.floor(((barIndex + 1) * levels.length) / barCount), startIndex + 1);
    const level = Math.max(...levels.slice(startIndex, endIndex), 0);
    return peakLevel === 0 ? 0 : Math.round((level / peakLevel) * 100) / 100;
  });
}

/** "0:04" or "2:00". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
