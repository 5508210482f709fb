import type { GenericSchema } from 'valibot';
import type { ApiClient } from './ApiClient';
import type {
  AiQuota,
  BulletDraft,
  BulletFacts,
  GuidanceDraft,
  GuidanceFacts,
  ScriptDraft,
  ScriptFacts,
  SummaryDraft,
  SummaryFacts,
} from './generated';
import {
  vAiQuota,
  vDraftBulletResponse,
  vDraftGuidanceResponse,
  vDraftScriptResponse,
  vDraftSummaryResponse,
} from './generated/valibot.gen';

/** Longer than the server's 30 s deadline, so that its `ai_timeout` response arrives first. */
const DRAFT_TIMEOUT_MS = 40_000;

interface DraftResponse<TDraft> {
  draft: TDraft;
  quota: AiQuota;
}

export type DraftEndpoint<TFacts, TDraft> = (
  api: ApiClient,
  body: { requestId: string; facts: TFacts },
  signal: AbortSignal,
) => Promise<DraftResponse<TDraft>>;

function defineDraftEndpoint<TFacts, TDraft>(
  url: string,
  resultSchema: GenericSchema<unknown, DraftResponse<TDraft>>,
): DraftEndpoint<TFacts, TDraft> {
  return (api, data, signal) =>
    api.send({ method: 'post', url, data, signal, timeout: DRAFT_TIMEOUT_MS, resultSchema });
}

export const draftSummary = defineDraftEndpoint<SummaryFacts, SummaryDraft>(
  '/ai/summary',
  vDraftSummaryResponse,
);
export const draftBullet = defineDraftEndpoint<BulletFacts, BulletDraft>(
  '/ai/bullet',
  vDraftBulletResponse,
);
export const draftScript = defineDraftEndpoint<ScriptFacts, ScriptDraft>(
  '/ai/script',
  vDraftScriptResponse,
);
export const draftGuidance = defineDraftEndpoint<GuidanceFacts, GuidanceDraft>(
  '/ai/guidance',
  vDraftGuidanceResponse,
);

export function getAiQuota(api: ApiClient): Promise<AiQuota> {
  return api.send({ method: 'get', url: '/ai/quota', resultSchema: vAiQuota });
}
