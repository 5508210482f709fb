import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';

interface StorageErrorScreenProps {
  /** 0 when the storage could not be read at all. */
  invalidValueCount: number;
  onRetry: () => void;
  onQuarantine: () => void;
}

export function StorageErrorScreen({
  invalidValueCount,
  onRetry,
  onQuarantine,
}: StorageErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const hasInvalidValues = invalidValueCount > 0;
  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('status.storage.title')}
        text={
          hasInvalidValues
            ? t('status.storage.invalid', { count: invalidValueCount })
            : t('status.storage.readFailed')
        }
        action={{ label: t('common.retry'), onPress: onRetry }}
      >
        {hasInvalidValues && (
          <Button
            variant="secondary"
            label={t('status.storage.quarantine')}
            onPress={onQuarantine}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
