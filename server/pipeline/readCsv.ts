import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse, type Options } from 'csv-parse/sync';
import * as v from 'valibot';

export const NumberCell = v.pipe(v.string(), v.decimal(), v.toNumber());

/** Also accepts exponent notation, which the World Bank uses for rates before a hyperinflation. */
export const ScientificNumberCell = v.pipe(v.string(), v.nonEmpty(), v.toNumber());

/** An empty cell gives null. */
export const OptionalNumberCell = v.union([
  NumberCell,
  v.pipe(
    v.literal(''),
    v.transform(() => null),
  ),
]);

/** Reads a CSV or gzipped CSV file with a header. An invalid cell throws with its file, row and column. */
export function readCsv<TRow>(
  path: string,
  rowSchema: v.GenericSchema<unknown, TRow>,
  options: Options = {},
): TRow[] {
  const bytes = readFileSync(path);
  let rows: unknown[];
  try {
    rows = parse(path.endsWith('.gz') ? gunzipSync(bytes) : bytes, {
      bom: true,
      columns: true,
      trim: true,
      skip_empty_lines: true,
      ...options,
    });
  } catch (error) {
    throw new Error(`${path}: ${String(error)}`, { cause: error });
  }
  return rows.map((row, index) => {
    const result = v.safeParse(rowSchema, row);
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw new Error(
      `${path}, row ${index + 2}, column ${v.getDotPath(issue) ?? '(all)'}: ${issue.message}`,
    );
  });
}
