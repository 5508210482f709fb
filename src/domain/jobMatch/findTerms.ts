import { getLexicon, type SkillsFile } from '../skill/terms';
import { splitWords } from './splitWords';

/** What can stand between the words of one term: "Node.js", "CI / CD", "driver's license". */
const TERM_GAP_PATTERN = /^(?:\s{0,3}(?:[-\u2010\u2011/]\s?)?|[.'’])$/;

export interface TermMatch {
  name: string;
  termKey: string;
  /** Offsets in the line; `end` is exclusive. */
  start: number;
  end: number;
}

/** Finds the longest term of the vocabulary at each word of `line`, left to right, without overlaps. */
export function findTerms(skills: SkillsFile, line: string): TermMatch[] {
  const { skillIndexByTerm } = getLexicon(skills);
  // "İ" is the only character whose lower case is longer, which would shift the offsets.
  const text = line.split('İ').join('I').toLowerCase();
  const words = splitWords(text);

  function findLongestTerm(firstWordIndex: number, start: number): TermMatch | null {
    let match: TermMatch | null = null;
    let termKey = words[firstWordIndex] ?? '';
    let end = start + termKey.length;
    for (let wordIndex = firstWordIndex + 1; ; wordIndex++) {
      // An inherited property, such as "constructor", is not a number.
      const skillIndex = skillIndexByTerm[termKey];
      if (typeof skillIndex !== 'number') return match;
      const name = skills.names[skillIndex];
      if (name) match = { name, termKey, start, end };

      const nextWord = words[wordIndex];
      if (!nextWord) return match;
      termKey = `${termKey} ${nextWord}`;
      if (!(termKey in skillIndexByTerm)) return match;
      const nextStart = text.indexOf(nextWord, end);
      const gap = text.slice(end, nextStart);
      if (gap !== ' ' && !TERM_GAP_PATTERN.test(gap)) return match;
      end = nextStart + nextWord.length;
    }
  }

  const matches: TermMatch[] = [];
  let wordEnd = 0;
  let matchEnd = 0;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const word = words[wordIndex] ?? '';
    const start = text.indexOf(word, wordEnd);
    wordEnd = start + word.length;
    const match =
      start >= matchEnd && word in skillIndexByTerm && findLongestTerm(wordIndex, start);
    if (match) {
      matches.push(match);
      matchEnd = match.end;
    }
  }
  return matches;
}
