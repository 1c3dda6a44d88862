import { partition, sumBy } from 'es-toolkit';
import { type Cell, containsPhrase, type Row } from '../layout/rows.ts';
import {
  CASH_LABELS,
  CHANGE_LABELS,
  DISCOUNT_LABELS,
  ITEM_HEADER_PATTERN,
  PAYMENT_LABELS,
  PAYMENT_SUM_LABELS,
  SHORT_PAYMENT_PATTERN,
  SUBTOTAL_LABELS,
  SURCHARGE_LABELS,
} from './amount-vocabulary.ts';
import { findAmounts, findLabelledAmounts, type PrintedAmount } from './printed-amounts.ts';

/** The amount of a till receipt, derived in ways that do not use its printed total. null where a part is missing. */
export interface AmountChecks {
  /** Payments minus change. */
  paidCents: number | null;
  /** Whether `paidCents` is cash with no change printed, and so may exceed the amount. */
  mayIncludeChange: boolean;
  /** The cells that `paidCents` was read from, which cannot also be the total that it confirms. */
  paymentCells: Cell[];
  /** Surcharges minus discounts. */
  adjustmentCents: number;
  subtotalCents: number | null;
  itemSumCents: number | null;
}

const TOTALS_LABELS = ['total', 'a pagar', 'forma de pagamento', 'forma pagamento'];
/** In text heights. */
const MAX_COLUMN_OFFSET = 2;
const FOOTER_PATTERN = /tribut|impost|chave|consult|protocolo|icms|ibpt/;

function getRowAmounts(rows: Row[]): PrintedAmount[] {
  return rows.flatMap((row) => findAmounts(row.cells).at(-1) ?? []);
}

function sumCents(amounts: PrintedAmount[]): number {
  return sumBy(amounts, (amount) => amount.cents);
}

function sumLabelledRows(rows: Row[], phrases: string[]): number {
  return sumCents(getRowAmounts(rows.filter((row) => containsPhrase(row, phrases))));
}

/** Returns the index of the row that ends the item list, or the row count. */
function findTotalsRowIndex(rows: Row[]): number {
  const firstAmountIndex = rows.findIndex((row) => findAmounts(row.cells).length > 0);
  const index = rows.findIndex(
    (row, rowIndex) =>
      rowIndex >= firstAmountIndex && containsPhrase(row, TOTALS_LABELS) && !/descri|unit/.test(row.foldedText),
  );
  return index < 0 ? rows.length : index;
}

function sumItems(itemRows: Row[]): number | null {
  const headerIndex = itemRows.findIndex((row) => ITEM_HEADER_PATTERN.test(row.foldedText));
  const lastAmounts = getRowAmounts(itemRows.slice(headerIndex + 1));
  // An item that wraps ends its first row with the unit price, short of the totals column.
  const columnRight = Math.max(...lastAmounts.map(({ cell }) => cell.right));
  const amounts = lastAmounts.filter(({ cell }) => columnRight - cell.right < cell.height * MAX_COLUMN_OFFSET);
  const [discounts, charges] = partition(amounts, ({ cell }) => /^-\s?\d/.test(cell.foldedText));
  return amounts.length > 0 ? sumCents(charges) - sumCents(discounts) : null;
}

function isPayment(row: Row): boolean {
  const namesMethod = containsPhrase(row, PAYMENT_LABELS) || SHORT_PAYMENT_PATTERN.test(row.foldedText);
  return namesMethod && !FOOTER_PATTERN.test(row.foldedText) && findAmounts(row.cells).length > 0;
}

/** Some layouts print the total beside the payment, in the same row. */
function getPaymentAmount(row: Row): PrintedAmount[] {
  const cells = row.cells.filter((cell, index) => index === 0 || !containsPhrase(cell, ['total']));
  return findAmounts(cells).slice(-1);
}

/** Payments are adjacent rows; a card slip printed further down repeats one of them. */
function findPaymentRows(totalsRows: Row[]): Row[] {
  const firstIndex = totalsRows.findIndex(isPayment);
  if (firstIndex < 0) return [];
  const endIndex = totalsRows.findIndex((row, index) => index > firstIndex && !isPayment(row));
  return totalsRows.slice(firstIndex, endIndex < 0 ? undefined : endIndex);
}

export function calculateAmountChecks(rows: Row[]): AmountChecks {
  const totalsRowIndex = findTotalsRowIndex(rows);
  const totalsRows = rows.slice(totalsRowIndex);
  const paymentRows = findPaymentRows(totalsRows);
  const payments =
    paymentRows.length > 0
      ? paymentRows.flatMap(getPaymentAmount)
      : findLabelledAmounts(rows, PAYMENT_SUM_LABELS).slice(0, 1);
  const tenderedCents = sumCents(payments);
  const changeAmount = getRowAmounts(totalsRows.filter((row) => containsPhrase(row, CHANGE_LABELS)))[0];
  const adjustmentRows = totalsRows.slice(0, paymentRows[0] ? totalsRows.indexOf(paymentRows[0]) : undefined);
  const isCash = paymentRows.length === 0 || paymentRows.some((row) => containsPhrase(row, CASH_LABELS));
  return {
    paidCents: tenderedCents ? tenderedCents - (changeAmount?.cents ?? 0) : null,
    paymentCells: payments.map(({ cell }) => cell),
    mayIncludeChange: isCash && !changeAmount,
    adjustmentCents:
      sumLabelledRows(adjustmentRows, SURCHARGE_LABELS) - sumLabelledRows(adjustmentRows, DISCOUNT_LABELS),
    subtotalCents: getRowAmounts(totalsRows.filter((row) => containsPhrase(row, SUBTOTAL_LABELS)))[0]?.cents ?? null,
    itemSumCents: sumItems(rows.slice(0, totalsRowIndex)),
  };
}
