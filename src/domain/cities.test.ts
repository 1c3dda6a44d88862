import { createCityIndex, findNearestCity, formatCityName, removeStateSuffix, searchCities } from './cities';

const cities = [
  { name: 'São Paulo', state: 'SP', lat: -23.55, lng: -46.63 },
  { name: 'Lucas do Rio Verde', state: 'MT', lat: -13.07, lng: -55.91 },
  { name: 'Rio Verde de Mato Grosso', state: 'MS', lat: -18.92, lng: -54.84 },
  { name: 'Rio Verde', state: 'GO', lat: -17.79, lng: -50.92 },
  { name: "Santa Bárbara d'Oeste", state: 'SP', lat: -22.75, lng: -47.41 },
  { name: 'Sorriso', state: 'MT', lat: -12.54, lng: -55.72 },
  { name: 'Bom Jesus', state: 'RS', lat: -28.67, lng: -50.43 },
  { name: 'Bom Jesus', state: 'PI', lat: -9.07, lng: -44.36 },
];
const searchNames = (query, maxCount?) => searchCities(createCityIndex(cities), query, maxCount).map(formatCityName);

it.each([
  ['sao paulo', 'São Paulo, SP'],
  [' SÃO  pa', 'São Paulo, SP'],
  ['sorriso mt', 'Sorriso, MT'],
  ['Sorriso, M', 'Sorriso, MT'],
  ['sorr-mt', 'Sorriso, MT'],
  ['bom jesus/pi', 'Bom Jesus, PI'],
  ['barbara doeste', "Santa Bárbara d'Oeste, SP"],
])('finds only one city for "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it('ranks an exact name, then a prefix, then a later word', () => {
  expect(searchNames('rio verde')).toEqual(['Rio Verde, GO', 'Rio Verde de Mato Grosso, MS', 'Lucas do Rio Verde, MT']);
});

it('keeps the order of the list among equal matches', () => {
  expect(searchNames('bom')).toEqual(['Bom Jesus, RS', 'Bom Jesus, PI']);
});

it('returns the start of the list for an empty query', () => {
  expect(searchNames('', 1)).toEqual(['São Paulo, SP']);
});

it('finds the city nearest to a position', () => {
  expect(findNearestCity(cities, { lat: -12.7, lng: -55.8 }).name).toBe('Sorriso');
});

it('finds no city for a position abroad', () => {
  expect(findNearestCity(cities, { lat: -34.6, lng: -58.38 })).toBeNull();
});

it('removes the state from a place name', () => {
  expect(removeStateSuffix('Sorriso, MT')).toBe('Sorriso');
});
