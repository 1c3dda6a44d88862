import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../http/api-error.ts';
import { LIMITS } from '../limits.ts';

const parseForm = multer({ limits: { fileSize: LIMITS.maxMediaBytes, files: 1, fields: 10, fieldSize: 1024 } }).single(
  'file',
);

function convertUploadError(error: Error): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `file: exceeds ${LIMITS.maxMediaBytes} bytes`);
  }
  return new ApiError('invalid_request', `file: the multipart body is invalid (${error.message})`);
}

/** Reads the multipart field `file` into `request.file`. */
export const parseUpload: RequestHandler = (request, response, next) => {
  parseForm(request, response, (error?: unknown) => next(error instanceof Error ? convertUploadError(error) : error));
};
