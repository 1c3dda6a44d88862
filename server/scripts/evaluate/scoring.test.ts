import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { calculatePercentile, hasWrongAmount, isExact } from './scoring.ts';

const TOLL = { amountCents: 4790, date: '2026-03-10', kind: 'expense', category: 'toll', city: null, liters: null };

describe('evaluation scoring', () => {
  it.each([
    ['the expected draft', [TOLL], { isExact: true, hasWrongAmount: false }],
    ['another date', [{ ...TOLL, date: '2026-03-11' }], { isExact: false, hasWrongAmount: false }],
    ['an empty amount', [{ ...TOLL, amountCents: null }], { isExact: false, hasWrongAmount: false }],
    ['another amount', [{ ...TOLL, amountCents: 479 }], { isExact: false, hasWrongAmount: true }],
    ['an extra draft', [TOLL, TOLL], { isExact: false, hasWrongAmount: true }],
    ['no draft', [], { isExact: false, hasWrongAmount: false }],
  ])('scores %s', (_case, actual, expectedScore) => {
    const result = { expected: [TOLL], actual };

    expect({ isExact: isExact(result), hasWrongAmount: hasWrongAmount(result) }).toEqual(expectedScore);
  });

  it('does not take an error for a correct empty answer', () => {
    expect(isExact({ expected: [], actual: [], errorCode: 'internal_error' })).toBe(false);
  });

  it('takes percentiles by nearest rank', () => {
    const values = range(20, 0, -1);

    expect([calculatePercentile(values, 50), calculatePercentile(values, 95)]).toEqual([10, 19]);
  });
});
