import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import { findText, getApiUrl } from './app';

interface AiSettings {
  behavior?: 'succeed' | 'hang' | 'fail' | 'invent';
  delayMs?: number;
  timeoutMs?: number;
}

/** Replaces the AI stand-in's settings for the account of `email` only. */
export const setAiBehavior = (email: string, settings: AiSettings = {}) =>
  axios.put(`${getApiUrl()}/dev/ai`, { email, delayMs: 0, ...settings });

export const getRemainingDraftCount = async (client: AxiosInstance): Promise<number> =>
  (await client.get('/ai/quota')).data.remaining;

/** Requests drafts over HTTP until the account has none left. */
export async function exhaustAiQuota({ email, client }: { email: string; client: AxiosInstance }) {
  await setAiBehavior(email);
  const facts = { bullet: 'Led team', role: 'Designer', org: 'Acme', suppliedNumber: null };
  const draftCount = await getRemainingDraftCount(client);
  await Promise.all(
    Array.from({ length: draftCount }, () =>
      client.post('/ai/bullet', { requestId: randomUUID(), facts }),
    ),
  );
}

export const findDraftingStatus = (page: Page) => findText(page, 'Drafting…');
