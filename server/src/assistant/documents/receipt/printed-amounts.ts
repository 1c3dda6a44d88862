import { findLabels, getCellsBelow, getCellsToTheRight, type Label } from '../layout/labels.ts';
import { repairDigits } from '../layout/printed-dates.ts';
import type { Cell, Row } from '../layout/rows.ts';
import { AMOUNT_LABELS, ITEM_COLUMN_NAMES, ITEM_HEADER_PATTERN, OTHER_FIGURE_PATTERN } from './amount-vocabulary.ts';
import type { DocumentType } from './document-type.ts';

export interface PrintedAmount {
  cents: number;
  cell: Cell;
}

/** Two decimals after either separator, since OCR confuses them; never part of a date, a tax id or a percentage. */
const NUMBER = String.raw`(?:\d{1,3}(?:[.,] ?\d{3})+|\d+) ?[.,] ?\d\d(?![\d/]|[.,-]\d| ?%)`;
const AMOUNT_PATTERN = new RegExp(String.raw`(?<!\d|\d[.,/])${NUMBER}`, 'g');
/** "R$" with its usual misreadings. */
const CURRENCY = String.raw`(?:[a-z] ?[$s]|r[\da-z]?(?![\d.,])|[$s]|brl)`;
const FILLER = String.raw`[^a-z\d]*(?:${CURRENCY}[^a-z\d]*){0,2}`;
const FILLER_PATTERN = new RegExp(`^${FILLER}$`);
const LEADING_AMOUNT_PATTERN = new RegExp(`^${FILLER}(${NUMBER})`);
/** Reach of a label for an amount that a fold in the paper moved off its row, in text heights. */
const MAX_DISPLACEMENT = 1.1;
/** An amount that nothing else on the document confirms needs this OCR probability for each digit. */
const MIN_UNCONFIRMED_CONFIDENCE = 0.7;
const MAX_QUALIFIER_LENGTH = 20;

function parseCents(numberText: string): number {
  return Number(numberText.replace(/\D/g, ''));
}

export function findAmounts(cells: Cell[]): PrintedAmount[] {
  return cells.flatMap((cell) =>
    [...repairDigits(cell.foldedText).matchAll(AMOUNT_PATTERN)].map(([text]) => ({ cents: parseCents(text), cell })),
  );
}

function readLeadingAmount(foldedText: string, cell: Cell): PrintedAmount | null {
  // OCR puts spaces between widely printed digits.
  const compactText =
    /^[^a-z]*$/.test(foldedText) && !/[.,]\d\d /.test(foldedText) ? foldedText.replaceAll(' ', '') : foldedText;
  const numberText = LEADING_AMOUNT_PATTERN.exec(repairDigits(compactText))?.[1];
  return numberText ? { cents: parseCents(numberText), cell } : null;
}

function readFirstValue(cells: Cell[]): PrintedAmount | null {
  const cell = cells.find(({ foldedText }) => !FILLER_PATTERN.test(foldedText));
  return cell ? readLeadingAmount(cell.foldedText, cell) : null;
}

/** Finds an amount that stands alone in the row above or below the label, to its right. */
function findDisplacedAmount(rows: Row[], { cell }: Label): PrintedAmount | null {
  const nearestCell = [rows[cell.rowIndex - 1], rows[cell.rowIndex + 1]]
    .flatMap((row) => row?.cells[0] ?? [])
    .filter(
      (other) => other.left > cell.right && Math.abs(other.centerY - cell.centerY) < cell.height * MAX_DISPLACEMENT,
    )
    .sort((first, second) => Math.abs(first.centerY - cell.centerY) - Math.abs(second.centerY - cell.centerY))[0];
  return nearestCell ? readFirstValue(rows[nearestCell.rowIndex]!.cells) : null;
}

function readLabelValue(rows: Row[], label: Label, isColumnName: boolean): PrintedAmount | null {
  if (!FILLER_PATTERN.test(label.suffix)) return readLeadingAmount(label.suffix, label.cell);
  const amountBeside = readFirstValue(getCellsToTheRight(rows, label.cell));
  if (amountBeside || isColumnName) return amountBeside;
  return findDisplacedAmount(rows, label) ?? readFirstValue(getCellsBelow(rows, label));
}

/** Only the words just before the label qualify it; those before an earlier number belong to that number. */
function isOtherFigure({ prefix }: Label): boolean {
  const textAfterLastDigit = prefix.replace(/^.*\d/, '');
  return OTHER_FIGURE_PATTERN.test(textAfterLastDigit.slice(-MAX_QUALIFIER_LENGTH));
}

/** Returns the non-zero amounts that stand after, beside or under one of `phrases`, when it is the whole label. */
export function findLabelledAmounts(rows: Row[], phrases: string[]): PrintedAmount[] {
  const amounts = phrases.flatMap((phrase) =>
    findLabels(rows, [phrase]).flatMap((label) => {
      if (isOtherFigure(label)) return [];
      const isColumnName =
        ITEM_COLUMN_NAMES.includes(phrase) && ITEM_HEADER_PATTERN.test(rows[label.cell.rowIndex]!.foldedText);
      return readLabelValue(rows, label, isColumnName) ?? [];
    }),
  );
  return amounts.filter(
    ({ cents, cell }, index) =>
      cents > 0 && amounts.findIndex((other) => other.cell === cell && other.cents === cents) === index,
  );
}

/** Returns the amounts under the most authoritative label that has any. */
export function findTotals(rows: Row[], type: DocumentType): PrintedAmount[] {
  for (const phrases of AMOUNT_LABELS[type]) {
    const amounts = findLabelledAmounts(rows, phrases);
    if (amounts.length > 0) return amounts;
  }
  return [];
}

export function countPrints(rows: Row[], cents: number): number {
  return findAmounts(rows.flatMap((row) => row.cells)).filter((amount) => amount.cents === cents).length;
}

/** Returns the amount that the candidates agree on, when it is read with confidence or printed more than once. */
export function chooseUnanimousAmount(rows: Row[], candidates: PrintedAmount[]): number | null {
  const [first] = candidates;
  if (!first || candidates.some(({ cents }) => cents !== first.cents)) return null;
  const isReliable = first.cell.digitConfidence >= MIN_UNCONFIRMED_CONFIDENCE || countPrints(rows, first.cents) > 1;
  return isReliable ? first.cents : null;
}
