import { getLexicon, getOwnValue, type Lexicon, type SkillsFile } from '../skill/terms';
import { isSkillInContext } from './ambiguousTerms';
import { findTerms, type TermMatch } from './findTerms';

const NEGATION = /\b(?:no |non[- ])$/i;

const ambiguousTermsByLexicon = new WeakMap<Lexicon, Set<string>>();

function getAmbiguousTerms(lexicon: Lexicon): Set<string> {
  const terms = ambiguousTermsByLexicon.get(lexicon) ?? new Set(lexicon.ambiguousTerms);
  ambiguousTermsByLexicon.set(lexicon, terms);
  return terms;
}

/** True for a part of an email or web address, such as "github.com/name". */
function isInAddress(line: string, { start, end }: TermMatch): boolean {
  return line[start - 1] === '@' || line[end] === '@' || line.startsWith('.com', end);
}

/** True for "No cold calling" and "Non-CDL". */
function isNegated(line: string, { start }: TermMatch): boolean {
  return NEGATION.test(line.slice(Math.max(0, start - 5), start));
}

/** Gives each mention of a skill in `line`, in order and with repeats. */
export function findMentions(skills: SkillsFile, line: string): TermMatch[] {
  const lexicon = getLexicon(skills);
  const ambiguousTerms = getAmbiguousTerms(lexicon);
  return findTerms(skills, line).filter((match, index, matches) => {
    if (isInAddress(line, match) || isNegated(line, match)) return false;
    const spelling = getOwnValue(lexicon.caseSensitiveTerms, match.termKey);
    if (spelling) return line.slice(match.start, match.end) === spelling;
    return !ambiguousTerms.has(match.termKey) || isSkillInContext(line, matches, index);
  });
}
