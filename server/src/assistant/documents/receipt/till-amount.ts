import { isNotNil, maxBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { containsPhrase, createRows, type Row, shearRows } from '../layout/rows.ts';
import { isPdfText } from '../layout/text-box.ts';
import { type AmountChecks, calculateAmountChecks } from './amount-checks.ts';
import { OTHER_FIGURE_PATTERN } from './amount-vocabulary.ts';
import type { DocumentType } from './document-type.ts';
import { chooseUnanimousAmount, countPrints, findTotals, type PrintedAmount } from './printed-amounts.ts';

/** A total that the payments contradict needs this OCR probability for each digit. */
const MIN_CONTRADICTED_CONFIDENCE = 0.95;
const DAMAGED_LABELS = ['total', 'valortotal'];
const MAX_DAMAGED_LABEL_EDITS = 2;
/** In text heights. */
const COLUMN_OFFSETS = [0.6, -0.6, 1.2, -1.2, 1.8, -1.8];
/** The largest banknote: nobody gets more change than this. */
const MAX_CHANGE_CENTS = 20_000;

/** Whether two amounts could be readings of the same print: one digit differs, or leading digits are missing. */
function isMisreadingOf(firstCents: number, secondCents: number): boolean {
  const [first, second] = [String(firstCents), String(secondCents)];
  if (first.length !== second.length) return first.endsWith(second) || second.endsWith(first);
  return [...first].filter((digit, index) => digit !== second[index]).length === 1;
}

/**
 * Finds totals with a half-legible label ("TUAL R$") or a lost decimal comma ("39 57"). Such a reading counts only
 * when another row or the checks give the same amount.
 */
function findDamagedTotals(rows: Row[], { paidCents, itemSumCents, adjustmentCents }: AmountChecks): PrintedAmount[] {
  const derivedValues = [paidCents, itemSumCents && itemSumCents + adjustmentCents];
  return rows.flatMap((row) => {
    const [, label = '', digits = ''] = /^(\D+)(\d[\d\W]*)$/.exec(row.foldedText) ?? [];
    const letters = label.replace(/r ?[$s]|[^a-z]/g, '');
    const isTotal = DAMAGED_LABELS.some((word) => distance(letters, word) <= MAX_DAMAGED_LABEL_EDITS);
    if (!isTotal || OTHER_FIGURE_PATTERN.test(letters)) return [];
    const cents = Number(digits.replace(/\D/g, ''));
    const otherRows = rows.filter((other) => other !== row);
    const isCorroborated = cents > 0 && (derivedValues.includes(cents) || countPrints(otherRows, cents) > 0);
    return isCorroborated ? [{ cents, cell: row.cells.at(-1)! }] : [];
  });
}

/** Returns the amount on which two independent parts of the receipt agree, in order of reliability. */
function findConfirmedAmount(totals: PrintedAmount[], checks: AmountChecks): number | undefined {
  const totalValues = totals.map(({ cents }) => cents);
  const { paidCents, adjustmentCents, subtotalCents, itemSumCents } = checks;
  const netValues = [subtotalCents, itemSumCents].flatMap((cents) => (cents === null ? [] : cents + adjustmentCents));
  // The adjusted totals cover a "VALOR A PAGAR" that is not printed or was not read.
  const adjustedValues = totalValues.map((cents) => cents + adjustmentCents);
  return (
    [...totalValues, ...adjustedValues].find((cents) => cents === paidCents) ??
    // A shifted column swaps the discount and the total, which still add up.
    totalValues.find((cents) => netValues.includes(cents) && cents > -adjustmentCents) ??
    netValues.find((cents) => cents === paidCents)
  );
}

/** OCR repeats its mistakes, so the total and the payment can agree on a digit that items and subtotal both refute. */
function isRefutedByItems(cents: number, { subtotalCents, itemSumCents, adjustmentCents }: AmountChecks): boolean {
  if (subtotalCents === null || subtotalCents !== itemSumCents || subtotalCents === cents) return false;
  return isMisreadingOf(cents, subtotalCents + adjustmentCents) && cents !== subtotalCents + adjustmentCents;
}

/** Cash in whole reais with no change printed may be the banknotes handed over, not the amount. */
function isRoundCash({ paidCents, mayIncludeChange }: AmountChecks): boolean {
  return mayIncludeChange && paidCents !== null && paidCents % 100 === 0;
}

function isContradictedByPayments(rows: Row[], { cents, cell }: PrintedAmount, checks: AmountChecks): boolean {
  const { paidCents, itemSumCents, adjustmentCents } = checks;
  if (paidCents === null || isPdfText(cell) || countPrints(rows.slice(cell.rowIndex + 1), cents) > 0) return false;
  if (isRoundCash(checks) && paidCents > cents && paidCents - cents < MAX_CHANGE_CENTS) return false;
  const isTotalDoubtful = cell.digitConfidence < MIN_CONTRADICTED_CONFIDENCE || isMisreadingOf(cents, paidCents);
  const isPaymentRepeated = countPrints(rows, paidCents) > 1;
  const isFarBelowItems = cents < ((itemSumCents ?? 0) + adjustmentCents) / 2;
  return isTotalDoubtful || isPaymentRepeated || isFarBelowItems;
}

function chooseUnconfirmedAmount(rows: Row[], totals: PrintedAmount[], checks: AmountChecks): number | null {
  const { paidCents, adjustmentCents, itemSumCents } = checks;
  const total = maxBy(totals, ({ cell }) => cell.rowIndex);
  if (!total) {
    const isPaymentRepeated = paidCents !== null && !isRoundCash(checks) && countPrints(rows, paidCents) > 1;
    return isPaymentRepeated ? paidCents : null;
  }
  // The total may be the one before discounts and surcharges.
  if (adjustmentCents !== 0 && !containsPhrase(rows[total.cell.rowIndex]!, ['pagar', 'liquido'])) {
    const adjustedCents = total.cents + adjustmentCents;
    if (countPrints(rows.slice(total.cell.rowIndex + 1), adjustedCents) > 0) return adjustedCents;
    if (total.cents === itemSumCents || adjustedCents < 0) return null;
  }
  return isContradictedByPayments(rows, total, checks) ? null : chooseUnanimousAmount(rows, totals);
}

function readTillFigures(rows: Row[], type: DocumentType): { totals: PrintedAmount[]; checks: AmountChecks } {
  const checks = calculateAmountChecks(rows);
  const labelledTotals = findTotals(rows, type);
  const totals = labelledTotals.length > 0 ? labelledTotals : findDamagedTotals(rows, checks);
  // On a receipt of unknown type, "VALOR PAGO" may be the only amount.
  return {
    totals: type === 'unknown' ? totals : totals.filter(({ cell }) => !checks.paymentCells.includes(cell)),
    checks,
  };
}

function findPaidTotal(rows: Row[], type: DocumentType): number | undefined {
  const { totals, checks } = readTillFigures(rows, type);
  return totals.find(({ cents }) => cents === checks.paidCents)?.cents;
}

/** Curled paper moves the column of amounts against its labels. The right alignment makes total and payment agree. */
function findRealignedAmount(rows: Row[], type: DocumentType): number | undefined {
  return COLUMN_OFFSETS.map((offset) => findPaidTotal(shearRows(rows, offset), type)).find(isNotNil);
}

/** Some fuel stations print every amount with the pump's three decimals, so R$ 52 is "52,000". */
function removeThirdDecimals(rows: Row[]): Row[] {
  const cells = rows.flatMap((row) => row.cells);
  return createRows([cells.map((cell) => ({ ...cell, text: cell.text.replace(/(\d,\d\d)0$/, '$1') }))]);
}

/** Cross-checks the total of an NFC-e, SAT or ECF receipt against its payments, adjustments and items. */
export function chooseTillAmount(rows: Row[], type: DocumentType): number | null {
  const { totals, checks } = readTillFigures(rows, type);
  const isOcrText = rows.some((row) => !row.cells.every(isPdfText));
  const cents =
    findConfirmedAmount(totals, checks) ??
    findPaidTotal(removeThirdDecimals(rows), type) ??
    (isOcrText ? findRealignedAmount(rows, type) : undefined) ??
    chooseUnconfirmedAmount(rows, totals, checks);
  return cents !== null && isOcrText && isRefutedByItems(cents, checks) ? null : cents;
}
