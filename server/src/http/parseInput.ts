import * as v from 'valibot';
import { ApiError } from './errors.ts';

/** Throws `invalid_request` with the dot path of the first invalid field. */
export function parseInput<TOutput>(
  schema: v.GenericSchema<unknown, TOutput>,
  input: unknown,
  pathPrefix?: string,
): TOutput {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = [pathPrefix, v.getDotPath(issue)].filter(Boolean).join('.') || 'body';
  const reason = issue.input === undefined ? 'is required' : issue.message.slice(0, 200);
  throw new ApiError('invalid_request', `${field}: ${reason}`, { field });
}
