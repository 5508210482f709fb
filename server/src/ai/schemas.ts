import * as v from 'valibot';
import { isStorableText } from '../database/isStorableText.ts';
import { Level, Timestamp } from '../http/schemas.ts';
import { removeContactDetails } from './contactDetails.ts';

export const MAX_BULLET_LENGTH = 200;
/** A bullet to improve may exceed `MAX_BULLET_LENGTH`, because its draft shortens it. */
const MAX_ORIGINAL_BULLET_LENGTH = 600;
export const MAX_SUMMARY_LENGTH = 600;
export const MAX_SECTION_LENGTH = 800;
export const MAX_STEP_LENGTH = 240;

/** Text that the user wrote. Parsing removes its contact details, so no later step can send them. */
function defineUserText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength), v.transform(removeContactDetails));
}

function defineDraftText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(1),
    v.maxLength(maxLength),
    // A draft is saved in a synced record.
    v.check(isStorableText, 'contains NUL or a lone surrogate'),
  );
}

const Name = defineUserText(120);
const Bullet = defineUserText(MAX_BULLET_LENGTH);
const SkillList = v.pipe(v.array(defineUserText(80)), v.maxLength(10));

/** An amount as the app shows it, such as `$135,000` or `CHF 120’000`. */
const FormattedAmount = v.pipe(
  v.string(),
  v.maxLength(40),
  v.regex(/^[^\d@+]{0,8}\d+([.,'’\s]\d+)*[^\d@]{0,8}$/),
);

export const SummaryFacts = v.pipe(
  v.object({
    currentSummary: defineUserText(1200),
    yearsOfExperience: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(70))),
    /** Newest first. */
    experience: v.pipe(
      v.array(
        v.object({ role: Name, org: Name, bullets: v.pipe(v.array(Bullet), v.maxLength(5)) }),
      ),
      v.maxLength(5),
    ),
    education: v.pipe(v.array(v.object({ degree: Name, org: Name })), v.maxLength(3)),
    certifications: v.pipe(v.array(Name), v.maxLength(5)),
    skills: v.pipe(v.array(defineUserText(80)), v.maxLength(20)),
  }),
  v.check(
    ({ experience, education }) =>
      experience.some(item => item.role !== '') || education.some(item => item.degree !== ''),
    'must contain an experience item with a role or an education item with a degree',
  ),
);
export type SummaryFacts = v.InferOutput<typeof SummaryFacts>;

export const BulletFacts = v.object({
  bullet: v.pipe(
    defineUserText(MAX_ORIGINAL_BULLET_LENGTH),
    v.check(text => text !== '', 'must contain text other than contact details'),
  ),
  role: Name,
  org: Name,
  /** The user's answer when asked for a number, such as `12 people`. */
  suppliedNumber: v.nullable(defineUserText(80)),
});
export type BulletFacts = v.InferOutput<typeof BulletFacts>;

const commonScriptEntries = {
  title: Name,
  level: Level,
  city: defineUserText(200),
  skills: SkillList,
  achievements: v.pipe(v.array(Bullet), v.maxLength(5)),
  anchor: FormattedAmount,
  market: v.object({
    p25: FormattedAmount,
    p50: FormattedAmount,
    p75: FormattedAmount,
    p90: FormattedAmount,
  }),
  competingOffer: v.nullable(v.object({ company: Name, base: FormattedAmount })),
};

/** Has no `currentPay`: parsing drops it, so the model cannot reveal it to a new employer. */
const OfferScriptFacts = v.object({
  purpose: v.literal('offer'),
  ...commonScriptEntries,
  company: Name,
  offerBase: FormattedAmount,
  isOfferAtOrAboveP75: v.boolean(),
});

const RaiseScriptFacts = v.object({
  purpose: v.literal('raise'),
  ...commonScriptEntries,
  currentPay: v.nullable(FormattedAmount),
});

export const ScriptFacts = v.variant('purpose', [OfferScriptFacts, RaiseScriptFacts]);
export type ScriptFacts = v.InferOutput<typeof ScriptFacts>;

export const GuidanceFacts = v.object({
  title: Name,
  level: Level,
  city: defineUserText(200),
  skills: SkillList,
  /** Skills of the occupation that the user does not list. */
  suggestedSkills: SkillList,
  nextTitle: Name,
  nextLevel: Level,
  targetPay: FormattedAmount,
  /** Null when pay is already above `targetPay`. */
  gap: v.nullable(FormattedAmount),
});
export type GuidanceFacts = v.InferOutput<typeof GuidanceFacts>;

export const SummaryDraft = v.strictObject({ text: defineDraftText(MAX_SUMMARY_LENGTH) });
export const BulletDraft = v.strictObject({ text: defineDraftText(MAX_BULLET_LENGTH) });
export type TextDraft = v.InferOutput<typeof BulletDraft>;

const Section = defineDraftText(MAX_SECTION_LENGTH);
export const ScriptDraft = v.strictObject({
  opener: Section,
  anchor: Section,
  justification: Section,
  pushback: Section,
  close: Section,
});
export type ScriptDraft = v.InferOutput<typeof ScriptDraft>;

export const GuidanceDraft = v.strictObject({
  steps: v.pipe(v.array(defineDraftText(MAX_STEP_LENGTH)), v.minLength(3), v.maxLength(5)),
});
export type GuidanceDraft = v.InferOutput<typeof GuidanceDraft>;

export const AiQuota = v.object({
  period: v.picklist(['month', 'day']),
  limit: v.number(),
  remaining: v.number(),
  resetsAt: Timestamp,
});
export type AiQuota = v.InferOutput<typeof AiQuota>;

export const namedAiSchemas = {
  AiQuota,
  SummaryFacts,
  SummaryDraft,
  BulletFacts,
  BulletDraft,
  OfferScriptFacts,
  RaiseScriptFacts,
  ScriptFacts,
  ScriptDraft,
  GuidanceFacts,
  GuidanceDraft,
};
