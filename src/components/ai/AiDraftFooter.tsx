import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiDraftState } from '../../hooks/useAiDraft';
import { describeError } from '../../i18n/describeError';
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
  const hasFailed = state.status === 'failed';

  function renderStatus(): ReactNode {
    if (!isOnline && !isDrafting)
      return (
        <Notice tone="warning" icon="cloud-off-outline" message={t('common.errors.offline')} />
      );
    // The button below retries, so these two states need no action of their own.
    if (state.status === 'offline') return null;
    if (hasFailed) return <Notice tone="error" message={describeError(state.error, t)} />;
    return <AiDraftStatus state={state} onCancel={onCancel} onRetry={onRequest} />;
  }

  return (
    <>
      {renderStatus()}
      {!isDrafting && (
        <Button
          icon={hasFailed ? 'refresh' : 'creation'}
          label={hasFailed ? t('common.retry') : label}
          isDisabled={!isOnline}
          onPress={onRequest}
        />
      )}
      <RemainingDrafts align="center" />
    </>
  );
}
