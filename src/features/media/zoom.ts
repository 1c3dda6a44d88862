export const MAX_SCALE = 6;
export const DOUBLE_TAP_SCALE = 2.5;

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the photo's centre from the viewport's, in dp. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the photo by `change`, no further than keeps the viewport covered. */
export function panZoom({ scale, x, y }: Zoom, change: Point, viewport: Size): Zoom {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(Math.max(x + change.x, -maxX), maxX),
    y: Math.min(Math.max(y + change.y, -maxY), maxY),
  };
}

/** Multiplies the scale by `factor`. What lies under `focus`, measured from the viewport's top left, stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x - (focus.x - viewport.width / 2)) * growth,
    y: (zoom.y - (focus.y - viewport.height / 2)) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, change, viewport);
}
