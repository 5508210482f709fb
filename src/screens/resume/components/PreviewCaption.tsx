import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Resume } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { spacing } from '../../../theme';
import { usePageCount } from '../hooks/usePageCount';

export function PreviewCaption({ resume }: { resume: Resume }): ReactNode {
  const { t } = useTranslation();
  const pageCount = usePageCount(resume);
  const statusText = t(
    pageCount === null ? 'resume.preview.noPageCount' : 'resume.preview.counting',
  );
  return (
    <View aria-live="polite" style={styles.row}>
      <Badge
        icon="file-document-outline"
        tone={pageCount ? 'brand' : 'neutral'}
        label={pageCount ? t('resume.preview.pageCount', { count: pageCount }) : statusText}
      />
      <AppText variant="caption" color="secondaryText">
        {t(`resume.templates.${resume.templateId}.name`)} ·{' '}
        {t(`resume.paperSizes.${resume.paperSize}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
