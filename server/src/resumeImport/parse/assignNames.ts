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

const LEGAL_SUFFIX = /^(inc|llc|llp|ltd|plc|co|corp|gmbh|s\.a|p\.c)\.?$/i;

/** Positive for text that reads as a title, negative for an organization. */
function scoreName(name: string, { titleWord, organizationWord }: NameVocabulary): number {
  return Number(titleWord.test(name)) * 1.5 - Number(organizationWord.test(name));
}

/** Splits `Engineer at Acme`, `Engineer, Acme` and `Acme, Engineer`. */
function splitCombinedName(name: string, vocabulary: NameVocabulary): string[] {
  const [, title, organization] = /^(.+?) (?:at|@) (.+)$/.exec(name) ?? [];
  if (title && organization) return [title, organization];
  const parts = name.split(/, (?![^(]*\))/);
  const lastIndex = parts.length - (LEGAL_SUFFIX.test(parts.at(-1) ?? '') ? 2 : 1);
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

/**
 * Tells each entry's title from its organization. Entries of one section share an order, so the
 * section's evidence decides for an entry whose own words do not.
 */
export function assignNames(entries: Entry[], vocabulary: NameVocabulary): NamedEntry[] {
  const nameLists = entries.map(({ names }) =>
    names.length === 1
      ? splitCombinedName(names[0] ?? '', vocabulary)
      : names.map(name => name.replace(/^(at|@) | (at|@)$/, '')),
  );
  const sectionScore = nameLists.reduce((sum, names) => sum + scoreOrder(names, vocabulary), 0);
  return entries.map((entry, index) => {
    const names = nameLists[index] ?? [];
    const [first, second, ...otherNames] = names;
    const ownScore = second ? scoreOrder(names, vocabulary) : scoreName(first ?? '', vocabulary);
    const isDecisive = Math.abs(ownScore) >= (second ? 1.5 : 0.5);
    const isTitleFirst = (isDecisive ? ownScore : sectionScore) >= 0;
    const [title, organization] = isTitleFirst ? [first, second] : [second, first];
    return { ...entry, title, organization, isOrganizationFirst: !isTitleFirst, names: otherNames };
  });
}
