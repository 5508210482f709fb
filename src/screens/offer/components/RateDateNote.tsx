import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { formatDate } from '../../../domain/dates';

export function RateDateNote({ rateDate }: { rateDate: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {t('offer.rateDate', { date: formatDate(rateDate) })}
    </AppText>
  );
}
