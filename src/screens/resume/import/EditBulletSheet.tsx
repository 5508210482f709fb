import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { splitLines } from '../../../domain/resume/edits';
import {
  countCharacters,
  MAX_BULLET_LENGTH,
  removeUnstorableCharacters,
} from '../../../domain/resume/limits';
import { PasteField } from '../components/PasteField';

interface EditBulletSheetProps {
  initialText: string;
  /** Takes one text per bullet, and returns false when they cannot be stored. */
  onSave: (texts: string[]) => boolean;
  onDismissed: () => void;
}

/** Closing it in any way saves what was typed. */
export function EditBulletSheet({
  initialText,
  onSave,
  onDismissed,
}: EditBulletSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isVisible, setIsVisible] = useState(true);
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const lines = splitLines(removeUnstorableCharacters(text));
  const longestLength = Math.max(0, ...lines.map(countCharacters));
  const excessLength = longestLength - MAX_BULLET_LENGTH;
  const lengthError =
    excessLength > 0 ? t('resume.review.long.excess', { count: excessLength }) : undefined;

  function closeSheet(): void {
    const needsSave = isVisible && text !== initialText && text !== refusedText;
    if (!needsSave || onSave(lines)) setIsVisible(false);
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
        autoCorrect
        label={t('resume.review.long.label')}
        counter={`${longestLength} / ${MAX_BULLET_LENGTH}`}
        hint={t('resume.review.long.editHint')}
        error={text === refusedText ? t('resume.review.overLimit') : lengthError}
        value={text}
        onChangeText={setText}
      />
    </BottomSheet>
  );
}
