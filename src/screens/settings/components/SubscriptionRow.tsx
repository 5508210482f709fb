import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { formatDate } from '../../../domain/dates';
import { selectHasPendingReceipt } from '../../../redux/entitlement';
import { useAppSelector } from '../../../redux/hooks';
import { useSubscription } from '../useSubscription';

/** The subscription status. `freeAction` is shown to a user who can upgrade. */
export function SubscriptionRow({ freeAction = null }: { freeAction?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const subscription = useSubscription();
  const hasPendingReceipt = useAppSelector(selectHasPendingReceipt);

  if (subscription.status !== 'free') {
    const { status, plan, endsAt } = subscription;
    return (
      <ListRow
        icon="crown"
        tone={status === 'grace' ? 'warning' : 'success'}
        title={t(`settings.subscription.plans.${plan ?? 'granted'}`)}
        subtitle={t(`settings.subscription.${status}`, { date: formatDate(endsAt) })}
      />
    );
  }
  if (hasPendingReceipt) {
    return (
      <ListRow
        icon="cloud-sync-outline"
        title={t('paywall.status.pending.title')}
        subtitle={t('paywall.status.pending.text')}
      />
    );
  }
  return (
    <ListRow
      icon="crown-outline"
      title={t('settings.subscription.plans.free')}
      subtitle={t('settings.subscription.free')}
      trailing={freeAction}
    />
  );
}
