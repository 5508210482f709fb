import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Chip } from '../../../components/Chip';
import type { Destination } from '../../../domain/resume/import/placeText';
import { removePendingText, type PendingText } from '../../../domain/resume/import/review';
import { PlaceTextSheet } from './PlaceTextSheet';
import { ReviewEntry } from './ReviewEntry';
import type { EditReview } from './useReviewEdits';

interface PendingTextCardProps {
  pendingTexts: PendingText[];
  destinations: Destination[];
  editReview: EditReview;
}

export function PendingTextCard({
  pendingTexts,
  destinations,
  editReview,
}: PendingTextCardProps): ReactNode {
  const { t } = useTranslation();
  const [selectedText, setSelectedText] = useState<PendingText | null>(null);
  const discardText = (id: string): boolean =>
    editReview(t('resume.review.discarded'), draft => removePendingText(draft, id));
  const describeReason = ({ reason }: PendingText): string | undefined =>
    reason === 'unplaced' ? undefined : t(`resume.review.pending.reasons.${reason}`);
  return (
    <>
      {pendingTexts.length > 0 && (
        <Card>
          <CardHeading
            title={t('resume.review.pending.title')}
            subtitle={t('resume.review.pending.hint')}
          />
          {pendingTexts.map(pending => (
            <ReviewEntry
              key={pending.id}
              caption={pending.heading}
              text={pending.text}
              warning={describeReason(pending)}
            >
              <Chip
                icon="plus"
                label={t('resume.review.pending.placeShort')}
                accessibilityLabel={t('resume.review.pending.place')}
                onPress={() => setSelectedText(pending)}
              />
              <Chip
                icon="trash-can-outline"
                label={t('resume.review.discard')}
                onPress={() => discardText(pending.id)}
              />
            </ReviewEntry>
          ))}
        </Card>
      )}
      {selectedText && (
        <PlaceTextSheet
          pending={selectedText}
          destinations={destinations}
          editReview={editReview}
          onDismissed={() => setSelectedText(null)}
        />
      )}
    </>
  );
}
