import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Offer } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SwipeTouchable, Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import { findCity } from '../../../domain/city/cities';
import { computeCompensation, PAY_COMPONENTS } from '../../../domain/offer/compensation';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import { sizes, spacing } from '../../../theme';
import { CompensationBar, CompensationLegend } from './CompensationBar';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  /** Selected beyond the free plan's limit. */
  isLocked: boolean;
  onToggle: () => void;
  onEdit: () => void;
  onOpenMenu: () => void;
}

export function OfferCard({
  offer,
  isSelected,
  isLocked,
  onToggle,
  onEdit,
  onOpenMenu,
}: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const city = findCity(useDataset(), offer.cityId);
  const compensation = computeCompensation(offer);
  const { company, currency } = offer;
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      {/* SwipeTouchable supports only the button role. */}
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('offer.list.select', { company })}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
          color={isSelected ? 'link' : 'secondaryText'}
          size={24}
        />
      </Touchable>
      <View style={styles.body}>
        <SwipeTouchable onPress={onEdit} style={styles.summary}>
          <View style={styles.heading}>
            <AppText variant="subheading">{company}</AppText>
            <AppText variant="caption" color="secondaryText">
              {city?.name ?? t('offer.unknownCity')} · {currency}
            </AppText>
          </View>
          <View style={styles.figures}>
            <AppText variant="title">{money.formatAmount(compensation.total, currency)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('offer.list.perYear')}
            </AppText>
            {isLocked && (
              <Badge tone="warning" icon="lock-outline" label={t('offer.list.locked')} />
            )}
            {offer.isCurrentJob && <Badge tone="neutral" label={t('offer.list.current')} />}
            {Number(offer.signingBonus) > 0 && (
              <Badge
                tone="success"
                label={t('offer.list.signingBonus', {
                  amount: money.formatCompactAmount(offer.signingBonus, currency),
                })}
              />
            )}
          </View>
          <CompensationBar compensation={compensation} height={8} />
          <CompensationLegend
            components={PAY_COMPONENTS.filter(component => compensation[component].gt(0))}
            getValueText={component => money.formatCompactAmount(compensation[component], currency)}
          />
          {offer.notes ? (
            <View style={styles.notes}>
              <Icon name="note-text-outline" size={16} />
              <AppText
                variant="caption"
                color="secondaryText"
                numberOfLines={2}
                style={styles.body}
              >
                {offer.notes}
              </AppText>
            </View>
          ) : null}
        </SwipeTouchable>
      </View>
      <View style={styles.menu}>
        <SwipeTouchable
          aria-label={t('offer.list.actions', { company })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        >
          <Icon name="dots-horizontal" color="text" />
        </SwipeTouchable>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  selected: { borderColor: colors.link, backgroundColor: colors.selected },
  checkbox: { width: sizes.control, alignItems: 'center', paddingVertical: spacing.md },
  body: { flex: 1 },
  summary: { gap: 6, paddingVertical: spacing.md, paddingRight: spacing.md },
  heading: { paddingRight: spacing.xl },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  notes: { flexDirection: 'row', gap: spacing.xs },
  menu: { position: 'absolute', top: 6, right: 0 },
  menuButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
