import { findPhrase } from './phrase-search.ts';
import type { Cell, Row } from './rows.ts';

/** A phrase found in a cell, with the folded text that the cell has before and after it. */
export interface Label {
  cell: Cell;
  prefix: string;
  suffix: string;
}

/** Distance between the centres of a form field's label and its value, in text heights. */
const MAX_FIELD_HEIGHT = 6;
/** Neighbouring columns put rows of their own between a label and its value. */
const MAX_FIELD_ROW_COUNT = 8;

/** Words that belong to a label although the phrase that was searched for omits them. */
const LABEL_OPENING_PATTERN = /(?:valor|vlr?|total|data|hora|[^a-z]|d[aeo]|\b[a-z]\b)*$/;

export function findLabels(rows: Row[], phrases: readonly string[]): Label[] {
  return rows
    .flatMap((row) => row.cells)
    .flatMap((cell) =>
      phrases
        .flatMap((phrase) => findPhrase(cell.skeleton, phrase))
        .map(({ start, end }) => ({
          cell,
          prefix: cell.foldedText.slice(0, start),
          suffix: cell.foldedText.slice(end),
        })),
    );
}

export function getCellsToTheRight(rows: Row[], cell: Cell): Cell[] {
  return rows[cell.rowIndex]!.cells.filter((other) => other.left > cell.left);
}

/**
 * Returns the cells of the first row under a label that reach into its column. The column extends to the next label
 * on the right, because forms align a label left and its value right. `rows` must be the whole document.
 */
export function getCellsBelow(rows: Row[], { cell, prefix }: Label): Cell[] {
  // OCR may join the previous column's label to this one.
  const previousLabel = prefix.replace(LABEL_OPENING_PATTERN, '');
  const left = cell.left + ((cell.right - cell.left) * previousLabel.length) / cell.foldedText.length;
  const right = getCellsToTheRight(rows, cell)[0]?.left ?? Infinity;
  for (const row of rows.slice(cell.rowIndex + 1, cell.rowIndex + 1 + MAX_FIELD_ROW_COUNT)) {
    const cells = row.cells.filter((other) => {
      const offsetY = other.centerY - cell.centerY;
      const isNear = offsetY < Math.max(cell.height, other.height) * MAX_FIELD_HEIGHT;
      const isInColumn = other.left < cell.right || (other.left + other.right) / 2 < right;
      return isNear && other.right > left + cell.height / 2 && isInColumn;
    });
    if (cells.length > 0) return cells;
  }
  return [];
}

/** Returns the texts that may hold a label's value, most likely first: rest of its cell, next cell, cell below. */
export function getValueTexts(rows: Row[], label: Label): string[] {
  const { cell, suffix } = label;
  const inlineText = cell.text.slice(cell.text.length - suffix.length);
  const neighbours = [getCellsToTheRight(rows, cell)[0], getCellsBelow(rows, label)[0]];
  return [inlineText, ...neighbours.map((neighbour) => neighbour?.text ?? '')]
    .map((text) => text.replace(/^[\s:.-]+/, ''))
    .filter((text) => text !== '');
}
