import { maxBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { containsPhrase, type Row } from '../layout/rows.ts';
import { type AmountChecks, calculateAmountChecks } from './amount-checks.ts';
import { OTHER_FIGURE_PATTERN } from './amount-vocabulary.ts';
import { chooseUnanimousAmount, countPrints, findAmounts, type PrintedAmount } from './printed-amounts.ts';

/** A total that the payments contradict needs this OCR probability for each digit. */
const MIN_CONTRADICTED_CONFIDENCE = 0.95;
const MAX_DAMAGED_LABEL_EDITS = 2;

/** Whether two amounts could be readings of the same print: one digit differs, or leading digits are missing. */
function isMisreadingOf(firstCents: number, secondCents: number): boolean {
  const [first, second] = [String(firstCents), String(secondCents)];
  if (first.length !== second.length) return first.endsWith(second) || second.endsWith(first);
  return [...first].filter((digit, index) => digit !== second[index]).length === 1;
}

/** Finds totals whose label is half legible, such as "TUAL R$". They count only when printed a second time. */
function findDamagedTotals(rows: Row[]): PrintedAmount[] {
  return rows.flatMap((row) => {
    const label = row.foldedText.replace(/r ?[$s]|[^a-z]/g, '');
    const isTotal = ['total', 'valortotal'].some((word) => distance(label, word) <= MAX_DAMAGED_LABEL_EDITS);
    const amounts = isTotal && !OTHER_FIGURE_PATTERN.test(label) ? findAmounts(row.cells) : [];
    return amounts.filter(({ cents }) => countPrints(rows, cents) > 1);
  });
}

/** Returns the amount on which two independent parts of the receipt agree, in order of reliability. */
function findConfirmedAmount(totalValues: number[], checks: AmountChecks): number | undefined {
  const { paidCents, adjustmentCents, subtotalCents, itemSumCents } = checks;
  const netValues = [subtotalCents, itemSumCents].flatMap((cents) => (cents === null ? [] : cents + adjustmentCents));
  // The adjusted totals cover a "VALOR A PAGAR" that is not printed or was not read.
  const adjustedValues = totalValues.map((cents) => cents + adjustmentCents);
  return (
    [...totalValues, ...adjustedValues].find((cents) => cents === paidCents) ??
    totalValues.find((cents) => netValues.includes(cents)) ??
    netValues.find((cents) => cents === paidCents)
  );
}

/** OCR repeats its mistakes, so the total and the payment can agree on a digit that items and subtotal both refute. */
function isRefutedByItems(cents: number, { subtotalCents, itemSumCents, adjustmentCents }: AmountChecks): boolean {
  if (subtotalCents === null || subtotalCents !== itemSumCents || subtotalCents === cents) return false;
  return isMisreadingOf(cents, subtotalCents + adjustmentCents) && cents !== subtotalCents + adjustmentCents;
}

function chooseUnconfirmedAmount(rows: Row[], totals: PrintedAmount[], checks: AmountChecks): number | null {
  const { paidCents, adjustmentCents, itemSumCents, mayIncludeChange } = checks;
  const total = maxBy(totals, ({ cell }) => cell.rowIndex);
  if (!total) {
    const isPaymentRepeated = paidCents !== null && !mayIncludeChange && countPrints(rows, paidCents) > 1;
    return isPaymentRepeated ? paidCents : null;
  }
  if (adjustmentCents !== 0 && !containsPhrase(rows[total.cell.rowIndex]!, ['pagar', 'liquido'])) {
    const adjustedCents = total.cents + adjustmentCents;
    const laterRows = rows.slice(total.cell.rowIndex + 1);
    if (countPrints(laterRows, adjustedCents) > 0) return adjustedCents;
    if (total.cents === itemSumCents) return null;
  }
  const isCashAboveTotal = mayIncludeChange && paidCents !== null && paidCents > total.cents && paidCents % 100 === 0;
  const isContradicted = paidCents !== null && !isCashAboveTotal && countPrints(rows, total.cents) === 1;
  const { digitConfidence } = total.cell;
  const isDoubtful =
    isContradicted &&
    digitConfidence < 1 &&
    (digitConfidence < MIN_CONTRADICTED_CONFIDENCE || isMisreadingOf(total.cents, paidCents));
  return isDoubtful ? null : chooseUnanimousAmount(rows, totals);
}

/** Cross-checks the labelled totals of an NFC-e, SAT or ECF receipt against its payments, adjustments and items. */
export function chooseTillAmount(rows: Row[], labelledTotals: PrintedAmount[]): number | null {
  const checks = calculateAmountChecks(rows);
  const totals = labelledTotals.length > 0 ? labelledTotals : findDamagedTotals(rows);
  const totalValues = totals.map(({ cents }) => cents);
  const cents = findConfirmedAmount(totalValues, checks) ?? chooseUnconfirmedAmount(rows, totals, checks);
  const isRecognizedText = totals.some(({ cell }) => cell.digitConfidence < 1);
  return cents !== null && isRecognizedText && isRefutedByItems(cents, checks) ? null : cents;
}
