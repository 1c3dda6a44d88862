import { getBoletoInfo } from '@brazilian-utils/brazilian-utils';
import { maxBy, uniq } from 'es-toolkit';
import { LIMITS } from '../../../limits.ts';
import { containsPhrase, type Row } from '../layout/rows.ts';
import { type AmountChecks, calculateAmountChecks } from './amount-checks.ts';
import { AMOUNT_LABELS, SIDE_AMOUNT_PATTERN } from './amount-vocabulary.ts';
import { findBoletoLine } from './document-keys.ts';
import type { DocumentType } from './document-type.ts';
import { findAmounts, findLabelledAmounts, type PrintedAmount } from './printed-amounts.ts';

/** An amount that nothing else on the document confirms needs this OCR probability for each digit. */
const MIN_UNCONFIRMED_CONFIDENCE = 0.7;
/** The same, for an amount that the payments contradict. */
const MIN_CONTRADICTED_CONFIDENCE = 0.95;
/** Documents that state one amount, often without a label. */
const SINGLE_AMOUNT_TYPES: DocumentType[] = ['transfer', 'card-slip', 'toll', 'recibo', 'boleto'];

/** Returns the amounts under the most authoritative label that has any. */
export function findTotals(rows: Row[], type: DocumentType): PrintedAmount[] {
  for (const phrases of AMOUNT_LABELS[type]) {
    const amounts = findLabelledAmounts(rows, phrases);
    if (amounts.length > 0) return amounts;
  }
  return [];
}

function findUnlabelledAmounts(rows: Row[]): PrintedAmount[] {
  const mainRows = rows.filter((row, index) => {
    const previousText = rows[index - 1]?.foldedText ?? '';
    const isUnderSideLabel = SIDE_AMOUNT_PATTERN.test(previousText) && !/\d/.test(previousText);
    return !SIDE_AMOUNT_PATTERN.test(row.foldedText) && !isUnderSideLabel;
  });
  const cells = mainRows.flatMap((row) => row.cells);
  const amounts = findAmounts(cells).filter(({ cents }) => cents > 0);
  if (amounts.length > 0) return amounts;
  // Some bank apps omit ",00".
  return cells.flatMap((cell) => {
    const reais = /(?:^|valor:? ?)r\$ ?(\d{1,3}(?:\.\d{3})*)$/.exec(cell.foldedText)?.[1];
    return reais ? [{ cents: Number(reais.replaceAll('.', '')) * 100, cell }] : [];
  });
}

function countPrints(rows: Row[], cents: number): number {
  return findAmounts(rows.flatMap((row) => row.cells)).filter((amount) => amount.cents === cents).length;
}

/** Returns the amount that the candidates agree on, when it is read with confidence or printed more than once. */
function chooseUnanimousAmount(rows: Row[], candidates: PrintedAmount[]): number | null {
  const [first] = candidates;
  if (!first || candidates.some(({ cents }) => cents !== first.cents)) return null;
  return first.cell.digitConfidence >= MIN_UNCONFIRMED_CONFIDENCE || countPrints(rows, first.cents) > 1
    ? first.cents
    : null;
}

/** Whether two amounts could be readings of the same print: one digit differs, or leading digits are missing. */
function isMisreadingOf(firstCents: number, secondCents: number): boolean {
  const [first, second] = [String(firstCents), String(secondCents)];
  if (first.length !== second.length) return first.endsWith(second) || second.endsWith(first);
  return [...first].filter((digit, index) => digit !== second[index]).length === 1;
}

function chooseTillAmount(rows: Row[], totals: PrintedAmount[], checks: AmountChecks): number | null {
  const { paidCents, adjustmentCents, subtotalCents, itemSumCents, mayIncludeChange } = checks;
  const totalValues = totals.map(({ cents }) => cents);
  const grossValues = [subtotalCents, itemSumCents].filter((cents) => cents !== null);
  const netValues = grossValues.map((cents) => cents + adjustmentCents);
  // The adjusted totals cover a "VALOR A PAGAR" that is not printed or was not read.
  const expectedValues = [...totalValues, ...totalValues.map((cents) => cents + adjustmentCents)];
  if (paidCents !== null && expectedValues.includes(paidCents)) return paidCents;
  const confirmedTotal = totalValues.find((cents) => netValues.includes(cents));
  if (confirmedTotal !== undefined) return confirmedTotal;
  if (paidCents !== null && netValues.includes(paidCents)) return paidCents;

  const total = maxBy(totals, ({ cell }) => cell.rowIndex);
  if (!total) return null;
  const isGrossTotal = adjustmentCents !== 0 && !containsPhrase(rows[total.cell.rowIndex]!, ['pagar', 'liquido']);
  if (isGrossTotal && countPrints(rows, total.cents + adjustmentCents) > 0) return total.cents + adjustmentCents;
  if (isGrossTotal && grossValues.includes(total.cents)) return null;
  const isCashAboveTotal = mayIncludeChange && paidCents !== null && paidCents > total.cents && paidCents % 100 === 0;
  if (paidCents === null || isCashAboveTotal || countPrints(rows, total.cents) > 1)
    return chooseUnanimousAmount(rows, totals);
  const isCertain = total.cell.digitConfidence === 1;
  const isConfident =
    total.cell.digitConfidence >= MIN_CONTRADICTED_CONFIDENCE && !isMisreadingOf(total.cents, paidCents);
  return isCertain || isConfident ? chooseUnanimousAmount(rows, totals) : null;
}

function chooseAmount(rows: Row[], type: DocumentType): number | null {
  const totals = findTotals(rows, type);
  if (type === 'consumer' || type === 'unknown') return chooseTillAmount(rows, totals, calculateAmountChecks(rows));
  const boletoLine = type === 'boleto' ? findBoletoLine(rows) : null;
  // The typeable line has check digits and encodes the amount, unless the payer chooses it.
  const encodedCents = boletoLine && getBoletoInfo(boletoLine)?.amount;
  if (encodedCents && uniq(totals.map(({ cents }) => cents)).length !== 1) return encodedCents;
  const candidates = totals.length === 0 && SINGLE_AMOUNT_TYPES.includes(type) ? findUnlabelledAmounts(rows) : totals;
  return chooseUnanimousAmount(rows, candidates);
}

/** Returns the amount paid or received, or null when it is unread or doubtful. */
export function extractAmountCents(rows: Row[], type: DocumentType): number | null {
  const cents = chooseAmount(rows, type);
  return cents !== null && cents > 0 && cents <= LIMITS.maxAmountCents ? cents : null;
}
