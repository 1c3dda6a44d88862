import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';

const citySchema = z
  .object({ name: z.string(), state: z.string().length(2), lat: z.number(), lng: z.number() })
  .meta({ id: 'City' });

export type City = z.infer<typeof citySchema>;

export const cityEndpoints = {
  listCities: {
    method: 'get',
    path: '/cities',
    summary: "Lists Brazil's municipalities, state capitals and freight hubs first",
    access: 'public',
    status: 200,
    response: z.object({ cities: z.array(citySchema) }),
  },
} as const satisfies Record<string, Endpoint>;
