import type { ExtractedEntry } from '../../extracted-entry.ts';
import { joinPageTexts, type TextPage } from '../layout/text-box.ts';
import { extractPdfText } from '../pdf/pdf-text.ts';
import type { ReceiptRequest } from '../reading-requests.ts';
import { extractEntries, hasAmount } from '../receipt/receipt-extraction.ts';
import { serveRequests } from './worker-protocol.ts';

const MIN_PREPOSITION_COUNT = 5;

/** False for a scan with a stamped caption, and for a font without a character map. */
function hasCompleteTextLayer(pages: TextPage[]): boolean {
  return (joinPageTexts(pages).match(/\b(de|do|da)\b/gi) ?? []).length >= MIN_PREPOSITION_COUNT;
}

/** Returns null when the PDF needs OCR. */
async function readTextLayer({ file, context }: ReceiptRequest): Promise<ExtractedEntry[] | null> {
  const pages = await extractPdfText(file.bytes);
  const entries = extractEntries(pages, context);
  return hasAmount(entries) || hasCompleteTextLayer(pages) ? entries : null;
}

serveRequests(readTextLayer);
