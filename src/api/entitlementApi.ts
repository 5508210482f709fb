import type { ApiClient } from './ApiClient';
import type { Entitlement } from './generated';
import { vEntitlement } from './generated/valibot.gen';

export function getEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.send({ method: 'get', url: '/entitlement', resultSchema: vEntitlement });
}
