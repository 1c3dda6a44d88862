import { extractEntries } from '../../src/assistant/documents/receipt/receipt-extraction.ts';
import { createTextPage } from './test-documents.ts';

export const RECEIPT_CONTEXT = { today: '2027-01-11', accountName: 'João Motorista' };

/** Returns the entry that the rules extract from `text` as a PDF's text layer. */
export function readPdfText(text) {
  return extractEntries([createTextPage(text)], RECEIPT_CONTEXT)[0];
}

/** Returns the entry that the rules extract from `text` as the output of OCR. */
export function readOcrText(text) {
  return extractEntries([createTextPage(text, { digitConfidence: 0.98 })], RECEIPT_CONTEXT)[0];
}
