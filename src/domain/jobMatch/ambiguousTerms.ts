import type { TermMatch } from './findTerms';

/** Bounds the text that the rules read on each side of a term, which keeps a long line linear. */
const CONTEXT_LENGTH = 24;

// BEFORE patterns are tested on the text before the term, and AFTER patterns on the text after it.
const BEFORE_COMPOUND = /\w(?:[.'’]|-)$/;
const AFTER_COMPOUND = /^(?:[-\u2011](?!based|speak|english)\w|['’]s|\.\w)/i;
/** "Spring 2027", "Go Live", "Word of mouth". */
const AFTER_ORDINARY_USE = /^ (?:(?:of )?20[23]\d|semester|term|above|live|getter|of mouth)\b/i;
const BEFORE_SENTENCE = /(?:^|[!?:] |[a-z]{2}\. )[^A-Za-z]*$/;
const BEFORE_CAPITALIZED_WORD = /\b[A-Z][a-z]+ $/;
const AFTER_CAPITALIZED_WORD = /^\.? [A-Z][a-z]/;
const BEFORE_PREPOSITION = /\b(?:in|with|and|or|as) $/;
const BEFORE_SKILL_CUE =
  /\b(?:us(?:e|ing)|utili[sz]e|advanced|strong|modern|embedded|senior|junior|fluent|bilingual|(?:proficien\w+|experienced?|skilled|fluen\w+|expert(?:ise)?|knowledge|familiar\w*|written) (?:in|with|of)) $/i;
const AFTER_SKILL_CUE =
  /^[ -](?:based|developer|development|engineer|programm|architect|analyst|consultant|administrat|experience|skills|proficien|expertise|knowledge|language|certifi|software|system|macros|framework|librar|required|preferred|speak|bilingual|is (?:a plus|required|preferred))/i;
const BEFORE_LIST_ITEM = /(?:^\W*|[,;:/(|•·] ?)$/;
const AFTER_LIST_ITEM = /^\s*(?:[,;:/()|•·]|[-–] |\.?$)/;
const LIST_SEPARATOR = /^\s*(?:[,;/|•·&(]\s*|,? ?(?:and\/or|and|or) )$/;

interface TermContext {
  before: string;
  after: string;
  isListedAfterSkill: boolean;
  isListedBeforeSkill: boolean;
  /** Only a space separates it from another skill, as in "Python React Developer". */
  isBesideSkill: boolean;
}

function readContext(line: string, matches: TermMatch[], index: number): TermContext {
  const { start = 0, end = 0 } = matches[index] ?? {};
  const previous = matches[index - 1];
  const next = matches[index + 1];
  const gapBefore = previous ? line.slice(previous.end, start) : '';
  const gapAfter = next ? line.slice(end, next.start) : '';
  return {
    before: line.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    after: line.slice(end, end + CONTEXT_LENGTH),
    isListedAfterSkill: LIST_SEPARATOR.test(gapBefore),
    isListedBeforeSkill: LIST_SEPARATOR.test(gapAfter),
    isBesideSkill: gapBefore === ' ' || gapAfter === ' ',
  };
}

/** "python, go and rust" names three skills, but "mentor, go the extra mile" does not name Go. */
function isLowerCaseSkill(context: TermContext): boolean {
  const { before, after, isListedAfterSkill, isListedBeforeSkill } = context;
  const startsItem = isListedAfterSkill || BEFORE_LIST_ITEM.test(before);
  const endsItem = isListedBeforeSkill || AFTER_LIST_ITEM.test(after);
  const isListed = isListedAfterSkill || isListedBeforeSkill;
  return (isListed && startsItem && endsItem) || (endsItem && BEFORE_SKILL_CUE.test(before));
}

function isCapitalizedSkill(written: string, context: TermContext): boolean {
  const { before, after } = context;
  if (BEFORE_SKILL_CUE.test(before) || AFTER_SKILL_CUE.test(after)) return true;
  if (context.isListedAfterSkill || context.isBesideSkill) return true;
  // "Series C", "Taylor Swift", "Spring Hill". An abbreviation stays a skill: "CAD Drafter".
  const isAbbreviation =
    written.length > 1 && written.length < 4 && written === written.toUpperCase();
  if (BEFORE_CAPITALIZED_WORD.test(before) && !isAbbreviation) return false;
  if (context.isListedBeforeSkill) return true;
  if (AFTER_CAPITALIZED_WORD.test(after)) return isAbbreviation;
  if (BEFORE_LIST_ITEM.test(before) && AFTER_LIST_ITEM.test(after)) return true;
  if (written.length === 1) return BEFORE_PREPOSITION.test(before);
  // A capital letter is no evidence at the start of a sentence: "Excel at", "Go above and beyond".
  return !BEFORE_SENTENCE.test(before);
}

/** Decides whether `matches[index]`, which is also an ordinary word or a letter, names its skill. */
export function isSkillInContext(line: string, matches: TermMatch[], index: number): boolean {
  const context = readContext(line, matches, index);
  if (BEFORE_COMPOUND.test(context.before) || AFTER_COMPOUND.test(context.after)) return false;
  if (AFTER_ORDINARY_USE.test(context.after)) return false;
  const written = line.slice(matches[index]?.start, matches[index]?.end);
  return written === written.toLowerCase()
    ? isLowerCaseSkill(context)
    : isCapitalizedSkill(written, context);
}
