import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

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
