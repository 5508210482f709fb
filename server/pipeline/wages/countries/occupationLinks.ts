import { groupBy } from '../../groupBy.ts';
import type { Crosswalks, Link } from '../../sources/occupationCrosswalks.ts';
import { sumWeights } from '../../statistics.ts';
import { getOewsCode } from '../../titles/oewsCodes.ts';
import type { UsOccupations } from '../payDistribution.ts';
import { LINK_CORRECTIONS, type Classification } from './linkCorrections.ts';

/** Links from OEWS occupations to each national classification. An occupation's weights sum to 1. */
export type OccupationLinks = Record<Classification, Link[]>;

/** Merges duplicate links and scales the weights from each code to a sum of 1. */
function normalizeLinks(links: Link[]): Link[] {
  return [...groupBy(links, link => link.from)].flatMap(([from, outgoing]) =>
    [...groupBy(outgoing, link => link.to)].map(([to, duplicates]) => ({
      from,
      to,
      weight: sumWeights(duplicates) / sumWeights(outgoing),
    })),
  );
}

export function chainLinks(first: Link[], second: Link[]): Link[] {
  const secondByCode = groupBy(normalizeLinks(second), link => link.from);
  return normalizeLinks(
    first.flatMap(({ from, to, weight }) =>
      (secondByCode.get(to) ?? []).map(next => ({
        from,
        to: next.to,
        weight: weight * next.weight,
      })),
    ),
  );
}

/** Averages independent crosswalks, and squares the weights so that the links they agree on dominate. */
export function combineLinks(...crosswalks: Link[][]): Link[] {
  const averaged = normalizeLinks(crosswalks.flatMap(normalizeLinks));
  return normalizeLinks(averaged.map(link => ({ ...link, weight: link.weight ** 2 })));
}

function correctLinks(classification: Classification, links: Link[]): Link[] {
  const corrected = Object.entries(LINK_CORRECTIONS).flatMap(([from, codes]) =>
    (codes[classification] ?? []).map(to => ({ from, to, weight: 1 })),
  );
  const uncorrected = links.filter(link => !LINK_CORRECTIONS[link.from]?.[classification]);
  return normalizeLinks([...uncorrected, ...corrected]);
}

export function linkOccupations(
  crosswalks: Crosswalks,
  onetTitles: { socCode: string; title: string }[],
  usOccupations: UsOccupations,
): OccupationLinks {
  const convertToOews = (links: Link[]): Link[] =>
    links
      .map(link => ({ ...link, from: getOewsCode(link.from) }))
      .filter(link => usOccupations.has(link.from));

  const isco = correctLinks(
    'isco',
    combineLinks(
      convertToOews(chainLinks(crosswalks.soc2018ToSoc2010, crosswalks.soc2010ToIsco)),
      convertToOews(crosswalks.socToIscoByEsco),
    ),
  );
  const ukSocBySharedTitle = chainLinks(
    convertToOews(
      onetTitles.map(({ socCode, title }) => ({
        from: socCode,
        to: title.toLowerCase(),
        weight: 1,
      })),
    ),
    crosswalks.titleToUkSoc.map(link => ({ ...link, from: link.from.toLowerCase() })),
  );
  return {
    isco,
    ukSoc: correctLinks(
      'ukSoc',
      combineLinks(ukSocBySharedTitle, chainLinks(isco, crosswalks.iscoToUkSoc)),
    ),
    noc: correctLinks('noc', convertToOews(crosswalks.socToNoc)),
    anzsco: correctLinks('anzsco', chainLinks(isco, crosswalks.iscoToAnzsco)),
    ssyk: correctLinks('ssyk', chainLinks(isco, crosswalks.iscoToSsyk)),
  };
}
