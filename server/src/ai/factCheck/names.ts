import {
  AMBIGUOUS_NAMES,
  CREDENTIAL_WORDS,
  GENERIC_CAPITALIZED_WORDS,
  IMPLIED_WORDS,
  KNOWN_NAMES,
} from './vocabulary.ts';

/** Keeps `C++`, `C#`, `Node.js` and `R&D` whole. A word that starts with a digit is a number. */
const WORD = /(?<![\p{L}\d])\p{L}[\p{L}\p{M}\d]*(?:[.&'][\p{L}\d]+)*[+#]*/gu;
const SENTENCE_START = /(?:^|[.!?]["”]?\s+|["“])$/;
const AFFILIATION_SUFFIX =
  /^(?:-(?:trained|educated|backed|funded)| (?:veteran|alum\w*|graduate))\b/;
const CREDENTIAL_SUFFIX = /^-(?:certified|licensed|accredited|qualified)\b/;
const LIST_CONJUNCTION = /^,? (?:and|or) $/;
const ENGLISH_ENDING = /(?:ed|ing|ion|ment|ship|nce|ics|sis|ty|ers?|more|beyond)$/;
const CLAUSE_END = /^(?:[.,;]|$)/;
const CAPITALIZED_PHRASE = /\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)+/gu;
const ACRONYM = /\b\p{Lu}{2,}\b/gu;

function findWords(text: string): RegExpExecArray[] {
  return [...text.normalize('NFKC').replaceAll('’', "'").matchAll(WORD)];
}

/** Maps the spellings of a word to one key: `APIs` and `API`, `Ph.D.` and `PhD`, `licensed` and `license`. */
function getWordKey(word: string): string {
  return word
    .toLowerCase()
    .replace(/'s$|\./g, '')
    .replace(/^(certif|licen|award|patent|graduat).*/, '$1')
    .replace(/(?<=..)s$/, '');
}

export function extractWordKeys(text: string): string[] {
  return findWords(text).map(([word]) => getWordKey(word));
}

function isName({ 0: word, index, input }: RegExpExecArray): boolean {
  const lowerCaseWord = word.toLowerCase();
  const forms = [lowerCaseWord, lowerCaseWord.replace(/'?s$/, '')];
  if (forms.some(form => GENERIC_CAPITALIZED_WORDS.has(form))) return false;
  if (forms.some(form => CREDENTIAL_WORDS.has(form) || KNOWN_NAMES.has(form))) return true;
  const followingText = input.slice(index + word.length);
  if (AMBIGUOUS_NAMES.has(word) || CREDENTIAL_SUFFIX.test(followingText)) return true;
  const hasNameSpelling = /.[\p{Lu}\d+#]|\.(?:js|io|com)$/u.test(word);
  const isCapitalized = /^\p{Lu}/u.test(word);
  const isSentenceStart = SENTENCE_START.test(input.slice(0, index));
  const isAffiliation = AFFILIATION_SUFFIX.test(followingText);
  return hasNameSpelling || (isCapitalized && (!isSentenceStart || isAffiliation));
}

/** Whether `word` ends a list of names, as "xgboost" does in "with Python and xgboost." */
function isLastInNameList(word: RegExpExecArray, previous: RegExpExecArray | undefined): boolean {
  if (!previous || !isName(previous) || ENGLISH_ENDING.test(word[0])) return false;
  const separator = word.input.slice(previous.index + previous[0].length, word.index);
  return (
    LIST_CONJUNCTION.test(separator) &&
    CLAUSE_END.test(word.input.slice(word.index + word[0].length))
  );
}

function getInitials(phrase: string): string {
  return findWords(phrase)
    .filter(([word]) => word !== 'of' && word !== 'and')
    .map(([word]) => word.charAt(0).toUpperCase())
    .join('');
}

function findCapitalizedPhrases(text: string): string[] {
  return text.match(CAPITALIZED_PHRASE) ?? [];
}

/** The words that `sources` support without containing them: synonyms, acronyms and expansions. */
function listImpliedWords(draft: string, sources: string[]): string[] {
  const sourceText = sources.join('\n');
  const sourceAcronyms = new Set(sourceText.match(ACRONYM));
  return [
    ...IMPLIED_WORDS.filter(([pattern]) => pattern.test(sourceText)).map(([, words]) => words),
    ...[...sources, ...findCapitalizedPhrases(sourceText)]
      .map(getInitials)
      .filter(initials => initials.length > 1),
    ...findCapitalizedPhrases(draft).filter(phrase => sourceAcronyms.has(getInitials(phrase))),
  ];
}

/** Finds the employers, credentials and technologies in `draft` that no source supports. */
export function findUnsupportedNames(draft: string, sources: string[]): string[] {
  const supportedKeys = new Set(
    [...sources, ...listImpliedWords(draft, sources)].flatMap(extractWordKeys),
  );
  return findWords(draft)
    .filter((word, index, words) => isName(word) || isLastInNameList(word, words[index - 2]))
    .map(([word]) => word)
    .filter(word => !supportedKeys.has(getWordKey(word)));
}
