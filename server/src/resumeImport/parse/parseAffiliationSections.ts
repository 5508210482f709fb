import type { Line } from '../extract/line.ts';
import {
  assignNames,
  scoreSectionOrder,
  type NamedEntry,
  type NameVocabulary,
} from './assignNames.ts';
import { parseEntry } from './parseEntry.ts';
import {
  getDates,
  joinParagraphs,
  parseEntries,
  type Items,
  type SectionContext,
} from './sectionContext.ts';
import { splitEntries } from './splitEntries.ts';
import { DEGREE_WORD, JOB_TITLE_WORD, ORGANIZATION_WORD, SCHOOL_WORD } from './vocabulary.ts';

/** A title and an organization. */
const NAME_COUNT = 2;
const JOB_VOCABULARY = { titleWord: JOB_TITLE_WORD, organizationWord: ORGANIZATION_WORD };
const DEGREE_VOCABULARY = { titleWord: DEGREE_WORD, organizationWord: SCHOOL_WORD };
const GRADE_LABEL = /^(?:c?gpa|grade|score)\b:?\s*/i;
const GRADE =
  /^(?:c?gpa|grade|score)\b|^[\d.]+\s*(\/\s*[\d.]+|%)?( gpa)?$|^.{0,20}(cum laude|class hono|distinction|merit$)|^2:[12]$/i;

/** A short third name, after the title and the organization, is a city without its region. */
function extractLocation(entry: NamedEntry): NamedEntry {
  const location = entry.names.at(-1) ?? '';
  const isCity = /^\p{Lu}[^\d:]{1,40}$/u.test(location) && !/time|contract/i.test(location);
  if (entry.location || !isCity || GRADE.test(location) || DEGREE_WORD.test(location)) return entry;
  return { ...entry, location, names: entry.names.slice(0, -1) };
}

function parseAffiliations(
  lines: Line[],
  vocabulary: NameVocabulary,
  context: SectionContext,
): NamedEntry[] {
  const entries = parseEntries(splitEntries(lines, NAME_COUNT), context);
  return assignNames(entries, vocabulary, context.resumeOrderScore).map(extractLocation);
}

/** Several roles can follow one employer, which is then named only above the first. */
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

export function parseWork(lines: Line[], context: SectionContext): Items<'work'> {
  const entries = inheritEmployers(parseAffiliations(lines, JOB_VOCABULARY, context));
  // In a section without list markers, a job with several paragraphs shows that they are bullets.
  const hasUnmarkedBullets =
    entries.every(entry => entry.bullets.length === 0) &&
    entries.some(entry => entry.paragraphs.length > 1);
  return entries.map(entry => ({
    name: entry.organization,
    position: entry.title,
    location: entry.location,
    url: entry.url,
    ...getDates(entry),
    summary: joinParagraphs([...entry.names, ...(hasUnmarkedBullets ? [] : entry.paragraphs)]),
    highlights: hasUnmarkedBullets ? entry.paragraphs : entry.bullets,
  }));
}

export function parseVolunteer(lines: Line[], context: SectionContext): Items<'volunteer'> {
  return parseWork(lines, context).map(({ name, location, summary, ...entry }) => ({
    organization: name,
    ...entry,
    summary: joinParagraphs([location, summary]),
  }));
}

export function parseEducation(lines: Line[], context: SectionContext): Items<'education'> {
  return parseAffiliations(lines, DEGREE_VOCABULARY, context).map(entry => {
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

/** Positive when the jobs and degrees mostly put the title before the organization. */
export function scoreResumeOrder(workLines: Line[], educationLines: Line[]): number {
  return (
    scoreSectionOrder(splitEntries(workLines, NAME_COUNT).map(parseEntry), JOB_VOCABULARY) +
    scoreSectionOrder(splitEntries(educationLines, NAME_COUNT).map(parseEntry), DEGREE_VOCABULARY)
  );
}
