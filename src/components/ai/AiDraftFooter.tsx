import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiDraftState } from '../../hooks/useAiDraft';
import { useAppSelector } from '../../redux/hooks';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { AiDraftStatus } from './AiDraftStatus';
import { RemainingDrafts } from './RemainingDrafts';

interface AiDraftFooterProps {
  label: string;
  state: AiDraftState<unknown, unknown>;
  onRequest: () => void;
  onCancel: () => void;
}

/** The footer of a screen whose main action requests a draft. */
export function AiDraftFooter({
  label,
  state,
  onRequest,
  onCancel,
}: AiDraftFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(({ status }) => status.isOnline);
  const isDrafting = state.status === 'drafting';
  return (
    <>
      {!isOnline && !isDrafting ? (
        <Notice tone="warning" icon="cloud-off-outline" message={t('common.errors.offline')} />
      ) : (
        state.status !== 'offline' && (
          <AiDraftStatus state={state} onCancel={onCancel} onRetry={onRequest} />
        )
      )}
      {!isDrafting && (
        <Button icon="creation" label={label} isDisabled={!isOnline} onPress={onRequest} />
      )}
      <RemainingDrafts align="center" />
    </>
  );
}
