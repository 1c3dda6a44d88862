import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { healthEndpoints } from './endpoints.ts';

export function createHealthRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute(healthEndpoints.getHealth, async () => {
      await database.execute(sql`select 1`).catch((cause: unknown) => {
        throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
      });
      return { status: 'ok' as const };
    }),
  ];
}
