import type { Actor } from '../auth/actor.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { ERROR_STATUSES } from '../http/error-codes.ts';
import { loadFile, releaseFile } from '../media/media-files.ts';
import { isAudioMime } from '../media/media-type.ts';
import type { LicenceFields } from './endpoints.ts';

function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError) || ERROR_STATUSES[error.code] >= 500;
}

/** The photo is deleted once read, legible or not. It stays only when the same request may succeed later. */
export async function scanLicence(dependencies: Dependencies, actor: Actor, mediaKey: string): Promise<LicenceFields> {
  if (!actor.pro) throw new ApiError('plan_limit', 'Licence scanning requires the paid tier');
  const { content, mime } = await loadFile(dependencies, actor, mediaKey);
  if (isAudioMime(mime)) throw new ApiError('invalid_request', `mediaKey: must be a JPEG or PDF, received ${mime}`);

  try {
    const fields = await dependencies.documentReader.readLicence({ bytes: content, mime });
    await releaseFile(dependencies, actor, mediaKey);
    return fields;
  } catch (error) {
    if (!isRetryable(error)) await releaseFile(dependencies, actor, mediaKey);
    throw error;
  }
}
