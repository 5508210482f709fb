import * as v from 'valibot';

export const aiConfigEntries = {
  AI_BASE_URL: v.optional(v.pipe(v.string(), v.url())),
  AI_MODEL: v.optional(v.string()),
};
