import type { Script } from '../../api/generated';

export type SectionName = keyof Script['sections'];

/** In speaking order. */
export const SECTION_NAMES: readonly SectionName[] = [
  'opener',
  'anchor',
  'justification',
  'pushback',
  'close',
];

/** Below the record's limit of 2,000, which leaves room for a longer anchor. */
export const MAX_SECTION_LENGTH = 1500;

/** Plain text with a heading above each section that has text. */
export function formatScript(
  { sections }: Script,
  getHeading: (name: SectionName) => string,
): string {
  return SECTION_NAMES.filter(name => sections[name].trim() !== '')
    .map(name => `${getHeading(name)}\n${sections[name].trim()}`)
    .join('\n\n');
}
