import type { Entry } from './parseEntry.ts';

export interface NamedEntry extends Entry {
  title?: string;
  organization?: string;
  isOrganizationFirst: boolean;
}

export interface NameVocabulary {
  titleWord: RegExp;
  organizationWord: RegExp;
}

/** Above an organization word's 1, because titles such as "Clinic Manager" have both. */
const TITLE_WORD_SCORE = 1.5;
const NAME_SEPARATOR = /, (?![^(]{0,200}\)|(?:inc|llc|llp|ltd|plc|co|corp|gmbh|s\.a|p\.c)\b)/i;

/** Positive for text that reads as a title, negative for an organization. */
function scoreName(name: string, { titleWord, organizationWord }: NameVocabulary): number {
  return Number(titleWord.test(name)) * TITLE_WORD_SCORE - Number(organizationWord.test(name));
}

/** Splits `Engineer at Acme`, `Engineer, Acme` and `Acme, Engineer`. */
function splitCombinedName(name: string, vocabulary: NameVocabulary): string[] {
  const [, title, organization] = /^(.+?) (?:at|@) (.+)$/.exec(name) ?? [];
  if (title && organization) return [title, organization];
  const parts = name.split(NAME_SEPARATOR);
  const lastIndex = parts.length - 1;
  if (lastIndex < 1) return [name];
  const titleIndex = parts.findIndex(part => scoreName(part, vocabulary) > 0);
  const organizationIndex = parts.findIndex(part => scoreName(part, vocabulary) < 0);
  const laterIndex = Math.max(titleIndex, organizationIndex);
  const splitIndex = laterIndex > 0 ? laterIndex : lastIndex;
  return [parts.slice(0, splitIndex).join(', '), parts.slice(splitIndex).join(', ')];
}

/** Positive when the first name reads as the title, negative when the second does. */
function scoreOrder([first, second]: string[], vocabulary: NameVocabulary): number {
  return first && second ? scoreName(first, vocabulary) - scoreName(second, vocabulary) : 0;
}

/** Puts the title and the organization, in their printed order, before any other field. */
function listNames({ names }: Entry, vocabulary: NameVocabulary): string[] {
  if (names.length === 1) return splitCombinedName(names[0] ?? '', vocabulary);
  const bareNames = names.map(name => name.replace(/^(at|@) | (at|@)$/, ''));
  const titleIndex = bareNames.findIndex(name => scoreName(name, vocabulary) > 0);
  if (titleIndex > 1) bareNames.splice(1, 0, ...bareNames.splice(titleIndex, 1));
  return bareNames;
}

/** Positive when the entries mostly put the title first, negative for the organization. */
export function scoreSectionOrder(entries: Entry[], vocabulary: NameVocabulary): number {
  return entries.reduce(
    (sum, entry) => sum + scoreOrder(listNames(entry, vocabulary), vocabulary),
    0,
  );
}

/**
 * Classifies each entry's names as title and organization. When an entry's own words do not show their
 * order, the section's do; when those do not either, `resumeOrderScore` decides.
 */
export function assignNames(
  entries: Entry[],
  vocabulary: NameVocabulary,
  resumeOrderScore: number,
): NamedEntry[] {
  const sectionScore = scoreSectionOrder(entries, vocabulary) || resumeOrderScore;
  return entries.map(entry => {
    const names = listNames(entry, vocabulary);
    const [first, second, ...otherNames] = names;
    const ownScore = second ? scoreOrder(names, vocabulary) : scoreName(first ?? '', vocabulary);
    const isDecisive = second ? Math.abs(ownScore) >= TITLE_WORD_SCORE : ownScore !== 0;
    const isTitleFirst = (isDecisive ? ownScore : sectionScore) >= 0;
    const [title, organization] = isTitleFirst ? [first, second] : [second, first];
    return { ...entry, title, organization, isOrganizationFirst: !isTitleFirst, names: otherNames };
  });
}
