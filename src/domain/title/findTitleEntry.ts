import type { Dataset } from '../../api/generated';
import { isKnownWord } from './correctSpelling';
import { findValue } from './lineTable';
import { getTitleKey, type TitlePhrase } from './parseTitle';

/** Bounds the number of subsets that one title looks up. */
const MAX_MODIFIER_COUNT = 6;
const MAX_SUBSET_SIZE = 3;

const SCORES = {
  modifier: 10,
  genericModifier: 4,
  nearestModifier: 4,
  /** Each step from the typed head noun along its substitutes: coordinator, then specialist. */
  substituteHead: -2,
  evidence: { curated: 5, vague: 5, attested: 2, listed: 0, roleOnly: 0 },
};

type Evidence = keyof typeof SCORES.evidence;

const EVIDENCE_BY_CODE: Partial<Record<string, Evidence>> = {
  c: 'curated',
  v: 'vague',
  a: 'attested',
  l: 'listed',
  r: 'roleOnly',
};

export interface TitleEntry {
  /** `weak` marks a partial match that is too uncertain to return as a match. */
  kind: 'specific' | 'vague' | 'weak';
  /** Best first. */
  occupationCodes: string[];
}

/** An indexed title that shares the head noun, or a substitute, and some modifiers with a phrase. */
interface Candidate {
  modifiers: string[];
  /** 0 for the typed head noun. */
  headIndex: number;
  evidence: Evidence;
  occupationCodes: string[];
}

/** Every subset of up to `MAX_SUBSET_SIZE` modifiers, and the whole list. */
function listSubsets(modifiers: string[]): string[][] {
  let subsets: string[][] = [[]];
  for (const modifier of modifiers.slice(0, MAX_MODIFIER_COUNT)) {
    const extensible = subsets.filter(subset => subset.length < MAX_SUBSET_SIZE);
    subsets = [...subsets, ...extensible.map(subset => [...subset, modifier])];
  }
  return modifiers.length > MAX_SUBSET_SIZE ? [...subsets, modifiers] : subsets;
}

function findCandidates(titles: Dataset['titles'], phrase: TitlePhrase): Candidate[] {
  const substitutes = findValue(titles.roles, phrase.head);
  const heads = [phrase.head, ...(substitutes ? substitutes.split(' ') : [])];
  return listSubsets(phrase.modifiers).flatMap(modifiers =>
    (modifiers.length > 0 ? heads : [phrase.head]).flatMap((head, headIndex) => {
      const value = findValue(titles.entries, getTitleKey({ head, modifiers }));
      const [evidenceCode = '', ...occupationCodes] = value?.split(' ') ?? [];
      const evidence = EVIDENCE_BY_CODE[evidenceCode];
      return evidence ? [{ modifiers, headIndex, evidence, occupationCodes }] : [];
    }),
  );
}

/**
 * Source titles are often narrow uses of broad words ("Resource Specialist" is a teacher), so the
 * less evidence one has, the closer it must be to the phrase.
 */
function isPlausible(candidate: Candidate, phrase: TitlePhrase, specificWords: string[]): boolean {
  const { modifiers, headIndex, evidence } = candidate;
  if (evidence === 'curated' || evidence === 'vague' || modifiers.length === 0) return true;
  if (headIndex === 0 && modifiers.length === phrase.modifiers.length) return true;
  const matchedCount = specificWords.filter(word => modifiers.includes(word)).length;
  if (matchedCount === 0) return false;
  if (headIndex > 0) return evidence === 'attested' && matchedCount === specificWords.length;
  return evidence === 'attested' || matchedCount * 2 >= specificWords.length;
}

function scoreCandidate(candidate: Candidate, specificWords: string[]): number {
  const scoreModifier = (word: string): number =>
    (specificWords.includes(word) ? SCORES.modifier : SCORES.genericModifier) +
    (word === specificWords[0] ? SCORES.nearestModifier : 0);
  return (
    candidate.modifiers.reduce((sum, word) => sum + scoreModifier(word), 0) +
    candidate.headIndex * SCORES.substituteHead +
    SCORES.evidence[candidate.evidence]
  );
}

function classifyCandidate(
  { modifiers, evidence }: Candidate,
  phrase: TitlePhrase,
  specificWords: string[],
): TitleEntry['kind'] {
  if (evidence === 'vague') return 'vague';
  if (modifiers.length === phrase.modifiers.length) {
    return evidence === 'roleOnly' ? 'vague' : 'specific';
  }
  const isRare = evidence === 'listed' || evidence === 'roleOnly';
  const isWeak =
    phrase.head === ''
      ? isRare || modifiers.length * 2 < specificWords.length
      : isRare && modifiers.length === 0;
  return isWeak ? 'weak' : 'specific';
}

/** The indexed title that covers the most of `phrase` with the best evidence. */
export function findTitleEntry(
  titles: Dataset['titles'],
  phrase: TitlePhrase,
): TitleEntry | undefined {
  const specificWords = phrase.modifiers.filter(word => !titles.genericWords.includes(word));
  const [best] = findCandidates(titles, phrase)
    .filter(candidate => isPlausible(candidate, phrase, specificWords))
    .sort(
      (left, right) => scoreCandidate(right, specificWords) - scoreCandidate(left, specificWords),
    );
  if (!best) return undefined;
  // "Unicorn Wrangler": only the head noun matched, and no job title has any of the other words.
  const hasOnlyUnknownModifiers =
    best.modifiers.length === 0 &&
    best.evidence !== 'curated' &&
    specificWords.length > 0 &&
    !specificWords
      .flatMap(word => [word, `${word}s`])
      .some(word => isKnownWord(titles.vocabulary, word));
  return {
    kind: hasOnlyUnknownModifiers ? 'weak' : classifyCandidate(best, phrase, specificWords),
    occupationCodes: best.occupationCodes,
  };
}
