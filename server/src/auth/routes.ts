import { hash } from '@node-rs/argon2';
import { createOwner } from '../account/create-owner.ts';
import { loadUser } from '../account/users.ts';
import type { Dependencies } from '../dependencies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { authEndpoints } from './endpoints.ts';
import { createSession } from './sessions.ts';

export function createAuthRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute(authEndpoints.signUp, async ({ body: { password, ...owner } }) => {
      const passwordHash = await hash(password);
      return database.transaction(async (transaction) => {
        const userId = await createOwner(transaction, { ...owner, passwordHash });
        return { token: await createSession(transaction, { userId }), user: await loadUser(transaction, userId) };
      });
    }),
  ];
}
