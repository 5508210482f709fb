import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/form/TextField';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { OptionList } from '../../../components/modal/OptionSheet';
import { useServices } from '../../../context/ServicesContext';
import { placeText, type Destination } from '../../../domain/resume/import/placeText';
import { removePendingText, type PendingText } from '../../../domain/resume/import/review';
import { removeUnstorableCharacters } from '../../../domain/resume/limits';
import { isBlank } from '../../../domain/resume/sections';
import type { EditReview } from './useReviewEdits';

interface PlaceTextSheetProps {
  pending: PendingText;
  destinations: Destination[];
  editReview: EditReview;
  onDismissed: () => void;
}

function describeDestination(
  destination: Destination,
  t: TFunction,
): { title: string; subtitle: string } {
  switch (destination.type) {
    case 'contact':
      return {
        title: t(`resume.fields.${destination.field}`),
        subtitle: t('resume.review.place.asContact'),
      };
    case 'link':
      return { title: t('resume.fields.url'), subtitle: t('resume.review.place.asContact') };
    case 'job':
      return {
        title: destination.name || t('resume.sections.experience.item'),
        subtitle: t('resume.review.place.asBullet'),
      };
    case 'section':
      return {
        title: t(`resume.sections.${destination.kind}.name`),
        subtitle: t(
          ['summary', 'skills'].includes(destination.kind)
            ? 'resume.review.place.atEnd'
            : 'resume.review.place.asItem',
        ),
      };
  }
}

/** Closing it without a choice keeps the text pending, with any change that was typed. */
export function PlaceTextSheet({
  pending,
  destinations,
  editReview,
  onDismissed,
}: PlaceTextSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [text, setText] = useState(pending.text);
  const [isVisible, setIsVisible] = useState(true);
  const [isRefused, setIsRefused] = useState(false);
  const refusal = isRefused ? t('resume.review.overLimit') : undefined;

  function placeAt(destination: Destination | undefined): void {
    if (!destination || !isVisible || isBlank(text)) return;
    const message = t('resume.review.place.done', {
      name: describeDestination(destination, t).title,
    });
    const isPlaced = editReview(message, draft => {
      placeText(draft.resume, destination, removeUnstorableCharacters(text), createId);
      removePendingText(draft, pending.id);
    });
    setIsRefused(!isPlaced);
    setIsVisible(!isPlaced);
  }

  function closeSheet(): void {
    if (isVisible && text !== pending.text && !isBlank(text)) {
      editReview(t('resume.review.changed'), draft => {
        draft.pendingTexts = draft.pendingTexts.map(other =>
          other.id === pending.id ? { ...other, text } : other,
        );
      });
    }
    setIsVisible(false);
  }

  return (
    <BottomSheet
      title={t('resume.review.place.title')}
      isVisible={isVisible}
      onClose={closeSheet}
      onHidden={onDismissed}
      toolbar={
        <>
          <TextField
            label={t('resume.review.place.label')}
            error={isBlank(text) ? t('resume.review.place.blank') : refusal}
            value={text}
            onChangeText={setText}
            multiline
            style={styles.input}
          />
          <AppText role="heading" variant="captionStrong" color="secondaryText">
            {t('resume.review.place.destination')}
          </AppText>
        </>
      }
    >
      <OptionList
        options={destinations.map((destination, index) => ({
          value: String(index),
          ...describeDestination(destination, t),
        }))}
        onSelect={index => placeAt(destinations[Number(index)])}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
