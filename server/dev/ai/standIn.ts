import { Router } from 'express';
import { createAiDependencies, type AiDependencies } from '../../src/ai/dependencies.ts';
import type { Config } from '../../src/config.ts';

/** The AI dependencies of the dev server, and the endpoints under `/dev/ai` that control them. */
export function createAiStandIn(config: Config): {
  dependencies: AiDependencies;
  controlRouter: Router;
} {
  return { dependencies: createAiDependencies(config), controlRouter: Router() };
}
