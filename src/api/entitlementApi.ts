import type { ApiClient } from './ApiClient';
import type { Entitlement } from './generated';
import { vEntitlement } from './generated/valibot.gen';

export function getEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.send({ method: 'get', url: '/entitlement', resultSchema: vEntitlement });
}

export function submitReceipt(api: ApiClient, receipt: string): Promise<Entitlement> {
  return api.send({
    method: 'post',
    url: '/entitlement/receipts',
    data: { receipt },
    resultSchema: vEntitlement,
  });
}
