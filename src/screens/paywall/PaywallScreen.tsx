import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../api/generated';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { formatDayOfMonth, getStartOfNextMonth } from '../../domain/dates';
import { FREE_LIMITS } from '../../domain/entitlement/permissions';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/types';
import { selectHasPendingReceipt } from '../../redux/entitlement';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme';
import { BenefitsTable } from './components/BenefitsTable';
import { PaywallHeader } from './components/PaywallHeader';
import { PLAN_OPTION_HEIGHT, PlanPicker } from './components/PlanPicker';
import { RenewalTerms } from './components/RenewalTerms';
import { StatusCard } from './components/StatusCard';
import { usePlans } from './usePlans';
import { usePurchaseActions } from './usePurchaseActions';

/** Opens above the screen that reached a limit, which stays mounted with its input. */
export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isPro = usePermissions().tier === 'pro';
  const hasPendingReceipt = useAppSelector(selectHasPendingReceipt);
  const { plans, reloadPlans } = usePlans();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  const actions = usePurchaseActions(closePaywall);
  const { runningAction, errorMessage } = actions;

  function closePaywall(): void {
    // A purchase can complete after the user has left this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderOffer(): { content: ReactNode; footer: ReactNode } {
    if (isPro) {
      return {
        content: <StatusCard status="subscribed" />,
        footer: <Button label={t('common.done')} onPress={closePaywall} />,
      };
    }
    if (hasPendingReceipt && runningAction !== 'purchase') {
      return {
        content: <StatusCard status="pending" />,
        footer: (
          <Button
            label={t('common.retry')}
            isLoading={runningAction !== null}
            onPress={actions.resubmitReceipts}
          />
        ),
      };
    }
    if (plans.status === 'failed') {
      return {
        content: <StatusCard status="failed" />,
        footer: <Button label={t('common.retry')} onPress={reloadPlans} />,
      };
    }
    if (plans.status === 'loading') {
      return {
        content: [0, 1].map(index => <Skeleton key={index} height={PLAN_OPTION_HEIGHT} />),
        footer: null,
      };
    }
    const offer = plans.offers.find(({ plan }) => plan === selectedPlan) ?? plans.offers[0];
    if (!offer) {
      return {
        content: <StatusCard status="noPlans" />,
        footer: <Button label={t('paywall.continueFree')} onPress={closePaywall} />,
      };
    }
    return {
      content: (
        <PlanPicker offers={plans.offers} selectedPlan={offer.plan} onSelect={setSelectedPlan} />
      ),
      footer: (
        <>
          <Button
            label={t('paywall.continueWith', { plan: t(`paywall.plans.${offer.plan}`) })}
            isLoading={runningAction === 'purchase'}
            isDisabled={runningAction !== null}
            onPress={() => actions.purchase(offer.plan)}
          />
          <RenewalTerms offer={offer} />
        </>
      ),
    };
  }

  const { content, footer } = renderOffer();
  const message = t(`paywall.reasons.${isPro ? 'upgrade' : route.params.reason}`, {
    ...FREE_LIMITS,
    date: formatDayOfMonth(getStartOfNextMonth(now)),
  });
  return (
    <Screen
      contentStyle={{ paddingTop: spacing.md }}
      header={<PaywallHeader message={message} actions={actions} />}
      footer={
        footer && (
          <>
            {errorMessage && !isPro && <Notice tone="error" message={errorMessage} />}
            {footer}
          </>
        )
      }
    >
      <BenefitsTable />
      {content}
    </Screen>
  );
}
