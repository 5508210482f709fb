import type { BulletFacts, Resume, ResumeItem, SummaryFacts } from '../../../api/generated';
import { vBulletFacts, vSummaryFacts } from '../../../api/generated/valibot.gen';
import { joinTexts } from '../../text/joinTexts';
import { countYearsWorked, sortNewestFirst } from '../dates';
import { isBlank, isItemEmpty } from '../sections';
import { listSkills } from '../skills';

const summaryEntries = vSummaryFacts.entries;
const jobEntries = summaryEntries.experience.pipe[0].item.entries;

/** The bounds that the request schemas declare. */
export const FACT_LIMITS = {
  nameLength: vBulletFacts.entries.role.pipe[1].requirement,
  improvedBulletLength: vBulletFacts.entries.bullet.pipe[1].requirement,
  numberLength: vBulletFacts.entries.suppliedNumber.wrapped.pipe[1].requirement,
  summaryLength: summaryEntries.currentSummary.pipe[1].requirement,
  yearCount: summaryEntries.yearsOfExperience.wrapped.pipe[3].requirement,
  jobCount: summaryEntries.experience.pipe[1].requirement,
  bulletCount: jobEntries.bullets.pipe[1].requirement,
  bulletLength: jobEntries.bullets.pipe[0].item.pipe[1].requirement,
  degreeCount: summaryEntries.education.pipe[1].requirement,
  certificationCount: summaryEntries.certifications.pipe[1].requirement,
  skillCount: summaryEntries.skills.pipe[1].requirement,
  skillLength: summaryEntries.skills.pipe[0].item.pipe[1].requirement,
} as const;

/** Cuts between words, so that `1200` never becomes `12`. */
function truncateText(text: string, maxLength: number): string {
  const trimmed = text.trim();
  if (trimmed.length <= maxLength) return trimmed;
  return trimmed.slice(0, Math.max(trimmed.lastIndexOf(' ', maxLength), 0));
}

function truncateList(texts: string[], maxCount: number, maxLength: number): string[] {
  return texts
    .map(text => truncateText(text, maxLength))
    .filter(Boolean)
    .slice(0, maxCount);
}

function truncateName(name: string): string {
  return truncateText(name, FACT_LIMITS.nameLength);
}

function listNewestItems(items: ResumeItem[], maxCount: number): ResumeItem[] {
  return sortNewestFirst(items.filter(item => !isItemEmpty(item))).slice(0, maxCount);
}

/** Null when the resume has neither a job title nor a degree to write from. */
export function buildSummaryFacts(resume: Resume, now: Date): SummaryFacts | null {
  const experience = listNewestItems(resume.experience, FACT_LIMITS.jobCount).map(job => ({
    role: truncateName(job.title),
    org: truncateName(job.organization),
    bullets: truncateList(
      job.bullets.map(bullet => bullet.text),
      FACT_LIMITS.bulletCount,
      FACT_LIMITS.bulletLength,
    ),
  }));
  const education = listNewestItems(resume.education, FACT_LIMITS.degreeCount).map(item => ({
    degree: truncateName(joinTexts([item.title, item.fieldOfStudy], ', ')),
    org: truncateName(item.organization),
  }));
  if (experience.every(job => isBlank(job.role)) && education.every(item => isBlank(item.degree)))
    return null;

  const yearCount = countYearsWorked(resume.experience, now);
  return {
    currentSummary: truncateText(resume.summary, FACT_LIMITS.summaryLength),
    yearsOfExperience: yearCount >= 1 && yearCount <= FACT_LIMITS.yearCount ? yearCount : null,
    experience,
    education,
    certifications: truncateList(
      resume.certifications.map(item => item.title),
      FACT_LIMITS.certificationCount,
      FACT_LIMITS.nameLength,
    ),
    skills: truncateList(listSkills(resume), FACT_LIMITS.skillCount, FACT_LIMITS.skillLength),
  };
}

/** Never cuts `bullet`, because the draft replaces all of it. */
export function buildBulletFacts(
  { title, organization }: Pick<ResumeItem, 'title' | 'organization'>,
  bullet: string,
  suppliedNumber: string,
): BulletFacts {
  return {
    bullet,
    role: truncateName(title),
    org: truncateName(organization),
    suppliedNumber: suppliedNumber.trim() || null,
  };
}
