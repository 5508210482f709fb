import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';
import { SignOutDialog } from './SignOutDialog';

/** The way out of the screens that precede the tabs. */
export function SignOutLink(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('settings.signOut.label')}
        onPress={() => setIsOpen(true)}
        style={{ paddingHorizontal: spacing.sm }}
      />
      <SignOutDialog isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
