import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicyScreen } from './components/PolicyScreen';

const SECTIONS = [
  { name: 'renewal', icon: 'autorenew' },
  { name: 'account', icon: 'account-outline' },
  { name: 'offline', icon: 'cloud-off-outline' },
  { name: 'downgrade', icon: 'archive-check-outline' },
] as const;

export function SubscriptionTermsScreen(): ReactNode {
  const { t } = useTranslation();
  const sections = SECTIONS.map(({ name, icon }) => ({
    icon,
    ...t(`paywall.terms.sections.${name}`, { returnObjects: true }),
  }));
  return <PolicyScreen title={t('paywall.terms.title')} sections={sections} />;
}
