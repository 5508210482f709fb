import { expect, it, vi } from 'vitest';
import { generateDraft } from './generateDraft.ts';
import { bulletPrompt } from './prompts/bullet.ts';

it('makes no model call when the signal has already aborted', async () => {
  const client = { requestReply: vi.fn() };
  const signal = AbortSignal.abort(new Error('Deadline'));
  const draft = generateDraft({ prompt: bulletPrompt }, {}, client, signal);
  await expect(draft).rejects.toThrow('Deadline');
  expect(client.requestReply).not.toHaveBeenCalled();
});
