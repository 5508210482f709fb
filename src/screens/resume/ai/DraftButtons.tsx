import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiPill } from '../../../components/ai/AiPill';
import type { BulletAddress } from './BulletDraftSheet';
import { useOpenDraftSheet } from './DraftSheetProvider';

export function WriteSummaryButton(): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenDraftSheet();
  return <AiPill label={t('resume.ai.writeSummary')} onPress={() => openSheet('summary')} />;
}

interface ImproveButtonProps {
  target: BulletAddress;
  bulletLabel: string;
  isDisabled: boolean;
}

export function ImproveButton({ target, bulletLabel, isDisabled }: ImproveButtonProps): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenDraftSheet();
  return (
    <AiPill
      label={t('resume.ai.improve')}
      accessibilityLabel={t('resume.ai.improveItem', { name: bulletLabel })}
      isDisabled={isDisabled}
      onPress={() => openSheet(target)}
    />
  );
}
