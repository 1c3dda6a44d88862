import { LIMITS } from '../../../limits.ts';
import { ROLE_RULES, type NumberRole } from '../vocabulary/number-roles.ts';
import { compilePattern, rewriteTerms } from './rewrite-terms.ts';
import { filterTerms, type Numeral, type Term } from './term.ts';

const MAX_LITER_PRICE = 100;
const MAX_QUANTITY = 1_000;

const RULES = ROLE_RULES.map((rule) => ({ ...rule, pattern: compilePattern(...rule.patterns) }));

/** Above these values, "6,159" or "412,350" has three decimals, as pumps and scales print them. */
const MAX_VALUE_BY_ROLE: Partial<Record<NumberRole, number>> = {
  literPrice: MAX_LITER_PRICE,
  liters: LIMITS.maxLiters,
  quantity: MAX_QUANTITY,
};

function selectValue({ value, decimalValue }: Numeral, role: NumberRole): number {
  return value > (MAX_VALUE_BY_ROLE[role] ?? Infinity) ? (decimalValue ?? value) : value;
}

/** Decides from its neighbours what each number counts. A number that no rule claims is an amount. */
export function tagNumberRoles(terms: Term[]): Term[] {
  return RULES.reduce(
    (current, { role, pattern, min = 0, max = Infinity }) =>
      rewriteTerms(current, pattern, (matched) => {
        const [number] = filterTerms(matched, 'number');
        if (!number) return null;
        const value = selectValue(number, role);
        return value >= min && value <= max ? { type: role, value, hasCurrency: number.hasCurrency } : null;
      }),
    terms,
  );
}
