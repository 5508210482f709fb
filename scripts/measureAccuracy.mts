import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { LEVELS } from '../src/domain/levels';
import { parseNumber } from '../src/domain/money/parseNumber';
import { estimateRow, SalaryRowSchema, type RowResult, type SalaryRow } from './estimateRow';
import { readCsvRows } from './readCsvRows';
import { runCommand } from './runCommand';
import { getHalf, HALVES, summarizeAccuracy, type Observation } from './summarizeAccuracy';

const USAGE = 'Usage: npm run measure:accuracy -- FILE.csv [--half tuning|held-out]';
const HEADER = ['Rows of', 'Count', 'Answered', 'Median error', 'Within 20%', 'Calibration'];

const PayCell = v.pipe(
  v.string(),
  v.rawTransform(({ dataset: { value: text }, addIssue }) => {
    const pay = parseNumber(text, { decimalSeparator: '.', groupingSeparator: ',' }).value;
    if (!pay?.gt(0))
      addIssue({ message: `expected a number such as 85000, but received "${text}"` });
    return Number(pay);
  }),
);
const PaidRowSchema = v.object({ ...SalaryRowSchema.entries, annual_pay: PayCell });

type MeasuredRow = SalaryRow & Observation & Pick<RowResult, 'titleStatus'>;

function measureRow(row: v.InferOutput<typeof PaidRowSchema>): MeasuredRow {
  const { titleStatus, estimate } = estimateRow(row);
  return {
    ...row,
    titleStatus,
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
  const percentages = [summary.answeredShare, summary.medianError, summary.withinToleranceShare];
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

function printCountry(country: string, rows: MeasuredRow[]): void {
  printSummary(country, rows);
  for (const level of LEVELS) {
    printSummary(
      `  ${level}`,
      rows.filter(row => row.level === level),
    );
  }
  // The app asks for a choice where this command takes the first, so these rows are also shown apart.
  printSummary(
    '  vague title',
    rows.filter(row => row.titleStatus === 'vague'),
  );
}

await runCommand(() => {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: { half: { type: 'string' } },
  });
  const [path] = positionals;
  if (!path || !v.is(v.optional(v.picklist(HALVES)), options.half)) throw new Error(USAGE);

  const rows = readCsvRows(path, PaidRowSchema)
    .filter(
      ({ title, level, city, region, country, annual_pay }) =>
        !options.half ||
        getHalf([title, level, city, region, country, annual_pay]) === options.half,
    )
    .map(measureRow);

  printLine(HEADER, 'Pay below P25/P50/P75/P90');
  printSummary('All', rows);
  for (const country of [...new Set(rows.map(row => row.country))].sort()) {
    printCountry(
      country,
      rows.filter(row => row.country === country),
    );
  }
});
