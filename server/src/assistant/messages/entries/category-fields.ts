import { minBy } from 'es-toolkit';
import { LIMITS } from '../../../limits.ts';
import type { ExtractedEntry } from '../../extracted-entry.ts';
import { compilePattern, matchesPattern } from '../terms/rewrite-terms.ts';
import { filterTerms, type Term } from '../terms/term.ts';
import { isValue } from './term-kinds.ts';

const FULL_TANK = compilePattern(
  String.raw`<fuel:(?:completei|enchi|tanque_cheio|full_tank|filled_up|filled_the|fill_?up|topped)\S*>`,
  'ate a boca|completar|encher|completo|cheio',
);
const PARTIAL_TANK = compilePattern('<fuel:meio_tanque>|parcial|partial|sem (?:completar|encher)');
const ADVANCE = compilePattern(String.raw`<\S+:(?:adiantamento|advance)s?>`, 'adiantado|upfront');
const ADVANCE_VERB = /adiant/i;
const BALANCE = compilePattern(String.raw`<\S+:(?:saldo|balance)\S*>`, 'restante|resto|remainder|rest');
const WAITING_PAY = compilePattern(String.raw`<\S+:(?:estadia|diaria|detention|demurrage|waiting)\S*>`);

export function readFuelFields(terms: Term[]): Partial<ExtractedEntry> {
  const liters = filterTerms(terms, 'liters').find(({ value }) => value > 0 && value <= LIMITS.maxLiters);
  const odometer = filterTerms(terms, 'odometer').find(({ value }) => value <= LIMITS.maxOdometerKm);
  const isFullTank = matchesPattern(terms, FULL_TANK) && !matchesPattern(terms, PARTIAL_TANK);
  return {
    ...(liters && { liters: liters.value }),
    ...(odometer && { odometerKm: Math.round(odometer.value) }),
    ...(isFullTank && { fullTank: true }),
  };
}

function readPaymentType(term: Term): ExtractedEntry['paymentType'] {
  if (matchesPattern([term], ADVANCE) || (term.type === 'received' && ADVANCE_VERB.test(term.source))) return 'advance';
  return matchesPattern([term], BALANCE) ? 'balance' : undefined;
}

/** An advance or balance pays a freight that is already booked; waiting pay is new revenue. */
export function readFreightFields(terms: Term[]): Partial<ExtractedEntry> {
  if (matchesPattern(terms, WAITING_PAY)) return {};
  const valueIndex = terms.findIndex(isValue);
  const nearest = minBy(terms.filter(readPaymentType), (term) => Math.abs(terms.indexOf(term) - valueIndex));
  return nearest ? { paymentType: readPaymentType(nearest) } : {};
}
