import { describe, expect, it } from 'vitest';
import { useTestServer } from './support/test-server.ts';
import { createTestOwner } from './support/test-users.ts';

const server = useTestServer();

describe('POST /routes', () => {
  it('gives a straight line labelled as an estimate when no router is configured', async () => {
    const owner = await createTestOwner(server);

    const { body } = await owner.api
      .post('/routes')
      .send({ origin: { lat: -10, lng: -50 }, destination: { lat: -11, lng: -50 } });

    // One degree of latitude is 111.2 km.
    expect(body).toEqual({
      routeGeometry: {
        type: 'LineString',
        coordinates: [
          [-50, -10],
          [-50, -11],
        ],
      },
      routeKm: 142.3,
      routeSource: 'estimate',
    });
  });
});

describe('GET /cities', () => {
  it('lists the municipalities without a token', async () => {
    const { body } = await server.api.get('/cities');

    expect(body.cities.length).toBeGreaterThan(5_500);
    expect(body.cities).toContainEqual({
      name: 'Sorriso',
      state: 'MT',
      lat: expect.closeTo(-12.5, 0),
      lng: expect.closeTo(-55.7, 0),
    });
  });
});
