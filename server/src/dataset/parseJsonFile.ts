import * as v from 'valibot';

/** An issue's message can quote the whole file. */
const MAX_MESSAGE_LENGTH = 200;

/** Parses `text`, the content of the file at `path`. An invalid value throws with `path` and its field. */
export function parseJsonFile<TContent>(
  path: string,
  text: string,
  schema: v.GenericSchema<unknown, TContent>,
): TContent {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(
    `${path}, field ${v.getDotPath(issue) ?? '(all)'}: ${issue.message.slice(0, MAX_MESSAGE_LENGTH)}`,
  );
}
