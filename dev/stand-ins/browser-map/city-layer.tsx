import type { ZoomTransform } from 'd3-zoom';
import { type ReactElement, useEffect, useState } from 'react';
import type { City } from '@/domain/records';
import { useServices } from '@/services/services';
import { LABEL_FONT_SIZE, LABEL_OFFSET, layOutCityLabels } from './city-labels';
import type { MapPalette } from './map-palette';
import { projectToWorld, type Rectangle } from './projection';

/** The list starts with about this many capitals and freight hubs; the small towns appear once zoomed in. */
const MAJOR_CITY_COUNT = 200;
const ALL_CITIES_SCALE = 5;

let loadedCities: City[] = [];

function useCities(): City[] {
  const { apiUrl, fetch } = useServices();
  const [cities, setCities] = useState(loadedCities);

  useEffect(() => {
    if (loadedCities.length > 0) return;
    fetch(`${apiUrl}/cities`)
      .then((response) => response.json() as Promise<{ cities?: City[] }>)
      .then((body) => setCities((loadedCities = body.cities ?? [])))
      // Offline, the map has no labels.
      .catch(() => undefined);
  }, [apiUrl, fetch]);

  return cities;
}

interface CityLayerProps {
  transform: ZoomTransform;
  frame: Rectangle;
  obstacles: Rectangle[];
  palette: MapPalette;
}

export function CityLayer({ transform, frame, obstacles, palette }: CityLayerProps): ReactElement {
  const cities = useCities();
  const labels = layOutCityLabels(transform.k < ALL_CITIES_SCALE ? cities.slice(0, MAJOR_CITY_COUNT) : cities, {
    frame,
    obstacles,
    projectCity: (city) => transform.apply(projectToWorld(city)),
  });

  // The names are drawn through CSS, which keeps them out of the text that browser flows search.
  return (
    <div aria-hidden style={{ font: `500 ${LABEL_FONT_SIZE}px/1 Outfit`, color: palette.label, whiteSpace: 'nowrap' }}>
      <style>{'[data-city]::after { content: attr(data-city); }'}</style>
      {labels.map(({ name, point: [x, y], side }) => (
        <div
          key={`${x},${y}`}
          data-city={name}
          style={{
            position: 'absolute',
            left: x,
            top: y,
            display: 'flex',
            flexDirection: side === 'right' ? 'row' : 'row-reverse',
            alignItems: 'center',
            gap: LABEL_OFFSET - 2,
            transform: side === 'right' ? 'translate(-2px, -50%)' : 'translate(calc(2px - 100%), -50%)',
            textShadow: `0 0 2px ${palette.land}, 0 0 3px ${palette.land}`,
          }}
        >
          <span style={{ width: 4, height: 4, borderRadius: 2, background: palette.label, opacity: 0.7 }} />
        </div>
      ))}
    </div>
  );
}
