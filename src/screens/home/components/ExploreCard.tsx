import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { findNextTier } from '../../../domain/guidance/nextTier';
import { useDataset } from '../../../hooks/useDataset';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../redux/hooks';
import type { AppRecord } from '../../../redux/records/recordTypes';
import { selectRecord } from '../../../redux/records/selectors';
import { describeGap } from '../../guidance/describeGap';

function NextTierRow({
  estimateRecord: { id, data },
}: {
  estimateRecord: AppRecord<'estimate'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dataset = useDataset();
  const money = useMoney();
  const savedPlan = useAppSelector(state => selectRecord(state, 'guidance', id)?.data);
  const tier = savedPlan ?? findNextTier(dataset, data);
  if (!tier) return null;
  return (
    <>
      <ListRow
        icon="trending-up"
        title={
          tier.nextLevel === tier.level
            ? t('home.topQuarter')
            : t('home.nextTier', { level: t(`common.levels.${tier.nextLevel}`) })
        }
        subtitle={describeGap(tier, money, t)}
        onPress={() => navigation.navigate('Guidance', { estimateId: id })}
      />
      <Divider />
    </>
  );
}

export function ExploreCard({
  estimateRecord,
}: {
  estimateRecord: AppRecord<'estimate'> | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstRender = useIsFirstRender();
  return (
    <Card isList>
      {estimateRecord && !isFirstRender && <NextTierRow estimateRecord={estimateRecord} />}
      <ListRow
        icon="earth"
        title={t('home.costOfLiving.title')}
        subtitle={t('home.costOfLiving.text')}
        onPress={() => navigation.navigate('CostOfLiving')}
      />
    </Card>
  );
}
