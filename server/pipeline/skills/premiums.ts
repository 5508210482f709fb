import { groupBy } from '../groupBy.ts';
import type { Respondent } from '../sources/stackOverflowSkills.ts';
import { fitPayQuantile } from './payModel.ts';
import { buildNormalEquations, fitNonNegative, type Observation } from './regression.ts';

/** The app's limits on the skills of one estimate. */
const MAX_SKILL_COUNT = 10;
const MAX_PREMIUM_PERCENT = 15;

const MIN_RESPONDENTS_PER_SKILL = 200;
const PRIOR_COUNT = 100;
const EXPERIENCE_BAND_STARTS = [2, 3, 4, 6, 8, 11, 15, 20, 25];
/** Log residuals are clipped to this, so that a few extreme salaries cannot make a premium. */
const MAX_RESIDUAL = 0.6;
/**
 * A market median already contains the average respondent's skills and premiums are never negative,
 * so their mean is an upward bias. Near the median, 1% moves calibration by about 1.2 points.
 */
const MAX_MEAN_PREMIUM_PERCENT = 2.5;
/** Absorbs what the shrinkage of one skill leaves in the residuals of the skills held with it. */
const MIN_THRESHOLD = 0.01;
const THRESHOLD_STEP = 0.0025;

/** Percent by skill name. */
export type Premiums = Record<string, number>;

/** Adds the premiums of the first ten `skills`, as the app does. */
export function sumPremiums(premiums: Premiums, skills: string[]): number {
  const total = skills
    .slice(0, MAX_SKILL_COUNT)
    .reduce((sum, skill) => sum + (premiums[skill] ?? 0), 0);
  return Math.min(total, MAX_PREMIUM_PERCENT);
}

export function sumBestPremiums(premiums: Premiums, skills: string[]): number {
  return sumPremiums(
    premiums,
    skills.toSorted((left, right) => (premiums[right] ?? 0) - (premiums[left] ?? 0)),
  );
}

function listExperienceFeatures({ experienceYears, isManager }: Respondent): string[] {
  const band = EXPERIENCE_BAND_STARTS.filter(start => experienceYears >= start).length;
  return [`experience:${band}`, `manager:${isManager}`];
}

/** Pairs each respondent's ten skills with the log pay that country, role and experience do not explain. */
function listResiduals(respondents: Respondent[]): Observation[] {
  const predictMedian = fitPayQuantile(respondents, listExperienceFeatures, 0.5);
  const mentions = groupBy(
    respondents.flatMap(({ skills }) => skills),
    skill => skill,
  );
  return respondents.map(respondent => {
    const residual = Math.log(respondent.pay / predictMedian(respondent));
    return {
      features: respondent.skills
        .slice(0, MAX_SKILL_COUNT)
        .filter(skill => (mentions.get(skill)?.length ?? 0) >= MIN_RESPONDENTS_PER_SKILL),
      target: Math.max(-MAX_RESIDUAL, Math.min(residual, MAX_RESIDUAL)),
    };
  });
}

/** Shrinks until the mean premium is within its limit even if all respondents enter their best-paid skills. */
export function fitPremiums(respondents: Respondent[]): Premiums {
  const equations = buildNormalEquations(listResiduals(respondents));
  for (let threshold = MIN_THRESHOLD; ; threshold += THRESHOLD_STEP) {
    const premiums = Object.fromEntries(
      [...fitNonNegative(equations, { threshold, priorCount: PRIOR_COUNT })]
        .map(([skill, coefficient]) => [skill, Math.round(1000 * coefficient) / 10] as const)
        .filter(([, percent]) => percent > 0),
    );
    const total = respondents.reduce(
      (sum, { skills }) => sum + sumBestPremiums(premiums, skills),
      0,
    );
    if (total <= MAX_MEAN_PREMIUM_PERCENT * respondents.length) return premiums;
  }
}
