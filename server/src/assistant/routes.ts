import type { Dependencies } from '../dependencies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { answerMessage } from './answer-message.ts';
import { assistantEndpoints } from './endpoints.ts';
import { normalizeMessage } from './message.ts';
import { scanLicence } from './scan-licence.ts';

export function createAssistantRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute(assistantEndpoints.sendMessage, ({ actor, body }) =>
      answerMessage(dependencies, actor, normalizeMessage(body)),
    ),
    defineRoute(assistantEndpoints.readLicence, ({ actor, body }) => scanLicence(dependencies, actor, body.mediaKey)),
  ];
}
