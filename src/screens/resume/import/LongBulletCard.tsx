import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Chip } from '../../../components/Chip';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { replaceBullet, splitSentences, type LongBullet } from '../../../domain/resume/longBullets';
import { formatItemName } from '../../../domain/resume/sections';
import { describeBulletExcess } from '../components/describeBulletExcess';
import { EditBulletSheet } from './EditBulletSheet';
import { ReviewEntry } from './ReviewEntry';
import type { EditReview } from './useReviewEdits';

interface LongBulletCardProps {
  bullets: LongBullet[];
  editReview: EditReview;
}

export function LongBulletCard({ bullets, editReview }: LongBulletCardProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [editedBullet, setEditedBullet] = useState<LongBullet | null>(null);
  const replaceText = (id: string, texts: string[], message: string): boolean =>
    editReview(message, draft => replaceBullet(draft.resume, id, texts, createId));
  const deferBullet = (id: string): boolean =>
    editReview(t('resume.review.long.deferred'), draft => void draft.deferredBulletIds.push(id));

  function splitBullet({ id, text }: LongBullet): void {
    if (!replaceText(id, splitSentences(text), t('resume.review.long.splitDone')))
      showToast(t('resume.review.overLimit'));
  }

  return (
    <>
      {bullets.length > 0 && (
        <Card>
          <CardHeading
            title={t('resume.review.long.title')}
            subtitle={t('resume.check.rules.longBullet.reason')}
          />
          {bullets.map(bullet => (
            <ReviewEntry
              key={bullet.id}
              caption={formatItemName(bullet.item)}
              text={bullet.text}
              warning={describeBulletExcess(bullet.text, t)}
              warningColor="error"
            >
              {splitSentences(bullet.text).length > 1 && (
                <Chip
                  icon="call-split"
                  label={t('resume.review.long.split')}
                  onPress={() => splitBullet(bullet)}
                />
              )}
              <Chip
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => setEditedBullet(bullet)}
              />
              <Chip
                icon="clock-outline"
                label={t('resume.review.long.defer')}
                onPress={() => deferBullet(bullet.id)}
              />
              <Chip
                icon="trash-can-outline"
                label={t('resume.review.discard')}
                onPress={() => replaceText(bullet.id, [], t('resume.bullets.removed'))}
              />
            </ReviewEntry>
          ))}
        </Card>
      )}
      {editedBullet && (
        <EditBulletSheet
          initialText={editedBullet.text}
          onSave={texts => replaceText(editedBullet.id, texts, t('resume.review.changed'))}
          onDismissed={() => setEditedBullet(null)}
        />
      )}
    </>
  );
}
