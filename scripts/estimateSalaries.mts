import { estimateRow, SalaryRowSchema } from './estimateRow';
import { readCsvRows } from './readCsvRows';
import { runCommand } from './runCommand';

await runCommand(() => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('Usage: npm run --silent estimate:salaries -- FILE.csv');

  for (const row of readCsvRows(path, SalaryRowSchema)) {
    const { estimate } = estimateRow(row);
    const line = estimate && {
      occupationCode: estimate.occupationCode,
      currency: estimate.currency,
      p25: Number(estimate.p25),
      p50: Number(estimate.p50),
      p75: Number(estimate.p75),
      p90: Number(estimate.p90),
      isApproximate: estimate.isApproximate,
    };
    console.log(JSON.stringify(line));
  }
});
