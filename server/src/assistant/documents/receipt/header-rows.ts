import { containsPhrase, type Row } from '../layout/rows.ts';

const MAX_HEADER_ROW_COUNT = 24;
/** A DANFE or DACTE starts with a delivery stub that names the customer. */
const STUB_PHRASES = ['assinatura do recebedor', 'data de recebimento', 'assinatura / carimbo', 'declaro que recebi'];
const CUSTOMER_PATTERN = /(?<!do )destinat|tomador d|cpf.{0,12}consumidor|^consumidor(?! (ele|fin))|^cliente/;
const ITEMS_PATTERN = /\bcod.*desc|descri.*\bq[ti]d|\d[.,]\d\d$/;

/** Returns the rows that describe the issuer: after a delivery stub, and before the customer's data and the items. */
export function getHeaderRows(rows: Row[]): Row[] {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const headerRows = topRows.slice(topRows.findLastIndex((row) => containsPhrase(row, STUB_PHRASES)) + 1);
  const endIndex = headerRows.findIndex(
    ({ foldedText }) => CUSTOMER_PATTERN.test(foldedText) || ITEMS_PATTERN.test(foldedText),
  );
  return endIndex < 0 ? headerRows : headerRows.slice(0, endIndex);
}
