import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import {
  computeMonthlyPrice,
  computeSavingPercent,
  type PlanOffer,
} from '../../../domain/entitlement/plans';
import { useMoney } from '../../../hooks/useMoney';
import { radius, spacing } from '../../../theme';

export const PLAN_OPTION_HEIGHT = 72;

interface PlanPickerProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ offers, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.options}>
      {offers.map(offer => {
        const { plan, price, currency } = offer;
        const isSelected = plan === selectedPlan;
        const percent = computeSavingPercent(offer, offers);
        const monthlyPrice = money.formatAmount(computeMonthlyPrice(offer), currency);
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size={24}
              color={isSelected ? 'link' : 'secondaryText'}
            />
            <View style={styles.text}>
              <View style={styles.title}>
                <AppText variant="label">{t(`paywall.plans.${plan}`)}</AppText>
                {percent > 0 && <Badge tone="success" label={t('paywall.saving', { percent })} />}
              </View>
              <AppText variant="caption" color="secondaryText">
                {t(`paywall.billing.${plan}`, { monthlyPrice })}
              </AppText>
            </View>
            <AppText variant="subheading">{money.formatAmount(price, currency)}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { gap: spacing.gap },
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.selected },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
