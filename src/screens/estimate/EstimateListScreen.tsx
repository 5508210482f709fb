import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { HeaderPill } from '../../components/layout/HeaderPill';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabListScreen } from '../../components/layout/TabScreen';
import { selectEstimates } from '../../redux/estimates';
import { useAppSelector } from '../../redux/hooks';
import { selectPlans, selectScripts } from '../../redux/negotiation';
import { SavedEstimateRow, SavedPlanRow, SavedScriptRow } from './components/savedRows';

const LIST_NAMES = ['estimate', 'negotiation', 'guidance'] as const;
type ListName = (typeof LIST_NAMES)[number];

const EMPTY_ICONS = {
  estimate: 'chart-box-outline',
  negotiation: 'message-text-outline',
  guidance: 'trending-up',
} as const;

/** Saved estimates, and the scripts and plans made from them. */
export function EstimateListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const estimates = useAppSelector(selectEstimates);
  const scripts = useAppSelector(selectScripts);
  const plans = useAppSelector(selectPlans);
  const [listName, setListName] = useState<ListName>('estimate');

  const rowsByListName: Record<ListName, { id: string; element: ReactElement }[]> = {
    estimate: estimates.map(record => ({
      id: record.id,
      element: <SavedEstimateRow key={record.id} record={record} />,
    })),
    negotiation: scripts.map(record => ({
      id: record.id,
      element: <SavedScriptRow key={record.id} record={record} />,
    })),
    guidance: plans.map(record => ({
      id: record.id,
      element: <SavedPlanRow key={record.id} record={record} />,
    })),
  };
  const rows = rowsByListName[listName];
  const hasOtherLists = scripts.length > 0 || plans.length > 0 || listName !== 'estimate';
  const newEstimateAction = {
    label: t('estimate.list.new'),
    onPress: () => navigation.navigate('EstimateForm'),
  };
  const showEstimatesAction = {
    label: t('negotiation.list.chooseEstimate'),
    onPress: () => setListName('estimate'),
  };

  return (
    <TabListScreen
      header={
        <TabHeader
          title={t('estimate.list.title')}
          subtitle={
            rows.length > 0
              ? t(`${listName}.list.count`, { count: rows.length })
              : t(`${listName}.list.subtitle`)
          }
          action={estimates.length > 0 && <HeaderPill icon="plus" {...newEstimateAction} />}
        />
      }
      intro={
        hasOtherLists && (
          <SegmentedControl
            accessibilityLabel={t('negotiation.list.selector')}
            values={LIST_NAMES}
            selectedValue={listName}
            getLabel={name => t(`${name}.list.title`)}
            onSelect={setListName}
          />
        )
      }
      data={rows}
      renderItem={({ item }) => item.element}
      emptyState={
        <EmptyState
          icon={EMPTY_ICONS[listName]}
          title={t(`${listName}.list.emptyTitle`)}
          text={t(`${listName}.list.emptyText`)}
          action={estimates.length > 0 ? showEstimatesAction : newEstimateAction}
        />
      }
    />
  );
}
