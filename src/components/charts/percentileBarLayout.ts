export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Maps an amount to a fraction of the bar. P25 and P90 have fixed positions; other amounts clamp to the ends. */
export function getBarFraction(amount: number, p25: number, p90: number): number {
  if (p90 === p25) return 0.5 + 0.45 * Math.sign(amount - p25);
  return clamp(0.16 + ((amount - p25) / (p90 - p25)) * 0.68, 0.03, 0.97);
}

function pushLabelsRight(centers: number[], labelWidth: number, totalWidth: number): number[] {
  let minCenter = labelWidth / 2;
  return centers.map((center, index) => {
    const maxCenter = totalWidth - (centers.length - index - 0.5) * labelWidth;
    const spreadCenter = clamp(center, minCenter, maxCenter);
    minCenter = spreadCenter + labelWidth;
    return spreadCenter;
  });
}

/**
 * Moves ascending label centers so that labels of `labelWidth` neither overlap nor leave `totalWidth`.
 * The mean of a push to each side shares the displacement between neighbors.
 */
export function spreadLabels(centers: number[], labelWidth: number, totalWidth: number): number[] {
  const mirrorCenters = (values: number[]): number[] => values.map(x => totalWidth - x).reverse();
  const leftCenters = mirrorCenters(
    pushLabelsRight(mirrorCenters(centers), labelWidth, totalWidth),
  );
  return pushLabelsRight(centers, labelWidth, totalWidth).map(
    (rightCenter, index) => (rightCenter + (leftCenters[index] ?? rightCenter)) / 2,
  );
}
