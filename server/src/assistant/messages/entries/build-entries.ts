import { LIMITS } from '../../../limits.ts';
import type { ExtractedEntry } from '../../extracted-entry.ts';
import { compilePattern, matchesPattern } from '../terms/rewrite-terms.ts';
import { filterTerms, hasTerm, type Term } from '../terms/term.ts';
import { calculateAmountCents } from './calculate-amount.ts';
import { classifyEntry, type Classification } from './classify-entry.ts';
import { createNote } from './create-note.ts';
import { isStatement } from './is-statement.ts';
import { shareCities, shareDates } from './share-details.ts';
import { listContentWords } from './term-kinds.ts';

const FULL_TANK = compilePattern(
  String.raw`<fuel:(?:completei|enchi|tanque_cheio|full_tank|filled_up|filled_the|fill_?up|topped)\S*>`,
  'ate a boca|completo|cheio',
);
const PARTIAL_TANK = compilePattern('<fuel:meio_tanque>|parcial|partial');
const ADVANCE = compilePattern(String.raw`<\S+:(?:adiantamento|advance)s?>`, 'adiantado|upfront');
const BALANCE = compilePattern(String.raw`<\S+:(?:saldo|balance)\S*>`, 'restante|resto|remainder|rest');
const WAITING_PAY = compilePattern(String.raw`<\S+:(?:estadia|diaria|detention|demurrage|waiting)\S*>`);

function limitValue(value: number | null | undefined, max: number): number | null {
  return value && value <= max ? value : null;
}

/** An amount with no words of its own continues the entry before it: "pedágio 23,40 e outro de 31". */
function classifyGroup(terms: Term[], previous: Classification | undefined): Classification {
  const { kind, categoryId } = classifyEntry(terms);
  if (categoryId) return { kind, categoryId };
  const isRepetition =
    previous && listContentWords(terms).length === 0 && (previous.kind === 'expense' || !hasTerm(terms, 'paid'));
  return isRepetition ? { kind: previous.kind, categoryId: previous.categoryId } : { kind, categoryId: 'other' };
}

function readFuelFields(terms: Term[]): Partial<ExtractedEntry> {
  const liters = limitValue(filterTerms(terms, 'liters')[0]?.value, LIMITS.maxLiters);
  const odometerKm = limitValue(filterTerms(terms, 'odometer')[0]?.value, LIMITS.maxOdometerKm);
  return {
    liters,
    ...(odometerKm && { odometerKm: Math.round(odometerKm) }),
    ...(matchesPattern(terms, FULL_TANK) && !matchesPattern(terms, PARTIAL_TANK) && { fullTank: true }),
  };
}

/** An advance or balance pays a freight that is already booked; waiting pay is new revenue. */
function readFreightFields(terms: Term[]): Partial<ExtractedEntry> {
  if (matchesPattern(terms, WAITING_PAY)) return {};
  const isAdvance =
    matchesPattern(terms, ADVANCE) || filterTerms(terms, 'received').some(({ source }) => /adiant/i.test(source));
  if (isAdvance) return { paymentType: 'advance' };
  return matchesPattern(terms, BALANCE) ? { paymentType: 'balance' } : {};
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
      amountCents: limitValue(amountCents, LIMITS.maxAmountCents),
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
