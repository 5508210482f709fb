import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CareerOutlook } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { SalaryByLevelChart } from '../../../components/charts/SalaryByLevelChart';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { formatDate } from '../../../domain/dates';
import { useMoney } from '../../../hooks/useMoney';
import { getTargetKind } from '../describeGap';

export function NextTierCard({ outlook }: { outlook: CareerOutlook }): ReactNode {
  const { t } = useTranslation();
  const money = useMoney();
  const { gap, currency, currentPay, rateDate, medians } = outlook;
  const targetKey = `guidance.target.${getTargetKind(outlook)}` as const;
  const headline = gap ? `+${money.formatWholeAmount(gap, currency)}` : t('guidance.alreadyAbove');
  const sentences = [
    t(`${targetKey}.amount`, {
      city: outlook.cityName,
      level: t(`common.levels.${outlook.nextLevel}`).toLowerCase(),
      amount: money.formatWholeAmount(outlook.targetPay, currency),
    }),
    currentPay
      ? t('guidance.fromPay', { amount: money.formatWholeAmount(currentPay, currency) })
      : t('guidance.fromMedian'),
    rateDate && t('guidance.rateDate', { date: formatDate(rateDate) }),
  ];
  return (
    <Card>
      <View>
        <View style={styles.labelRow}>
          <AppText variant="caption" color="secondaryText">
            {t(`${targetKey}.label`)}
          </AppText>
          {outlook.isApproximate && (
            <Badge tone="neutral" label={t('estimate.result.approximate')} />
          )}
        </View>
        <AppText role="heading" variant="heading">
          {outlook.nextTitle}
        </AppText>
        <HeadlineAmount
          text={headline}
          unit={t(gap ? `${targetKey}.gap` : `${targetKey}.name`)}
          color="success"
        />
      </View>
      {medians.length > 1 && (
        <>
          <Divider />
          <AppText variant="captionStrong">
            {t('guidance.chartTitle', { city: outlook.cityName })}
          </AppText>
          <SalaryByLevelChart
            medians={medians}
            currency={currency}
            currentLevel={outlook.level}
            targetLevel={outlook.nextLevel}
          />
        </>
      )}
      <AppText variant="caption" color="secondaryText">
        {sentences.filter(Boolean).join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
