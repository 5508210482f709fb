import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Resume } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { buildFileName } from '../../../domain/resume/fileName';
import { writeJsonResume } from '../../../domain/resume/jsonResume/writeJsonResume';
import { renderPlainText } from '../../../domain/resume/render/renderPlainText';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useAppSelector } from '../../../redux/hooks';
import { addResume, editResume, selectResume } from '../../../redux/resumes';
import { useResumeAccess } from '../hooks/useResumeAccess';
import { useSaveFeedback } from '../hooks/useSaveFeedback';
import { RenameSheet } from './RenameSheet';

interface MenuAction {
  name: 'rename' | 'duplicate' | 'copyText' | 'exportJson' | 'delete';
  icon: IconName;
  run: (resume: Resume) => void;
}

interface ResumeMenuProps {
  resumeId: string;
  onDelete?: () => void;
}

export function ResumeMenu({ resumeId, onDelete }: ResumeMenuProps): ReactNode {
  const { t } = useTranslation();
  const { store, clipboard, fileSharer, createId } = useServices();
  const name = useAppSelector(state => selectResume(state, resumeId)?.name ?? '');
  const { isEditable } = useResumeAccess(resumeId);
  const reportResult = useSaveFeedback();
  const deleteResume = useDeleteWithUndo('resume', t('resume.list.deleted'));
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const [selectedAction, setSelectedAction] = useState<MenuAction | null>(null);

  function renameResume(newName: string): void {
    reportResult(store.dispatch(editResume(resumeId, draft => void (draft.name = newName))));
  }

  function duplicateResume(resume: Resume): void {
    if (reportResult(store.dispatch(addResume(createId(), resume))))
      showToast(t('resume.menu.duplicated'));
  }

  function copyText(resume: Resume): void {
    clipboard.copyText(renderPlainText(resume));
    showToast(t('resume.menu.copied'));
  }

  function exportJson(resume: Resume): void {
    fileSharer
      .shareFile({
        name: buildFileName(resume.name, 'json'),
        mimeType: 'application/json',
        content: JSON.stringify(writeJsonResume(resume), null, 2),
        encoding: 'utf8',
      })
      .catch(() =>
        showToast(t('resume.export.jsonFailed'), {
          label: t('common.retry'),
          onPress: () => exportJson(resume),
        }),
      );
  }

  function deleteAndLeave(): void {
    onDelete?.();
    deleteResume(resumeId);
  }

  function runSelectedAction(): void {
    const resume = selectResume(store.getState(), resumeId);
    setSelectedAction(null);
    if (resume) selectedAction?.run(resume);
  }

  const actions: MenuAction[] = [
    { name: 'rename', icon: 'pencil-outline', run: () => setOpenSheet('rename') },
    { name: 'duplicate', icon: 'content-duplicate', run: duplicateResume },
    { name: 'copyText', icon: 'content-copy', run: copyText },
    { name: 'exportJson', icon: 'code-json', run: exportJson },
    { name: 'delete', icon: 'trash-can-outline', run: deleteAndLeave },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel={t('resume.menu.open', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      <BottomSheet
        title={name}
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        onHidden={runSelectedAction}
      >
        <View>
          {actions
            .filter(action => isEditable || action.name !== 'rename')
            .map(action => (
              <ListRow
                key={action.name}
                icon={action.icon}
                tone={action.name === 'delete' ? 'error' : 'brand'}
                title={t(`resume.menu.${action.name}`)}
                trailing={null}
                onPress={() => {
                  setSelectedAction(action);
                  setOpenSheet(null);
                }}
              />
            ))}
        </View>
      </BottomSheet>
      <RenameSheet
        name={name}
        isVisible={openSheet === 'rename'}
        onRename={renameResume}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
