import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { draftBullet } from '../../../api/aiApi';
import { Button } from '../../../components/Button';
import { ButtonRow, buttonRowStyles } from '../../../components/ButtonRow';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { buildBulletFacts, FACT_LIMITS } from '../../../domain/resume/ai/facts';
import { hasNumber } from '../../../domain/resume/ats/textRules';
import { findItem, type ItemAddress } from '../../../domain/resume/edits';
import { isBlank } from '../../../domain/resume/sections';
import { useAiDraft } from '../../../hooks/useAiDraft';
import { useAppSelector } from '../../../redux/hooks';
import { bindBullet } from '../editor/bindings';
import { useBulletSplit } from '../hooks/useBulletSplit';
import { useResumeValue } from '../hooks/useResume';
import { DraftSheet } from './DraftSheet';

export interface BulletAddress extends ItemAddress {
  bulletId: string;
}

interface BulletDraftSheetProps {
  target: BulletAddress;
  onDismissed: () => void;
}

export function BulletDraftSheet({ target, onDismissed }: BulletDraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { state, requestDraft, resetDraft } = useAiDraft(draftBullet);
  const isOnline = useAppSelector(({ status }) => status.isOnline);
  const binding = bindBullet(target, target.bulletId, createId);
  const item = useResumeValue(resume => findItem(resume, target));
  const currentText = useResumeValue(binding.read) ?? '';
  const [original] = useState(currentText);
  const split = useBulletSplit(target.bulletId, currentText);
  const [suppliedNumber, setSuppliedNumber] = useState('');
  const isTooLong = original.length > FACT_LIMITS.improvedBulletLength;
  const needsNumber = !isTooLong && !hasNumber(original);
  const isAskingForNumber = needsNumber && state.status === 'idle';

  function sendRequest(number: string): void {
    if (item) void requestDraft(buildBulletFacts(item, original, number));
  }

  function skipNumber(): void {
    setSuppliedNumber('');
    sendRequest('');
  }

  const handleOpen = useEffectEvent(() => {
    if (!isTooLong && !needsNumber) sendRequest('');
  });
  useEffect(() => handleOpen(), []);

  const lengthBlocker = {
    message: t('resume.ai.bulletTooLong', { max: FACT_LIMITS.improvedBulletLength }),
    action: {
      label: split
        ? t('resume.bullets.split', { count: split.sentenceCount })
        : t('resume.ai.backToBullet'),
      onPress: () => split?.splitBullet(),
    },
  };
  const numberButtons = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('resume.ai.number.skip')}
        isDisabled={!isOnline}
        onPress={skipNumber}
        style={buttonRowStyles.button}
      />
      <Button
        icon="creation"
        label={t('resume.ai.number.submit')}
        isDisabled={!isOnline || isBlank(suppliedNumber)}
        onPress={() => sendRequest(suppliedNumber)}
        style={buttonRowStyles.button}
      />
    </ButtonRow>
  );
  return (
    <DraftSheet
      title={t('resume.ai.bulletTitle')}
      binding={binding}
      original={original}
      state={state}
      footer={isAskingForNumber && numberButtons}
      blocker={isTooLong ? lengthBlocker : undefined}
      onRetry={() => sendRequest(suppliedNumber)}
      onAbort={resetDraft}
      onDismissed={onDismissed}
    >
      {isAskingForNumber && (
        <TextField
          label={t('resume.ai.number.label')}
          hint={t('resume.ai.number.hint')}
          placeholder={t('resume.ai.number.placeholder')}
          value={suppliedNumber}
          onChangeText={setSuppliedNumber}
          maxLength={FACT_LIMITS.numberLength}
          returnKeyType="done"
        />
      )}
      {isAskingForNumber && !isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('common.errors.offline')} />
      )}
    </DraftSheet>
  );
}
