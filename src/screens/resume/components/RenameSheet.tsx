import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { vResumeName } from '../../../api/generated/valibot.gen';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { removeUnstorableCharacters, STORAGE_LIMITS } from '../../../domain/resume/limits';

interface RenameSheetProps {
  name: string;
  isVisible: boolean;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function RenameSheet({ name, isVisible, onRename, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState<string | null>(null);
  const newName = removeUnstorableCharacters(typedName ?? name).trim();
  const isValid = v.is(vResumeName, newName);

  function submitName(): void {
    if (!isValid) return;
    onRename(newName);
    onClose();
  }

  return (
    <BottomSheet
      title={t('resume.rename.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setTypedName(null)}
      footer={<Button label={t('common.save')} isDisabled={!isValid} onPress={submitName} />}
    >
      <TextField
        label={t('resume.rename.label')}
        hint={t('resume.rename.hint')}
        error={isValid ? undefined : t('resume.rename.error', { max: STORAGE_LIMITS.nameLength })}
        value={typedName ?? name}
        onChangeText={setTypedName}
        onSubmitEditing={submitName}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
