import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import * as v from 'valibot';
import { AI_TIMEOUT_MS, type AiClient } from '../../src/ai/aiClient.ts';
import { ApiError } from '../../src/http/errors.ts';
import { buildCannedDraft, buildInventedDraft } from './cannedDrafts.ts';

const DurationMs = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(AI_TIMEOUT_MS));

export const FakeAiSettings = v.object({
  behavior: v.optional(v.picklist(['succeed', 'hang', 'fail', 'invent']), 'succeed'),
  delayMs: v.optional(DurationMs, 600),
  timeoutMs: v.optional(DurationMs, AI_TIMEOUT_MS),
});
export type FakeAiSettings = v.InferOutput<typeof FakeAiSettings>;

export function createFakeAiClient({ behavior, delayMs, timeoutMs }: FakeAiSettings): AiClient {
  return {
    timeoutMs,
    requestReply: async ({ prompt, facts }, signal) => {
      await setTimeout(delayMs, undefined, { signal });
      switch (behavior) {
        case 'succeed':
          return buildCannedDraft(prompt.kind, facts);
        case 'invent':
          return buildInventedDraft(prompt.kind, facts);
        case 'fail':
          throw new ApiError('ai_unavailable', 'The fake AI client is set to fail');
        case 'hang':
          await once(signal, 'abort');
          throw signal.reason;
      }
    },
  };
}
