import type { TFunction } from 'i18next';
import type { NextTier } from '../../domain/guidance/nextTier';
import type { Money } from '../../hooks/useMoney';

/** The segment of the text keys that names the target. */
export function getTargetKind({ level, nextLevel }: NextTier): 'median' | 'p75' {
  return nextLevel === level ? 'p75' : 'median';
}

/** One line, such as "+$21,000 a year to its median". */
export function describeGap(tier: NextTier, money: Money, t: TFunction): string {
  const targetKind = getTargetKind(tier);
  return tier.gap
    ? `+${money.formatWholeAmount(tier.gap, tier.currency)} ${t(`guidance.target.${targetKind}.gap`)}`
    : `${t('guidance.alreadyAbove')} ${t(`guidance.target.${targetKind}.name`)}`;
}
