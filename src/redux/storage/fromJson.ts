import * as v from 'valibot';

/** A schema for a JSON string whose value matches `schema`. */
export function fromJson<TOutput>(
  schema: v.GenericSchema<unknown, TOutput>,
): v.GenericSchema<string, TOutput> {
  return v.pipe(v.string(), v.parseJson(), schema);
}
