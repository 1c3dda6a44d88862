import type { City } from '@/domain/records';
import type { Point, Rectangle } from './projection';

export interface CityLabel {
  name: string;
  point: Point;
  side: 'left' | 'right';
}

interface LabelLayout {
  /** The area that a label must fit in. */
  frame: Rectangle;
  /** Markers and route points, which no label may cover. */
  obstacles: Rectangle[];
  projectCity(city: City): Point;
}

export const LABEL_FONT_SIZE = 11;
export const LABEL_OFFSET = 7;
const CHARACTER_WIDTH = 6;
const LABEL_SPACING = 20;
const MAX_LABEL_COUNT = 24;

export function expandRectangle({ left, top, right, bottom }: Rectangle, margin: number): Rectangle {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

function isInside(inner: Rectangle, outer: Rectangle): boolean {
  return (
    inner.left >= outer.left && inner.right <= outer.right && inner.top >= outer.top && inner.bottom <= outer.bottom
  );
}

function measureLabel({ name, point: [x, y], side }: CityLabel): Rectangle {
  const width = name.length * CHARACTER_WIDTH;
  const left = side === 'right' ? x + LABEL_OFFSET : x - LABEL_OFFSET - width;
  return { left, right: left + width, top: y - LABEL_FONT_SIZE / 2, bottom: y + LABEL_FONT_SIZE / 2 };
}

/** Labels `cities`, most important first, skipping each one that has no free side. */
export function layOutCityLabels(cities: City[], { frame, obstacles, projectCity }: LabelLayout): CityLabel[] {
  const labels: CityLabel[] = [];
  const occupied = [...obstacles];
  for (const city of cities) {
    const point = projectCity(city);
    const label = (['right', 'left'] as const)
      .map((side) => ({ name: city.name, point, side }))
      .find((candidate) => {
        const box = measureLabel(candidate);
        return isInside(box, frame) && !occupied.some((other) => hasOverlap(box, other));
      });
    if (!label) continue;
    labels.push(label);
    occupied.push(expandRectangle(measureLabel(label), LABEL_SPACING + LABEL_OFFSET));
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
