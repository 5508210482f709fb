import * as v from 'valibot';

export const Resume = v.object({
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  templateId: v.string(),
});

export const namedResumeSchemas = { Resume };
