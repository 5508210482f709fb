import type { ApiClient } from './ApiClient';
import type { PullRecordsResponse, PushRecordResponse, SyncRecord } from './generated';
import { vPullRecordsResponse, vPushRecordResponse } from './generated/valibot.gen';

export function pushRecord(
  api: ApiClient,
  { type, id, data, updatedAt }: SyncRecord,
): Promise<PushRecordResponse> {
  return api.send({
    method: 'put',
    url: `/sync/${type}/${id}`,
    data: { data, updatedAt },
    resultSchema: vPushRecordResponse,
  });
}

export function pullRecords(api: ApiClient, since: number): Promise<PullRecordsResponse> {
  return api.send({
    method: 'get',
    url: '/sync',
    params: { since },
    resultSchema: vPullRecordsResponse,
  });
}
