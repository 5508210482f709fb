import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../context/ServicesContext';
import type { RootScreenProps } from '../../navigation/types';
import { BenefitsTable } from '../paywall/components/BenefitsTable';
import { describeBillingError } from '../paywall/describeBillingError';
import { usePurchaseActions } from '../paywall/usePurchaseActions';
import { SubscriptionRow } from './components/SubscriptionRow';
import { useSubscription } from './useSubscription';

export function SubscriptionScreen({ navigation }: RootScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const subscription = useSubscription();
  const { runningAction, errorMessage, restore } = usePurchaseActions();
  const isFree = subscription.status === 'free';
  const isGranted = !isFree && subscription.plan === null;

  function openStorePage(): void {
    billing.manage().catch((error: unknown) => {
      const message = describeBillingError(error, t);
      if (message) showToast(message);
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.subscription.title')} />}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          {isFree && (
            <Button
              label={t('settings.subscription.seePlans')}
              onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
            />
          )}
          {!isFree && !isGranted && (
            <Button label={t('settings.subscription.changeOrCancel')} onPress={openStorePage} />
          )}
          <Button
            variant="link"
            label={t('settings.subscription.restore')}
            isLoading={runningAction !== null}
            onPress={restore}
          />
        </>
      }
    >
      <Card isList>
        <SubscriptionRow />
      </Card>
      {isGranted && <Notice message={t('settings.subscription.grantedNote')} />}
      <BenefitsTable />
      <Card isList>
        <ListRow
          icon="text-box-outline"
          title={t('paywall.terms.title')}
          subtitle={t('settings.subscription.termsHint')}
          onPress={() => navigation.navigate('SubscriptionTerms')}
        />
      </Card>
    </Screen>
  );
}
