import type * as v from 'valibot';
import { ApiError } from '../http/errors.ts';

export const AI_TIMEOUT_MS = 30_000;

export type DraftKind = 'summary' | 'bullet' | 'script' | 'guidance';

export interface Prompt<TDraft = unknown> {
  kind: DraftKind;
  instructions: string;
  replySchema: v.GenericSchema<unknown, TDraft>;
  maxTokenCount: number;
}

export interface ModelRequest {
  prompt: Prompt;
  facts: object;
  /** Why the previous reply was rejected. Empty on the first model call. */
  previousProblems: string[];
}

export interface AiClient {
  /** The deadline for all model calls of one draft together. */
  timeoutMs: number;
  /** Resolves to unvalidated JSON. Rejects with `ai_unavailable` or `ai_reply_invalid`, and when `signal` aborts. */
  requestReply: (request: ModelRequest, signal: AbortSignal) => Promise<unknown>;
}

export const unavailableAiClient: AiClient = {
  timeoutMs: AI_TIMEOUT_MS,
  requestReply: () => Promise.reject(new ApiError('ai_unavailable', 'AI_BASE_URL is not set')),
};
