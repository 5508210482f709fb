import { isStorableText } from '../database/isStorableText.ts';
import { ApiError } from '../http/errors.ts';
import { parseInput } from '../http/parseInput.ts';
import { schemaByRecordType, type RecordType } from './records/index.ts';

const MAX_NESTING_DEPTH = 16;

function assertStorable(value: unknown, field: string, depth: number): void {
  if (typeof value === 'string' && !isStorableText(value)) {
    throw new ApiError('invalid_request', `${field}: contains NUL or a lone surrogate`, { field });
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_NESTING_DEPTH) {
    throw new ApiError(
      'invalid_request',
      `${field}: is nested deeper than ${MAX_NESTING_DEPTH} levels`,
      { field },
    );
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(key, field, depth);
    assertStorable(child, `${field}.${key}`, depth + 1);
  }
}

/** Validates without transforming: fields that a newer app added are stored as sent. */
export function validateRecordData(type: RecordType, data: Record<string, unknown> | null): void {
  if (data === null && type !== 'estimateUsage') return;
  parseInput<unknown>(schemaByRecordType[type], data, 'data');
  assertStorable(data, 'data', 0);
}
