import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import { describeErrorCode } from '../../i18n/describeError';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme';
import { SignOutLink } from './components/SignOutLink';

/** Shown after sign-in until the account's records have been pulled once. */
export function FirstSyncScreen({ navigation }: RootScreenProps<'FirstSync'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { isOnline, isSyncing, isSessionExpired, syncErrorCode } = useAppSelector(
    state => state.status,
  );
  const errorCode = isOnline ? syncErrorCode : 'offline';
  const hasFailed = errorCode !== null && !isSyncing;
  const action = isSessionExpired
    ? { label: t('status.signInAgain'), onPress: () => navigation.navigate('SignIn') }
    : { label: t('common.retry'), onPress: () => void sync.syncNow() };
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.appName')}
          subtitle={hasFailed ? undefined : t('status.firstSync.loading')}
        />
      }
      contentStyle={{ paddingTop: spacing.md }}
    >
      {hasFailed ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('status.firstSync.failedTitle')}
          text={isOnline ? describeErrorCode(errorCode, t) : t('common.errors.offlineRetry')}
          action={action}
        >
          <SignOutLink />
        </EmptyState>
      ) : (
        <>
          <Skeleton height={220} />
          <Skeleton height={88} />
          <Skeleton height={128} />
        </>
      )}
    </Screen>
  );
}
