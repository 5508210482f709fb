import type { TitlesFile } from '../../src/dataset/files/titles.ts';
import type { OewsTables } from '../sources/oews.ts';
import { readOnetRelations } from '../sources/onet.ts';
import { listCuratedTitles, readAliases } from './aliases.ts';
import { buildCompletions } from './buildCompletions.ts';
import { buildEntries } from './buildEntries.ts';
import { buildLexicon } from './buildLexicon.ts';
import { buildRelatedCodes } from './buildRelatedCodes.ts';
import { formatLineTable } from './formatLineTable.ts';
import { readSourceTitles } from './readSourceTitles.ts';

export function buildTitles(sourceDirectory: string, oews: OewsTables): TitlesFile {
  const employmentByCode = new Map(
    oews.national
      .filter(row => row.O_GROUP === 'detailed')
      .map(row => [row.OCC_CODE, row.TOT_EMP ?? 0]),
  );
  const oewsCodes = new Set(employmentByCode.keys());
  const sourceTitles = readSourceTitles(sourceDirectory).filter(row => oewsCodes.has(row.code));
  const aliases = readAliases();
  const curatedTitles = listCuratedTitles(aliases);
  const lexicon = buildLexicon(sourceTitles, aliases);
  const entries = buildEntries(lexicon, sourceTitles, curatedTitles, employmentByCode);
  return {
    ...lexicon,
    entries: formatLineTable(
      [...entries].map(([key, { evidence, codes }]) => [key, [evidence, ...codes].join(' ')]),
    ),
    completions: buildCompletions(lexicon, entries, curatedTitles, employmentByCode),
    relatedCodes: buildRelatedCodes(readOnetRelations(sourceDirectory), oewsCodes),
  };
}
