import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ListRow } from '../../../components/ListRow';
import { DiscardPrompt } from '../../../components/modal/DiscardPrompt';
import { listDestinations } from '../../../domain/resume/import/placeText';
import {
  excludeItems,
  listChoosableItems,
  listExcessJobIds,
  type ImportReview,
} from '../../../domain/resume/import/review';
import { listLongBullets } from '../../../domain/resume/longBullets';
import { spacing } from '../../../theme';
import { ImportedContent } from './ImportedContent';
import { ItemChoiceCard } from './ItemChoiceCard';
import { LongBulletCard } from './LongBulletCard';
import { PendingTextCard } from './PendingTextCard';
import { SaveImportFooter } from './SaveImportFooter';
import { useReviewEdits } from './useReviewEdits';

export function ReviewStep({ initialReview }: { initialReview: ImportReview }): ReactNode {
  const { t } = useTranslation();
  const [review, editReview] = useReviewEdits(initialReview);
  const [excludedIds, setExcludedIds] = useState(listExcessJobIds(initialReview.resume));
  const { pendingTexts, deferredBulletIds } = review;
  const resume = excludeItems(review.resume, excludedIds);
  const choosableItems = listChoosableItems(review.resume, excludedIds);
  const longBullets = listLongBullets(resume).filter(({ id }) => !deferredBulletIds.includes(id));
  const hasItemChoice = choosableItems.length > 0;
  const issueCount = pendingTexts.length + longBullets.length + Number(hasItemChoice);
  return (
    <Screen
      header={<ScreenHeader title={t('resume.review.title')} />}
      footer={
        <SaveImportFooter
          resume={resume}
          pendingTextCount={pendingTexts.length}
          excludedItemCount={choosableItems.filter(({ id }) => excludedIds.includes(id)).length}
        />
      }
    >
      <Card isList>
        <ListRow
          icon={issueCount > 0 ? 'file-alert-outline' : 'file-check-outline'}
          tone={issueCount > 0 ? 'warning' : 'success'}
          title={
            issueCount > 0
              ? t('resume.review.issues', { count: issueCount })
              : t('resume.review.noIssues')
          }
          subtitle={t('resume.review.unsaved')}
        />
      </Card>
      <PendingTextCard
        pendingTexts={pendingTexts}
        destinations={listDestinations(resume)}
        editReview={editReview}
      />
      <LongBulletCard bullets={longBullets} editReview={editReview} />
      {hasItemChoice && (
        <ItemChoiceCard
          resume={review.resume}
          items={choosableItems}
          excludedIds={excludedIds}
          onChange={setExcludedIds}
        />
      )}
      <View style={styles.contentHeading}>
        <CardHeading
          title={t('resume.review.contentTitle')}
          subtitle={t('resume.review.contentText')}
        />
      </View>
      <ImportedContent resume={resume} />
      <DiscardPrompt isDirty />
    </Screen>
  );
}

const styles = StyleSheet.create({ contentHeading: { marginTop: spacing.sm } });
