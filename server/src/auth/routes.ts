import type { Dependencies } from '../dependencies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { readBearerToken } from './authenticator.ts';
import { sendSignInCode, verifySignInCode } from './code-sign-in.ts';
import { authEndpoints } from './endpoints.ts';
import { acceptInvite, regenerateInvite } from './invites.ts';
import { logIn, signUp } from './password-sign-in.ts';
import { deleteSession } from './sessions.ts';

export function createAuthRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute(authEndpoints.signUp, ({ body, request }) => signUp(dependencies, { ...body, ipAddress: request.ip })),
    defineRoute(authEndpoints.logIn, ({ body, request }) => logIn(dependencies, { ...body, ipAddress: request.ip })),
    defineRoute(authEndpoints.requestCode, ({ body, request }) =>
      sendSignInCode(dependencies, { ...body, ipAddress: request.ip }),
    ),
    defineRoute(authEndpoints.verifyCode, ({ body, request }) =>
      verifySignInCode(dependencies, {
        ...body,
        ipAddress: request.ip,
        callerToken: readBearerToken(request.headers.authorization),
      }),
    ),
    defineRoute(authEndpoints.acceptInvite, async ({ actor, body, request }) => ({
      user: await acceptInvite(dependencies, actor, { typedCode: body.inviteCode, ipAddress: request.ip }),
    })),
    defineRoute(authEndpoints.regenerateInvite, ({ actor, params }) =>
      regenerateInvite(dependencies.database, actor.ownerId, params.driverId),
    ),
    defineRoute(authEndpoints.logOut, ({ actor }) => deleteSession(dependencies.database, actor.tokenHash)),
  ];
}
