import { z } from 'zod';
import { emailSchema, newPasswordSchema, userSchema } from '../account/schemas.ts';
import type { Endpoint } from '../http/endpoint.ts';
import {
  createTextSchema,
  idSchema,
  languageSchema,
  nameSchema,
  timestampSchema,
  timeZoneSchema,
} from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';

const sessionSchema = z.object({ token: z.string(), user: userSchema });
const defaultTimeZoneSchema = timeZoneSchema.default('America/Sao_Paulo');
/** Codes arrive as typed or pasted, with spaces and hyphens; the handler normalizes them. */
const typedCodeSchema = createTextSchema(40);

export const authEndpoints = {
  signUp: {
    method: 'post',
    path: '/auth/signup',
    summary: "Creates an owner, the owner's driver record and the built-in categories",
    access: 'public',
    body: z.object({
      name: nameSchema,
      email: emailSchema,
      password: newPasswordSchema,
      timeZone: defaultTimeZoneSchema,
    }),
    status: 201,
    response: sessionSchema,
    errorCodes: ['email_taken', 'rate_limited'],
  },
  logIn: {
    method: 'post',
    path: '/auth/login',
    summary: 'Signs in with e-mail and password',
    access: 'public',
    body: z.object({ email: emailSchema, password: z.string().max(LIMITS.maxPasswordLength) }),
    status: 200,
    response: sessionSchema,
    errorCodes: ['invalid_credentials', 'rate_limited'],
  },
  requestCode: {
    method: 'post',
    path: '/auth/code/request',
    summary: 'Mails a one-time code, whether or not the address has an account',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.default('pt-BR') }),
    status: 202,
    errorCodes: ['rate_limited', 'service_unavailable'],
  },
  verifyCode: {
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Signs in with a one-time code, creating the account if the address is new',
    access: 'public',
    body: z.object({ email: emailSchema, code: typedCodeSchema, timeZone: defaultTimeZoneSchema }),
    status: 200,
    response: sessionSchema.extend({ isNewUser: z.boolean() }),
    errorCodes: ['invalid_code', 'rate_limited'],
  },
  acceptInvite: {
    method: 'post',
    path: '/auth/invite',
    summary: "Turns an account that holds only its sign-up defaults into a fleet's driver",
    access: 'user',
    body: z.object({ inviteCode: typedCodeSchema }),
    status: 200,
    response: z.object({ user: userSchema }),
    errorCodes: ['invalid_invite', 'account_not_empty', 'rate_limited'],
  },
  regenerateInvite: {
    method: 'post',
    path: '/drivers/{driverId}/invite',
    summary: "Replaces a driver's invite code",
    access: 'owner',
    params: z.object({ driverId: idSchema }),
    status: 200,
    response: z.object({ inviteCode: z.string(), inviteExpiresAt: timestampSchema }),
    errorCodes: ['not_found'],
  },
  logOut: {
    method: 'post',
    path: '/auth/logout',
    summary: "Revokes the caller's token",
    access: 'user',
    allowsArchivedDriver: true,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
