import { sumBy } from 'es-toolkit';
import { hasTerm, type Term } from '../terms/term.ts';
import { calculateAmountCents } from './calculate-amount.ts';
import { hasOwnSubject } from './classify-entry.ts';
import { isRestatement, isSamePurchase } from './is-same-purchase.ts';

/** No entry needs more terms; the limit keeps the time linear when every segment would join the one before it. */
const MAX_GROUP_TERM_COUNT = 120;

/** Whether `total` names no purchase and only adds up `parts`: "pedágio 50, janta 30, total 80". */
function isSumOf(total: Term[] | undefined, parts: Term[][]): boolean {
  if (!total || parts.length < 2 || hasOwnSubject(total)) return false;
  return calculateAmountCents(total) === sumBy(parts, (part) => calculateAmountCents(part) ?? 0);
}

/** Joins the segments that describe one purchase: its litres, its price per litre and its total. */
export function groupSegments(segments: Term[][]): Term[][] {
  const groups: Term[][] = [];
  for (const [index, segment] of segments.entries()) {
    const group = groups.at(-1);
    const isLast = index === segments.length - 1;
    if (isLast && hasTerm(segment, 'total', 'result') && isSumOf(segment, groups)) continue;
    if (!group || group.length > MAX_GROUP_TERM_COUNT || !isSamePurchase(group, segment)) {
      groups.push(segment);
      continue;
    }
    const keptTerms = isRestatement(group, segment) ? group.filter((term) => term.type !== 'amount') : group;
    groups[groups.length - 1] = [...keptTerms, ...segment];
  }
  // A message may also open with the sum: "gastei 80: pedágio 50 e janta 30".
  const [first = [], second = [], ...others] = groups;
  if (!isSumOf(first, [second, ...others])) return groups;
  return [[...first.filter((term) => term.type !== 'amount'), ...second], ...others];
}
