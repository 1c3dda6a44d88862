import type { Dependencies } from '../dependencies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { deleteAccount } from './delete-account.ts';
import { accountEndpoints } from './endpoints.ts';
import { loadAccount } from './load-account.ts';
import { updateAccount } from './update-account.ts';

export function createAccountRoutes(dependencies: Dependencies): Route[] {
  const { database } = dependencies;
  return [
    defineRoute(accountEndpoints.getAccount, ({ actor }) => loadAccount(database, actor)),
    defineRoute(accountEndpoints.updateAccount, async ({ actor, body }) => {
      await updateAccount(dependencies, actor, body);
      return loadAccount(database, actor);
    }),
    defineRoute(accountEndpoints.deleteAccount, ({ actor }) => deleteAccount(dependencies, actor)),
  ];
}
