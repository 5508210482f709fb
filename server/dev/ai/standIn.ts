import express, { Router } from 'express';
import * as v from 'valibot';
import type { AiDependencies } from '../../src/ai/dependencies.ts';
import type { Database } from '../../src/database/openDatabase.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { ApiError, handleError } from '../../src/http/errors.ts';
import { parseInput } from '../../src/http/parseInput.ts';
import { createFakeAiClient, FakeAiSettings } from './fakeAiClient.ts';

const SettingsRequest = v.object({ ...FakeAiSettings.entries, email: v.optional(v.string()) });

async function findUserId(email: string, database: Database): Promise<string> {
  const user = await database.users.findOne({ where: { email } });
  if (!user) throw new ApiError('not_found', `No account has the email ${email}`);
  return user.id;
}

/** The AI dependencies of the dev server, and the endpoints under `/dev/ai` that control them. */
export function createAiStandIn({ config, database, getAiClient }: Dependencies): {
  dependencies: AiDependencies;
  controlRouter: Router;
} {
  let globalSettings = v.getDefaults(FakeAiSettings) as FakeAiSettings;
  const settingsByUserId = new Map<string, FakeAiSettings>();

  const fakeDependencies: AiDependencies = {
    getAiClient: userId => createFakeAiClient(settingsByUserId.get(userId) ?? globalSettings),
  };

  const controlRouter = Router()
    .get('/', (_request, response) => {
      response.json(globalSettings);
    })
    .put('/', express.json(), async (request, response) => {
      const { email, ...settings } = parseInput(SettingsRequest, request.body);
      if (email === undefined) globalSettings = settings;
      else settingsByUserId.set(await findUserId(email, database), settings);
      response.status(204).end();
    })
    .use(handleError);

  return {
    dependencies: config.AI_BASE_URL ? { getAiClient } : fakeDependencies,
    controlRouter,
  };
}
