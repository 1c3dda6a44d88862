import type { Region, TextBox, TextRegion } from './text-box.ts';

/** A shorter region is too square for its own angle to be reliable. */
const MIN_LINE_ASPECT_RATIO = 4;
const MAX_LINE_DEVIATION = Math.PI / 12;
/** Vertical distance, in text heights, over which a line influences the slope of its neighbours. */
const SLOPE_RADIUS = 5;

export function isElongated(region: Region): boolean {
  return region.width >= region.height * MIN_LINE_ASPECT_RATIO;
}

/** Returns the median of the regions' angles, weighted by width; 0 without regions. */
export function getDominantAngle(regions: Region[]): number {
  const sortedRegions = regions.toSorted((first, second) => first.angle - second.angle);
  let remainingWidth = regions.reduce((sum, region) => sum + region.width, 0) / 2;
  for (const region of sortedRegions) {
    remainingWidth -= region.width;
    if (remainingWidth <= 0) return region.angle;
  }
  return 0;
}

function rotateRegion(region: TextRegion, angle: number): TextRegion {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    ...region,
    centerX: region.centerX * cos - region.centerY * sin,
    centerY: region.centerX * sin + region.centerY * cos,
    angle: region.angle + angle,
  };
}

function getLocalSlope(region: Region, lines: Region[]): number {
  let weightedAngleSum = 0;
  let weightSum = Number.EPSILON;
  for (const line of lines) {
    const distance = (line.centerY - region.centerY) / (line.height * SLOPE_RADIUS);
    const weight = line.width ** 2 / (1 + distance ** 4);
    weightedAngleSum += line.angle * weight;
    weightSum += weight;
  }
  return Math.tan(weightedAngleSum / weightSum);
}

/**
 * Converts regions to boxes whose rows are horizontal: first by the page's angle, then by the slope of nearby lines,
 * which differs along a curled receipt or under perspective. Text across the reading direction is dropped.
 */
export function deskewRegions(regions: TextRegion[]): TextBox[] {
  const pageAngle = getDominantAngle(regions.filter(isElongated));
  const uprightRegions = regions
    .map((region) => rotateRegion(region, -pageAngle))
    .filter((region) => Math.cos(region.angle) > Math.SQRT1_2);
  const lines = uprightRegions.filter((region) => isElongated(region) && Math.abs(region.angle) < MAX_LINE_DEVIATION);
  const pageCenterX = uprightRegions.reduce((sum, region) => sum + region.centerX, 0) / uprightRegions.length;
  return uprightRegions.map((region) => ({
    text: region.text,
    digitConfidence: region.digitConfidence,
    left: region.centerX - region.width / 2,
    right: region.centerX + region.width / 2,
    centerY: region.centerY - (region.centerX - pageCenterX) * getLocalSlope(region, lines),
    height: region.height,
  }));
}
