import { pointer } from 'd3-selection';
import { zoomIdentity } from 'd3-zoom';
import { type MouseEvent, type ReactElement, useMemo, useRef, useState } from 'react';
import type { Coordinates } from '@/domain/records';
import type { MapViewProps } from '@/services/map-view';
import {
  calculateBounds,
  FRAME_PADDING,
  getRouteParts,
  listMarkers,
  type MarkerKind,
  REMAINING_ROUTE_OPACITY,
  ROUTE_WIDTH,
} from '@/services/phone/map-content';
import { BaseMap } from './base-map';
import { expandRectangle } from './city-labels';
import { CityLayer } from './city-layer';
import { MAP_PALETTES } from './map-palette';
import { MarkerLayer } from './marker-layer';
import { fitBounds, type Point, projectToCoordinates, projectToWorld, type Rectangle } from './projection';
import { useMapViewport } from './use-map-viewport';

const MARKER_RADII: Record<MarkerKind, number> = { origin: 12, destination: 12, pin: 26, truck: 28 };

function createSquare([x, y]: Point, radius: number): Rectangle {
  return expandRectangle({ left: x, top: y, right: x, bottom: y }, radius);
}

/** Squares along the line, dense enough that no label fits between two of them. */
function coverLine(points: Point[]): Rectangle[] {
  return points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    const stepCount = Math.min(100, Math.ceil(Math.hypot(nextX - x, nextY - y) / 8));
    return Array.from({ length: stepCount }, (_, step) =>
      createSquare([x + ((nextX - x) * step) / stepCount, y + ((nextY - y) * step) / stepCount], ROUTE_WIDTH),
    );
  });
}

/** Stands in for react-native-maps, with no tile server: outlines, city names, the route and its markers. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const { route, drivenRatio, colors, onPick, topInset = 0, bottomInset = 0 } = props;
  const elementRef = useRef<HTMLDivElement>(null);
  const { width, height, gesture } = useMapViewport(elementRef, props.isInteractive === true || onPick !== undefined);
  const [initialBounds] = useState(() => calculateBounds(props));
  const routeParts = useMemo(() => getRouteParts(route, drivenRatio), [route, drivenRatio]);
  const palette = MAP_PALETTES[props.colorScheme];

  const frame = { left: 0, top: topInset, right: width, bottom: height - bottomInset };
  const framing = fitBounds(onPick ? initialBounds : calculateBounds(props), expandRectangle(frame, -FRAME_PADDING));
  const transform = zoomIdentity.translate(...gesture.apply([framing.x, framing.y])).scale(gesture.k * framing.k);
  const projectToScreen = (position: Coordinates): Point => transform.apply(projectToWorld(position));

  const remainingPoints = routeParts.remaining.map(projectToScreen);
  const highlightedPoints = routeParts.highlighted.map(projectToScreen);
  const markers = listMarkers(props).map(({ kind, position }) => ({ kind, point: projectToScreen(position) }));
  const obstacles = [
    ...markers.map(({ kind, point }) => createSquare(point, MARKER_RADII[kind])),
    ...coverLine([...highlightedPoints, ...remainingPoints]),
  ];

  function pickPosition(event: MouseEvent<HTMLDivElement>): void {
    onPick?.(projectToCoordinates(transform.invert(pointer(event, event.currentTarget))));
  }

  return (
    <div
      ref={elementRef}
      role="img"
      aria-label={props.accessibilityLabel}
      onClick={pickPosition}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        userSelect: 'none',
        background: palette.sea,
        cursor: onPick ? 'crosshair' : undefined,
      }}
    >
      {width > 0 && (
        <>
          <svg width={width} height={height} style={{ position: 'absolute' }}>
            <BaseMap transform={transform} palette={palette} />
            <g
              fill="none"
              stroke={colors.accent}
              strokeWidth={ROUTE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeDasharray={props.isRouteApproximate ? '5 10' : undefined}
            >
              <polyline points={remainingPoints.join(' ')} opacity={REMAINING_ROUTE_OPACITY} />
              <polyline points={highlightedPoints.join(' ')} />
            </g>
          </svg>
          <CityLayer transform={transform} frame={expandRectangle(frame, -8)} obstacles={obstacles} palette={palette} />
          <MarkerLayer markers={markers} colors={colors} />
        </>
      )}
    </div>
  );
}
