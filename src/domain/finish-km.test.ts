import { buildActiveTrip } from '@test/record-builders';
import { proposeFinishKm } from './finish-km';

const trip = buildActiveTrip({ routeKm: 610, routeSource: 'road' });

it('proposes the tracked km when they cover the route', () => {
  expect(proposeFinishKm(trip, 598.4)).toEqual({ km: 598, basis: 'tracked' });
});

it('reports gaps and proposes the route km for 40 km tracked of 610', () => {
  expect(proposeFinishKm(trip, 40)).toEqual({ km: 610, basis: 'tracking_gaps' });
});

it('trusts a track that is a fifth shorter than an estimated route', () => {
  expect(proposeFinishKm({ ...trip, routeSource: 'estimate' }, 490)).toEqual({ km: 490, basis: 'tracked' });
});

it('proposes the route km for a trip that was not tracked', () => {
  expect(proposeFinishKm(trip, 0)).toEqual({ km: 610, basis: 'not_tracked' });
});

it('proposes no km without a track or a route', () => {
  expect(proposeFinishKm(buildActiveTrip(), 0).km).toBeNull();
});
