import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import { emailSchema } from '../src/account/schemas.ts';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { grantPaidTier, revokePaidTier } from '../src/entitlements/entitlements.ts';
import { ApiError } from '../src/http/api-error.ts';
import type { Endpoint } from '../src/http/endpoint.ts';
import { defineRoute, type Route } from '../src/http/route.ts';
import type { MailOutbox } from './mail-outbox.ts';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_MAX_AGE_SECONDS = 600;

const devEndpoints = {
  setEntitlement: {
    method: 'post',
    path: '/dev/entitlement',
    summary: "Grants or revokes the paid tier of the caller's fleet",
    access: 'owner',
    body: z.object({ pro: z.boolean() }),
    status: 200,
    response: z.object({ pro: z.boolean(), expiresAt: z.null() }),
  },
  getLatestMail: {
    method: 'get',
    path: '/dev/mail/latest',
    summary: 'Gives the latest mail to an address, with its one-time code',
    access: 'public',
    query: z.object({ email: emailSchema }),
    status: 200,
    response: z.object({ to: z.string(), subject: z.string(), text: z.string(), code: z.string().optional() }),
  },
} as const satisfies Record<string, Endpoint>;

function createDevRoutes({ database }: Dependencies, mailOutbox: MailOutbox): Route[] {
  return [
    defineRoute(devEndpoints.setEntitlement, async ({ body: { pro }, actor }) => {
      await (pro ? grantPaidTier(database, actor.ownerId, null) : revokePaidTier(database, actor.ownerId));
      return { pro, expiresAt: null };
    }),
    defineRoute(devEndpoints.getLatestMail, ({ query: { email } }) => {
      const mail = mailOutbox.findLatestMail(email);
      if (!mail) throw new ApiError('not_found', `No mail was sent to ${email}`);
      return { ...mail, code: mail.subject.match(/\d+/)?.[0] };
    }),
  ];
}

/** The production app, plus the /dev routes and CORS for the browser preview. */
export function createDevApp(dependencies: Dependencies, mailOutbox: MailOutbox): Express {
  return express().use(
    cors({ origin: LOOPBACK_ORIGIN, maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
    createApp(dependencies, createDevRoutes(dependencies, mailOutbox)),
  );
}
