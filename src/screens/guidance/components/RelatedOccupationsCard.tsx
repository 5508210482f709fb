import Big from 'big.js';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CareerOutlook } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { ListRow } from '../../../components/ListRow';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';

export function RelatedOccupationsCard({ outlook }: { outlook: CareerOutlook }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { currency, cityName } = outlook;
  const occupations = [...outlook.relatedOccupations].sort((left, right) =>
    new Big(right.increase).cmp(left.increase),
  );
  const [bestPaid] = occupations;
  if (!bestPaid) return null;
  const currentMedian = new Big(bestPaid.median).minus(bestPaid.increase);
  return (
    <Card style={styles.card}>
      <CardHeading
        title={t('guidance.related.title')}
        subtitle={t('guidance.related.subtitle', {
          city: cityName,
          amount: money.formatWholeAmount(currentMedian, currency),
        })}
      />
      <View>
        {occupations.map(({ title, median, increase, isApproximate }, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={t(`guidance.related.${isApproximate ? 'approximateMedian' : 'median'}`, {
                amount: money.formatWholeAmount(median, currency),
              })}
              trailing={
                <Badge tone="success" label={`+${money.formatCompactAmount(increase, currency)}`} />
              }
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.xs } });
