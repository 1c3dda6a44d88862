import { omitBy } from 'es-toolkit';
import sharp from 'sharp';
import { ApiError } from '../../../http/api-error.ts';
import type { LicenceFields } from '../../endpoints.ts';
import type { ExtractedEntry } from '../../extracted-entry.ts';
import { joinPageTexts, type TextPage } from '../layout/text-box.ts';
import { extractLicence } from '../licence/licence-extraction.ts';
import { loadOcrModels, recognizeText } from '../ocr/text-recognizer.ts';
import { renderPdfPages } from '../pdf/pdf-rendering.ts';
import type { LicenceRequest, ReceiptContext, ReceiptRequest } from '../reading-requests.ts';
import { extractEntries, hasAmount } from '../receipt/receipt-extraction.ts';
import { serveRequests } from './worker-protocol.ts';

/** Fewer letters and digits than this are noise from a blurred photo or a picture without text. */
const MIN_CHARACTER_COUNT = 12;

// No image is decoded often enough for the cache to repay its memory.
sharp.cache(false);
const modelsPromise = loadOcrModels();

async function recognizePages(images: Uint8Array[], { isRetry }: { isRetry: boolean }): Promise<TextPage[]> {
  const pages: TextPage[] = [];
  for (const image of images) pages.push(await recognizeText(await modelsPromise, image, isRetry));
  if (!isRetry && joinPageTexts(pages).replace(/[^a-z0-9]/gi, '').length < MIN_CHARACTER_COUNT) {
    throw new ApiError('no_text_found', `The file has fewer than ${MIN_CHARACTER_COUNT} legible characters`);
  }
  return pages;
}

/** A receipt whose amount is unread or doubtful is read a second time. */
async function readReceipt(images: Uint8Array[], context: ReceiptContext): Promise<ExtractedEntry[]> {
  const entries = extractEntries(await recognizePages(images, { isRetry: false }), context);
  if (entries.length === 0 || hasAmount(entries)) return entries;
  const retriedEntries = extractEntries(await recognizePages(images, { isRetry: true }), context);
  return hasAmount(retriedEntries) ? retriedEntries : entries;
}

/** A partly read licence is read a second time, for the missing fields. */
async function readLicence(images: Uint8Array[]): Promise<LicenceFields> {
  const fields = extractLicence(await recognizePages(images, { isRetry: false }));
  const values = Object.values(fields);
  if (!values.includes(null) || values.every((value) => value === null)) return fields;
  const retriedFields = extractLicence(await recognizePages(images, { isRetry: true }));
  return { ...retriedFields, ...omitBy(fields, (value) => value === null) };
}

serveRequests(async (request: ReceiptRequest | LicenceRequest) => {
  const { bytes, mime } = request.file;
  const images = mime === 'application/pdf' ? await renderPdfPages(bytes) : [bytes];
  return request.subject === 'receipt' ? readReceipt(images, request.context) : readLicence(images);
});
