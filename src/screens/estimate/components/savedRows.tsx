import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { SwipeTouchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/dates';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import type { AppRecord } from '../../../redux/records/recordTypes';
import { EstimateRow } from './EstimateRow';

interface DraftRowProps {
  icon: IconName;
  title: string;
  details: string[];
  onPress: () => void;
  onDelete: () => void;
}

function DraftRow({ icon, title, details, onPress, onDelete }: DraftRowProps): ReactNode {
  return (
    <SwipeToDelete itemName={title} onDelete={onDelete}>
      <SwipeTouchable onPress={onPress}>
        <Card isList>
          <ListRow
            icon={icon}
            tone="ai"
            title={title}
            subtitle={details.join(' · ')}
            trailing={<Icon name="chevron-right" />}
          />
        </Card>
      </SwipeTouchable>
    </SwipeToDelete>
  );
}

export function SavedEstimateRow({
  record: { id, data },
}: {
  record: AppRecord<'estimate'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEstimate = useDeleteWithUndo('estimate', t('estimate.list.deleted'));
  return (
    <SwipeToDelete itemName={data.title} onDelete={() => deleteEstimate(id)}>
      <EstimateRow
        estimate={data}
        onPress={() => navigation.navigate('EstimateResult', { estimateId: id, estimate: data })}
      />
    </SwipeToDelete>
  );
}

export function SavedScriptRow({
  record: { id, data },
}: {
  record: AppRecord<'script'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unit, formatPay } = usePeriodMoney(data);
  const deleteScript = useDeleteWithUndo('script', t('negotiation.deleted'));
  return (
    <DraftRow
      icon="message-text-outline"
      title={
        data.offer
          ? t('negotiation.form.offerFrom', { company: data.offer.company })
          : t('negotiation.list.raise', { title: data.title })
      }
      details={[
        t('negotiation.list.anchor', { amount: formatPay(data.anchorAmount), unit }),
        formatDate(data.createdAt),
      ]}
      onPress={() => navigation.navigate('Script', { scriptId: id })}
      onDelete={() => deleteScript(id)}
    />
  );
}

export function SavedPlanRow({
  record: { id, data },
}: {
  record: AppRecord<'guidance'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePlan = useDeleteWithUndo('guidance', t('guidance.deleted'));
  const doneCount = data.steps.filter(step => step.isDone).length;
  return (
    <DraftRow
      icon="trending-up"
      title={data.nextTitle}
      details={[
        t('guidance.list.progress', { doneCount, stepCount: data.steps.length }),
        data.cityName,
      ]}
      onPress={() => navigation.navigate('Guidance', { estimateId: id })}
      onDelete={() => deletePlan(id)}
    />
  );
}
