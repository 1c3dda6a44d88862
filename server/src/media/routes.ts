import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { mediaEndpoints } from './endpoints.ts';
import { getAccessibleFile } from './media-access.ts';
import { loadFile, releaseFile, storeFile } from './media-files.ts';
import { parseUpload } from './upload-middleware.ts';

export function createMediaRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute(
      mediaEndpoints.uploadMedia,
      async ({ actor, request }) => {
        if (!request.file) throw new ApiError('invalid_request', 'file: is required as a multipart file field');
        return { storageKey: await storeFile(dependencies, actor, request.file.buffer) };
      },
      [parseUpload],
    ),

    defineRoute(mediaEndpoints.downloadMedia, async ({ actor, params, response }) => {
      const { content, mime } = await loadFile(dependencies, actor, params.key);
      response.type(mime).send(content);
    }),

    defineRoute(mediaEndpoints.deleteMedia, async ({ actor, params }) => {
      const { storageKey } = await getAccessibleFile(dependencies.database, actor, params.key);
      await releaseFile(dependencies, actor, storageKey);
    }),
  ];
}
