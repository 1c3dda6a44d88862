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

/** An amount with no words of its own continues the entry before it: "pedágio 23,40 e outro de 31". */
function classifyGroup(terms: Term[], previous: Classification | undefined): Classification {
  const { kind, categoryId } = classifyEntry(terms);
  if (categoryId) return { kind, categoryId };
  const isRepetition =
    previous && listContentWords(terms).length === 0 && (previous.kind === 'expense' || !hasTerm(terms, 'paid'));
  return isRepetition ? { kind: previous.kind, categoryId: previous.categoryId } : { kind, categoryId: 'other' };
}

/** Makes one entry of each group that reports a payment. An amount outside the limits stays empty. */
export function buildEntries(groups: Term[][], text: string): ExtractedEntry[] {
  const dates = shareDates(groups);
  const cities = shareCities(groups);
  const entries: ExtractedEntry[] = [];
  for (const [index, terms] of groups.entries()) {
    const amountCents = calculateAmountCents(terms);
    if (!isStatement(terms, amountCents)) continue;
    const { kind, categoryId } = classifyGroup(terms, entries.at(-1));
    entries.push({
      kind,
      categoryId,
      amountCents: amountCents && amountCents <= LIMITS.maxAmountCents ? amountCents : null,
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
