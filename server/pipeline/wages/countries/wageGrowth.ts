/** Annual averages of a nominal pay index, by year. */
export type AnnualIndex = Map<number, number>;

const TREND_YEAR_COUNT = 2;
/** Above this annual growth, or further than this from the index's last year, a projection is too uncertain. */
const MAX_ANNUAL_GROWTH = 1.2;
const MAX_PROJECTED_YEARS = 3.5;

/** An annual average stands for the middle of its year, which is a whole number on this scale. */
function convertToYears(month: string): number {
  return Number(month.slice(0, 4)) + (Number(month.slice(5)) - 6.5) / 12;
}

/**
 * Returns the growth of `index` between two `YYYY-MM` months, or null where it cannot be projected.
 * Past its last year, the index continues at the rate of its last `TREND_YEAR_COUNT` years.
 */
export function computeGrowth(
  index: AnnualIndex,
  fromMonth: string,
  toMonth: string,
): number | null {
  const lastYear = Math.max(...index.keys());
  const lastValue = index.get(lastYear) ?? NaN;
  const trend =
    (lastValue / (index.get(lastYear - TREND_YEAR_COUNT) ?? NaN)) ** (1 / TREND_YEAR_COUNT);
  if (trend > MAX_ANNUAL_GROWTH || convertToYears(toMonth) - lastYear > MAX_PROJECTED_YEARS) {
    return null;
  }

  const computeValue = (month: string): number => {
    const time = convertToYears(month);
    if (time >= lastYear) return lastValue * trend ** (time - lastYear);
    const year = Math.floor(time);
    const before = index.get(year) ?? NaN;
    return before * ((index.get(year + 1) ?? NaN) / before) ** (time - year);
  };
  const growth = computeValue(toMonth) / computeValue(fromMonth);
  return Number.isNaN(growth) ? null : growth;
}
