import * as v from 'valibot';
import { ApiError } from '../http/errors.ts';
import type { AiClient, Prompt } from './aiClient.ts';

export interface DraftDefinition<TFacts, TDraft> {
  prompt: Prompt<TDraft>;
  factsSchema: v.GenericSchema<unknown, TFacts>;
  normalizeDraft?: (draft: TDraft, facts: TFacts) => TDraft;
  /** Returns the reasons to refuse `draft`; none means that it can be delivered. */
  checkDraft: (draft: TDraft, facts: TFacts) => string[];
}

/** A reply that a second model call may correct. `problems` can quote user text, so it is never stored or logged. */
class RejectedReplyError extends ApiError {
  constructor(
    code: 'ai_reply_invalid' | 'ai_draft_refused',
    message: string,
    readonly problems: string[],
  ) {
    super(code, message);
  }
}

/** Calls the model, and once more if its reply is malformed or fails the fact check. */
export async function generateDraft<TFacts extends object, TDraft>(
  { prompt, normalizeDraft, checkDraft }: DraftDefinition<TFacts, TDraft>,
  facts: TFacts,
  client: AiClient,
  signal: AbortSignal,
): Promise<TDraft> {
  async function requestCheckedDraft(previousProblems: string[]): Promise<TDraft> {
    signal.throwIfAborted();
    const reply = await client.requestReply({ prompt, facts, previousProblems }, signal);
    const result = v.safeParse(prompt.replySchema, reply);
    if (!result.success) {
      const issues = result.issues.map(issue => `${v.getDotPath(issue) ?? ''}: ${issue.message}`);
      throw new RejectedReplyError('ai_reply_invalid', 'The reply violates its schema', issues);
    }
    const draft = normalizeDraft?.(result.output, facts) ?? result.output;
    const problems = checkDraft(draft, facts);
    if (problems.length > 0) {
      throw new RejectedReplyError('ai_draft_refused', 'The draft failed the fact check', problems);
    }
    return draft;
  }

  try {
    return await requestCheckedDraft([]);
  } catch (error) {
    if (error instanceof RejectedReplyError) return requestCheckedDraft(error.problems);
    if (error instanceof ApiError && error.code === 'ai_reply_invalid') {
      return requestCheckedDraft([error.message]);
    }
    throw error;
  }
}
