import { geoMercator } from 'd3-geo';
import { zoomIdentity, type ZoomTransform } from 'd3-zoom';
import type { Coordinates } from '@/domain/records';
import type { Bounds } from '@/services/phone/map-content';

export type Point = [x: number, y: number];

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Projects to world units once; a `ZoomTransform` then maps world units to pixels. */
export const worldProjection = geoMercator().scale(1000).center([-52, -15]).translate([0, 0]);

export function projectToWorld({ lat, lng }: Coordinates): Point {
  return worldProjection([lng, lat]) ?? [0, 0];
}

export function projectToCoordinates(worldPoint: Point): Coordinates {
  const [lng, lat] = worldProjection.invert?.(worldPoint) ?? [0, 0];
  return { lat, lng };
}

export function fitBounds(bounds: Bounds, frame: Rectangle): ZoomTransform {
  const [left, top] = projectToWorld({ lat: bounds.north, lng: bounds.west });
  const [right, bottom] = projectToWorld({ lat: bounds.south, lng: bounds.east });
  const frameWidth = Math.max(1, frame.right - frame.left);
  const frameHeight = Math.max(1, frame.bottom - frame.top);
  return zoomIdentity
    .translate((frame.left + frame.right) / 2, (frame.top + frame.bottom) / 2)
    .scale(Math.min(frameWidth / (right - left), frameHeight / (bottom - top)))
    .translate(-(left + right) / 2, -(top + bottom) / 2);
}
