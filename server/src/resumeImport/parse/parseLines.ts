import { replaceTabs, type Line } from '../extract/line.ts';
import type { JsonResume, ParsedResume, UnplacedText } from '../schemas.ts';
import {
  parseEducation,
  parseVolunteer,
  parseWork,
  scoreResumeOrder,
} from './parseAffiliationSections.ts';
import { isContactLine, parseContact } from './parseContact.ts';
import { parseLanguages, parseSkills } from './parseListSections.ts';
import {
  parseAwards,
  parseCertificates,
  parseProjects,
  parsePublications,
} from './parseTitledSections.ts';
import { splitSections, type Section } from './splitSections.ts';

const ITEM_PARSERS = {
  work: parseWork,
  education: parseEducation,
  skills: parseSkills,
  certificates: parseCertificates,
  projects: parseProjects,
  languages: parseLanguages,
  volunteer: parseVolunteer,
  awards: parseAwards,
  publications: parsePublications,
};

function listLines(sections: Section[], kind: Section['kind']): Line[] {
  return sections.filter(section => section.kind === kind).flatMap(section => section.lines);
}

export function parseLines(lines: Line[]): ParsedResume {
  const sections = splitSections(lines);
  // An "About" section can hold contact details.
  const aboutLines = listLines(sections, 'summary');
  const contact = parseContact([
    ...listLines(sections, 'contact'),
    ...aboutLines.filter(isContactLine),
  ]);
  const summaryTexts = aboutLines
    .filter(line => !isContactLine(line))
    .map(line => replaceTabs(line.text));
  const summary = [contact.basics.summary, ...summaryTexts].filter(Boolean).join('\n');
  const resume: JsonResume = { basics: { ...contact.basics, summary: summary || undefined } };
  const unplacedTexts: UnplacedText[] = contact.unplacedTexts.map(text => ({
    heading: '',
    text: replaceTabs(text),
  }));

  const resumeOrderScore = scoreResumeOrder(
    listLines(sections, 'work'),
    listLines(sections, 'education'),
  );
  for (const { kind, heading, lines: sectionLines } of sections) {
    const reportUnplaced = (text: string): void => {
      unplacedTexts.push({ heading: replaceTabs(heading), text: replaceTabs(text) });
    };
    if (kind === 'other') {
      for (const line of sectionLines) reportUnplaced(line.text);
    } else if (kind !== 'contact' && kind !== 'summary') {
      const items = ITEM_PARSERS[kind](sectionLines, { resumeOrderScore, reportUnplaced });
      resume[kind] = [...(resume[kind] ?? []), ...items];
    }
  }
  return { resume, unplacedTexts };
}
