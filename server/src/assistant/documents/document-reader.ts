import { extname } from 'node:path';
import { ApiError } from '../../http/api-error.ts';
import type { LicenceFields } from '../endpoints.ts';
import type { ExtractedEntry } from '../extracted-entry.ts';
import type { TextPage } from './layout/text-box.ts';
import { extractLicence } from './licence/licence-extraction.ts';
import { extractEntries, type ReceiptContext } from './receipt/receipt-extraction.ts';
import { createWorkerClient } from './worker/worker-client.ts';
import type { DocumentMime } from './worker/worker-protocol.ts';

export interface DocumentFile {
  bytes: Buffer;
  mime: DocumentMime;
}

export interface DocumentReaderOptions {
  /** Time that OCR may spend on one file. */
  ocrTimeoutMs?: number;
  /** Files that may wait for or be in each worker; one more is refused with `queue_full`. */
  maxQueueLength?: number;
}

export interface DocumentReader {
  /** Returns no entry for a readable document that is no receipt. */
  readReceipt(file: DocumentFile, context: ReceiptContext): Promise<ExtractedEntry[]>;
  readLicence(file: DocumentFile): Promise<LicenceFields>;
  close(): Promise<void>;
}

const DEFAULT_OCR_TIMEOUT_MS = 45_000;
const PDF_TEXT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_QUEUE_LENGTH = 8;
/** Fewer letters and digits than this are noise from a blurred photo or a picture without text. */
const MIN_CHARACTER_COUNT = 12;

/** The worker modules are `.ts` files in development and `.js` files in the compiled build, as this one is. */
function getWorkerUrl(moduleName: string): URL {
  return new URL(`./worker/${moduleName}${extname(import.meta.url)}`, import.meta.url);
}

function hasText(pages: TextPage[]): boolean {
  const text = pages.flatMap((page) => page.map((box) => box.text)).join('');
  return text.replace(/[^a-z0-9]/gi, '').length >= MIN_CHARACTER_COUNT;
}

function throwNoTextFound(): never {
  throw new ApiError('no_text_found', `The file has fewer than ${MIN_CHARACTER_COUNT} legible characters`);
}

/** Text PDFs and OCR have a worker process each, so that a text PDF never waits for photos. */
export function createDocumentReader(options: DocumentReaderOptions = {}): DocumentReader {
  const { ocrTimeoutMs = DEFAULT_OCR_TIMEOUT_MS, maxQueueLength = DEFAULT_MAX_QUEUE_LENGTH } = options;
  const pdfTextWorker = createWorkerClient({
    moduleUrl: getWorkerUrl('pdf-text-worker'),
    timeoutMs: PDF_TEXT_TIMEOUT_MS,
    maxQueueLength,
  });
  const ocrWorker = createWorkerClient({
    moduleUrl: getWorkerUrl('ocr-worker'),
    timeoutMs: ocrTimeoutMs,
    maxQueueLength,
  });

  /** Extracts from a PDF's text layer, and falls back to OCR when that result fails `hasFields`, as a scan's does. */
  async function readDocument<Result>(
    file: DocumentFile,
    extract: (pages: TextPage[]) => Result,
    hasFields: (result: Result) => boolean,
  ): Promise<Result> {
    const textLayer = file.mime === 'application/pdf' ? await pdfTextWorker.readPages(file) : [];
    const textLayerResult = extract(textLayer);
    if (hasFields(textLayerResult)) return textLayerResult;
    const recognizedPages = await ocrWorker.readPages(file);
    if (hasText(recognizedPages)) return extract(recognizedPages);
    return hasText(textLayer) ? textLayerResult : throwNoTextFound();
  }

  return {
    readReceipt: (file, context) =>
      readDocument(
        file,
        (pages) => extractEntries(pages, context),
        (entries) => entries.length > 0,
      ),
    readLicence: (file) => readDocument(file, extractLicence, (fields) => fields.licenceNumber !== null),
    async close() {
      await Promise.all([pdfTextWorker.close(), ocrWorker.close()]);
    },
  };
}
