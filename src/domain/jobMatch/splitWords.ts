import { WORD_PATTERN } from '../skill/terms';

/** The only punctuation that `WORD_PATTERN` reads as part of a word. */
const WORD_SYMBOL = /[&+#]|\.net/;
const PUNCTUATION = /[^ a-z0-9\u00c0-\u024f]/g;

/** Gives the matches of `WORD_PATTERN`. On Hermes, splitting at spaces takes half the time of matching. */
export function splitWords(lowerCaseText: string): string[] {
  return WORD_SYMBOL.test(lowerCaseText)
    ? (lowerCaseText.match(WORD_PATTERN) ?? [])
    : lowerCaseText.replace(PUNCTUATION, ' ').split(' ').filter(Boolean);
}
