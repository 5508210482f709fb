import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { ListRow } from '../../../components/ListRow';
import { listMediansByCity, type CityMedian } from '../../../domain/estimate/salaryByCity';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';

function CityRow({ entry, homeCurrency }: { entry: CityMedian; homeCurrency: string }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { city, median, isApproximate, homeEquivalent, differencePercent } = entry;
  const direction = differencePercent > 0 ? 'more' : 'less';
  return (
    <ListRow
      title={city.name}
      subtitle={t(isApproximate ? 'estimate.byCity.localApproximate' : 'estimate.byCity.local', {
        amount: money.formatCompactAmount(median, city.currency),
      })}
      trailing={
        <View>
          <AppText variant="label" align="right">
            {money.formatCompactAmount(homeEquivalent, homeCurrency)}
          </AppText>
          <AppText
            variant="caption"
            align="right"
            color={differencePercent > 0 ? 'success' : 'secondaryText'}
          >
            {t(`estimate.byCity.${differencePercent === 0 ? 'same' : direction}`, {
              percent: Math.abs(differencePercent),
            })}
          </AppText>
        </View>
      }
    />
  );
}

export function SalaryByCityCard({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const entries = useMemo(() => listMediansByCity(dataset, estimate), [dataset, estimate]);
  if (entries.length === 0) return null;
  return (
    <Card isList style={{ paddingTop: spacing.md }}>
      <CardHeading
        title={t('estimate.byCity.title')}
        subtitle={t('estimate.byCity.subtitle', { city: estimate.cityName })}
      />
      {entries.map((entry, index) => (
        <Fragment key={entry.city.id}>
          {index > 0 && <Divider />}
          <CityRow entry={entry} homeCurrency={estimate.currency} />
        </Fragment>
      ))}
    </Card>
  );
}
