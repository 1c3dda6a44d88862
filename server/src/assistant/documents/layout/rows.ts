import { median } from 'es-toolkit';
import { foldText } from '../../../text/fold-text.ts';
import { createSkeleton, findPhrase, type Skeleton } from './phrase-search.ts';
import { isPdfText, type TextBox, type TextPage } from './text-box.ts';

/** Neighbouring boxes of one row with no column gap between them. */
export interface Cell extends TextBox {
  /** `text` in lower case and without accents, index for index. */
  foldedText: string;
  skeleton: Skeleton;
  rowIndex: number;
}

export interface Row {
  cells: Cell[];
  /** The cells' folded text, separated by tabs. */
  foldedText: string;
  skeleton: Skeleton;
}

/** Distances in text heights. */
const MAX_ROW_OFFSET = 0.5;
const MAX_WORD_GAP = 0.65;
const MAX_LETTER_GAP = 0.1;
/** Pages are stacked at this distance, which exceeds any page's height. */
const PAGE_OFFSET = 1_000_000;

function overlapsHorizontally(first: TextBox, second: TextBox): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return overlap > Math.min(first.right - first.left, second.right - second.left) / 2;
}

function belongsToRow(box: TextBox, row: TextBox[]): boolean {
  const centerY = row.reduce((sum, member) => sum + member.centerY, 0) / row.length;
  const height = (box.height + Math.min(...row.map((member) => member.height))) / 2;
  return box.centerY - centerY < height * MAX_ROW_OFFSET && !row.some((member) => overlapsHorizontally(member, box));
}

/** PDF generators imitate bold type by printing a text twice. */
function isOverprint(box: TextBox, row: TextBox[]): boolean {
  return row.some(
    (member) =>
      member.text === box.text && Math.hypot(member.left - box.left, member.centerY - box.centerY) < box.height / 4,
  );
}

function groupBoxes(page: TextPage): TextBox[][] {
  const rows: TextBox[][] = [];
  for (const box of page.toSorted((first, second) => first.centerY - second.centerY)) {
    const row = rows.at(-1) ?? [];
    if (isOverprint(box, row)) continue;
    if (row.length > 0 && belongsToRow(box, row)) row.push(box);
    else rows.push([box]);
  }
  return rows;
}

function mergeWords(boxes: TextBox[]): TextBox[] {
  const merged: TextBox[] = [];
  for (const box of boxes.toSorted((first, second) => first.left - second.left)) {
    const previous = merged.at(-1);
    if (previous && box.left - previous.right < Math.min(box.height, previous.height) * MAX_WORD_GAP) {
      // A PDF may split a word into runs; OCR boxes overlap even across a space.
      const isSameWord = isPdfText(box) && Math.abs(box.left - previous.right) < box.height * MAX_LETTER_GAP;
      previous.text += isSameWord ? box.text : ` ${box.text}`;
      previous.right = box.right;
      previous.digitConfidence = Math.min(previous.digitConfidence, box.digitConfidence);
    } else {
      merged.push({ ...box });
    }
  }
  return merged;
}

/** OCR reads the letter O as 0, as in "PEDAGI0". */
function repairWords(text: string): string {
  return text.replace(/(?<![\d.,/:-])\b[a-z0]*[a-z]{2}[a-z0]*\b(?![.,/]\d)/gi, (word) =>
    word.replace(/(?<!0)0(?!0)/g, /[a-z]{2}/.test(word) ? 'o' : 'O'),
  );
}

function createCell(box: TextBox, rowIndex: number): Cell {
  const spacedText = box.text.replace(/\s+/g, ' ').trim();
  const text = isPdfText(box) ? spacedText : repairWords(spacedText);
  const foldedText = text.toLowerCase().replace(/[^ -~]/g, (character) => foldText(character)[0] ?? ' ');
  return { ...box, text, foldedText, skeleton: createSkeleton(foldedText), rowIndex };
}

/** Returns the rows of all pages in reading order. */
export function createRows(pages: TextPage[]): Row[] {
  const boxes = pages.flatMap((page, index) =>
    page.map((box) => ({ ...box, centerY: box.centerY + index * PAGE_OFFSET })),
  );
  return groupBoxes(boxes).map((rowBoxes, rowIndex) => {
    const cells = mergeWords(rowBoxes).map((box) => createCell(box, rowIndex));
    const foldedText = cells.map((cell) => cell.foldedText).join('\t');
    return { cells, foldedText, skeleton: createSkeleton(foldedText) };
  });
}

/** Regroups the cells as if the page's right edge were `offset` text heights lower than its left edge. */
export function shearRows(rows: Row[], offset: number): Row[] {
  const cells = rows.flatMap((row) => row.cells);
  const pageLeft = Math.min(...cells.map((cell) => cell.left));
  const pageWidth = Math.max(...cells.map((cell) => cell.right)) - pageLeft;
  const slope = (offset * median(cells.map((cell) => cell.height))) / pageWidth;
  return createRows([cells.map((cell) => ({ ...cell, centerY: cell.centerY + (cell.left - pageLeft) * slope }))]);
}

export function containsPhrase({ skeleton }: Row | Cell, phrases: readonly string[]): boolean {
  return phrases.some((phrase) => findPhrase(skeleton, phrase).length > 0);
}

export function joinRows(rows: Row[]): string {
  return rows.map((row) => row.foldedText).join('\n');
}
