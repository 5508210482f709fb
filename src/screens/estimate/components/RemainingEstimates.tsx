import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FREE_LIMITS } from '../../../domain/entitlement/permissions';
import { usePermissions } from '../../../hooks/usePermissions';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../../theme';

/** Renders nothing for Pro. */
export function RemainingEstimates(): ReactNode {
  const { t } = useTranslation();
  const { remainingEstimateCount: count } = usePermissions();
  if (count === null) return null;
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      align="center"
      maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
    >
      {t('estimate.form.quota', { count, max: FREE_LIMITS.estimatesPerMonth })}
    </AppText>
  );
}
