import { createNextState } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { showToast } from '../../../components/ToastHost';
import { isWithinStorageLimits, type ImportReview } from '../../../domain/resume/import/review';

/** Shows `message` with an Undo. Returns false, and changes nothing, when the result cannot be stored. */
export type EditReview = (message: string, edit: (draft: ImportReview) => void) => boolean;

export function useReviewEdits(initialReview: ImportReview): [ImportReview, EditReview] {
  const { t } = useTranslation();
  const [review, setReview] = useState(initialReview);
  // An Undo cannot change a review that was saved or discarded.
  useEffect(() => () => Toast.hide(), []);
  const editReview: EditReview = (message, edit) => {
    const editedReview = createNextState(review, edit);
    if (!isWithinStorageLimits(editedReview.resume)) return false;
    setReview(editedReview);
    // Each edit replaces the toast, so Undo always belongs to the latest one.
    showToast(message, { label: t('common.undo'), onPress: () => setReview(review) });
    return true;
  };
  return [review, editReview];
}
