import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attribution } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { useDataset } from '../../hooks/useDataset';
import { spacing } from '../../theme';
import { CoverageCard } from './components/CoverageCard';
import { SourcesSheet } from './components/SourcesSheet';

type Topic = Attribution['topic'];

const METHOD_STEPS = [
  { name: 'occupation', icon: 'briefcase-search-outline' },
  { name: 'area', icon: 'map-marker-outline' },
  { name: 'level', icon: 'stairs-up' },
  { name: 'prices', icon: 'cart-outline' },
  { name: 'limits', icon: 'scale-balance' },
] as const satisfies { name: string; icon: IconName }[];

const TOPICS: { topic: Topic; icon: IconName }[] = [
  { topic: 'pay', icon: 'cash-multiple' },
  { topic: 'titles', icon: 'badge-account-horizontal-outline' },
  { topic: 'skills', icon: 'lightbulb-outline' },
  { topic: 'prices', icon: 'home-city-outline' },
  { topic: 'rates', icon: 'swap-horizontal' },
  { topic: 'cities', icon: 'earth' },
];

function RowGroup({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  return (
    <>
      <AppText role="heading" variant="subheading" style={{ marginTop: spacing.sm }}>
        {title}
      </AppText>
      <Card isList>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function AboutDataScreen(): ReactNode {
  const { t } = useTranslation();
  const { attributions } = useDataset();
  const [sheet, setSheet] = useState<{ topic: Topic; isVisible: boolean }>({
    topic: 'pay',
    isVisible: false,
  });
  const listSources = (topic: Topic): Attribution[] =>
    attributions.filter(source => source.topic === topic);

  return (
    <Screen header={<ScreenHeader title={t('dataset.about.title')} />}>
      <CoverageCard />
      <RowGroup
        title={t('dataset.method.title')}
        rows={METHOD_STEPS.map(({ name, icon }) => (
          <ListRow
            icon={icon}
            title={t(`dataset.method.${name}.title`)}
            subtitle={t(`dataset.method.${name}.text`)}
          />
        ))}
      />
      <RowGroup
        title={t('dataset.sources.title')}
        rows={TOPICS.map(({ topic, icon }) => (
          <ListRow
            icon={icon}
            tone="neutral"
            title={t(`dataset.sources.topics.${topic}`)}
            subtitle={t('dataset.sources.count', { count: listSources(topic).length })}
            onPress={() => setSheet({ topic, isVisible: true })}
          />
        ))}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('dataset.sources.disclaimer')}
      </AppText>
      <SourcesSheet
        title={t('dataset.sources.sheetTitle', {
          topic: t(`dataset.sources.topics.${sheet.topic}`),
        })}
        sources={listSources(sheet.topic)}
        isVisible={sheet.isVisible}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </Screen>
  );
}
