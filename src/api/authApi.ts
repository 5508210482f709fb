import type { ApiClient } from './ApiClient';
import { hasErrorCode } from './ApiError';
import type { RequestCodeData, User, VerifyCodeData, VerifyCodeResponse } from './generated';
import { vUser, vVerifyCodeResponse } from './generated/valibot.gen';

export function requestCode(api: ApiClient, data: RequestCodeData['body']): Promise<void> {
  return api.sendPublic({ method: 'post', url: '/auth/request-code', data });
}

export function verifyCode(
  api: ApiClient,
  data: VerifyCodeData['body'],
): Promise<VerifyCodeResponse> {
  return api.sendPublic({
    method: 'post',
    url: '/auth/verify',
    data,
    resultSchema: vVerifyCodeResponse,
  });
}

export function getAccount(api: ApiClient): Promise<User> {
  return api.send({ method: 'get', url: '/account', resultSchema: vUser });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.send({ method: 'post', url: '/auth/sign-out', timeout: 3000 });
}

/** Repeats the request once if its response is lost; the repeat rejects with `account_deleted` if the first arrived. */
export async function requestAccountDeletion(api: ApiClient): Promise<void> {
  const request = { method: 'delete', url: '/account' };
  try {
    await api.send(request);
  } catch (error) {
    if (!hasErrorCode(error, 'timeout', 'unreachable', 'unexpected_response')) throw error;
    await api.send(request);
  }
}
