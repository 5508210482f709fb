import type { NextFunction, Request, Response } from 'express';
import { ConnectionError } from 'sequelize';
import * as v from 'valibot';

const STATUS_BY_CODE = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  receipt_invalid: 400,
  token_invalid: 401,
  session_expired: 401,
  account_deleted: 401,
  account_lost: 401,
  not_found: 404,
  record_limit_exceeded: 409,
  receipt_already_claimed: 409,
  ai_request_conflict: 409,
  body_too_large: 413,
  file_unsupported: 422,
  file_legacy_word: 422,
  file_corrupt: 422,
  file_encrypted: 422,
  file_without_text: 422,
  file_too_many_pages: 422,
  file_too_complex: 422,
  rate_limited: 429,
  ai_quota_exceeded: 429,
  internal_error: 500,
  ai_reply_invalid: 502,
  ai_draft_refused: 502,
  ai_unavailable: 503,
  import_busy: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
  ai_timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const ErrorResponse = v.object({
  error: v.object({
    code: v.picklist(Object.keys(STATUS_BY_CODE) as ErrorCode[]),
    message: v.string(),
    field: v.optional(v.string()),
    retryAfterSeconds: v.optional(v.number()),
    wasDatabaseRestored: v.optional(v.boolean()),
  }),
});

type ErrorDetails = Omit<v.InferOutput<typeof ErrorResponse>['error'], 'code' | 'message'>;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ConnectionError) {
    return new ApiError('database_unavailable', 'The database connection failed');
  }
  // Express and its body parser report client errors through `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413)
    return new ApiError('body_too_large', 'The request body exceeds the size limit');
  if (status < 500)
    return new ApiError('invalid_request', 'The request URL or body cannot be decoded');
  return new ApiError('internal_error', 'The request failed on the server');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { code, message, details } = convertToApiError(error);
  const status = STATUS_BY_CODE[code];
  if (status >= 500) request.log.error({ err: error, code }, 'request failed');
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ error: { code, message, ...details } });
}
