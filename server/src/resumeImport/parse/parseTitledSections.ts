import type { Line } from '../extract/line.ts';
import type { Entry } from './parseEntry.ts';
import {
  getDates,
  joinParagraphs,
  parseEntries,
  type Items,
  type SectionContext,
} from './sectionContext.ts';
import { hasEntryDate, isLinkLine, splitEntries } from './splitEntries.ts';

/** True for lines of one appearance that hold one entry each. */
function isFlatList([first, ...otherLines]: Line[]): boolean {
  if (!first) return false;
  const isDetail = (line: Line): boolean =>
    isLinkLine(line) || (!hasEntryDate(first) && line.text.includes(' | ') && hasEntryDate(line));
  return otherLines.every(
    line =>
      line.style === first.style &&
      line.isBullet === first.isBullet &&
      (line.isBullet || !(line.hasGapBefore || isDetail(line))),
  );
}

/** Parses entries whose title always comes first. */
function parseTitledEntries(lines: Line[], context: SectionContext): Entry[] {
  const lineGroups = isFlatList(lines)
    ? lines.map(line => [{ ...line, isBullet: false }])
    : splitEntries(lines, 1);
  return parseEntries(lineGroups, context).map(entry =>
    entry.names.length > 0
      ? entry
      : { ...entry, names: entry.paragraphs.slice(0, 1), paragraphs: entry.paragraphs.slice(1) },
  );
}

function listDetails({ names, location, paragraphs }: Entry): string[] {
  return [...names.slice(2), ...(location ? [location] : []), ...paragraphs];
}

/** These sections store one date, so a range keeps its start and is reported. */
function getSingleDate({ dates }: Entry, context: SectionContext): string | undefined {
  if (dates && dates.end?.value !== dates.start?.value) context.reportUnplaced(dates.text);
  return dates?.start?.value;
}

function isKeywordList(text: string): boolean {
  const keywords = text.split(', ');
  return (
    keywords.length > 1 &&
    !text.endsWith('.') &&
    keywords.every(word => word.split(' ').length <= 3)
  );
}

export function parseProjects(lines: Line[], context: SectionContext): Items<'projects'> {
  return parseTitledEntries(lines, context).map(entry => {
    const [name, secondName] = entry.names;
    const hasEntity = secondName !== undefined && !isKeywordList(secondName);
    const details = [...(hasEntity ? [] : entry.names.slice(1, 2)), ...listDetails(entry)];
    const isKeyword = (text: string, index: number): boolean =>
      index > 0 && /^\S*[^\s.]$/.test(text);
    const keywordList = details.findLast(isKeywordList) ?? details.findLast(isKeyword);
    return {
      name,
      entity: hasEntity ? secondName : undefined,
      url: entry.url,
      ...getDates(entry),
      description: joinParagraphs(details.filter(detail => detail !== keywordList)),
      highlights: entry.bullets,
      keywords: keywordList?.split(', '),
    };
  });
}

export function parseCertificates(lines: Line[], context: SectionContext): Items<'certificates'> {
  return parseTitledEntries(lines, context).map(entry => {
    const [name, issuer] = entry.names;
    for (const text of [...listDetails(entry), ...entry.bullets]) context.reportUnplaced(text);
    return {
      name,
      issuer: issuer?.replace(/^issued by /i, ''),
      url: entry.url,
      date: getSingleDate(entry, context),
    };
  });
}

export function parseAwards(lines: Line[], context: SectionContext): Items<'awards'> {
  return parseTitledEntries(lines, context).map(entry => ({
    title: entry.names[0],
    awarder: entry.names[1],
    date: getSingleDate(entry, context),
    summary: joinParagraphs([...listDetails(entry), ...entry.bullets, entry.url]),
  }));
}

export function parsePublications(lines: Line[], context: SectionContext): Items<'publications'> {
  return parseTitledEntries(lines, context).map(entry => ({
    name: entry.names[0],
    publisher: entry.names[1],
    url: entry.url,
    releaseDate: getSingleDate(entry, context),
    summary: joinParagraphs([...listDetails(entry), ...entry.bullets]),
  }));
}
