import * as v from 'valibot';

export const Attribution = v.object({
  topic: v.picklist(['pay', 'titles', 'skills', 'prices', 'rates', 'cities']),
  name: v.string(),
  publisher: v.string(),
  vintage: v.string(),
  licence: v.string(),
  url: v.pipe(v.string(), v.regex(/^https:\/\/\S+$/)),
  /** The credit that the licence requires; empty where it requires no wording. */
  notice: v.string(),
  usedFor: v.string(),
});
export type Attribution = v.InferOutput<typeof Attribution>;

export const AttributionsFile = v.array(Attribution);
