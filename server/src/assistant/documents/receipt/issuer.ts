import { getStateByIbgeCode, getStates } from '@brazilian-utils/brazilian-utils';
import { isMajorCity } from '../../../cities/city-list.ts';
import type { City } from '../../../cities/endpoints.ts';
import { findCityByName } from '../../../cities/find-city.ts';
import { foldText } from '../../../text/fold-text.ts';
import { findLabels, getValueTexts } from '../layout/labels.ts';
import { type Cell, containsPhrase, type Row } from '../layout/rows.ts';
import { findAccessKey } from './document-keys.ts';
import type { DocumentType } from './document-type.ts';
import { cleanName, findLabelledName, isName } from './party-names.ts';

const MAX_HEADER_ROW_COUNT = 24;
/** A DANFE or DACTE starts with a delivery stub that names the customer. */
const STUB_PHRASES = ['assinatura do recebedor', 'data de recebimento', 'assinatura / carimbo', 'declaro que recebi'];
const CUSTOMER_PATTERN = /destinat|tomador d|cpf.{0,12}consumidor|^consumidor(?! (ele|fin))|^cliente/;
const COMPANY_PATTERN = /(ltda|eireli|\bs[./ ]?a\b|\bepp\b|\bmei?$)/;
const NAME_LABELS: Partial<Record<DocumentType, string[]>> = {
  nfse: ['nome / nome empresarial', 'nome / razao social', 'razao social'],
  boleto: ['beneficiario', 'cedente'],
};
const CITY_LABELS: Partial<Record<DocumentType, string[]>> = {
  dacte: ['inicio da prestacao', 'origem da prestacao'],
  nfse: ['prefeitura municipal de', 'prefeitura do municipio de', 'municipio'],
};
const STATE_CODES = getStates().map((state) => state.code.toLowerCase());
const STATE_SUFFIX_PATTERN = new RegExp(String.raw`(?:[\s,/(-]+|\buf:? ?)(${STATE_CODES.join('|')})(?![a-z])`, 'g');
const MAX_CITY_WORD_COUNT = 6;

/** Returns the rows that describe the issuer: after a delivery stub and before the customer's data. */
function getHeaderRows(rows: Row[]): Row[] {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const headerRows = topRows.slice(topRows.findLastIndex((row) => containsPhrase(row, STUB_PHRASES)) + 1);
  const customerIndex = headerRows.findIndex((row) => CUSTOMER_PATTERN.test(row.foldedText));
  return customerIndex > 0 ? headerRows.slice(0, customerIndex) : headerRows;
}

/** Finds "<city> - <state>", trying the longest run of words first, so that "Nova Odessa" beats "Odessa". */
function findCityBeforeState(foldedText: string): City | null {
  for (const match of foldedText.matchAll(STATE_SUFFIX_PATTERN)) {
    const words =
      foldedText
        .slice(0, match.index)
        .replaceAll('0', 'o')
        .match(/[a-z]+/g) ?? [];
    for (let wordCount = Math.min(words.length, MAX_CITY_WORD_COUNT); wordCount > 0; wordCount--) {
      const city = findCityByName(words.slice(-wordCount).join(' '), { state: match[1] });
      if (city) return city;
    }
  }
  return null;
}

/** Districts share names with towns, so a name without a state must be in the access key's state or a major city. */
function findCityWithoutState(cells: Cell[], state: string | undefined): City | null {
  const cities = cells
    .flatMap((cell) => cell.foldedText.split(/[,/:-]/))
    .flatMap((name) => findCityByName(name, { state }) ?? []);
  return cities.find(isMajorCity) ?? (state ? cities.at(-1) : null) ?? null;
}

/** Returns the issuer's city; for a DACTE, where the freight starts. A bank document names no place of purchase. */
export function extractCity(rows: Row[], type: DocumentType): City | null {
  if (type === 'transfer' || type === 'boleto') return null;
  const labelledCity = findLabels(rows, CITY_LABELS[type] ?? [])
    .flatMap((label) => getValueTexts(rows, label))
    .map((text) => findCityBeforeState(foldText(text)) ?? findCityByName(text))
    .find((city) => city !== null);
  const headerRows = getHeaderRows(rows);
  const state = getStateByIbgeCode(findAccessKey(rows)?.slice(0, 2) ?? '')?.code;
  return (
    labelledCity ??
    headerRows.map((row) => findCityBeforeState(row.foldedText)).find((city) => city !== null) ??
    findCityWithoutState(
      headerRows.flatMap((row) => row.cells),
      state,
    )
  );
}

/** Returns the issuer's name, or an empty string. */
export function extractMerchant(rows: Row[], type: DocumentType): string {
  const labelledName = findLabelledName(rows, NAME_LABELS[type] ?? []);
  // A boleto's header names the bank, and a recibo's first name is the payer's.
  if (labelledName || type === 'boleto' || type === 'recibo') return labelledName;
  const headerRows = getHeaderRows(rows);
  const listNames = (candidateRows: Row[]): string[] =>
    candidateRows.flatMap((row) => row.cells.map((cell) => cleanName(cell.text))).filter(isName);
  return (
    listNames(headerRows).find((name) => COMPANY_PATTERN.test(foldText(name))) ??
    listNames(headerRows.slice(0, 6))[0] ??
    ''
  );
}
