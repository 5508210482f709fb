import { CREDENTIAL_WORDS, GENERIC_CAPITALIZED_WORDS, KNOWN_NAMES } from './vocabulary.ts';

/** Keeps `C++`, `C#`, `Node.js` and `R&D` whole. A word that starts with a digit is a number. */
const WORD = /(?<![\p{L}\d])\p{L}[\p{L}\p{M}\d]*(?:[.&'][\p{L}\d]+)*[+#]*/gu;
const SENTENCE_START = /(?:^|[.!?:]["”]?\s+|["“])$/;

function findWords(text: string): RegExpExecArray[] {
  return [...text.normalize('NFKC').replaceAll('’', "'").matchAll(WORD)];
}

/** Maps the spellings of a word to one key: `APIs` and `API`, `Ph.D.` and `PhD`, `licensed` and `license`. */
export function getWordKey(word: string): string {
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
  const hasNameSpelling = /.[\p{Lu}\d+#]|\.(?:js|io|com)$/u.test(word);
  const isCapitalized = /^\p{Lu}/u.test(word);
  return hasNameSpelling || (isCapitalized && !SENTENCE_START.test(input.slice(0, index)));
}

/** Finds the employers, credentials and technologies in `draft` that no source contains. */
export function findUnsupportedNames(draft: string, sources: string[]): string[] {
  const sourceKeys = new Set(sources.flatMap(extractWordKeys));
  return findWords(draft)
    .filter(isName)
    .map(([word]) => word)
    .filter(word => !sourceKeys.has(getWordKey(word)));
}
