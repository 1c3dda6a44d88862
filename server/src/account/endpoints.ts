import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';
import { nameSchema, timeZoneSchema } from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';
import { accountSchema, newPasswordSchema } from './schemas.ts';

export const accountEndpoints = {
  getAccount: {
    method: 'get',
    path: '/account',
    summary: 'Gives the user, entitlement, tier limits and assistant usage',
    access: 'user',
    allowsArchivedDriver: true,
    status: 200,
    response: accountSchema,
  },
  updateAccount: {
    method: 'patch',
    path: '/account',
    summary: 'Changes the name, the time zone (owner only) or the password',
    access: 'user',
    allowsArchivedDriver: true,
    body: z.object({
      name: nameSchema.optional(),
      timeZone: timeZoneSchema.optional(),
      password: newPasswordSchema.optional(),
      currentPassword: z
        .string()
        .max(LIMITS.maxPasswordLength)
        .optional()
        .describe('Required with password, unless there is none or this session just signed in by one-time code.'),
    }),
    status: 200,
    response: accountSchema,
    errorCodes: ['invalid_credentials', 'forbidden', 'rate_limited'],
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: "Deletes the account; for an owner, the whole fleet's data",
    access: 'user',
    allowsArchivedDriver: true,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
