import { replaceTabs, type Line } from '../extract/line.ts';
import type { JsonResume } from '../schemas.ts';
import { PROFICIENCY_WORD } from './vocabulary.ts';

type Skills = NonNullable<JsonResume['skills']>;
type Languages = NonNullable<JsonResume['languages']>;

/** Keeps `Excel (pivot tables, macros)` in one piece. */
function splitList(text: string): string[] {
  return text
    .split(/(?:[,;|·•●▪]|\t)(?![^(]{0,200}\))/)
    .map(item => item.trim())
    .filter(item => /[\p{L}\d]/u.test(item));
}

function splitLabel(text: string): [label: string | undefined, content: string] {
  const [, label, content = text] = /^([^:]{1,60}):(?:\s+|$)(.*)$/.exec(text) ?? [];
  return [label && replaceTabs(label), content];
}

function createSkillGroup(label: string, keywords: string[]): Skills[number] {
  const [, name = label, level] = /^(.+) \((.+)\)$/.exec(label) ?? [];
  const [keyword = ''] = keywords;
  const isLevelOnly = keywords.length === 1 && PROFICIENCY_WORD.exec(keyword)?.[0] === keyword;
  return isLevelOnly ? { name: label, level: keyword, keywords: [] } : { name, level, keywords };
}

export function parseSkills(lines: Line[]): Skills {
  const groups: Skills = [];
  let openGroup: Skills[number] | undefined;
  for (const [index, line] of lines.entries()) {
    const [label, content] = splitLabel(line.text);
    const keywords = splitList(content);
    const next = lines[index + 1];
    const isSubheading = line.isBold && next?.isBold === false && keywords.length === 1;
    if (label ?? isSubheading) {
      const group = label ? createSkillGroup(label, keywords) : createSkillGroup(content, []);
      groups.push(group);
      openGroup = label && content ? undefined : group;
    } else if (openGroup) {
      openGroup.keywords?.push(...keywords);
    } else {
      openGroup = { keywords };
      groups.push(openGroup);
    }
  }
  return groups;
}

export function parseLanguages(lines: Line[]): Languages {
  const languages: Languages = [];
  const items = lines.flatMap(({ text }) =>
    /^[^:,]+:[^:]+$/.test(text) ? [text] : splitList(text),
  );
  for (const item of items.map(replaceTabs)) {
    const [, language = item, fluency] = /^(.+?)(?:: | [-–—] | \((?=.*\)$))(.+)$/.exec(item) ?? [];
    const previous = languages.at(-1);
    if (previous && !previous.fluency && PROFICIENCY_WORD.exec(item)?.index === 0)
      previous.fluency = item;
    else languages.push({ language, fluency: fluency?.replace(/^([^(]*)\)$/, '$1') });
  }
  return languages;
}
