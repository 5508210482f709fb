import type { Resume, ResumeItem } from '../../../api/generated';
import { joinTexts } from '../../text/joinTexts';
import { formatDateRange } from '../dates';
import {
  getHeading,
  isBlank,
  isItemEmpty,
  type ItemSectionKind,
  type ResumeSection,
} from '../sections';

/** A printed line, with an optional bold lead-in. */
export interface OutlineLine {
  label: string;
  text: string;
}

export interface OutlineEntry {
  title: string;
  organization: string;
  /** True for an employer or a school, which a template may print before the title. */
  isAffiliation: boolean;
  location: string;
  dates: string;
  lines: OutlineLine[];
  bullets: string[];
  url: string;
}

export interface OutlineSection {
  heading: string;
  lines: OutlineLine[];
  entries: OutlineEntry[];
}

export interface OutlineContactDetail {
  text: string;
  /** The address that `text` stands for, as typed. */
  url?: string;
}

/** What a resume prints, in reading order and without its empty parts. HTML and plain text share it. */
export interface Outline {
  fullName: string;
  headline: string;
  contactRows: OutlineContactDetail[][];
  sections: OutlineSection[];
}

function splitParagraphs(text: string): OutlineLine[] {
  return text
    .split('\n')
    .filter(line => !isBlank(line))
    .map(line => ({ label: '', text: line.trim() }));
}

function buildEntry(item: ResumeItem, kind: ItemSectionKind): OutlineEntry {
  const grade = item.grade.trim().replace(/^(?=\d\.\d+\s*(\/|$))/, 'GPA: ');
  return {
    title: joinTexts([item.title, item.fieldOfStudy], ', '),
    organization: item.organization.trim(),
    isAffiliation: kind === 'experience' || kind === 'education' || kind === 'volunteering',
    location: item.location.trim(),
    dates: formatDateRange(item),
    lines: [grade, item.description, joinTexts(item.keywords, ', ')].flatMap(splitParagraphs),
    bullets: item.bullets.map(bullet => bullet.text.trim()).filter(Boolean),
    url: item.url.trim(),
  };
}

/** A skill group or a language: `Web (Advanced): HTML, CSS` or `Spanish: Fluent`. */
function buildListLine({ title, description, keywords }: ResumeItem): OutlineLine {
  if (keywords.length === 0) return { label: title.trim(), text: description.trim() };
  const level = isBlank(description) ? '' : `(${description.trim()})`;
  return { label: joinTexts([title, level], ' '), text: joinTexts(keywords, ', ') };
}

function buildSection(resume: Resume, section: ResumeSection): OutlineSection {
  const { kind } = section;
  const heading = getHeading(section);
  if (kind === 'summary') return { heading, lines: splitParagraphs(resume.summary), entries: [] };
  const items = resume[kind].filter(item => !isItemEmpty(item));
  return kind === 'skills' || kind === 'languages'
    ? { heading, lines: items.map(buildListLine), entries: [] }
    : { heading, lines: [], entries: items.map(item => buildEntry(item, kind)) };
}

export function buildOutline(resume: Resume): Outline {
  const { fullName, headline, email, phone, location, links } = resume.contact;
  const details = [email, phone, location].map(text => ({ text: text.trim() }));
  const linkDetails = links.map(({ label, url }) => ({ text: joinTexts([label, url], ': '), url }));
  return {
    fullName: fullName.trim(),
    headline: headline.trim(),
    contactRows: [details, linkDetails]
      .map(row => row.filter(detail => detail.text !== ''))
      .filter(row => row.length > 0),
    sections: resume.sections
      .map(section => buildSection(resume, section))
      .filter(section => section.lines.length + section.entries.length > 0),
  };
}
