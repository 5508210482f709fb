import type { ApiClient } from './ApiClient';
import { ApiError } from './ApiError';
import type { ResumeImportRequest, ResumeImportResult } from './generated';
import { vResumeImportResult } from './generated/valibot.gen';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_CONTENT_LENGTH = Math.ceil(MAX_FILE_BYTES / 3) * 4;
/** Allows for uploading the largest file at 1 Mbit/s. */
const IMPORT_TIMEOUT_MS = 150_000;

/** Throws the server's error for an oversized file, so that the file need not be read or sent. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES)
    throw new ApiError('body_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
}

export async function importResume(
  api: ApiClient,
  data: ResumeImportRequest,
  signal: AbortSignal,
): Promise<ResumeImportResult> {
  if (data.content.length > MAX_CONTENT_LENGTH)
    throw new ApiError('body_too_large', `content exceeds ${MAX_CONTENT_LENGTH} characters`);
  return api.send({
    method: 'post',
    url: '/resume-imports',
    data,
    signal,
    timeout: IMPORT_TIMEOUT_MS,
    resultSchema: vResumeImportResult,
  });
}
