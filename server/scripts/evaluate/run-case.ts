import { tz } from '@date-fns/tz';
import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { formatLocalDate } from '../../src/assistant/drafts/occurrence-time.ts';
import type { AssistantReply } from '../../src/assistant/endpoints.ts';
import type { EvaluationServer } from './evaluation-server.ts';
import type { MessageLabel, ReceiptLabel } from './labelled-set.ts';
import { type CaseResult, convertDraft, convertLabel, EVALUATION_TIME_ZONE } from './scoring.ts';

type Answer = Pick<CaseResult, 'actual' | 'errorCode'>;

// The values of the app's photo converter.
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 80;

async function postRequest<Body>(
  server: EvaluationServer,
  path: string,
  body: FormData | Blob,
): Promise<Body | { code: string }> {
  const headers = { Authorization: `Bearer ${server.token}` };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return (await response.json()) as Body | { code: string };
}

async function sendMessage(server: EvaluationServer, sentAt: Date, fields: object): Promise<Answer> {
  const body = new Blob([JSON.stringify({ id: randomUUID(), sentAt, ...fields })], { type: 'application/json' });
  const reply = await postRequest<AssistantReply>(server, '/assistant/messages', body);
  return 'code' in reply ? { actual: [], errorCode: reply.code } : { actual: reply.drafts.map(convertDraft) };
}

async function sendFile(server: EvaluationServer, sentAt: Date, content: Buffer): Promise<Answer> {
  const form = new FormData();
  form.set('file', new Blob([content]), 'receipt');
  const upload = await postRequest<{ storageKey: string }>(server, '/media', form);
  if ('code' in upload) return { actual: [], errorCode: upload.code };
  return sendMessage(server, sentAt, { mediaKey: upload.storageKey });
}

async function measureLatency(send: () => Promise<Answer>): Promise<Answer & { latencyMs: number }> {
  const startTime = performance.now();
  const answer = await send();
  return { ...answer, latencyMs: performance.now() - startTime };
}

/** The API takes no PNG: the phone converts it to JPEG before the upload. */
function readUploadContent(filePath: string): Promise<Buffer> {
  if (!/\.png$/i.test(filePath)) return readFile(filePath);
  return sharp(filePath)
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export async function runMessageCase(server: EvaluationServer, label: MessageLabel): Promise<CaseResult> {
  const { text, language } = label;
  const sentAt = new Date();
  const expected = label.expected.map((entry) => {
    const day = subDays(sentAt, entry.daysAgo, { in: tz(EVALUATION_TIME_ZONE) });
    return convertLabel({ ...entry, date: formatLocalDate(day, EVALUATION_TIME_ZONE) });
  });
  return { name: text, expected, ...(await measureLatency(() => sendMessage(server, sentAt, { text, language }))) };
}

export async function runReceiptCase(
  server: EvaluationServer,
  label: ReceiptLabel,
  directory: string,
): Promise<CaseResult> {
  const content = await readUploadContent(join(directory, label.file));
  const sentAt = new Date();
  const expected = [convertLabel({ ...label, date: label.date ?? formatLocalDate(sentAt, EVALUATION_TIME_ZONE) })];
  return { name: label.file, expected, ...(await measureLatency(() => sendFile(server, sentAt, content))) };
}
