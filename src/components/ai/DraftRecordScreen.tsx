import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftRecord } from '../../hooks/useDraftRecord';
import { Button } from '../Button';
import { ButtonRow, buttonRowStyles } from '../ButtonRow';
import { DeleteRecordButton } from '../DeleteRecordButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { DiscardPrompt } from '../modal/DiscardPrompt';
import { showToast } from '../ToastHost';

const TEXT_PREFIX_BY_TYPE = { script: 'negotiation', guidance: 'guidance' } as const;

interface DraftRecordScreenProps extends PropsWithChildren {
  record: Omit<DraftRecord<keyof typeof TEXT_PREFIX_BY_TYPE>, 'setData'>;
  /** Beside the Save button. It stays after the save. */
  secondaryButton?: ReactNode;
  /** The footer while there is neither a draft nor a saved record. */
  emptyFooter?: ReactNode;
}

/** The screen of a script or a plan: Save while it is a draft, and Delete afterwards. */
export function DraftRecordScreen({
  record: { type, id, data, isDraft, saveDraft },
  secondaryButton,
  emptyFooter,
  children,
}: DraftRecordScreenProps): ReactNode {
  const { t } = useTranslation();
  const prefix = TEXT_PREFIX_BY_TYPE[type];

  function saveWithToast(): void {
    saveDraft();
    showToast(t(`${prefix}.saved`));
  }

  const deleteButton = data && !isDraft && (
    <DeleteRecordButton type={type} id={id} message={t(`${prefix}.deleted`)} />
  );
  const saveButton = isDraft && (
    <Button label={t(`${prefix}.save`)} onPress={saveWithToast} style={buttonRowStyles.button} />
  );
  const buttons = (saveButton || secondaryButton) && (
    <ButtonRow>
      {secondaryButton}
      {saveButton}
    </ButtonRow>
  );

  return (
    <Screen
      header={<ScreenHeader title={t(`${prefix}.title`)} action={deleteButton} />}
      footer={data ? buttons : emptyFooter}
    >
      {children}
      <DiscardPrompt
        title={t(`${prefix}.unsavedTitle`)}
        message={t('ai.unsavedMessage')}
        isDirty={isDraft}
        onSave={saveWithToast}
      />
    </Screen>
  );
}
