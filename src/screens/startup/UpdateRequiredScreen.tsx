import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { SignOutLink } from '../auth/components/SignOutLink';

/** Replaces profile setup, which would overwrite a profile that only a newer app version can read. */
export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      <EmptyState
        icon="update"
        title={t('status.updateRequired.title')}
        text={t('status.updateRequired.text')}
      >
        <SignOutLink />
      </EmptyState>
    </Screen>
  );
}
