import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { PercentileBar } from '../../../components/charts/PercentileBar';
import { formatDate } from '../../../domain/dates';
import type { ComparedOffer } from '../../../domain/offer/compareOffers';
import { findMarketPosition } from '../../../domain/offer/findMarketPosition';
import { useDataset } from '../../../hooks/useDataset';
import { useMoney } from '../../../hooks/useMoney';
import { selectEstimates } from '../../../redux/estimates';
import { useAppSelector } from '../../../redux/hooks';
import { SectionCard } from '../components/SectionCard';

/** Each base pay against the newest saved estimate for its city. */
export function MarketCard({ offers }: { offers: ComparedOffer[] }): ReactNode {
  const { t } = useTranslation();
  const dataset = useDataset();
  const money = useMoney();
  const estimates = useAppSelector(selectEstimates).map(record => record.data);
  const positions = offers.flatMap(({ id, offer }) => {
    const position = findMarketPosition(dataset, offer, estimates);
    return position ? [{ id, offer, ...position }] : [];
  });
  if (positions.length === 0) return null;
  return (
    <SectionCard title={t('offer.compare.marketTitle')}>
      {positions.map(({ id, offer, estimate, base, score, rateDate }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <View>
            <AppText variant="label">{offer.company}</AppText>
            <AppText variant="caption" color="secondaryText">
              {[
                t('offer.compare.marketText', {
                  score,
                  title: estimate.title,
                  level: t(`common.levels.${estimate.level}`),
                  city: estimate.cityName,
                }),
                estimate.isApproximate && t('estimate.result.approximate'),
                rateDate && t('offer.rateDate', { date: formatDate(rateDate) }),
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
          <PercentileBar
            percentiles={estimate}
            pay={base}
            payKind={offer.isCurrentJob ? 'current' : 'offer'}
            currency={money.getCurrency(estimate.currency)}
          />
        </Fragment>
      ))}
    </SectionCard>
  );
}
