import * as v from 'valibot';

/** The HTML standard's address grammar with a dotted domain; `v.email()` rejects apostrophes. */
export const Email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.regex(/^[\w.!#$%&'*+=?^{|}~-]+@[a-zA-Z0-9-]+(\.[a-zA-Z0-9-]+)+$/),
);

export const SignInCode = v.pipe(v.string(), v.regex(/^\d{6}$/));

export const Tokens = v.object({ accessToken: v.string(), refreshToken: v.string() });
export type Tokens = v.InferOutput<typeof Tokens>;

export const User = v.object({ id: v.string(), email: v.string() });
