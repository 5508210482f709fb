import * as v from 'valibot';

export const aiConfigEntries = {
  AI_BASE_URL: v.optional(
    v.pipe(v.string(), v.url(), v.regex(/^https?:\/\//, 'must be an http:// or https:// URL')),
  ),
  AI_MODEL: v.optional(v.string()),
  AI_API_KEY: v.optional(v.string()),
};
