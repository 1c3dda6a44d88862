import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../http/api-error.ts';

export type AudioMime = 'audio/mp4' | 'audio/webm';
export type MediaMime = 'image/jpeg' | 'application/pdf' | AudioMime;

const MIME_BY_DETECTED_EXTENSION: Record<string, MediaMime> = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  m4a: 'audio/mp4',
  // Android's recorder writes M4A under the generic brands mp42 and isom.
  mp4: 'audio/mp4',
  webm: 'audio/webm',
};

/** An MP4 `hdlr` box of the type `vide`, and a Matroska CodecID element for each of WebM's video codecs. */
const VIDEO_TRACK_SIGNATURES = ['hdlr\0\0\0\0\0\0\0\0vide', '\x86\x85V_VP8', '\x86\x85V_VP9', '\x86\x85V_AV1'];

function hasVideoTrack(content: Buffer): boolean {
  return VIDEO_TRACK_SIGNATURES.some((signature) => content.includes(signature, 0, 'latin1'));
}

/** Judges by content alone: a client's file name and declared type are not trusted. */
export async function detectMediaMime(content: Buffer): Promise<MediaMime> {
  if (content.length === 0) throw new ApiError('empty_file', 'file: must not be empty');

  const fileType = await fileTypeFromBuffer(content);
  const mime = fileType && MIME_BY_DETECTED_EXTENSION[fileType.ext];
  if (!mime) {
    const received = fileType?.mime ?? 'an unknown type';
    throw new ApiError('unsupported_media', `file: must be JPEG, PDF, M4A or WebM, received ${received}`);
  }
  if (isAudioMime(mime) && hasVideoTrack(content)) {
    throw new ApiError('unsupported_media', 'file: must be JPEG, PDF, M4A or WebM audio, received a video');
  }
  return mime;
}

export function isAudioMime(mime: MediaMime): mime is AudioMime {
  return mime.startsWith('audio/');
}
