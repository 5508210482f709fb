import axios, { type AxiosInstance } from 'axios';
import type { PullRecordsResponse, VerifyCodeResponse } from '../src/api/generated';
import type { DataByRecordType, RecordType } from '../src/redux/records/recordTypes';

export interface InboxMessage {
  to: string;
  code: string;
}

export type SeedRecord = {
  [TType in RecordType]: { type: TType; id: string; data: DataByRecordType[TType] };
}[RecordType];

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export async function readLatestCode(apiUrl: string, email: string): Promise<string> {
  const { data: messages } = await axios.get<InboxMessage[]>(`${apiUrl}/dev/inbox`, {
    params: { to: email },
  });
  if (!messages[0]) throw new Error(`The inbox has no message for ${email}`);
  return messages[0].code;
}

/** Signs in as the app does, and returns an HTTP client that sends the access token. */
export async function signInOverHttp(apiUrl: string, email: string): Promise<AxiosInstance> {
  await axios.post(`${apiUrl}/auth/request-code`, { email });
  const code = await readLatestCode(apiUrl, email);
  const { data } = await axios.post<VerifyCodeResponse>(`${apiUrl}/auth/verify`, { email, code });
  return axios.create({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${data.tokens.accessToken}` },
  });
}

/** Creates the account if needed. An account that already has records keeps them unchanged. */
export async function seedAccount(
  apiUrl: string,
  { email, records, isPro = false }: { email: string; records: SeedRecord[]; isPro?: boolean },
): Promise<AxiosInstance> {
  const client = await signInOverHttp(apiUrl, email);
  if (isPro)
    await client.post('/dev/grant-pro', {
      email,
      expiresAt: new Date(Date.now() + YEAR_MS).toISOString(),
    });
  const { data: page } = await client.get<PullRecordsResponse>('/sync');
  if (page.records.length > 0) return client;
  for (const { type, id, data } of records) {
    await client.put(`/sync/${type}/${id}`, { data, updatedAt: new Date().toISOString() });
  }
  return client;
}
