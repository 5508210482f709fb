import { parseArgs } from 'node:util';
import {
  checkLabelledDrafts,
  isMisclassified,
  type DraftResult,
} from '../test/labelledDrafts/checkLabelledDrafts.ts';
import { heldOutGroups } from '../test/labelledDrafts/heldOut.ts';
import { tuningGroups } from '../test/labelledDrafts/tuning.ts';
import type { DraftLabel } from '../test/labelledDrafts/types.ts';

function formatRefusalRate(results: DraftResult[], labels: DraftLabel[]): string {
  const selected = results.filter(result => labels.includes(result.label));
  const refusedCount = selected.filter(result => result.problems.length > 0).length;
  const percent = ((100 * refusedCount) / selected.length).toFixed(1);
  return `${refusedCount} of ${selected.length} (${percent}%)`;
}

function printReport(name: string, results: DraftResult[]): void {
  console.log(`${name}: ${results.length} drafts. Refused:`);
  console.log(`  invented numbers  ${formatRefusalRate(results, ['number'])}`);
  console.log(
    `  other inventions  ${formatRefusalRate(results, ['employer', 'credential', 'technology'])}`,
  );
  console.log(`  faithful drafts   ${formatRefusalRate(results, ['faithful'])}`);
  for (const { label, text, problems } of results.filter(isMisclassified)) {
    console.log(`  misclassified (${label}): ${text} ${problems.join('; ')}`);
  }
}

const { values: options } = parseArgs({ options: { 'tuning-only': { type: 'boolean' } } });
printReport('Tuning', checkLabelledDrafts(tuningGroups));
if (!options['tuning-only']) printReport('Held out', checkLabelledDrafts(heldOutGroups));
