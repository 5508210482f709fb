import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Resume } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { usePageCount } from '../hooks/usePageCount';

export function PageCountBadge({ resume }: { resume: Resume }): ReactNode {
  const { t } = useTranslation();
  const pageCount = usePageCount(resume);
  const paperSize = t(`resume.paperSizes.${resume.paperSize}`);
  const statusText = t(
    pageCount === null ? 'resume.preview.noPageCount' : 'resume.preview.counting',
  );
  return (
    <View aria-live="polite" style={styles.container}>
      <Badge
        icon="file-document-outline"
        tone={pageCount ? 'brand' : 'neutral'}
        label={
          pageCount ? t('resume.preview.pageCount', { count: pageCount, paperSize }) : statusText
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
