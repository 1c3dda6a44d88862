import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';
import { idSchema } from '../http/field-schemas.ts';

const keyParamsSchema = z.object({ key: idSchema });

export const mediaEndpoints = {
  uploadMedia: {
    method: 'post',
    path: '/media',
    summary: 'Stores a JPEG, PDF or audio file, judged by content',
    access: 'user',
    allowsArchivedDriver: true,
    hasFileUpload: true,
    status: 201,
    response: z.object({ storageKey: idSchema }),
    errorCodes: ['payload_too_large', 'unsupported_media', 'empty_file', 'service_unavailable'],
  },
  downloadMedia: {
    method: 'get',
    path: '/media/{key}',
    summary: 'Gives a stored file',
    access: 'user',
    params: keyParamsSchema,
    status: 200,
    response: 'binary',
    errorCodes: ['not_found', 'service_unavailable'],
  },
  deleteMedia: {
    method: 'delete',
    path: '/media/{key}',
    summary: "Releases the caller's upload; attachments and a multi-draft receipt's unconfirmed drafts keep it",
    access: 'user',
    params: keyParamsSchema,
    status: 204,
    errorCodes: ['not_found'],
  },
} as const satisfies Record<string, Endpoint>;
