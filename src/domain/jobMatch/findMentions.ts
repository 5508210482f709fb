import { getLexicon, getOwnValue, type SkillsFile } from '../skill/terms';
import { findTerms, type TermMatch } from './findTerms';

/** Bounds the text that the rules read on each side of a term, which keeps a long line linear. */
const CONTEXT_LENGTH = 24;

/** Patterns named BEFORE are tested on the text before a term, and AFTER on the text after it. */
const BEFORE_ADDRESS = /(?:@|www\.|:\/\/)$/;
const AFTER_ADDRESS = /^(?:@|\.(?:com|org)\b)/;
const BEFORE_COMPOUND = /\w[-.'’]$/;
const AFTER_COMPOUND = /^(?:[-\u2011](?!based)\w|['’]s|\.\w)/;
const AFTER_YEAR_OR_ZIP_CODE = /^ (?:of )?(?:20[23]\d|\d{5})\b/;
const BEFORE_STATE_CODE = /(?:^|[|•·] |\bin )[A-Z][a-z]+(?: [A-Z][a-z]+)?, $/;
const BEFORE_SENTENCE = /(?:^|[.!?] )[^A-Za-z]*$/;
const BEFORE_PROPER_NAME = /\b[A-Z][a-z]+ $/;
const AFTER_PROPER_NAME = /^ [A-Z][a-z]/;
const BEFORE_SKILL_CUE =
  /\b(?:using|advanced|strong|modern|embedded|senior|junior|fluent|bilingual|(?:proficien\w+|experienced?|skilled|fluen\w+|expert(?:ise)?|knowledge|familiar\w*|written) (?:in|with|of)) $/i;
const AFTER_SKILL_CUE =
  /^ (?:developer|engineer|programm|experience|skills|proficien|expertise|knowledge|language|services|certifi|administrat|spreadsheet|macros|framework|librar|required|preferred|speak|is (?:a plus|required|preferred))/i;
const BEFORE_LIST_ITEM = /(?:^\W*|[,;:/(|•·] ?)$/;
const AFTER_LIST_ITEM = /^\s*(?:[,;/()|•·]|\.?$)/;
const LIST_SEPARATOR = /^\s*(?:[,;/|•·&(]\s*|,? ?(?:and\/or|and|or) )$/;

/**
 * Decides whether a term that is also an ordinary word ("Go", "Excel") names the skill.
 * `neighbours` are the terms before and after it in `line`.
 */
function isSkillInContext(
  line: string,
  match: TermMatch,
  spelling: string,
  [previous, next]: (TermMatch | undefined)[],
): boolean {
  const before = line.slice(Math.max(0, match.start - CONTEXT_LENGTH), match.start);
  const after = line.slice(match.end, match.end + CONTEXT_LENGTH);
  if (BEFORE_COMPOUND.test(before) || AFTER_COMPOUND.test(after)) return false;
  if (AFTER_YEAR_OR_ZIP_CODE.test(after)) return false;

  const written = line.slice(match.start, match.end);
  const isListedAfterSkill =
    !!previous && LIST_SEPARATOR.test(line.slice(previous.end, match.start));
  const isListedBeforeSkill = !!next && LIST_SEPARATOR.test(line.slice(match.end, next.start));
  if (written !== spelling && written !== spelling.toUpperCase()) {
    const isListItem =
      (isListedAfterSkill &&
        (isListedBeforeSkill || (BEFORE_LIST_ITEM.test(before) && AFTER_LIST_ITEM.test(after)))) ||
      (isListedBeforeSkill && BEFORE_LIST_ITEM.test(before));
    return isListItem || BEFORE_SKILL_CUE.test(before);
  }

  if (BEFORE_SKILL_CUE.test(before) || AFTER_SKILL_CUE.test(after)) return true;
  if (isListedAfterSkill && !AFTER_PROPER_NAME.test(after)) return true;
  if (previous?.end === match.start - 1 || next?.start === match.end + 1) return true;
  if (
    BEFORE_PROPER_NAME.test(before) &&
    !BEFORE_SENTENCE.test(before.replace(BEFORE_PROPER_NAME, ''))
  )
    return false;
  if (isListedBeforeSkill) return true;
  if (AFTER_PROPER_NAME.test(after) || BEFORE_PROPER_NAME.test(before)) return false;
  if (written.length === 2 && written === written.toUpperCase() && BEFORE_STATE_CODE.test(before))
    return false;
  // A capital letter says nothing at the start of a sentence.
  return !BEFORE_SENTENCE.test(before) || AFTER_LIST_ITEM.test(after);
}

function isInAddress(line: string, { start, end }: TermMatch): boolean {
  return (
    BEFORE_ADDRESS.test(line.slice(Math.max(0, start - 4), start)) ||
    AFTER_ADDRESS.test(line.slice(end, end + 5))
  );
}

/** Gives the name of the skill for each mention in `line`, in order and with repeats. */
export function findMentions(skills: SkillsFile, line: string): string[] {
  const { ambiguousTerms, caseSensitiveTerms } = getLexicon(skills);
  return findTerms(skills, line)
    .filter((match, index, matches) => {
      if (isInAddress(line, match)) return false;
      const exactSpelling = getOwnValue(caseSensitiveTerms, match.termKey);
      if (exactSpelling) return line.slice(match.start, match.end) === exactSpelling;
      const spelling = getOwnValue(ambiguousTerms, match.termKey);
      return (
        !spelling ||
        isSkillInContext(line, match, spelling, [matches[index - 1], matches[index + 1]])
      );
    })
    .map(match => match.name);
}
