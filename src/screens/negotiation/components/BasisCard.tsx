import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScriptBasis } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { DetailRow } from '../../../components/DetailRow';
import { formatDate } from '../../../domain/dates';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { spacing } from '../../../theme';

export function BasisCard({ basis }: { basis: ScriptBasis }): ReactNode {
  const { t } = useTranslation();
  const { period, formatPay, formatMarketAmount } = usePeriodMoney(basis);
  const { offer, market, currentPay, currency, rateDate } = basis;
  const subtitle = [
    basis.title,
    t(`common.levels.${basis.level}`),
    basis.cityName,
    t(`fields.pay.periods.${period}`),
    basis.isApproximate && t('estimate.result.approximate'),
  ];
  const rows = [
    {
      label: t('negotiation.basis.offer', { company: offer?.company }),
      amount: offer && formatPay(offer.base),
    },
    { label: t('negotiation.basis.currentPay'), amount: currentPay && formatPay(currentPay) },
    { label: t('negotiation.basis.p50'), amount: formatMarketAmount(market.p50) },
    { label: t('negotiation.basis.p75'), amount: formatMarketAmount(market.p75) },
    { label: t('negotiation.basis.p90'), amount: formatMarketAmount(market.p90) },
  ];
  const raiseRuleKey = currentPay ? 'raiseRule' : 'raiseWithoutPayRule';
  return (
    <Card style={styles.card}>
      <CardHeading
        title={t('negotiation.basis.title')}
        subtitle={subtitle.filter(Boolean).join(' · ')}
      />
      {rows.map(({ label, amount }) =>
        amount ? <DetailRow key={label} label={label} value={amount} /> : null,
      )}
      <Divider />
      <AppText variant="caption" color="secondaryText">
        {t(`negotiation.basis.${offer ? 'offerRule' : raiseRuleKey}`)}
        {rateDate
          ? ` ${t('negotiation.basis.rateDate', { currency, date: formatDate(rateDate) })}`
          : ''}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
