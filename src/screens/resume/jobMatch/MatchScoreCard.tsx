import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { createThemedStyles, useColors } from '../../../context/ThemeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE, radius, spacing, tones } from '../../../theme';

const TONE_BY_STRENGTH = { strong: 'success', partial: 'brand', low: 'warning' } as const;

function getStrength(score: number): keyof typeof TONE_BY_STRENGTH {
  if (score >= 75) return 'strong';
  return score >= 40 ? 'partial' : 'low';
}

interface MatchScoreCardProps {
  score: number;
  matchedCount: number;
  totalCount: number;
}

export function MatchScoreCard({
  score,
  matchedCount,
  totalCount,
}: MatchScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const strength = getStrength(score);
  const tone = TONE_BY_STRENGTH[strength];
  return (
    <Card>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="amount"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {t('resume.match.score', { score })}
        </AppText>
        <Badge label={t(`resume.match.strength.${strength}`)} tone={tone} />
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${score}%`, backgroundColor: colors[tones[tone].foreground] },
          ]}
        />
      </View>
      <AppText color="secondaryText">
        {t('resume.match.explanation', { matchedCount, totalCount })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.inset },
  fill: { height: '100%', borderRadius: radius.pill },
}));
