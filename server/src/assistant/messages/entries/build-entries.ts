import { LIMITS } from '../../../limits.ts';
import type { ExtractedEntry } from '../../extracted-entry.ts';
import { filterTerms, hasTerm, type Term } from '../terms/term.ts';
import { calculateAmountCents } from './calculate-amount.ts';
import { classifyEntry, type Classification } from './classify-entry.ts';
import { createNote } from './create-note.ts';
import { readFreightFields, readFuelFields } from './category-fields.ts';
import { isStatement } from './is-statement.ts';
import { shareCities, shareDates } from './share-details.ts';
import { listContentWords } from './term-kinds.ts';

/** Below this, a number with no currency has lost its "mil": "diesel 1.5", "recebi 7 e meio". */
const MIN_BARE_FUEL_OR_FREIGHT_CENTS = 2_000;
/** No tank takes this much, so the number is an odometer reading or two numerals run together. */
const MAX_FUEL_CENTS = 10_000_000;

/** An amount with no words of its own continues the entry before it: "pedágio 23,40 e outro de 31". */
function classifyGroup(terms: Term[], previous: Classification | undefined): Classification {
  const { kind, categoryId } = classifyEntry(terms);
  if (categoryId) return { kind, categoryId };
  const isRepetition =
    previous && listContentWords(terms).length === 0 && (previous.kind === 'expense' || !hasTerm(terms, 'paid'));
  return isRepetition ? { kind: previous.kind, categoryId: previous.categoryId } : { kind, categoryId: 'other' };
}

const FOREIGN_CURRENCY = /\b(?:d[oó]lar(?:es)?|dollars?|usd|euros|pesos|guaranis|guaran[ií]es)\b|\bus?\$/i;

function hasForeignCurrency(terms: Term[], text: string): boolean {
  return FOREIGN_CURRENCY.test(text.slice(terms[0]?.start, terms.at(-1)?.end));
}

function isPlausibleAmount(
  amountCents: number | null,
  categoryId: Classification['categoryId'],
  terms: Term[],
): boolean {
  if (!amountCents || amountCents > LIMITS.maxAmountCents) return false;
  if (categoryId === 'fuel' && amountCents > MAX_FUEL_CENTS) return false;
  const hasCurrency = filterTerms(terms, 'amount').some((amount) => amount.hasCurrency);
  const isLargeCategory = categoryId === 'fuel' || categoryId === 'freight';
  return hasCurrency || !isLargeCategory || amountCents >= MIN_BARE_FUEL_OR_FREIGHT_CENTS;
}

/** Makes one entry of each group that reports a payment. An implausible amount stays empty, for the user to type. */
export function buildEntries(groups: Term[][], text: string): ExtractedEntry[] {
  const dates = shareDates(groups);
  const cities = shareCities(groups);
  const entries: ExtractedEntry[] = [];
  for (const [index, terms] of groups.entries()) {
    const amountCents = calculateAmountCents(terms);
    if (!isStatement(terms, amountCents)) continue;
    const { kind, categoryId } = classifyGroup(terms, entries.at(-1));
    const isAmountUsable = isPlausibleAmount(amountCents, categoryId, terms) && !hasForeignCurrency(terms, text);
    entries.push({
      kind,
      categoryId,
      amountCents: isAmountUsable ? amountCents : null,
      date: dates[index] ?? null,
      time: filterTerms(terms, 'time')[0]?.time ?? null,
      city: cities[index] ?? null,
      liters: null,
      note: createNote(terms, text),
      ...(categoryId === 'fuel' && readFuelFields(terms)),
      ...(categoryId === 'freight' && readFreightFields(terms)),
    });
  }
  return entries;
}
