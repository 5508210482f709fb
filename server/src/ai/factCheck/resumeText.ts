import type { BulletFacts, SummaryFacts, TextDraft } from '../schemas.ts';
import { describeUnsupportedFact } from './describeUnsupportedFact.ts';
import { findUnsupportedNames } from './names.ts';
import { findUnsupportedNumbers } from './numbers.ts';

/** Returns one problem for each number, employer, credential or technology of `draft` that `sources` lack. */
export function checkResumeText(draft: string, sources: string[]): string[] {
  return [
    ...findUnsupportedNumbers(draft, sources).map(number => number.text),
    ...findUnsupportedNames(draft, sources),
  ].map(describeUnsupportedFact);
}

export function checkSummary({ text }: TextDraft, facts: SummaryFacts): string[] {
  return checkResumeText(text, [
    facts.currentSummary,
    facts.yearsOfExperience === null ? '' : `${facts.yearsOfExperience} years`,
    ...facts.experience.flatMap(({ role, org, bullets }) => [role, org, ...bullets]),
    ...facts.education.flatMap(({ degree, org }) => [degree, org]),
    facts.education.length > 0 ? 'graduate' : '',
    ...facts.certifications,
    facts.certifications.some(name => !/licen/i.test(name)) ? 'certified' : '',
    ...facts.skills,
  ]);
}

export function checkBullet({ text }: TextDraft, facts: BulletFacts): string[] {
  return checkResumeText(text, [facts.bullet, facts.role, facts.org, facts.suppliedNumber ?? '']);
}
