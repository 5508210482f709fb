import type { Dataset } from '../../api/generated';
import { normalizeText } from '../text/normalizeText';
import { correctSpelling } from './correctSpelling';
import { findValue } from './lineTable';

export type Lexicon = Pick<Dataset['titles'], 'genericWords' | 'roles' | 'synonyms' | 'vocabulary'>;

const SEGMENT_SEPARATOR = /[,;:/|()[\]&+–—]| -|- | (?:and|or|of|for|in|at|with) /;
/** The person whom a job serves is not the job: "Assistant to the Director". */
const SERVED_PERSON = /\b(assistant|advis[eo]r|aide|secretary|[ep]a) to .*/;
const GRADE = /^(i{1,3}|iv|v|\d+)$/;

export function isGrade(word: string): boolean {
  return GRADE.test(word);
}

export function isRoleNoun(lexicon: Lexicon, word: string): boolean {
  return findValue(lexicon.roles, word) !== undefined;
}

/** The lower-case words of each part of a title, as typed. */
export function tokenizeTitle(title: string): string[][] {
  return normalizeText(title)
    .replace(/['’]s?/g, '')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/\b([a-z]{1,2})&([a-z])\b/g, '$1$2')
    .replace(SERVED_PERSON, '$1')
    .split(SEGMENT_SEPARATOR)
    .map(segment => segment.match(/[a-z0-9]+/g) ?? [])
    .filter(words => words.length > 0);
}

function singularizeWord(word: string): string {
  if (word.length < 3 || !word.endsWith('s') || /(ss|us|is)$/.test(word)) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ss|ch|sh|x)es$/.test(word) ? -2 : -1);
}

/** A synonym key that ends in `$` applies to the head position only: "vet tech", not "tech lead". */
function replaceSynonyms(lexicon: Lexicon, words: string[], canHoldHead: boolean): string[] {
  const result: string[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const [word = '', ...laterWords] = words.slice(index);
    const pairSynonym = laterWords[0] && findValue(lexicon.synonyms, `${word} ${laterWords[0]}`);
    if (pairSynonym) index += 1;
    const isHeadPosition = canHoldHead && laterWords.every(isGrade);
    const synonym =
      pairSynonym ??
      (isHeadPosition ? findValue(lexicon.synonyms, `${word}$`) : undefined) ??
      findValue(lexicon.synonyms, word);
    result.push(...(synonym?.split(' ').map(singularizeWord) ?? [word]));
  }
  return result;
}

/** The words of each part of a title, spelling-corrected, singular and with synonyms replaced. */
export function splitTitle(lexicon: Lexicon, title: string): string[][] {
  const segments: string[][] = [];
  let hasRoleNoun = false;
  for (const typedWords of tokenizeTitle(title)) {
    const words = typedWords.map(word =>
      singularizeWord(correctSpelling(lexicon.vocabulary, word)),
    );
    const segment = replaceSynonyms(lexicon, words, !hasRoleNoun);
    hasRoleNoun ||= segment.some(word => isRoleNoun(lexicon, word));
    segments.push(segment);
  }
  return segments;
}
