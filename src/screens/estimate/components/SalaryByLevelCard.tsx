import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { SalaryByLevelChart } from '../../../components/charts/SalaryByLevelChart';
import { listMediansByLevel } from '../../../domain/estimate/salaryByLevel';
import { useDataset } from '../../../hooks/useDataset';

export function SalaryByLevelCard({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const medians = listMediansByLevel(useDataset(), estimate);
  if (medians.length < 2) return null;
  return (
    <Card>
      <CardHeading
        title={t('estimate.byLevel.title')}
        subtitle={t(
          estimate.isApproximate
            ? 'estimate.byLevel.approximateSubtitle'
            : 'estimate.byLevel.subtitle',
          { city: estimate.cityName },
        )}
      />
      <SalaryByLevelChart
        medians={medians}
        currency={estimate.currency}
        currentLevel={estimate.level}
      />
    </Card>
  );
}
