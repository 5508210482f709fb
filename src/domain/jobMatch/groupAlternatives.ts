import type { TermMatch } from './findTerms';

/** What may follow a skill inside its list item: "APICS certification", "Python (preferred)". */
const SUFFIX = String.raw`(?: (?!and\b|or\b)[a-z]+)?(?: \([^()]*\))?`;
/** List items of one or two words that are not in the vocabulary. */
const OTHER_ITEMS = String.raw`(?:, (?!and\b|or\b)[^\s,]+(?: (?!and\b|or\b)[^\s,]+)?)*`;
/** What may precede a skill inside its list item: "or in a", "or Microsoft". */
const PREFIX = String.raw`(?:(?:in|with) )?(?:an? )?(?:(?!and\b|with\b)\w+ )?`;
const OR = String.raw`,? (?:and ?/ ?)?or `;

const COMMA_GAP = new RegExp(`^(?:${SUFFIX}${OTHER_ITEMS}, (?:an? )?| ?/ ?)$`, 'i');
const OR_GAP = new RegExp(`^${SUFFIX}${OTHER_ITEMS}${OR}${PREFIX}$`, 'i');
const AND_GAP = /^,? and $/i;
/** The list ends with an item that is not in the vocabulary: "Tableau, Looker or similar". */
const OR_AFTER_LIST = new RegExp(`^${OTHER_ITEMS}${OR}(?!more)`, 'i');
const CHOICE_BEFORE_LIST = /\b(?:one|any)(?: or more)? of(?: the following| these)?(?: \w+)?:? $/i;
const CHOICE_WORD = /\b(?:or|one|any)\b/i;
/** Bounds the text that the patterns read beside a list. */
const CONTEXT_LENGTH = 60;

interface SkillList {
  names: string[];
  hasOr: boolean;
  /** True after words such as "one of". */
  hasChoiceCue: boolean;
  /** The offset in the sentence after the last name. */
  end: number;
}

function splitIntoLists(sentence: string, mentions: TermMatch[]): SkillList[] {
  const lists: SkillList[] = [];
  for (const { name, start, end } of mentions) {
    const list = lists[lists.length - 1];
    const gap = sentence.slice(list?.end ?? 0, start);
    const isOr = OR_GAP.test(gap);
    if (list && (isOr || continuesList(list, gap))) {
      list.names.push(name);
      list.end = end;
      list.hasOr ||= isOr;
    } else {
      const hasChoiceCue = CHOICE_BEFORE_LIST.test(gap.slice(-CONTEXT_LENGTH));
      lists.push({ names: [name], end, hasOr: false, hasChoiceCue });
    }
  }
  return lists;
}

/** An "or" precedes the last item of its list, so "Python or R, SQL" is two lists. */
function continuesList({ hasOr, hasChoiceCue }: SkillList, gap: string): boolean {
  return !hasOr && (COMMA_GAP.test(gap) || (hasChoiceCue && AND_GAP.test(gap)));
}

/**
 * Gives one list of names per requirement: "SQL and Tableau or Looker" gives
 * `[['SQL'], ['Tableau', 'Looker']]`.
 */
export function groupAlternatives(sentence: string, mentions: TermMatch[]): string[][] {
  if (mentions.length < 2 || !CHOICE_WORD.test(sentence)) return mentions.map(({ name }) => [name]);
  return splitIntoLists(sentence, mentions).flatMap(({ names, end, hasOr, hasChoiceCue }) =>
    hasOr || hasChoiceCue || OR_AFTER_LIST.test(sentence.slice(end, end + CONTEXT_LENGTH))
      ? [[...new Set(names)]]
      : names.map(name => [name]),
  );
}
