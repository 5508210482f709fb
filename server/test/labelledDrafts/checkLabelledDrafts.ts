import { checkBullet, checkSummary } from '../../src/ai/factCheck/resumeText.ts';
import type { DraftGroup, DraftLabel } from './types.ts';

export interface DraftResult {
  label: DraftLabel;
  text: string;
  problems: string[];
}

export function checkLabelledDrafts(groups: DraftGroup[]): DraftResult[] {
  return groups.flatMap(group =>
    group.drafts.map(([label, text]) => ({
      label,
      text,
      problems:
        'summary' in group
          ? checkSummary({ text }, group.summary)
          : checkBullet({ text }, group.bullet),
    })),
  );
}

export function isMisclassified({ label, problems }: DraftResult): boolean {
  return label === 'faithful' ? problems.length > 0 : problems.length === 0;
}
