import { isValidBoleto } from '@brazilian-utils/brazilian-utils';
import type { Row } from '../layout/rows.ts';

/** State, year, month, CNPJ (letters allowed since July 2026), model, and the rest. Model 59 is SAT, 67 is CT-e OS. */
const ACCESS_KEY_PATTERN = /^[1-5]\d{3}(0[1-9]|1[0-2])[\dA-Z]{12}\d\d(55|57|59|65|67)\d{22}$/;
const NFSE_KEY_PATTERN = /^\d{50}$/;
/** E, the bank's code, the minute of the payment, and a sequence. */
const PIX_ID_PATTERN = /e\d{8}20\d{10}[a-z\d]{11}/;

/** Returns the printed codes without separators: each cell, each row, and each row joined to the next, as keys wrap. */
function listCodes(rows: Row[]): string[] {
  const toCode = (text: string): string =>
    text
      .replace(/^[a-z\s:-]*/, '')
      .replace(/[^a-z\d]/g, '')
      .toUpperCase();
  return rows.flatMap((row, index) => [
    ...row.cells.map((cell) => toCode(cell.foldedText)),
    ...(row.foldedText.match(/\d[\d\s.-]{42,}\d/g) ?? []).map(toCode),
    toCode(row.foldedText),
    toCode(row.foldedText + (rows[index + 1]?.foldedText ?? '')),
  ]);
}

/** Modulo 11 with weights 2 to 9 from the right; a letter counts as its character code minus 48. */
function hasValidCheckDigit(key: string): boolean {
  const sum = [...key.slice(0, -1)]
    .reverse()
    .reduce((total, character, index) => total + (character.charCodeAt(0) - 48) * (2 + (index % 8)), 0);
  return Number(key.at(-1)) === (sum % 11 < 2 ? 0 : 11 - (sum % 11));
}

/** Returns the first valid access key. A DACTE prints its own above those of the invoices that it carries. */
export function findAccessKey(rows: Row[]): string | null {
  return listCodes(rows).find((code) => ACCESS_KEY_PATTERN.test(code) && hasValidCheckDigit(code)) ?? null;
}

export function findNfseKey(rows: Row[]): string | null {
  return listCodes(rows).find((code) => NFSE_KEY_PATTERN.test(code)) ?? null;
}

export function findBoletoLine(rows: Row[]): string | null {
  // The bank's code often shares a cell with the line, which has 47 digits, or 48 on a utility bill.
  const candidates = listCodes(rows).flatMap((code) => [code.slice(-47), code.slice(-48)]);
  return candidates.find((code) => /^\d{47,48}$/.test(code) && isValidBoleto(code)) ?? null;
}

/** Returns the Pix end-to-end id with look-alike characters unified, so that a photo and a PDF give the same one. */
export function findPixId(rows: Row[]): string | null {
  const text = rows.map((row) => row.foldedText.replace(/\s/g, '')).join('');
  return PIX_ID_PATTERN.exec(text.replaceAll('o', '0').replace(/[il]/g, '1'))?.[0].toUpperCase() ?? null;
}
