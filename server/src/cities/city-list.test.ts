import { expect, it } from 'vitest';
import { CITIES } from './city-list.ts';
import { MAJOR_CITY_LABELS } from './major-cities.ts';

it('starts with every capital and freight hub, in order', () => {
  const labels = CITIES.slice(0, MAJOR_CITY_LABELS.length).map(({ name, state }) => `${name}/${state}`);

  expect(labels).toEqual(MAJOR_CITY_LABELS);
});

it("locates a seat that GeoNames files under a neighbour's code", () => {
  const city = CITIES.find(({ name }) => name === 'Primavera do Leste');

  expect(city).toMatchObject({ lat: expect.closeTo(-15.55, 1), lng: expect.closeTo(-54.3, 1) });
});
