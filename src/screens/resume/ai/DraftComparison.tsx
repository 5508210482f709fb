import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../context/ThemeContext';
import { markChanges } from '../../../domain/resume/ai/markChanges';
import { MAX_BULLET_LENGTH } from '../../../domain/resume/limits';
import { isBlank } from '../../../domain/resume/sections';
import { fonts, radius, spacing } from '../../../theme';

/** Above it, a long word no longer fits half of the sheet's width. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface DraftComparisonProps {
  original: string;
  /** Null until the draft arrives. */
  draft: string | null;
}

/**
 * Removed words are struck through and added words are bold, except in a draft longer than a
 * bullet, where nearly every word differs. Large text, or text longer than a bullet, is stacked.
 */
export function DraftComparison({ original, draft }: DraftComparisonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hasOriginal = !isBlank(original);
  const isStacked =
    fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE ||
    Math.max(original.length, draft?.length ?? 0) > MAX_BULLET_LENGTH;
  const isMarked = hasOriginal && draft !== null && draft.length <= MAX_BULLET_LENGTH;
  const paneStyle = [styles.pane, !isStacked && styles.column];
  if (!hasOriginal && draft === null) return null;
  return (
    <View style={[styles.panes, !isStacked && styles.row]}>
      {hasOriginal && (
        <View style={paneStyle}>
          <AppText variant="captionStrong" color="secondaryText">
            {t('resume.ai.original')}
          </AppText>
          <AppText>
            {markChanges(original, isMarked ? draft : original).map(
              ({ text, isChanged }, index) => (
                <AppText
                  key={index}
                  color={isChanged ? 'secondaryText' : 'text'}
                  style={isChanged && styles.removed}
                >
                  {text}
                </AppText>
              ),
            )}
          </AppText>
        </View>
      )}
      {draft !== null && (
        <View aria-live="polite" style={[paneStyle, styles.draftPane]}>
          <View style={styles.caption}>
            <Icon name="creation" size={14} color="ai" />
            <AppText variant="captionStrong" color="ai">
              {t('resume.ai.draft')}
            </AppText>
          </View>
          <AppText>
            {markChanges(draft, isMarked ? original : draft).map(({ text, isChanged }, index) => (
              <AppText key={index} style={isChanged && styles.added}>
                {text}
              </AppText>
            ))}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panes: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  pane: {
    gap: spacing.xs,
    padding: spacing.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  draftPane: { borderColor: colors.aiAccent, backgroundColor: colors.aiFill },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  removed: { textDecorationLine: 'line-through' },
  added: { fontFamily: fonts.semibold },
}));
