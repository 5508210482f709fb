import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

/** Throws with the row and column of the first invalid cell. */
export function readCsvRows<TRow>(path: string, rowSchema: v.GenericSchema<unknown, TRow>): TRow[] {
  const rows = parse(readFileSync(path), {
    bom: true,
    columns: (names: string[]) => names.map(name => name.toLowerCase()),
    trim: true,
    skip_empty_lines: true,
  });
  return rows.map((row, index) => {
    const result = v.safeParse(rowSchema, row);
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw new Error(
      `${path}, row ${index + 2}, column ${v.getDotPath(issue) ?? '(all)'}: ${issue.message}`,
    );
  });
}
