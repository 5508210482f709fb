import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { formatDate } from '../../../domain/dates';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { describeErrorCode } from '../../../i18n/describeError';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnsyncedCount } from '../../../redux/records/selectors';
import type { StatusState } from '../../../redux/slice/statusSlice';

const APPEARANCE_BY_SYNC_STATE = {
  sessionExpired: { icon: 'cloud-lock-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  syncing: { icon: 'cloud-sync-outline', tone: 'brand' },
  failed: { icon: 'cloud-alert-outline', tone: 'warning' },
  unsynced: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
} as const;

function getSyncState(
  status: StatusState,
  unsyncedCount: number,
): keyof typeof APPEARANCE_BY_SYNC_STATE {
  if (status.isSessionExpired) return 'sessionExpired';
  if (!status.isOnline) return 'offline';
  if (status.isSyncing) return 'syncing';
  if (status.syncErrorCode) return 'failed';
  return unsyncedCount > 0 ? 'unsynced' : 'synced';
}

function describeLastSync(status: StatusState, now: Date, t: TFunction): string | undefined {
  if (status.syncErrorCode && !status.isSessionExpired)
    return describeErrorCode(status.syncErrorCode, t);
  if (!status.lastSyncedAt) return undefined;
  const syncedAt = dayjs(status.lastSyncedAt);
  const time = syncedAt.isSame(now, 'day')
    ? syncedAt.format('h:mm\u00A0A')
    : formatDate(syncedAt.toDate());
  return t('settings.sync.lastSync', { time });
}

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { sync } = useServices();
  const status = useAppSelector(state => state.status);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const syncState = getSyncState(status, unsyncedCount);
  return (
    <ListRow
      {...APPEARANCE_BY_SYNC_STATE[syncState]}
      title={t(`settings.sync.states.${syncState}`, { count: unsyncedCount })}
      subtitle={describeLastSync(status, now, t)}
      trailing={
        status.isSessionExpired ? (
          <Button
            variant="link"
            label={t('settings.sync.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            variant="link"
            label={t('settings.sync.syncNow')}
            isDisabled={status.isSyncing || !status.isOnline}
            onPress={() => void sync.syncNow()}
          />
        )
      }
    />
  );
}
