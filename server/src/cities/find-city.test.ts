import { describe, expect, it } from 'vitest';
import { findCityByName, findNearestCity } from './find-city.ts';

describe('findNearestCity', () => {
  it('names a position on the road outside a city', () => {
    expect(findNearestCity({ lat: -17.75, lng: -50.88 })).toMatchObject({ name: 'Rio Verde', state: 'GO' });
  });

  it('returns null far outside Brazil', () => {
    expect(findNearestCity({ lat: 38.72, lng: -9.14 })).toBeNull();
  });
});

describe('findCityByName', () => {
  it('ignores case, accents and punctuation', () => {
    expect(findCityByName('JI PARANA')).toMatchObject({ name: 'Ji-Paraná' });
  });

  it('prefers the capital among namesakes', () => {
    expect(findCityByName('Palmas')).toMatchObject({ state: 'TO' });
  });

  it('restricts namesakes to the given state', () => {
    expect(findCityByName('Palmas', { state: 'pr' })).toMatchObject({ state: 'PR' });
  });

  it('prefers a namesake near the given position', () => {
    expect(findCityByName('Palmas', { near: { lat: -26.2, lng: -52.7 } })).toMatchObject({ state: 'PR' });
  });

  it('returns null for a name that the state does not have', () => {
    expect(findCityByName('Palmas', { state: 'SP' })).toBeNull();
  });
});
