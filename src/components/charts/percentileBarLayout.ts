export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Maps an amount to a fraction of the bar. P25 and P90 have fixed positions; other amounts clamp to the ends. */
export function getBarFraction(amount: number, p25: number, p90: number): number {
  if (p90 === p25) return 0.5 + 0.45 * Math.sign(amount - p25);
  return clamp(0.16 + ((amount - p25) / (p90 - p25)) * 0.68, 0.03, 0.97);
}

/** Moves ascending label centers just enough that labels of `labelWidth` neither overlap nor leave `totalWidth`. */
export function spreadLabels(centers: number[], labelWidth: number, totalWidth: number): number[] {
  let minCenter = labelWidth / 2;
  return centers.map((center, index) => {
    const maxCenter = totalWidth - (centers.length - index - 0.5) * labelWidth;
    const spreadCenter = clamp(center, minCenter, maxCenter);
    minCenter = spreadCenter + labelWidth;
    return spreadCenter;
  });
}
