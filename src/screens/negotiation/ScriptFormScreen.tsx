import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { draftScript } from '../../api/aiApi';
import { AiDraftFooter } from '../../components/ai/AiDraftFooter';
import { DraftSkeleton } from '../../components/ai/DraftSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DiscardPrompt } from '../../components/modal/DiscardPrompt';
import { useServices } from '../../context/ServicesContext';
import { computeAnchor } from '../../domain/negotiation/anchor';
import { createBasis } from '../../domain/negotiation/createBasis';
import { buildScriptFacts } from '../../domain/negotiation/scriptFacts';
import { SECTION_NAMES } from '../../domain/negotiation/scriptText';
import { useAiDraft } from '../../hooks/useAiDraft';
import { useDataset } from '../../hooks/useDataset';
import { useMoney } from '../../hooks/useMoney';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AchievementsField } from './components/AchievementsField';
import { AnchorCard } from './components/AnchorCard';
import { BasisCard } from './components/BasisCard';
import { CompetingOfferField, EstimateField, OfferField } from './components/choiceFields';
import { MissingEstimateCard } from './components/MissingEstimateCard';
import { MissingRateCard } from './components/MissingRateCard';
import { useScriptChoices } from './useScriptChoices';

export function ScriptFormScreen({ navigation, route }: RootScreenProps<'ScriptForm'>): ReactNode {
  const { t } = useTranslation();
  const { createId, getCurrentTime } = useServices();
  const dataset = useDataset();
  const money = useMoney();
  const choices = useScriptChoices(route.params);
  const { state, requestDraft, resetDraft } = useAiDraft(draftScript);
  const [achievements, setAchievements] = useState<string[]>([]);
  // An edited anchor belongs to one estimate and offer, since another pair can have another currency.
  const [editedAnchors, setEditedAnchors] = useState<Record<string, string>>({});

  const { estimate, offer, competingOffer } = choices;
  const basis = estimate && createBasis(dataset, estimate.data, offer?.data ?? null);
  const anchorKey = `${estimate?.id}/${offer?.id}`;
  const anchorAmount = basis && (editedAnchors[anchorKey] ?? computeAnchor(basis));
  const isDrafting = state.status === 'drafting';

  async function writeScript(): Promise<void> {
    if (!basis || !anchorAmount) return;
    const skills = estimate.data.skills.map(skill => skill.name);
    const facts = buildScriptFacts(
      { basis, anchorAmount, skills, achievements, competingOffer: competingOffer?.data ?? null },
      money.formatAmount,
      period => t(`fields.pay.units.${period}`),
    );
    const sections = await requestDraft(facts);
    if (!sections) return;
    navigation.replace('Script', {
      scriptId: createId(),
      draft: {
        ...basis,
        estimateId: estimate.id,
        offerId: offer?.id ?? null,
        anchorAmount,
        anchorText: facts.anchor,
        sections,
        createdAt: getCurrentTime().toISOString(),
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('negotiation.title')} />}
      footer={
        basis && (
          <AiDraftFooter
            label={t('negotiation.form.submit')}
            state={state}
            onRequest={() => void writeScript()}
            onCancel={resetDraft}
          />
        )
      }
    >
      {basis && anchorAmount ? (
        <AnchorCard
          basis={basis}
          amount={anchorAmount}
          isEditable={!isDrafting}
          onChange={amount => setEditedAnchors({ ...editedAnchors, [anchorKey]: amount })}
        />
      ) : null}
      {!estimate && <MissingEstimateCard cityId={choices.cityId} />}
      {estimate && !basis && <MissingRateCard estimate={estimate.data} offer={offer} />}
      {isDrafting ? (
        <DraftSkeleton rowCount={SECTION_NAMES.length} />
      ) : (
        <>
          <View style={{ marginTop: spacing.xs }}>
            <OfferField choices={choices} />
          </View>
          <EstimateField choices={choices} />
          {basis && (
            <>
              <AchievementsField achievements={achievements} onChange={setAchievements} />
              <CompetingOfferField choices={choices} />
              <BasisCard basis={basis} />
            </>
          )}
        </>
      )}
      <DiscardPrompt isDirty={achievements.length > 0 || Object.keys(editedAnchors).length > 0} />
    </Screen>
  );
}
