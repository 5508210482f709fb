import { groupBy } from '../../groupBy.ts';
import type { Quartiles } from '../../sources/monthlyQuartiles.ts';
import type { Link } from '../../sources/occupationCrosswalks.ts';
import { computeGeometricMean, computeMedian, sumWeights } from '../../statistics.ts';
import { getUsOccupation, type UsOccupations } from '../payDistribution.ts';
import type { WagesByOccupation } from '../wageTable.ts';

/** With less of its link weight on published codes, an occupation gets no figure. */
const MIN_PUBLISHED_WEIGHT = 0.4;
/** The share of a US log pay difference that carries over between occupations of one national code. */
const US_DIFFERENCE_SHARE = 0.5;

/** Averages values by national code into values by OEWS occupation. */
export function averageOverLinks(
  links: Link[],
  getValue: (link: Link) => number | null | undefined,
): Map<string, number> {
  const averages = new Map<string, number>();
  for (const [occupationCode, outgoing] of groupBy(links, link => link.from)) {
    const values = outgoing.flatMap(link => {
      const value = getValue(link);
      return value ? { value, weight: link.weight } : [];
    });
    if (sumWeights(values) < MIN_PUBLISHED_WEIGHT) continue;
    averages.set(occupationCode, computeGeometricMean(values));
  }
  return averages;
}

/** Each spread is halfway between the occupation's own and the country's typical one. */
export function mapNationalWages(
  quartilesByCode: Map<string, Quartiles>,
  links: Link[],
  usOccupations: UsOccupations,
): WagesByOccupation {
  const usMedianByNationalCode = new Map(
    [...groupBy(links, link => link.to)].map(([code, incoming]) => [
      code,
      computeGeometricMean(
        incoming.map(({ from, weight }) => {
          const { p50, employment } = getUsOccupation(usOccupations, from);
          return { value: p50, weight: weight * employment };
        }),
      ),
    ]),
  );
  const medians = averageOverLinks(links, ({ from, to }) => {
    const median = quartilesByCode.get(to)?.median;
    const usGroupMedian = usMedianByNationalCode.get(to);
    if (!median || !usGroupMedian) return null;
    const usRatio = getUsOccupation(usOccupations, from).p50 / usGroupMedian;
    return median * usRatio ** US_DIFFERENCE_SHARE;
  });
  const spreads = averageOverLinks(links, ({ from, to }) => {
    const { p25, p75 } = quartilesByCode.get(to) ?? {};
    const us = getUsOccupation(usOccupations, from);
    return p25 && p75 && Math.log(p75 / p25) / Math.log(us.p75 / us.p25);
  });
  const typicalSpread = spreads.size > 0 ? computeMedian([...spreads.values()]) : 1;
  return new Map(
    [...medians].map(([code, median]) => [
      code,
      { median, spread: Math.sqrt((spreads.get(code) ?? typicalSpread) * typicalSpread) },
    ]),
  );
}

/** Multiplies each median by its factor, and drops the occupations that have none. */
export function scaleWages(
  wages: WagesByOccupation,
  getFactor: (occupationCode: string) => number | undefined,
): WagesByOccupation {
  return new Map(
    [...wages].flatMap(([code, wage]) => {
      const factor = getFactor(code);
      return factor ? [[code, { ...wage, median: wage.median * factor }]] : [];
    }),
  );
}
