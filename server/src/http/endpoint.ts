import type { z } from 'zod';
import type { ErrorCode } from './error-codes.ts';

/** The one declaration of an HTTP operation: it drives request validation, handler types and openapi.json. */
export interface Endpoint {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** OpenAPI path template, such as `/media/{key}`. */
  path: string;
  summary: string;
  access: 'public' | 'user' | 'owner';
  /** An archived driver is refused with `access_revoked` unless this is set. */
  allowsArchivedDriver?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The size limit of a JSON body; 100 kB by default. */
  maxBodyBytes?: number;
  /** The request body is multipart form data with one field, `file`. */
  hasFileUpload?: boolean;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType | 'binary';
  /** Codes beyond those that `access` and request validation imply. */
  errorCodes?: readonly ErrorCode[];
}
