import * as v from 'valibot';

/** One line per job title: the lower-case title, a tab, and comma-separated occupation codes, best first. */
export const TitlesFile = v.object({ lines: v.string() });
export type TitlesFile = v.InferOutput<typeof TitlesFile>;
