import type { Line } from '../extract/line.ts';
import type { JsonResume } from '../schemas.ts';
import { assignNames, type NamedEntry, type NameVocabulary } from './assignNames.ts';
import { parseEntry, type Entry } from './parseEntry.ts';
import { splitEntries } from './splitEntries.ts';
import { DEGREE_WORD, JOB_TITLE_WORD, ORGANIZATION_WORD, SCHOOL_WORD } from './vocabulary.ts';

type Items<TKey extends keyof JsonResume> = NonNullable<JsonResume[TKey]>;
type ReportUnplaced = (text: string) => void;

const JOB_VOCABULARY = { titleWord: JOB_TITLE_WORD, organizationWord: ORGANIZATION_WORD };
const DEGREE_VOCABULARY = { titleWord: DEGREE_WORD, organizationWord: SCHOOL_WORD };
const GRADE_LABEL = /^(?:c?gpa|grade|score)\b:?\s*/i;
const GRADE =
  /^(?:c?gpa|grade|score)\b|^[\d.]+\s*(\/\s*[\d.]+|%)?( gpa)?$|^.{0,20}(cum laude|class hono|distinction|merit$)|^2:[12]$/i;

function joinParagraphs(paragraphs: (string | undefined)[]): string | undefined {
  return paragraphs.filter(Boolean).join('\n') || undefined;
}

function getDates({ dates }: Entry): { startDate?: string; endDate?: string } {
  return { startDate: dates?.start?.value, endDate: dates?.end?.value };
}

function parseEntries(lineGroups: Line[][], reportUnplaced: ReportUnplaced): Entry[] {
  const entries = lineGroups.map(parseEntry);
  for (const { dates } of entries)
    if (dates && (dates.start?.isAmbiguous || dates.end?.isAmbiguous)) reportUnplaced(dates.text);
  return entries;
}

/** A short third name, after the title and the organization, is a city without its region. */
function takeLocation(entry: NamedEntry): NamedEntry {
  const location = entry.names.at(-1) ?? '';
  const isCity = /^\p{Lu}[^\d:]{1,40}$/u.test(location) && !/time|contract/i.test(location);
  if (entry.location || !isCity || GRADE.test(location)) return entry;
  return { ...entry, location, names: entry.names.slice(0, -1) };
}

function parseAffiliations(
  lines: Line[],
  vocabulary: NameVocabulary,
  reportUnplaced: ReportUnplaced,
): NamedEntry[] {
  const entries = parseEntries(splitEntries(lines), reportUnplaced);
  return assignNames(entries, vocabulary).map(takeLocation);
}

/** Several roles can stand under one employer, which is then named only above the first. */
function inheritEmployers(entries: NamedEntry[]): NamedEntry[] {
  const jobs: NamedEntry[] = [];
  for (const entry of entries) {
    const previous = jobs.at(-1);
    if (!previous?.organization || entry.organization || !previous.isOrganizationFirst) {
      jobs.push(entry);
      continue;
    }
    const isEmployerOnly = !previous.title && previous.bullets.length === 0;
    if (isEmployerOnly) jobs.pop();
    jobs.push({
      ...entry,
      organization: previous.organization,
      isOrganizationFirst: true,
      location: entry.location ?? previous.location,
      paragraphs: [...(isEmployerOnly ? previous.paragraphs : []), ...entry.paragraphs],
    });
  }
  return jobs;
}

export function parseWork(lines: Line[], reportUnplaced: ReportUnplaced): Items<'work'> {
  return inheritEmployers(parseAffiliations(lines, JOB_VOCABULARY, reportUnplaced)).map(entry => {
    // Without list markers, several paragraphs are the bullets.
    const hasUnmarkedBullets = entry.bullets.length === 0 && entry.paragraphs.length > 1;
    return {
      name: entry.organization,
      position: entry.title,
      location: entry.location,
      url: entry.url,
      ...getDates(entry),
      summary: joinParagraphs([...entry.names, ...(hasUnmarkedBullets ? [] : entry.paragraphs)]),
      highlights: hasUnmarkedBullets ? entry.paragraphs : entry.bullets,
    };
  });
}

export function parseVolunteer(lines: Line[], reportUnplaced: ReportUnplaced): Items<'volunteer'> {
  return parseWork(lines, reportUnplaced).map(({ name, location, summary, ...entry }) => ({
    organization: name,
    ...entry,
    summary: joinParagraphs([location, summary]),
  }));
}

export function parseEducation(lines: Line[], reportUnplaced: ReportUnplaced): Items<'education'> {
  return parseAffiliations(lines, DEGREE_VOCABULARY, reportUnplaced).map(entry => {
    const [, studyType = entry.title, area] =
      /^(.+?)(?:, | in )(.+)$/.exec(entry.title ?? '') ?? [];
    const details = [...entry.names, ...entry.paragraphs];
    const grade = details.find(detail => GRADE.test(detail));
    const { startDate, endDate } = getDates(entry);
    return {
      institution: entry.organization,
      studyType,
      area,
      location: entry.location,
      score: grade?.replace(GRADE_LABEL, ''),
      url: entry.url,
      startDate: startDate === endDate ? undefined : startDate,
      endDate,
      summary: joinParagraphs(details.filter(detail => detail !== grade)),
      courses: entry.bullets,
    };
  });
}

/** Entries whose title always comes first. Without any styling, each line is one entry. */
function parseTitledEntries(lines: Line[], reportUnplaced: ReportUnplaced): Entry[] {
  const [first] = lines;
  const isFlatList = lines.every(
    (line, index) =>
      line.style === first?.style &&
      line.isBullet === first.isBullet &&
      (line.isBullet || index === 0 || !line.hasGapBefore),
  );
  const isOneEntry =
    lines.length <= 3 &&
    lines.slice(1).some(line => /\| \d|^\d|^http/.test(line.text)) &&
    !/\d{4}/.test(first?.text ?? '');
  const lineGroups =
    isFlatList && !isOneEntry
      ? lines.map(line => [{ ...line, isBullet: false }])
      : splitEntries(lines);
  return parseEntries(lineGroups, reportUnplaced).map(entry =>
    entry.names.length > 0
      ? entry
      : { ...entry, names: entry.paragraphs.slice(0, 1), paragraphs: entry.paragraphs.slice(1) },
  );
}

function listDetails({ names, location, paragraphs }: Entry): string[] {
  return [...names.slice(2), ...(location ? [location] : []), ...paragraphs];
}

function getSingleDate({ dates }: Entry): string | undefined {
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

export function parseProjects(lines: Line[], reportUnplaced: ReportUnplaced): Items<'projects'> {
  return parseTitledEntries(lines, reportUnplaced).map(entry => {
    const [name, secondName] = entry.names;
    const hasEntity = secondName !== undefined && !isKeywordList(secondName);
    const details = [...(hasEntity ? [] : entry.names.slice(1, 2)), ...listDetails(entry)];
    const keywordList = details.findLast(isKeywordList);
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

export function parseCertificates(
  lines: Line[],
  reportUnplaced: ReportUnplaced,
): Items<'certificates'> {
  return parseTitledEntries(lines, reportUnplaced).map(entry => {
    const [name, issuer] = entry.names;
    [...listDetails(entry), ...entry.bullets].forEach(text => {
      reportUnplaced(text);
    });
    if (entry.dates && entry.dates.end?.value !== entry.dates.start?.value)
      reportUnplaced(entry.dates.text);
    return { name, issuer, url: entry.url, date: getSingleDate(entry) };
  });
}

export function parseAwards(lines: Line[], reportUnplaced: ReportUnplaced): Items<'awards'> {
  return parseTitledEntries(lines, reportUnplaced).map(entry => ({
    title: entry.names[0],
    awarder: entry.names[1],
    date: getSingleDate(entry),
    summary: joinParagraphs([...listDetails(entry), ...entry.bullets, entry.url]),
  }));
}

export function parsePublications(
  lines: Line[],
  reportUnplaced: ReportUnplaced,
): Items<'publications'> {
  return parseTitledEntries(lines, reportUnplaced).map(entry => ({
    name: entry.names[0],
    publisher: entry.names[1],
    url: entry.url,
    releaseDate: getSingleDate(entry),
    summary: joinParagraphs([...listDetails(entry), ...entry.bullets]),
  }));
}
