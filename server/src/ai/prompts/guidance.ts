import type { Prompt } from '../aiClient.ts';
import { GuidanceDraft, MAX_STEP_LENGTH } from '../schemas.ts';

export const guidancePrompt: Prompt<GuidanceDraft> = {
  kind: 'guidance',
  replySchema: GuidanceDraft,
  maxTokenCount: 600,
  instructions: `You are a career coach who knows this profession. Give 3 to 5 steps from title to nextTitle, in the order to take them.
- Each step is one action under ${MAX_STEP_LENGTH} characters that starts with a verb and can be ticked off. Do not number the steps.
- Be specific to the profession. Cover wider scope, one skill (prefer suggestedSkills), evidence of results and the promotion conversation.
- If gap is null, pay is already above targetPay: aim for the title and scope.
- State no pay figure or raise percentage except targetPay and gap, copied exactly. Promise no outcome.`,
};
