import { describe, expect, it } from 'vitest';
import { startJsonServer, startLoopbackServer } from '../../../test/support/loopback-server.ts';
import { createTranscriptionClient } from './transcription-client.ts';

function transcribeSample(baseUrl, timeoutMs?) {
  const recording = { content: Buffer.from('audio bytes'), mime: 'audio/mp4', language: 'pt-BR' } as const;
  return createTranscriptionClient({ baseUrl, model: 'whisper-1', timeoutMs })(recording);
}

describe('transcription client', () => {
  it('posts the file, model and language as multipart form data', async () => {
    const { url, requests } = await startJsonServer(200, { text: 'Almoço 35 reais.' });

    await transcribeSample(url);

    const { file, ...fields } = Object.fromEntries(await requests[0].content.formData());
    expect(requests[0].path).toBe('/v1/audio/transcriptions');
    expect(fields).toEqual({ model: 'whisper-1', language: 'pt' });
    expect([file.name, await file.text()]).toEqual(['voice.m4a', 'audio bytes']);
  });

  it('gives the trimmed transcript', async () => {
    const { url } = await startJsonServer(200, { text: ' Almoço 35 reais.\n' });

    expect(await transcribeSample(url)).toEqual({ text: 'Almoço 35 reais.' });
  });

  it.each([
    ['silence', 200, { text: '' }, 'no_speech_found'],
    ['a silence hallucination', 200, { text: ' Legendas pela comunidade Amara.org' }, 'no_speech_found'],
    ['a conversion error with status 200', 200, { error: 'FFmpeg conversion failed.' }, 'damaged_file'],
    ['a decode error with status 400', 400, { error: 'failed to read audio data' }, 'damaged_file'],
    ['an inference error', 500, { error: 'failed to process audio' }, 'service_unavailable'],
    ['an answer without text', 200, { segments: [] }, 'service_unavailable'],
  ])('rejects %s', async (_case, status, body, expectedCode) => {
    const { url } = await startJsonServer(status, body);

    await expect(transcribeSample(url)).rejects.toMatchObject({ code: expectedCode });
  });

  it('times out when the server does not answer', async () => {
    const { url } = await startLoopbackServer(() => undefined);

    await expect(transcribeSample(url, 50)).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});
