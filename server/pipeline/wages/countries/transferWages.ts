import { computeGeometricMean, computeMean } from '../../statistics.ts';
import type { WagesByOccupation } from '../wageTable.ts';

/** A country's general pay level, measured in a way that is comparable between countries. */
export interface PayLevel {
  sourceName: string;
  vintage: string;
  /** Aged, in local currency; undefined for an occupation that the measure does not cover. */
  getAmount: (occupationCode: string) => number | undefined;
  /** The width of the measured log pay distribution; 1 where the source has none. */
  width: number;
}

/** A country with both a pay level and national statistics by occupation. */
export interface ReferenceCountry {
  payLevel: PayLevel;
  wages: WagesByOccupation;
}

const MIN_REFERENCE_COUNT = 3;
/** The standard deviation of the log estimates above which the references disagree too much. */
const MAX_DISAGREEMENT = 0.25;

/**
 * Estimates each occupation as the country's pay level times the ratio that the occupation has to
 * that level in the reference countries. An occupation with too few references, or on which they
 * disagree, gets no figure.
 */
export function transferWages(
  payLevel: PayLevel,
  references: ReferenceCountry[],
): WagesByOccupation {
  const wages: WagesByOccupation = new Map();
  for (const code of new Set(references.flatMap(reference => [...reference.wages.keys()]))) {
    const amount = payLevel.getAmount(code);
    const estimates = references.flatMap(reference => {
      const wage = reference.wages.get(code);
      const referenceAmount = reference.payLevel.getAmount(code);
      if (!amount || !wage || !referenceAmount) return [];
      return {
        median: (wage.median * amount) / referenceAmount,
        spread: (wage.spread * payLevel.width) / reference.payLevel.width,
      };
    });
    if (estimates.length < MIN_REFERENCE_COUNT) continue;

    const computeAverage = (field: 'median' | 'spread'): number =>
      computeGeometricMean(estimates.map(estimate => ({ value: estimate[field], weight: 1 })));
    const median = computeAverage('median');
    const variance = computeMean(
      estimates.map(estimate => Math.log(estimate.median / median) ** 2),
    );
    if (Math.sqrt(variance) > MAX_DISAGREEMENT) continue;
    wages.set(code, { median, spread: computeAverage('spread') });
  }
  return wages;
}
