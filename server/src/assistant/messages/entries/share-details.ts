import type { City } from '../../../cities/endpoints.ts';
import { compilePattern, matchesPattern } from '../terms/rewrite-terms.ts';
import { filterTerms, hasTerm, type Term } from '../terms/term.ts';
import { isValue } from './term-kinds.ts';

const SAME_PLACE = compilePattern('la|ali|mesmo|mesma|there|same');
const ALL_ENTRIES = compilePattern('(?:tudo|ambos|all|both) (?:{word} )?<(?:date|city)>');

/** "Pedágio 40 e janta 35 ontem": a date that closes a list with no verb of its own dates the whole list. */
function findClosingDate(lastGroup: Term[]): string | undefined {
  const last = lastGroup.findLast((term) => term.type === 'date' || isValue(term));
  const hasOwnVerb =
    hasTerm(lastGroup, 'paid', 'received') || filterTerms(lastGroup, 'subject').some((subject) => subject.isCompleted);
  return last?.type === 'date' && (!hasOwnVerb || matchesPattern(lastGroup, ALL_ENTRIES)) ? last.date : undefined;
}

/** The date of each group: its own, else the last one stated before it. */
export function shareDates(groups: Term[][]): (string | undefined)[] {
  let currentDate = findClosingDate(groups.at(-1) ?? []);
  return groups.map((group) => {
    currentDate = filterTerms(group, 'date')[0]?.date ?? currentDate;
    return currentDate;
  });
}

/** The city of each group. A city carries over when it opens the message ("em Jataí, ...") or is referred to ("lá"). */
export function shareCities(groups: Term[][]): (City | undefined)[] {
  const lastGroup = groups.at(-1) ?? [];
  let sharedCity = matchesPattern(lastGroup, ALL_ENTRIES) ? filterTerms(lastGroup, 'city')[0]?.city : undefined;
  let previousCity: City | undefined;
  return groups.map((group) => {
    const [own] = filterTerms(group, 'city');
    if (!own) return matchesPattern(group, SAME_PLACE) ? (previousCity ?? sharedCity) : sharedCity;
    const opensGroup = group.find((term) => term === own || term.type === 'subject' || isValue(term)) === own;
    sharedCity = opensGroup ? own.city : undefined;
    previousCity = own.city;
    return own.city;
  });
}
