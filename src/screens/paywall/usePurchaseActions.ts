import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../api/generated';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../context/ServicesContext';
import {
  purchasePlan,
  restorePurchases,
  selectHasPendingReceipt,
  submitPendingReceipts,
} from '../../redux/entitlement';
import type { AppThunk } from '../../redux/store';
import { describeBillingError } from './describeBillingError';

type PurchaseAction = 'purchase' | 'restore' | 'resubmit';

export interface PurchaseActions {
  runningAction: PurchaseAction | null;
  errorMessage: string | null;
  purchase: (plan: Plan) => void;
  restore: () => void;
  resubmitReceipts: () => void;
}

/** Runs the store actions, and calls `onProConfirmed` when the server confirms Pro after one. */
export function usePurchaseActions(onProConfirmed?: () => void): PurchaseActions {
  const { t } = useTranslation();
  const { store } = useServices();
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: PurchaseAction, thunk: AppThunk<Promise<void>>): Promise<void> {
    setRunningAction(action);
    setErrorMessage(null);
    try {
      await store.dispatch(thunk);
      if (store.getState().entitlement.lastKnown?.tier === 'pro') {
        showToast(t('paywall.confirmed'));
        onProConfirmed?.();
      } else {
        setErrorMessage(t('paywall.errors.noSubscription'));
      }
    } catch (error) {
      // The first failed upload is shown as a pending purchase instead of an error.
      const isNewlyPending = action !== 'resubmit' && selectHasPendingReceipt(store.getState());
      if (!isNewlyPending) setErrorMessage(describeBillingError(error, t));
    }
    setRunningAction(null);
  }

  return {
    runningAction,
    errorMessage,
    purchase: plan => void runAction('purchase', purchasePlan(plan)),
    restore: () => void runAction('restore', restorePurchases()),
    resubmitReceipts: () => void runAction('resubmit', submitPendingReceipts()),
  };
}
