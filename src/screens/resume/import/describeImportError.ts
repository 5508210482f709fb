import type { TFunction } from 'i18next';
import { ApiError } from '../../../api/ApiError';
import { describeError } from '../../../i18n/describeError';

/** An error that is not an `ApiError` comes from picking or reading the file. */
export function describeImportError(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t('resume.import.errors.unreadable');
  switch (error.code) {
    case 'body_too_large':
    case 'file_unsupported':
    case 'file_legacy_word':
    case 'file_corrupt':
    case 'file_encrypted':
    case 'file_without_text':
    case 'file_too_many_pages':
    case 'file_too_complex':
    case 'import_busy':
      return t(`resume.import.errors.${error.code}`);
    default:
      return describeError(error, t);
  }
}

/** False when the cause is the file itself, so that sending it again cannot help. */
export function isRetryable(error: unknown): boolean {
  return (
    error instanceof ApiError && error.code !== 'body_too_large' && !error.code.startsWith('file_')
  );
}
