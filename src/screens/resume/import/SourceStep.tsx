import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ResumeImportResult } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { DiscardPrompt } from '../../../components/modal/DiscardPrompt';
import { Notice } from '../../../components/Notice';
import { useColors } from '../../../context/ThemeContext';
import { isBlank } from '../../../domain/resume/sections';
import { useAppSelector } from '../../../redux/hooks';
import { PasteField } from '../components/PasteField';
import { describeImportError, isRetryable } from './describeImportError';
import { useResumeImport } from './useResumeImport';

const SOURCES = ['file', 'text'] as const;

export function SourceStep({
  onImported,
}: {
  onImported: (result: ResumeImportResult) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useAppSelector(({ status }) => status.isOnline);
  const { state, importFile, importText, resetImport } = useResumeImport(onImported);
  const [source, setSource] = useState<(typeof SOURCES)[number]>('file');
  const [text, setText] = useState('');

  const submitButton =
    source === 'file' ? (
      <Button
        icon="folder-open-outline"
        label={t('resume.import.chooseFile')}
        isDisabled={!isOnline}
        onPress={() => void importFile()}
      />
    ) : (
      <Button
        label={t('resume.import.submitText')}
        isDisabled={!isOnline || isBlank(text)}
        onPress={() => void importText(text)}
      />
    );
  const footer = (
    <>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('common.errors.offline')} />
      )}
      {isOnline && state.status === 'failed' && (
        <Notice
          tone="error"
          message={describeImportError(state.error, t)}
          action={
            isRetryable(state.error)
              ? { label: t('common.retry'), onPress: () => void state.retry() }
              : undefined
          }
        />
      )}
      {state.status === 'importing' ? (
        <Button variant="secondary" label={t('common.cancel')} onPress={resetImport} />
      ) : (
        submitButton
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('resume.import.title')} />} footer={footer}>
      {state.status === 'importing' ? (
        <EmptyState
          icon="file-search-outline"
          title={t('resume.import.progressTitle')}
          text={state.fileName || t('resume.import.progressText')}
        >
          <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
        </EmptyState>
      ) : (
        <>
          <SegmentedControl
            accessibilityLabel={t('resume.import.source')}
            values={SOURCES}
            selectedValue={source}
            getLabel={value => t(`resume.import.sources.${value}`)}
            onSelect={value => {
              setSource(value);
              resetImport();
            }}
          />
          {source === 'file' ? (
            <EmptyState
              icon="file-import-outline"
              tone="ai"
              title={t('resume.import.fileTitle')}
              text={t('resume.import.fileText')}
            />
          ) : (
            <PasteField
              label={t('resume.import.textLabel')}
              placeholder={t('resume.import.textPlaceholder')}
              value={text}
              onChangeText={newText => {
                setText(newText);
                resetImport();
              }}
            />
          )}
        </>
      )}
      <AppText variant="caption" color="secondaryText" align="center">
        {t('resume.import.privacy')}
      </AppText>
      <DiscardPrompt isDirty={!isBlank(text)} />
    </Screen>
  );
}
