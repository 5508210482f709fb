import { isGrade, isRoleNoun, splitTitle, type Lexicon } from './splitTitle';

// The dataset pipeline imports this module and splitTitle.ts, so a change here changes the index keys.

/** Words that say nothing about the occupation. */
const IGNORED_WORDS = new Set(['senior', 'junior', 'intermediate', 'level', 'the']);
/** Seniority words that are the head noun only where the title has no other: "Fire Chief". */
const RANK_NOUNS = new Set(['lead', 'principal', 'chief', 'head', 'intern', 'trainee']);
/** Role nouns that are a prefix unless they end their segment: "Assistant Principal". */
const RANK_PREFIXES = new Set(['assistant', 'associate', 'deputy', 'executive']);
/** The prefixes that never change the occupation, unlike that of "Assistant Teacher". */
const IGNORED_PREFIXES = new Set(['associate', 'deputy']);

export interface TitlePhrase {
  /** The role noun, or an empty string for a title without one. */
  head: string;
  /** The other words, those that qualify `head` most directly first. */
  modifiers: string[];
}

export interface ParsedTitle {
  /** The canonical words, with ` , ` between segments. */
  text: string;
  /** The ways to read the title, the likeliest first. */
  phrases: [TitlePhrase, ...TitlePhrase[]];
}

/** The index key of a phrase. It does not depend on the order of the modifiers. */
export function getTitleKey({ head, modifiers }: TitlePhrase): string {
  return `${head}:${[...modifiers].sort().join(' ')}`;
}

/** The segment's possible head nouns, the last word first. */
function findHeads(lexicon: Lexicon, segment: string[]): string[] {
  const nouns = [...segment]
    .reverse()
    .filter(
      (word, index) => isRoleNoun(lexicon, word) && (index === 0 || !RANK_PREFIXES.has(word)),
    );
  // An assistant does not have the job of the person assisted.
  if (nouns[0] === 'assistant') return ['assistant'];
  const jobNouns = nouns.filter(noun => !RANK_NOUNS.has(noun));
  return jobNouns.length > 0 ? jobNouns : nouns;
}

function removeIgnoredWords(segment: string[]): string[] {
  const words = segment
    .filter(word => !IGNORED_WORDS.has(word) && !isGrade(word))
    // "Staff" is a rank in "Staff Engineer", but not in "Chief of Staff".
    .filter((word, index, { length }) => word !== 'staff' || index === length - 1);
  // A chief officer is a kind of chief, not of officer.
  if (!words.includes('chief') || !words.includes('officer')) return words;
  return [...words.filter(word => word !== 'chief' && word !== 'officer'), 'chief'];
}

function createPhrase(segments: string[][], headSegmentIndex: number, head: string): TitlePhrase {
  // English puts the main word of a compound last, so each segment is read backwards.
  const words = [...segments.slice(headSegmentIndex), ...segments.slice(0, headSegmentIndex)]
    .flatMap(segment => [...segment].reverse())
    .filter(word => word !== head && !RANK_NOUNS.has(word) && !IGNORED_PREFIXES.has(word));
  return { head, modifiers: [...new Set(words)] };
}

/** In "Data Engineer, Payments" the first segment names the job, so it is tried alone first. */
function createPhrases(lexicon: Lexicon, segments: string[][], index: number): TitlePhrase[] {
  return findHeads(lexicon, segments[index] ?? []).flatMap(head => {
    const phrase = createPhrase(segments, index, head);
    if (index === segments.length - 1) return [phrase];
    const shortPhrase = createPhrase(segments.slice(0, index + 1), index, head);
    const isSpecific = shortPhrase.modifiers.some(word => !lexicon.genericWords.includes(word));
    return isSpecific ? [shortPhrase, phrase] : [phrase];
  });
}

export function parseTitle(lexicon: Lexicon, title: string): ParsedTitle {
  const fullSegments = splitTitle(lexicon, title);
  const segments = fullSegments.map(removeIgnoredWords);
  const phrases = segments.flatMap((_segment, index) => createPhrases(lexicon, segments, index));
  const [phrase = createPhrase(segments, 0, ''), ...otherPhrases] = phrases;
  return {
    text: fullSegments.map(segment => segment.join(' ')).join(' , '),
    phrases: [phrase, ...otherPhrases],
  };
}
