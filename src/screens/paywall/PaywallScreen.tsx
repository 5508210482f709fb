import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { HeroHeader } from '../../components/layout/HeroHeader';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { formatDayOfMonth, getStartOfNextMonth } from '../../domain/dates';
import { useMoney } from '../../hooks/useMoney';
import type { RootScreenProps } from '../../navigation/types';
import type { PlanOffer } from '../../services/billing';
import { spacing } from '../../theme';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { billing, getCurrentTime } = useServices();
  const money = useMoney();
  const [plans, setPlans] = useState<PlanOffer[] | null>(null);
  useEffect(() => {
    billing.getPlans().then(setPlans, () => setPlans([]));
  }, [billing]);
  return (
    <Screen
      contentStyle={{ paddingTop: spacing.md }}
      header={
        <HeroHeader>
          <IconButton
            icon="close"
            color="onBrand"
            accessibilityLabel={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          <AppText role="heading" variant="display" color="onBrand">
            {t('paywall.title')}
          </AppText>
          <AppText color="onBrand">
            {t(`paywall.reasons.${route.params.reason}`, {
              date: formatDayOfMonth(getStartOfNextMonth(getCurrentTime())),
            })}
          </AppText>
        </HeroHeader>
      }
    >
      {plans?.map(({ plan, price, currency }) => (
        <Card key={plan} isList>
          <ListRow
            title={t(`paywall.plans.${plan}`)}
            trailing={<AppText variant="subheading">{money.formatAmount(price, currency)}</AppText>}
          />
        </Card>
      ))}
      {plans?.length === 0 && <Notice message={t('paywall.noPlans')} />}
    </Screen>
  );
}
