import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../redux/hooks';
import { selectUnsyncedRecords } from '../redux/records/selectors';
import { Notice } from './Notice';

/** The most serious storage or sync condition; nothing while all is well. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync, flushStorage } = useServices();
  const status = useAppSelector(state => state.status);
  const pendingCount = useAppSelector(state => selectUnsyncedRecords(state, 'pending').length);
  const refusedCount = useAppSelector(state => selectUnsyncedRecords(state, 'refused').length);
  const retrySync = { label: t('common.retry'), onPress: () => void sync.syncNow() };

  if (status.hasStorageError) {
    return (
      <Notice
        tone="error"
        message={t('status.storageFull')}
        action={{ label: t('common.retry'), onPress: () => void flushStorage() }}
      />
    );
  }
  if (status.isSessionExpired) {
    const action = { label: t('status.signInAgain'), onPress: () => navigation.navigate('SignIn') };
    return <Notice tone="warning" message={t('status.sessionExpired')} action={action} />;
  }
  if (!status.isOnline) {
    const message =
      pendingCount > 0 ? t('status.offlinePending', { count: pendingCount }) : t('status.offline');
    return <Notice icon="cloud-off-outline" message={message} />;
  }
  if (refusedCount > 0) {
    return (
      <Notice
        tone="warning"
        message={t('status.refused', { count: refusedCount })}
        action={retrySync}
      />
    );
  }
  if (pendingCount > 0 && status.syncErrorCode) {
    return (
      <Notice
        icon="cloud-sync-outline"
        message={t('status.pending', { count: pendingCount })}
        action={retrySync}
      />
    );
  }
  return null;
}
