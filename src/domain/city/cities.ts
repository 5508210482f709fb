import type { City, Dataset } from '../../api/generated';
import { normalizeText } from '../text/normalizeText';

const MAX_RESULT_COUNT = 30;

export function findCity(dataset: Dataset, cityId: string): City | undefined {
  return dataset.cities.find(city => city.id === cityId);
}

/** Resolves the `city`, `region` and `country` columns of a data file. */
export function resolveCity(
  dataset: Dataset,
  location: { city: string; region: string; country: string },
): City | undefined {
  const name = normalizeText(location.city);
  return dataset.cities.find(
    city =>
      city.countryIso3 === location.country &&
      (location.region === '' || city.regionCode === location.region) &&
      normalizeText(city.name) === name,
  );
}

export function searchCities(dataset: Dataset, query: string): City[] {
  const prefix = normalizeText(query);
  return dataset.cities
    .filter(city => normalizeText(city.name).startsWith(prefix))
    .slice(0, MAX_RESULT_COUNT);
}
