import { getBoletoInfo } from '@brazilian-utils/brazilian-utils';
import { LIMITS } from '../../../limits.ts';
import type { Row } from '../layout/rows.ts';
import { SIDE_AMOUNT_PATTERN } from './amount-vocabulary.ts';
import { findBoletoLine } from './document-keys.ts';
import type { DocumentType } from './document-type.ts';
import { chooseUnanimousAmount, findAmounts, findTotals, type PrintedAmount } from './printed-amounts.ts';
import { readSpelledAmountCents } from './spelled-amount.ts';
import { chooseTillAmount } from './till-amount.ts';

/** Documents that state one amount, often without a label. */
const SINGLE_AMOUNT_TYPES: DocumentType[] = ['transfer', 'card-slip', 'toll', 'recibo', 'boleto'];
/** A headline amount is at least this much taller than any other. */
const HEADLINE_HEIGHT_RATIO = 1.35;

function isSideAmountRow(row: Row, index: number, rows: Row[]): boolean {
  const previousText = rows[index - 1]?.foldedText ?? '';
  return (
    SIDE_AMOUNT_PATTERN.test(row.foldedText) || (SIDE_AMOUNT_PATTERN.test(previousText) && !/\d/.test(previousText))
  );
}

/** Some bank apps omit ",00". */
function findWholeAmounts(rows: Row[]): PrintedAmount[] {
  return rows
    .flatMap((row) => row.cells)
    .flatMap((cell) => {
      const reais = /(?:^|valor:? ?)r[$s] ?(\d{1,3}(?:\.\d{3})*)$/.exec(cell.foldedText)?.[1];
      return reais ? [{ cents: Number(reais.replaceAll('.', '')) * 100, cell }] : [];
    });
}

/** Prefers amounts marked "R$", and among them those in the largest type. */
function findUnlabelledAmounts(rows: Row[]): PrintedAmount[] {
  const mainRows = rows.filter((row, index) => !isSideAmountRow(row, index, rows));
  const allAmounts = findAmounts(mainRows.flatMap((row) => row.cells)).filter(({ cents }) => cents > 0);
  const markedAmounts = allAmounts.filter(({ cell }) => /r ?[$s]\W*(\d|$)/.test(rows[cell.rowIndex]!.foldedText));
  const markedOrWholeAmounts = [...markedAmounts, ...findWholeAmounts(mainRows)];
  const amounts = markedOrWholeAmounts.length > 0 ? markedOrWholeAmounts : allAmounts;
  const maxHeight = Math.max(...amounts.map(({ cell }) => cell.height));
  return amounts.filter(({ cell }) => cell.height * HEADLINE_HEIGHT_RATIO > maxHeight);
}

/** A boleto's typeable line has check digits and encodes the amount, or zero when the payer chooses it. */
function readBoletoLineAmount(rows: Row[]): number | null {
  return getBoletoInfo(findBoletoLine(rows) ?? '')?.amount || null;
}

function chooseAmount(rows: Row[], type: DocumentType): number | null {
  if (type === 'consumer' || type === 'unknown') return chooseTillAmount(rows, type);
  const totals = findTotals(rows, type);
  const labelledCents = chooseUnanimousAmount(rows, totals) ?? (type === 'boleto' ? readBoletoLineAmount(rows) : null);
  if (labelledCents !== null || totals.length > 0 || !SINGLE_AMOUNT_TYPES.includes(type)) return labelledCents;
  return chooseUnanimousAmount(rows, findUnlabelledAmounts(rows));
}

/** Returns the amount paid or received, or null when it is unread or doubtful. */
export function extractAmountCents(rows: Row[], type: DocumentType): number | null {
  const printedCents = chooseAmount(rows, type);
  const spelledCents = type === 'recibo' ? readSpelledAmountCents(rows) : null;
  // The words prevail over the digits, as on a cheque: a misread word does not parse, but a misread digit does.
  const cents = spelledCents ?? printedCents;
  return cents !== null && cents > 0 && cents <= LIMITS.maxAmountCents ? cents : null;
}
