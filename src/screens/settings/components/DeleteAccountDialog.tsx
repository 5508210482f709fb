import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../../../components/modal/AppModal';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { describeError } from '../../../i18n/describeError';
import { deleteAccount } from '../../../redux/account';
import { useSubscription } from '../useSubscription';

export function DeleteAccountDialog({ isVisible, onClose }: ModalProps): ReactNode {
  const { t } = useTranslation();
  const { store, sync } = useServices();
  const subscription = useSubscription();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDeletion(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await store.dispatch(deleteAccount());
      showToast(t('settings.deleteAccount.done'));
    } catch (error) {
      setErrorMessage(describeError(error, t));
      // The server may have deleted the account. Sync retries until it answers, and then erases this device.
      void sync.syncNow();
    }
    setIsBusy(false);
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isBusy={isBusy}
      isDestructive
      icon="account-remove-outline"
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      onConfirm={() => void confirmDeletion()}
      onClose={() => {
        if (!isBusy) onClose();
      }}
      onHidden={() => setErrorMessage(null)}
    >
      {subscription.status !== 'free' && subscription.plan !== null && (
        <Notice tone="warning" message={t('settings.deleteAccount.subscriptionWarning')} />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </ConfirmDialog>
  );
}
