import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Plan } from '../../api/generated';
import { MaxFontScaleContext } from '../../components/AppText';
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
import { FIXED_AREA_MAX_FONT_SCALE, sizes, spacing } from '../../theme';
import { BenefitsTable } from './components/BenefitsTable';
import { PaywallHeader } from './components/PaywallHeader';
import { PLAN_OPTION_HEIGHT, PlanPicker } from './components/PlanPicker';
import { RenewalTerms, RenewalTermsSpacer } from './components/RenewalTerms';
import { StatusCard } from './components/StatusCard';
import { usePlans } from './usePlans';
import { usePurchaseActions } from './usePurchaseActions';

/** The window height, at the default font scale, at which both plans fit below the benefits. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 760;

/** Opens above the screen that reached a limit, which stays mounted with its input. */
export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isPro = usePermissions().tier === 'pro';
  const hasPendingReceipt = useAppSelector(selectHasPendingReceipt);
  const { plans, reloadPlans } = usePlans();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  const { height, fontScale } = useWindowDimensions();
  const actions = usePurchaseActions(closePaywall);
  const { runningAction, errorMessage } = actions;

  function closePaywall(): void {
    // A purchase can complete after the user has left this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderOffer(): { status?: ReactNode; options?: ReactNode; footer: ReactNode } {
    if (isPro) {
      return {
        status: <StatusCard status="subscribed" />,
        footer: <Button label={t('common.done')} onPress={closePaywall} />,
      };
    }
    if (hasPendingReceipt && runningAction !== 'purchase') {
      return {
        status: <StatusCard status="pending" />,
        footer: (
          <Button
            label={t('paywall.checkAgain')}
            isLoading={runningAction !== null}
            onPress={actions.resubmitReceipts}
          />
        ),
      };
    }
    if (plans.status === 'failed') {
      return {
        status: <StatusCard status="failed" />,
        footer: <Button label={t('common.retry')} onPress={reloadPlans} />,
      };
    }
    if (plans.status === 'loading') {
      return {
        options: [0, 1].map(index => <Skeleton key={index} height={PLAN_OPTION_HEIGHT} />),
        footer: (
          <>
            <Skeleton height={sizes.control} />
            <RenewalTermsSpacer />
          </>
        ),
      };
    }
    const offer = plans.offers.find(({ plan }) => plan === selectedPlan) ?? plans.offers[0];
    if (!offer) {
      return {
        status: <StatusCard status="noPlans" />,
        footer: <Button label={t('paywall.continueFree')} onPress={closePaywall} />,
      };
    }
    return {
      options: (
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

  const { status, options, footer } = renderOffer();
  const isBenefitsFirst = height / fontScale >= MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const message = t(`paywall.reasons.${isPro ? 'upgrade' : route.params.reason}`, {
    ...FREE_LIMITS,
    date: formatDayOfMonth(getStartOfNextMonth(now)),
  });
  return (
    <Screen
      contentStyle={{ paddingTop: spacing.md }}
      header={<PaywallHeader message={message} actions={actions} />}
      footer={
        <>
          {errorMessage && !isPro && <Notice tone="error" message={errorMessage} />}
          {footer}
        </>
      }
    >
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
        {status}
        {!isBenefitsFirst && options}
        <BenefitsTable />
        {isBenefitsFirst && options}
      </MaxFontScaleContext>
    </Screen>
  );
}
