import { replaceTabs, type Line } from '../extract/line.ts';
import type { JsonResume, ParsedResume, UnplacedText } from '../schemas.ts';
import { parseContact } from './parseContact.ts';
import {
  parseAwards,
  parseCertificates,
  parseEducation,
  parseProjects,
  parsePublications,
  parseVolunteer,
  parseWork,
} from './parseEntrySections.ts';
import { parseLanguages, parseSkills } from './parseListSections.ts';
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
  const contact = parseContact(listLines(sections, 'contact'));
  const summaryTexts = listLines(sections, 'summary').map(line => replaceTabs(line.text));
  const summary = [contact.basics.summary, ...summaryTexts].filter(Boolean).join('\n');
  const resume: JsonResume = { basics: { ...contact.basics, summary: summary || undefined } };
  const unplacedTexts: UnplacedText[] = contact.unplacedTexts.map(text => ({ heading: '', text }));

  for (const { kind, heading, lines: sectionLines } of sections) {
    const reportUnplaced = (text: string): void => {
      unplacedTexts.push({ heading: replaceTabs(heading), text: replaceTabs(text) });
    };
    if (kind === 'other') {
      for (const line of sectionLines) reportUnplaced(line.text);
    } else if (kind !== 'contact' && kind !== 'summary') {
      const items = ITEM_PARSERS[kind](sectionLines, reportUnplaced);
      resume[kind] = [...(resume[kind] ?? []), ...items];
    }
  }
  return { resume, unplacedTexts };
}
