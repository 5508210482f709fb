import { act, screen } from '@testing-library/react-native';
import { createDeferred, createSignedInDevice } from '../../test/createTestDevice';
import { buildErrorResponse } from '../../test/httpStub';
import { renderApp } from '../../test/renderApp';
import { draftBullet } from '../api/aiApi';
import { RootStack } from '../navigation/RootStack';
import { useAiDraft } from './useAiDraft';

const facts = { bullet: 'Led team', role: 'Nurse', org: 'Acme', suppliedNumber: null };
const quota = { period: 'month', limit: 5, remaining: 4, resetsAt: '2027-02-01T06:00:00.000Z' };
const success = { data: { draft: { text: 'Led a team' }, quota } };

async function renderDraftHook(response) {
  const device = await createSignedInDevice();
  device.handlers['POST /ai'] = () => response;
  const hook = { current: null };
  const DraftScreen = () => {
    hook.current = useAiDraft(draftBullet);
    return null;
  };
  renderApp(device, <RootStack.Screen name="Privacy" component={DraftScreen} />, {
    name: 'Privacy',
  });
  return {
    device,
    hook,
    requestDraft: (requestFacts = facts) => act(() => hook.current.requestDraft(requestFacts)),
    countRequestIds: () =>
      new Set(device.requests.flatMap(({ body }) => body?.requestId ?? [])).size,
  };
}

test('a delivered draft updates the state and the quota', async () => {
  const { device, hook, requestDraft } = await renderDraftHook(success);
  await requestDraft();
  expect(hook.current.state).toEqual({ status: 'done', draft: success.data.draft, facts });
  expect(device.store.getState().aiQuota).toEqual(quota);
});

test('no request is sent while offline', async () => {
  const { device, hook, requestDraft } = await renderDraftHook(success);
  device.behaviors.network = 'offline';
  await requestDraft();
  expect(hook.current.state.status).toBe('offline');
  expect(device.requests).toEqual([]);
});

test.each([
  ['a failure reuses the request id', buildErrorResponse(504, 'ai_timeout'), facts, 1],
  ['a conflict takes a new id', buildErrorResponse(409, 'ai_request_conflict'), facts, 2],
  [
    'a change of facts takes a new id',
    buildErrorResponse(504, 'ai_timeout'),
    { ...facts, org: 'Other' },
    2,
  ],
  ['a delivered draft takes a new id', success, facts, 2],
])('the request after %s', async (_name, response, secondFacts, expectedIdCount) => {
  const { requestDraft, countRequestIds } = await renderDraftHook(response);
  await requestDraft();
  await requestDraft(secondFacts);
  expect(countRequestIds()).toBe(expectedIdCount);
});

test('a rate limit is a failure, not a used-up quota', async () => {
  const { hook, requestDraft } = await renderDraftHook(buildErrorResponse(429, 'rate_limited'));
  await requestDraft();
  expect(hook.current.state.status).toBe('failed');
});

test.each([
  ['a cancel', hook => act(() => hook.current.resetDraft())],
  ['an unmount', () => screen.unmount()],
])('a response after %s is ignored', async (_name, interruptRequest) => {
  const response = createDeferred();
  const { hook } = await renderDraftHook(response.promise);
  let result;
  await act(async () => void (result = hook.current.requestDraft(facts)));
  interruptRequest(hook);
  await act(async () => response.resolve(success));
  expect(await result).toBeNull();
});
