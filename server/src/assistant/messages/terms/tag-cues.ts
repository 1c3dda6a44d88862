import { CUE_RULES } from '../vocabulary/cues.ts';
import { compilePattern, rewriteTerms } from './rewrite-terms.ts';
import type { Term } from './term.ts';

const RULES = CUE_RULES.map(([cue, patterns]) => ({ cue, pattern: compilePattern(...patterns) }));

/** Tags the words that tell whether money moved, in which direction, and where one statement ends. */
export function tagCues(terms: Term[]): Term[] {
  return RULES.reduce((current, { cue, pattern }) => rewriteTerms(current, pattern, () => ({ type: cue })), terms);
}
