import { defineRoute, type Route } from '../http/route.ts';
import { CITIES } from './city-list.ts';
import { cityEndpoints } from './endpoints.ts';

const CACHE_LIFETIME_SECONDS = 24 * 60 * 60;

export function createCityRoutes(): Route[] {
  return [
    defineRoute(cityEndpoints.listCities, ({ response }) => {
      response.set('Cache-Control', `public, max-age=${CACHE_LIFETIME_SECONDS}`);
      return { cities: [...CITIES] };
    }),
  ];
}
