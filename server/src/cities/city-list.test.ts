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

it.each([
  ['São Paulo', -23.55, -46.64],
  ['Jutaí', -2.75, -66.77],
  ['Pedro Canário', -18.3, -39.95],
  ['Venda Nova do Imigrante', -20.33, -41.13],
])('locates %s at its seat', (name, lat, lng) => {
  const city = CITIES.find((candidate) => candidate.name === name);

  expect(city).toMatchObject({ lat: expect.closeTo(lat), lng: expect.closeTo(lng) });
});

it('omits a municipality whose only match is another village of its name', () => {
  expect(CITIES.map(({ name }) => name)).not.toContain('Ingazeira');
});
