import { isEqual, pick } from 'es-toolkit';
import { formatLocalDate } from '../../src/assistant/drafts/occurrence-time.ts';
import type { Draft } from '../../src/assistant/endpoints.ts';
import type { ReceiptLabel } from './labelled-set.ts';

export const EVALUATION_TIME_ZONE = 'America/Sao_Paulo';
export const SCORED_FIELDS = ['amountCents', 'date', 'kind', 'category', 'city', 'liters'] as const;

export type ScoredField = (typeof SCORED_FIELDS)[number];
export type ScoredEntry = Pick<ReceiptLabel, ScoredField>;

export interface CaseResult {
  name: string;
  expected: ScoredEntry[];
  actual: ScoredEntry[];
  errorCode?: string;
  latencyMs: number;
}

export function convertLabel(label: ScoredEntry): ScoredEntry {
  return { ...pick(label, SCORED_FIELDS), category: label.category.toLowerCase() };
}

export function convertDraft(draft: Draft): ScoredEntry {
  return {
    ...pick(draft, ['amountCents', 'kind', 'liters']),
    date: formatLocalDate(new Date(draft.occurredAt), EVALUATION_TIME_ZONE),
    category: draft.categoryId === 'other-revenue' ? 'other' : draft.categoryId,
    city: draft.placeName?.replace(/, [A-Z]{2}$/, '') ?? null,
  };
}

export function isFieldRight({ expected, actual, errorCode }: CaseResult, field: ScoredField): boolean {
  const getValues = (entries: ScoredEntry[]): unknown[] => entries.map((entry) => entry[field]);
  return errorCode === undefined && isEqual(getValues(expected), getValues(actual));
}

export function isExact(result: CaseResult): boolean {
  return SCORED_FIELDS.every((field) => isFieldRight(result, field));
}

/** An empty amount is not right, but not wrong either: the user is asked for it. */
export function hasWrongAmount({ expected, actual }: CaseResult): boolean {
  return actual.some(({ amountCents }, index) => amountCents !== null && amountCents !== expected[index]?.amountCents);
}

/** Nearest-rank method; `values` must not be empty. */
export function calculatePercentile(values: number[], percentile: number): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.ceil((percentile / 100) * values.length) - 1]!;
}
