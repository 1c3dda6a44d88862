import { isElongated } from '../layout/deskew.ts';
import type { Region } from '../layout/text-box.ts';
import type { GrayImage } from './gray-image.ts';
import { type RecognitionModel, recognizeLine } from './line-recognition.ts';

const MAX_SAMPLE_COUNT = 8;
/** Only the middle of a long line is read, which is enough to tell its direction. */
const MAX_SAMPLE_ASPECT_RATIO = 7;
/** A lead of this many confidently read characters ends the sampling. */
const DECISIVE_SCORE = 12;

function isVertical(region: Region): boolean {
  return Math.abs(region.angle) > Math.PI / 4;
}

function sumWidths(regions: Region[]): number {
  return regions.reduce((sum, region) => sum + region.width, 0);
}

async function scoreDirection(model: RecognitionModel, image: GrayImage, line: Region, angle: number): Promise<number> {
  const width = Math.min(line.width, line.height * MAX_SAMPLE_ASPECT_RATIO);
  const { text, confidence } = await recognizeLine(model, image, { ...line, width, angle });
  return text.replace(/[^a-z0-9]/gi, '').length * confidence ** 4;
}

/** Returns the clockwise rotation in degrees that makes the text upright, by reading sample lines in both directions. */
export async function findUprightRotation(
  model: RecognitionModel,
  image: GrayImage,
  regions: Region[],
): Promise<0 | 90 | 180 | 270> {
  const lines = regions.filter(isElongated);
  const isSideways = sumWidths(lines.filter(isVertical)) > sumWidths(lines) / 2;
  const samples = lines
    .filter((line) => isVertical(line) === isSideways)
    .toSorted((first, second) => second.width - first.width)
    .slice(0, MAX_SAMPLE_COUNT);
  let forwardScore = 0;
  for (const line of samples) {
    // Forward is rightwards, or downwards on a sideways page.
    const angle = isSideways && line.angle < 0 ? line.angle + Math.PI : line.angle;
    forwardScore += await scoreDirection(model, image, line, angle);
    forwardScore -= await scoreDirection(model, image, line, angle + Math.PI);
    if (Math.abs(forwardScore) >= DECISIVE_SCORE) break;
  }
  if (isSideways) return forwardScore >= 0 ? 270 : 90;
  return forwardScore >= 0 ? 0 : 180;
}
