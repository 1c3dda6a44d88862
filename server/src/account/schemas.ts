import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string().describe('Empty for an account created by a one-time code, until the user gives a name.'),
    role: z.enum(['owner', 'driver']),
    ownerId: idSchema.nullable().describe("The fleet owner's user id; null for an owner."),
    driverId: idSchema.describe("The user's own driver record."),
    timeZone: z.string().describe("The fleet's time zone: a driver has the owner's."),
    hasPassword: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const accountSchema = z
  .object({
    user: userSchema,
    ownerName: z.string(),
    entitlement: z.object({ pro: z.boolean(), expiresAt: timestampSchema.nullable() }).meta({ id: 'Entitlement' }),
    limits: z
      .object({
        truckCount: z.int().nullable(),
        driverCount: z.int().nullable(),
        assistantMessageCount: z.int().nullable(),
      })
      .describe('null means unlimited.'),
    assistantUsage: z.object({ messageCount: z.int() }).describe("The fleet's usage in the current month."),
  })
  .meta({ id: 'Account' });

export type User = z.infer<typeof userSchema>;
export type Account = z.infer<typeof accountSchema>;
