import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { accountEndpoints } from './account/endpoints.ts';
import { assistantEndpoints } from './assistant/endpoints.ts';
import { authEndpoints } from './auth/endpoints.ts';
import { cityEndpoints } from './cities/endpoints.ts';
import { healthEndpoints } from './health/endpoints.ts';
import type { Endpoint } from './http/endpoint.ts';
import { errorBodySchema, type ErrorCode } from './http/error-codes.ts';
import { LIMITS } from './limits.ts';
import { mediaEndpoints } from './media/endpoints.ts';
import { routingEndpoints } from './routing/endpoints.ts';
import { changeSchema, syncEndpoints } from './sync/endpoints.ts';
import { RECORD_SCHEMAS } from './sync/schemas/record-types.ts';
import { trackingEndpoints } from './tracking/endpoints.ts';

export const ENDPOINTS: Record<string, Endpoint> = {
  ...healthEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...syncEndpoints,
  ...trackingEndpoints,
  ...mediaEndpoints,
  ...assistantEndpoints,
  ...routingEndpoints,
  ...cityEndpoints,
};

const ACCESS_ERROR_CODES: Record<Endpoint['access'], ErrorCode[]> = {
  public: [],
  user: ['unauthenticated', 'account_deleted'],
  owner: ['unauthenticated', 'account_deleted', 'forbidden'],
};

const binarySchema = z.string().meta({ format: 'binary' });

function describeResponses({ status, response, access, errorCodes = [] }: Endpoint): ZodOpenApiResponsesObject {
  const content =
    response === 'binary'
      ? { 'application/octet-stream': { schema: binarySchema } }
      : response && { 'application/json': { schema: response } };
  return {
    [status]: { description: 'Success', content },
    default: {
      description: `Codes: ${['invalid_request', ...ACCESS_ERROR_CODES[access], ...errorCodes].join(', ')}`,
      content: { 'application/json': { schema: errorBodySchema } },
    },
  };
}

function describeRequestBody({ body, hasFileUpload }: Endpoint): ZodOpenApiOperationObject['requestBody'] {
  if (hasFileUpload) {
    return { required: true, content: { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

export function createOpenApiDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [operationId, endpoint] of Object.entries(ENDPOINTS)) {
    const operation: ZodOpenApiOperationObject = {
      operationId,
      summary: endpoint.summary,
      security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
      requestParams: {
        ...(endpoint.params && { path: endpoint.params }),
        ...(endpoint.query && { query: endpoint.query }),
      },
      requestBody: describeRequestBody(endpoint),
      responses: describeResponses(endpoint),
    };
    paths[endpoint.path] = { ...paths[endpoint.path], [endpoint.method]: operation };
  }
  const changeSchemas = [changeSchema, ...Object.values(RECORD_SCHEMAS).map(({ data }) => data)];
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Trecho API', version: '1.0.0' },
      'x-limits': LIMITS,
      paths,
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
        schemas: Object.fromEntries(changeSchemas.map((schema) => [schema.meta()?.id, schema])),
      },
    },
    // Responses may gain fields, so a schema is the same open object in requests and responses.
    { override: ({ jsonSchema }) => void delete jsonSchema.additionalProperties },
  );
}
