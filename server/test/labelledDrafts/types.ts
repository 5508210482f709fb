import type { BulletFacts, SummaryFacts } from '../../src/ai/schemas.ts';

export type DraftLabel = 'faithful' | 'number' | 'employer' | 'credential' | 'technology';

/** Drafts of one request. A model wrote and labelled them, and the resumes are fictional. */
export type DraftGroup = { drafts: [DraftLabel, string][] } & (
  { summary: SummaryFacts } | { bullet: BulletFacts }
);

export function buildBullet(role: string, bullet: string, suppliedNumber?: string): BulletFacts {
  return { role, org: '', bullet, suppliedNumber: suppliedNumber ?? null };
}
