import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';
import { postToService } from '../../http/post-to-service.ts';
import { extractSpeech } from './extract-speech.ts';
import type { Recording, Transcriber } from './transcriber.ts';

const DEFAULT_TIMEOUT_MS = 55_000;
/** Servers choose the decoder by the file name's extension. */
const FILE_NAMES = { 'audio/mp4': 'voice.m4a', 'audio/webm': 'voice.webm' };
const ISO_639_CODES = { 'pt-BR': 'pt', en: 'en' };

const transcriptSchema = z.object({ text: z.string() });
/** whisper.cpp reports an undecodable file this way, with status 200 in 1.8.3. */
const decodeErrorSchema = z.object({ error: z.string().regex(/ffmpeg conversion failed|failed to read/i) });

interface TranscriptionSettings {
  baseUrl: string;
  model: string;
  timeoutMs?: number;
}

function createForm({ content, mime, language }: Recording, model: string): FormData {
  const form = new FormData();
  form.set('file', new Blob([content], { type: mime }), FILE_NAMES[mime]);
  form.set('model', model);
  form.set('language', ISO_639_CODES[language]);
  return form;
}

export function createTranscriptionClient(settings: TranscriptionSettings): Transcriber {
  const { baseUrl, model, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;

  return async (recording) => {
    const { status, body } = await postToService({
      serviceName: 'The transcription server',
      baseUrl,
      path: '/v1/audio/transcriptions',
      body: createForm(recording, model),
      timeoutMs,
    });

    if (decodeErrorSchema.safeParse(body).success) {
      throw new ApiError('damaged_file', 'The transcription server could not decode the recording');
    }
    const transcript = transcriptSchema.safeParse(body);
    if (!transcript.success) {
      throw new ApiError('service_unavailable', `The transcription server answered status ${status} without text`);
    }

    const text = extractSpeech(transcript.data.text);
    if (text === '') throw new ApiError('no_speech_found', 'The recording contains no speech');
    return { text };
  };
}
