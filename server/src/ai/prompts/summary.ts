import type { Prompt } from '../aiClient.ts';
import { MAX_SUMMARY_LENGTH, SummaryDraft, type TextDraft } from '../schemas.ts';

export const summaryPrompt: Prompt<TextDraft> = {
  kind: 'summary',
  replySchema: SummaryDraft,
  maxTokenCount: 400,
  instructions: `You are a senior resume writer. Write the summary at the top of this resume.
- Two to four sentences, under ${MAX_SUMMARY_LENGTH} characters, without "I" or a name.
- Open with the newest role, and yearsOfExperience if it is given. Follow with the one or two strongest results, then the most relevant skills.
- Use only the facts. Add no number, employer, credential or technology, and calculate nothing.
- Spell names, skills and figures as the facts do. Leave out praise such as "passionate" or "results-driven".`,
};
