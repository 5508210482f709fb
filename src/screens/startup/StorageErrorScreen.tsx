import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BlockingScreen } from './BlockingScreen';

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
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  const summary = {
    icon: 'database-alert-outline',
    tone: 'warning',
    title: t('status.storage.title'),
  } as const;
  if (invalidValueCount === 0) {
    return (
      <BlockingScreen {...summary} text={t('status.storage.readFailed')} action={retryAction} />
    );
  }
  return (
    <BlockingScreen
      {...summary}
      text={t('status.storage.invalid', { count: invalidValueCount })}
      action={{ label: t('status.storage.quarantine'), onPress: onQuarantine }}
    >
      <Button variant="link" {...retryAction} />
    </BlockingScreen>
  );
}
