import sharp from 'sharp';
import { ApiError } from '../../../http/api-error.ts';
import { joinPageTexts, type TextPage } from '../layout/text-box.ts';
import { extractLicence } from '../licence/licence-extraction.ts';
import { loadOcrModels, recognizeText } from '../ocr/text-recognizer.ts';
import { renderPdfPages } from '../pdf/pdf-rendering.ts';
import type { LicenceRequest, ReceiptRequest } from '../reading-requests.ts';
import { extractEntries } from '../receipt/receipt-extraction.ts';
import { serveRequests } from './worker-protocol.ts';

/** Fewer letters and digits than this are noise from a blurred photo or a picture without text. */
const MIN_CHARACTER_COUNT = 12;

// No image is decoded often enough for the cache to repay its memory.
sharp.cache(false);
const modelsPromise = loadOcrModels();

async function recognizePages(images: Uint8Array[]): Promise<TextPage[]> {
  const pages: TextPage[] = [];
  for (const image of images) pages.push(await recognizeText(await modelsPromise, image));
  if (joinPageTexts(pages).replace(/[^a-z0-9]/gi, '').length < MIN_CHARACTER_COUNT) {
    throw new ApiError('no_text_found', `The file has fewer than ${MIN_CHARACTER_COUNT} legible characters`);
  }
  return pages;
}

serveRequests(async (request: ReceiptRequest | LicenceRequest) => {
  const { bytes, mime } = request.file;
  const images = mime === 'application/pdf' ? await renderPdfPages(bytes) : [bytes];
  const pages = await recognizePages(images);
  return request.subject === 'receipt' ? extractEntries(pages, request.context) : extractLicence(pages);
});
