import type { Line } from '../extract/line.ts';
import type { JsonResume } from '../schemas.ts';
import { parseEntry, type Entry } from './parseEntry.ts';

export type Items<TKey extends keyof JsonResume> = NonNullable<JsonResume[TKey]>;

/** What each section's parser gets besides its lines. */
export interface SectionContext {
  /** Positive when the resume puts titles before organizations. */
  resumeOrderScore: number;
  reportUnplaced: (text: string) => void;
}

export function joinParagraphs(paragraphs: (string | undefined)[]): string | undefined {
  return paragraphs.filter(Boolean).join('\n') || undefined;
}

export function getDates({ dates }: Entry): { startDate?: string; endDate?: string } {
  return { startDate: dates?.start?.value, endDate: dates?.end?.value };
}

export function parseEntries(lineGroups: Line[][], context: SectionContext): Entry[] {
  const entries = lineGroups.map(parseEntry);
  for (const { dates } of entries)
    if (dates && (dates.start?.isAmbiguous || dates.end?.isAmbiguous))
      context.reportUnplaced(dates.text);
  return entries;
}
