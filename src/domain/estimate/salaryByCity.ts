import Big from 'big.js';
import type { City, Dataset, Estimate } from '../../api/generated';
import { findCity } from '../city/cities';
import { convertPurchasingPower } from '../costOfLiving/convertPurchasingPower';
import { findBenchmark } from './findBenchmark';

const DOMESTIC_CITY_COUNT = 3;
const FOREIGN_CITY_COUNT = 3;
const MAX_DOMESTIC_CANDIDATE_COUNT = 12;

/** Large job markets, in order of preference. */
const FOREIGN_CITY_IDS = [
  'usa-ca-san-francisco',
  'gbr-london',
  'can-toronto',
  'deu-berlin',
  'aus-sydney',
];

export interface CityMedian {
  city: City;
  /** In the city's own currency. */
  median: string;
  isApproximate: boolean;
  /** What `median` buys at the prices of the estimate's city, in the estimate's currency. */
  homeEquivalent: Big;
  /** Relative to the estimate's own median, rounded to a whole percent. */
  differencePercent: number;
}

/** The same occupation and level in the largest cities at home and abroad, by purchasing power, highest first. */
export function listMediansByCity(dataset: Dataset, estimate: Estimate): CityMedian[] {
  const homeCity = findCity(dataset, estimate.cityId);
  if (!homeCity) return [];
  const premiumFactor = new Big(estimate.p50).div(estimate.medianBeforeSkills);
  const usedAreaNames = new Set([estimate.areaName]);

  const collectMedians = (candidates: City[], maxCount: number): CityMedian[] => {
    const medians: CityMedian[] = [];
    for (const city of candidates) {
      if (medians.length === maxCount) break;
      const row = findBenchmark(dataset, {
        titleKey: estimate.occupationCode,
        level: estimate.level,
        cityId: city.id,
      });
      if (!row || usedAreaNames.has(row.areaName)) continue;
      const median = premiumFactor.times(row.p50).toFixed(0);
      const { amount } = convertPurchasingPower(
        dataset,
        { amount: median, currency: row.currency, city },
        homeCity,
      );
      if (!amount) continue;
      usedAreaNames.add(row.areaName);
      const differencePercent = amount.div(estimate.p50).minus(1).times(100).round().toNumber();
      medians.push({
        city,
        median,
        isApproximate: row.isApproximate,
        homeEquivalent: amount,
        differencePercent,
      });
    }
    return medians;
  };

  const isDomestic = (city: City): boolean => city.countryIso3 === homeCity.countryIso3;
  const domesticCities = dataset.cities.filter(isDomestic).slice(0, MAX_DOMESTIC_CANDIDATE_COUNT);
  const foreignCities = FOREIGN_CITY_IDS.flatMap(id => findCity(dataset, id) ?? []).filter(
    city => !isDomestic(city),
  );
  return [
    ...collectMedians(domesticCities, DOMESTIC_CITY_COUNT),
    ...collectMedians(foreignCities, FOREIGN_CITY_COUNT),
  ].sort((left, right) => right.homeEquivalent.cmp(left.homeEquivalent));
}
