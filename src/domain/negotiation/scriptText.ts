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

/** Splits the anchor section at each whole occurrence of the anchor, whichever kind of space it has. */
function splitAtAnchor({ sections, anchorText }: Script): string[] {
  const pattern = anchorText.replace(/[$.*+?^(){}|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return sections.anchor.split(new RegExp(`${pattern}(?![.,]?\\d)`));
}

export function isAnchorInText(script: Script): boolean {
  return splitAtAnchor(script).length > 1;
}

/**
 * Rewrites the amount in the anchor section only: elsewhere, an equal amount is a market figure.
 * The text stays unchanged when the user's edits removed or repeated the amount.
 */
export function changeAnchor(script: Script, anchorAmount: string, anchorText: string): Script {
  const parts = splitAtAnchor(script);
  const anchor = parts.length === 2 ? parts.join(anchorText) : script.sections.anchor;
  return { ...script, anchorAmount, anchorText, sections: { ...script.sections, anchor } };
}

/** Plain text with a heading above each section that has text. */
export function formatScript(
  { sections }: Script,
  getHeading: (name: SectionName) => string,
): string {
  return SECTION_NAMES.filter(name => sections[name].trim() !== '')
    .map(name => `${getHeading(name)}\n${sections[name].trim()}`)
    .join('\n\n');
}
