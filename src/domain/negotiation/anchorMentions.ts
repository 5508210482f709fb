import type { Script } from '../../api/generated';
import { parseNumber, type NumberSeparators } from '../money/parseNumber';
import { getPeriodAmount } from '../payPeriod';
import { SECTION_NAMES, type SectionName } from './scriptText';

/** A whole number token, such as `120,000`, `120 000`, `45.40` or `120k`, that is not a percentage. */
const NUMBER = /\b\d+(?:([.,'’\s])\d{3}(?:\1\d{3})*)?(?:[.,]\d+)?[km]?\b(?!%)/gi;
/** The text before a market figure, as in "the 75th percentile is $". */
const MARKET_CITATION_PREFIX = /(percentile|median) (is|of|at) \D{0,4}$/i;
const WORDS_BEFORE = /(\S+\s+){0,6}\S*$/;
const WORDS_AFTER = /^\S*(\s+\S+){0,3}/;

export interface AnchorMention {
  sectionName: SectionName;
  /** The range of the number in the section's text. */
  startIndex: number;
  endIndex: number;
}

const getDigits = (text: string): string => text.replace(/\D/g, '');

function findEqualNumbers(
  { sections, anchorAmount, anchorText, payPeriod }: Script,
  sectionName: SectionName,
  separators: NumberSeparators,
): AnchorMention[] {
  const periodAmount = getPeriodAmount(anchorAmount, payPeriod);
  // The digits match a number that a device with other separators wrote.
  const isAnchor = (text: string): boolean =>
    text.replace(/[^\dkm]/gi, '') === getDigits(anchorText) ||
    parseNumber(text, separators).value?.eq(periodAmount) === true;
  return [...sections[sectionName].matchAll(NUMBER)]
    .filter(([text]) => isAnchor(text))
    .map(({ 0: text, index }) => ({
      sectionName,
      startIndex: index,
      endIndex: index + text.length,
    }));
}

export function isAnchorInText(script: Script, separators: NumberSeparators): boolean {
  return findEqualNumbers(script, 'anchor', separators).length > 0;
}

/**
 * Finds the anchor in every section, except where it is cited as a market figure. The only mention
 * in the anchor section is certain. Any other could be an equal offer or achievement.
 */
export function findAnchorMentions(
  script: Script,
  separators: NumberSeparators,
): { certain: AnchorMention[]; ambiguous: AnchorMention[] } {
  const mentions = SECTION_NAMES.flatMap(name => findEqualNumbers(script, name, separators)).filter(
    ({ sectionName, startIndex }) =>
      !MARKET_CITATION_PREFIX.test(script.sections[sectionName].slice(0, startIndex)),
  );
  const anchorSectionMentions = mentions.filter(({ sectionName }) => sectionName === 'anchor');
  const certain = anchorSectionMentions.length === 1 ? anchorSectionMentions : [];
  return { certain, ambiguous: mentions.filter(mention => !certain.includes(mention)) };
}

/** The mention with the words around it, and an ellipsis where the section continues. */
export function getExcerpt({ sections }: Script, mention: AnchorMention): string {
  const text = sections[mention.sectionName];
  const startIndex = text.slice(0, mention.startIndex).search(WORDS_BEFORE);
  const wordsAfter = WORDS_AFTER.exec(text.slice(mention.endIndex))?.[0] ?? '';
  const endIndex = mention.endIndex + wordsAfter.length;
  return [
    startIndex > 0 ? '…' : '',
    text.slice(startIndex, endIndex),
    endIndex < text.length ? '…' : '',
  ].join('');
}

/** Writes `numberText`, the new anchor without its symbol or period, over each of `mentions`. */
export function changeAnchor(
  script: Script,
  { anchorAmount, numberText }: { anchorAmount: string; numberText: string },
  mentions: AnchorMention[],
): Script {
  const sections = { ...script.sections };
  // Descending order keeps the remaining indexes valid.
  const sortedMentions = [...mentions].sort((left, right) => right.startIndex - left.startIndex);
  for (const { sectionName, startIndex, endIndex } of sortedMentions) {
    const text = sections[sectionName];
    sections[sectionName] = text.slice(0, startIndex) + numberText + text.slice(endIndex);
  }
  const anchorText = script.anchorText.replace(NUMBER, numberText);
  return { ...script, anchorAmount, anchorText, sections };
}
