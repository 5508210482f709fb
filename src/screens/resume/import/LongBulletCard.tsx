import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Chip } from '../../../components/Chip';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { splitLines } from '../../../domain/resume/edits';
import {
  replaceBullet,
  separateSentences,
  type LongBullet,
} from '../../../domain/resume/import/longBullets';
import { formatItemName } from '../../../domain/resume/import/review';
import {
  countCharacters,
  MAX_BULLET_LENGTH,
  removeUnstorableCharacters,
} from '../../../domain/resume/limits';
import { joinTexts } from '../../../domain/resume/render/buildOutline';
import { PasteField } from '../components/PasteField';
import { ReviewEntry } from './ReviewEntry';
import type { EditReview } from './useReviewEdits';

interface EditBulletSheetProps {
  initialText: string;
  /** Returns false when the text cannot be stored. */
  onSave: (text: string) => boolean;
  onDismissed: () => void;
}

/** Closing it in any way saves what was typed. */
function EditBulletSheet({ initialText, onSave, onDismissed }: EditBulletSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isVisible, setIsVisible] = useState(true);
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const longestLength = Math.max(0, ...splitLines(text).map(countCharacters));

  function closeSheet(): void {
    const isSettled = !isVisible || text === initialText || text === refusedText;
    if (isSettled || onSave(removeUnstorableCharacters(text))) setIsVisible(false);
    else setRefusedText(text);
  }

  return (
    <BottomSheet
      title={t('resume.review.long.editTitle')}
      isVisible={isVisible}
      onClose={closeSheet}
      onHidden={onDismissed}
      footer={
        <Button label={t('common.done')} isDisabled={text === refusedText} onPress={closeSheet} />
      }
    >
      <PasteField
        label={t('resume.review.long.label')}
        counter={`${longestLength} / ${MAX_BULLET_LENGTH}`}
        hint={t('resume.review.long.editHint')}
        error={text === refusedText ? t('resume.review.noRoom') : undefined}
        value={text}
        onChangeText={setText}
      />
    </BottomSheet>
  );
}

export function LongBulletCard({
  bullets,
  editReview,
}: {
  bullets: LongBullet[];
  editReview: EditReview;
}): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [editedBullet, setEditedBullet] = useState<LongBullet | null>(null);
  const replaceText = (id: string, text: string, message: string): boolean =>
    editReview(message, draft => replaceBullet(draft.resume, id, text, createId));
  const acceptBullet = (id: string): boolean =>
    editReview(t('resume.review.long.kept'), draft => void draft.acceptedBulletIds.push(id));

  function splitBullet({ id, text }: LongBullet): void {
    if (!replaceText(id, separateSentences(text), t('resume.review.long.splitDone')))
      showToast(t('resume.review.noRoom'));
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
              caption={joinTexts(
                [
                  formatItemName(bullet.item),
                  t('resume.editor.excess', {
                    count: countCharacters(bullet.text) - MAX_BULLET_LENGTH,
                  }),
                ],
                ' · ',
              )}
              text={bullet.text}
            >
              {separateSentences(bullet.text).includes('\n') && (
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
                icon="check"
                label={t('resume.review.long.keep')}
                onPress={() => acceptBullet(bullet.id)}
              />
              <Chip
                icon="trash-can-outline"
                label={t('resume.review.discard')}
                onPress={() => replaceText(bullet.id, '', t('resume.bullets.removed'))}
              />
            </ReviewEntry>
          ))}
        </Card>
      )}
      {editedBullet && (
        <EditBulletSheet
          initialText={editedBullet.text}
          onSave={text => replaceText(editedBullet.id, text, t('resume.review.changed'))}
          onDismissed={() => setEditedBullet(null)}
        />
      )}
    </>
  );
}
