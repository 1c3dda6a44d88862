import { createHash } from 'node:crypto';
import { createNameKey } from '../../../text/fold-text.ts';
import type { ExtractedEntry } from '../../extracted-entry.ts';
import { joinRows, type Row } from '../layout/rows.ts';
import { findAccessKey, findBoletoLine, findNfseKey, findPixId } from './document-keys.ts';
import type { DocumentType } from './document-type.ts';

const CNPJ_PATTERN = /\d\d[., ]{0,2}\d{3}[., ]{0,2}\d{3} ?[/-] ?\d{4} ?- ?\d\d/;
const HASH_LENGTH = 32;

function findPrintedKey(rows: Row[], type: DocumentType): string | null {
  if (type === 'transfer') return findPixId(rows) ?? findBoletoLine(rows);
  if (type === 'boleto') return findBoletoLine(rows);
  return type === 'nfse' ? findNfseKey(rows) : findAccessKey(rows);
}

export function findCnpj(rows: Row[]): string | null {
  return CNPJ_PATTERN.exec(joinRows(rows))?.[0].replace(/\D/g, '') ?? null;
}

/** The hash includes the time, because a truck pays the same toll to the same operator several times a day. */
export function createReceiptKey(rows: Row[], type: DocumentType, entry: ExtractedEntry): string | undefined {
  const printedKey = findPrintedKey(rows, type);
  if (printedKey) return printedKey;
  if (entry.date === null || entry.amountCents === null) return undefined;
  const identity = [findCnpj(rows) ?? createNameKey(entry.note), entry.date, entry.time, entry.amountCents].join('|');
  return createHash('sha256').update(identity).digest('hex').slice(0, HASH_LENGTH);
}
