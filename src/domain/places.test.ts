import { createNamedPosition } from './places';

const CITIES = [{ name: 'Rio Verde', state: 'GO', lat: -17.79, lng: -50.92 }];

it('names a position by the nearest city and keeps its coordinates', () => {
  expect(createNamedPosition(CITIES, { lat: -17.8, lng: -51 })).toEqual({
    name: 'Rio Verde, GO',
    lat: -17.8,
    lng: -51,
  });
});

it('names a position far from any city by its coordinates', () => {
  expect(createNamedPosition(CITIES, { lat: -34.6037, lng: -58.3816 }).name).toBe('-34.604, -58.382');
});
