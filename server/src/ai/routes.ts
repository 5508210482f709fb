import * as v from 'valibot';
import { defineEndpoint, type Endpoint, type Resource } from '../http/endpoint.ts';
import { RecordId } from '../http/schemas.ts';
import { deliverDraft } from './deliverDraft.ts';
import { checkGuidance } from './factCheck/guidance.ts';
import { checkBullet, checkSummary } from './factCheck/resumeText.ts';
import { checkScript, restoreAnchorSpacing } from './factCheck/script.ts';
import type { DraftDefinition } from './generateDraft.ts';
import { bulletPrompt } from './prompts/bullet.ts';
import { guidancePrompt } from './prompts/guidance.ts';
import { scriptPrompt } from './prompts/script.ts';
import { summaryPrompt } from './prompts/summary.ts';
import { findQuota } from './quota.ts';
import {
  AiQuota,
  BulletFacts,
  GuidanceFacts,
  namedAiSchemas,
  ScriptFacts,
  SummaryFacts,
} from './schemas.ts';

const MAX_BODY_BYTES = 64 * 1024;

function defineDraftEndpoint<TFacts extends object, TDraft>(
  definition: DraftDefinition<TFacts, TDraft> & Pick<Endpoint, 'operationId' | 'summary'>,
): Endpoint {
  return defineEndpoint({
    operationId: definition.operationId,
    summary: definition.summary,
    method: 'post',
    path: `/ai/${definition.prompt.kind}`,
    access: 'user',
    maxBodyBytes: MAX_BODY_BYTES,
    body: v.object({ requestId: RecordId, facts: definition.factsSchema }),
    result: v.object({ draft: definition.prompt.replySchema, quota: AiQuota }),
    handle: async ({ caller: { userId }, body, response }, dependencies) => {
      const draft = await deliverDraft(definition, { userId, ...body, response }, dependencies);
      return { draft, quota: await findQuota(userId, dependencies) };
    },
  });
}

const draftSummary = defineDraftEndpoint({
  operationId: 'draftSummary',
  summary: 'Draft a resume summary',
  prompt: summaryPrompt,
  factsSchema: SummaryFacts,
  checkDraft: checkSummary,
});

const draftBullet = defineDraftEndpoint({
  operationId: 'draftBullet',
  summary: 'Draft an improved resume bullet',
  prompt: bulletPrompt,
  factsSchema: BulletFacts,
  checkDraft: checkBullet,
});

const draftScript = defineDraftEndpoint({
  operationId: 'draftScript',
  summary: 'Draft a negotiation script for an offer or a raise',
  prompt: scriptPrompt,
  factsSchema: ScriptFacts,
  normalizeDraft: restoreAnchorSpacing,
  checkDraft: checkScript,
});

const draftGuidance = defineDraftEndpoint({
  operationId: 'draftGuidance',
  summary: 'Draft the steps to the next pay tier',
  prompt: guidancePrompt,
  factsSchema: GuidanceFacts,
  checkDraft: checkGuidance,
});

const getAiQuota = defineEndpoint({
  operationId: 'getAiQuota',
  summary: 'Get the draft quota of the calling user',
  method: 'get',
  path: '/ai/quota',
  access: 'user',
  result: AiQuota,
  handle: ({ caller }, dependencies) => findQuota(caller.userId, dependencies),
});

export const aiResource: Resource = {
  endpoints: [draftSummary, draftBullet, draftScript, draftGuidance, getAiQuota],
  schemas: namedAiSchemas,
};
