import type { Config } from '../config.ts';

export interface AiDependencies {
  aiBaseUrl: string | undefined;
}

export function createAiDependencies(config: Config): AiDependencies {
  return { aiBaseUrl: config.AI_BASE_URL };
}
