import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route's template and no header, query or body: those hold tokens, media keys and positions. */
export function createRequestLogging(logger: Logger): RequestHandler {
  const describeResponse = (request: Request, response: Response, durationMs: unknown): object => ({
    requestId: request.id,
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs,
  });
  return pinoHttp<Request, Response>({
    logger,
    serializers: { req: () => undefined },
    customSuccessObject: (request, response, { responseTime }) => describeResponse(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      describeResponse(request, response, responseTime),
  });
}
