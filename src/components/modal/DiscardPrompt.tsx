import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ConfirmDialog } from './ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardPromptProps {
  isDirty: boolean;
  title?: string;
  message?: string;
  /** Adds a button that saves and then leaves. */
  onSave?: () => void;
}

/**
 * Asks before a back button or gesture removes a screen with unsaved input. After a save, leave
 * with `popTo` or `replace`, which do not prompt.
 */
export function DiscardPrompt({ isDirty, title, message, onSave }: DiscardPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
      return;
    }
    setBlockedAction(action);
    setIsVisible(true);
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive={!onSave}
      confirmVariant={onSave ? 'secondary' : undefined}
      icon={onSave ? 'content-save-outline' : 'pencil-off-outline'}
      title={title ?? t('common.discard.title')}
      message={message ?? t('common.discard.message')}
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
      {onSave && (
        <Button
          label={t('common.discard.save')}
          onPress={() => {
            onSave();
            setIsVisible(false);
          }}
        />
      )}
    </ConfirmDialog>
  );
}
