import { isAxiosError, isCancel } from 'axios';
import * as v from 'valibot';
import type { ErrorResponse } from './generated';
import { vErrorResponse } from './generated/valibot.gen';

export type ApiErrorCode =
  | ErrorResponse['error']['code']
  | 'offline'
  | 'timeout'
  | 'unreachable'
  | 'cancelled'
  | 'unexpected_response';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Omit<ErrorResponse['error'], 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the account that sent the request is no longer the one on this device. */
export function isAccountChangeError(error: unknown): boolean {
  return hasErrorCode(error, 'cancelled', 'account_deleted');
}

export function convertHttpError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('cancelled', 'The request was aborted');
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'unreachable', error.message);
  }
  // A reverse proxy sends this status with its own body.
  if (error.response.status === 413) return new ApiError('body_too_large', error.message);
  const body = v.safeParse(vErrorResponse, error.response.data);
  if (!body.success)
    return new ApiError(
      'unexpected_response',
      `HTTP ${error.response.status} has no known error body`,
    );
  const { code, message, ...details } = body.output.error;
  return new ApiError(code, message, details);
}
