import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

const APPEARANCE_BY_STATUS = {
  subscribed: { icon: 'crown', tone: 'success' },
  pending: { icon: 'cloud-sync-outline', tone: 'brand' },
  failed: { icon: 'cloud-off-outline', tone: 'warning' },
  noPlans: { icon: 'store-off-outline', tone: 'neutral' },
} as const;

/** Explains why there is no plan to choose. */
export function StatusCard({ status }: { status: keyof typeof APPEARANCE_BY_STATUS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isList aria-live="polite">
      <ListRow
        {...APPEARANCE_BY_STATUS[status]}
        title={t(`paywall.status.${status}.title`)}
        subtitle={t(`paywall.status.${status}.text`)}
      />
    </Card>
  );
}
