import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteWithUndo } from '../hooks/useDeleteWithUndo';
import type { RecordType } from '../redux/records/recordTypes';
import { IconButton } from './IconButton';

interface DeleteRecordButtonProps {
  type: RecordType;
  id: string;
  /** Shown with an Undo action. */
  message: string;
}

/** A header action that deletes the screen's record and goes back. */
export function DeleteRecordButton({ type, id, message }: DeleteRecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteWithUndo(type, message);
  return (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={t('common.delete')}
      onPress={() => {
        navigation.goBack();
        deleteRecord(id);
      }}
    />
  );
}
