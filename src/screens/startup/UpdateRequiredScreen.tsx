import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../components/ToastHost';
import { getStoreUrl } from '../../services/releaseConfig';
import { SignOutLink } from '../auth/components/SignOutLink';
import { BlockingScreen } from './BlockingScreen';

/** Replaces profile setup, which would overwrite a profile that only a newer app version can read. */
export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();

  function openStore(): void {
    Linking.openURL(getStoreUrl()).catch(() => showToast(t('status.updateRequired.storeFailed')));
  }

  return (
    <BlockingScreen
      icon="update"
      title={t('status.updateRequired.title')}
      text={t('status.updateRequired.text')}
      action={{ label: t('status.updateRequired.openStore'), onPress: openStore }}
    >
      <SignOutLink />
    </BlockingScreen>
  );
}
