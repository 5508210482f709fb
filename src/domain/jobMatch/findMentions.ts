import { getLexicon, getOwnValue, type SkillsFile } from '../skill/terms';
import { isSkillInContext } from './ambiguousTerms';
import { findTerms, type TermMatch } from './findTerms';

/** True for a part of an email or web address, such as "github.com/name". */
function isInAddress(line: string, { start, end }: TermMatch): boolean {
  return line[start - 1] === '@' || line[end] === '@' || line.startsWith('.com', end);
}

/** True for "No cold calling" and "Non-CDL". */
function isNegated(line: string, { start }: TermMatch): boolean {
  return /\b(?:no |non[- ])$/i.test(line.slice(Math.max(0, start - 5), start));
}

/** Gives each mention of a skill in `line`, in order and with repeats. */
export function findMentions(skills: SkillsFile, line: string): TermMatch[] {
  const { ambiguousTerms, caseSensitiveTerms } = getLexicon(skills);
  return findTerms(skills, line).filter((match, index, matches) => {
    if (isInAddress(line, match) || isNegated(line, match)) return false;
    const spelling = getOwnValue(caseSensitiveTerms, match.termKey);
    if (spelling) return line.slice(match.start, match.end) === spelling;
    return !ambiguousTerms.includes(match.termKey) || isSkillInContext(line, matches, index);
  });
}
