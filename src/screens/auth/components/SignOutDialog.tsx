import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModalProps } from '../../../components/modal/AppModal';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { describeError } from '../../../i18n/describeError';
import { signOut } from '../../../redux/account';
import { selectUnsyncedCount } from '../../../redux/records/selectors';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Syncs before signing out, and asks a second time if changes would be lost. */
export function SignOutDialog({ isVisible, onClose }: ModalProps): ReactNode {
  const { t } = useTranslation();
  const { store, sync } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const hasUnsyncedChanges = unsyncedCount > 0;

  async function confirmSignOut(): Promise<void> {
    setIsBusy(true);
    if (!hasUnsyncedChanges && selectUnsyncedCount(store.getState()) > 0) await sync.syncNow();
    const remainingCount = selectUnsyncedCount(store.getState());
    if (remainingCount > unsyncedCount) {
      // Offline, the sync fails at once, and a double tap would also confirm the erasure.
      await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
      setUnsyncedCount(remainingCount);
    } else {
      await store.dispatch(signOut()).catch((error: unknown) => showToast(describeError(error, t)));
    }
    setIsBusy(false);
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isBusy={isBusy}
      isDestructive={hasUnsyncedChanges}
      icon="logout"
      title={t('settings.signOut.title')}
      message={
        hasUnsyncedChanges
          ? t('settings.signOut.unsynced', { count: unsyncedCount })
          : t('settings.signOut.message')
      }
      confirmLabel={t(
        hasUnsyncedChanges ? 'settings.signOut.eraseAndSignOut' : 'settings.signOut.label',
      )}
      onConfirm={() => void confirmSignOut()}
      onClose={() => {
        if (!isBusy) onClose();
      }}
      onHidden={() => setUnsyncedCount(0)}
    />
  );
}
