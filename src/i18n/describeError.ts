import type { TFunction } from 'i18next';
import { ApiError, type ApiErrorCode } from '../api/ApiError';

export function describeErrorCode(code: ApiErrorCode | 'unknown', t: TFunction): string {
  switch (code) {
    case 'offline':
    case 'timeout':
    case 'code_incorrect':
    case 'code_expired':
    case 'code_attempts_exceeded':
    case 'mail_unavailable':
    case 'session_expired':
    case 'rate_limited':
      return t(`common.errors.${code}`);
    case 'ai_timeout':
    case 'ai_unavailable':
    case 'ai_reply_invalid':
    case 'ai_draft_refused':
      return t(`ai.errors.${code}`);
    case 'unreachable':
    case 'unexpected_response':
    case 'database_unavailable':
      return t('common.errors.unreachable');
    default:
      return t('common.errors.unknown');
  }
}

/** The user-visible text for any thrown value. */
export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return describeErrorCode('unknown', t);
  const { retryAfterSeconds } = error.details;
  if (error.code === 'rate_limited' && retryAfterSeconds) {
    return t('common.errors.retryAfter', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return describeErrorCode(error.code, t);
}
