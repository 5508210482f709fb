import type { ApiClient } from './ApiClient';
import type { RequestCodeData, VerifyCodeData, VerifyCodeResponse } from './generated';
import { vVerifyCodeResponse } from './generated/valibot.gen';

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

export function revokeSession(api: ApiClient): Promise<void> {
  return api.send({ method: 'post', url: '/auth/sign-out', timeout: 3000 });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.send({ method: 'delete', url: '/account' });
}
