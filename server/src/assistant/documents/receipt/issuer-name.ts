import { foldText } from '../../../text/fold-text.ts';
import type { Row } from '../layout/rows.ts';
import { EXPENSE_CATEGORY_WORDS, FUEL_STATION_PATTERN } from './category-vocabulary.ts';
import type { DocumentType } from './document-type.ts';
import { getHeaderRows } from './header-rows.ts';
import { cleanName, findLabelledName, isName } from './party-names.ts';

const NAME_LABELS: Partial<Record<DocumentType, string[]>> = {
  nfse: ['nome / nome empresarial', 'nome / razao social', 'razao social'],
  boleto: ['beneficiario', 'cedente'],
};
const STUB_PATTERN = /recebemos de (.+?) os produtos/i;
const COMPANY_PATTERN = /ltda|eireli|\bs[./ ]?a\b|\bepp\b|\bme$/;
/** Without a company suffix or a trade word, only the first rows can hold the name. */
const MAX_PLAIN_NAME_ROW_COUNT = 5;

function isBusinessName(name: string): boolean {
  const patterns = [COMPANY_PATTERN, FUEL_STATION_PATTERN, ...EXPENSE_CATEGORY_WORDS.map((words) => words.merchant)];
  return patterns.some((pattern) => foldText(name).search(pattern) >= 0);
}

function listNames(rows: Row[]): string[] {
  return rows.flatMap((row) => row.cells.map((cell) => cleanName(cell.text))).filter(isName);
}

/** A DANFE's header wraps the name over several rows, while its delivery stub has it whole. */
function findStubName(rows: Row[]): string | undefined {
  const texts = rows.slice(0, 3).flatMap((row) => row.cells.map((cell) => cell.text));
  return STUB_PATTERN.exec(texts.join(' '))?.[1];
}

/** Returns the issuer's name, or an empty string. */
export function extractIssuerName(rows: Row[], type: DocumentType): string {
  const labelledName = findLabelledName(rows, NAME_LABELS[type] ?? []);
  // A boleto's header names the bank.
  if (labelledName || type === 'boleto') return labelledName;
  const headerRows = getHeaderRows(rows);
  return cleanName(
    findStubName(rows) ??
      listNames(headerRows).find(isBusinessName) ??
      listNames(headerRows.slice(0, MAX_PLAIN_NAME_ROW_COUNT))[0] ??
      '',
  );
}
