import type { ExtractedEntry } from '../extracted-entry.ts';
import { buildEntries } from './entries/build-entries.ts';
import { groupSegments } from './entries/group-segments.ts';
import { splitSegments } from './entries/split-segments.ts';
import { splitUnpricedPurchases } from './entries/split-unpriced.ts';
import type { MessageContext } from './message-context.ts';
import { applyCorrections } from './terms/apply-corrections.ts';
import { correctSpelling } from './terms/correct-spelling.ts';
import { tagCities } from './terms/tag-cities.ts';
import { tagCues } from './terms/tag-cues.ts';
import { tagDates } from './terms/tag-dates.ts';
import { tagNumberRoles } from './terms/tag-number-roles.ts';
import { tagNumbers } from './terms/tag-numbers.ts';
import { tagBuiltInSubjects, tagCustomSubjects } from './terms/tag-subjects.ts';
import { tagTimes } from './terms/tag-times.ts';
import type { Term } from './terms/term.ts';
import { tokenizeText } from './terms/tokenize-text.ts';

/** Each stage sees only the words that earlier stages left, so "Três Lagoas" is a city before "três" is a number. */
function readTerms(text: string, context: MessageContext): Term[] {
  let terms = tokenizeText(text);
  terms = tagCustomSubjects(terms, context.customCategories);
  terms = tagCities(terms, context.position);
  terms = correctSpelling(terms);
  terms = tagBuiltInSubjects(terms, context.customCategories);
  terms = tagNumbers(terms);
  terms = tagDates(terms, context);
  terms = tagTimes(terms);
  terms = tagNumberRoles(terms);
  terms = tagCues(terms);
  return applyCorrections(terms);
}

/** Returns the entries that a typed or transcribed message states, in order; none for a question, plan or greeting. */
export function parseMessage(text: string, context: MessageContext): ExtractedEntry[] {
  const segments = splitSegments(readTerms(text, context));
  const groups = groupSegments(segments).flatMap(splitUnpricedPurchases);
  return buildEntries(groups, text);
}
