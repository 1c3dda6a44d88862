import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom, zoomIdentity, type ZoomTransform } from 'd3-zoom';
import { type RefObject, useEffect, useLayoutEffect, useState } from 'react';

interface MapViewport {
  width: number;
  height: number;
  /** The user's pan and zoom, in pixels, on top of the framing. */
  gesture: ZoomTransform;
}

const ZOOM_RANGE: [number, number] = [0.03, 300];

export function useMapViewport(elementRef: RefObject<HTMLDivElement | null>, isInteractive: boolean): MapViewport {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [gesture, setGesture] = useState(zoomIdentity);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const observer = new ResizeObserver(() => setSize({ width: element.clientWidth, height: element.clientHeight }));
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);

  useEffect(() => {
    if (!elementRef.current || !isInteractive) return;
    const behavior = zoom<HTMLDivElement, unknown>()
      .scaleExtent(ZOOM_RANGE)
      .clickDistance(4)
      .on('zoom', (event: D3ZoomEvent<HTMLDivElement, unknown>) => setGesture(event.transform));
    const selection = select(elementRef.current).call(behavior);
    return () => void selection.on('.zoom', null);
  }, [elementRef, isInteractive]);

  return { ...size, gesture };
}
