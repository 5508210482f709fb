import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { draftGuidance } from '../../api/aiApi';
import { AiDraftFooter } from '../../components/ai/AiDraftFooter';
import { DraftRecordScreen } from '../../components/ai/DraftRecordScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../context/ServicesContext';
import { buildGuidanceFacts, createOutlook } from '../../domain/guidance/createOutlook';
import { useAiDraft } from '../../hooks/useAiDraft';
import { useDataset } from '../../hooks/useDataset';
import { useDraftRecord } from '../../hooks/useDraftRecord';
import { useMoney } from '../../hooks/useMoney';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/records/selectors';
import { NextTierCard } from './components/NextTierCard';
import { RelatedOccupationsCard } from './components/RelatedOccupationsCard';
import { StepsSection } from './components/StepsSection';

export function GuidanceScreen({ navigation, route }: RootScreenProps<'Guidance'>): ReactNode {
  const { estimateId } = route.params;
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const dataset = useDataset();
  const money = useMoney();
  const estimate = useAppSelector(state => selectRecord(state, 'estimate', estimateId)?.data);
  const record = useDraftRecord('guidance', estimateId);
  const { data: plan, setData } = record;
  const { state, requestDraft, resetDraft } = useAiDraft(draftGuidance);
  const currentOutlook = useMemo(
    () =>
      estimate &&
      createOutlook(dataset, estimate, (level, title) =>
        t(`guidance.nextTitle.${level}`, { title }),
      ),
    [dataset, estimate, t],
  );
  const outlook = plan ?? currentOutlook;

  if (!outlook) {
    const cause = estimate ? 'noData' : 'missing';
    return (
      <DraftRecordScreen record={record}>
        <EmptyState
          icon="stairs"
          title={t(`guidance.${cause}.title`)}
          text={t(`guidance.${cause}.text`)}
          action={{
            label: t('estimate.list.new'),
            onPress: () => navigation.replace('EstimateForm'),
          }}
        />
      </DraftRecordScreen>
    );
  }

  async function draftSteps(): Promise<void> {
    if (!estimate || !currentOutlook) return;
    const draft = await requestDraft(
      buildGuidanceFacts(dataset, estimate, currentOutlook, money.formatWholeAmount),
    );
    if (!draft) return;
    const steps = draft.steps.map(text => ({ text, isDone: false }));
    setData({ ...currentOutlook, steps, createdAt: getCurrentTime().toISOString() });
  }

  return (
    <DraftRecordScreen
      record={record}
      emptyFooter={
        <AiDraftFooter
          label={t('guidance.steps.request')}
          state={state}
          onRequest={() => void draftSteps()}
          onCancel={resetDraft}
        />
      }
    >
      <NextTierCard outlook={outlook} />
      <StepsSection plan={plan} isDrafting={state.status === 'drafting'} onChange={setData} />
      <RelatedOccupationsCard outlook={outlook} />
      <Button
        variant="link"
        icon="database-outline"
        label={t('estimate.method.about')}
        onPress={() => navigation.navigate('AboutData')}
      />
    </DraftRecordScreen>
  );
}
