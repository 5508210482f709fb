import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicyScreen } from './components/PolicyScreen';

const SECTIONS = [
  { name: 'thirdParties', icon: 'shield-check-outline' },
  { name: 'records', icon: 'cloud-sync-outline' },
  { name: 'account', icon: 'account-outline' },
  { name: 'ai', icon: 'creation-outline' },
  { name: 'import', icon: 'file-upload-outline' },
  { name: 'ads', icon: 'bullhorn-outline' },
  { name: 'control', icon: 'tune-variant' },
] as const;

/** Change docs/privacy.md together with this text. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const sections = SECTIONS.map(({ name, icon }) => ({
    icon,
    ...t(`settings.privacy.sections.${name}`, { returnObjects: true }),
  }));
  return <PolicyScreen title={t('settings.privacy.title')} sections={sections} />;
}
