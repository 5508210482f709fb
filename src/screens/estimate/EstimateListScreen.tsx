import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HeaderPill } from '../../components/layout/HeaderPill';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabListScreen } from '../../components/layout/TabScreen';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { selectEstimates } from '../../redux/estimates';
import { useAppSelector } from '../../redux/hooks';
import { EstimateRow } from './components/EstimateRow';

export function EstimateListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const estimates = useAppSelector(selectEstimates);
  const deleteEstimate = useDeleteWithUndo('estimate', t('estimate.list.deleted'));
  const newEstimateAction = {
    label: t('estimate.list.new'),
    onPress: () => navigation.navigate('EstimateForm'),
  };
  const hasEstimates = estimates.length > 0;
  return (
    <TabListScreen
      header={
        <TabHeader
          title={t('estimate.list.title')}
          subtitle={
            hasEstimates
              ? t('estimate.list.count', { count: estimates.length })
              : t('estimate.list.subtitle')
          }
          action={hasEstimates && <HeaderPill icon="plus" {...newEstimateAction} />}
        />
      }
      data={estimates}
      renderItem={({ item: { id, data } }) => (
        <SwipeToDelete key={id} itemName={data.title} onDelete={() => deleteEstimate(id)}>
          <EstimateRow
            estimate={data}
            onPress={() =>
              navigation.navigate('EstimateResult', { estimateId: id, estimate: data })
            }
          />
        </SwipeToDelete>
      )}
      emptyState={
        <EmptyState
          icon="chart-box-outline"
          title={t('estimate.list.emptyTitle')}
          text={t('estimate.list.emptyText')}
          action={newEstimateAction}
        />
      }
    />
  );
}
