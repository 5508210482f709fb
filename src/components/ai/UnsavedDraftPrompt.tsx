import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ConfirmDialog } from '../modal/ConfirmDialog';

interface UnsavedDraftPromptProps {
  title: string;
  isDraft: boolean;
  onSave: () => void;
}

/** Offers to save an AI draft before its screen is removed, since another draft would use quota. */
export function UnsavedDraftPrompt({ title, isDraft, onSave }: UnsavedDraftPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  usePreventRemove(isDraft, ({ data: { action } }) => {
    setBlockedAction(action);
    setIsVisible(true);
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="pencil-off-outline"
      title={title}
      message={t('ai.unsaved.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => setIsVisible(false)}
      onClose={() => {
        setBlockedAction(null);
        setIsVisible(false);
      }}
      onHidden={() => {
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    >
      <Button
        variant="secondary"
        label={t('ai.unsaved.save')}
        onPress={() => {
          onSave();
          setIsVisible(false);
        }}
      />
    </ConfirmDialog>
  );
}
