import type { Config } from '../config.ts';
import { unavailableAiClient, type AiClient } from './aiClient.ts';
import { createOpenAiClient } from './openAiClient.ts';

export interface AiDependencies {
  getAiClient: (userId: string) => AiClient;
}

function createAiClient({ AI_BASE_URL, AI_MODEL, AI_API_KEY }: Config): AiClient {
  if (!AI_BASE_URL) return unavailableAiClient;
  if (!AI_MODEL) throw new Error('Invalid configuration: AI_MODEL is required with AI_BASE_URL');
  return createOpenAiClient({ baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY });
}

export function createAiDependencies(config: Config): AiDependencies {
  const client = createAiClient(config);
  return { getAiClient: () => client };
}
