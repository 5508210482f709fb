import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { formatDate, formatMonth } from '../../../domain/dates';
import { MAX_PREMIUM_PERCENT } from '../../../domain/estimate/skillPremiums';
import { useMoney } from '../../../hooks/useMoney';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { spacing } from '../../../theme';

export function MethodCard({ estimate }: { estimate: Estimate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { unit, formatMarketAmount } = usePeriodMoney(estimate);
  const formatMedian = (median: string): string => `${formatMarketAmount(median)} ${unit}`;
  const { currency, convertedFrom, currentBase, appliedPremiumPercent } = estimate;
  const notes = [
    t('estimate.method.levelNote'),
    ...(estimate.isApproximate
      ? [t('estimate.method.approximateNote', { city: estimate.cityName })]
      : []),
    t('estimate.method.source', {
      source: estimate.sourceName,
      vintage: formatMonth(estimate.vintage),
      agedTo: formatMonth(estimate.agedTo),
    }),
  ];
  return (
    <Card style={{ gap: spacing.sm, paddingBottom: spacing.xs }}>
      <AppText role="heading" variant="subheading">
        {t('estimate.method.title')}
      </AppText>
      <DetailRow label={t('estimate.method.occupation')} value={estimate.occupationTitle} />
      <DetailRow label={t('estimate.method.area')} value={estimate.areaName} />
      <DetailRow
        label={t('estimate.method.median', {
          level: t(`common.levels.${estimate.level}`).toLowerCase(),
        })}
        value={formatMedian(estimate.medianBeforeSkills)}
      />
      {estimate.skills.map(({ name, premiumPercent }) => (
        <DetailRow
          key={name}
          label={t('estimate.method.skill', { name })}
          value={
            premiumPercent
              ? t('estimate.method.percent', { percent: premiumPercent })
              : t('estimate.method.noPremium')
          }
          valueColor={premiumPercent ? 'success' : 'secondaryText'}
        />
      ))}
      {appliedPremiumPercent === MAX_PREMIUM_PERCENT && (
        <DetailRow
          label={t('estimate.method.capped')}
          value={t('estimate.method.percent', { percent: appliedPremiumPercent })}
          valueColor="success"
        />
      )}
      {appliedPremiumPercent > 0 && (
        <DetailRow label={t('estimate.method.withSkills')} value={formatMedian(estimate.p50)} />
      )}
      {convertedFrom && currentBase ? (
        <DetailRow
          label={t('estimate.method.converted', {
            amount: money.formatAmount(convertedFrom.amount, convertedFrom.currency),
            date: formatDate(convertedFrom.rateDate),
          })}
          value={money.formatWholeAmount(currentBase, currency)}
        />
      ) : null}
      <Divider />
      {notes.map(note => (
        <AppText key={note} variant="caption" color="secondaryText">
          {note}
        </AppText>
      ))}
      <Button
        variant="link"
        icon="database-outline"
        label={t('estimate.method.about')}
        onPress={() => navigation.navigate('AboutData')}
      />
    </Card>
  );
}
