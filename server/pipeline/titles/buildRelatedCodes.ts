import { groupBy } from '../groupBy.ts';
import type { OnetRelation } from '../sources/onet.ts';
import { formatLineTable } from './formatLineTable.ts';
import { getOewsCode } from './oewsCodes.ts';

const MAX_RELATED_COUNT = 10;

/** Merges the ratings of O*NET occupations that share an OEWS code, by rank. */
export function buildRelatedCodes(relations: OnetRelation[], oewsCodes: Set<string>): string {
  const pairs = relations
    .toSorted((left, right) => left.rank - right.rank)
    .map(row => ({ code: getOewsCode(row.socCode), relatedCode: getOewsCode(row.relatedSocCode) }))
    .filter(({ code, relatedCode }) => code !== relatedCode)
    .filter(({ code, relatedCode }) => oewsCodes.has(code) && oewsCodes.has(relatedCode));
  return formatLineTable(
    [...groupBy(pairs, pair => pair.code)].map(([code, group]) => [
      code,
      [...new Set(group.map(pair => pair.relatedCode))].slice(0, MAX_RELATED_COUNT).join(' '),
    ]),
  );
}
