import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MaxFontScaleContext } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createThemedStyles } from '../../../context/ThemeContext';
import { FREE_LIMITS, PRO_AI_DRAFTS_PER_DAY } from '../../../domain/entitlement/permissions';
import { FIXED_AREA_MAX_FONT_SCALE, spacing } from '../../../theme';

const BENEFITS = ['estimates', 'resumes', 'templates', 'comparison', 'aiDrafts', 'ads'] as const;
const LIMITS = { ...FREE_LIMITS, proAiDraftsPerDay: PRO_AI_DRAFTS_PER_DAY };

export function BenefitsTable(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
      <Card isList style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={[styles.cell, styles.nameCell]} />
          <AppText variant="caption" color="secondaryText" style={[styles.cell, styles.freeCell]}>
            {t('paywall.free')}
          </AppText>
          <AppText variant="captionStrong" color="link" style={[styles.cell, styles.proCell]}>
            {t('common.pro')}
          </AppText>
        </View>
        {BENEFITS.map(benefit => {
          const name = t(`paywall.benefits.${benefit}.name`);
          const free = t(`paywall.benefits.${benefit}.free`, LIMITS);
          const pro = t(`paywall.benefits.${benefit}.pro`, LIMITS);
          return (
            <View
              key={benefit}
              accessible
              role="group"
              aria-label={t('paywall.benefitSummary', { name, free, pro })}
              style={[styles.row, styles.bodyRow]}
            >
              <AppText variant="caption" style={[styles.cell, styles.nameCell]}>
                {name}
              </AppText>
              <AppText
                variant="caption"
                color="secondaryText"
                style={[styles.cell, styles.freeCell]}
              >
                {free}
              </AppText>
              <AppText variant="captionStrong" style={[styles.cell, styles.proCell]}>
                {pro}
              </AppText>
            </View>
          );
        })}
      </Card>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { paddingHorizontal: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { paddingVertical: spacing.sm },
  nameCell: { width: '43%', paddingLeft: spacing.gap, paddingRight: spacing.xs },
  freeCell: { width: '27%', paddingRight: spacing.sm, textAlign: 'right' },
  proCell: {
    width: '30%',
    paddingRight: spacing.gap,
    textAlign: 'right',
    backgroundColor: colors.selected,
  },
}));
