import dayjs from 'dayjs';
import type { DatasetRepository } from './DatasetRepository.ts';
import { applyEcbRates } from './ecbRates.ts';
import type { DatasetManifest } from './manifest.ts';
import { createCellError, readEcbFile } from './readEcbFile.ts';

/** A larger move means a misplaced decimal point or column. */
const MAX_RATE_RATIO = 3;

/** Serves the rates of an ECB file. Throws, changing nothing, when they are malformed, outdated or implausible. */
export async function importEcbFile(
  datasets: DatasetRepository,
  path: string,
  now: Date,
): Promise<DatasetManifest> {
  const rates = readEcbFile(path);
  const createError = (column: string, problem: string): Error =>
    createCellError(path, rates.rowNumber, column, problem);
  if (dayjs(rates.date).isAfter(dayjs(now).add(1, 'day')))
    throw createError('Date', `${rates.date} is in the future`);

  return datasets.updateCurrencies(served => {
    const getRate = (code: string): (typeof served)[number]['rate'] | undefined =>
      served.find(currency => currency.code === code)?.rate;
    const euroRate = getRate('EUR');
    if (euroRate && euroRate.date > rates.date) {
      throw createError('Date', `${rates.date} is older than the served rates of ${euroRate.date}`);
    }
    for (const [code, unitsPerEuro] of Object.entries(rates.unitsPerEuro)) {
      const servedUnitsPerEuro = Number(getRate(code)?.unitsPerUsd) / Number(euroRate?.unitsPerUsd);
      if (
        Math.max(unitsPerEuro / servedUnitsPerEuro, servedUnitsPerEuro / unitsPerEuro) >
        MAX_RATE_RATIO
      ) {
        throw createError(
          code,
          `${unitsPerEuro} is too far from the served rate of ${servedUnitsPerEuro.toPrecision(5)} per euro`,
        );
      }
    }
    return applyEcbRates(served, rates);
  });
}
