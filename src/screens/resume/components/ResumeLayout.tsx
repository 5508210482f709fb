import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../redux/hooks';
import { selectResume } from '../../../redux/resumes';
import { DraftSheetProvider } from '../ai/DraftSheetProvider';
import { ResumeIdContext } from '../hooks/useResume';
import { useResumeAccess } from '../hooks/useResumeAccess';

interface ResumeLayoutProps extends PropsWithChildren {
  resumeId: string;
  title: string;
  headerAction?: ReactNode;
  /** Defaults to a Done button. */
  footer?: ReactNode;
  /** A viewer also opens for a read-only resume, and its content scrolls itself. */
  isViewer?: boolean;
}

export function DeletedState({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-remove-outline"
      tone="neutral"
      title={title}
      text={t('resume.deleted.text')}
      action={{ label: t('resume.deleted.action'), onPress: () => navigation.goBack() }}
    />
  );
}

function ReadOnlyState({ resumeId }: { resumeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('resume.readOnly.title')}
      text={t('resume.readOnly.text')}
      action={{
        label: t('resume.readOnly.view'),
        onPress: () => navigation.navigate('ResumePreview', { resumeId }),
      }}
    >
      <Button
        variant="link"
        label={t('resume.readOnly.upgrade')}
        onPress={() => navigation.navigate('Paywall', { reason: 'resumes' })}
      />
    </EmptyState>
  );
}

/** Provides `resumeId` to the fields inside, and replaces them when the resume is deleted or locked. */
export function ResumeLayout({
  resumeId,
  title,
  headerAction,
  footer,
  isViewer = false,
  children,
}: ResumeLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDeleted = useAppSelector(state => selectResume(state, resumeId) === undefined);
  const hasStorageError = useAppSelector(state => state.status.hasStorageError);
  const { isEditable } = useResumeAccess(resumeId);

  if (isDeleted || !(isEditable || isViewer)) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        {isDeleted ? (
          <DeletedState title={t('resume.deleted.resumeTitle')} />
        ) : (
          <ReadOnlyState resumeId={resumeId} />
        )}
      </Screen>
    );
  }
  return (
    <ResumeIdContext value={resumeId}>
      <DraftSheetProvider>
        <Screen
          header={<ScreenHeader title={title} action={headerAction} />}
          isScrollable={!isViewer}
          footer={
            <>
              {hasStorageError && <Notice tone="error" message={t('resume.saveErrors.storage')} />}
              {footer ?? <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
            </>
          }
        >
          {children}
        </Screen>
      </DraftSheetProvider>
    </ResumeIdContext>
  );
}
