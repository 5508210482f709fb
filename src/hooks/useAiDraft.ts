import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { DraftEndpoint } from '../api/aiApi';
import { hasErrorCode } from '../api/ApiError';
import { useServices } from '../context/ServicesContext';
import { refreshAiQuota } from '../redux/aiQuota';
import { useAppDispatch } from '../redux/hooks';
import { aiQuotaReceived } from '../redux/slice/aiQuotaSlice';
import { usePermissions } from './usePermissions';

export type AiDraftState<TFacts, TDraft> =
  | { status: 'idle' | 'drafting' | 'offline' | 'quotaExceeded' }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; draft: TDraft; facts: TFacts };

export interface AiDraft<TFacts, TDraft> {
  state: AiDraftState<TFacts, TDraft>;
  /** Resolves with the draft, or with null when the request fails or is cancelled. It never rejects. */
  requestDraft: (facts: TFacts) => Promise<TDraft | null>;
  /** Aborts a pending request, or dismisses its result, and returns to `idle`. */
  resetDraft: () => void;
}

/** The lifecycle of one draft request. `AiDraftStatus` renders every state except `idle` and `done`. */
export function useAiDraft<TFacts, TDraft>(
  sendRequest: DraftEndpoint<TFacts, TDraft>,
): AiDraft<TFacts, TDraft> {
  const { api, createId } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { tier } = usePermissions();
  const [state, setState] = useState<AiDraftState<TFacts, TDraft>>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  // The server counts an id once, so repeating an undelivered request reuses its id.
  const undeliveredRef = useRef<{ requestId: string; factsJson: string }>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function getRequestId(facts: TFacts): string {
    const factsJson = JSON.stringify(facts);
    if (undeliveredRef.current?.factsJson !== factsJson)
      undeliveredRef.current = { requestId: createId(), factsJson };
    return undeliveredRef.current.requestId;
  }

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'offline')) {
      setState({ status: 'offline' });
    } else if (hasErrorCode(error, 'ai_quota_exceeded')) {
      setState({ status: 'quotaExceeded' });
      void dispatch(refreshAiQuota());
      if (tier === 'free' && navigation.isFocused())
        navigation.navigate('Paywall', { reason: 'aiDrafts' });
    } else {
      if (hasErrorCode(error, 'ai_request_conflict')) undeliveredRef.current = null;
      setState({ status: 'failed', error });
    }
  }

  async function requestDraft(facts: TFacts): Promise<TDraft | null> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'drafting' });
    try {
      const body = { requestId: getRequestId(facts), facts };
      const { draft, quota } = await sendRequest(api, body, controller.signal);
      if (controller.signal.aborted) return null;
      undeliveredRef.current = null;
      dispatch(aiQuotaReceived(quota));
      setState({ status: 'done', draft, facts });
      return draft;
    } catch (error) {
      if (!controller.signal.aborted) handleError(error);
      return null;
    }
  }

  function resetDraft(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, requestDraft, resetDraft };
}
