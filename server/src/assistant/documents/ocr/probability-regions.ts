import { getDominantAngle, isElongated } from '../layout/deskew.ts';
import type { Region } from '../layout/text-box.ts';

/** The detection model's output: for each pixel, the probability that it lies in the core of a text line. */
interface ProbabilityMap {
  values: Float32Array;
  width: number;
  height: number;
}

/** Indexes of connected pixels. */
type Component = number[];

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 12;
/** The model marks a shrunken core of each line; this is the unclip ratio of the DBNet paper. */
const UNCLIP_RATIO = 1.6;

function findComponents({ values, width }: ProbabilityMap): Component[] {
  const visited = new Uint8Array(values.length);
  const components: Component[] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex++) {
    if (visited[startIndex] || values[startIndex]! < PIXEL_THRESHOLD) continue;
    const component = [startIndex];
    visited[startIndex] = 1;
    for (const index of component) {
      const x = index % width;
      for (const neighbour of [index - width, index + width, x > 0 ? index - 1 : -1, x < width - 1 ? index + 1 : -1]) {
        if (visited[neighbour] !== 0 || values[neighbour]! < PIXEL_THRESHOLD) continue;
        visited[neighbour] = 1;
        component.push(neighbour);
      }
    }
    components.push(component);
  }
  return components;
}

function isText(component: Component, { values }: ProbabilityMap): boolean {
  const probabilitySum = component.reduce((sum, index) => sum + values[index]!, 0);
  return component.length >= MIN_PIXEL_COUNT && probabilitySum / component.length >= MIN_MEAN_PROBABILITY;
}

/** Returns the direction of the component's long axis, from -90° to 90°, by its second moments. */
function getPrincipalAngle(component: Component, mapWidth: number): number {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const index of component) {
    const x = index % mapWidth;
    const y = (index - x) / mapWidth;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const count = component.length;
  return Math.atan2(2 * (sumXY - (sumX * sumY) / count), sumXX - sumYY - (sumX ** 2 - sumY ** 2) / count) / 2;
}

function getBoundingRegion(component: Component, mapWidth: number, angle: number): Region {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [minAlong, maxAlong, minAcross, maxAcross] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const index of component) {
    const x = (index % mapWidth) + 0.5;
    const y = Math.floor(index / mapWidth) + 0.5;
    minAlong = Math.min(minAlong, x * cos + y * sin);
    maxAlong = Math.max(maxAlong, x * cos + y * sin);
    minAcross = Math.min(minAcross, y * cos - x * sin);
    maxAcross = Math.max(maxAcross, y * cos - x * sin);
  }
  const [along, across] = [(minAlong + maxAlong) / 2, (minAcross + maxAcross) / 2];
  return {
    centerX: along * cos - across * sin,
    centerY: along * sin + across * cos,
    width: maxAlong - minAlong + 1,
    height: maxAcross - minAcross + 1,
    angle,
  };
}

function unclipRegion(region: Region, pixelCount: number): Region {
  const margin = (pixelCount * UNCLIP_RATIO) / (2 * (region.width + pixelCount / region.width));
  return { ...region, width: region.width + 2 * margin, height: region.height + 2 * margin };
}

/** Returns a rectangle around each text line, in map pixels. A short word takes the angle of the page's long lines. */
export function findRegions(map: ProbabilityMap): Region[] {
  const components = findComponents(map).filter((component) => isText(component, map));
  const cores = components.map((component) =>
    getBoundingRegion(component, map.width, getPrincipalAngle(component, map.width)),
  );
  const pageAngle = getDominantAngle(cores.filter(isElongated));
  return components.map((component, index) => {
    const core = isElongated(cores[index]!) ? cores[index]! : getBoundingRegion(component, map.width, pageAngle);
    return unclipRegion(core, component.length);
  });
}
