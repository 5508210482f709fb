import type { Resume } from '../../../api/generated';
import { joinTexts } from '../../text/joinTexts';
import { buildOutline, type OutlineEntry, type OutlineLine } from './buildOutline';

function renderLine({ label, text }: OutlineLine): string {
  return joinTexts([label, text], ': ');
}

function renderEntry(entry: OutlineEntry): string {
  return joinTexts(
    [
      entry.title,
      joinTexts([entry.organization, entry.location, entry.dates], ' | '),
      ...entry.lines.map(renderLine),
      ...entry.bullets.map(bullet => `• ${bullet}`),
      entry.url,
    ],
    '\n',
  );
}

/** For pasting into application forms. */
export function renderPlainText(resume: Resume): string {
  const { fullName, headline, contactRows, sections } = buildOutline(resume);
  const contactLines = contactRows.map(row => row.map(detail => detail.text).join(' | '));
  const sectionTexts = sections.map(({ heading, lines, entries }) =>
    joinTexts(
      [heading.toUpperCase(), ...lines.map(renderLine), entries.map(renderEntry).join('\n\n')],
      '\n',
    ),
  );
  return joinTexts(
    [joinTexts([fullName, headline, ...contactLines], '\n'), ...sectionTexts],
    '\n\n',
  );
}
