import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Band } from '../domain/estimate/score';
import { Badge } from './Badge';

const APPEARANCE_BY_BAND = {
  underpaid: { tone: 'warning', icon: 'arrow-down-circle' },
  fair: { tone: 'success', icon: 'check-circle' },
  well: { tone: 'success', icon: 'star-circle' },
} as const;

export function BandBadge({ band }: { band: Band }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...APPEARANCE_BY_BAND[band]} label={t(`estimate.bands.${band}`)} />;
}
