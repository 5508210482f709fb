import * as v from 'valibot';
import { defineEndpoint, type Resource } from '../http/endpoint.ts';
import { RecordId, Timestamp } from '../http/schemas.ts';
import { namedRecordSchemas, schemaByRecordType, type RecordType } from './records/index.ts';
import { listRecordsSince } from './listRecords.ts';
import { upsertRecord } from './upsertRecord.ts';
import { RecordData, SyncRecord } from './schemas.ts';
import { validateRecordData } from './validateRecordData.ts';

const MAX_FUTURE_OFFSET_MS = 60_000;

const pushRecord = defineEndpoint({
  operationId: 'pushRecord',
  summary: 'Write or delete one record, and get the winning version',
  method: 'put',
  path: '/sync/{type}/{id}',
  access: 'user',
  params: v.object({
    type: v.picklist(Object.keys(schemaByRecordType) as RecordType[]),
    id: RecordId,
  }),
  body: v.object({ data: RecordData, updatedAt: Timestamp }),
  result: v.object({ record: SyncRecord, serverTime: Timestamp }),
  async handle({ caller, params, body }, { database, getCurrentTime }) {
    validateRecordData(params.type, body.data);
    const now = getCurrentTime();
    const updatedAt = new Date(
      Math.min(Date.parse(body.updatedAt), now.getTime() + MAX_FUTURE_OFFSET_MS),
    );
    const record = await upsertRecord(database, caller.userId, {
      ...params,
      data: body.data,
      updatedAt,
    });
    return { record, serverTime: now.toISOString() };
  },
});

const pullRecords = defineEndpoint({
  operationId: 'pullRecords',
  summary: 'List one page of the records that changed after the revision `since`',
  method: 'get',
  path: '/sync',
  access: 'user',
  query: v.object({
    since: v.pipe(v.optional(v.pipe(v.string(), v.regex(/^\d{1,9}$/)), '0'), v.transform(Number)),
  }),
  result: v.object({
    records: v.array(SyncRecord),
    cursor: v.number(),
    hasMore: v.boolean(),
    serverTime: Timestamp,
  }),
  async handle({ caller, query: { since } }, { database, getCurrentTime }) {
    const page = await listRecordsSince(database, caller.userId, since);
    return { ...page, serverTime: getCurrentTime().toISOString() };
  },
});

export const syncResource: Resource = {
  endpoints: [pushRecord, pullRecords],
  schemas: { SyncRecord, ...namedRecordSchemas },
};
