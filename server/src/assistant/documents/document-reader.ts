import { extname } from 'node:path';
import type { LicenceFields } from '../endpoints.ts';
import type { ExtractedEntry } from '../extracted-entry.ts';
import type { DocumentFile, LicenceRequest, ReceiptContext, ReceiptRequest } from './reading-requests.ts';
import { createWorkerClient } from './worker/worker-client.ts';

interface DocumentReaderOptions {
  /** Files that may wait for or be in each worker; one more is refused with `queue_full`. */
  maxQueueLength?: number;
}

export interface DocumentReader {
  /** Returns no entry for a readable document that is no receipt. */
  readReceipt(file: DocumentFile, context: ReceiptContext): Promise<ExtractedEntry[]>;
  readLicence(file: DocumentFile): Promise<LicenceFields>;
  close(): Promise<void>;
}

const OCR_TIMEOUT_MS = 45_000;
const PDF_TEXT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_QUEUE_LENGTH = 8;

/** The worker modules are `.ts` files in development and `.js` files in the compiled build, as this one is. */
function getWorkerUrl(moduleName: string): URL {
  return new URL(`./worker/${moduleName}${extname(import.meta.url)}`, import.meta.url);
}

/** Text PDFs and OCR have a worker process each, so that a text PDF never waits for photos. */
export function createDocumentReader({
  maxQueueLength = DEFAULT_MAX_QUEUE_LENGTH,
}: DocumentReaderOptions = {}): DocumentReader {
  const pdfTextWorker = createWorkerClient<ReceiptRequest>({
    moduleUrl: getWorkerUrl('pdf-text-worker'),
    timeoutMs: PDF_TEXT_TIMEOUT_MS,
    maxQueueLength,
  });
  const ocrWorker = createWorkerClient<ReceiptRequest | LicenceRequest>({
    moduleUrl: getWorkerUrl('ocr-worker'),
    timeoutMs: OCR_TIMEOUT_MS,
    maxQueueLength,
  });

  return {
    async readReceipt(file, context) {
      const request: ReceiptRequest = { subject: 'receipt', file, context };
      const textLayerEntries =
        file.mime === 'application/pdf' ? await pdfTextWorker.send<ExtractedEntry[] | null>(request) : null;
      return textLayerEntries ?? ocrWorker.send<ExtractedEntry[]>(request);
    },
    // The digital licence's PDF holds the card as an image, so it always needs OCR.
    readLicence: (file) => ocrWorker.send<LicenceFields>({ subject: 'licence', file }),
    async close() {
      await Promise.all([pdfTextWorker.close(), ocrWorker.close()]);
    },
  };
}
