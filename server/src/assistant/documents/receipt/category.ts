import { maxBy } from 'es-toolkit';
import { foldText } from '../../../text/fold-text.ts';
import { containsPhrase, joinRows, type Row } from '../layout/rows.ts';
import { ARLA_PATTERN, EXPENSE_CATEGORY_WORDS, FREIGHT_PATTERN, FUEL_STATION_PATTERN } from './category-vocabulary.ts';
import type { DocumentType } from './document-type.ts';
import { isFuelItem } from './fuel-details.ts';

/** The merchant's trade counts as much as this many distinct item words. */
const MERCHANT_WEIGHT = 2.5;
const ITEM_HEADINGS = ['descricao do produto', 'descricao do servico', 'discriminacao dos servicos'];
const ADDRESS_PATTERN = /^(rua|av|avenida|rod|rodovia|estrada|bairro|end)\b/;

/** An invoice names its customer and carrier above the items, and any name may hold an item's word. */
function getItemRows(rows: Row[], foldedMerchant: string): Row[] {
  const headingIndex = rows.findIndex((row) => containsPhrase(row, ITEM_HEADINGS));
  return rows
    .slice(Math.max(headingIndex, 0))
    .filter(
      ({ foldedText }) => !ADDRESS_PATTERN.test(foldedText) && !(foldedMerchant && foldedText.includes(foldedMerchant)),
    );
}

export function chooseExpenseCategory(rows: Row[], type: DocumentType, merchant: string): string {
  if (type === 'toll') return 'toll';
  const foldedMerchant = foldText(merchant);
  const itemRows = getItemRows(rows, foldedMerchant);
  if (itemRows.some(isFuelItem)) return 'fuel';
  const itemText = joinRows(itemRows);
  const scores = EXPENSE_CATEGORY_WORDS.map((words) => ({
    categoryId: words.categoryId,
    score: new Set(itemText.match(words.items)).size + (foldedMerchant.match(words.merchant) ? MERCHANT_WEIGHT : 0),
  }));
  const bestCategory = maxBy(scores, ({ score }) => score);
  if (bestCategory && bestCategory.score > 0) return bestCategory.categoryId;
  // Stations also sell meals and repairs, so their name decides last.
  return FUEL_STATION_PATTERN.test(foldedMerchant) || ARLA_PATTERN.test(itemText) ? 'fuel' : 'other';
}

/** The account's own name is removed first, since a carrier's says "Transportes" on every document. */
export function chooseRevenueCategory(rows: Row[], type: DocumentType, accountName: string): string {
  const text = joinRows(rows).replaceAll(foldText(accountName), '');
  return type === 'dacte' || FREIGHT_PATTERN.test(text) ? 'freight' : 'other-revenue';
}
