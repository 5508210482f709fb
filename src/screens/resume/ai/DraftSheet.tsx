import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AiDraftStatus } from '../../../components/ai/AiDraftStatus';
import { RemainingDrafts } from '../../../components/ai/RemainingDrafts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow, buttonRowStyles } from '../../../components/ButtonRow';
import { Icon } from '../../../components/Icon';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { Notice, type LabelledAction } from '../../../components/Notice';
import { showToast } from '../../../components/ToastHost';
import { isBlank } from '../../../domain/resume/sections';
import type { AiDraftState } from '../../../hooks/useAiDraft';
import { spacing } from '../../../theme';
import type { TextBinding } from '../hooks/useResumeText';
import { DraftComparison } from './DraftComparison';
import { useReplaceText } from './useReplaceText';

/** Why no draft can be requested. `action` runs after the sheet has closed. */
interface DraftBlocker {
  message: string;
  action: LabelledAction;
}

interface DraftSheetProps extends PropsWithChildren {
  title: string;
  binding: TextBinding;
  /** The field's text when the sheet opened. The draft replaces no other text. */
  original: string;
  state: AiDraftState<unknown, { text: string }>;
  /** Shown until a draft arrives. */
  footer?: ReactNode;
  blocker?: DraftBlocker;
  onRetry: () => void;
  onAbort: () => void;
  onDismissed: () => void;
}

/** Shows a request's progress and its draft, and applies an accepted draft with an Undo. */
export function DraftSheet({
  title,
  binding,
  original,
  state,
  footer,
  blocker,
  onRetry,
  onAbort,
  onDismissed,
  children,
}: DraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const replaceText = useReplaceText(binding);
  const [decision, setDecision] = useState<'accepted' | 'rejected' | 'unblock' | null>(null);
  // The Paywall opens beneath a modal, so the sheet hides until its own screen is back.
  const isFocused = useIsFocused();
  const draft = state.status === 'done' ? state.draft.text : null;

  function rejectDraft(): void {
    if (state.status === 'drafting') onAbort();
    setDecision(previous => previous ?? 'rejected');
  }

  function applyDecision(): void {
    if (decision === null) return;
    if (decision === 'accepted' && draft !== null && replaceText(original, draft)) {
      showToast(t('resume.ai.accepted'), {
        label: t('common.undo'),
        onPress: () => void replaceText(draft, original),
      });
    }
    onDismissed();
    if (decision === 'unblock') blocker?.action.onPress();
  }

  const decisionButtons = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(isBlank(original) ? 'resume.ai.discard' : 'resume.ai.keepOriginal')}
        onPress={rejectDraft}
        style={buttonRowStyles.button}
      />
      <Button
        label={t('resume.ai.useDraft')}
        onPress={() => setDecision('accepted')}
        style={buttonRowStyles.button}
      />
    </ButtonRow>
  );
  return (
    <BottomSheet
      title={title}
      isVisible={isFocused && decision === null}
      onClose={rejectDraft}
      onHidden={applyDecision}
      footer={
        <>
          <AiDraftStatus state={state} onCancel={rejectDraft} onRetry={onRetry} />
          {blocker && (
            <Button label={blocker.action.label} onPress={() => setDecision('unblock')} />
          )}
          {draft === null ? footer : decisionButtons}
          <RemainingDrafts align="center" />
        </>
      }
    >
      {blocker && <Notice tone="warning" message={blocker.message} />}
      <DraftComparison original={original} draft={draft} />
      {draft !== null && (
        <View style={styles.assurance}>
          <Icon name="shield-check" size={16} color="success" />
          <AppText variant="caption" color="secondaryText" style={styles.assuranceText}>
            {t('resume.ai.assurance')}
          </AppText>
        </View>
      )}
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  assuranceText: { flex: 1 },
});
