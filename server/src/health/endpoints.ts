import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';

export const healthEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when the database does',
    access: 'public',
    status: 200,
    response: z.object({ status: z.literal('ok') }),
    errorCodes: ['service_unavailable'],
  },
} as const satisfies Record<string, Endpoint>;
