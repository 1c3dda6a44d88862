import type { AudioMime } from '../../media/media-type.ts';

export interface Recording {
  content: Buffer;
  mime: AudioMime;
  language: 'pt-BR' | 'en';
}

export interface Transcript {
  text: string;
  /** Set by a stand-in whose `text` is not the user's speech. */
  simulated?: boolean;
}

/** Rejects with the ApiError `no_speech_found`, `damaged_file` or `service_unavailable`. */
export type Transcriber = (recording: Recording) => Promise<Transcript>;
