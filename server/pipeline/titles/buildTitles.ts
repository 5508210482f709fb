import type { TitlesFile } from '../../src/dataset/files/titles.ts';
import type { OewsTables } from '../sources/oews.ts';
import { readOnetTitles } from '../sources/onet.ts';
import { groupBy } from '../statistics.ts';

/** Ranks the occupations of a title by survey evidence, then by employment. */
export function buildTitles(sourceDirectory: string, oews: OewsTables): TitlesFile {
  const employmentByCode = new Map(
    oews.national
      .filter(row => row.O_GROUP === 'detailed')
      .map(row => [row.OCC_CODE, row.TOT_EMP ?? 0]),
  );
  const titles = readOnetTitles(sourceDirectory)
    .filter(title => employmentByCode.has(title.socCode))
    .map(title => ({ ...title, employment: employmentByCode.get(title.socCode) ?? 0 }))
    .sort(
      (left, right) =>
        Number(right.isReported) - Number(left.isReported) || right.employment - left.employment,
    );
  const lines = [...groupBy(titles, ({ title }) => title.toLowerCase())].map(
    ([title, matches]) =>
      `${title}\t${[...new Set(matches.map(match => match.socCode))].join(',')}`,
  );
  return { lines: `\n${lines.join('\n')}\n` };
}
