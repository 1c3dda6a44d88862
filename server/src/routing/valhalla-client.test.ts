import { describe, expect, it } from 'vitest';
import { startJsonServer, startLoopbackServer } from '../../test/support/loopback-server.ts';
import { createValhallaClient } from './valhalla-client.ts';

const SORRISO = { lat: -12.5425, lng: -55.7211 };
const CUIABA = { lat: -15.5961, lng: -56.0967 };
const COORDINATES = [
  [-55.721104, -12.542496],
  [-56.096698, -15.596113],
];

function createOsrmAnswer(coordinates) {
  const route = { distance: 397_451.2, duration: 19_800, legs: [], geometry: { type: 'LineString', coordinates } };
  return { code: 'Ok', waypoints: [], routes: [route] };
}

describe('Valhalla client', () => {
  it('requests a truck route as OSRM GeoJSON', async () => {
    const { url, requests } = await startJsonServer(200, createOsrmAnswer(COORDINATES));

    await createValhallaClient(`${url}/valhalla/`)(SORRISO, CUIABA);

    expect(requests[0].path).toBe('/valhalla/route');
    expect(await requests[0].content.json()).toEqual({
      locations: [
        { lat: -12.5425, lon: -55.7211 },
        { lat: -15.5961, lon: -56.0967 },
      ],
      costing: 'truck',
      directions_type: 'none',
      format: 'osrm',
      shape_format: 'geojson',
    });
  });

  it('gives the road distance in km and rounded coordinates', async () => {
    const { url } = await startJsonServer(200, createOsrmAnswer(COORDINATES));

    const route = await createValhallaClient(url)(SORRISO, CUIABA);

    expect(route).toMatchObject({ routeKm: 397.5, routeSource: 'road' });
    expect(route.routeGeometry.coordinates).toEqual([
      [-55.7211, -12.5425],
      [-56.0967, -15.59611],
    ]);
  });

  it('simplifies a winding route to at most 400 points between the same endpoints', async () => {
    const coordinates = Array.from({ length: 30_001 }, (_, index) => [
      -55 + Math.sin(index / 700) / 4 + Math.sin(index / 15) / 300,
      -12 - index / 3000,
    ]);
    const { url } = await startJsonServer(200, createOsrmAnswer(coordinates));

    const { routeGeometry } = await createValhallaClient(url)(SORRISO, CUIABA);

    expect(routeGeometry.coordinates.length).toBeGreaterThan(100);
    expect(routeGeometry.coordinates.length).toBeLessThanOrEqual(400);
    expect([routeGeometry.coordinates[0][1], routeGeometry.coordinates.at(-1)[1]]).toEqual([-12, -22]);
  });

  it.each(['NoRoute', 'NoSegment', 'DistanceExceeded'])('maps %s to no_route', async (code) => {
    const { url } = await startJsonServer(400, { code, message: 'Impossible route between points' });

    await expect(createValhallaClient(url)(SORRISO, CUIABA)).rejects.toMatchObject({ code: 'no_route' });
  });

  it.each([
    ['a shutdown', 503, { code: 'ServiceUnavailable' }],
    ['an empty route list', 200, { code: 'Ok', routes: [] }],
    ['an encoded polyline', 200, { code: 'Ok', routes: [{ distance: 1, geometry: '_p~iF~ps|U' }] }],
  ])('maps %s to service_unavailable', async (_case, status, body) => {
    const { url } = await startJsonServer(status, body);

    await expect(createValhallaClient(url)(SORRISO, CUIABA)).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('maps an answer that is not JSON to service_unavailable', async () => {
    const { url } = await startLoopbackServer((response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'));

    await expect(createValhallaClient(url)(SORRISO, CUIABA)).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('times out when the answer stalls', async () => {
    const { url } = await startLoopbackServer((response) => response.writeHead(200).write('{'));

    await expect(createValhallaClient(url, 50)(SORRISO, CUIABA)).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});
