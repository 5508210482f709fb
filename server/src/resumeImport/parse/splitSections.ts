import { createLine, type Line } from '../extract/line.ts';
import { findDateRange } from './dates.ts';
import { findHeadingKind, guessHeadingKind, type SectionKind } from './headings.ts';
import { isListLabel } from './splitEntries.ts';

export interface Section {
  kind: SectionKind;
  /** Empty for the lines above the first heading. */
  heading: string;
  lines: Line[];
}

const MAX_HEADING_WORD_COUNT = 5;

/** Capitals are the only styling that plain text has. */
function getAppearance({ style, text }: Line): string {
  return `${style} ${String(text === text.toUpperCase())}`;
}

function findLineKind(line: Line): SectionKind | undefined {
  return line.isBullet && !line.isBold ? undefined : findHeadingKind(line.text);
}

/** The heading that shows how this resume styles its headings. */
function findReferenceHeading(lines: Line[]): Line | undefined {
  const headings = lines.filter(findLineKind);
  const mainHeadings = headings.filter(line => /work|education/.test(findLineKind(line) ?? ''));
  return mainHeadings.toSorted((a, b) => b.fontSize - a.fontSize)[0] ?? headings[0];
}

/** Short lines that look like `reference`, unless the resume styles other text in the same way. */
function findUncommonHeadings(lines: Line[], reference: Line): Set<Line> {
  const similarLines = lines.filter(line => getAppearance(line) === getAppearance(reference));
  const otherLines = similarLines.filter(line => !findLineKind(line) && /\p{L}/u.test(line.text));
  if (otherLines.length > similarLines.length / 2) return new Set();

  const firstHeadingIndex = lines.findIndex(findLineKind);
  const candidates = new Set(otherLines);
  const isHeading = (line: Line, index: number): boolean => {
    if (!candidates.has(line)) return false;
    const isShort = line.text.split(' ').length <= MAX_HEADING_WORD_COUNT;
    if (index < Math.min(2, firstHeadingIndex) || !isShort || line.isBullet) return false;
    if (/[\d\t,|@]/.test(line.text) || findLineKind(lines[index - 1] ?? line)) return false;
    if (guessHeadingKind(line.text) !== 'other') return true;
    // An employer in capitals looks like a heading, but it has a date next to it.
    const isNearDate = lines.slice(index, index + 3).some(({ text }) => findDateRange(text));
    const isLargerThanNext = line.fontSize > (lines[index + 1]?.fontSize ?? 0);
    return index > firstHeadingIndex && (isLargerThanNext || (line.hasGapBefore && !isNearDate));
  };
  return new Set(lines.filter(isHeading));
}

/** True for a heading word that labels a group: "Achievements" in a job, "Languages" in Skills. */
function isSubheading(line: Line, reference: Line, section: Section): boolean {
  const matchesReference = getAppearance(line) === getAppearance(reference);
  if (section.kind === 'work' && isListLabel(line))
    return !matchesReference || !line.hasGapBefore || line.text.endsWith(':');
  if (matchesReference) return false;
  if (section.kind === 'skills' && !line.hasGapBefore && line.fontSize <= reference.fontSize)
    return true;
  return section.heading !== '' && line.fontSize < reference.fontSize;
}

/** Splits `Skills: SQL, Excel` or `Education<tab>MIT` where it starts a section. */
function splitInlineHeading(
  line: Line,
  reference: Line | undefined,
  section: Section,
): Section | undefined {
  const [, heading = '', text = ''] = /^([^:\t]+)[:\t]\s*(.+)$/.exec(line.text) ?? [];
  const kind = findHeadingKind(heading);
  if (!kind || line.isBullet) return undefined;
  const matchesReference =
    !reference || getAppearance({ ...line, text: heading }) === getAppearance(reference);
  const isInsideList = section.kind === 'skills' && line.text.startsWith(`${heading}:`);
  const isSeparated =
    line.hasGapBefore || section.heading === '' || heading === heading.toUpperCase();
  if (!matchesReference || isInsideList || !(isSeparated || line.isBold)) return undefined;
  const fieldText = line.fieldText.slice(heading.length).replace(/^[:\s]+/, '');
  return { kind, heading, lines: [createLine({ text, fieldText })] };
}

export function splitSections(lines: Line[]): Section[] {
  const reference = findReferenceHeading(lines);
  const uncommonHeadings = reference ? findUncommonHeadings(lines, reference) : new Set();
  let section: Section = { kind: 'contact', heading: '', lines: [] };
  const sections = [section];
  for (const line of lines) {
    const kind = uncommonHeadings.has(line) ? guessHeadingKind(line.text) : findLineKind(line);
    const nextSection: Section | undefined =
      kind && reference && !isSubheading(line, reference, section)
        ? { kind, heading: line.text, lines: [] }
        : splitInlineHeading(line, reference, section);
    if (nextSection) {
      section = nextSection;
      sections.push(section);
    } else {
      section.lines.push(line);
    }
  }
  return sections;
}
