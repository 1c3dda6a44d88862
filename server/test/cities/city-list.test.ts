import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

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
