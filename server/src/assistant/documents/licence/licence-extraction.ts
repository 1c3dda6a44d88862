import { isValidCnh, isValidCpf } from '@brazilian-utils/brazilian-utils';
import { maxBy } from 'es-toolkit';
import { licenceCategorySchema } from '../../../sync/schemas/registry.ts';
import type { LicenceFields } from '../../endpoints.ts';
import { findLabels, getCellsBelow } from '../layout/labels.ts';
import { findDates } from '../layout/printed-dates.ts';
import { type Cell, containsPhrase, createRows, type Row } from '../layout/rows.ts';
import type { TextPage } from '../layout/text-box.ts';
import { formatName } from '../receipt/party-names.ts';

// The card's labels are tiny and often illegible, so each field falls back on the position and form of its value.

const TITLE_PHRASES = ['carteira nacional', 'habilitacao', 'nacional de transito', 'driver license'];
const HEADER_PATTERN =
  /republica|federativa|ministerio|nacional|transito|habilita|secretaria|departamento|sobrenome|licen[cs]e/;
const NUMBER_PATTERN = /(?<![\d./-])\d{11}(?!\d|[./-]\d)/;
/** The old layout prints the category one field above the number's row, in text heights. */
const MAX_CATEGORY_RISE = 3.5;
/** Distance from a label down to its value, in text heights. */
const MAX_VALUE_DROP = 2;

function getCellsUnder(rows: Row[], phrases: string[]): Cell[] {
  return findLabels(rows, phrases).flatMap((label) =>
    getCellsBelow(rows, label).filter((cell) => cell.centerY - label.cell.centerY < cell.height * MAX_VALUE_DROP),
  );
}

function readNumber(cell: Cell): string | undefined {
  // The number and the date beside it are often read as one line.
  const text = cell.foldedText
    .replace(/\d\d\/\d\d\/\d{4}|\d{3}\.\d{3}\.\d{3}-\d\d/g, '|')
    .replace(/(?<=\d) (?=\d)/g, '');
  return NUMBER_PATTERN.exec(text)?.[0];
}

/** The CPF, the identity number and the security code on the back can have 11 digits too. */
function findNumberCell(rows: Row[]): Cell | undefined {
  const labelledCell = getCellsUnder(rows, ['registro']).find(readNumber);
  const cpfCells = getCellsUnder(rows, ['cpf']);
  const isRegistration = (cell: Cell): boolean => {
    const number = readNumber(cell) ?? '';
    return isValidCnh(number) && !(isValidCpf(number) && cpfCells.includes(cell));
  };
  return labelledCell ?? rows.flatMap((row) => row.cells).find(isRegistration);
}

function isHeaderOrLabel(cell: Cell): boolean {
  return HEADER_PATTERN.test(cell.foldedText) || containsPhrase(cell, ['nome e sobrenome', 'identidade']);
}

/** The name is the widest text between the title and the first date or CPF; the parents' names come further down. */
function findUnlabelledNameCell(rows: Row[]): Cell | undefined {
  const titleIndex = rows.findIndex((row) => containsPhrase(row, TITLE_PHRASES));
  const firstNumberIndex = rows.findIndex((row) => /\d\d\/\d\d\/\d{4}|\d{3}\.\d{3}/.test(row.foldedText));
  const cells = titleIndex < 0 ? [] : rows.slice(titleIndex + 1, firstNumberIndex + 1).flatMap((row) => row.cells);
  const candidates = cells.filter((cell) => !isHeaderOrLabel(cell) && !/^\d{5}.* /.test(cell.foldedText));
  return maxBy(candidates, (cell) => cell.right - cell.left);
}

function extractName(rows: Row[]): string | null {
  const cell = getCellsUnder(rows, ['nome']).find((other) => !isHeaderOrLabel(other)) ?? findUnlabelledNameCell(rows);
  const name = (cell?.text ?? '')
    .replace(/[\d/]{8,}.*/, '')
    .replaceAll('0', 'O')
    .replace(/^\P{Letter}+|\P{Letter}+$/gu, '');
  return /^[\p{Letter} '.-]{8,}$/u.test(name) ? formatName(name.toUpperCase()) : null;
}

/** In both layouts the expiry shares its row with one earlier date, and no date on the card is later. */
function extractExpiry(rows: Row[]): string | null {
  const datesByRow = rows.map((row) => findDates(row.foldedText).map(({ date }) => date));
  const latestDate = datesByRow.flat().sort().at(-1);
  if (!latestDate) return null;
  const isLabelled = getCellsUnder(rows, ['validade']).some((cell) =>
    findDates(cell.foldedText).some(({ date }) => date === latestDate),
  );
  return isLabelled || datesByRow.some((dates) => dates.length > 1 && dates.includes(latestDate)) ? latestDate : null;
}

/** Only the category's own field counts: the new card also prints "D" or "P" for its kind, and a grid of categories. */
function extractCategory(rows: Row[], numberCell: Cell | undefined): LicenceFields['licenceCategory'] {
  const numberRow = numberCell && rows[numberCell.rowIndex];
  const isOldLayout = numberRow !== undefined && findDates(numberRow.foldedText).length > 0;
  const isInCategoryField = (cell: Cell): boolean => {
    if (!numberCell || cell.left < numberCell.right) return false;
    const rise = (numberCell.centerY - cell.centerY) / numberCell.height;
    return isOldLayout ? rise > 1 && rise < MAX_CATEGORY_RISE : Math.abs(rise) < 0.7;
  };
  const cells = [
    ...getCellsUnder(rows, ['cat hab']),
    ...rows.flatMap((row) => row.cells.filter(isInCategoryField).reverse()),
  ];
  const categories = cells.map(
    (cell) => licenceCategorySchema.safeParse(cell.text.replace(/\W/g, '').toUpperCase()).data,
  );
  return categories.find((category) => category !== undefined) ?? null;
}

/** Reads a CNH in the layout before or since June 2022. A field that was not read is null. */
export function extractLicence(pages: TextPage[]): LicenceFields {
  const rows = createRows(pages);
  const numberCell = findNumberCell(rows);
  const isLicence = numberCell !== undefined || rows.some((row) => containsPhrase(row, TITLE_PHRASES));
  if (!isLicence) return { name: null, licenceNumber: null, licenceCategory: null, licenceExpiry: null };
  return {
    name: extractName(rows),
    licenceNumber: (numberCell && readNumber(numberCell)) ?? null,
    licenceCategory: extractCategory(rows, numberCell),
    licenceExpiry: extractExpiry(rows),
  };
}
