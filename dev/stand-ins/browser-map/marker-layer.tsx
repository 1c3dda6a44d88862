import type { ReactElement } from 'react';
import type { MapColors } from '@/services/map-view';
import type { MarkerKind } from '@/services/phone/map-content';
import { MapMarker } from '@/services/phone/map-marker';
import type { Point } from './projection';

export interface ProjectedMarker {
  kind: MarkerKind;
  point: Point;
}

const PULSE_CSS = `
  @keyframes truck-pulse { from { transform: scale(0.55); opacity: 0.5; } to { transform: scale(1.3); opacity: 0; } }
  .truck-pulse { position: absolute; inset: 0; border-radius: 50%; opacity: 0; }
  @media (prefers-reduced-motion: no-preference) { .truck-pulse { animation: truck-pulse 2.2s ease-out infinite; } }`;

export function MarkerLayer({ markers, colors }: { markers: ProjectedMarker[]; colors: MapColors }): ReactElement {
  return (
    <>
      <style>{PULSE_CSS}</style>
      {markers.map(({ kind, point: [left, top] }) => (
        <div
          key={kind}
          data-testid={`map-${kind}`}
          style={{ position: 'absolute', left, top, transform: 'translate(-50%, -50%)', pointerEvents: 'none' }}
        >
          {kind === 'truck' && <div className="truck-pulse" style={{ background: colors.accent }} />}
          <MapMarker kind={kind} colors={colors} />
        </div>
      ))}
    </>
  );
}
