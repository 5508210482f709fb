import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { LockedOffer } from '../../../domain/offer/compareOffers';
import { wrapWords } from '../../../domain/offer/wrapWords';
import { FIXED_LAYOUT_MAX_FONT_SCALE, radius, spacing } from '../../../theme';
import { LOCKED_COLUMN_WIDTH } from './useTableMetrics';

const MAX_LINE_LENGTH = 7;
const MAX_LINE_COUNT = 2;

/** One column stands for all locked offers. */
export function LockedColumn({ offers }: { offers: LockedOffer[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const textValues = { count: offers.length, company: offers[0]?.company };
  const titleLines = wrapWords(t('offer.compare.lockedTitle', textValues), MAX_LINE_LENGTH);
  return (
    <Touchable
      aria-label={t('offer.compare.locked', textValues)}
      onPress={() => navigation.navigate('Paywall', { reason: 'comparison' })}
      style={styles.column}
    >
      <View style={styles.header}>
        {titleLines.slice(0, MAX_LINE_COUNT).map((line, index) => (
          <AppText
            key={index}
            variant="captionStrong"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {line}
          </AppText>
        ))}
      </View>
      <Icon name="lock" />
      <View style={styles.proPill}>
        <AppText
          variant="captionStrong"
          color="onBrand"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {t('common.pro')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    width: LOCKED_COLUMN_WIDTH,
    alignItems: 'center',
    gap: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.inset,
  },
  header: { alignSelf: 'stretch', paddingVertical: spacing.gap, paddingHorizontal: 2 },
  proPill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
