import * as v from 'valibot';
import { Timestamp } from '../http/schemas.ts';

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

/** A user that release 1.0.0 stored on a device has no `createdAt`. */
export const User = v.object({
  id: v.string(),
  email: v.string(),
  createdAt: v.optional(Timestamp),
});
export type User = v.InferOutput<typeof User>;
