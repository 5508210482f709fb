import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { LEVELS } from '../src/domain/levels';
import { getHalf, HALVES, summarizeAccuracy, type Observation } from './accuracy/summarizeAccuracy';
import { estimateRow, SalaryRowSchema, type SalaryRow } from './estimateRow';
import { readCsvRows } from './readCsvRows';

const USAGE = 'Usage: npm run measure:accuracy -- FILE.csv [--half tuning|held-out]';
const HEADER = ['Rows of', 'Count', 'Answered', 'Median error', 'Within 20%', 'Calibration'];

const PaidRowSchema = v.object({
  ...SalaryRowSchema.entries,
  annual_pay: v.pipe(v.string(), v.decimal(), v.toNumber(), v.gtValue(0)),
});

type MeasuredRow = SalaryRow & Observation;

function measureRow(row: v.InferOutput<typeof PaidRowSchema>): MeasuredRow {
  const estimate = estimateRow(row);
  return {
    ...row,
    pay: row.annual_pay,
    percentiles: estimate && [+estimate.p25, +estimate.p50, +estimate.p75, +estimate.p90],
  };
}

function printLine(cells: string[], note: string): void {
  const padded = cells.map((cell, index) => (index === 0 ? cell.padEnd(15) : cell.padStart(13)));
  console.log(`${padded.join('')}   ${note}`);
}

function printSummary(label: string, rows: MeasuredRow[]): void {
  if (rows.length === 0) return;
  const summary = summarizeAccuracy(rows);
  const percentages = [summary.answeredShare, summary.medianError, summary.closeShare];
  printLine(
    [
      label,
      String(summary.rowCount),
      ...percentages.map(value => (value === null ? '-' : `${value.toFixed(1)}%`)),
      summary.calibrationError?.toFixed(1) ?? '-',
    ],
    summary.sharesBelow?.map(share => share.toFixed(0)).join('/') ?? '-',
  );
}

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: { half: { type: 'string' } },
});
const [path] = positionals;
if (!path || !v.is(v.optional(v.picklist(HALVES)), options.half)) throw new Error(USAGE);

const rows = readCsvRows(path, PaidRowSchema)
  .filter(
    ({ title, level, city, region, country, annual_pay }) =>
      !options.half || getHalf([title, level, city, region, country, annual_pay]) === options.half,
  )
  .map(measureRow);

printLine(HEADER, 'Pay below P25/P50/P75/P90');
printSummary('All', rows);
for (const country of [...new Set(rows.map(row => row.country))].sort()) {
  const countryRows = rows.filter(row => row.country === country);
  printSummary(country, countryRows);
  for (const level of LEVELS) {
    printSummary(
      `  ${level}`,
      countryRows.filter(row => row.level === level),
    );
  }
}
