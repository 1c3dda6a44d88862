import { round, sum } from 'es-toolkit';
import { LIMITS } from '../../../limits.ts';
import { repairDigits } from '../layout/printed-dates.ts';
import { joinRows, type Row } from '../layout/rows.ts';
import { ARLA_PATTERN, FUEL_ACCESSORY_PATTERN, FUEL_PRODUCT_PATTERN } from './category-vocabulary.ts';

const DECIMAL = String.raw`\d+(?:\.\d{3})?[.,]\d{1,4}`;
const NUMBER_PATTERN = new RegExp(String.raw`${DECIMAL}|\d+`, 'g');
const QUANTITY_WITH_UNIT_PATTERN = new RegExp(String.raw`(?<![\d.,])(${DECIMAL})\s*(?:l|lts?|litros?)(?![a-z])`);
const LABELLED_QUANTITY_PATTERN = new RegExp(
  String.raw`(?:litros|litragem|volume|q(?:uan)?td?(?:ida)?d?e?)\W*(${DECIMAL})`,
);
/** Tax notes and pump readings repeat the product and its quantity. */
const NOTE_PATTERN = /icms|trib|monofas|encerrante|\bbico\b|\banp\b.*%/;
const ODOMETER_PATTERN =
  /(?:\bkm(?: atual)?|odometro|\bh?odom?|quilometragem)[\s:.=]*(\d{1,3}(?:\.\d{3}){1,2}|\d{4,7})(?![\d+/-]|[.,]\d\d)/;
/** Reais per litre. */
const UNIT_PRICE_RANGE = { min: 1.5, max: 15 };
/** An item's description and figures take up to this many rows. */
const MAX_ITEM_ROW_COUNT = 3;

export function isFuelItem({ foldedText }: Row): boolean {
  return FUEL_PRODUCT_PATTERN.test(foldedText) && !FUEL_ACCESSORY_PATTERN.test(foldedText) && !/ltda/.test(foldedText);
}

/** The last separator is the decimal one: pumps print three decimals, so "200.000" is 200 litres. */
function parseDecimal(text: string): number {
  return Number(text.replace(/[.,](?=.*[.,])/g, '').replace(',', '.'));
}

/** Finds the quantity that, times a unit price printed after it, gives a total printed after both. */
function findQuantityByProduct(itemText: string): number | null {
  const numbers = (itemText.match(NUMBER_PATTERN) ?? []).map(parseDecimal);
  for (const [index, quantity] of numbers.entries()) {
    const [unitPrice = 0, ...totals] = numbers.slice(index + 1);
    const isUnitPrice = unitPrice >= UNIT_PRICE_RANGE.min && unitPrice <= UNIT_PRICE_RANGE.max;
    // A price printed with two decimals was rounded from three.
    const tolerance = 0.02 + quantity * 0.005;
    if (quantity > 1 && isUnitPrice && totals.some((total) => Math.abs(quantity * unitPrice - total) < tolerance))
      return quantity;
  }
  return null;
}

function readItemLiters(rows: Row[], itemIndex: number): number | null {
  let itemText = '';
  for (const [offset, row] of rows.slice(itemIndex, itemIndex + MAX_ITEM_ROW_COUNT).entries()) {
    const isAnotherItem =
      isFuelItem(row) || ARLA_PATTERN.test(row.foldedText) || /total|\d{3}\s+[a-z]{4}/.test(row.foldedText);
    if (offset > 0 && isAnotherItem) break;
    itemText += ` ${repairDigits(row.foldedText).replace(/(?<=\d) ?([.,]) ?(?=\d)/g, '$1')}`;
    const quantityWithUnit = QUANTITY_WITH_UNIT_PATTERN.exec(itemText)?.[1];
    const liters = findQuantityByProduct(itemText) ?? (quantityWithUnit ? parseDecimal(quantityWithUnit) : null);
    if (liters !== null) return liters;
  }
  return null;
}

/** Sums the litres of the fuel items. ARLA 32 is no fuel. */
export function extractLiters(rows: Row[]): number | null {
  const itemLiters = rows.flatMap((row, index) =>
    isFuelItem(row) && !NOTE_PATTERN.test(row.foldedText) ? (readItemLiters(rows, index) ?? []) : [],
  );
  const text = joinRows(rows);
  const labelledQuantity = ARLA_PATTERN.test(text) ? undefined : LABELLED_QUANTITY_PATTERN.exec(text)?.[1];
  const liters = sum(itemLiters) || parseDecimal(labelledQuantity ?? '0');
  return liters > 0 && liters <= LIMITS.maxLiters ? round(liters, 3) : null;
}

/** A reading has at least four digits, which tells it from the "km 145" of a highway address. */
export function extractOdometerKm(rows: Row[]): number | undefined {
  const reading = rows
    .filter(({ foldedText }) => !/\b(rod|rodovia|br-? ?\d{3})\b/.test(foldedText))
    .map(({ foldedText }) => ODOMETER_PATTERN.exec(foldedText)?.[1])
    .find((text) => text !== undefined);
  const odometerKm = Number(reading?.replaceAll('.', ''));
  return odometerKm > 0 && odometerKm <= LIMITS.maxOdometerKm ? odometerKm : undefined;
}
