import type { Region } from '../layout/text-box.ts';
import type { DecodedLine } from './ctc-decoding.ts';

export type ReadRegion = (region: Region) => Promise<DecodedLine>;

const AMOUNT_PATTERN = /\d[.,] ?\d\d$/;
/** Part of an amount, such as the "28" of "28,54". */
const FRAGMENT_PATTERN = /^\W?\d{1,3}\W?\d?$/;
const MIN_DIGIT_CONFIDENCE = 0.9;
/** Cuts off the strokes that the lines above and below leave in a region. */
const TRIMMED_HEIGHT_RATIO = 0.8;
/** Added to each side of a fragment, in text heights. */
const FRAGMENT_MARGIN = 3;

function overlapsInLine(first: Region, second: Region): boolean {
  return (
    Math.abs(first.centerX - second.centerX) < (first.width + second.width) / 2 &&
    Math.abs(first.centerY - second.centerY) < first.height / 2
  );
}

/**
 * Reads `region`, and once more with other bounds if it holds a doubtful or partial amount. Where lines touch, the
 * detector includes strokes of their neighbours and misses the ends of numbers.
 */
export async function readWithRefinement(
  readRegion: ReadRegion,
  region: Region,
  otherRegions: Region[],
): Promise<DecodedLine> {
  const line = await readRegion(region);
  if (AMOUNT_PATTERN.test(line.text) && line.digitConfidence < MIN_DIGIT_CONFIDENCE) {
    const trimmedLine = await readRegion({ ...region, height: region.height * TRIMMED_HEIGHT_RATIO });
    const isClearer = AMOUNT_PATTERN.test(trimmedLine.text) && trimmedLine.digitConfidence > line.digitConfidence;
    return isClearer ? trimmedLine : line;
  }
  const widenedRegion = { ...region, width: region.width + 2 * FRAGMENT_MARGIN * region.height };
  if (FRAGMENT_PATTERN.test(line.text) && !otherRegions.some((other) => overlapsInLine(widenedRegion, other))) {
    const widenedLine = await readRegion(widenedRegion);
    return AMOUNT_PATTERN.test(widenedLine.text) ? widenedLine : line;
  }
  return line;
}
