import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

const DELIMITERS = [',', ';', '\t'];

interface CsvRecord {
  cells: string[];
  lineNumber: number;
}

type RowSchema = v.ObjectSchema<v.ObjectEntries, undefined>;

/** "Annual Pay" gives `annual_pay`, and "Job Title" gives `title`. */
function getColumnName(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/^job\W/, '')
    .replace(/\W+/g, '_');
}

function parseRecords(bytes: Buffer, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  parse(bytes, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_empty_values: true,
    on_record: (cells, { lines }) => {
      records.push({ cells: cells.map(cell => cell.trim()), lineNumber: lines });
      return null;
    },
  });
  return records;
}

/** Finds the header, which decides the delimiter. Lines above it, such as a title, are skipped. */
function parseTable(
  bytes: Buffer,
  requiredColumns: string[],
): { columns: string[]; records: CsvRecord[] } {
  for (const delimiter of DELIMITERS) {
    const records = parseRecords(bytes, delimiter);
    for (const [index, { cells }] of records.entries()) {
      const columns = cells.map(getColumnName);
      if (!requiredColumns.every(name => columns.includes(name))) continue;
      return { columns, records: records.slice(index + 1) };
    }
  }
  throw new Error(`no header line has all of the columns ${requiredColumns.join(', ')}`);
}

function parseRow<TSchema extends RowSchema>(
  { cells, lineNumber }: CsvRecord,
  columns: string[],
  rowSchema: TSchema,
): v.InferOutput<TSchema> {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(
      `line ${lineNumber}: ${cells.length} cells for ${columns.length} columns; quote a value that contains the delimiter`,
    );
  }
  if (cells.some(cell => cell.includes('\uFFFD'))) {
    throw new Error(`line ${lineNumber}: the text is not UTF-8; save the file as CSV UTF-8`);
  }
  const row = Object.fromEntries(columns.map((name, index) => [name, cells[index] ?? '']));
  const result = v.safeParse(rowSchema, row);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`line ${lineNumber}, column ${String(v.getDotPath(issue))}: ${issue.message}`);
}

/** Throws one line that names the file and, for an invalid cell, its line and column. */
export function readCsvRows<TSchema extends RowSchema>(
  path: string,
  rowSchema: TSchema,
): v.InferOutput<TSchema>[] {
  const requiredColumns = Object.entries(rowSchema.entries)
    .filter(([, schema]) => schema.type !== 'optional')
    .map(([name]) => name);
  try {
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', path));
    const { columns, records } = parseTable(bytes, requiredColumns);
    return records.map(record => parseRow(record, columns, rowSchema));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`${path}: ${reason.replace(/\s+/g, ' ')}`, { cause: error });
  }
}
